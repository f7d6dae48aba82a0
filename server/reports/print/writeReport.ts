import { categorySchema } from "@bidcheck/contract";
import type { Tender } from "../../checks/tender";
import { paginate, rule } from "./column";
import { correctionRows, countsRow, tenderRows } from "./head";
import { FRAME, STYLES } from "./look";
import type { PrintedReport } from "./printed";
import { groupBlocks, withdrawnBlocks } from "./sections";
import { sentences } from "./sentences";
import {
  createDocument,
  type Document,
  drawLine,
  finish,
  forgetShapedWords,
  widthOf,
} from "./typesetting";

const PAGES_BETWEEN_CLEANUPS = 100;

function drawFooter(document: Document, number: string): void {
  const y = FRAME.bottom + 30;
  const x = FRAME.left + FRAME.width - widthOf(document, number, STYLES.footer);
  rule(document, y - 8);
  drawLine(document, sentences.disclaimer, STYLES.footer, FRAME.left, y);
  drawLine(document, number, STYLES.footer, x, y);
}

export function writeReport(
  tender: Tender,
  report: PrintedReport,
): Promise<Uint8Array> {
  const document = createDocument(sentences.documentTitle(tender.tenderRef));
  const groups = categorySchema.options.map((category) => ({
    category,
    findings: report.findings.filter(
      (finding) => finding.category === category,
    ),
  }));

  const pages = paginate([
    tenderRows(document, tender, report),
    correctionRows(document, tender, report),
    [countsRow(document, groups)],
    // Before the findings, so that nobody goes on working from an earlier copy's advice.
    ...withdrawnBlocks(document, report.withdrawn),
    ...groups.flatMap((group) => groupBlocks(document, group)),
  ]);
  for (const [index, rows] of pages.entries()) {
    document.addPage();
    for (const { row, y } of rows) row.draw?.(y);
    drawFooter(document, sentences.pageOf(index + 1, pages.length));
    if ((index + 1) % PAGES_BETWEEN_CLEANUPS === 0) forgetShapedWords(document);
  }
  return finish(document);
}
