import { expect, test } from "vitest";
import { textCell, writeRawXlsx } from "../server/reading/testing/excelFiles";
import { drawPdf, write } from "../server/reading/testing/fixtures";
import { scanOf } from "../server/reading/testing/scans";
import { paragraph, writeDocx } from "../server/reading/testing/wordFiles";
import { writeBidPdf } from "../server/samples/bidPdf";
import { fileForm, ok } from "../server/testing/client";
import { aDraftFinding, saveDraft } from "../server/testing/drafts";
import { signedEnvelope } from "../server/testing/envelopes";
import { startDemo } from "./support/demo";
import {
  button,
  cutOffApi,
  expectAccessible,
  screenshot,
  see,
  shown,
  storage,
  storedFileKeys,
} from "./support/page";
import {
  dragOver,
  dragWords,
  field,
  finish,
  openDesk,
  openFile,
  saved,
  signInAtDesk,
} from "./support/reviewing";
import { browserSuite } from "./support/suite";
import { trouble } from "./support/trouble";

const suite = browserSuite({}, startDemo);

async function look(page, name) {
  await screenshot(page, `desk-${name}`);
  await expectAccessible(page);
}

/** In fractions of the page. */
const highlightsOn = (picture) =>
  picture.evaluate((page) => {
    const frame = page.getBoundingClientRect();
    return [...page.querySelectorAll("mark")].map((mark) => {
      const { x, y, width, height } = mark.getBoundingClientRect();
      return {
        x: (x - frame.x) / frame.width,
        y: (y - frame.y) / frame.height,
        width: width / frame.width,
        height: height / frame.height,
      };
    });
  });
const near = (box) =>
  Object.fromEntries(
    Object.entries(box).map(([side, value]) => [
      side,
      expect.closeTo(value, 2),
    ]),
  );

test("a reviewer cites a PDF, a scan, a DOCX, an XLSX and a signed tender, publishes and corrects", async () => {
  const { server } = suite;
  const { id, email } = await server.createCheck();
  const bid = await server.attach(
    id,
    await writeBidPdf([
      "Cuprins",
      "Prezentare",
      "Termenul de execuție este de 75 de zile.",
      "Anexe",
    ]),
    "Oferta.pdf",
  );
  const scan = await server.attach(
    id,
    await scanOf([
      "Scrisoarea de garantie bancara",
      "este valabila pana la deschiderea ofertelor",
    ]),
    "Garantie.jpg",
  );
  await server.attach(
    id,
    writeDocx(paragraph("Nu vom subcontracta lucrările.")),
    "Declaratie.docx",
  );
  const sheet = `<sheetData><row r="1">${textCell("A1", "Transport")}${textCell("B1", "neinclus")}</row></sheetData>`;
  await server.attach(id, writeRawXlsx({ sheet }), "Deviz.xlsx");
  const envelope = signedEnvelope(
    await writeBidPdf(["Durata nu poate depăși 60 de zile."]),
  );
  const tender = await ok(
    server.provider(
      "POST",
      `/provider/checks/${id}/documents`,
      fileForm(envelope, "Caiet.pdf.p7s", { role: "tender" }),
    ),
  );
  await server.attach(id, await writeBidPdf(["Altceva"]), "Anexa.pdf");
  await server.start(id);
  const { page } = await openDesk(suite, id);

  await page.keyboard.press("Control+f");
  await page.keyboard.type("termenul de execut");
  await page.getByRole("button", { name: /Page 3.*Termenul/ }).click();
  await look(page, "search");
  await page.getByRole("searchbox").clear();
  const citedPage = await dragWords(page, server, bid, 3, "Termenul", "zile.");
  expect(await field(page, "Quote").inputValue()).toBe(
    "Termenul de execuție este de 75 de zile.",
  );
  await openFile(page, tender.fileName);
  await dragWords(page, server, tender, 1, "Durata", "zile.");
  await look(page, "finding");
  await finish(page, "Termen prea lung", 2);
  await button(page, "Close Caiet.pdf.p7s").click();

  await openFile(page, scan.fileName);
  const slip = await dragWords(page, server, scan, 1, "valabila", "ofertelor");
  await see(page, /Read from a scan/);
  await look(page, "scan");
  await button(page, "The quote matches the picture").click();
  await finish(page, "Garanție prea scurtă");
  await dragOver(slip, { x: 0.5, y: 0.7 }, { x: 0.9, y: 0.9 });
  await finish(page, "Lipsește semnătura", 0);

  const sentence = (await openFile(page, "Declaratie.docx")).getByText(
    "Nu vom subcontracta lucrările.",
  );
  await dragOver(sentence, { x: 0.01, y: 0.5 }, { x: 0.99, y: 0.5 });
  await finish(page, "Subcontractant nedeclarat");
  await dragOver(
    (await openFile(page, "Deviz.xlsx")).getByText("neinclus"),
    { x: 0.1, y: 0.5 },
    { x: 0.9, y: 0.5 },
  );
  await page.getByRole("radio", { name: "To check" }).check();
  await finish(page, "Transport neinclus");

  await field(page, "Summary").fill("Oferta are patru riscuri.");
  await button(page, "Review and publish").click();
  expect(
    await page
      .getByRole("list", { name: "Files that nobody opened" })
      .innerText(),
  ).toBe("Anexa.pdf");
  await look(page, "publishing");
  await trouble(page, "reply lost", /draft\/publish$/);
  await button(page, "Publish the report").click();
  await see(page, /^Published\. /);

  const bidder = await server.signIn(email);
  const readReport = async () =>
    ok(
      bidder.call(
        "GET",
        `/reports/${(await ok(bidder.call("GET", `/checks/${id}`))).report.id}`,
      ),
    );
  const report = await readReport();
  const found = (quote) => ({ quote, evidence: { verified: true } });
  expect(report).toMatchObject({
    revision: 1,
    reviewer: "Ana Pop",
    summary: "Oferta are patru riscuri.",
    findings: [
      {
        page: 3,
        references: [
          {
            kind: "requirement",
            ...found("Durata nu poate depăși 60 de zile."),
          },
        ],
      },
      found("valabila pana la deschiderea ofertelor"),
      {
        quote: null,
        evidence: {
          boxes: [near({ x: 0.5, y: 0.7, width: 0.4, height: 0.2 })],
        },
      },
      found("Nu vom subcontracta lucrările."),
      { category: "to_check", ...found("neinclus") },
    ],
  });
  const [first] = report.findings;
  const phone = await suite.open({ as: email, path: `checks/${id}/report` });
  await phone.getByRole("checkbox", { name: /Termen prea lung/ }).click();
  await expect
    .poll(async () => (await readReport()).findings[0].tick?.fixed)
    .toBe(true);

  await page.reload();
  await page.getByRole("button", { name: /Termen prea lung.*Fixed/ }).click();
  await expect
    .poll(() => highlightsOn(citedPage))
    .toEqual([near(first.evidence.boxes[0])]);
  await field(page, "Recommendation").fill("Scrieți cel mult 60 de zile.");
  await button(page, "Done").click();
  await shown(page, "Transport neinclus").click();
  await button(page, "Delete the finding").click();
  await button(page, "Review and publish").click();
  expect(
    await page
      .getByRole("list", { name: "Ticks that the bidder loses" })
      .innerText(),
  ).toContain("Termen prea lung");
  await look(page, "correcting");
  await button(page, "Publish the correction").click();
  await see(page, "Revision 2, as the bidder sees it");
  const corrected = await readReport();
  expect(corrected.withdrawn).toEqual([
    { number: 5, title: "Transport neinclus" },
  ]);
  expect(corrected.findings).toMatchObject([
    { tick: null, revision: 2, references: first.references },
    ...report.findings.slice(1, 4),
  ]);

  expect(Object.keys(await storage(page))).toEqual(["desk-session"]);
  expect(await storedFileKeys(page)).toEqual([]);
}, 240_000);

test("a finding is made, mended, moved, deleted and brought back by keyboard, and dragged to another category", async () => {
  const { server } = suite;
  const { id } = await server.createCheck();
  const { bytes } = await drawPdf((pdf) =>
    write(pdf, "Garanția este valabilă 60 de zile de la depunere", 50, 50),
  );
  await server.attach(id, bytes, "Oferta.pdf");
  await saveDraft(server.provider, id, {
    findings: [aDraftFinding({ documentName: "Cazier" })],
  });
  const { page } = await openDesk(suite, id);
  // A busy server, for more calls than a failed load is repeated.
  await page.route(
    /\/pages\/1\?/,
    (route) =>
      route.fulfill({
        status: 503,
        headers: { "x-server-time": String(Date.now()), "retry-after": "0.01" },
        json: { code: "unavailable", message: "" },
      }),
    { times: 5 },
  );
  await page.reload();
  await page.locator("[role=img][aria-busy=false]").waitFor();
  const pages = page.getByRole("application");
  for (const key of ["ArrowRight", "ArrowRight", "Shift+ArrowRight", "Enter"])
    await pages.press(key);
  expect(await field(page, "Quote").inputValue()).toBe("este valabilă");
  await page.keyboard.type("Garanție");
  await page.keyboard.press("Shift+Tab");
  await page.keyboard.press("ArrowRight");

  await field(page, "Quote").fill(
    "Garanția este valabilă 60 zile de la depunere",
  );
  await button(page, "Use these words").press("Enter");
  await see(page, "Quote found in the file");
  for (const name of ["Move up", "Delete the finding", "Bring back: Garanție"])
    await button(page, name).press("Enter");
  await expect
    .poll(() => page.getByRole("list", { name: "To check" }).innerText())
    .toMatch(/^1\s+Garanție.*Needs a recommendation\s+2\s+Termenul/s);

  await shown(page, "Termenul este prea lung").dragTo(
    page.getByRole("heading", { name: /^Rejection risks/ }),
  );
  await expect
    .poll(() => page.getByRole("list", { name: "Rejection risks" }).innerText())
    .toMatch(/^1\s+Termenul/);
});

test("typed text outlasts a lost reply, a lost connection, an ended session and a colleague's change", async () => {
  const { server } = suite;
  const { id } = await server.createCheck();
  await saveDraft(server.provider, id, {
    findings: [aDraftFinding({ documentName: "Cazier" })],
  });
  const stored = async () =>
    (await ok(server.provider("GET", `/provider/checks/${id}/draft`))).content
      .findings;
  const { page, member } = await openDesk(suite, id);
  const { page: colleague } = await openDesk(suite, id, "Ion Marin");
  for (const tab of [page, colleague])
    await shown(tab, "Termenul este prea lung").click();

  const lost = await trouble(page, "reply lost", /^PUT .*draft$/, {
    staysDown: true,
  });
  await field(page, "Title").fill("Lipsește");
  await see(page, "Your last changes may not be saved");
  await field(page, "Title").fill("Lipsește cazierul");
  await page.getByRole("link", { name: "Back" }).click();
  await see(page, "Leave with unsaved text?");
  await look(page, "unsaved");
  await button(page, "Stay").click();
  lost.release();
  await saved(page);
  expect(await stored()).toMatchObject([{ title: "Lipsește cazierul" }]);
  await see(colleague, "Changed by Ana Pop.");

  const reconnect = await cutOffApi(page);
  await field(page, "Recommendation").fill("Sfatul Anei");
  await field(colleague, "Recommendation").fill("Sfatul lui Ion");
  await saved(colleague);
  await ok(server.provider("DELETE", `/provider/staff/${member.id}`));
  await reconnect();
  await see(page, "Your session has ended");
  await look(page, "session-ended");
  const { email, name, role } = member;
  await ok(server.provider("POST", "/provider/staff", { email, name, role }));
  await signInAtDesk(page, server, email);

  await see(page, /This version was kept apart/);
  await saved(page);
  await look(page, "contested");
  expect(await field(page, "Recommendation").inputValue()).toBe("Sfatul Anei");
  expect(await stored()).toMatchObject([
    { recommendation: "Sfatul lui Ion" },
    { recommendation: "Sfatul Anei", contested: true },
  ]);
});
