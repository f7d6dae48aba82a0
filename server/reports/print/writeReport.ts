import {
  type Category,
  categorySchema,
  colors,
  DISCLAIMER,
  type Finding,
  TENDER_ZONES,
} from "@bidcheck/contract";
import type { Tender } from "../../checks/tender";
import { banded, beside, paginate, type Row, space, textRows } from "./column";
import { FRAME, lookOf, STYLES } from "./look";
import {
  createDocument,
  type Document,
  drawLine,
  finish,
  forgetShapedWords,
  widthOf,
} from "./typesetting";

export type PrintedCheck = Tender & { report: { publishedAt: string } | null };

interface Group {
  category: Category;
  findings: Finding[];
}

const NUMBER_WIDTH = 32;
const PAGES_BETWEEN_CLEANUPS = 100;
const PADDING = 10;
const FACT_LABEL_WIDTH = 120;

function wallTime(instant: string, check: PrintedCheck): string {
  const { zone, city } = TENDER_ZONES[check.country];
  const format = (options: Intl.DateTimeFormatOptions): string =>
    new Date(instant).toLocaleString("en-GB", { ...options, timeZone: zone });
  return `${format({ weekday: "long" })} ${format({ dateStyle: "long" })}, ${format({ timeStyle: "short" })} ${city} time`;
}

function rule(document: Document, y: number): void {
  document.rect(FRAME.left, y, FRAME.width, 0.5).fill(colors.hairline);
}

function tenderRows(document: Document, check: PrintedCheck): Row[] {
  const fact = (label: string, value: string, style = STYLES.body): Row[] => [
    ...beside(textRows(document, value, style, FACT_LABEL_WIDTH), (y) =>
      drawLine(document, label, STYLES.hint, FRAME.left, y + 2),
    ),
    space(4),
  ];
  return [
    ...textRows(document, "BID CHECKER  ·  COMPLIANCE REPORT", STYLES.brand),
    space(8),
    ...textRows(document, check.tenderTitle, STYLES.tender),
    space(14),
    ...fact("Submission deadline", wallTime(check.submissionDeadline, check), {
      ...STYLES.title,
      size: STYLES.body.size,
    }),
    ...fact("Contracting authority", check.authority),
    ...fact("Tender reference", check.tenderRef),
    ...fact("Order", check.orderRef),
    ...(check.report
      ? fact("Report published", wallTime(check.report.publishedAt, check))
      : []),
    space(12),
  ];
}

function countsRow(document: Document, groups: Group[]): Row {
  const width = (FRAME.width - 2 * PADDING) / groups.length;
  const height = 60;
  return {
    height,
    draw(y) {
      groups.forEach(({ category, findings }, index) => {
        const { name, colour, tint } = lookOf(category);
        const x = FRAME.left + index * (width + PADDING);
        document.roundedRect(x, y, width, height, 10).fill(tint);
        drawLine(
          document,
          String(findings.length),
          { ...STYLES.count, colour },
          x + 14,
          y + 9,
        );
        drawLine(document, name, STYLES.body, x + 14, y + 38);
      });
    },
  };
}

function headingRows(document: Document, { category, findings }: Group): Row[] {
  const { name, meaning, colour } = lookOf(category);
  const heading = `${name} (${findings.length})`;
  return [
    space(24),
    ...beside(textRows(document, heading, { ...STYLES.section, colour }), () =>
      document.outline.addItem(heading),
    ),
    ...textRows(document, findings.length > 0 ? meaning : "None.", STYLES.hint),
  ];
}

function findingRows(
  document: Document,
  finding: Finding,
  number: number,
): Row[] {
  const { colour, tint } = lookOf(finding.category);
  const inset = NUMBER_WIDTH + PADDING;
  const place = finding.page === null ? "no page" : `page ${finding.page}`;
  const quote =
    finding.quote === null
      ? textRows(document, "There is no passage to quote.", STYLES.hint, inset)
      : textRows(document, finding.quote, STYLES.body, inset);
  const recommendation = [
    space(7),
    ...textRows(document, "RECOMMENDATION", { ...STYLES.label, colour }, inset),
    space(1),
    ...textRows(document, finding.recommendation, STYLES.body, inset, PADDING),
    space(7),
  ];
  return [
    space(12),
    { height: 12, draw: (y) => rule(document, y) },
    ...beside(
      textRows(document, finding.title, STYLES.title, NUMBER_WIDTH),
      (y) =>
        drawLine(
          document,
          String(number),
          { ...STYLES.title, colour },
          FRAME.left,
          y + 1,
        ),
    ),
    ...textRows(
      document,
      `${finding.documentName}  ·  ${place}`,
      STYLES.hint,
      NUMBER_WIDTH,
    ),
    space(7),
    ...banded(document, quote, {
      indent: NUMBER_WIDTH,
      width: 2,
      colour: colors.hairline,
    }),
    space(8),
    ...banded(document, recommendation, {
      indent: NUMBER_WIDTH,
      width: FRAME.width - NUMBER_WIDTH,
      colour: tint,
    }),
  ];
}

function groupBlocks(document: Document, group: Group): Row[][] {
  const [first = [], ...rest] = group.findings.map((finding, index) =>
    findingRows(document, finding, index + 1),
  );
  // A heading goes with its first finding, so that it never ends a page.
  return [[...headingRows(document, group), ...first], ...rest];
}

function drawFooter(document: Document, number: string): void {
  const y = FRAME.bottom + 30;
  const x = FRAME.left + FRAME.width - widthOf(document, number, STYLES.footer);
  rule(document, y - 8);
  drawLine(document, DISCLAIMER, STYLES.footer, FRAME.left, y);
  drawLine(document, number, STYLES.footer, x, y);
}

export function writeReport(
  check: PrintedCheck,
  findings: Finding[],
): Promise<Uint8Array> {
  const document = createDocument(`Bid check report: ${check.tenderRef}`);
  const groups = categorySchema.options.map((category) => ({
    category,
    findings: findings.filter((finding) => finding.category === category),
  }));

  const pages = paginate([
    tenderRows(document, check),
    [countsRow(document, groups)],
    ...groups.flatMap((group) => groupBlocks(document, group)),
  ]);
  for (const [index, rows] of pages.entries()) {
    document.addPage();
    for (const { row, y } of rows) row.draw?.(y);
    drawFooter(document, `Page ${index + 1} of ${pages.length}`);
    if ((index + 1) % PAGES_BETWEEN_CLEANUPS === 0) forgetShapedWords(document);
  }
  return finish(document);
}
