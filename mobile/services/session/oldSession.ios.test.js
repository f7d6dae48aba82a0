const { readFileSync } = require("node:fs");
const { join } = require("node:path");
const { gunzipSync } = require("node:zlib");
const { startServices, until } = require("@/testing/app");
const { phone, setOnline } = require("@/testing/phone");
const { standInSuite } = require("@/testing/standIn");

const server = standInSuite("server/testing/firstReleaseServer.ts");
const readDump = (name) =>
  JSON.parse(
    gunzipSync(
      readFileSync(
        join(__dirname, `../../../server/testing/release-1.0/${name}.json.gz`),
      ),
    ),
  );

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
