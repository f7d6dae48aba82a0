import { expect, test } from "vitest";
import { pdfOfSize } from "../server/testing/files";
import {
  button,
  cutOffApi,
  foreground,
  inspect,
  newEmail,
  see,
  shown,
} from "./support/page";
import { browserSuite } from "./support/suite";
import { trouble } from "./support/trouble";

const suite = browserSuite();
const DAY = 86_400_000;
const inDays = (days) => new Date(Date.now() + days * DAY).toISOString();
const colorOf = (page, text) =>
  shown(page, text).evaluate((node) => getComputedStyle(node).color);
const ROMANIAN =
  "Servicii de proiectare și execuție pentru reabilitarea, modernizarea și dotarea școlii gimnaziale, inclusiv asistență tehnică pe durata lucrărilor";
const SERBIAN = "Набавка рачунарске опреме за потребе основних школа";

test("acceptance 10: two days ahead is red, and a past deadline says so in grey", async () => {
  const email = newEmail();
  for (const days of [-2, 9, 2]) {
    await suite.server.createCheck({ email, submissionDeadline: inDays(days) });
  }
  const page = await suite.open({ as: email });
  expect(await colorOf(page, "2 days left")).toBe("rgb(173, 22, 64)");
  expect(await colorOf(page, "9 days left")).toBe("rgb(32, 34, 44)");
  expect(await colorOf(page, "Deadline passed")).toBe("rgb(91, 93, 102)");

  const tops = [];
  for (const text of ["2 days left", "9 days left", "Deadline passed"]) {
    tops.push((await shown(page, text).boundingBox()).y);
  }
  expect(tops).toEqual([...tops].sort((a, b) => a - b));
});

test("a card tells orders apart, and the list stays through a failure and offline", async () => {
  const { server } = suite;
  const email = newEmail();
  const ready = await server.createCheck({
    email,
    tenderTitle: ROMANIAN,
    submissionDeadline: inDays(2),
  });
  await server.publish(ready.id, [{}, {}, { category: "in_order" }]);
  await server.createCheck({ email, tenderTitle: SERBIAN, country: "RS" });
  const page = await suite.open({ as: email });

  const card = button(page, /Servicii de proiectare/);
  await card.getByRole("img", { name: "Romania" }).waitFor();
  await page.getByRole("img", { name: "Serbia" }).waitFor();
  for (const fact of ["Report ready", ready.authority, ready.orderRef]) {
    expect(await card.textContent()).toContain(fact);
  }
  await see(page, "2 open rejection risks");
  await inspect(page, "checks");

  await server.setFaults([{ path: "/checks", error: "internal" }]);
  await foreground(page);
  await see(page, "Couldn't load, try again");
  await see(page, SERBIAN);
  await server.setFaults([]);
  await button(page, "Try again").click();
  await shown(page, "Couldn't load").waitFor({ state: "detached" });

  await cutOffApi(page);
  await page.reload();
  await see(page, /^Last updated \d\d:\d\d$/);
  await inspect(page, "checks-offline");
  // Never opened before, and still the way to its report.
  await card.click();
  await button(page, "Open report").waitFor();
  await see(page, "are not loaded yet");
  await inspect(page, "check-offline");
});

test("the list catches up with what an opened check showed", async () => {
  const email = newEmail();
  const { id } = await suite.server.createCheck({ email });
  const page = await suite.open({ as: email });
  await see(page, "Waiting for documents");
  await suite.server.start(id);
  await button(page, /Waiting for documents/).click();
  await see(page, "Your bid is being checked");
  await button(page, "Back").click();
  await expect.poll(() => button(page, /Being checked/).count()).toBe(1);
});

test("the empty list names the address", async () => {
  const email = newEmail();
  const page = await suite.open({ as: email });
  await see(page, "No checks for this e-mail yet.");
  await see(page, `Signed in as ${email}`);
  await inspect(page, "checks-empty");
});

test("Check detail follows the order through every status", async () => {
  const { server } = suite;
  const email = newEmail();
  const { id } = await server.createCheck({
    email,
    tenderTitle: ROMANIAN,
    estimatedReadyAt: "2099-03-05T10:30:00Z",
  });
  const page = await suite.open({
    as: email,
    path: `checks/${id}`,
    timezoneId: "Europe/Bucharest",
  });
  await see(page, "Nothing is requested yet");
  await see(page, "CN0000001");

  await server.requestDocument(id);
  await page.reload();
  await see(page, "Nu mai vechi de 30 de zile");
  await button(page, "Upload: Cazier fiscal").waitFor();
  await inspect(page, "check-waiting");

  const next = async (change) => {
    await change;
    await foreground(page);
    await button(page, "Dismiss notification").click();
  };
  await server.start(id);
  await foreground(page);
  await see(page, "Estimated ready: 5 Mar 2099, 12:30, your local time");
  expect(await button(page, /^Upload/).count()).toBe(0);
  await inspect(page, "check-being-checked");

  await server.requestDocument(id);
  const categories = ["rejection_risk", "to_check", "to_check"];
  await next(
    server.publish(
      id,
      categories.map((category) => ({ category })),
    ),
  );
  for (const count of ["1Rejection risks", "2To check", "0In order"]) {
    await see(page, count);
  }
  await button(page, "Download PDF").waitFor();
  await inspect(page, "check-ready");

  await next(server.refund(id));
  await see(page, "This order was refunded");
  expect(await page.getByRole("button").count()).toBe(1);
  await inspect(page, "check-refunded");
});

test("a file shows its deletion date, can be deleted, and says why it is gone", async () => {
  const { server } = suite;
  const email = newEmail();
  const { id } = await server.createCheck({ email, tenderTitle: SERBIAN });
  await server.attach(id, pdfOfSize(2_000), "Ofertă veche.pdf");
  server.clock.advance(91 * DAY);
  await server.attach(id, pdfOfSize(2_000), "Понуда бр. 1.pdf");
  const file = await server.attach(id, pdfOfSize(3_000), "Garanție.pdf");
  const page = await suite.open({ as: email, path: `checks/${id}` });
  await see(page, "Removed after 90 days");
  await see(page, /^3 kB · Kept until \d+ \w+ \d{4}$/);

  await button(page, "Delete Garanție.pdf").click();
  await see(page, "Delete this file?");
  await inspect(page, "check-delete-file");
  const network = await trouble(page, "reply lost", /^DELETE/, {
    staysDown: true,
  });
  await button(page, "Delete file").click();
  await shown(page, "Deletion not confirmed yet").scrollIntoViewIfNeeded();
  await inspect(page, "check-file-unconfirmed");
  network.release();
  await see(page, "Removed at your request");
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await shown(page, "Removed at your request").scrollIntoViewIfNeeded();
  await inspect(page, "check-files");

  const answer = await server.provider("GET", `/provider/documents/${file.id}`);
  expect(answer.status).toBe(410);
  server.clock.advance(-91 * DAY);
});
