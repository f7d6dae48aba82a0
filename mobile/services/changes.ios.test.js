const { signInAs, startServices, until } = require("@/testing/app");
const { phone } = require("@/testing/phone");
const { newEmail, standInSuite } = require("@/testing/standIn");
const { LOST_ANSWERS, trouble } = require("@/testing/trouble");

standInSuite();

async function start() {
  await signInAs(newEmail());
  await startServices();
  const { call, nothing } = require("@/api/client");
  const { accountApi } = require("@/api/endpoints/account");
  const isOn = async () => (await accountApi.me()).pushEnabled;
  const onUnknown = jest.fn();
  const turnOff = (json = { pushEnabled: false }) =>
    require("./changes").makeChange({
      send: (headers) =>
        call("me", nothing, { method: "patch", json, headers }),
      read: async () => ((await isOn()) ? undefined : "read"),
      onUnknown,
    });
  return { turnOff, isOn, onUnknown };
}

const reads = () => phone.requests.filter((one) => one === "GET /me").length;

test("a refusal is final, and nothing is read", async () => {
  const { turnOff, onUnknown } = await start();
  expect(await turnOff({})).toMatchObject({
    kind: "refused",
    error: { code: "invalid_request" },
  });
  expect(onUnknown).not.toHaveBeenCalled();
});

test.each(LOST_ANSWERS)("%s: done, learnt by reading", async (kind) => {
  const { turnOff, onUnknown } = await start();
  const network = trouble(kind, "PATCH /me").staysDown();
  const outcome = turnOff();
  await until(() => reads() > 0);
  expect(onUnknown).toHaveBeenCalledTimes(1);
  network.reconnect();
  expect(await outcome).toEqual({ kind: "done", value: "read" });
  expect(network.sent).toBe(1);
});

test("a request that is still on its way is not given up at the first read", async () => {
  const { turnOff } = await start();
  const network = trouble("late request", "PATCH /me");
  const outcome = turnOff();
  await until(() => reads() > 1);
  await network.release();
  expect((await outcome).kind).toBe("done");
});

test("a lost request is refused once the server would no longer take it", async () => {
  const { turnOff, isOn } = await start();
  const network = trouble("request lost", "PATCH /me");
  const outcome = turnOff();
  await network.struck;
  network.outwait();
  expect(await outcome).toMatchObject({
    kind: "refused",
    error: { code: "too_late" },
  });
  expect([await isOn(), network.sent]).toEqual([true, 1]);
});
