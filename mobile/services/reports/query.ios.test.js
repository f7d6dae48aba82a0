const { signInAs, startServices, until } = require("@/testing/app");
const { nodeFetch } = require("@/testing/fakes");
const { storedFiles } = require("@/testing/fakeFiles");
const { phone, setOnline } = require("@/testing/phone");
const { newEmail, standInSuite } = require("@/testing/standIn");

const server = standInSuite();

async function start(checkId) {
  await startServices();
  const { queryClient } = require("@/services/queryClient");
  const { detailQuery, listQuery } = require("@/services/checks/queries");
  const { saveCachedQueries } = require("@/services/localData/cachedQueries");
  const { cachedReport, reportQuery } = require("./query");
  const load = (query) => () =>
    queryClient.fetchQuery(query).finally(saveCachedQueries);
  return {
    cached: () => cachedReport(checkId),
    listed: () => queryClient.getQueryData(listQuery.queryKey),
    loadList: load(listQuery),
    loadDetail: load(detailQuery(checkId)),
    loadReport: load(reportQuery(checkId)),
  };
}

/** The phone holds a report and its PDF. */
async function startWithReport() {
  const email = newEmail();
  const { id } = await server.createCheck(email);
  await server.publish(id);
  await signInAs(email);
  const app = await start(id);
  const [check] = await app.loadList();
  const report = await app.loadReport();
  await require("@/services/reportPdf").downloadPdf(check.id, report.id);
  return { ...app, id, email, report };
}

/**
 * What the phone meets after a restore from before the report: the same check, still in progress,
 * and no such report. A second check plays that part under the first one's id.
 */
async function restoreBackup({ id, email, report }) {
  const restored = await server.createCheck(email);
  phone.intercept = async ({ url, method, headers }) => {
    const response = await nodeFetch(
      url.replace(id, restored.id).replace(report.id, restored.id),
      { method, headers },
    );
    if (response.status === 304) return response;
    const body = await response.json();
    body.checks &&= body.checks.filter((check) => check.id !== id);
    const text = JSON.stringify(body).replaceAll(restored.id, id);
    return new Response(text, response);
  };
  return { publishAgain: () => server.publish(restored.id) };
}

test("a report published again after a restore replaces the old one when it is opened", async () => {
  const app = await startWithReport();
  await (await restoreBackup(app)).publishAgain();
  const report = await app.loadReport();
  expect(report.id).not.toBe(app.report.id);
  expect(report.findings[0].id).not.toBe(app.report.findings[0].id);

  phone.requests.length = 0;
  await (await start(app.id)).loadReport();
  expect(phone.requests).toEqual([`GET /reports/${report.id}`]);
});

test("the list alone brings the new report and takes the old one's PDF", async () => {
  const app = await startWithReport();
  await (await restoreBackup(app)).publishAgain();
  const [check] = await app.loadList();
  await until(() => app.cached()?.id === check.report.id);
  expect(check.report.id).not.toBe(app.report.id);
  expect(storedFiles()).toEqual([]);
});

test("a report that a restore took away leaves the phone", async () => {
  const app = await startWithReport();
  await restoreBackup(app);
  await app.loadList();
  const [finding] = app.report.findings;
  await until(() => !JSON.stringify([...phone.storage]).includes(finding.id));
  expect(app.cached()).toBeUndefined();
  expect(storedFiles()).toEqual([]);
});

test("a report's 404 takes a check that was deleted elsewhere off the phone and the list", async () => {
  const app = await startWithReport();
  const elsewhere = await server.otherDevice(app.email);
  await elsewhere("DELETE", `/checks/${app.id}`);
  await expect(app.loadReport()).rejects.toThrow();
  expect(app.cached()).toBeUndefined();
  expect(app.listed()).toEqual([]);
  await until(() => storedFiles().length === 0);
});

test("a report's 410 shows the refund in the list", async () => {
  const app = await startWithReport();
  await server.provider("POST", `/provider/checks/${app.id}/refund`);
  await expect(app.loadReport()).rejects.toMatchObject({ code: "refunded" });
  await until(() => app.listed()[0].status === "refunded");
});

test("a saved detail follows a list that a restore has taken back in time", async () => {
  const app = await startWithReport();
  const { cachedDetail } = require("@/services/checks/queries");
  const { tenderRef } = cachedDetail(app.id);
  require("@/services/queryClient").queryClient.setQueryData(
    ["check", app.id, "detail"],
    (check) => ({
      ...check,
      tenderRef: "Lost",
      updatedAt: "2099-01-01T00:00:00.000Z",
    }),
  );
  await app.loadList();
  await until(() => cachedDetail(app.id).tenderRef === tenderRef);
});

test("a 503 keeps the offline report, its PDF and an unsent tick, which is sent later", async () => {
  const { id, email, report, ...app } = await startWithReport();
  await app.loadDetail();
  await server.setFaults(
    ["/checks", "/reports", "/findings"].map((path) => ({
      path,
      error: "unavailable",
    })),
  );
  const [finding] = report.findings;
  require("@/services/ticks").setFixed(id, finding, true);
  await until(() => phone.requests.some((call) => call.endsWith("/tick")));
  await require("@/services/ticks").tickQueue.flush();
  for (const load of [app.loadList, app.loadDetail, app.loadReport]) {
    await expect(load()).rejects.toMatchObject({ code: "unavailable" });
  }

  expect((await start(id)).cached()).toEqual(report);
  expect(storedFiles()).toHaveLength(1);
  await server.setFaults([]);
  setOnline(false);
  setOnline(true);
  const elsewhere = await server.otherDevice(email);
  await until(async () => {
    const { body } = await elsewhere("GET", `/reports/${report.id}`);
    return body.findings[0].tick?.fixed;
  });
});
