const { killApp, signInAs, startApp, until } = require("@/testing/app");
const { deliver, tap } = require("@/testing/fakeNotifications");
const { comeBack, phone } = require("@/testing/phone");
const { newEmail, standInSuite } = require("@/testing/standIn");

const server = standInSuite();
const stack = () =>
  require("@/lib/navigation")
    .navigationRef.getRootState()
    .routes.map(({ name }) => name);
const refund = (id) => server.provider("POST", `/provider/checks/${id}/refund`);

/** The stand-in has no APNs key, so its answer is changed to that of a server with one. Returns the tokens sent. */
function withApns() {
  const tokens = [];
  phone.intercept = async (request, forward) => {
    if (request.url.endsWith("/devices")) {
      tokens.push((await request.clone().json()).pushToken);
    }
    const response = await forward();
    if (!request.url.endsWith("/service")) return response;
    return new Response(
      JSON.stringify({ ...(await response.json()), push: "apns" }),
    );
  };
  return tokens;
}

async function aUserWithCheck(permission = "granted") {
  const email = newEmail();
  const { id } = await server.createCheck(email);
  await signInAs(email);
  phone.notifications.permission = permission;
  return { email, id };
}

test("the prompt waits for the first check, and then the device token is registered", async () => {
  const tokens = withApns();
  const email = newEmail();
  await signInAs(email);
  const { screen } = await startApp();
  await screen.findByText("No checks for this e-mail yet.");
  expect(phone.notifications.prompts).toBe(0);

  await server.createCheck(email);
  comeBack();
  await until(() => tokens.length > 0);
  expect(phone.notifications.prompts).toBe(1);
  expect(tokens).toEqual([phone.notifications.token]);
  expect(phone.requests).not.toContain("GET /notifications");
});

test("a denied permission shows the list banner until it is allowed in the system settings", async () => {
  await aUserWithCheck("undetermined");
  phone.notifications.answer = "denied";
  const { screen, fireEvent } = await startApp();
  await screen.findByText("Open system settings");
  // The list takes no tap for a moment after the banner has moved its rows.
  await until(() => {
    fireEvent.press(screen.getByText("Open system settings"));
    return phone.settingsOpened > 0;
  });
  expect(phone.settingsOpened).toBe(1);
  expect(phone.requests).not.toContain("POST /devices");

  phone.notifications.permission = "granted";
  comeBack();
  await until(() => phone.requests.includes("POST /devices"));
  expect(screen.queryByText("Notifications are off")).toBeNull();
});

test("the Settings switch is the account's choice, prompts when needed, and has a denial as a hint", async () => {
  const email = newEmail();
  const other = await server.otherDevice(email);
  const wanted = async () => (await other("GET", "/me")).body.pushEnabled;
  await other("PATCH", "/me", { pushEnabled: false });
  await signInAs(email);
  phone.notifications.answer = "denied";
  const { screen, fireEvent } = await startApp();
  fireEvent.press(await screen.findByLabelText("Settings"));
  const toggle = () => screen.getByRole("switch", { name: "Notifications" });
  const settledAt = (value) =>
    until(() => !toggle().props.disabled && toggle().props.value === value);
  await settledAt(false);

  fireEvent(toggle(), "valueChange", true);
  const hint = await screen.findByText("Turned off in the system settings");
  await settledAt(true);
  expect(await wanted()).toBe(true);
  fireEvent.press(hint);
  expect([phone.notifications.prompts, phone.settingsOpened]).toEqual([1, 1]);

  // Mail can be stopped from a phone that shows no alerts.
  fireEvent(toggle(), "valueChange", false);
  await settledAt(false);
  expect(await wanted()).toBe(false);
  expect(screen.queryByText("Turned off in the system settings")).toBeNull();
});

test("without an APNs key, the server's events show as the system's banners, with nothing of the tender", async () => {
  const { id } = await aUserWithCheck();
  const { screen, act } = await startApp();
  await until(() => phone.storage.has("push:cursor"));
  await refund(id);
  comeBack();
  await until(() => phone.notifications.shown.length > 0);
  const [shown] = phone.notifications.shown;
  expect(shown.request.content).toEqual({
    body: "Your order was refunded.",
    data: { checkId: id, type: "refunded" },
  });
  act(() => tap(shown));
  await screen.findByText("This order was refunded");
});

test("a tap that launches the app opens the report once, with Back to the list", async () => {
  withApns();
  const { id } = await aUserWithCheck();
  await (await startApp()).screen.findByText("Waiting for documents");
  await require("@/services/localData/cachedQueries").saveCachedQueries();
  killApp();
  await server.publish(id);
  tap(deliver({ checkId: id, type: "report_ready" }));

  const { screen, act } = await startApp();
  await screen.findByText("1. Garanția expiră prea devreme");
  expect(stack()).toEqual(["Checks", "CheckDetail", "Report"]);

  // Neither a new sign-in in this launch nor a later launch opens it again.
  const session = require("@/services/session");
  const { email } = require("@/services/session/state").sessionStore.getState();
  await act(() => session.signOut());
  await act(() =>
    session.sendCode(email).then(() => session.verifyCode(email, "123456")),
  );
  await screen.findByText("Report ready");
  expect(stack()).toEqual(["Checks"]);
  await (await startApp()).screen.findByText("Report ready");
  expect(stack()).toEqual(["Checks"]);
});

test("a tap while signed out is followed after sign-in", async () => {
  const email = newEmail();
  const { id } = await server.createCheck(email);
  phone.notifications.permission = "granted";
  tap(deliver({ checkId: id, type: "documents_needed" }));
  const { screen, fireEvent } = await startApp();
  fireEvent.changeText(screen.getByLabelText("E-mail"), email);
  fireEvent.press(screen.getByRole("button", { name: "Send code" }));
  fireEvent.changeText(await screen.findByLabelText("6-digit code"), "123456");
  await screen.findByText("Nothing is requested yet");
  expect(stack()).toEqual(["Checks", "CheckDetail"]);
});

test("a report_ready tap for a check refunded since ends at the refund notice", async () => {
  const { id } = await aUserWithCheck();
  await server.publish(id);
  await refund(id);
  tap(deliver({ checkId: id, type: "report_ready" }));
  const { screen } = await startApp();
  await screen.findByText(/The check has ended/);
  expect(stack()).toEqual(["Checks", "CheckDetail"]);
});

test("sign-out clears what was delivered, and the next user takes over the token", async () => {
  const tokens = withApns();
  const { id, email } = await aUserWithCheck();
  const { act } = await startApp();
  await until(() => tokens.length === 1);
  deliver({ checkId: id, type: "documents_needed" });
  deliver({ unknown: true });
  expect(phone.notifications.shown).toHaveLength(2);

  // Offline, so that the server never hears of it.
  phone.online = false;
  await act(() => require("@/services/session").signOut());
  expect(phone.notifications).toMatchObject({ shown: [], registered: false });
  killApp();
  phone.online = true;

  const next = await aUserWithCheck();
  await startApp();
  const { queryClient } = require("@/services/queryClient");
  await until(() => queryClient.getQueryData(["push", "registration", "apns"]));
  const devicesOf = async (address) =>
    (await (await server.otherDevice(address))("DELETE", "/me")).body.deleted
      .devices;
  expect([await devicesOf(email), await devicesOf(next.email)]).toEqual([0, 1]);
});

test("a check that leaves the list takes its notification with it", async () => {
  const { id } = await aUserWithCheck();
  deliver({ checkId: id, type: "documents_needed" });
  expect(phone.notifications.shown).toHaveLength(1);
  await server.provider("PATCH", `/provider/checks/${id}`, {
    email: newEmail(),
  });
  await startApp();
  await until(() => phone.notifications.shown.length === 0);
});
