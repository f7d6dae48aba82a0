// The body of the PDF: a section for each category, and one for what was withdrawn.

import type { ServerWords } from "@bidcheck/catalogue/server";
import {
  changeOf,
  colors,
  type Finding,
  isQuoteUnchecked,
  type WithdrawnFinding,
} from "@bidcheck/contract";
import { banded, beside, type Row, rule, space, textRows } from "./column";
import { FRAME, lookOf, PADDING, STYLES, tintOf } from "./look";
import type { Group } from "./printed";
import {
  type Document,
  drawLine,
  type TextStyle,
  widthOf,
} from "./typesetting";

/** Wide enough for four digits. */
const NUMBER_WIDTH = 36;
const MARK = { padding: 6, height: 14, gap: 5 };

interface Mark {
  text: string;
  colour: string;
}

function headingRows(
  document: Document,
  name: string,
  count: number,
  hint: string,
  colour: string,
): Row[] {
  const heading = `${name} (${count})`;
  return [
    space(24),
    ...beside(textRows(document, heading, { ...STYLES.section, colour }), () =>
      document.outline.addItem(heading),
    ),
    ...textRows(document, hint, STYLES.hint),
  ];
}

function marksOf({ terms }: ServerWords, finding: Finding): Mark[] {
  const change = changeOf(finding);
  return [
    ...(change ? [{ text: terms.marks[change], colour: colors.progress }] : []),
    ...(finding.tick?.fixed
      ? [{ text: terms.fixed, colour: colors.done }]
      : []),
  ];
}

function titleRows(
  document: Document,
  { number, title }: WithdrawnFinding,
  style: TextStyle,
  colour: string,
): Row[] {
  return beside(textRows(document, title, style, NUMBER_WIDTH), (y) =>
    drawLine(document, `${number}.`, { ...style, colour }, FRAME.left, y + 1),
  );
}

function placeOf(
  { print }: ServerWords,
  { documentName: document, page, evidence }: Finding,
): string {
  if (evidence?.sheet && evidence.cell)
    return print.inCell({
      document,
      sheet: evidence.sheet,
      cell: evidence.cell,
    });
  return page === null
    ? print.withoutPage({ document })
    : print.onPage({ document, page });
}

/** Under the title: the finding's marks, then where its quote stands. */
function placeRows(
  document: Document,
  words: ServerWords,
  finding: Finding,
): Row[] {
  let indent = NUMBER_WIDTH;
  const marks = marksOf(words, finding).map((mark) => {
    const x = FRAME.left + indent;
    const width = widthOf(document, mark.text, STYLES.mark) + 2 * MARK.padding;
    indent += width + MARK.gap;
    return { ...mark, x, width };
  });
  return beside(
    textRows(document, placeOf(words, finding), STYLES.hint, indent),
    (y) => {
      for (const { text, colour, x, width } of marks) {
        document
          .roundedRect(x, y - 1, width, MARK.height, MARK.height / 2)
          .fill(tintOf(colour));
        drawLine(
          document,
          text,
          { ...STYLES.mark, colour },
          x + MARK.padding,
          y + 1.5,
        );
      }
    },
  );
}

function findingRows(
  document: Document,
  words: ServerWords,
  finding: Finding,
): Row[] {
  const { terms, print } = words;
  const { colour, tint } = lookOf(finding.category);
  const inset = NUMBER_WIDTH + PADDING;
  const quote =
    finding.quote === null
      ? textRows(document, print.noQuote, STYLES.hint, inset)
      : textRows(document, finding.quote, STYLES.body, inset);
  const warning = isQuoteUnchecked(finding)
    ? [
        space(4),
        ...textRows(document, terms.quoteNotChecked, STYLES.warning, inset),
      ]
    : [];
  const recommendation = [
    space(7),
    ...textRows(
      document,
      terms.recommendation.toUpperCase(),
      { ...STYLES.label, colour },
      inset,
    ),
    space(1),
    ...textRows(document, finding.recommendation, STYLES.body, inset, PADDING),
    space(7),
  ];
  return [
    space(12),
    { height: 12, draw: (y) => rule(document, y) },
    ...titleRows(document, finding, STYLES.title, colour),
    space(3),
    ...placeRows(document, words, finding),
    space(7),
    ...banded(document, [...quote, ...warning], {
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

/** A heading goes with its first block, so that it never ends a page. */
function section(heading: Row[], [first = [], ...rest]: Row[][]): Row[][] {
  return [[...heading, ...first], ...rest];
}

export function groupBlocks(
  document: Document,
  words: ServerWords,
  { category, findings }: Group,
): Row[][] {
  const { terms, print } = words;
  const { name } = terms.categories[category];
  const { colour } = lookOf(category);
  const hint = findings.length > 0 ? print.meanings[category] : print.none;
  return section(
    headingRows(document, name, findings.length, hint, colour),
    findings.map((finding) => findingRows(document, words, finding)),
  );
}

export function withdrawnBlocks(
  document: Document,
  { print }: ServerWords,
  withdrawn: WithdrawnFinding[],
): Row[][] {
  if (withdrawn.length === 0) return [];
  return section(
    headingRows(
      document,
      print.withdrawn,
      withdrawn.length,
      print.withdrawnHint,
      colors.muted,
    ),
    withdrawn.map((finding) => [
      space(6),
      ...titleRows(document, finding, STYLES.body, colors.muted),
    ]),
  );
}
