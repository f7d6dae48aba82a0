const { signInAs, startApp } = require("@/testing/app");
const { wordedByReactNative } = require("@/testing/fakeViews");
const {
  endWebProcess,
  failWebViews,
  phone,
  setAppState,
} = require("@/testing/phone");
const { newEmail, standInSuite, WITH_SAMPLES } = require("@/testing/standIn");

const server = standInSuite(WITH_SAMPLES);

async function launchAt(screenName) {
  const email = newEmail();
  const { id } = await server.createCheck(email);
  await server.publish(id);
  await signInAs(email);
  const params = { checkId: id, finding: "1" };
  const app = await startApp();
  const { navigationRef } = require("@/lib/navigation");
  app.act(() => navigationRef.navigate(screenName, params));
  return app;
}

const holdBack = (path) => {
  phone.intercept = ({ url }, forward) =>
    url.includes(path) ? new Promise(() => {}) : forward();
};

const hosts = (screen, type) =>
  screen.UNSAFE_root.findAll((node) => node.type === type);

/** What VoiceOver says at each spinner: nothing for a hidden one, and "unnamed" for a bare one. */
function spokenAtSpinners({ screen }) {
  return hosts(screen, "ActivityIndicator").map((spinner) => {
    const around = [];
    for (let node = spinner; node; node = node.parent)
      if (node.type === "View") around.push(node.props);
    if (around.some((view) => view["aria-hidden"])) return "";
    return around.find((view) => view.accessible)?.["aria-label"] ?? "unnamed";
  });
}

test("the keyboard does not show at launch", async () => {
  await startApp();
  expect(phone.keyboardFlashed).toBe(false);
});

test.each([
  ["Settings", "Notifications"],
  ["Finding", "Fixed"],
])(
  "the switch on %s is named %s and sits in the middle of its row",
  async (screenName, name) => {
    const { screen } = await launchAt(screenName);
    const { StyleSheet } = require("react-native");
    const { style } = (await screen.findByRole("switch", { name })).props;
    expect(StyleSheet.flatten(style).alignSelf).toBe("center");
  },
);

test("the spinner of a quote's page is named, and the PDF's leaves the word to its text", async () => {
  await signInAs("bidder@example.com");
  holdBack("/pages/");
  const app = await startApp();
  const { checksApi } = require("@/api/endpoints/checks");
  const { id: checkId } = (await checksApi.list()).find(
    ({ report, tenderTitle }) => report && tenderTitle.includes("Școl"),
  );
  const { navigationRef } = require("@/lib/navigation");
  app.act(() => navigationRef.navigate("Finding", { checkId, finding: "7" }));
  await app.waitFor(() => expect(spokenAtSpinners(app)).toEqual(["Loading"]));

  holdBack("/pdf");
  app.act(() => navigationRef.goBack());
  app.act(() => navigationRef.navigate("ReportPdf", { checkId }));
  await app.screen.findByText("Downloading the PDF");
  expect(spokenAtSpinners(app)).toEqual([""]);
});

test("the PDF is drawn again after iOS ends the viewer's process, but not in a loop, and a failed load is told in our words", async () => {
  const { screen, act, fireEvent } = await launchAt("ReportPdf");
  const { source } = (await screen.findByLabelText("Report PDF")).props;

  act(endWebProcess);
  expect(screen.getByLabelText("Report PDF").props.source).toEqual(source);

  act(endWebProcess);
  expect(screen.getByText("This file could not be shown")).toBeTruthy();
  expect(screen.getByRole("button", { name: "Share" })).toBeTruthy();
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(screen.getByLabelText("Report PDF").props.source).toEqual(source);

  act(failWebViews);
  expect(screen.getByText("Share it to open it in another app.")).toBeTruthy();
  expect(screen.queryByText(/Error loading page|memory/)).toBeNull();
});

test("in Serbian, VoiceOver gets no English word for a fold, a tick, a choice or a busy button", async () => {
  phone.languages = ["sr-Cyrl-RS"];
  const email = newEmail();
  const { id: checkId } = await server.createCheck(email);
  await server.publish(checkId);
  // Only a long list folds.
  for (let count = 0; count < 7; count++) await server.createCheck(email);
  const past = await server.createCheck(email);
  await server.provider("POST", `/provider/checks/${past.id}/refund`);
  const expectSpoken = async ({ screen }, role, state) => {
    await screen.findByRole(role, state);
    expect(wordedByReactNative(screen)).toEqual([]);
  };
  const press = async ({ screen, fireEvent }, name) =>
    fireEvent.press(await screen.findByRole("button", { name }));

  const signedOut = await startApp();
  const words = require("@/lib/wordsStore").wordsStore.getState();
  holdBack("/auth/code");
  signedOut.fireEvent.changeText(
    signedOut.screen.getByLabelText("Имејл"),
    newEmail(),
  );
  await press(signedOut, "Пошаљи код");
  await expectSpoken(signedOut, "button", { value: { text: "Учитавање" } });
  await press(signedOut, /^Језик/);
  await expectSpoken(signedOut, "button", { selected: true });

  phone.intercept = undefined;
  await signInAs(email);
  const app = await startApp();
  await press(app, words.checks.past({ count: 1 }));
  await expectSpoken(app, "button", { value: { text: "Проширено" } });
  const { navigationRef } = require("@/lib/navigation");
  app.act(() => navigationRef.navigate("Report", { checkId }));
  await expectSpoken(app, "switch", { name: /Garanția/, checked: false });
});

test("the whole window is covered while the app is not active, and the screen is kept beneath", async () => {
  const { screen, act, within } = await launchAt("Finding");
  const toggle = await screen.findByRole("switch");
  const covers = () => hosts(screen, "RNSFullWindowOverlay");
  expect(covers()).toEqual([]);

  for (const state of ["inactive", "background"]) {
    act(() => setAppState(state));
    expect(within(covers()[0]).getByText("Bid Checker")).toBeTruthy();
  }
  act(() => setAppState("active"));
  expect(covers()).toEqual([]);
  expect(screen.getByRole("switch")).toBe(toggle);
});
