const { signInAs, startApp, until } = require("@/testing/app");
const { storedFiles } = require("@/testing/fakeFiles");
const { phone, setAppState, setOnline } = require("@/testing/phone");
const { newEmail, standInSuite } = require("@/testing/standIn");

const server = standInSuite();

async function launch() {
  const app = await startApp();
  const press = async (name) =>
    app.fireEvent.press(await app.screen.findByRole("button", { name }));
  return { ...app, press };
}

test("the app speaks the phone's first known language, until another is chosen", async () => {
  phone.languages = ["hu-RS", "sr-Latn-RS", "en"];
  phone.online = false;
  const first = await launch();
  await first.press("Jezik: Srpski");
  await first.press("Română");
  await first.screen.findByText("Trimiteți codul");
  await until(() => phone.storage.has("language"));

  const second = await launch();
  await second.press("Limba: Română");
  await second.press("Limba dispozitivului");
  await second.screen.findByText("Pošalji kod");
  await until(() => !phone.storage.has("language"));
});

test("a choice made offline reaches the account and the saved PDF later, and outlives sign-out", async () => {
  const email = newEmail();
  const { id } = await server.createCheck(email);
  await server.publish(id);
  const otherDevice = await server.otherDevice(email);
  await signInAs(email);
  const { press, screen } = await launch();
  await press(/Reabilitarea/);
  await press("Download PDF");
  await press("Share");
  await press("Back");
  await press("Back");

  setOnline(false);
  await press("Settings");
  await press(/^Language/);
  await press("Српски");
  await screen.findByText("Подешавања");
  setOnline(true);
  setAppState("background");
  setAppState("active");
  await until(
    async () => (await otherDevice("GET", "/me")).body.language === "sr-Cyrl",
  );
  await until(() => storedFiles().every((path) => /Провера понуде/.test(path)));
  expect(storedFiles()).toHaveLength(1);

  await require("@/services/session").signOut();
  await screen.findByText("Пошаљи код");
  expect([...phone.storage]).toEqual([["language", "sr-Cyrl"]]);
});

test("stored refusals, dates and sizes are worded in the language given", () => {
  const { serbianLatin: words } = require("@bidcheck/catalogue/sr");
  const { whyNotAdded } = require("@/services/uploads/refusal");
  const { formatWallTime } = require("@/utils/dates");
  expect(
    whyNotAdded(words, { reason: "too_large", refusedBytes: 30.5 * 2 ** 20 }),
  ).toContain("veća od 25 MB (ima 30,5 MB)");
  expect(formatWallTime(words, "2031-08-07T15:00:00+02:00", 0)).toBe(
    "čet, 7. avg 2031., 15:00",
  );
});
