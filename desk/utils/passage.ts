import type { Words } from "@bidcheck/catalogue";
import type { Box, QuoteAt } from "@bidcheck/contract";
import type { RecognisedWords } from "@bidcheck/contract/desk/drafts";

/** A place in a document: its words, an area, or both. */
export interface Passage {
  page: number | null;
  quote: string | null;
  at?: QuoteAt;
  area?: Box;
  /** Where its words stand on the page. */
  boxes?: Box[];
  /** On a scan, the words as recognition read them. */
  recognised?: RecognisedWords;
  /** A search found it, so no finding marks it. */
  isHit?: boolean;
}

/** "Oferta.pdf · Page 3", or "Deviz.xlsx · Lot 1, B12". */
export function describePlace(
  { report }: Words,
  {
    documentName,
    page,
    at,
  }: { documentName?: string; page: number | null; at?: QuoteAt | null },
): string {
  const cell = at && "cell" in at && `${at.sheet}, ${at.cell}`;
  return [documentName, page && report.page({ page }), cell]
    .filter(Boolean)
    .join(" · ");
}
