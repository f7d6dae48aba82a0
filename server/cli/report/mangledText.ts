// Text that a spreadsheet program made, and that no reviewer means to send.
import { STROKE } from "@bidcheck/contract";
import { categoryNamed } from "./draft";

/** In any language: #REF!, #DIV/0!, #NUME?, #N/A, LibreOffice's Err:502, and #### for a narrow column. */
const FORMULA_ERROR = /^(?:#[\p{Lu}/_0]+[!?]|#N\/[AD]|#{3,}|Err:\d{3})$/u;

/** Letters that old code pages lack. Saving turns each into "?". */
export const FRAGILE_LETTER = /[șțčćđ\p{Script=Cyrillic}]/iu;
/** Where no question ends: "Garan?ia", "PRE?UL", "?I", "??? ????". */
const LOST =
  /\?\p{Ll}|\p{Lu}\?\p{Lu}(?!\p{Ll})|(?<!\S)\?+\.?\p{L}|^\?\?|\?\? \?/u;
/** Where only a careless one does: "pre? total", "30 ????". */
const PERHAPS_LOST = /\p{L}\?(?:[.,;:]| \p{Ll})| \?\?/u;
const WEB_ADDRESS = /:\/\/|www\.|\.[a-z]{2,4}\/|\?[\w-]+=/i;

function hasLostLetters(text: string, lettersSurvived: boolean): boolean {
  const prose = text.replace(/\S+/g, (word) =>
    WEB_ADDRESS.test(word) ? "" : word,
  );
  return LOST.test(prose) || (!lettersSurvived && PERHAPS_LOST.test(prose));
}

/** Two stray quotation marks in a CSV make one cell of all that lies between them. */
function holdsRows(text: string): boolean {
  const lines = text.split(/[\r\n]/).map((line) => line.split(/[,;\t]/));
  return (
    lines.length > 1 &&
    lines.some((cells) => cells.length > 1 && cells.some(categoryNamed))
  );
}

/** `lettersSurvived` says that the sheet has a fragile letter somewhere. */
export function faultOfText(
  text: string,
  lettersSurvived: boolean,
): string | undefined {
  if (text.includes(STROKE))
    return "Has struck-out text. Delete it, or take the stroke off";
  if (FORMULA_ERROR.test(text)) return `Is the spreadsheet's error ${text}`;
  if (holdsRows(text))
    return "Holds other rows. Look for a stray quotation mark at its start";
  if (hasLostLetters(text, lettersSurvived))
    return 'Has "?" in place of letters. Type them again, and save as XLSX or "CSV UTF-8"';
}
