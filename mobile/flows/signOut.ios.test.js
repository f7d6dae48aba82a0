const { signInAs, startApp, startServices, until } = require("@/testing/app");
const { storedFiles } = require("@/testing/fakeFiles");
const { phone } = require("@/testing/phone");
const { newEmail, standInSuite } = require("@/testing/standIn");
const { atUpload, pdf } = require("@/testing/uploadScreen");

const server = standInSuite();

/** Leaves the phone offline and signed in, holding one tick that was never sent. */
async function withUnsentTick() {
  const email = newEmail();
  const { id } = await server.createCheck(email);
  await server.provider("POST", `/provider/checks/${id}/start`);
  const { body: report } = await server.provider(
    "POST",
    `/provider/checks/${id}/report`,
    {
      findings: [
        {
          category: "rejection_risk",
          title: "DUAE nesemnat",
          documentName: "DUAE.pdf",
          page: 4,
          quote: "Semnătura: ________",
          recommendation: "Semnați formularul.",
        },
      ],
    },
  );
  const [finding] = report.findings;
  const elsewhere = await server.otherDevice(email);
  const isStored = () =>
    JSON.stringify([...phone.storage]).includes(finding.id);
  const isFixed = async () =>
    (await elsewhere("GET", `/reports/${report.id}`)).body.findings[0].tick
      ?.fixed;

  await signInAs(email);
  phone.online = false;
  await startServices();
  require("@/services/ticks").setFixed(id, finding, true);
  await until(isStored);
  return { email, isStored, isFixed };
}

/** The server ends the session, and the phone finds out as it tries to send the tick. */
async function expire() {
  const { tokens } = JSON.parse(phone.keychain.get("session"));
  await server.call("POST", "/auth/sign-out", {
    refreshToken: tokens.refreshToken,
  });
  phone.online = true;
  const { sessionStore } = await startServices();
  await until(() => sessionStore.getState().ended);
}

test("Sign out warns about an unsent tick, and wipes it only when told to go on", async () => {
  const { isStored } = await withUnsentTick();
  const { screen, fireEvent } = await startApp();
  const press = async (name) =>
    fireEvent.press(await screen.findByRole("button", { name }));
  await press("Settings");
  await press("Sign out");
  screen.getByText("1 tick has not been sent yet");
  await press("Stay signed in");
  expect(isStored()).toBe(true);

  await press("Sign out");
  await press("Sign out anyway");
  await screen.findByRole("button", { name: "Send code" });
  await until(() => phone.storage.size + phone.keychain.size === 1);
  expect([...phone.storage.keys()][0]).toMatch(/^sign-out:/);
});

test("after an expiry an unsent tick waits for the same address, through restarts and a mistyped one", async () => {
  const { email, isFixed } = await withUnsentTick();
  await expire();
  await (await startServices()).sendCode(newEmail());
  expect(await isFixed()).toBeUndefined();
  await signInAs(email);
  await startServices();
  await until(isFixed);
});

test("after an expiry another address finds nothing of the tick", async () => {
  const { isStored } = await withUnsentTick();
  await expire();
  expect(isStored()).toBe(true);
  phone.requests.length = 0;
  await signInAs(newEmail());
  expect(isStored()).toBe(false);
  expect(phone.requests.join()).not.toContain("/tick");
});

test("the expiry banner names the waiting tick, also after a mistyped address", async () => {
  const { email } = await withUnsentTick();
  await expire();
  const { screen, fireEvent } = await startApp();
  const warning = new RegExp(`^1 tick is waiting.* as ${email} `);
  screen.getByText(warning);

  fireEvent.changeText(screen.getByLabelText("E-mail"), newEmail());
  fireEvent.press(screen.getByRole("button", { name: "Send code" }));
  await screen.findByLabelText("6-digit code");
  screen.getByText(warning);
  fireEvent.press(screen.getByRole("button", { name: "Change e-mail" }));
  await until(() => !JSON.parse(phone.keychain.get("session")).code);
  const restarted = (await startApp()).screen;
  restarted.getByLabelText("E-mail");
  restarted.getByText(warning);
});

test("with nothing unsent, the expiry banner speaks of no ticks", async () => {
  await signInAs(newEmail());
  const { tokens } = JSON.parse(phone.keychain.get("session"));
  await server.call("POST", "/auth/sign-out", {
    refreshToken: tokens.refreshToken,
  });
  const { screen } = await startApp();
  await screen.findByText("Your session has ended");
  expect(screen.queryByText(/tick|file/)).toBeNull();
});

describe("a session that ends with a picked file unsent", () => {
  async function expireAtUpload() {
    const app = await atUpload(server);
    await app.pick([pdf("Понуда.pdf")]);
    const { tokens } = JSON.parse(phone.keychain.get("session"));
    await server.call("POST", "/auth/sign-out", {
      refreshToken: tokens.refreshToken,
    });
    await app.press("Send 1 file");
    await app.screen.findByText(/^1 file is waiting to be sent/);
    return app;
  }

  async function signInOnScreen({ screen, fireEvent, press }) {
    await press("Send code");
    fireEvent.changeText(
      await screen.findByLabelText("6-digit code"),
      "123456",
    );
    await screen.findByText("Your checks");
  }

  test("keeps it for the same address", async () => {
    const app = await expireAtUpload();
    await signInOnScreen(app);
    await app.press(/Reabilitarea/);
    await app.press(/: DUAE$/);
    await app.press(/^(Send 1 file|Try again)$/);
    await app.screen.findByText("Your bid is being checked");
    expect(await app.received()).toMatchObject([
      ["Понуда.pdf", expect.any(String)],
    ]);
  });

  test("leaves nothing of it to another address", async () => {
    const app = await expireAtUpload();
    app.fireEvent.changeText(app.screen.getByLabelText("E-mail"), newEmail());
    await signInOnScreen(app);
    expect(storedFiles()).toEqual([]);
    expect(JSON.stringify([...phone.storage])).not.toContain("Понуда");
  });

  test("says so, once closing the app has lost it", async () => {
    await expireAtUpload();
    const { screen } = await startApp();
    screen.getByText(/1 file was not sent, and must be added again/);
  });
});

test("Sign out warns about files that were not sent", async () => {
  const { screen, press, pick } = await atUpload(server);
  await pick([pdf("a.pdf"), pdf("b.pdf")]);
  require("@/lib/navigation").navigationRef.navigate("Settings");
  await press("Sign out");
  await screen.findByText("2 files have not been sent yet");
  expect(storedFiles()).toHaveLength(2);
  await press("Sign out anyway");
  await until(() => storedFiles().length === 0);
});
