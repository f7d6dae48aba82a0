import { once } from "node:events";
import { get } from "node:http";
import { onTestFinished } from "vitest";

/** More than the sockets between a server and a test can hold. */
export const STALLING_BYTES = 16 * 2 ** 20;

/** An answer of which only the headers have been read. */
export async function stalledDownload(url, token) {
  const headers = { authorization: `Bearer ${token}` };
  const call = get(url, { headers, agent: false }).on("error", () => {});
  onTestFinished(() => void call.destroy());
  const [response] = await once(call, "response");
  if (response.statusCode !== 200)
    throw new Error(`Answered ${response.statusCode}`);
  return response;
}
