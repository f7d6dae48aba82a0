import { afterEach, expect, test, vi } from "vitest";
import { drawPdf } from "../testing/fixtures";
import { openPdf } from "./pdfium";

const STEP_MS = 2000;
const { bytes } = await drawPdf(() => {});
const neverEnd = () =>
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);

/** How much processor time a step gets depends on the machine's load, so the tests state it. */
function grantProcessor(milliseconds) {
  vi.spyOn(process, "cpuUsage").mockReturnValue({
    user: milliseconds * 1000,
    system: 0,
  });
}

afterEach(() => vi.restoreAllMocks());

test("a page that uses up its time is given up, and the file can still be read", async () => {
  const pdf = await openPdf(bytes, STEP_MS);
  grantProcessor(STEP_MS);
  expect(await pdf.withPage(1, neverEnd)).toBeNull();
  expect(
    await pdf.withPage(1, ({ lib, page }) => lib.FPDF_GetPageWidthF(page)),
  ).toBe(600);
});

test("a page that was starved of the processor is not blamed", async () => {
  const pdf = await openPdf(bytes, STEP_MS);
  grantProcessor(STEP_MS / 10);
  await expect(pdf.withPage(1, neverEnd)).rejects.toThrow("timed out");
});
