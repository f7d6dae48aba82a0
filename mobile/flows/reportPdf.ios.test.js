const { signInAs, startApp, startServices, until } = require("@/testing/app");
const { storedFiles } = require("@/testing/fakeFiles");
const { tapDestination } = require("@/testing/fakeMedia");
const { phone, setAppState } = require("@/testing/phone");
const { newEmail, standInSuite } = require("@/testing/standIn");

const server = standInSuite();
const NAME = "Bid check ЈН 12-2027.pdf";
const isPdf = ({ url }) => url.endsWith("/pdf");

async function launchAtPdf() {
  const app = await startApp();
  const press = async (name) =>
    app.fireEvent.press(await app.screen.findByRole("button", { name }));
  await press(/Reabilitarea/);
  await press("Download PDF");
  return { ...app, press };
}

async function signInWithReport() {
  const email = newEmail();
  const { id } = await server.createCheck(email, { tenderRef: "ЈН 12/2027" });
  await server.publish(id);
  await signInAs(email);
  return id;
}

const savedPdfs = () =>
  storedFiles().filter((path) => path.startsWith("Documents/"));

test("the PDF goes to the viewer and the share sheet under a readable name, also offline after a restart", async () => {
  const id = await signInWithReport();
  await server.setFaults([{ path: "/pdf", error: "unauthorized", times: 1 }]);
  const first = await launchAtPdf();
  await first.press("Share");
  expect(phone.requests).toContain("POST /auth/refresh");
  expect(savedPdfs()).toEqual([
    expect.stringMatching(`^Documents/files/${id}_report_[^/]+/${NAME}$`),
  ]);
  expect(first.screen.getByLabelText("Report PDF").props).toMatchObject({
    source: { uri: expect.stringMatching(/^file:.*\.pdf$/) },
    originWhitelist: ["file://*"],
  });
  await require("@/services/localData/cachedQueries").saveCachedQueries();

  phone.online = false;
  const second = await launchAtPdf();
  await second.screen.findByText("Showing the saved copy");
  await second.press("Share");
  const [online, offline] = phone.shared;
  expect(online.name).toBe(NAME);
  expect(String(online.bytes)).toMatch(/^%PDF-/);
  expect(offline).toEqual(online);
});

test("a saved PDF follows a correction and a new tender reference without being opened", async () => {
  const id = await signInWithReport();
  const { press } = await launchAtPdf();
  await press("Share");
  await press("Back");
  const [first] = storedFiles();

  const path = `/provider/checks/${id}`;
  await server.provider("PUT", `${path}/report`, { revision: 1, findings: [] });
  await server.provider("PATCH", path, { tenderRef: "ЈН 13" });
  setAppState("background");
  setAppState("active");
  await until(() => !storedFiles().includes(first));
  expect(storedFiles()).toEqual([
    expect.stringMatching(/_2\.[\d.]+en\/Bid check ЈН 13\.pdf$/),
  ]);
});

test("a copy that could not be replaced is marked outdated, also on the button that shares it", async () => {
  const id = await signInWithReport();
  const { screen, press } = await launchAtPdf();
  await press("Share");
  await server.provider("PUT", `/provider/checks/${id}/report`, {
    revision: 1,
    findings: [],
  });
  phone.intercept = (request, forward) =>
    isPdf(request) ? new Response("", { status: 502 }) : forward();
  setAppState("background");
  setAppState("active");
  await screen.findByText("This copy is outdated");
  screen.getByText(/has corrected the report/);
  await press("Share the outdated copy");

  phone.intercept = undefined;
  await press("Update");
  await screen.findByText("Share");
  // A sheet that is still open keeps its file, though the saved copy was replaced.
  tapDestination();
  await press("Share");
  const [good, outdated, late, corrected] = phone.shared;
  expect([outdated, late]).toEqual([good, good]);
  expect(corrected.bytes).not.toEqual(good.bytes);
  expect(savedPdfs()).toHaveLength(1);
});

test("a login page, half a file or a 410 never replaces a good copy", async () => {
  await signInWithReport();
  const { screen, press } = await launchAtPdf();
  await press("Share");
  const [good] = phone.shared;

  const removed = JSON.stringify({
    code: "removed",
    message: "",
    reason: "retention",
  });
  for (const [body, status, notice] of [
    ["<h1>Hotel Wi-Fi</h1>", 200, "Showing the saved copy"],
    [
      good.bytes.subarray(0, good.bytes.length / 2),
      200,
      "Showing the saved copy",
    ],
    [removed, 410, "Removed after 90 days"],
  ]) {
    phone.intercept = (request, forward) =>
      isPdf(request) ? new Response(body, { status }) : forward();
    await press("Back");
    await press("Download PDF");
    await screen.findByText(notice);
    await press("Share");
    expect(phone.shared.at(-1)).toEqual(good);
    expect(savedPdfs()).toHaveLength(1);
  }
});

test.each([
  [
    "a refund",
    (id) => server.provider("POST", `/provider/checks/${id}/refund`),
  ],
  [
    "a corrected address",
    (id) =>
      server.provider("PATCH", `/provider/checks/${id}`, { email: newEmail() }),
  ],
  ["signing out", () => require("@/services/session").signOut()],
])("%s takes the PDF off the phone", async (_, happen) => {
  const id = await signInWithReport();
  const { screen } = await launchAtPdf();
  await screen.findByText("Share");
  expect(storedFiles()).toHaveLength(1);
  await happen(id);
  setAppState("background");
  setAppState("active");
  await until(() => storedFiles().length === 0 && !screen.queryByText("Share"));
});

test("a download that lands after sign-out is not kept", async () => {
  const id = await signInWithReport();
  await startServices();
  const { queryClient } = require("@/services/queryClient");
  const { detailQuery } = require("@/services/checks/queries");
  const check = await queryClient.fetchQuery(detailQuery(id));
  phone.intercept = async (request, forward) => {
    const response = await forward();
    if (!isPdf(request)) return response;
    const whole = new Response(await response.arrayBuffer());
    await require("@/services/session").signOut();
    return whole;
  };
  await expect(
    require("@/services/reportPdf").downloadPdf(id, check.report.id),
  ).rejects.toMatchObject({ code: "signed_out" });
  expect(storedFiles()).toEqual([]);
});
