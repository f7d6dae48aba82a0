const { signInAs, startServices, until } = require("@/testing/app");
const { phone, setAppState } = require("@/testing/phone");
const { newEmail, standInSuite } = require("@/testing/standIn");

const server = standInSuite();
const stored = () => JSON.parse(phone.keychain.get("session"));
const refreshes = () =>
  phone.requests.filter((request) => request === "POST /auth/refresh").length;

async function start() {
  const app = await startServices();
  const { queryClient } = require("@/services/queryClient");
  const { listQuery } = require("@/services/checks/queries");
  return {
    ...app,
    queryClient,
    me: require("@/api/endpoints/account").accountApi.me,
    phase: () => app.sessionStore.getState().phase,
    loadList: () => queryClient.fetchQuery(listQuery),
  };
}

/** Signed in with a saved list, and an access token that the server no longer knows. */
async function startStale() {
  const email = newEmail();
  await server.createCheck(email);
  await signInAs(email);
  await (await start()).loadList();
  await until(() => phone.storage.has('cache:at:["checks"]'));
  const { tokens } = stored();
  const stale = { email, tokens: { ...tokens, accessToken: "lapsed" } };
  phone.keychain.set("session", JSON.stringify(stale));
  return { ...(await start()), email, refreshToken: tokens.refreshToken };
}

function intercept(path, answer) {
  phone.intercept = (request, forward) =>
    request.url.endsWith(path) ? answer(forward) : forward();
}

/** Lets the server answer the next call to a path, and keeps the answer from the app until released. */
function holdAnswer(path) {
  const held = {};
  intercept(path, async (forward) => {
    phone.intercept = undefined;
    const response = await forward();
    await new Promise((resolve) => {
      held.release = resolve;
    });
    return response;
  });
  return held;
}

test("five calls refused together share one refresh", async () => {
  const { me, email } = await startStale();
  const answers = await Promise.all([me(), me(), me(), me(), me()]);
  expect(answers.map((answer) => answer.email)).toEqual(Array(5).fill(email));
  expect(refreshes()).toBe(1);
});

const refusal = (code, status) => () =>
  Response.json({ code, message: code }, { status });

test.each([
  ["no network", () => Promise.reject(new TypeError("Network request failed"))],
  ["a timeout", () => Promise.reject(new DOMException("", "TimeoutError"))],
  ["429", refusal("rate_limited", 429)],
  ["503", refusal("unavailable", 503)],
  ["a Wi-Fi login page", () => new Response("<h1>Hotel Wi-Fi</h1>")],
  ["a proxy's own 401", () => new Response("Log in first", { status: 401 })],
])(
  "a refresh that meets %s keeps the session and the cache",
  async (_, answer) => {
    const { me, phase, email } = await startStale();
    const before = [new Map(phone.storage), new Map(phone.keychain)];
    intercept("/auth/refresh", answer);
    await expect(me()).rejects.toBeDefined();
    // Waits its turn behind any change of the session that the failure started.
    await require("./lifecycle").followVault();
    expect(phase()).toBe("signedIn");
    expect([phone.storage, phone.keychain]).toEqual(before);

    phone.intercept = undefined;
    expect(await me()).toMatchObject({ email });
  },
);

test("when a refresh's reply is lost, the old token works at the next launch", async () => {
  const { me, email } = await startStale();
  const held = holdAnswer("/auth/refresh");
  void me();
  await until(() => held.release);
  expect(await (await start()).me()).toMatchObject({ email });
});

test("a refresh's reply that arrives after sign-out is dropped", async () => {
  const { me, signOut, phase } = await startStale();
  const held = holdAnswer("/auth/refresh");
  const outcome = me().catch((error) => error.code);
  await until(() => held.release);
  await signOut();
  held.release();
  expect(await outcome).toBe("signed_out");
  expect(phase()).toBe("signedOut");
  await until(() => phone.keychain.size + phone.storage.size === 0);
});

test("tokens renewed while the Keychain is locked are saved on foreground", async () => {
  const { me, refreshToken } = await startStale();
  phone.keychainLocked = true;
  await me();
  phone.keychainLocked = false;
  setAppState("background");
  setAppState("active");
  await until(() => stored().tokens.refreshToken !== refreshToken);
  await (await start()).me();
  expect(refreshes()).toBe(1);
});

test("a rejected refresh keeps only the address, across a restart too", async () => {
  const { me, phase, email, refreshToken } = await startStale();
  await server.call("POST", "/auth/sign-out", { refreshToken });
  await expect(me()).rejects.toMatchObject({ code: "session_expired" });
  await until(() => phase() === "signedOut" && phone.storage.size === 1);
  expect(stored()).toEqual({ email, awaited: email });
  expect((await start()).sessionStore.getState()).toMatchObject({
    phase: "signedOut",
    email,
    ended: { reason: "expiry" },
  });
});

test("nothing of one user reaches the next, with a call in flight and a cache write waiting", async () => {
  const app = await startStale();
  const [check] = await app.loadList();
  const held = holdAnswer("/checks");
  const inFlight = app.loadList().catch(() => {});
  await until(() => held.release);
  app.queryClient.setQueryData(
    ["checks"],
    [{ ...check, tenderRef: "changed" }],
  );

  await app.signOut();
  const next = newEmail();
  await app.sendCode(next);
  await app.verifyCode(next, "123456");
  held.release();

  await inFlight;
  expect(app.queryClient.getQueryData(["checks"])).toBeUndefined();

  // The next user's first write comes after any that was waiting.
  await app.loadList();
  await until(() => phone.storage.has('cache:at:["checks"]'));
  const everything = JSON.stringify([...phone.storage, ...phone.keychain]);
  expect(everything).not.toContain(check.id);
  expect(everything).not.toContain(app.email);
});

test("a sign-out that the Keychain refuses still holds at the next launch", async () => {
  const { signOut } = await startStale();
  phone.keychainLocked = true;
  await signOut();
  phone.keychainLocked = false;
  expect((await start()).phase()).toBe("signedOut");
  await until(() => phone.keychain.size + phone.storage.size === 0);
});

test("a wipe that was cut short is finished at the next launch", async () => {
  await startStale();
  phone.keychain.clear();
  await start();
  await until(
    () => ![...phone.storage.keys()].some((key) => key.startsWith("cache:")),
  );
  expect(JSON.stringify([...phone.storage])).not.toContain("tenderTitle");
});

test("deletion leaves storage and the Keychain empty, and keeps the receipt in memory only", async () => {
  const { sessionStore } = await startStale();
  await require("@/services/deletion").deleteAsSeen(
    (await require("@/api/endpoints/account").accountApi.holdings()).version,
  );
  expect([phone.keychain.size, phone.storage.size]).toEqual([0, 0]);
  expect(sessionStore.getState()).toMatchObject({
    phase: "signedOut",
    email: "",
    ended: { reason: "deletion", receipt: { deleted: { checks: 1 } } },
  });
});

test("a phone whose access token has lapsed learns of a deletion from the refresh", async () => {
  const { me, email, sessionStore } = await startStale();
  await (await server.otherDevice(email))("DELETE", "/me");
  await expect(me()).rejects.toMatchObject({ code: "account_deleted" });
  await until(() => phone.keychain.size + phone.storage.size === 0);
  expect(sessionStore.getState()).toMatchObject({
    email: "",
    ended: { reason: "deletion" },
  });
});
