// One finding in the PDF: what the tender requires, what the bid says, and the recommendation.

import type { ServerWords } from "@bidcheck/catalogue/server";
import {
  type Citation,
  changeOf,
  colors,
  type Finding,
  isMarkedByReviewer,
  isQuoteUnchecked,
  type ReferenceKind,
  type WithdrawnFinding,
} from "@bidcheck/contract";
import { banded, beside, type Row, rule, space, textRows } from "./column";
import { FRAME, lookOf, PADDING, STYLES, tintOf } from "./look";
import {
  type Document,
  drawLine,
  type TextStyle,
  widthOf,
} from "./typesetting";

/** Wide enough for four digits. */
const NUMBER_WIDTH = 36;
const INSET = NUMBER_WIDTH + PADDING;
const MARK = { padding: 6, height: 14, gap: 5 };

interface Mark {
  text: string;
  colour: string;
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

export function titleRows(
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
  { terms, print }: ServerWords,
  { documentName: document, page: given, evidence, fileRemoved }: Citation,
): string {
  if (fileRemoved) return terms.removedFile;
  if (evidence?.sheet && evidence.cell)
    return print.inCell({
      document,
      sheet: evidence.sheet,
      cell: evidence.cell,
    });
  const page = given ?? (evidence?.pageCount === 1 ? 1 : null);
  return page === null
    ? print.withoutPage({ document })
    : print.onPage({ document, page });
}

/** Under the title: the finding's marks, then `text`. */
function markRows(
  document: Document,
  words: ServerWords,
  finding: Finding,
  text: string,
): Row[] {
  let indent = NUMBER_WIDTH;
  const marks = marksOf(words, finding).map((mark) => {
    const x = FRAME.left + indent;
    const width = widthOf(document, mark.text, STYLES.mark) + 2 * MARK.padding;
    indent += width + MARK.gap;
    return { ...mark, x, width };
  });
  if (marks.length === 0 && !text) return [];
  return beside(textRows(document, text, STYLES.hint, indent), (y) => {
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
  });
}

function quoteRows(
  document: Document,
  { terms, print }: ServerWords,
  citation: Citation,
): Row[] {
  if (citation.fileRemoved) return [];
  const { quote } = citation;
  const instead = isMarkedByReviewer(citation)
    ? print.markedInApp
    : print.noQuote;
  const rows = textRows(
    document,
    quote ?? instead,
    quote === null ? STYLES.hint : STYLES.body,
    INSET,
  );
  if (isQuoteUnchecked(citation))
    rows.push(
      space(4),
      ...textRows(document, terms.quoteNotChecked, STYLES.warning, INSET),
    );
  return banded(document, rows, {
    indent: NUMBER_WIDTH,
    width: 2,
    colour: colors.hairline,
  });
}

/** Only a finding with references needs headings to tell its citations apart. */
function citationRows(
  document: Document,
  words: ServerWords,
  finding: Finding,
): Row[] {
  const { references } = finding;
  if (references.length === 0)
    return [
      ...markRows(document, words, finding, placeOf(words, finding)),
      space(7),
      ...quoteRows(document, words, finding),
    ];

  const headed = (heading: string, citation: Citation): Row[] => [
    space(7),
    ...textRows(document, heading.toUpperCase(), STYLES.label, NUMBER_WIDTH),
    ...textRows(document, placeOf(words, citation), STYLES.hint, NUMBER_WIDTH),
    space(3),
    ...quoteRows(document, words, citation),
    space(2),
  ];
  const { citations: headings } = words.terms;
  const ofKind = (wanted: ReferenceKind): Row[] =>
    references
      .filter(({ kind }) => kind === wanted)
      .flatMap((one) => headed(headings[wanted], one));
  return [
    ...markRows(document, words, finding, ""),
    ...ofKind("requirement"),
    ...headed(
      finding.quote === null ? words.print.roles.bid : headings.own,
      finding,
    ),
    ...ofKind("also"),
  ];
}

export function findingRows(
  document: Document,
  words: ServerWords,
  finding: Finding,
): Row[] {
  const { terms } = words;
  const { colour, tint } = lookOf(finding.category);
  const recommendation = [
    space(7),
    ...textRows(
      document,
      terms.recommendation.toUpperCase(),
      { ...STYLES.label, colour },
      INSET,
    ),
    space(1),
    ...textRows(document, finding.recommendation, STYLES.body, INSET, PADDING),
    space(7),
  ];
  return [
    space(12),
    { height: 12, draw: (y) => rule(document, y) },
    ...titleRows(document, finding, STYLES.title, colour),
    space(3),
    ...citationRows(document, words, finding),
    space(8),
    ...banded(document, recommendation, {
      indent: NUMBER_WIDTH,
      width: FRAME.width - NUMBER_WIDTH,
      colour: tint,
    }),
  ];
}
