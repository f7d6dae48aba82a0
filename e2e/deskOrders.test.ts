import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { writeBidPdf } from "../server/samples/bidPdf";
import { ok } from "../server/testing/client";
import { SIGNER, signedEnvelope } from "../server/testing/envelopes";
import { zipOf } from "../server/testing/files";
import { newFolder } from "../server/testing/installation";
import {
  button,
  expectAccessible,
  newEmail,
  screenshot,
  see,
} from "./support/page";
import { field, signInAtDesk } from "./support/reviewing";
import { browserSuite } from "./support/suite";

const suite = browserSuite({ smtp: true });
const UNCONFIRMED = "may or may not have been done";

const link = (page, name) => page.getByRole("link", { name, exact: true });
const detailOf = (id) =>
  ok(suite.server.provider("GET", `/provider/checks/${id}`));

async function openAs(role, path = "") {
  const email = newEmail();
  await ok(
    suite.server.provider("POST", "/provider/staff", {
      email,
      name: `Ana, ${role}`,
      role,
    }),
  );
  const page = await suite.open({
    path: `../desk/${path}`,
    viewport: { width: 1280, height: 800 },
    timezoneId: "America/Los_Angeles",
  });
  await signInAtDesk(page, suite.server, email);
  return page;
}

async function look(page, name) {
  await screenshot(page, `desk-${name}`);
  await expectAccessible(page);
}

async function confirm(page, name) {
  await button(page.getByRole("dialog"), name).click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

const loseNextReply = (page, url) =>
  page.route(url, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

/** As from the system's file manager. */
async function drop(page, label, path) {
  const { x, y } = await page.getByText(label).boundingBox();
  const browser = await page.context().newCDPSession(page);
  const data = { items: [], files: [path], dragOperationsMask: 1 };
  for (const type of ["dragEnter", "dragOver", "drop"])
    await browser.send("Input.dispatchDragEvent", { type, x, y, data });
}

test("an admin takes an order from its creation to its erasure", async () => {
  const { server } = suite;
  const [email, taken] = [newEmail(), await server.createCheck()];
  const page = await openAs("admin");
  await link(page, "New order").click();
  await button(page, "Save order").click();
  await see(page, "Fill this in.");
  for (const [name, text] of Object.entries({
    "Order reference": taken.orderRef,
    "Bidder's e-mail": taken.email,
    "Tender title": "Набавка намирница за исхрану деце у предшколској установи",
    "Contracting authority":
      "Direcția Generală de Asistență Socială și Protecția Copilului",
    "Tender reference": "ЈН 12/90",
    "Submission deadline": "15.03.2090 10:00-10:30",
  }))
    await field(page, name).fill(text);
  await see(page, "Choose the country");
  await button(page, "Save order").click();
  await page.locator("select[aria-invalid=true]").waitFor();
  await look(page, "order-country");
  await page.getByLabel("Country", { exact: true }).selectOption("RO");
  await see(page, "This is not one clear date and time");
  await field(page, "Submission deadline").fill("15 martie 2090, ora 10");
  await see(page, "Wednesday, March 15th, 2090, 10:00 Bucharest time");
  await button(page, "Save order").click();
  await see(page, "An order with this reference exists already");
  await look(page, "order-form");

  await field(page, "Order reference").fill("DESK-1");
  await field(page, "Bidder's e-mail").fill(email);
  await loseNextReply(page, "**/provider/checks");
  await button(page, "Save order").click();
  await see(page, UNCONFIRMED);
  await button(page, "Save order").click();
  await link(page, "Edit order").click();
  const id = /checks\/([^/]+)/.exec(page.url())[1];
  await page.getByLabel("Country", { exact: true }).selectOption("RS");
  await see(page, "10:00 Belgrade time");
  await button(page, "Save order").click();
  await see(page, "Deadline changed");
  expect((await detailOf(id)).submissionDeadline).toBe(
    "2090-03-15T10:00:00+01:00",
  );

  const [bid, tender] = [newFolder(), join(newFolder(), "Fișa.pdf.p7s")];
  const pdf = await writeBidPdf(["Oferta este valabilă 60 de zile."]);
  mkdirSync(join(bid, "anexe"));
  writeFileSync(join(bid, "anexe/Понуда.pdf"), pdf);
  writeFileSync(join(bid, "Anexe.zip"), zipOf({ "a.txt": "a" }));
  writeFileSync(join(bid, "Thumbs.db"), "litter");
  writeFileSync(tender, signedEnvelope(pdf));
  await drop(page, "Drop the bid here", bid);
  await see(page, "Unpack it and drop the folder here");
  await button(page, "Download Понуда.pdf").waitFor();
  await drop(page, "Drop the tender documents here", tender);
  await see(page, SIGNER);
  expect(await page.getByText("Thumbs.db").count()).toBe(0);
  const files = async () =>
    (await detailOf(id)).documents.map(
      ({ fileName, role }) => `${role} ${fileName}`,
    );
  expect(await files()).toEqual(["bid Понуда.pdf", "tender Fișa.pdf.p7s"]);
  const [saved] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "Download Fișa.pdf.p7s").click(),
  ]);
  expect(readFileSync(await saved.path()).equals(readFileSync(tender))).toBe(
    true,
  );

  await button(page, "Request a document").click();
  await field(page, "Which document").fill("Cazier fiscal");
  await loseNextReply(page, "**/requests");
  await button(page.getByRole("dialog"), "Request a document").click();
  await see(page, UNCONFIRMED);
  await look(page, "request");
  await confirm(page, "Request a document");
  expect((await detailOf(id)).documentRequests).toHaveLength(1);
  await look(page, "order");

  await page.getByLabel("Role of Fișa.pdf.p7s").selectOption("bid");
  await button(page, "Remove Понуда.pdf").click();
  await see(page, "The bidder is not known to have opened it");
  await look(page, "remove");
  await confirm(page, "Remove file");
  await expect.poll(files).toEqual(["bid Fișa.pdf.p7s"]);

  await button(page, "Close request").click();
  await server.requestDocument(id);
  await confirm(page, "Close request");
  expect((await detailOf(id)).documentRequests).toMatchObject([
    { open: false },
    { open: true },
  ]);
  for (const [name, status] of [
    ["Start checking", "being_checked"],
    ["Mark as refunded", "refunded"],
  ]) {
    await button(page, name).dblclick();
    await confirm(page, name);
    expect((await detailOf(id)).status).toBe(status);
  }
  await button(page, "Erase check").click();
  await confirm(page, "Erase check");
  await link(page, "New order").waitFor();
  expect((await server.provider("GET", `/provider/checks/${id}`)).status).toBe(
    404,
  );
});

test("the queue puts work first, finds across scripts, shows who has a check, and warns of failing mail", async () => {
  const { server } = suite;
  const authority = "Општина Ђурђево Брдо";
  const order = (tenderTitle, year) =>
    server.createCheck({
      tenderTitle,
      authority,
      submissionDeadline: `${year}-03-15 15:00`,
    });
  await order("Așteaptă", 2080);
  const [, sooner] = await Promise.all(
    [
      ["Mai târziu", 2090],
      ["Mai devreme", 2085],
      ["Expirată", 2020],
    ].map(async ([title, year]) => {
      const check = await order(title, year);
      await server.start(check.id);
      return check;
    }),
  );
  await server.createCheck({ tenderTitle: "Alta" });
  const page = await openAs("reviewer");
  await page.getByRole("searchbox").fill("đurdjevo");
  await expect
    .poll(() => page.getByRole("main").getByRole("link").allTextContents())
    .toEqual(["Mai devreme", "Mai târziu", "Așteaptă", "Expirată"]);
  const row = page.getByRole("listitem").filter({ hasText: sooner.email });
  await button(row, "Take it").dblclick();
  await button(row, "Give it up").waitFor();
  expect((await detailOf(sooner.id)).takenBy.name).toBe("Ana, reviewer");

  server.smtp.state.refusing = true;
  await server.call("POST", "/auth/code", { email: newEmail() });
  server.smtp.state.refusing = false;
  await page.reload();
  await see(page, "E-mail is not going out");
  await link(page, "Așteaptă").waitFor();
  await look(page, "queue");

  expect(await link(page, "Staff").count()).toBe(0);
  await link(page, "Așteaptă").click();
  await button(page, "Start checking").waitFor();
  expect(await button(page, /Erase|refunded/).count()).toBe(0);
});

test("an admin adds a colleague, changes their role and ends their access", async () => {
  const email = newEmail();
  const roleNow = async () =>
    (await ok(suite.server.provider("GET", "/provider/staff"))).staff.find(
      (member) => member.email === email,
    )?.role;
  const page = await openAs("admin", "staff");
  await field(page, "Name").fill("Ђорђе");
  await field(page, "E-mail").fill("not an address");
  await button(page, "Give access").click();
  await see(page, "This cannot be saved");
  await field(page, "E-mail").fill(` ${email.toUpperCase()} `);
  await button(page, "Give access").click();
  await page.getByLabel("Role: Ђорђе").selectOption("admin");
  await expect.poll(roleNow).toBe("admin");
  await look(page, "staff");
  await button(page, "End access: Ђорђе").click();
  await confirm(page, "End access");
  expect(await roleNow()).toBeUndefined();
});
