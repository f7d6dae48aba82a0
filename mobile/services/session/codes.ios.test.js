const { startServices, until } = require("@/testing/app");
const { phone } = require("@/testing/phone");
const { newEmail, standInSuite } = require("@/testing/standIn");
const { LOST_ANSWERS, trouble } = require("@/testing/trouble");

const server = standInSuite();
const SEND = "POST /auth/code";
const VERIFY = "POST /auth/verify";
const count = (call) => phone.requests.filter((one) => one === call).length;
const failure = (promise) => promise.catch(({ code }) => code);

async function start() {
  const app = await startServices();
  return { ...app, state: app.sessionStore.getState };
}

async function atCodeEntry(email = newEmail()) {
  const app = await start();
  await app.sendCode(email);
  return { ...app, email };
}

function aMinuteLater() {
  const now = Date.now;
  jest.spyOn(Date, "now").mockImplementation(() => now() + 61_000);
}
afterEach(() => Date.now.mockRestore?.());

describe("Send code", () => {
  test.each([...LOST_ANSWERS, "request lost"])(
    "with %s leads to Code entry, unconfirmed, and is not repeated",
    async (kind) => {
      const network = trouble(kind, SEND);
      const { state, email, verifyCode } = await atCodeEntry();
      expect(state()).toMatchObject({ email, code: { unconfirmed: true } });
      await failure(verifyCode(email, "123456"));
      expect(state().phase).toBe(
        kind === "request lost" ? "signedOut" : "signedIn",
      );
      expect(network.sent).toBe(1);
    },
  );

  test("cut off by closing the app comes back at Code entry", async () => {
    const email = newEmail();
    const network = trouble("slow answer", SEND);
    void (await start()).sendCode(email);
    await network.struck;
    const { state, verifyCode } = await start();
    expect(state()).toMatchObject({ email, code: { unconfirmed: true } });
    await verifyCode(email, "123456");
    expect(state().phase).toBe("signedIn");
  });

  test("that is refused leaves things as they were", async () => {
    const refuse = () =>
      server.setFaults([
        { path: "/auth/code", error: "mail_unavailable", times: 1 },
      ]);
    const email = newEmail();
    const { state, sendCode } = await start();
    await refuse();
    expect(await failure(sendCode(email))).toBe("mail_unavailable");
    expect(state().code).toBeUndefined();

    await sendCode(email);
    const { code } = state();
    aMinuteLater();
    await refuse();
    expect(await failure(sendCode(email))).toBe("mail_unavailable");
    expect(state().code).toEqual(code);
  });

  test("keeps its cooldown from A to B and back, across a restart", async () => {
    const first = await atCodeEntry();
    await first.abandonCode();
    await (await atCodeEntry()).abandonCode();
    const { state, email } = await atCodeEntry(first.email);
    expect(count(SEND)).toBe(2);
    expect(state()).toMatchObject({ email, code: { resent: false } });
  });

  test("answered after Change e-mail does not reopen the first address", async () => {
    const { state, email, sendCode, abandonCode } = await atCodeEntry();
    aMinuteLater();
    const network = trouble("slow answer", SEND);
    const resending = sendCode(email);
    await network.struck;
    await abandonCode();
    const second = newEmail();
    await sendCode(second);
    network.release();
    await resending;
    expect(state()).toMatchObject({ email: second, code: { resent: false } });
  });

  test("takes a .срб address, and shows it as it was written", async () => {
    const { state, email, verifyCode } = await atCodeEntry("ponude@фирма.срб");
    await verifyCode(state().email, "123456");
    expect(state()).toMatchObject({ phase: "signedIn", email });
    const { accountApi } = require("@/api/endpoints/account");
    expect((await accountApi.me()).email).toMatch(/@xn--.*\.xn--90a3ac$/);
  });
});

describe("the right code", () => {
  test.each([...LOST_ANSWERS, "request lost"])(
    "with %s signs in when tried again after a restart, into one session",
    async (kind) => {
      const first = await atCodeEntry();
      trouble(kind, VERIFY);
      await expect(first.verifyCode(first.email, "123456")).rejects.toThrow();
      const { state, verifyCode } = await start();
      await verifyCode(first.email, "123456");
      expect(state().phase).toBe("signedIn");
      const { authApi } = require("@/api/endpoints/auth");
      expect(await authApi.devices()).toMatchObject([{ current: true }]);
    },
  );

  test("whose reply was lost still works after a Resend that never arrived", async () => {
    const { state, email, sendCode, verifyCode } = await atCodeEntry();
    const network = trouble("reply lost", VERIFY).staysDown();
    expect(await failure(verifyCode(email, "123456"))).toBe("unreachable");
    aMinuteLater();
    await sendCode(email);
    expect(count(SEND)).toBe(2);
    network.reconnect();
    await verifyCode(email, "123456");
    expect(state().phase).toBe("signedIn");
  });

  test("answered after Change e-mail signs nobody in, and its session is ended", async () => {
    const { state, email, verifyCode, abandonCode } = await atCodeEntry();
    const network = trouble("slow answer", VERIFY);
    const verifying = failure(verifyCode(email, "123456"));
    await network.struck;
    await abandonCode();
    network.release();
    await verifying;
    expect(state().phase).toBe("signedOut");
    expect(phone.keychain.get("session")).not.toContain("Token");

    const elsewhere = await server.otherDevice(email);
    const sessions = async () =>
      (await elsewhere("GET", "/me/sessions")).body.sessions;
    await until(async () => (await sessions()).length === 1);
    expect((await start()).state().code).toBeUndefined();
  });
});
