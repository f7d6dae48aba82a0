const { startServices, until } = require("@/testing/app");
const { phone, setOnline } = require("@/testing/phone");
const { releaseSuite } = require("@/testing/releases");

const { server, readDump } = releaseSuite("1.0");

const refresh = ({ refreshToken }) =>
  server.call("POST", "/auth/refresh", { refreshToken });
const isEmpty = () => phone.storage.size + phone.keychain.size === 0;
const kept = () =>
  [...phone.storage.keys()].map((key) => key.replace("sign-out:", ""));

async function signOutOffline(session) {
  phone.storage.set("session-is-ours", "1");
  phone.keychain.set("session", session);
  phone.online = false;
  await (await startServices()).signOut();
}

test("a session that 1.0 stored and issued ends after a restart, and its refresh token is not kept", async () => {
  const session = new Map(readDump("iphone").keychain).get("session");
  const { tokens } = JSON.parse(session);
  await signOutOffline(session);
  expect(phone.keychain.size).toBe(0);
  expect(kept()).toEqual([tokens.accessToken]);
  expect((await server.call("GET", "/me", undefined, kept()[0])).status).toBe(
    401,
  );

  await startServices();
  setOnline(true);
  await until(isEmpty);
  expect((await refresh(tokens)).status).toBe(401);
});
