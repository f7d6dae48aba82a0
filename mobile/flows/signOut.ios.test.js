const { signInAs, startApp, startServices, until } = require("@/testing/app");
const { phone } = require("@/testing/phone");
const { newEmail, standInSuite } = require("@/testing/standIn");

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
  await until(() => phone.storage.size + phone.keychain.size === 0);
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
