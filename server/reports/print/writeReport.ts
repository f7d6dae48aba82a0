import { WORDS } from "@bidcheck/catalogue/server";
import { categorySchema } from "@bidcheck/contract";
import type { Tender } from "../../check-record/tender";
import { paginate, rule, textRows } from "./column";
import { correctionRows, countsRow, tenderRows } from "./head";
import { FRAME, PADDING, STYLES } from "./look";
import type { PrintedReport } from "./printed";
import { fileBlocks, groupBlocks, withdrawnBlocks } from "./sections";
import {
  createDocument,
  type Document,
  drawLine,
  finish,
  forgetShapedWords,
  widthOf,
} from "./typesetting";

const PAGES_BETWEEN_CLEANUPS = 100;

function drawFooter(
  document: Document,
  disclaimer: string,
  number: string,
): void {
  const y = FRAME.bottom + 30;
  const numberWidth = widthOf(document, number, STYLES.footer);
  const x = FRAME.left + FRAME.width - numberWidth;
  const lines = textRows(
    document,
    disclaimer,
    STYLES.footer,
    0,
    numberWidth + PADDING,
  );
  rule(document, y - 7);
  for (const [index, { height, draw }] of lines.entries())
    draw?.(y + index * height);
  drawLine(document, number, STYLES.footer, x, y + 1);
}

export function writeReport(
  tender: Tender,
  report: PrintedReport,
): Promise<Uint8Array> {
  const words = WORDS[report.language];
  const { terms, print } = words;
  const document = createDocument(print.documentTitle(tender), report.language);
  const groups = categorySchema.options.map((category) => ({
    category,
    findings: report.findings.filter(
      (finding) => finding.category === category,
    ),
  }));

  const pages = paginate([
    tenderRows(document, words, tender, report),
    correctionRows(document, words, tender, report),
    [countsRow(document, words, groups)],
    // Before the findings, so that nobody goes on working from an earlier copy's advice.
    ...withdrawnBlocks(document, words, report.withdrawn),
    ...groups.flatMap((group) => groupBlocks(document, words, group)),
    ...fileBlocks(document, words, report.files),
  ]);
  for (const [index, rows] of pages.entries()) {
    document.addPage();
    for (const { row, y } of rows) row.draw?.(y);
    drawFooter(
      document,
      terms.disclaimer,
      words.finding.pageOf({ page: index + 1, total: pages.length }),
    );
    if ((index + 1) % PAGES_BETWEEN_CLEANUPS === 0) forgetShapedWords(document);
  }
  return finish(document);
}
