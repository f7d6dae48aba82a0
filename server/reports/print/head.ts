// The top of the first page: the tender, the correction and the counts.
import { colors, TENDER_ZONES } from "@bidcheck/contract";
import type { Tender } from "../../checks/tender";
import { banded, beside, type Row, space, textRows } from "./column";
import { FRAME, lookOf, PADDING, STYLES, tintOf } from "./look";
import type { Group, PrintedReport } from "./printed";
import { sentences } from "./sentences";
import { type Document, drawLine, widthOf } from "./typesetting";

const FACT_LABEL_WIDTH = 120;

function wallTime(instant: string, { country }: Tender): string {
  const { zone, city } = TENDER_ZONES[country];
  const format = (options: Intl.DateTimeFormatOptions): string =>
    new Date(instant).toLocaleString("en-GB", { ...options, timeZone: zone });
  return sentences.wallTime(
    format({ weekday: "long" }),
    format({ dateStyle: "long" }),
    format({ timeStyle: "short" }),
    city,
  );
}

export function tenderRows(
  document: Document,
  tender: Tender,
  { publishedAt, madeAt, isDraft }: PrintedReport,
): Row[] {
  const fact = (label: string, value: string, style = STYLES.body): Row[] => [
    ...beside(textRows(document, value, style, FACT_LABEL_WIDTH), (y) =>
      drawLine(document, label, STYLES.hint, FRAME.left, y + 2),
    ),
    space(4),
  ];
  return [
    ...textRows(
      document,
      isDraft ? sentences.draftBrand : sentences.brand,
      STYLES.brand,
    ),
    space(8),
    ...textRows(document, tender.tenderTitle, STYLES.tender),
    space(14),
    ...fact(
      sentences.deadline,
      wallTime(tender.submissionDeadline, tender),
      STYLES.strong,
    ),
    ...fact(sentences.authority, tender.authority),
    ...fact(sentences.tenderRef, tender.tenderRef),
    ...fact(sentences.order, tender.orderRef),
    ...(publishedAt
      ? fact(sentences.published, wallTime(publishedAt, tender))
      : []),
    ...fact(sentences.made, wallTime(madeAt, tender)),
    space(12),
  ];
}

export function correctionRows(
  document: Document,
  tender: Tender,
  { revisedAt, note }: PrintedReport,
): Row[] {
  if (!revisedAt) return [];
  const colour = colors.progress;
  const heading = sentences.corrected(wallTime(revisedAt, tender));
  const rows = [
    space(8),
    ...textRows(
      document,
      heading,
      { ...STYLES.strong, colour },
      PADDING,
      PADDING,
    ),
    ...(note ? textRows(document, note, STYLES.body, PADDING, PADDING) : []),
    space(8),
  ];
  return [
    ...banded(document, rows, {
      indent: 0,
      width: FRAME.width,
      colour: tintOf(colour),
    }),
    space(12),
  ];
}

export function countsRow(document: Document, groups: Group[]): Row {
  const width = (FRAME.width - 2 * PADDING) / groups.length;
  const height = 60;
  return {
    height,
    draw(y) {
      groups.forEach(({ category, findings }, index) => {
        const { name, colour, tint } = lookOf(category);
        const x = FRAME.left + index * (width + PADDING);
        const total = String(findings.length);
        const fixed = findings.filter(({ tick }) => tick?.fixed).length;
        document.roundedRect(x, y, width, height, 10).fill(tint);
        drawLine(document, total, { ...STYLES.count, colour }, x + 14, y + 9);
        if (fixed > 0) {
          const afterTotal = x + 22 + widthOf(document, total, STYLES.count);
          drawLine(
            document,
            sentences.fixedCount(fixed),
            STYLES.hint,
            afterTotal,
            y + 21,
          );
        }
        drawLine(document, name, STYLES.body, x + 14, y + 38);
      });
    },
  };
}
