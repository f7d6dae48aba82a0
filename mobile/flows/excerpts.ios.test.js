const { signInAs, startApp } = require("@/testing/app");
const { storedFiles } = require("@/testing/fakeFiles");
const { phone } = require("@/testing/phone");
const { standInSuite, WITH_SAMPLES } = require("@/testing/standIn");

const server = standInSuite(WITH_SAMPLES);

// The server answers in its own time, outside any act().
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

const SAMPLE = "bidder@example.com";
const MARKED_CELL = "Holds the quote: Cell C7: 890,00";

/** Signs in. `open` launches the app at the sample's finding in a sheet, and waits for its excerpt. */
async function aFindingInASheet() {
  const web = await server.otherDevice(SAMPLE);
  const { checks } = (await web("GET", "/checks")).body;
  const check = checks.find(({ orderRef }) => orderRef === "BC-10467");
  const { findings } = (await web("GET", `/reports/${check.report.id}`)).body;
  const { number, evidence } = findings.find((one) => one.evidence?.cell);
  async function open() {
    const app = await startApp();
    const { navigationRef } = require("@/lib/navigation");
    app.act(() =>
      navigationRef.navigate("Finding", {
        checkId: check.id,
        finding: String(number),
      }),
    );
    await app.screen.findByLabelText(MARKED_CELL);
    return app;
  }
  await signInAs(SAMPLE);
  return { check, evidence, open };
}

afterEach(() => Date.now.mockRestore?.());

test("a phone whose clock is behind by more than the 90 days does not take a new file for removed", async () => {
  const { open } = await aFindingInASheet();
  const now = Date.now;
  jest.spyOn(Date, "now").mockImplementation(() => now() - 100 * 86_400_000);
  const { screen } = await open();
  expect(screen.queryByText(/removed/i)).toBeNull();
});

test("the sample's excerpt is spoken, copied by its cell and kept offline, until the check no longer lists its file", async () => {
  const { check, evidence, open } = await aFindingInASheet();
  await open();
  await require("@/services/localData/cachedQueries").saveCachedQueries();
  expect(storedFiles()).toEqual([expect.stringContaining(evidence.documentId)]);

  phone.online = false;
  const { screen, fireEvent, act, waitFor } = await open();
  fireEvent.press(screen.getByLabelText("Copy as text"));
  await waitFor(() =>
    expect(phone.clipboard).toContain("Sheet Партија 2, cell A7"),
  );

  const { amendCheck } = require("@/services/checks/updates");
  act(() =>
    amendCheck(check.id, ({ documents }) => ({
      documents: documents.filter(({ id }) => id !== evidence.documentId),
    })),
  );
  await waitFor(() => expect(storedFiles()).toEqual([]));
});
