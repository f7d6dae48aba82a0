const { until } = require("@/testing/app");
const { phone } = require("@/testing/phone");
const { standInSuite } = require("@/testing/standIn");
const { LOST_ANSWERS, trouble } = require("@/testing/trouble");
const { atUpload, isUpload, pdf } = require("@/testing/uploadScreen");

const server = standInSuite();
const UPLOAD = /^POST .*documents$/;
const COMPLETE = /^POST .*complete$/;
const STARTED = "Your bid is being checked";
const never = () => new Promise(() => {});

async function withOneFile() {
  const app = await atUpload(server);
  await app.pick([pdf("a.pdf")]);
  return app;
}

test.each(["request lost", ...LOST_ANSWERS])(
  "an upload with its %s is listed once and stored once",
  async (kind) => {
    const { screen, press, received, onServer } = await withOneFile();
    trouble(kind, UPLOAD);
    await press("Send 1 file");
    await screen.findByText("Try again");
    if (kind !== "request lost") await screen.findByText("Received");
    expect(screen.getAllByText("a.pdf")).toHaveLength(1);
    expect((await onServer()).status).toBe("waiting_for_documents");
    await press("Try again");
    await screen.findByText(STARTED);
    expect(await received()).toHaveLength(1);
  },
);

test.each(["request lost", ...LOST_ANSWERS])(
  "the last step with its %s is repeated until it is confirmed",
  async (kind) => {
    const { screen, press } = await withOneFile();
    const line = trouble(kind, COMPLETE);
    await press("Send 1 file");
    await screen.findByText("Sent. The request is fulfilled.");
    await screen.findByText(STARTED);
    expect(line.sent).toBe(2);
  },
);

test.each([UPLOAD, COMPLETE])(
  "a slow answer to %s is waited for",
  async (call) => {
    const { screen, press } = await withOneFile();
    const line = trouble("slow answer", call);
    await press("Send 1 file");
    await line.struck;
    await screen.findByRole("button", { name: "Sending…" });
    expect(screen.queryByText(/fulfilled|Try again/)).toBeNull();
    line.release();
    await screen.findByText(STARTED);
    expect(line.sent).toBe(1);
  },
);

test("after a lost reply and deleting the twin, Try again really sends the file", async () => {
  const { screen, press, onServer } = await withOneFile();
  trouble("reply lost", UPLOAD);
  await press("Send 1 file");
  await screen.findByText("Received");
  await press("Delete a.pdf");
  await press("Delete file");
  await screen.findByText("To send");
  await press("Try again");
  await screen.findByText(STARTED);
  expect((await onServer()).documents).toMatchObject([
    { removalReason: "request" },
    { deletedAt: null },
  ]);
});

test("after a cut there is one Try again, and a file that is removed and picked again arrives once", async () => {
  const { screen, press, pick, received, onServer } = await withOneFile();
  const line = trouble("reply lost", UPLOAD).staysDown();
  await press("Send 1 file");
  await screen.findByText(/Couldn't reach the server/);
  await require("@/services/checks/updates").reloadCheck((await onServer()).id);
  // Of the screens beneath.
  await screen.findAllByText("No connection", { includeHiddenElements: true });
  expect(screen.getAllByRole("button", { name: "Try again" })).toHaveLength(1);

  await press("Remove a.pdf");
  await pick([pdf("a.pdf")]);
  line.reconnect();
  await press("Send 1 file");
  await screen.findByText(STARTED);
  expect(await received()).toHaveLength(1);
});

test("another file of a received one's name and size is taken, and missed when it does not arrive", async () => {
  const first = await withOneFile();
  const twin = pdf("a.pdf", "other");
  await first.pick([pdf("b.pdf")]);
  let count = 0;
  phone.intercept = (request, forward) =>
    isUpload(request) && ++count > 1
      ? Promise.reject(new Error("Lost"))
      : forward();
  await first.press("Send 2 files");
  await first.screen.findByText("Try again");
  await first.press("Remove b.pdf");
  await first.pick([twin]);
  await first.press("Send 1 file");
  await first.screen.findByText("Try again");
  expect(first.screen.getAllByText("a.pdf")).toHaveLength(2);
  phone.intercept = undefined;

  const { screen, press, pick, received } = await first.restart();
  await screen.findByText("a.pdf did not arrive");
  await pick([twin]);
  await press("Send 1 file");
  await screen.findByText(STARTED);
  expect(await received()).toEqual(
    [pdf("a.pdf"), twin].map(({ name, bytes }) => [name, String(bytes)]),
  );
});

test.each([
  ["open", /Open the check to complete it/, 1],
  ["closed", /its request is now closed/, 0],
])(
  "an upload that fails behind the list, with its request %s, gives the message %s",
  async (state, message, marks) => {
    const { screen, press, path, onServer } = await withOneFile();
    let fail;
    phone.intercept = (request, forward) =>
      isUpload(request)
        ? new Promise((_, reject) => {
            fail = reject;
          })
        : forward();
    await press("Send 1 file");
    await press("Back");
    await screen.findByText("Requested documents");
    await press("Back");
    await screen.findByText("Sending…");
    const [{ id }] = (await onServer()).documentRequests;
    if (state === "closed")
      await server.provider("DELETE", `${path}/requests/${id}`);
    fail(new Error("The network connection was lost."));
    await screen.findByText(message);
    expect(screen.queryAllByText("Upload not finished")).toHaveLength(marks);
  },
);

test("after a restart, a file that was cut off is named, and picking both again adds only that one", async () => {
  const first = await atUpload(server);
  const files = [pdf("1.pdf"), pdf("2.pdf")];
  await first.pick([...files]);
  let count = 0;
  phone.intercept = (request, forward) =>
    isUpload(request) && ++count === 2 ? never() : forward();
  await first.press("Send 2 files");
  await until(() => count === 2);

  const { screen, press, pick, received } = await first.restart((list) =>
    list.findByText("Upload not finished"),
  );
  await screen.findByText("2.pdf did not arrive");
  await screen.findByText("Finish without the missing files");
  expect(screen.queryByText("1.pdf did not arrive")).toBeNull();
  await pick([...files]);
  await press("Send 1 file");
  await screen.findByText(STARTED);
  expect(await received()).toHaveLength(2);
  expect([...phone.storage.keys()].join()).not.toContain("unsent:");
});

test("when the last step cannot be confirmed, the app says so, also after a restart", async () => {
  const first = await withOneFile();
  phone.intercept = (request, forward) =>
    request.url.endsWith("/complete")
      ? Promise.reject(new TypeError("Network request failed"))
      : forward();
  await first.press("Send 1 file");
  await first.screen.findByText(/has not confirmed the last step/);
  phone.intercept = undefined;

  const { screen, press } = await first.restart((list) =>
    list.findByText("Upload not finished"),
  );
  await screen.findByText(/One more step/);
  await press("That's everything");
  await screen.findByText(STARTED);
});

test("an upload may take any time while bytes move, and fails once they stop", async () => {
  const { screen, press } = await withOneFile();
  const line = trouble("slow answer", UPLOAD);
  await press("Send 1 file");
  await line.struck;
  jest.useFakeTimers();
  try {
    for (const part of [0.6, 0.7, 0.8]) {
      phone.uploadMoves(part);
      await jest.advanceTimersByTimeAsync(25_000);
    }
    expect(phone.awake.size).toBe(1);
    jest.advanceTimersByTime(5_000);
  } finally {
    jest.useRealTimers();
  }
  await screen.findByText("Try again");
  expect(phone.awake.size).toBe(0);
});
