import { CODE_LENGTH } from "@bidcheck/contract";

const HALF = `\\d{${CODE_LENGTH / 2}}`;
const GAP = "[\\s\\u200b-\\u200f\\u2010-\\u2015.-]";
// Best first: a whole code, one in two halves, one spelled out digit by digit.
const SHAPES = [
  `${HALF}${HALF}`,
  `${HALF}${GAP}{1,3}${HALF}`,
  `\\d(?:${GAP}?\\d){${CODE_LENGTH - 1}}`,
].map((shape) => new RegExp(`(?:^|\\D)(${shape})(?!\\d)`));

const digitsOf = (text: string): string =>
  text.normalize("NFKC").replace(/\D/g, "");

/** The code in pasted text, which may be the mail's whole sentence with other numbers in it. */
export function findCode(text: string): string | undefined {
  const plain = text.normalize("NFKC");
  const found = SHAPES.map((shape) => shape.exec(plain)?.[1]).find(Boolean);
  return found && digitsOf(found);
}

/** What was put into `entry` to make `text`, wherever the caret stood. */
function insertion(entry: string, text: string): string | undefined {
  for (let caret = entry.length; caret >= 0; caret--) {
    const [before, after] = [entry.slice(0, caret), entry.slice(caret)];
    if (text.startsWith(before) && text.endsWith(after)) {
      return text.slice(caret, text.length - after.length);
    }
  }
  return undefined;
}

/**
 * The entry after the field's text changed. The real caret is unseen, so keys act on the last box
 * wherever it stands. A pasted code replaces what was typed before it. Other long text changes
 * nothing: six of its digits would be submitted, and cost a try.
 */
export function nextEntry(entry: string, text: string): string {
  if (text.length === entry.length - 1 && insertion(text, entry)) {
    return entry.slice(0, -1);
  }
  const added = insertion(entry, text);
  const typed = digitsOf(added === undefined ? text : entry + added);
  return (
    findCode(added ?? text) ?? (typed.length <= CODE_LENGTH ? typed : entry)
  );
}
