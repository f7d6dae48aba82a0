const { killApp, signInAs, startApp, until } = require("@/testing/app");
const { storedFiles } = require("@/testing/fakeFiles");
const { phone, setAppState, setOnline } = require("@/testing/phone");
const { newEmail, standInSuite, WITH_SAMPLES } = require("@/testing/standIn");

const server = standInSuite(WITH_SAMPLES, {
  SUPPORT_EMAIL: "help@example.com",
});

// The server answers in its own time, outside any act().
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

const TITLE = "Garanția de participare este sub suma cerută";
const SAMPLE = "bidder@example.com";

// Shared, since an address gets only a few codes.
let web;
let checks;
beforeAll(async () => {
  web = await server.otherDevice(SAMPLE);
  ({ checks } = (await web("GET", "/checks")).body);
});

/** Launches the app and goes straight to a screen. */
async function openAt(name, params) {
  const app = await startApp();
  const { Image } = require("react-native");
  Image.getSize = (_uri, done) => done(1556, 2200);
  const { navigationRef } = require("@/lib/navigation");
  app.act(() => navigationRef.navigate(name, params));
  return app;
}

async function publishReport(others = []) {
  const email = newEmail();
  const check = await server.createCheck(email);
  const path = `/provider/checks/${check.id}`;
  await server.provider("POST", `${path}/start`);
  const finding = {
    category: "rejection_risk",
    title: TITLE,
    documentName: "Понуда.pdf",
    page: 12,
    quote: "<b>20.000</b> lei\n=1+1",
    recommendation: "Cereți un amendament.",
  };
  const { body: report } = await server.provider("POST", `${path}/report`, {
    findings: [finding, ...others.map((one) => ({ ...finding, ...one }))],
  });
  await signInAs(email);
  const params = { checkId: check.id, finding: "1" };
  return { email, report, params };
}

test("a finding goes to the clipboard and the share sheet as the same plain text", async () => {
  const { params } = await publishReport();
  const { screen, fireEvent } = await openAt("Finding", params);
  const { Share } = require("react-native");
  Share.share = jest.fn(async () => ({ action: "dismissedAction" }));

  fireEvent.press(await screen.findByLabelText("Copy as text"));
  await screen.findByText("Finding copied");
  expect(phone.clipboard).toBe(
    [
      "Reabilitarea rețelei de apă",
      "",
      `1. ${TITLE}`,
      "Rejection risk · Понуда.pdf · Page 12",
      "“<b>20.000</b> lei\n=1+1”",
      "The quote could not be checked against this file.",
      "Recommendation: Cereți un amendament.",
    ].join("\n"),
  );
  fireEvent.press(screen.getByLabelText("Share as text"));
  expect(Share.share).toHaveBeenCalledWith({ message: phone.clipboard });
  expect(screen.getByText("Cereți un amendament.").props.selectable).toBe(true);
});

test("a finding's references are shown, copied and opened, with what changed, and a question names only its number", async () => {
  const check = checks.find(({ orderRef }) => orderRef === "BC-10467");
  const report = (await web("GET", `/reports/${check.report.id}`)).body;
  const inSheet = report.findings.find(({ evidence }) => evidence?.cell);
  const onPage = report.findings.find(
    ({ evidence }) => evidence?.verified && evidence.pageCount > 1,
  );
  const cite = ({ documentName, page, quote }) => ({
    documentName,
    page,
    quote,
  });
  const { number, category, title } = inSheet;
  for (const [step, months] of [36, 48].entries()) {
    const { status } = await server.provider(
      "PUT",
      `/provider/checks/${check.id}/report`,
      {
        revision: report.revision + step,
        findings: [
          {
            number,
            category,
            title,
            ...cite(inSheet),
            references: [{ kind: "requirement", ...cite(onPage) }],
            recommendation: `Понудите ${months} месеци.`,
          },
        ],
      },
    );
    expect(status).toBe(200);
  }
  await signInAs(SAMPLE);
  const { screen, fireEvent, within } = await openAt("Finding", {
    checkId: check.id,
    finding: String(number),
  });
  const { Linking } = require("react-native");

  fireEvent.press(await screen.findByLabelText("Copy as text"));
  await screen.findByText("Finding copied");
  expect(phone.clipboard).toContain(
    `The tender requires: ${onPage.documentName} · Page ${onPage.page}\n“${onPage.quote}”\nYour bid says: ${inSheet.documentName}`,
  );
  screen.getByText("The tender requires");
  screen.getByText("Your bid says");
  within(screen.getByTestId("changed-before")).getByText("36");
  within(screen.getByTestId("changed-after")).getByText("48");

  fireEvent.press(await screen.findByLabelText("Ask about this finding"));
  expect(Linking.openURL).toHaveBeenCalledWith(
    `mailto:help@example.com?subject=Order%20BC-10467%2C%20finding%20${number}`,
  );

  fireEvent.press(screen.getByText(onPage.documentName));
  fireEvent(await screen.findByTestId("page-frame"), "layout", {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  await screen.findByLabelText(
    `Page ${onPage.page}, with the quote highlighted`,
  );
});

test("the list under a finding moves to its tab while covered, so that a swipe back shows it", async () => {
  const { params } = await publishReport([
    { category: "in_order", title: "Cazier" },
  ]);
  const { screen, fireEvent, waitFor } = await openAt("Report", {
    checkId: params.checkId,
  });
  const { navigationRef } = require("@/lib/navigation");
  fireEvent.press(await screen.findByText(`1. ${TITLE}`));
  fireEvent.press(await screen.findByLabelText("Next tab: In order"));
  await waitFor(() => {
    const [{ state }, top] = navigationRef.getRootState().routes.slice(-2);
    expect([state.routes[state.index].name, top.name]).toEqual([
      "in_order",
      "Finding",
    ]);
  });
});

test("a tick survives a kill during its call and an offline restart, and arrives as the app's", async () => {
  const { params, email, report } = await publishReport();
  const first = await openAt("Report", { checkId: params.checkId });
  const box = await first.screen.findByLabelText(`Fixed: ${TITLE}`);
  await until(() => [...phone.storage.keys()].join().includes('"report"'));
  phone.intercept = (request, forward) =>
    request.method === "PUT" ? new Promise(() => {}) : forward();
  first.fireEvent.press(box);
  first.screen.getByText("fixed 1/1");
  await first.waitFor(() => expect(phone.requests.join()).toContain("PUT"));
  killApp();

  Object.assign(phone, { intercept: undefined, online: false });
  const { screen, act } = await openAt("Finding", params);
  await screen.findByText(/Waiting to sync/);
  act(() => setOnline(true));
  await screen.findByText(/Marked fixed in the app/);
  const web = await server.otherDevice(email);
  const { body } = await web("GET", `/reports/${report.id}`);
  expect(body.findings[0].tick).toMatchObject({ fixed: true, source: "app" });
});

test("a pinch and the zoom buttons share the scroll view's zoom, with no animation, and the page keeps its size", async () => {
  const check = checks.find(({ orderRef }) => orderRef === "BC-10482");
  await signInAs(SAMPLE);
  const { screen, fireEvent } = await openAt("DocumentPage", {
    checkId: check.id,
    finding: "1",
  });
  const { StyleSheet } = require("react-native");
  const zoom = () => 390 / phone.zooms.at(-1).width;
  const sheetWidth = () =>
    StyleSheet.flatten(screen.getByLabelText(/quote highlighted/).props.style)
      .width;

  fireEvent(await screen.findByTestId("page-frame"), "layout", {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  const surface = await screen.findByTestId("page-surface");
  fireEvent(surface, "contentSizeChange", 390, 551);
  expect(zoom()).toBeGreaterThan(1);

  fireEvent.scroll(surface, {
    nativeEvent: { zoomScale: 4, contentOffset: { x: 390, y: 1_600 } },
  });
  fireEvent.press(screen.getByLabelText("Zoom in"));
  expect(zoom()).toBeCloseTo(6);
  const { x, y, width, height } = phone.zooms.at(-1);
  expect(x + width / 2).toBeCloseTo((390 + 195) / 4);
  expect(y + height / 2).toBeCloseTo((1_600 + 300) / 4);

  fireEvent.press(screen.getByLabelText("Back to the quote"));
  expect(zoom()).toBeCloseTo(6);
  expect(sheetWidth()).toBe(390);
  expect(phone.zooms.filter(({ animated }) => animated)).toEqual([]);
});

test("a page is kept as a file, opens offline, and goes with the file's removal or the wipe", async () => {
  const check = checks.find(({ orderRef }) => orderRef === "BC-10482");
  const { findings } = (await web("GET", `/reports/${check.report.id}`)).body;
  const validity = findings[1];
  // It has no references, so it previews its page.
  const guarantee = findings.find(({ title }) => title.includes("acoperă"));
  const open = ({ number }) =>
    openAt("DocumentPage", { checkId: check.id, finding: String(number) });
  const pageOf = ({ evidence, page }) =>
    `Documents/files/${check.id}_document_${evidence.documentId}/${page}.jpg`;
  await signInAs(SAMPLE);

  for (const finding of [guarantee, validity]) {
    const { waitFor } = await open(finding);
    await waitFor(() => expect(storedFiles()).toContain(pageOf(finding)));
    await require("@/services/localData/cachedQueries").saveCachedQueries();
  }
  const { bytes } = phone.files.get(`file:///app/${pageOf(guarantee)}`);
  expect([...bytes.subarray(0, 2)]).toEqual([0xff, 0xd8]);

  phone.online = false;
  const { screen, act, waitFor } = await openAt("Finding", {
    checkId: check.id,
    finding: String(guarantee.number),
  });
  await screen.findByLabelText("Page 2, with the quote highlighted");

  await web("DELETE", `/documents/${validity.evidence.documentId}`);
  phone.online = true;
  act(() => setAppState("active"));
  await waitFor(() => expect(storedFiles()).toEqual([pageOf(guarantee)]));
  await act(() => require("@/services/session").signOut());
  expect(storedFiles()).toEqual([]);
});
