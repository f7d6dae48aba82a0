import { caller, newEmail, ok } from "./client";

/** Adds a staff member and signs them in. */
export async function signInStaff(
  server,
  { role = "reviewer", name = "Ștefania Đurić", email = newEmail() } = {},
) {
  const member = await ok(
    server.provider("POST", "/provider/staff", { email, name, role }),
  );
  await ok(server.call("POST", "/auth/code", { email, as: "staff" }));
  const code = await server.lastCode(email);
  const tokens = await ok(
    server.call("POST", "/auth/verify", { email, code, as: "staff" }),
  );
  return { ...member, ...tokens, call: caller(server.url, tokens.accessToken) };
}

export const historyOf = async (server, checkId) =>
  (await ok(server.provider("GET", `/provider/checks/${checkId}/history`)))
    .entries;
