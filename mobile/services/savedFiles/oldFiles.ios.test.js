const { killApp, signInAs, startServices, until } = require("@/testing/app");
const { putFile, storedFiles } = require("@/testing/fakeFiles");
const { phone } = require("@/testing/phone");
const { standInSuite, WITH_SAMPLES } = require("@/testing/standIn");

const server = standInSuite(WITH_SAMPLES);
const NAME = "Bid check ЈН 12-2027.pdf";

/** Leaves the phone offline, with a PDF, a page and two cut-off downloads where 1.0 kept them. */
async function withOldFiles() {
  const email = "bidder@example.com";
  const { body } = await server.provider(
    "GET",
    "/provider/checks?orderRef=BC-10482",
  );
  const [{ id }] = body.checks;
  await signInAs(email);
  await startServices();
  const { queryClient } = require("@/services/queryClient");
  const { detailQuery } = require("@/services/checks/queries");
  const check = await queryClient.fetchQuery(detailQuery(id));
  await require("@/services/localData/cachedQueries").saveCachedQueries();
  killApp();
  phone.online = false;
  const offer = check.documents[0].id;
  putFile(`Documents/reports/${id}`, NAME, "the PDF");
  putFile(`Documents/reports/${id}`, "k3j9x", "half a PDF");
  putFile("Documents/pages", `${id}_${offer}_2.jpg`, "a page");
  putFile("Documents/pages", `${id}_${offer}_3.jpg.part`, "half a page");
  return check;
}

test("the whole files of release 1.0 move into the store, offline too", async () => {
  const { id, report, documents } = await withOldFiles();
  const { signOut } = await startServices();
  expect(storedFiles().sort()).toEqual([
    `Documents/files/${id}_document_${documents[0].id}/2.jpg`,
    `Documents/files/${id}_report_${report.id}/${NAME}`,
  ]);
  const pdf = await require("@/services/reportPdf").findSavedPdf(report.id);
  expect(String(phone.files.get(pdf.uri).bytes)).toBe("the PDF");
  await signOut();
  expect(storedFiles()).toEqual([]);
});

test("a wipe that release 1.0 did not finish takes its files too", async () => {
  await withOldFiles();
  phone.keychain.clear();
  await startServices();
  await until(() => storedFiles().length === 0);
});
