// Words in the form that is kept for searching: three long strings, which load far faster than a list would.
import type { Box } from "@bidcheck/contract";
import type { OfficeText } from "@bidcheck/contract/desk/office";
import type { SearchHit } from "@bidcheck/contract/desk/reading";
import { piecesOf } from "../reading/office/pieces";
import { foldCharacters } from "../reading/quotes/comparable";

/** A word on a page, or a paragraph or cell. */
export type Piece = { text: string } & ({ box: Box } | Pick<SearchHit, "at">);

/** Each string has one line for each word. */
export interface WordIndex {
  written: string;
  folded: string;
  /** JSON, on the line of each piece's first word. */
  places: string;
}

export type Hit = Omit<SearchHit, "documentId" | "page">;

const BOX_UNITS = 10_000;
const WORDS_AROUND = 6;
/** A row of dots is one word too. */
const MAX_CHARACTERS_AROUND = 80;

const IN_WORD = "[\\p{L}\\p{N}]";
const BETWEEN_WORDS = "[^\\p{L}\\p{N}]";

function placeOf(piece: Piece): string {
  if (!("box" in piece)) return JSON.stringify(piece.at);
  const { x, y, width, height } = piece.box;
  return JSON.stringify(
    [x, y, width, height].map((share) => Math.round(share * BOX_UNITS)),
  );
}

/** `lead` is the text of the first piece that stands before the hit. */
function readPlaces(lines: string[], lead: string): Pick<Hit, "boxes" | "at"> {
  const places = lines.filter(Boolean).map((line) => JSON.parse(line));
  const [at] = places;
  if ("offset" in at) at.offset += lead.length;
  if (!Array.isArray(at)) return { boxes: [], at };
  return {
    boxes: places
      .map((units: number[]) => units.map((unit) => unit / BOX_UNITS))
      .map(([x = 0, y = 0, width = 0, height = 0]) => ({
        x,
        y,
        width,
        height,
      })),
  };
}

/** It runs in a worker, since a sheet may have a million words. */
export async function indexWords(readings: Piece[][]): Promise<WordIndex[]> {
  return readings.map((pieces) => {
    const words = pieces.flatMap((piece) =>
      (piece.text.match(/\S+/g) ?? []).map((text, position) => ({
        text,
        place: position === 0 ? placeOf(piece) : "",
      })),
    );
    return {
      written: words.map(({ text }) => text).join("\n"),
      folded: words.map(({ text }) => foldCharacters(text)).join("\n"),
      places: words.map(({ place }) => place).join("\n"),
    };
  });
}

export async function indexOfficeText(json: Uint8Array): Promise<WordIndex[]> {
  const text: OfficeText | null = JSON.parse(new TextDecoder().decode(json));
  return indexWords(text ? [piecesOf(text).flat()] : []);
}

/** A word may be hyphenated after any letter. A đ, which folds to dj, is also typed as d. */
function spelt(run: string): string {
  return [...run].join("(?:-\\n)?").replaceAll("d", "dj?");
}

/** Finds neighbouring words that start as those of the query do. Null if it has no letter or digit. */
export function patternOf(query: string): RegExp | null {
  const terms = foldCharacters(query)
    .split(/\s+/)
    .flatMap(
      (term) =>
        term
          .match(new RegExp(`${IN_WORD}+`, "gu"))
          ?.map(spelt)
          .join(`${BETWEEN_WORDS}*`) ?? [],
    );
  if (terms.length === 0) return null;
  // A term that has matched is not tried another way: each "d" before a "j" would double the time.
  const [first, ...rest] = terms
    .map((term, at) => (at ? `(?=(${term}))\\${at}` : term))
    .join(`${IN_WORD}*${BETWEEN_WORDS}+`);
  // Looking behind only after the first letter has matched is several times faster.
  return new RegExp(`${first}(?<!${IN_WORD}.)${rest.join("")}`, "gu");
}

export function hitsIn(index: WordIndex, pattern: RegExp, most: number): Hit[] {
  const { folded } = index;
  const ranges: [from: number, to: number][] = [];
  let word = 0;
  let wordEnd = folded.indexOf("\n");
  function wordAt(offset: number): number {
    for (; wordEnd >= 0 && wordEnd < offset; word++)
      wordEnd = folded.indexOf("\n", wordEnd + 1);
    return word;
  }
  for (const { index: start, 0: found } of folded.matchAll(pattern)) {
    if (ranges.length >= most) break;
    const from = wordAt(start);
    if (from !== ranges.at(-1)?.[0])
      ranges.push([from, wordAt(start + found.length) + 1]);
  }
  if (ranges.length === 0) return [];

  const written = index.written.split("\n");
  const places = index.places.split("\n");
  return ranges.map(([from, to]) => {
    const leadFrom = (first: number): string =>
      [...written.slice(Math.max(0, first), from), ""].join(" ");
    const before = leadFrom(from - WORDS_AROUND).slice(-MAX_CHARACTERS_AROUND);
    const found = written.slice(from, to).join(" ");
    const after = ["", ...written.slice(to, to + WORDS_AROUND)]
      .join(" ")
      .slice(0, MAX_CHARACTERS_AROUND);
    let piece = from;
    while (places[piece] === "") piece--;
    return {
      text: before + found + after,
      marked: { start: before.length, end: before.length + found.length },
      ...readPlaces(places.slice(piece, to), leadFrom(piece)),
    };
  });
}
