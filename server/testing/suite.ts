import { afterAll, beforeAll } from "vitest";
import { startTestServer } from "./harness";

/** One server for a test file. The returned object is filled before the first test. */
export function serverSuite(options?) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(
    async () => void Object.assign(server, await startTestServer(options)),
  );
  afterAll(() => server.close?.());
  return server;
}

export const refusal = (status, code, details = {}) => ({
  status,
  body: { code, ...details },
});
