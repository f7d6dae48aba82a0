import { randomUUID } from "node:crypto";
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

/** A whole PDF of exactly this size, from 600 bytes up: one empty page, and a comment as filling. */
export function wholePdf(size) {
  let head = "%PDF-1.7\n";
  let index = "xref\n0 4\n0000000000 65535 f \n";
  const padded = (number) => String(number).padStart(10, "0");
  [
    "/Type/Catalog/Pages 2 0 R",
    "/Type/Pages/Kids[3 0 R]/Count 1",
    "/Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]",
  ].forEach((entries, n) => {
    index += `${padded(head.length)} 00000 n \n`;
    head += `${n + 1} 0 obj\n<<${entries}>>\nendobj\n`;
  });
  const tail = (at) =>
    `${index}trailer\n<</Size 4/Root 1 0 R>>\nstartxref\n${padded(at)}\n%%EOF\n`;
  const indexAt = size - tail(0).length;
  const filled = `${head}%`.padEnd(indexAt - 1, randomUUID());
  return Buffer.from(`${filled}\n${tail(indexAt)}`);
}
