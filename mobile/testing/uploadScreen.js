const { signInAs, startApp, until } = require("./app");
const { nodeFetch } = require("./fakes");
const { phone } = require("./phone");
const { newEmail } = require("./standIn");

/** A whole PDF of one empty page. */
const pdf = (name, remark = name) => ({
  name,
  bytes: Buffer.from(`%PDF-1.7
% ${remark}
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 9 9]>> endobj
trailer <</Root 1 0 R>>
%%EOF`),
});

const isUpload = ({ url }) => url.endsWith("/documents");

/** Opens the app on the Upload screen of a new check's first request. */
async function atUpload(server, labels = ["DUAE"]) {
  const email = newEmail();
  const { id, tenderTitle } = await server.createCheck(email);
  const path = `/provider/checks/${id}`;
  for (const label of labels)
    await server.provider("POST", `${path}/requests`, {
      label,
      note: "Semnat",
    });
  await signInAs(email);
  return launchAtUpload(server, path, tenderTitle);
}

async function launchAtUpload(server, path, tenderTitle, onList) {
  const app = await startApp();
  const press = async (name) =>
    void app.fireEvent.press(await app.screen.findByRole("button", { name }));
  await onList?.(app.screen);
  await press(new RegExp(tenderTitle));
  await press("Upload: DUAE");
  return {
    ...app,
    path,
    press,
    restart: (onList) => launchAtUpload(server, path, tenderTitle, onList),
    onServer: async () => (await server.provider("GET", path)).body,
    /** Resolves once the files are listed or refused. */
    async pick(files, row = /Choose file/) {
      phone.toPick = files;
      await press(row);
      const { outboxes } = require("@/services/uploads/outbox");
      await until(() =>
        Object.values(outboxes.getState()).every(({ preparing }) => !preparing),
      );
      await until(() => !app.screen.queryByText("Preparing…"));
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

module.exports = { atUpload, isUpload, pdf };
