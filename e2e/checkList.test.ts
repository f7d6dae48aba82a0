import { expect, test } from "vitest";
import { ok } from "../server/testing/client";
import { button, inspect, newEmail, see, shown } from "./support/page";
import { browserSuite } from "./support/suite";

const suite = browserSuite();
const HOUR = 3_600_000;
const RED = "rgb(173, 22, 64)";
const inHours = (hours) =>
  new Date(+suite.server.clock.now() + hours * HOUR).toISOString();

/** Moves the server's clock, which the app follows, on to just before noon in Bucharest. */
function goToNoon() {
  const { clock } = suite.server;
  const hour = new Intl.DateTimeFormat("en-GB", {
    timeZone: "Europe/Bucharest",
    hour: "numeric",
  });
  clock.advance(HOUR - (+clock.now() % HOUR));
  while (hour.format(clock.now()) !== "11") clock.advance(HOUR);
  clock.advance(HOUR - 10 * 60_000);
  const day = new Intl.DateTimeFormat("en-CA", {
    timeZone: "Europe/Bucharest",
  });
  return (days, time) =>
    `${day.format(+clock.now() + days * 24 * HOUR)} ${time}`;
}

test("tomorrow's deadline says so with its hours, and an open list shows it move to today", async () => {
  const { server } = suite;
  const at = goToNoon();
  const email = newEmail();
  const { id } = await server.createCheck({
    email,
    submissionDeadline: at(1, "15:00"),
  });
  const page = await suite.open({ as: email, timezoneId: "Asia/Tokyo" });
  await page.clock.install();
  await page.reload();
  for (const text of [
    "2 days left",
    "Tomorrow, 15:00 Bucharest time",
    /^2[678] hours left$/,
  ])
    await see(page, text);
  await inspect(page, "checks-tomorrow");

  // With notifications off, only the list's own refresh can bring the news.
  await page.route("**/notifications*", (route) => route.abort());
  await ok(
    server.provider("PATCH", `/provider/checks/${id}`, {
      submissionDeadline: at(0, "17:00"),
    }),
  );
  await page.clock.fastForward(61_000);
  await see(page, "Due today");
  await button(page, /Due today/).click();
  await see(
    page,
    /The deadline has changed\. It was .*, 15:00 Bucharest time\./,
  );
  await inspect(page, "check-deadline-changed");
});

test("a list that is being touched shows a new deadline at once, and moves its card only when asked", async () => {
  const { server } = suite;
  const email = newEmail();
  await server.createCheck({
    email,
    tenderTitle: "Prima",
    submissionDeadline: inHours(200),
  });
  const { id } = await server.createCheck({
    email,
    tenderTitle: "A doua",
    submissionDeadline: inHours(300),
  });
  const page = await suite.open({ as: email });
  await page.clock.install();
  await page.reload();
  const card = button(page, /Prima/);
  await card.hover();
  const before = await card.boundingBox();
  await page.route("**/notifications*", (route) => route.abort());
  await ok(
    server.provider("PATCH", `/provider/checks/${id}`, {
      submissionDeadline: inHours(5),
    }),
  );
  await page.clock.fastForward(61_000);
  await button(page, "Show").waitFor();
  await button(page, /A doua.*4 hours left/).waitFor();
  expect(await card.boundingBox()).toEqual(before);
  await button(page, "Show").click();
  await expect
    .poll(async () => (await card.boundingBox()).y)
    .toBeGreaterThan(before.y);
});

test("above eight checks the list has a search, and folds the passed and refunded, which are never red", async () => {
  const { server } = suite;
  const email = newEmail();
  const create = (tenderTitle, hours) =>
    server.createCheck({
      email,
      tenderTitle,
      submissionDeadline: inHours(hours),
    });
  await create(
    "Servicii de proiectare și execuție pentru reabilitarea școlii gimnaziale",
    200,
  );
  await server.refund(
    (await create("Набавка рачунарске опреме за потребе основних школа", 30))
      .id,
  );
  await server.publish((await create("Achiziție de autobuze", -5)).id);
  for (let n = 1; n <= 5; n++) await create(`Lot ${n}`, -24 * n);
  const page = await suite.open({ as: email });
  const search = page.getByRole("textbox", { name: "Search checks" });
  await see(page, "1 open rejection risk");
  expect(await search.count()).toBe(0);

  await create("Lot 6", -200);
  await page.reload();
  const heading = button(page, "Past deadline or refunded (8)");
  await heading.waitFor();
  expect(await shown(page, "autobuze").count()).toBe(0);
  await inspect(page, "checks-folded");
  await heading.click();
  await see(page, "1 open rejection risk");
  const colours = await page
    .locator("[dir=auto]")
    .evaluateAll((nodes) => nodes.map((node) => getComputedStyle(node).color));
  expect(colours).not.toContain(RED);
  await inspect(page, "checks-unfolded");

  await heading.click();
  await search.fill("nabavka racunarske");
  await see(page, "Набавка");
  expect(await shown(page, "Servicii").count()).toBe(0);
  await search.fill("tramvai");
  await see(page, "No check matches this search");
  await inspect(page, "checks-no-match");
});

test("an estimate that has passed is no longer shown", async () => {
  const email = newEmail();
  const { id } = await suite.server.createCheck({
    email,
    estimatedReadyAt: inHours(-3),
  });
  await suite.server.start(id);
  const page = await suite.open({ as: email, path: `checks/${id}` });
  await see(page, "This is taking longer than estimated.");
  expect(await shown(page, "Estimated ready").count()).toBe(0);
});

test("a check that stays open shows that a request was closed", async () => {
  const { server } = suite;
  const email = newEmail();
  const { id } = await server.createCheck({ email });
  const request = await server.requestDocument(id);
  await server.requestDocument(id, { label: "DUAE" });
  const page = await suite.open({ as: email, path: `checks/${id}` });
  await page.clock.install();
  await page.reload();
  await button(page, "Upload: Cazier fiscal").waitFor();
  await ok(
    server.provider("DELETE", `/provider/checks/${id}/requests/${request.id}`),
  );
  await page.clock.fastForward(61_000);
  await see(page, "No longer needed");
  expect(await button(page, /^Upload: /).count()).toBe(1);
});
