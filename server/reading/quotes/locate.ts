import type { CitedQuote, QuoteLocation } from "../reader";
import { quoteParts } from "./comparable";
import { findQuote, type Match, type Reading } from "./match";
import { indexOpenings } from "./openings";
import { highlight } from "./page";
import {
  createPages,
  type PageSource,
  type Pages,
  type SearchablePage,
} from "./pages";
import { CROSSED_BOX, TICKED_BOX } from "./symbols";

interface Search {
  page: number | null;
  parts: string[];
  foundOnPages: number[];
  settled?: QuoteLocation;
}

const DAMAGED: QuoteLocation = { outcome: "unreadable", reason: "damaged" };
const NOT_RECOGNISED: QuoteLocation = { ...DAMAGED, reason: "not_recognised" };

const MAX_OTHER_PLACES = 50;

function laterMatches(
  reading: Reading,
  parts: string[],
  first: Match,
): Match[] {
  const matches: Match[] = [];
  let match = findQuote(reading, parts, first.end);
  while (match && matches.length < MAX_OTHER_PLACES) {
    matches.push(match);
    match = findQuote(reading, parts, match.end);
  }
  return matches;
}

/** Undefined when the page can be read and the quote is not on it. */
async function lookOnPage(
  pages: Pages,
  number: number,
  page: SearchablePage | null,
  parts: string[],
): Promise<QuoteLocation | undefined> {
  if (!page) return DAMAGED;
  for await (const reading of page.readings()) {
    const match = findQuote(reading, parts);
    if (!match) continue;
    const runsOn = match.onNextPage.some((words) => words.length > 0);
    const next = runsOn ? await pages.text(number + 1) : null;
    const otherPlaces = laterMatches(reading, parts, match).map(({ onPage }) =>
      highlight(onPage, page.text),
    );
    return {
      outcome: "found",
      boxes: highlight(match.onPage, page.text),
      nextPageBoxes: next ? highlight(match.onNextPage, next) : [],
      ...(otherPlaces.length > 0 && { otherPlaces }),
    };
  }
  if (page.text.hasTickFields && parts.join().includes(TICKED_BOX)) {
    const crossed = parts.map((part) =>
      part.replaceAll(TICKED_BOX, CROSSED_BOX),
    );
    return lookOnPage(pages, number, page, crossed);
  }
  return page.text.hidesText ? NOT_RECOGNISED : undefined;
}

async function lookOnCitedPages(
  pages: Pages,
  pageCount: number,
  searches: Search[],
): Promise<void> {
  let current: { number: number; page: SearchablePage | null } | undefined;
  const inPageOrder = searches.toSorted(
    (a, b) => (a.page ?? 0) - (b.page ?? 0),
  );
  for (const search of inPageOrder) {
    const number = search.page;
    if (number === null || number > pageCount) continue;
    if (current?.number !== number) {
      current = { number, page: await pages.open(number) };
    }
    search.settled = await lookOnPage(
      pages,
      number,
      current.page,
      search.parts,
    );
  }
}

/** Fills in `foundOnPages`, and tells whether any page has text to search. */
async function lookEverywhere(
  pages: Pages,
  pageCount: number,
  searches: Search[],
): Promise<boolean> {
  const candidatesIn = indexOpenings(searches);
  let hasText = false;
  for (let number = 1; number <= pageCount; number++) {
    const page = await pages.open(number);
    if (!page || page.text.words.length === 0) continue;
    hasText ||= !page.text.hidesText;
    for await (const reading of page.readings()) {
      for (const { parts, foundOnPages } of candidatesIn(reading)) {
        if (foundOnPages.at(-1) !== number && findQuote(reading, parts)) {
          foundOnPages.push(number);
        }
      }
    }
  }
  return hasText;
}

export async function locateQuotes(
  source: PageSource,
  quotes: CitedQuote[],
): Promise<QuoteLocation[]> {
  const { pageCount } = source;
  const pages = createPages(source);
  const searches: Search[] = quotes.map(({ page, quote }) => ({
    page,
    parts: quoteParts(quote),
    foundOnPages: [],
  }));

  await lookOnCitedPages(pages, pageCount, searches);
  const missing = searches.filter((search) => !search.settled);
  const hasText =
    missing.length > 0 && (await lookEverywhere(pages, pageCount, missing));

  return searches.map(({ page, foundOnPages, settled }): QuoteLocation => {
    if (settled) return settled;
    const problem = { outcome: "problem", foundOnPages } as const;
    if (page === null) {
      return hasText
        ? { ...problem, reason: "page_missing" }
        : { outcome: "unreadable", reason: "page_missing" };
    }
    if (page > pageCount) return { ...problem, reason: "page_out_of_range" };
    return {
      ...problem,
      reason: foundOnPages.length > 0 ? "wrong_page" : "not_found",
    };
  });
}
