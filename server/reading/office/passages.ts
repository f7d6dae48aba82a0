// Quotes in text that has no pages. Folding and matching are those of a PDF.
import type { Excerpt, QuoteAt } from "@bidcheck/contract";
import { LRUCache } from "lru-cache";
import {
  type Comparable,
  foldCharacters,
  toComparable,
} from "../quotes/comparable";
import { wordRange } from "../quotes/match";
import { allowance } from "./package";

const MAX_PASSAGE_CHARACTERS = 3_000_000;
const WORD = /[^\s|]+/g;
const LINE_END = /[^\S\n]*\n/y;
const ONE_SPACE = /^[ \u00a0\u2009\u202f][^\s|]/;

/** The characters of one of a passage's texts that a quote covers. */
export interface Mark {
  text: number;
  start: number;
  end: number;
}

export interface QuotePlace {
  address?: { sheet: string; cell: string };
  /** 0 at that very place, and for a place in another kind of file. */
  distanceFrom(at: QuoteAt): number;
  excerpt(): Excerpt;
}

/** A quote must lie within one passage. */
export interface Passage {
  /** Paragraphs or cells, in reading order. */
  texts: string[];
  /** Those of them that end a line. */
  lineEnds?: Set<number>;
  /** Another way to read the passage before it. Nothing is suggested from it. */
  isVariant?: boolean;
  /** Null where it is in doubt that a reader sees these words. */
  describe(marks: Mark[]): QuotePlace | null;
}

/** A story or a sheet at a time. */
export type Passages = AsyncIterable<Iterable<Passage>> | Passage[][];

export interface FoldedPassage extends Passage {
  text: Comparable;
  /** The whole words between two positions of the folded text. */
  marksOf(range: [number, number]): Mark[];
}

interface FoldedText {
  folded: string;
  words: Mark[];
  /** Where each word starts in `folded`. */
  offsets: number[];
}

/** Anything but one space parts two numbers, as the gap between cells does on a page. Lines tell a tick box's label. */
function gapAt(content: string, at: number): string {
  if (ONE_SPACE.test(content.slice(at, at + 2))) return " ";
  LINE_END.lastIndex = at;
  return LINE_END.test(content) ? "\t\n" : "\t";
}

function fold(
  { texts, lineEnds }: Passage,
  foldWord: (word: string) => string,
): FoldedText {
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
      folded += foldWord(word) + gapAt(content, end);
    }
    if (lineEnds?.has(text)) folded += "\n";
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

export async function* foldAll(
  passages: Passages,
): AsyncGenerator<FoldedPassage> {
  // Most words recur, and folding them is a third of the work.
  const recent = new LRUCache<string, string>({
    max: 20_000,
    memoMethod: (word) => foldCharacters(word),
  });
  for await (const batch of passages)
    for (const passage of batch) {
      const { folded, words, offsets } = fold(passage, (word) =>
        recent.memo(word),
      );
      yield {
        ...passage,
        text: toComparable(folded),
        marksOf: ([start, end]) =>
          joined(words.slice(...wordRange({ offsets }, start, end))),
      };
    }
}
