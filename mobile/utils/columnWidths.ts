import { type ExcerptRow, STROKE } from "@bidcheck/contract";

// In points at the usual text size.
const CHARACTER_WIDTH = 8.6;
const BROAD_LETTER = /[A-ZЂ-Яmwжљмњфш]/g;
const BROAD_LETTER_EXTRA = 3;
const PADDING = 18;
const NARROWEST = 40;
/** A longer text wraps. */
const WIDEST_TEXT = 200;
const WIDEST_WORD = 300;

export function sum(numbers: number[]): number {
  return numbers.reduce((total, one) => total + one, 0);
}

function textWidth(text: string): number {
  const broad = text.match(BROAD_LETTER)?.length ?? 0;
  return text.length * CHARACTER_WIDTH + broad * BROAD_LETTER_EXTRA;
}

function widthOf(texts: string[], limit: number): number {
  const longest = texts.reduce(
    (most, text) => Math.max(most, textWidth(text)),
    0,
  );
  return Math.max(NARROWEST, Math.min(longest + PADDING, limit));
}

/** Fills `room` where that breaks no word or number. `gutter` is for a sheet's row numbers. */
export function layOutColumns(
  rows: ExcerptRow[],
  room: number,
  fontScale: number,
): { gutter: number; widths: number[]; overflows: boolean } {
  const numbers = rows.flatMap(({ number }) => number?.toString() ?? []);
  const gutter =
    numbers.length > 0 ? widthOf(numbers, WIDEST_TEXT) * fontScale : 0;
  const count = Math.max(...rows.map(({ cells }) => cells.length));
  const columns = [...Array(count).keys()].map((column) => {
    const texts = rows.map(({ cells }) =>
      (cells[column] ?? [])
        .map(({ text }) => text.replaceAll(STROKE, ""))
        .join(""),
    );
    const least = widthOf(
      texts.flatMap((text) => text.split(/\s/)),
      WIDEST_WORD,
    );
    const wanted = Math.max(least, widthOf(texts, WIDEST_TEXT));
    return { least: least * fontScale, wanted: wanted * fontScale };
  });
  const space = room - gutter;
  const allLeast = sum(columns.map(({ least }) => least));
  const allWanted = sum(columns.map(({ wanted }) => wanted));
  const share = (space - allLeast) / (allWanted - allLeast);
  // Squeezed further, a description would be a tower of single words.
  const overflows = space < allWanted && share < 0.25;
  const widths = columns.map(({ least, wanted }) => {
    if (overflows) return wanted;
    return space >= allWanted
      ? (wanted * space) / allWanted
      : least + (wanted - least) * share;
  });
  return { gutter, widths, overflows: overflows && room > 0 };
}
