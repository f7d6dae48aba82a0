const { startApp, until } = require("@/testing/app");
const { storedFiles } = require("@/testing/fakeFiles");
const { phone, setAppState, setOnline } = require("@/testing/phone");
const { newEmail, standInSuite } = require("@/testing/standIn");
const { atUpload, isUpload, pdf } = require("@/testing/uploadScreen");

const server = standInSuite();

test("the upload task sends the real name and bytes, shows progress, and leaves no copy", async () => {
  const { screen, press, pick, received } = await atUpload(server);
  const files = [pdf("Понуда бр. 1.pdf"), pdf("../a/garanție 100%.PDF")];
  await pick([...files]);
  let release;
  const held = new Promise((resolve) => {
    release = resolve;
  });
  phone.intercept = (request, forward) =>
    isUpload(request) ? held.then(forward) : forward();
  await press("Send 2 files");
  await screen.findByText("50% of 1 kB");
  expect(phone.awake.size).toBe(1);
  release();

  await screen.findByText("Your bid is being checked");
  expect(await received()).toEqual(
    files.map(({ name, bytes }) => [name, String(bytes)]),
  );
  expect(phone.awake.size).toBe(0);
  expect(storedFiles()).toEqual([]);
});

test("offline, an expired token, a refusal and a lost reply each end in one copy on the server", async () => {
  const { screen, act, press, pick, received } = await atUpload(server);
  await pick([pdf("DUAE.pdf")]);
  act(() => setOnline(false));
  await press("Send 1 file");
  await screen.findByText(/Couldn't reach the server/);
  act(() => setOnline(true));
  await until(() => !screen.queryByText("No connection"));

  await server.setFaults([
    { path: "/documents", error: "unauthorized", times: 1 },
    { path: "/documents", error: "unavailable", times: 1 },
  ]);
  await press("Try again");
  await screen.findByText(/The service is unavailable/);
  expect(phone.requests).toContain("POST /auth/refresh");

  phone.intercept = async (request, forward) => {
    const response = await forward();
    return isUpload(request) ? new Response("<h1>Hotel Wi-Fi</h1>") : response;
  };
  await press("Try again");
  await screen.findByText(/Couldn't reach the server/);
  phone.intercept = undefined;
  await press("Try again");
  await screen.findByText("Your bid is being checked");
  expect(await received()).toHaveLength(1);
});

test("the camera's retaken picture, HEIC named .jpg and a library photo all go as JPEG at 85%", async () => {
  const { screen, press, pick, received } = await atUpload(server);
  await press(/Take photo/);
  await press("Take picture");
  await press("Retake");
  await press("Take picture");
  await press("Use photo");
  await screen.findByText("Send 1 file");
  await pick([{ name: "scan.jpg", bytes: "ftypheic" }]);
  await screen.findByText("Send 2 files");
  await pick([{ name: "IMG_0042.HEIC", bytes: "library" }], /Photo library/);
  await press("Send 3 files");

  await screen.findByText("Your bid is being checked");
  expect(await received()).toEqual([
    [
      expect.stringMatching(/^Photo [\d .-]+\.jpg$/),
      expect.stringContaining("jpeg 0.85 of shot 2"),
    ],
    ["scan.jpg", expect.stringContaining("jpeg 0.85 of ftypheic")],
    ["IMG_0042.jpg", expect.stringContaining("jpeg 0.85 of library")],
  ]);
  expect(storedFiles()).toEqual([]);
});

test("a denied camera leads to the system settings, and a file with no stated size is measured", async () => {
  const { screen, press, pick, received } = await atUpload(server);
  phone.cameraAllowed = false;
  await press(/Take photo/);
  await screen.findByText("Camera access is off");
  await press("Open system settings");
  expect(phone.settingsOpened).toBe(1);

  await pick([{ name: "mare.pdf", bytes: Buffer.alloc(30 * 1024 * 1024) }]);
  await screen.findByText(/larger than 25 MB \(30 MB\)/);
  expect(await received()).toEqual([]);
  expect(storedFiles()).toEqual([]);
});

test.each([
  ["a refund", ({ path }) => server.provider("POST", `${path}/refund`)],
  [
    "a corrected address",
    ({ path }) => server.provider("PATCH", path, { email: newEmail() }),
  ],
  ["a new launch", () => startApp()],
  [
    "deleting my data",
    async () =>
      require("@/services/deletion").deleteAsSeen(
        (await require("@/api/endpoints/account").accountApi.holdings())
          .version,
      ),
  ],
])("%s takes the unsent files off the phone", async (_, happen) => {
  const app = await atUpload(server);
  await app.pick([pdf("a.pdf"), { name: "b.heic", bytes: "photo" }]);
  await app.screen.findByText("Send 2 files");
  expect(storedFiles()).toHaveLength(2);
  await happen(app);
  setAppState("background");
  setAppState("active");
  await until(() => storedFiles().length === 0);
  expect(phone.requests.join()).not.toContain("/documents");
});

test("signing out stops an upload under way", async () => {
  const { screen, press, pick, received } = await atUpload(server);
  await pick([pdf("a.pdf"), pdf("b.pdf")]);
  phone.intercept = (request, forward) =>
    isUpload(request) ? new Promise(() => {}) : forward();
  await press("Send 2 files");
  await screen.findByText("50% of 1 kB");
  await require("@/services/session").signOut();
  await screen.findByLabelText("E-mail");
  expect(storedFiles()).toEqual([]);
  expect(require("@/services/uploads/outbox").outboxes.getState()).toEqual({});
  expect(await received()).toEqual([]);
});

test("Send waits for a photo that iCloud is still delivering, also after a double tap", async () => {
  const { screen, press, pick, received } = await atUpload(server);
  await pick([pdf("a.pdf")]);
  let deliver;
  phone.photosDelivered = new Promise((resolve) => {
    deliver = resolve;
  });
  phone.toPick = [{ name: "IMG_1.HEIC", bytes: "far away" }];
  await press(/Photo library/);
  await press(/Photo library/);
  await until(() => phone.toPick.length === 0);
  await press("Preparing…");
  expect(phone.requests.join()).not.toContain("/documents");
  deliver();
  await screen.findByLabelText("Preview of IMG_1.jpg");
  await press("Send 2 files");
  await screen.findByText("Your bid is being checked");
  expect(await received()).toHaveLength(2);
});

test("a PNG from the library stays a PNG, since iOS cannot lay it on white", async () => {
  const { screen, press, pick, received } = await atUpload(server);
  const bytes = Buffer.from("89504e470d0a1a0a", "hex");
  await pick([{ name: "Semnătură.PNG", bytes }], /Photo library/);
  await press("Send 1 file");
  await screen.findByText("Your bid is being checked");
  expect(await received()).toEqual([
    ["Semnătură.png", expect.stringContaining("png 0.85 of")],
  ]);
});

test("a file picked twice is listed once, and content decides what a file is", async () => {
  const { screen, press, pick, received } = await atUpload(server);
  await pick([pdf("Anexa 1.2", "a"), pdf("Anexa.final"), pdf("scan.jpg")]);
  await pick([pdf("Anexa 1.2", "a")]);
  await screen.findByText("Anexa 1.2 is already in the list.");
  await pick([pdf("Anexa 1.2", "b")]);
  await press("Send 4 files");
  await screen.findByText("Your bid is being checked");
  expect((await received()).map(([name]) => name)).toEqual([
    "Anexa 1.2",
    "Anexa.final",
    "scan.jpg",
    "Anexa 1.2",
  ]);
  expect(storedFiles()).toEqual([]);
});

test("the warning about a file that is too large stays until that file is replaced or dismissed", async () => {
  const { screen, press, pick } = await atUpload(server);
  const bytes = Buffer.alloc(30 * 1024 * 1024);
  await pick([
    { name: "a.pdf", bytes },
    { name: "b.pdf", bytes },
  ]);
  await pick([pdf("c.pdf")]);
  await screen.findByText("2 files were left out. See why above.");
  await pick([pdf("a.pdf")]);
  expect(screen.queryByText("a.pdf was not added")).toBeNull();
  screen.getByText("b.pdf was not added");
  await press("Leave it out");
  await until(() => !screen.queryByText(/left out/));
});

test("a file that was left out holds the request open until the bidder finishes without it", async () => {
  const { screen, press, pick, onServer } = await atUpload(server);
  const bytes = Buffer.alloc(30 * 1024 * 1024);
  await pick([pdf("a.pdf"), { name: "b.pdf", bytes }]);
  await press("Send 1 file");
  await screen.findByText("Finish without the missing files");
  screen.getByText("1 file was left out. See why above.");
  expect((await onServer()).status).toBe("waiting_for_documents");
  await press("Finish without the missing files");
  await screen.findByText("Your bid is being checked");
});

test("a cut-off PDF holds the request open until it is sent anyway, and then opens from a copy that goes with the viewer", async () => {
  const { screen, press, pick, onServer } = await atUpload(server);
  const bytes = pdf("a").bytes.subarray(0, 60);
  await pick([{ name: "Anexa 1.2", bytes }]);
  await press("Send 1 file");
  await screen.findByText("This file is damaged or cut off.");
  await screen.findByText("Send anyway");
  expect((await onServer()).status).toBe("waiting_for_documents");
  await press("Send anyway");
  await screen.findByText("Your bid is being checked");

  await press(/^Anexa 1.2/);
  const { uri } = (await screen.findByLabelText("Anexa 1.2")).props.source;
  expect(uri).toMatch(/Caches\/Opened\/.*\.pdf$/);
  expect(phone.files.get(uri).bytes).toEqual(bytes);
  await press("Back");
  await until(() => storedFiles().length === 0);
});

test("a sent PDF opens page by page, and only a whole original is shared", async () => {
  const { screen, press, pick, fireEvent } = await atUpload(server);
  require("react-native").Image.getSize = (_uri, done) => done(900, 900);
  const file = pdf("Anexa 1/2.pdf");
  await pick([file]);
  await press("Send 1 file");
  await screen.findByText("Your bid is being checked");
  await press(/^Anexa 1/);
  fireEvent(await screen.findByTestId("page-frame"), "layout", {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  await screen.findByRole("img", { name: "Page 1" });
  const isOriginal = (line) => /documents\/[\w-]+(\?|$)/.test(line);
  expect(phone.requests.filter(isOriginal)).toEqual([]);

  phone.intercept = ({ url }, forward) =>
    isOriginal(url) ? new Response(file.bytes.subarray(0, 60)) : forward();
  await press("Share or save the file");
  await screen.findByText("The file was not downloaded");
  phone.intercept = ({ url }, forward) =>
    isOriginal(url) ? new Promise(() => {}) : forward();
  await press("Share or save the file");
  await until(() => phone.awake.size === 1);
  await press("Cancel");
  await until(() => phone.awake.size === 0);
  expect(screen.queryByText(/download/i)).toBeNull();

  phone.intercept = undefined;
  await press("Share or save the file");
  await until(() => phone.shared.length > 0);
  expect(phone.shared).toMatchObject([{ ...file, name: "Anexa 1-2.pdf" }]);
  await press("Back");
  await until(() => storedFiles().every((path) => path.endsWith(".jpg")));
  await press(/^Delete Anexa/);
  await press("Delete file");
  await until(() => storedFiles().length === 0);
});

test.each([
  [
    ["DUAE", "Cazier"],
    /the request opens again/,
    (screen) => screen.findByRole("button", { name: "Upload: DUAE" }),
  ],
  [
    ["DUAE"],
    /The check goes on without it/,
    (screen) => screen.findByText("Its file was removed"),
  ],
])(
  "with the requests %j, deleting the only file is explained and ends Fulfilled",
  async (labels, warning, result) => {
    const { screen, press, pick } = await atUpload(server, labels);
    await pick([pdf("greșit.pdf")]);
    await press("Send 1 file");
    await screen.findByText("Fulfilled");
    if (labels.length === 1)
      await screen.findByText("Your bid is being checked");
    await press("Delete greșit.pdf");
    await screen.findByText(warning);
    await press("Delete file");
    await result(screen);
    expect(screen.queryByText("Fulfilled")).toBeNull();
  },
);

test("deleting the only file of a request that the provider has closed promises no second try", async () => {
  const app = await atUpload(server, ["DUAE", "Cazier"]);
  const { screen, press, pick, onServer, path } = app;
  await pick([pdf("greșit.pdf")]);
  await press("Send 1 file");
  await screen.findByText("Fulfilled");
  const { id, documentRequests } = await onServer();
  await server.provider("DELETE", `${path}/requests/${documentRequests[0].id}`);
  await app.act(() => require("@/services/checks/updates").reloadCheck(id));

  await press("Delete greșit.pdf");
  await screen.findByText(/The check goes on without it/);
  await press("Delete file");
  await screen.findByText("Its file was removed");
  expect(screen.queryByRole("button", { name: "Upload: DUAE" })).toBeNull();
});
