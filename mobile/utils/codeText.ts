import { CODE_LENGTH } from "@bidcheck/contract";

const HALF = `\\d{${CODE_LENGTH / 2}}`;
const GAP = "[\\s\\u200b-\\u200f\\u2010-\\u2015.-]";
// Best first: a whole code, one in two halves, one spelled out digit by digit.
const SHAPES = [
  `${HALF}${HALF}`,
  `${HALF}${GAP}{1,3}${HALF}`,
  `\\d(?:${GAP}?\\d){${CODE_LENGTH - 1}}`,
].map((shape) => new RegExp(`(?:^|\\D)(${shape})(?!\\d)`));

const digitsOf = (text: string): string => text.replace(/\D/g, "");

/** The code in pasted text, which may be the mail's whole sentence with other numbers in it. */
export function findCode(text: string): string | undefined {
  const plain = text.normalize("NFKC");
  const found = SHAPES.map((shape) => shape.exec(plain)?.[1]).find(Boolean);
  return found && digitsOf(found);
}

/** The entry after the field's text changed. A pasted code replaces what was typed before it. */
export function nextEntry(entry: string, text: string): string {
  const added = text.startsWith(entry) ? text.slice(entry.length) : text;
  return (
    findCode(added) ??
    findCode(text) ??
    digitsOf(text.normalize("NFKC")).slice(0, CODE_LENGTH)
  );
}
