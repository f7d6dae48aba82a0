export const MAX_COLUMN = 16_384;

/** "B7" is column 2 of row 7. What is left out is 0. */
export function parseAddress(address = ""): { column: number; row: number } {
  const [, letters = "", digits = ""] =
    /^\$?([A-Z]{0,3})\$?(\d{0,9})/i.exec(address) ?? [];
  let column = 0;
  for (const letter of letters) column = column * 26 + parseInt(letter, 36) - 9;
  return { column, row: Number(digits) };
}

export function columnLetters(column: number): string {
  if (column < 1) return "";
  const last = String.fromCharCode(65 + ((column - 1) % 26));
  return columnLetters(Math.floor((column - 1) / 26)) + last;
}

export type Range = Record<"first" | "last", ReturnType<typeof parseAddress>>;

/** "B2:C7", or one cell. */
export function parseRange(range = ""): Range {
  const [first, last = first] = range.split(":");
  return {
    first: parseAddress(first),
    last: parseAddress(last),
  };
}
