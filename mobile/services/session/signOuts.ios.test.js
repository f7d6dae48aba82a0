const { signInAs, startServices, until } = require("@/testing/app");
const { phone, setOnline } = require("@/testing/phone");
const { newEmail, standInSuite } = require("@/testing/standIn");
const { LOST_ANSWERS, trouble } = require("@/testing/trouble");

const server = standInSuite();
const SIGN_OUT = "POST /auth/sign-out";
const refresh = (refreshToken) =>
  server.call("POST", "/auth/refresh", { refreshToken });
const me = (token) => server.call("GET", "/me", undefined, token);
const waiting = () =>
  [...phone.storage.keys()].filter((key) => key.startsWith("sign-out:"));

async function signedIn() {
  await signInAs(newEmail());
  const { tokens } = JSON.parse(phone.keychain.get("session"));
  return { ...tokens, ...(await startServices()) };
}

test("offline, one value stays, which grants nothing and ends the session after a restart", async () => {
  const { signOut, accessToken } = await signedIn();
  phone.online = false;
  await signOut();
  expect([phone.keychain.size, phone.storage.size]).toEqual([0, 1]);
  const kept = waiting()[0].replace("sign-out:", "");
  expect([(await me(kept)).status, (await refresh(kept)).status]).toEqual([
    401, 401,
  ]);

  await startServices();
  expect((await me(accessToken)).status).toBe(200);
  setOnline(false);
  setOnline(true);
  await until(() => phone.storage.size === 0);
  expect((await me(accessToken)).status).toBe(401);
});

test.each([...LOST_ANSWERS, "request lost", "slow answer"])(
  "with %s the device is signed out at once, and the server in the end",
  async (kind) => {
    const { signOut, sessionStore, refreshToken } = await signedIn();
    const network = trouble(kind, SIGN_OUT);
    await signOut();
    expect(sessionStore.getState().phase).toBe("signedOut");
    await network.struck;
    network.release();
    await until(() => phone.storage.size === 0);
    expect((await refresh(refreshToken)).status).toBe(401);
  },
);
