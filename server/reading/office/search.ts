import {
  MAX_SUGGESTIONS,
  mayComeNearer,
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
  type Passage,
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

/** Looking for near misses is slow, so it ends there. */
const SUGGESTED_FROM_CHARACTERS = 500_000;
/** Starting to look takes longer than looking through one row, so many are ruled out together. */
const PASSAGES_AT_ONCE = 64;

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
  const miss = nearerMiss(toBeat, search.parts, {
    text: passage.text,
    page: null,
    written(from, to) {
      const marks = passage.marksOf([from, to]);
      return marks
        .map(({ text, start, end }) => passage.texts[text]?.slice(start, end))
        .join(" ");
    },
  });
  if (miss !== toBeat) search.miss = miss;
}

async function noteMisses(
  searches: Search[],
  passages: Passage[],
): Promise<void> {
  for (let start = 0; start < passages.length; start += PASSAGES_AT_ONCE) {
    const some = passages.slice(start, start + PASSAGES_AT_ONCE);
    const folded: FoldedPassage[] = [];
    for await (const passage of foldAll([some])) folded.push(passage);
    const keys = folded.map(({ text }) => text.key).join("");
    for (const search of searches)
      if (mayComeNearer(search.miss, search.parts, keys))
        for (const passage of folded) noteMiss(search, passage);
  }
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
  onRead?: (passage: FoldedPassage) => void,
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
    onRead?.(passage);
    for (const search of candidatesIn(passage.text)) {
      if (unsettled.has(search)) lookIn(passage, search);
      if (search.distance === 0) unsettled.delete(search);
    }
    if (unsettled.size === 0) break;
  }
  return searches;
}

export async function locateInPassages(
  passages: Passages,
  quotes: PlacedQuote[],
): Promise<QuoteLocation[]> {
  const toSuggestFrom: Passage[] = [];
  let characters = 0;
  let hasUnread = false;
  const searches = await findInPassages(
    passages,
    quotes,
    ({ text, marksOf: _, ...passage }) => {
      if (passage.isVariant) return;
      hasUnread ||= text.key.includes(UNREAD);
      if (characters < SUGGESTED_FROM_CHARACTERS) toSuggestFrom.push(passage);
      characters += text.key.length;
    },
  );
  const missing = searches
    .filter(({ place }) => !place)
    .slice(0, MAX_SUGGESTIONS);
  if (missing.length > 0) await noteMisses(missing, toSuggestFrom);
  // A file of pictures alone is a scan.
  const hidesText = hasUnread || characters === 0;
  return searches.map(({ place, isDoubtful, miss }) => {
    if (place)
      return {
        outcome: "found",
        boxes: [],
        nextPageBoxes: [],
        ...place.address,
      };
    return withNearMiss(
      isDoubtful || hidesText
        ? { outcome: "unreadable", reason: "not_recognised" }
        : { outcome: "problem", reason: "not_found", foundOnPages: [] },
      miss,
    );
  });
}
