import {
  MAX_SUGGESTIONS,
  type NearMiss,
  nearerMiss,
  withNearMiss,
} from "../quotes/closest";
import { type Comparable, quoteParts } from "../quotes/comparable";
import { findRanges } from "../quotes/match";
import { indexOpenings } from "../quotes/openings";
import { UNREAD } from "../quotes/symbols";
import type { PlacedQuote, QuoteLocation } from "../reader";
import {
  type FoldedPassage,
  foldAll,
  type Passages,
  type QuotePlace,
} from "./passages";

export interface Search extends Pick<PlacedQuote, "at"> {
  parts: string[];
  place?: QuotePlace;
  /** Of `place` from `at`. */
  distance: number;
  /** It was found where some readers see something else. */
  isDoubtful?: boolean;
  miss?: NearMiss;
}

/** Only a quote that stands there, cut out of what it belongs to, comes closer than this. */
const NO_ERROR: NearMiss = { errors: 0, closest: { page: null, text: "" } };

function* occurrences(
  text: Comparable,
  parts: string[],
): Generator<[number, number][]> {
  // They may overlap, as in a row of equal cells.
  for (
    let match = findRanges(text, parts);
    match;
    match = findRanges(text, parts, (match.starts[0] ?? 0) + 1)
  )
    yield match.ranges;
}

function noteMiss(
  search: Search,
  passage: FoldedPassage,
  toBeat = search.miss,
): void {
  let isSeen = true;
  const miss = nearerMiss(toBeat, search.parts, {
    text: passage.text,
    page: null,
    written(from, to) {
      const marks = passage.marksOf([from, to]);
      isSeen &&= passage.describe(marks) !== null;
      return marks
        .map(({ text, start, end }) => passage.texts[text]?.slice(start, end))
        .join(" ");
    },
  });
  if (isSeen && miss !== toBeat) search.miss = miss;
}

function lookIn(passage: FoldedPassage, search: Search): void {
  for (const ranges of occurrences(passage.text, search.parts)) {
    const place = passage.describe(ranges.flatMap(passage.marksOf));
    search.isDoubtful ||= !place;
    if (!place) continue;
    const distance = search.at ? place.distanceFrom(search.at) : 0;
    if (distance < search.distance) Object.assign(search, { place, distance });
    if (distance === 0) return;
  }
  if (!search.place) noteMiss(search, passage, search.miss ?? NO_ERROR);
}

/** Each quote's place nearest to its `at`, or else its first, in one pass that ends when all are settled. */
export async function findInPassages(
  passages: Passages,
  quotes: PlacedQuote[],
): Promise<Search[]> {
  const searches = quotes.map(
    ({ quote, at }): Search => ({
      at,
      parts: quoteParts(quote.replaceAll("|", " ")),
      distance: Infinity,
    }),
  );
  const candidatesIn = indexOpenings(searches);
  const unsettled = new Set(searches);
  for await (const passage of foldAll(passages)) {
    for (const search of candidatesIn(passage.text)) {
      if (unsettled.has(search)) lookIn(passage, search);
      if (search.distance === 0) unsettled.delete(search);
    }
    if (unsettled.size === 0) break;
  }
  return searches;
}

/** If a quote is missing, the file is read once more for what comes closest. */
export async function locateInPassages(
  read: () => Passages,
  quotes: PlacedQuote[],
): Promise<QuoteLocation[]> {
  const searches = await findInPassages(read(), quotes);
  const missing = searches
    .filter(({ place }) => !place)
    .slice(0, MAX_SUGGESTIONS);
  // A file of pictures alone is a scan.
  let hasText = false;
  let hasUnread = false;
  for await (const passage of missing.length > 0 ? foldAll(read()) : []) {
    hasText = true;
    hasUnread ||= passage.text.key.includes(UNREAD);
    for (const search of missing) noteMiss(search, passage);
  }
  return searches.map(({ place, isDoubtful, miss }) => {
    if (place)
      return {
        outcome: "found",
        boxes: [],
        nextPageBoxes: [],
        ...place.address,
      };
    return withNearMiss(
      isDoubtful || hasUnread || !hasText
        ? { outcome: "unreadable", reason: "not_recognised" }
        : { outcome: "problem", reason: "not_found", foundOnPages: [] },
      miss,
    );
  });
}
