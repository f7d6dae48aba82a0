// What release 1.0 left on an iPhone must open whole for good.
const { createHash } = require("node:crypto");
const { readFileSync } = require("node:fs");
const { join } = require("node:path");
const { gunzipSync } = require("node:zlib");
const { startApp, until } = require("@/testing/app");
const { storedFiles } = require("@/testing/fakeFiles");
const { phone, setOnline } = require("@/testing/phone");
const { standInSuite } = require("@/testing/standIn");

const server = standInSuite("server/testing/firstReleaseServer.ts");

const FIXTURES = join(__dirname, "../../server/testing/release-1.0");
const readDump = (name) =>
  JSON.parse(gunzipSync(readFileSync(join(FIXTURES, `${name}.json.gz`))));
const { checkId, reportId, answers, sessions, madeAt } = readDump("recording");
const answerTo = (path) => answers.find((one) => one.path === path).body;
const { findings } = answerTo(`/reports/${reportId}`);
const [onPage, , tickedOffline] = findings;

beforeEach(() => {
  const { storage, keychain, files } = readDump("iphone");
  phone.storage = new Map(storage);
  phone.keychain = new Map(keychain);
  phone.files = new Map(
    files.map(([uri, file]) => [
      uri,
      file && { at: file.at, bytes: Buffer.from(file.base64, "base64") },
    ]),
  );
  phone.online = false;
  // A day later, as on the server.
  const start = Date.parse(madeAt) + 86_400_000 - performance.now();
  jest
    .spyOn(Date, "now")
    .mockImplementation(() => Math.round(start + performance.now()));
});
afterEach(() => Date.now.mockRestore());

async function launch() {
  const app = await startApp();
  require("react-native").Image.getSize = (_uri, done) => done(1556, 2200);
  const { navigationRef } = require("@/lib/navigation");
  return {
    ...app,
    go: (name, params) =>
      app.act(() => navigationRef.navigate(name, { checkId, ...params })),
    press: async (name) =>
      app.fireEvent.press(await app.screen.findByRole("button", { name })),
  };
}

async function expectWiped() {
  const ofTheUser = new RegExp(
    `${checkId}|${tickedOffline.id}|ofertant@|cache:|push:`,
  );
  const { refreshToken } = JSON.parse(
    new Map(readDump("iphone").keychain).get("session"),
  ).tokens;
  const stored = () => JSON.stringify([...phone.storage, ...phone.keychain]);
  await until(() => !ofTheUser.test(stored()) && storedFiles().length === 0);
  expect(stored()).not.toContain(refreshToken);
}

test("offline it shows the checks, report, tick, page and PDF; online the tick arrives", async () => {
  const { screen, go, press, act } = await launch();
  for (const { tenderTitle } of answerTo("/checks").checks)
    await screen.findByText(tenderTitle);

  go("Report");
  await screen.findByRole("checkbox", {
    name: `Fixed: ${tickedOffline.title}`,
    checked: true,
  });
  screen.getByRole("checkbox", {
    name: `Fixed: ${onPage.title}`,
    checked: false,
  });

  go("ReportPdf");
  await press("Share");
  await until(() => phone.shared.length > 0);
  expect(createHash("sha256").update(phone.shared[0].bytes).digest("hex")).toBe(
    answerTo(`/reports/${reportId}/pdf`).sha256,
  );

  go("Finding", { finding: onPage.id });
  await screen.findByLabelText("Page 1, with the quote highlighted");
  for (const { id, quote, recommendation } of findings) {
    go("Finding", { finding: id });
    for (const text of [quote, recommendation].filter(Boolean))
      await screen.findByText(text, { exact: false });
  }

  go("Finding", { finding: tickedOffline.id });
  await screen.findByText(/Waiting to sync/);
  act(() => setOnline(true));
  await screen.findByText(/Marked fixed in the app/);
  const { refreshToken } = sessions.bidder;
  const elsewhere = await server.call("POST", "/auth/refresh", {
    refreshToken,
  });
  const { body } = await server.call(
    "GET",
    `/reports/${reportId}`,
    undefined,
    elsewhere.body.accessToken,
  );
  expect(body.findings[2].tick).toMatchObject({ fixed: true, source: "app" });

  await act(() => require("@/services/session").signOut());
  await expectWiped();
});

test("signing out at the first launch warns of the tick, and wipes all that 1.0 stored", async () => {
  expect(storedFiles()).toHaveLength(2);
  const { screen, press } = await launch();
  await press("Settings");
  await press("Sign out");
  screen.getByText("1 tick has not been sent yet");
  await press("Sign out anyway");
  await screen.findByRole("button", { name: "Send code" });
  await expectWiped();
});
