const { signInAs, startApp } = require("@/testing/app");
const { phone, setAppState, tapLink } = require("@/testing/phone");
const { newEmail, standInSuite } = require("@/testing/standIn");

const server = standInSuite();
const ADVICE = "Prelungiți garanția.";

async function aLink() {
  const email = newEmail();
  const { id } = await server.createCheck(email);
  await server.publish(id);
  const check = `${server.url}/app/checks/${id}`;
  return { email, check, finding: `${check}/report?finding=1` };
}

async function start() {
  const { screen, fireEvent, act } = await startApp();
  const press = async (name) =>
    fireEvent.press(await screen.findByRole("button", { name }));
  const type = async (label, text) =>
    fireEvent.changeText(await screen.findByLabelText(label), text);
  return {
    screen,
    act,
    press,
    async askForCode(email) {
      await type("E-mail", email);
      await press("Send code");
      await screen.findByLabelText("6-digit code");
    },
    enterCode: () => type("6-digit code", "123456"),
  };
}

test("a link that launches the app opens its finding after sign-in, also if the app is killed meanwhile, and only once", async () => {
  const { email, finding } = await aLink();
  phone.launchLink = finding;
  await (await start()).askForCode(email);
  const { screen, enterCode } = await start();
  await enterCode();
  await screen.findByText(ADVICE);
  expect(phone.keychain.get("session")).not.toContain("finding");
});

test("a link waits for a locked Keychain, and then for a session that has ended", async () => {
  const { email, finding } = await aLink();
  await signInAs(email);
  const { refreshToken } = JSON.parse(phone.keychain.get("session")).tokens;
  await server.call("POST", "/auth/sign-out", { refreshToken });
  phone.keychainLocked = true;
  const { screen, act, askForCode, enterCode } = await start();
  tapLink(finding);
  phone.keychainLocked = false;
  act(() => setAppState("active"));
  await askForCode(email);
  await enterCode();
  await screen.findByText(ADVICE);
});

test("under another address a link names that address, and opens after a switch. Other links change nothing", async () => {
  const { email, check, finding } = await aLink();
  const other = newEmail();
  await signInAs(other);
  phone.launchLink = finding;
  const { screen, act, press, askForCode, enterCode } = await start();
  await screen.findByText(new RegExp(`^You are signed in as ${other}`));
  await press("Use another address");
  await press("Sign out");
  await screen.findByText("Sign in with the address on the order");
  await askForCode(email);
  await enterCode();
  await screen.findByText(ADVICE);

  for (const link of [
    "https://elsewhere.example.com/app/settings",
    `${server.url}/desk/checks/1`,
    `${server.url}/app/sign-in`,
    `${check}%E0`,
  ]) {
    act(() => tapLink(link));
    screen.getByText(ADVICE);
  }
  act(() => tapLink(`${check}#top`));
  await screen.findByRole("button", { name: "Open report" });
  await press("Back");
  await screen.findByText("Your checks");
});
