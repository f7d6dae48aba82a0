const { signInAs, startApp, until } = require("@/testing/app");
const { storedFiles } = require("@/testing/fakeFiles");
const { nodeFetch } = require("@/testing/fakes");
const { phone, setAppState, setOnline } = require("@/testing/phone");
const { newEmail, standInSuite } = require("@/testing/standIn");

const server = standInSuite();
const pdf = (name) => ({ name, bytes: Buffer.from(`%PDF-1.7 ${name}`) });
const isUpload = ({ url }) => url.endsWith("/documents");

async function atUpload() {
  const email = newEmail();
  const { id, tenderTitle } = await server.createCheck(email);
  const path = `/provider/checks/${id}`;
  await server.provider("POST", `${path}/requests`, {
    label: "DUAE",
    note: "Semnat",
  });
  await signInAs(email);
  const app = await startApp();
  const press = async (name) =>
    app.fireEvent.press(await app.screen.findByRole("button", { name }));
  await press(new RegExp(tenderTitle));
  await press("Upload: DUAE");
  return {
    ...app,
    path,
    press,
    pick(files, row = /Choose file/) {
      phone.toPick = files;
      return press(row);
    },
    /** As `[name, content]`. */
    async received() {
      const { documents } = (await server.provider("GET", path)).body;
      return Promise.all(
        documents.map(async ({ id, fileName }) => {
          const response = await nodeFetch(
            `${server.url}/provider/documents/${id}`,
            {
              headers: { authorization: "Bearer stand-in" },
            },
          );
          return [fileName, await response.text()];
        }),
      );
    },
  };
}

test("the upload task sends the real name and bytes, shows progress, and leaves no copy", async () => {
  const { screen, press, pick, received } = await atUpload();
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
  release();

  await screen.findByText("Your bid is being checked");
  expect(await received()).toEqual(
    files.map(({ name, bytes }) => [name, String(bytes)]),
  );
  expect(storedFiles()).toEqual([]);
});

test("offline, an expired token, a refusal and a lost reply each end in one copy on the server", async () => {
  const { screen, act, press, pick, received } = await atUpload();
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
  const { screen, press, pick, received } = await atUpload();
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
  const { screen, press, pick, received } = await atUpload();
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
  ["deleting my data", () => require("@/services/session").deleteMyData()],
])("%s takes the unsent files off the phone", async (_, happen) => {
  const app = await atUpload();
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
  const { screen, press, pick, received } = await atUpload();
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
