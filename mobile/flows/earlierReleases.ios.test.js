// What a release left on an iPhone must open whole for good.
const { createHash } = require("node:crypto");
const { startApp, until } = require("@/testing/app");
const { storedFiles } = require("@/testing/fakeFiles");
const { phone, setOnline } = require("@/testing/phone");
const { releaseSuite, VERSIONS } = require("@/testing/releases");

describe.each(VERSIONS)("release %s", (version) => {
  const { server, contents, readDump } = releaseSuite(version);
  const { checkId, reportId, answers, sessions, madeAt } =
    readDump("recording");
  const { ticks, deletions, savedFiles, excerpts } = contents.iphone;
  const answerTo = (path) => answers.find((one) => one.path === path).body;
  const findings = answerTo(`/reports/${reportId}`).findings.map((one) => ({
    number: one.order + 1,
    ...one,
  }));
  const [onPage] = findings;
  const unsent = findings.filter(({ number }) => number in ticks);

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
      `${checkId}|${unsent[0].id}|ofertant@|cache:|push:|deletion:`,
    );
    const { refreshToken } = JSON.parse(
      new Map(readDump("iphone").keychain).get("session"),
    ).tokens;
    const stored = () => JSON.stringify([...phone.storage, ...phone.keychain]);
    await until(() => !ofTheUser.test(stored()) && storedFiles().length === 0);
    expect(stored()).not.toContain(refreshToken);
  }

  test("offline it shows all that was saved; online the ticks arrive and the deletions are settled", async () => {
    const { screen, go, press, act } = await launch();
    for (const { tenderTitle } of answerTo("/checks").checks)
      await screen.findByText(tenderTitle);
    if (deletions.length > 0) await screen.findAllByText(/^Not confirmed: /);

    go("Report");
    for (const { number, title } of unsent)
      await screen.findByRole("switch", {
        name: `Fixed: ${title}`,
        checked: ticks[number],
      });
    screen.getByRole("switch", {
      name: `Fixed: ${onPage.title}`,
      checked: false,
    });

    go("ReportPdf");
    await press("Share");
    await until(() => phone.shared.length > 0);
    expect(
      createHash("sha256").update(phone.shared[0].bytes).digest("hex"),
    ).toBe(answerTo(`/reports/${reportId}/pdf`).sha256);

    const openFinding = (number) => go("Finding", { finding: String(number) });
    openFinding(onPage.number);
    await screen.findByLabelText("Page 1, with the quote highlighted");
    for (const { number, quote, recommendation } of findings) {
      openFinding(number);
      for (const text of [quote, recommendation, excerpts[number]])
        if (text) await screen.findAllByText(text, { exact: false });
    }

    openFinding(unsent[0].number);
    await screen.findByText(/Waiting to sync/);
    act(() => setOnline(true));
    for (const { kind, arrived } of deletions) {
      await screen.findAllByText(
        `The ${kind} was ${arrived ? "" : "not "}deleted`,
      );
      if (!arrived) await press("OK");
    }
    await screen.findByText(/Marked fixed in the app/);
    await until(
      () =>
        ![...phone.storage.keys()].some((key) => /^(tick|deletion):/.test(key)),
    );
    expect(phone.requests.join()).not.toContain("DELETE");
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
    expect(body.findings.filter(({ number }) => number in ticks)).toMatchObject(
      unsent.map(({ number }) => ({
        tick: { fixed: ticks[number], source: "app" },
      })),
    );

    await act(() => require("@/services/session").signOut());
    await expectWiped();
  });

  test("signing out at the first launch warns of the ticks, and wipes all that was stored", async () => {
    expect(storedFiles()).toHaveLength(savedFiles);
    const { screen, press } = await launch();
    await press("Settings");
    await press("Sign out");
    screen.getByText(new RegExp(`^${unsent.length} tick.* not been sent yet`));
    await press("Sign out anyway");
    await screen.findByRole("button", { name: "Send code" });
    await expectWiped();
  });
});
