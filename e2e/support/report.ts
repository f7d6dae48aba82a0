import type { Locator, Page } from "playwright-core";
import { ok } from "../../server/testing/client";
import { newEmail, storage } from "./page";

export const tab = (page: Page, name: string) =>
  page.getByRole("tab", { name });

export const tabLabels = (page: Page) =>
  page.getByRole("tab").evaluateAll((tabs) => tabs.map((one) => one.ariaLabel));

export const tickBox = (page: Page, title: string, checked?: boolean) =>
  page.getByRole("checkbox", { name: `Fixed: ${title}`, exact: true, checked });

export const row = (page: Page, title: string) =>
  page.getByRole("button", { name: title });

/** From top to bottom. The list recycles its rows, so the page holds them in another order. */
export const rowTitles = (page: Page) =>
  page
    .getByRole("checkbox")
    .evaluateAll((boxes) =>
      boxes
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map((box) => box.ariaLabel.replace("Fixed: ", "")),
    );

/** Whether all of it shows, with nothing scrolled out of its list. */
export const inView = (part: Locator) =>
  part.evaluate(
    (node) =>
      new Promise((resolve) =>
        new IntersectionObserver(([seen]) =>
          resolve(seen.intersectionRatio > 0.99),
        ).observe(node),
      ),
  );

export const switchNamed = (page: Page, name: string, checked?: boolean) =>
  page.getByRole("switch", { name, exact: true, checked });

export const searchField = (page: Page) =>
  page.getByRole("textbox", { name: "Search findings" });

export const storedKeys = async (page: Page, part: string) =>
  Object.keys(await storage(page)).filter((key) => key.includes(part));

/** Publishes a report for an address of its own. `files` are attached first, by name. */
export async function publishReport(
  server,
  findings,
  { files = {}, ...order } = {},
) {
  const email = newEmail();
  const check = await server.createCheck({ email, ...order });
  const documents = {};
  for (const [name, bytes] of Object.entries(files)) {
    documents[name] = await server.attach(check.id, bytes, name);
  }
  const report = await server.publish(check.id, findings);
  const { call } = await server.signIn(email);
  const at = (path: string) => ({
    as: email,
    path: `checks/${check.id}${path}`,
  });
  return {
    email,
    check,
    report,
    documents,
    call,
    atCheck: at(""),
    atReport: at("/report"),
    atFinding: (index: number, rest = "") =>
      at(`/findings/${report.findings[index].number}${rest}`),
    async ticks() {
      const { findings } = await ok(call("GET", `/reports/${report.id}`));
      return findings.map(({ tick }) => tick?.fixed ?? null);
    },
    tickElsewhere: (index: number, fixed: boolean) =>
      ok(
        call("PUT", `/findings/${report.findings[index].id}/tick`, {
          fixed,
          updatedAt: new Date().toISOString(),
          source: "app",
        }),
      ),
  };
}
