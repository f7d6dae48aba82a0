// The top of the first page: the tender, the summary, the correction and the counts.

import type { ServerWords } from "@bidcheck/catalogue/server";
import { colors, TENDER_ZONES } from "@bidcheck/contract";
import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";
import type { Tender } from "../../check-record/tender";
import { banded, beside, type Row, space, textRows } from "./column";
import { FRAME, lookOf, PADDING, STYLES, tintOf } from "./look";
import type { Group, PrintedReport } from "./printed";
import {
  type Document,
  drawLine,
  type TextStyle,
  widthOf,
} from "./typesetting";

const LABEL_GAP = 18;

function wallTime(
  { terms, print, dateLocale }: ServerWords,
  instant: string,
  { country }: Tender,
): string {
  const when = format(instant, print.fullTime, {
    in: tz(TENDER_ZONES[country]),
    locale: dateLocale,
  });
  return terms.tenderTime[country]({ when });
}

interface Fact {
  label: string;
  value?: string | null;
  style?: TextStyle;
}

/** Two columns, the first as wide as this language's longest label. */
function factRows(document: Document, facts: Fact[]): Row[] {
  const indent =
    LABEL_GAP +
    Math.max(
      ...facts.map(({ label }) => widthOf(document, label, STYLES.hint)),
    );
  return facts.flatMap(({ label, value, style = STYLES.body }) =>
    !value
      ? []
      : [
          ...beside(textRows(document, value, style, indent), (y) =>
            drawLine(document, label, STYLES.hint, FRAME.left, y + 2),
          ),
          space(4),
        ],
  );
}

function noticeRows(
  document: Document,
  heading: string,
  note: string | null,
  colour: string,
): Row[] {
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

export function tenderRows(
  document: Document,
  words: ServerWords,
  tender: Tender,
  report: PrintedReport,
): Row[] {
  const { terms, print } = words;
  const { publishedAt, madeAt, isDraft, summary } = report;
  const time = (instant: string): string => wallTime(words, instant, tender);
  return [
    ...textRows(
      document,
      isDraft ? print.draftBrand : print.brand,
      STYLES.brand,
    ),
    space(8),
    ...textRows(document, tender.tenderTitle, STYLES.tender),
    space(14),
    ...(summary
      ? noticeRows(document, terms.summary, summary, colors.ink)
      : []),
    ...factRows(document, [
      {
        label: print.deadline,
        value: time(tender.submissionDeadline),
        style: STYLES.strong,
      },
      { label: terms.authority, value: tender.authority },
      { label: terms.tenderRef, value: tender.tenderRef },
      { label: print.order, value: tender.orderRef },
      { label: print.provider, value: report.providerName },
      { label: print.reviewer, value: report.reviewer },
      { label: print.support, value: report.supportEmail },
      { label: print.published, value: publishedAt && time(publishedAt) },
      { label: print.made, value: time(madeAt) },
    ]),
    space(12),
  ];
}

export function correctionRows(
  document: Document,
  words: ServerWords,
  tender: Tender,
  { revisedAt, note }: PrintedReport,
): Row[] {
  if (!revisedAt) return [];
  const heading = words.print.corrected({
    when: wallTime(words, revisedAt, tender),
  });
  return noticeRows(document, heading, note, colors.progress);
}

export function countsRow(
  document: Document,
  { terms, print }: ServerWords,
  groups: Group[],
): Row {
  const width = (FRAME.width - 2 * PADDING) / groups.length;
  const height = 60;
  return {
    height,
    draw(y) {
      groups.forEach(({ category, findings }, index) => {
        const { name } = terms.categories[category];
        const { colour, tint } = lookOf(category);
        const x = FRAME.left + index * (width + PADDING);
        const total = String(findings.length);
        const fixed = findings.filter(({ tick }) => tick?.fixed).length;
        document.roundedRect(x, y, width, height, 10).fill(tint);
        drawLine(document, total, { ...STYLES.count, colour }, x + 14, y + 9);
        if (fixed > 0) {
          const afterTotal = x + 22 + widthOf(document, total, STYLES.count);
          drawLine(
            document,
            print.fixedCount({ count: fixed }),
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
