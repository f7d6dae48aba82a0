const { signInAs, startServices, until } = require("@/testing/app");
const { phone } = require("@/testing/phone");
const { newEmail, standInSuite } = require("@/testing/standIn");

const server = standInSuite();
afterEach(() => jest.restoreAllMocks());

async function start() {
  await startServices();
  const { queryClient } = require("@/services/queryClient");
  const { detailQuery, listQuery } = require("@/services/checks/queries");
  const { reportQuery } = require("@/services/reports/query");
  const { saveCachedQueries } = require("./cachedQueries");
  const load = (query) =>
    queryClient.fetchQuery(query).finally(saveCachedQueries);
  return {
    queryClient,
    loadList: () => load(listQuery),
    loadDetail: ({ id }) => load(detailQuery(id)),
    loadReport: ({ id }) => load(reportQuery(id)),
  };
}

async function startWithCheck() {
  const email = newEmail();
  const check = await server.createCheck(email);
  await signInAs(email);
  const app = await start();
  await app.loadList();
  await app.loadDetail(check);
  return { ...app, email, check };
}

test("the last good answer and its date survive a failed refetch and a month offline", async () => {
  const { queryClient, loadList } = await startWithCheck();
  const { data, dataUpdatedAt } = queryClient.getQueryState(["checks"]);
  phone.online = false;
  await expect(loadList()).rejects.toMatchObject({ code: "unreachable" });

  jest.spyOn(Date, "now").mockReturnValue(dataUpdatedAt + 45 * 86_400_000);
  const later = await start();
  expect(later.queryClient.getQueryState(["checks"])).toMatchObject({
    data,
    dataUpdatedAt,
  });
});

test("a change rewrites its own query, and an unchanged answer only its date", async () => {
  const { loadList, email } = await startWithCheck();
  const writes = jest.spyOn(phone.storage, "set");
  const written = () => writes.mock.calls.splice(0).map(([key]) => key);
  await loadList();
  expect(written()).toEqual(['cache:at:["checks"]']);
  await server.createCheck(email);
  await loadList();
  expect(written()).toEqual(['cache:data:["checks"]', 'cache:at:["checks"]']);
});

test("the cache gives way when storage is full, and comes back when there is room", async () => {
  const { loadList } = await startWithCheck();
  const { localStore } = require("@/lib/storage/localStore");
  phone.storageLimit = [...phone.storage].flat().join("").length;
  await localStore.set("unsent", "work");
  expect(phone.storage.get("unsent")).toBe("work");
  await loadList();
  expect((await start()).queryClient.getQueryData(["checks"])).toHaveLength(1);
});

test("a damaged entry is dropped and the others are kept", async () => {
  const { check } = await startWithCheck();
  phone.storage.set('cache:data:["checks"]', '{"format":1,"queryK');
  const { queryClient } = await start();
  expect(queryClient.getQueryData(["checks"])).toBeUndefined();
  expect(queryClient.getQueryData(["check", check.id, "detail"])).toMatchObject(
    { id: check.id },
  );
});

test("a stored report that lacks newer fields gets their defaults and keeps its ETag", async () => {
  const { loadReport, check } = await startWithCheck();
  await server.publish(check.id);
  const report = await loadReport(check);
  const queryKey = ["check", check.id, "report"];
  const findings = report.findings.map(({ number, revision, ...old }) => old);
  phone.storage.set(
    `cache:data:${JSON.stringify(queryKey)}`,
    JSON.stringify({ format: 1, queryKey, data: { ...report, findings } }),
  );
  phone.online = false;
  const restored = (await start()).queryClient.getQueryData(queryKey);
  expect(restored).toEqual({ ...report, etag: expect.any(String) });
  expect(restored.findings).toMatchObject([{ number: 1, revision: 1 }]);
});

test("a check that leaves the list leaves the phone", async () => {
  const { loadList, check } = await startWithCheck();
  await server.provider("PATCH", `/provider/checks/${check.id}`, {
    email: newEmail(),
  });
  expect(await loadList()).toEqual([]);
  expect(JSON.stringify([...phone.storage])).not.toContain(check.id);
});

test("a refund drops what is stored under the check, but for its notice", async () => {
  const { loadReport, loadDetail, check } = await startWithCheck();
  const holdsQuote = () =>
    JSON.stringify([...phone.storage]).includes("valabilă 60 de zile");
  await server.publish(check.id);
  await loadReport(check);
  await until(holdsQuote);
  await server.provider("POST", `/provider/checks/${check.id}/refund`);
  await loadDetail(check);
  expect(holdsQuote()).toBe(false);
  const detail = (await start()).queryClient.getQueryData([
    "check",
    check.id,
    "detail",
  ]);
  expect(detail.status).toBe("refunded");
});
