const { randomUUID } = require("node:crypto");
const { english } = require("@bidcheck/catalogue/en");
const { signInAs, startApp, startServices, until } = require("@/testing/app");
const { deliver, tap } = require("@/testing/fakeNotifications");
const { comeBack, phone } = require("@/testing/phone");
const { newEmail, standInSuite } = require("@/testing/standIn");

const server = standInSuite();
const api = (name) => require(`@/api/endpoints/${name}`)[`${name}Api`];

/** Replaces the text of the stand-in's answers on matching paths. Its headers stay. */
function rewrite(path, change, status) {
  phone.intercept = async (request, forward) => {
    const response = await forward();
    if (!path.test(new URL(request.url).pathname)) return response;
    return new Response(change(await response.text()), {
      status: status ?? response.status,
      headers: Object.fromEntries(response.headers),
    });
  };
}

const edited = (edit) => (text) => {
  const body = JSON.parse(text);
  edit(body);
  return JSON.stringify(body);
};
const refusal = (code, details) => () =>
  JSON.stringify({ code, message: "Refused.", ...details });

async function aUserWithCheck() {
  const email = newEmail();
  const { id } = await server.createCheck(email);
  await signInAs(email);
  phone.notifications.permission = "granted";
  return id;
}

async function aUserWithReport() {
  const checkId = await aUserWithCheck();
  await server.publish(checkId);
  const { sessionStore } = await startServices();
  const { report } = await api("checks").detail(checkId);
  const [finding] = (await api("reports").get(report.id)).findings;
  return { checkId, reportId: report.id, finding, sessionStore };
}

async function aUserWithUpload() {
  const checkId = await aUserWithCheck();
  const { body } = await server.provider(
    "POST",
    `/provider/checks/${checkId}/requests`,
    { label: "Formularul 7" },
  );
  await startServices();
  const { File, Paths } = require("expo-file-system");
  Paths.cache.create({ idempotent: true, intermediates: true });
  const file = new File(Paths.cache, "form.pdf");
  file.write("%PDF-1.4\n%%EOF\n");
  const upload = () =>
    api("documents").upload(
      { checkId, requestId: body.id },
      { id: randomUUID(), name: "form.pdf", uri: file.uri },
      { onProgress() {}, signal: new AbortController().signal },
    );
  return { checkId, upload };
}

test("extra fields at every depth change nothing", async () => {
  const { checkId, reportId } = await aUserWithReport();
  const readAll = () =>
    Promise.all([
      api("checks").list(),
      api("checks").detail(checkId),
      api("reports").get(reportId),
      api("account").me(),
      api("account").holdings(),
      api("account").service(),
    ]);
  const before = await readAll();
  rewrite(/./, (text) => text.replaceAll('{"', '{"added":[1],"'));
  expect(await readAll()).toEqual(before);
});

test("a tick from an unknown source keeps its value, in the report and in an answer", async () => {
  const { reportId, finding } = await aUserWithReport();
  const tick = {
    fixed: true,
    updatedAt: new Date().toISOString(),
    source: "app",
  };
  rewrite(/./, (text) => text.replace('"source":"app"', '"source":"watch"'));
  const expected = { fixed: true, source: "other" };
  expect(await api("reports").putTick(finding.id, tick)).toMatchObject(
    expected,
  );
  const { findings } = await api("reports").get(reportId);
  expect(findings[0].tick).toMatchObject(expected);
});

test("a check is read with an unknown removal reason and an unknown step in its past", async () => {
  const { checkId, upload } = await aUserWithUpload();
  await api("documents").remove((await upload()).id);
  const { timeline } = await api("checks").detail(checkId);
  rewrite(
    /^\/checks/,
    edited((check) => {
      check.documents[0].removalReason = "virus";
      check.timeline.unshift({ status: "queued", at: check.updatedAt });
    }),
  );
  expect(await api("checks").detail(checkId)).toMatchObject({
    documents: [{ removalReason: "other" }],
    timeline,
  });
});

test("an unknown push channel is read as asking for events", async () => {
  await startServices();
  rewrite(/service/, (text) => text.replace('"local"', '"pigeon"'));
  expect((await api("account").service()).push).toBe("local");
});

test("a known refusal holds with unknown reasons in it, and names no reason that it was not given", async () => {
  await startServices();
  const details = { reason: "virus", problems: [{ reason: "blurred" }] };
  rewrite(/service/, refusal("removed", details), 410);
  const error = await api("account")
    .service()
    .catch((failure) => failure);
  expect(require("@/api/errors").describeError(english, error)).toBe("Removed");
});

test("each answer that cannot be used gets the failure that explains it, in calls and uploads", async () => {
  const { upload } = await aUserWithUpload();
  const ours = (change, status) => () => rewrite(/./, change, status);
  const theirs = (body, status) => () => {
    phone.intercept = async () => new Response(body, { status });
  };
  const cases = [
    ["another shape", ours(() => '{"items":[]}'), "app_outdated"],
    ["an unknown refusal", ours(refusal("new"), 400), "app_outdated"],
    ["an unknown 401", ours(refusal("new"), 401), "app_outdated"],
    ["an unknown 404", ours(refusal("new"), 404), "app_outdated"],
    ["an unknown limit", ours(refusal("new"), 429), "rate_limited"],
    ["an unknown fault", ours(refusal("new"), 503), "unavailable"],
    ["a cut answer", ours((text) => text.slice(0, 30)), "unreachable"],
    ["a cut refusal", ours(() => '{"code":"not_f', 404), "unreachable"],
    ["a login page", theirs("<html>Wi-Fi</html>", 200), "unreachable"],
    ["a login page in JSON", theirs('{"captive":true}', 200), "unreachable"],
    ["a proxy's refusal", theirs(refusal("denied")(), 403), "unreachable"],
  ];
  for (const [name, arrange, code] of cases) {
    arrange();
    for (const send of [api("checks").list, upload]) {
      const error = await send().catch((failure) => failure);
      expect([name, error.code]).toEqual([name, code]);
    }
  }
});

test("unreadable answers to a tick and to a refresh keep the session, and the tick is sent later", async () => {
  const { checkId, reportId, finding, sessionStore } = await aUserWithReport();
  const { tickQueue } = require("@/services/ticks");
  const queued = () => tickQueue.changes.getState().get(finding.id);
  await server.setFaults([{ path: "/tick", error: "unauthorized" }]);
  await tickQueue.set(checkId, finding, true);

  for (const [path, change, status] of [
    [/tick$/, refusal("new"), 404],
    [/tick$/, () => "{}", 200],
    [/refresh$/, refusal("new"), 401],
    [/refresh$/, () => "{}", 200],
  ]) {
    rewrite(path, change, status);
    phone.requests.length = 0;
    await tickQueue.flush();
    expect(phone.requests.some((request) => path.test(request))).toBe(true);
    expect(queued()).toMatchObject({ fixed: true });
    expect(queued().answer).toBeUndefined();
    expect(sessionStore.getState().phase).toBe("signedIn");
  }

  phone.intercept = undefined;
  await server.setFaults([{ path: "/tick", error: "unauthorized", times: 1 }]);
  await tickQueue.flush();
  const { findings } = await api("reports").get(reportId);
  expect(findings[0].tick.fixed).toBe(true);
});

test("an unreadable list asks for an update, above the saved list where there is one", async () => {
  await aUserWithCheck();
  const unknownStatus = (text) =>
    text.replace("waiting_for_documents", "paused");
  rewrite(/^\/checks$/, unknownStatus);
  const { screen, fireEvent } = await startApp();
  await screen.findByText("This app needs updating");
  screen.getByText(/App Store/);

  phone.intercept = undefined;
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  await screen.findByText("Waiting for documents");
  rewrite(/^\/checks$/, unknownStatus);
  await require("@/services/queryClient").queryClient.invalidateQueries();
  await screen.findByText("This app needs updating");
  screen.getByText("Waiting for documents");
  expect(screen.queryByText("No connection")).toBeNull();
});

test("unknown events hide no known one, and the cursor moves past them", async () => {
  const checkId = await aUserWithCheck();
  await startApp();
  await until(() => phone.storage.has("push:cursor"));
  const last = randomUUID();
  rewrite(
    /notifications$/,
    edited(({ events }) => {
      if (events.length === 0) return;
      events.push(
        { id: randomUUID(), checkId, type: "invoice_ready" },
        { id: last, checkId: null, type: "new_sign_in" },
      );
    }),
  );
  await server.provider("POST", `/provider/checks/${checkId}/refund`);
  comeBack();
  await until(() => phone.notifications.shown.length > 0);
  expect(phone.storage.get("push:cursor")).toBe(last);
  expect(
    phone.notifications.shown.map(({ request }) => request.content.body),
  ).toEqual(["Your order was refunded."]);
});

test("a tap on a push of an unknown type opens its check", async () => {
  const checkId = await aUserWithCheck();
  tap(deliver({ checkId, type: "invoice_ready" }));
  const { screen } = await startApp();
  await screen.findByText("Nothing is requested yet");
});
