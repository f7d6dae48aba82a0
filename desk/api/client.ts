import { askWhileBusy, errorBodySchema } from "@bidcheck/contract";
import ky, { type Options } from "ky";
import type * as z from "zod";
import { preferences } from "@/lib/preferences";
import { session } from "@/lib/session";
import { Refusal } from "./errors";

/** For calls that may have to recognise scanned pages first. */
export const PATIENT = { timeout: 180_000 };

const currentToken = (): string | undefined =>
  session.getState().tokens?.accessToken;

/** `path` has no leading slash. Throws a `Refusal` where our server says no. */
export async function send(path: string, options?: Options): Promise<Response> {
  const token = currentToken();
  const server = ky.create({
    prefixUrl: "/",
    // Whatever a proxy makes of the server's headers, no bid may stay in the browser's cache.
    cache: "no-store",
    retry: 0,
    timeout: 30_000,
    throwHttpErrors: false,
    headers: {
      authorization: token ? `Bearer ${token}` : undefined,
      "accept-language": preferences.getState().language,
    },
  });
  const response = await askWhileBusy(() => server(path, options));
  if (response.ok) return response;

  const refusal = new Refusal(errorBodySchema.parse(await response.json()));
  // A late answer to an earlier session must not end this one.
  if (response.status === 401 && token && token === currentToken())
    session.setState({ tokens: null, ended: true });
  throw refusal;
}

export async function call<Answer>(
  schema: z.ZodType<Answer>,
  path: string,
  options?: Options,
): Promise<Answer> {
  return schema.parse(await (await send(path, options)).json());
}
