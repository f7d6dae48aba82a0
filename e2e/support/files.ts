import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Page } from "playwright-core";
import { onTestFinished } from "vitest";
import { button, storedFileKeys } from "./page";

/** Picks files, given as `{name: bytes}`, through a row of the Upload screen. */
export async function choose(page: Page, files, row = /Choose file/) {
  const folder = mkdtempSync(join(tmpdir(), "picked-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const paths = Object.entries(files).map(([name, bytes]) => {
    writeFileSync(join(folder, name), bytes);
    return join(folder, name);
  });
  const chooser = page.waitForEvent("filechooser");
  await button(page, row).click();
  await (await chooser).setFiles(paths);
}

/** The checks whose PDF this browser holds. */
export const savedPdfs = async (page: Page) =>
  (await storedFileKeys(page))
    .filter((key) => key.endsWith(".pdf"))
    .map((key) => key.split("_")[0]);
