const { signInAs, startApp, until } = require("@/testing/app");
const { phone, setAppState, setOnline } = require("@/testing/phone");
const { newEmail, standInSuite } = require("@/testing/standIn");
const { trouble } = require("@/testing/trouble");

const server = standInSuite();
const verifications = () =>
  phone.requests.filter((request) => request === "POST /auth/verify").length;

async function reachCodeEntry(email = newEmail()) {
  const app = await startApp();
  app.fireEvent.changeText(app.screen.getByLabelText("E-mail"), email);
  app.fireEvent.press(app.screen.getByRole("button", { name: "Send code" }));
  return { ...app, field: await app.screen.findByLabelText("6-digit code") };
}

test("a fresh install opens at Sign-in, with the e-mail keyboard, asking nothing of the network", async () => {
  const { screen } = await startApp();
  expect(screen.getByLabelText("E-mail").props).toMatchObject({
    inputMode: "email",
    textContentType: "emailAddress",
    autoCapitalize: "none",
    autoCorrect: false,
  });
  expect(phone.requests).toEqual([]);
});

test("autofill's six changes before one render, completed three times, make one request", async () => {
  const { screen, act, field } = await reachCodeEntry();
  expect(field.props.textContentType).toBe("oneTimeCode");
  expect(field.props.maxLength).toBeUndefined();

  const { onChangeText } = field.props;
  act(() => {
    for (const text of [
      "1",
      "12",
      "123",
      "1234",
      "12345",
      "123456",
      "123456",
      "123456",
    ]) {
      onChangeText(text);
    }
  });
  await screen.findByText("Your checks");
  expect(verifications()).toBe(1);
  expect(phone.keychain.get("session")).toContain("refreshToken");
  expect([...phone.storage.values()].join()).not.toContain("Token");
});

test("a wrong code spends one try, is spoken and felt, and clears the boxes", async () => {
  const { screen, act, field } = await reachCodeEntry();
  act(() => {
    for (let times = 0; times < 3; times++) field.props.onChangeText("000000");
  });
  await screen.findByText("Code incorrect. 4 tries left.");
  expect(verifications()).toBe(1);
  await until(() =>
    phone.announcements.includes("Code incorrect. 4 tries left."),
  );
  expect(phone.haptics).toContain("error");
  expect(field.props.value).toBe("");
});

test("Paste code takes the code out of the mail's sentence, and says when there is none", async () => {
  const { screen, fireEvent } = await reachCodeEntry();
  phone.clipboard = "See you at 10";
  fireEvent.press(screen.getByRole("button", { name: "Paste code" }));
  await screen.findByText(/no 6-digit code to paste/);

  phone.clipboard = "123456 is your Bid Checker sign-in code";
  fireEvent.press(screen.getByRole("button", { name: "Paste code" }));
  await screen.findByText("Your checks");
});

test("killed on Code entry, the app comes back there, and Back still leads to the address", async () => {
  const email = newEmail();
  await reachCodeEntry(email);
  const { screen, fireEvent } = await startApp();
  screen.getByText(email);
  screen.getByRole("button", { name: /Resend code in \d+ s/, disabled: true });
  fireEvent.press(screen.getByRole("button", { name: "Change e-mail" }));
  expect((await screen.findByLabelText("E-mail")).props.value).toBe(email);
});

test("an address corrected during a slow Send code is the one that signs in", async () => {
  const [mistyped, email] = [newEmail(), newEmail()];
  const { screen, fireEvent } = await startApp();
  const stored = () => JSON.parse(phone.keychain.get("session"));
  const send = async () =>
    fireEvent.press(
      await screen.findByRole("button", { name: "Send code", disabled: false }),
    );
  const network = trouble("slow answer", "POST /auth/code");
  fireEvent.changeText(screen.getByLabelText("E-mail"), mistyped);
  await send();
  await network.struck;
  await screen.findByRole("button", { name: "Send code", disabled: true });
  fireEvent.changeText(screen.getByLabelText("E-mail"), email);
  network.release();
  await until(() => !JSON.stringify(stored()).includes("unconfirmed"));
  expect(stored().code).toBeUndefined();

  await send();
  fireEvent.changeText(await screen.findByLabelText("6-digit code"), "123456");
  await screen.findByText("Your checks");
  expect(stored().email).toBe(email);
});

test("an offline launch shows the saved list as its first screen", async () => {
  const email = newEmail();
  await server.createCheck(email, { tenderTitle: "Набавка рачунарске опреме" });
  await signInAs(email);
  await (await startApp()).screen.findByText("Набавка рачунарске опреме");
  await until(() => [...phone.storage.keys()].includes('cache:at:["checks"]'));

  phone.online = false;
  const { screen, act } = await startApp();
  screen.getByText("Набавка рачунарске опреме");
  await screen.findByText(/Last updated \d\d:\d\d/);

  await server.createCheck(email, { tenderTitle: "Modernizare drum județean" });
  act(() => setOnline(true));
  await screen.findByText("Modernizare drum județean");
});

test("tokens left in the Keychain by an uninstall are wiped, and Sign-in shows", async () => {
  await signInAs(newEmail());
  phone.storage.clear();
  const { screen } = await startApp();
  expect(screen.getByLabelText("E-mail").props.value).toBe("");
  expect(phone.keychain.size).toBe(0);
});

test("a locked Keychain erases nothing and is tried again on foreground", async () => {
  await signInAs(newEmail());
  phone.storage.set("cache:kept", "1");
  const before = [new Map(phone.storage), new Map(phone.keychain)];

  phone.keychainLocked = true;
  const { screen, act } = await startApp();
  screen.getByText("Unlock your phone to continue");
  expect([phone.storage, phone.keychain]).toEqual(before);

  phone.keychainLocked = false;
  act(() => setAppState("active"));
  await screen.findByText("Your checks");
});
