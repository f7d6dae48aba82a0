// Quotes in text that has no pages. Folding and matching are those of a PDF.
import type { Excerpt } from "@bidcheck/contract";
import { LRUCache } from "lru-cache";
import { foldCharacters, quoteParts, toComparable } from "../quotes/comparable";
import { findRanges } from "../quotes/match";
import { indexOpenings } from "../quotes/openings";
import { allowance } from "./package";

const MAX_PASSAGE_CHARACTERS = 3_000_000;
const WORD = /[^\s|]+/g;
const ONE_SPACE = /^[ \u00a0\u2009\u202f][^\s|]/;

/** The characters of one of a passage's texts that a quote covers. */
export interface Mark {
  text: number;
  start: number;
  end: number;
}

export interface QuotePlace {
  sheet?: string;
  cell?: string;
  excerpt(): Excerpt;
}

/** A quote must lie within one passage. */
export interface Passage {
  /** Paragraphs or cells, in reading order. */
  texts: string[];
  describe(marks: Mark[]): QuotePlace;
}

interface FoldedText {
  folded: string;
  words: Mark[];
  /** Where each word starts in `folded`. */
  offsets: number[];
}

function fold(texts: string[], foldWord: (word: string) => string): FoldedText {
  const spend = allowance(MAX_PASSAGE_CHARACTERS);
  const words: Mark[] = [];
  const offsets: number[] = [];
  let folded = "";
  texts.forEach((content, text) => {
    spend(content.length);
    for (const { 0: word, index: start } of content.matchAll(WORD)) {
      const end = start + word.length;
      words.push({ text, start, end });
      offsets.push(folded.length);
      // Anything but one space parts two numbers, as the gap between cells does on a page.
      const gap = ONE_SPACE.test(content.slice(end, end + 2)) ? " " : "\t";
      folded += foldWord(word) + gap;
    }
  });
  return { folded, words, offsets };
}

/** One mark for each text that the words lie in. */
function joined(words: Mark[]): Mark[] {
  const marks: Mark[] = [];
  for (const { text, start, end } of words) {
    const last = marks.at(-1);
    if (last?.text === text) last.end = end;
    else marks.push({ text, start, end });
  }
  return marks;
}

/** Each quote's first place, in one pass that ends when all are found. */
export async function findInPassages(
  passages: AsyncIterable<Iterable<Passage>> | Iterable<Passage>[],
  quotes: string[],
): Promise<Map<string, QuotePlace>> {
  const searches = [...new Set(quotes)].map((quote) => ({
    quote,
    parts: quoteParts(quote.replaceAll("|", " ")),
  }));
  const candidatesIn = indexOpenings(searches);
  // Most words recur, and folding them is a third of the work.
  const recent = new LRUCache<string, string>({
    max: 20_000,
    memoMethod: (word) => foldCharacters(word),
  });
  const places = new Map<string, QuotePlace>();
  for await (const batch of passages) {
    for (const { texts, describe } of batch) {
      const { folded, words, offsets } = fold(texts, (word) =>
        recent.memo(word),
      );
      const text = toComparable(folded);
      const wordAt = (offset: number): number =>
        offsets.findLastIndex((start) => start <= offset);
      for (const { quote, parts } of candidatesIn(text)) {
        const match = !places.has(quote) && findRanges(text, parts);
        if (!match) continue;
        const marks = match.ranges.flatMap(([start, end]) =>
          joined(words.slice(wordAt(start), wordAt(end - 1) + 1)),
        );
        places.set(quote, describe(marks));
      }
      if (places.size === searches.length) return places;
    }
  }
  return places;
}
