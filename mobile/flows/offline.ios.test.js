const { readFileSync } = require("node:fs");
const { signInAs, startApp, startServices, until } = require("@/testing/app");
const { storedFiles } = require("@/testing/fakeFiles");
const { nodeFetch } = require("@/testing/fakes");
const { comeBack, phone, setOnline } = require("@/testing/phone");
const { newEmail, standInSuite } = require("@/testing/standIn");

const server = standInSuite();
const NAMES = ["A.png", "B.png", "C.png", "D.png"];
const isPage = ({ url }) => url.includes("/pages/");
const pageCalls = () => phone.requests.filter((url) => isPage({ url }));
const storedPages = () => storedFiles().filter((path) => path.endsWith(".jpg"));
const wishes = () =>
  [...phone.storage.keys()].filter((key) => key.startsWith("offline:"));

const refusal = (status, body, headers) =>
  new Response(JSON.stringify({ message: "", ...body }), {
    status,
    headers: { "x-server-time": String(Date.now()), ...headers },
  });

async function attach(checkId, name) {
  const answer = await nodeFetch(
    `${server.url}/provider/checks/${checkId}/documents`,
    {
      method: "POST",
      headers: {
        authorization: "Bearer stand-in",
        "content-type": "multipart/form-data; boundary=edge",
      },
      body: Buffer.concat([
        Buffer.from(
          `--edge\r\nContent-Disposition: form-data; name="file"; filename="${name}"\r\n\r\n`,
        ),
        readFileSync(`${__dirname}/../assets/icon.png`),
        Buffer.from("\r\n--edge--\r\n"),
      ]),
    },
  );
  expect(answer.status).toBe(201);
  return (await answer.json()).id;
}

const citing = (documentName) => ({
  category: "rejection_risk",
  title: `Lipsește semnătura din ${documentName}`,
  documentName,
  page: 1,
  quote: null,
  recommendation: "Semnați formularul.",
});

/** Signs in to a report that cites the first three of four files. */
async function aReport() {
  const email = newEmail();
  const { id } = await server.createCheck(email);
  const files = [];
  for (const name of NAMES) files.push(await attach(id, name));
  const path = `/provider/checks/${id}`;
  await server.provider("POST", `${path}/start`);
  const { status } = await server.provider("POST", `${path}/report`, {
    findings: NAMES.slice(0, 3).map(citing),
  });
  expect(status).toBe(201);
  await signInAs(email);
  const copy = () => require("@/services/offline").offlineCopies.getState()[id];
  return {
    id,
    path,
    files,
    copy,
    save: () => require("@/services/offline").saveOffline(id),
    becomes: (state) => until(() => copy()?.state === state),
  };
}

test("a report is saved with the screen awake, opens its pages offline after a restart, and is removed again", async () => {
  const { id } = await aReport();
  async function launchAtReport() {
    const app = await startApp();
    require("react-native").Image.getSize = (_uri, done) => done(900, 900);
    const press = async (name) =>
      app.fireEvent.press(
        (await app.screen.findAllByRole("button", { name })).at(-1),
      );
    await press(/Reabilitarea/);
    await press("Open report");
    return { ...app, press };
  }
  const first = await launchAtReport();
  const awake = [];
  let closed = false;
  phone.intercept = async (request, forward) => {
    if (isPage(request)) {
      awake.push(phone.awake.size);
      await until(() => closed);
    }
    return forward();
  };
  await first.press("Save for offline");
  await first.screen.findByText("Estimated size: 1 MB");
  await first.press("Save for offline");
  await first.screen.findByText(/^\d+% · /);
  await first.press("Close");
  closed = true;
  await until(() => phone.announcements.includes("Saved for offline"));
  await first.press("Saved for offline");
  await first.screen.findByText(/^\d+ kB on this device$/);
  expect(awake).toEqual([1, 1, 1]);
  await until(() => phone.awake.size === 0);
  expect(storedFiles()).toHaveLength(4);

  phone.online = false;
  const { screen, press } = await launchAtReport();
  await press(/Lipsește semnătura din C/);
  await press("See on the page");
  const { queryClient } = require("@/services/queryClient");
  await until(() =>
    queryClient
      .getQueriesData({ queryKey: ["check", id, "page"] })
      .some(([, image]) => image),
  );
  await press("Back");
  await press("Back");
  await press("Saved for offline");
  await press("Remove from this device");
  await screen.findByText(/^Estimated size/);
  await until(() => storedFiles().length === 0);
  expect(wishes()).toEqual([]);
});

test("a cut half-way is admitted, also after a restart, and the rest comes with the signal", async () => {
  const { save, copy, becomes, files } = await aReport();
  await startServices();
  phone.intercept = async (request, forward) => {
    if (!request.url.includes(files[2])) return forward();
    throw new TypeError("Network request failed");
  };
  await save();
  expect(copy().state).toBe("connection");
  expect(storedPages()).toHaveLength(2);

  phone.intercept = undefined;
  phone.online = false;
  await startServices();
  await becomes("connection");
  phone.requests.length = 0;
  setOnline(true);
  await becomes("saved");
  expect(pageCalls()).toEqual([`GET /documents/${files[2]}/pages/1`]);
});

test("it is not called saved while the findings or a file have no room", async () => {
  const { save, copy } = await aReport();
  await startServices();
  phone.storageLimit = 1_500;
  await save();
  expect(copy().state).toBe("storage");

  phone.storageLimit = Number.POSITIVE_INFINITY;
  const full = jest
    .spyOn(require("expo-file-system").File.prototype, "write")
    .mockImplementation(() => {
      throw new Error("No space left on device");
    });
  phone.files.clear();
  await save();
  expect(copy().state).toBe("storage");

  full.mockRestore();
  await save();
  const sizes = [...phone.files.values()].map(
    (file) => file?.bytes.length ?? 0,
  );
  expect(copy()).toMatchObject({
    state: "saved",
    bytes: sizes.reduce((sum, size) => sum + size),
  });
});

test("the copy follows a correction and a removed file without being opened", async () => {
  const { save, copy, becomes, path, files } = await aReport();
  await startApp();
  await save();
  const pdfOfRevision = (revision) =>
    storedFiles().some((file) =>
      new RegExp(`_${revision}\\..*pdf$`).test(file),
    );

  await server.setFaults([{ path: "/pages/", error: "internal" }]);
  await server.provider("PUT", `${path}/report`, {
    revision: 1,
    findings: NAMES.map(citing),
  });
  comeBack();
  await becomes("server");
  await server.setFaults([]);
  comeBack();
  await becomes("saved");
  expect(storedPages()).toHaveLength(4);
  expect(pdfOfRevision(2)).toBe(true);

  await server.provider("DELETE", `/provider/documents/${files[0]}`);
  comeBack();
  await until(() => pdfOfRevision(3) && copy().state === "saved");
  expect(storedPages()).toHaveLength(3);
  expect(storedFiles().join()).not.toContain(files[0]);
});

test("a busy server is asked again, and a page that cannot be drawn is left out for good", async () => {
  const { save, copy, becomes, files, id } = await aReport();
  await startServices();
  const states = new Set();
  require("@/services/offline").offlineCopies.subscribe((copies) =>
    states.add(copies[id].state),
  );
  const turnedAway = new Set();
  phone.intercept = ({ url }, forward) => {
    if (url.includes(files[0]))
      return refusal(404, { code: "not_found", detail: "damaged" });
    if (
      turnedAway.has(url) ||
      !(url.endsWith("/pdf") || url.includes(files[1]))
    )
      return forward();
    turnedAway.add(url);
    return refusal(503, { code: "unavailable" }, { "retry-after": "0.01" });
  };
  await save();
  expect(turnedAway.size).toBe(2);
  expect([...states]).toEqual(["saving", "saved"]);
  expect(storedFiles()).toHaveLength(3);

  phone.online = false;
  await startServices();
  await becomes("saved");
  expect(copy().leftOut).toBe(1);
});

test.each([
  ["a refund", (path) => server.provider("POST", `${path}/refund`)],
  ["the check's deletion", (path) => server.provider("DELETE", path)],
  [
    "stopping",
    (_, id) => void require("@/services/offline").removeOfflineCopy(id),
  ],
  ["signing out", () => require("@/services/session").signOut()],
])("%s half-way ends the saving, and leaves nothing", async (_, happen) => {
  const { save, copy, path, files, id } = await aReport();
  await startServices();
  phone.intercept = async (request, forward) => {
    if (request.url.includes(files[2])) {
      await until(() => storedFiles().length === 3);
      await happen(path, id);
    }
    return forward();
  };
  await save();
  // A refund leaves the bidder's files on the server, so only the list tells of it.
  await require("@/services/queryClient").queryClient.prefetchQuery(
    require("@/services/checks/queries").listQuery,
  );
  await until(() => storedFiles().length + wishes().length === 0);
  expect(copy()).toBeUndefined();
  expect(pageCalls()).toHaveLength(3);
});
