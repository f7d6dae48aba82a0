import type { CitedQuote, QuoteLocation } from "../reader";
import {
  MAX_SUGGESTIONS,
  type NearMiss,
  nearerMiss,
  withNearMiss,
} from "./closest";
import { foldCharacters, quoteParts } from "./comparable";
import { readingOrders } from "./layout";
import { createReading, findQuote, type Reading, wordRange } from "./match";
import { indexOpenings } from "./openings";
import { highlight } from "./page";
import {
  createPages,
  type PageSource,
  type Pages,
  type SearchablePage,
} from "./pages";
import { placesOf } from "./places";
import { CROSSED_BOX, TICKED_BOX } from "./symbols";

interface Search extends CitedQuote {
  parts: string[];
  foundOnPages: number[];
  settled?: QuoteLocation;
  miss?: NearMiss;
  /** A closer miss in text that was only skimmed, and may be hidden. */
  hint?: NearMiss;
}

const DAMAGED = { outcome: "unreadable", reason: "damaged" } as const;
const NOT_RECOGNISED = { ...DAMAGED, reason: "not_recognised" } as const;

function nearerIn(
  reading: Reading,
  page: number,
  parts: string[],
  best: NearMiss | undefined,
): NearMiss | undefined {
  return nearerMiss(best, parts, {
    text: reading,
    page,
    limit: reading.offsets[reading.firstPageWords],
    written: (from, to) =>
      reading.words
        .slice(...wordRange(reading, from, to))
        .map((word) => word.written)
        .join(" "),
  });
}

async function noteNearMiss(
  page: SearchablePage,
  search: Search,
): Promise<void> {
  for await (const reading of page.readings())
    search.miss = nearerIn(reading, page.number, search.parts, search.miss);
}

/** Whether the quote is in text that seems to leave no ink. Recognition gets a second look at such a one. */
function isInHiddenText({ text }: SearchablePage, parts: string[]): boolean {
  if (!text.words.some(({ stored }) => stored)) return false;
  const words = text.words.map((word) =>
    word.stored
      ? { ...word, text: foldCharacters(word.stored), isBlank: false }
      : word,
  );
  return readingOrders(words).some((page) =>
    findQuote(createReading({ page }), parts),
  );
}

/** Undefined when the page can be read and the quote is not on it. */
async function lookOnPage(
  pages: Pages,
  page: SearchablePage,
  search: Search,
): Promise<QuoteLocation | undefined> {
  const { parts, at } = search;
  const point = at && "x" in at ? at : undefined;
  let [place, ...others] = await placesOf(page, parts, point);
  if (!place && page.text.hasTickFields && parts.join().includes(TICKED_BOX)) {
    const crossed = parts.map((part) =>
      part.replaceAll(TICKED_BOX, CROSSED_BOX),
    );
    [place, ...others] = await placesOf(page, crossed, point);
  }
  if (place) {
    const runsOn = place.onNextPage.some((words) => words.length > 0);
    const next = runsOn ? await pages.open(page.number + 1) : null;
    return {
      outcome: "found",
      boxes: place.boxes,
      nextPageBoxes: next ? highlight(place.onNextPage, next.text) : [],
      ...(others.length > 0 && {
        otherPlaces: others.map(({ boxes }) => boxes),
      }),
    };
  }
  await noteNearMiss(page, search);
  const mayBeThere =
    search.miss?.isIncomplete ||
    page.text.hidesText ||
    isInHiddenText(page, parts);
  return mayBeThere ? withNearMiss(NOT_RECOGNISED, search.miss) : undefined;
}

async function lookOnCitedPages(
  pages: Pages,
  pageCount: number,
  searches: Search[],
): Promise<void> {
  let page: SearchablePage | null = null;
  const inPageOrder = searches.toSorted(
    (a, b) => (a.page ?? 0) - (b.page ?? 0),
  );
  for (const search of inPageOrder) {
    if (search.page === null || search.page > pageCount) continue;
    if (page?.number !== search.page) page = await pages.open(search.page);
    search.settled = page ? await lookOnPage(pages, page, search) : DAMAGED;
  }
}

/** Notes which of the quotes a person sees on a page, or what comes closest there. */
async function lookCloser(
  pages: Pages,
  number: number,
  searches: Iterable<Search>,
): Promise<void> {
  const page = await pages.open(number);
  if (!page) return;
  for (const search of searches) {
    const places = await placesOf(page, search.parts);
    if (places.length > 0) search.foundOnPages.push(number);
    else await noteNearMiss(page, search);
  }
}

/** Skims the file, and looks closer only where that finds something. Tells whether any page has text to search. */
async function lookEverywhere(
  pages: Pages,
  pageCount: number,
  searches: Search[],
): Promise<boolean> {
  const candidatesIn = indexOpenings(searches);
  const lost = (): Search[] =>
    searches
      .filter(({ foundOnPages }) => foundOnPages.length === 0)
      .slice(0, MAX_SUGGESTIONS);
  let hasText = false;
  for (let number = 1; number <= pageCount; number++) {
    const page = await pages.skim(number);
    if (!page || page.text.words.length === 0) continue;
    hasText ||= !page.text.hidesText;
    const hits = new Set<Search>();
    let asDrawn: Reading | undefined;
    for await (const reading of page.readings()) {
      asDrawn ??= reading;
      for (const search of candidatesIn(reading))
        if (!hits.has(search) && findQuote(reading, search.parts))
          hits.add(search);
    }
    if (hits.size > 0) await lookCloser(pages, number, hits);
    for (const search of lost()) {
      if (!asDrawn || hits.has(search) || search.page === number) continue;
      search.hint = nearerIn(
        asDrawn,
        number,
        search.parts,
        search.hint ?? search.miss,
      );
    }
  }
  for (const search of lost()) {
    const number = search.hint !== search.miss && search.hint?.closest.page;
    if (number) await lookCloser(pages, number, [search]);
  }
  return hasText;
}

export async function locateQuotes(
  source: PageSource,
  quotes: CitedQuote[],
): Promise<QuoteLocation[]> {
  const { pageCount } = source;
  const pages = createPages(source);
  const searches: Search[] = quotes.map((cited) => ({
    ...cited,
    parts: quoteParts(cited.quote),
    foundOnPages: [],
  }));

  await lookOnCitedPages(pages, pageCount, searches);
  const missing = searches.filter((search) => !search.settled);
  const hasText =
    missing.length > 0 && (await lookEverywhere(pages, pageCount, missing));

  return searches.map(
    ({ page, foundOnPages, settled, miss }): QuoteLocation => {
      if (settled) return settled;
      const isElsewhere = foundOnPages.length > 0;
      const problem = {
        outcome: "problem",
        foundOnPages,
        ...(miss && !isElsewhere && { closest: miss.closest }),
      } as const;
      if (page === null) {
        return hasText
          ? { ...problem, reason: "page_missing" }
          : { outcome: "unreadable", reason: "page_missing" };
      }
      if (page > pageCount) return { ...problem, reason: "page_out_of_range" };
      return { ...problem, reason: isElsewhere ? "wrong_page" : "not_found" };
    },
  );
}
