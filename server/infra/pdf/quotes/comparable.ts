import { foldText } from "@bidcheck/contract";

/** Text reduced to what a quote must get right. */
export interface Comparable {
  /** Letters, digits, meaningful signs and the separators between digits. Nothing else. */
  key: string;
  /** The positions in `key` where a match may start, each with its position in the text. */
  starts: Map<number, number>;
  /** Likewise, the positions just past where a match may end. */
  ends: Map<number, number>;
}

// Letters that stand for an apostrophe are left out, like the apostrophe itself.
const TOKEN = /(?:[^\P{L}\u02b0-\u02ff]|\p{N})+|[%‰§<>=+±≤≥÷\p{Sc}]/gu;
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2064\ufeff]/g;
const DASH = /[\p{Pd}\u2212\u2043]/gu;
const APOSTROPHE = /[‘’‚‛`´ʼ′]/g;
const RAISED_AFTER_DIGIT = /(?<=\d)(?=\p{No})/gu;
const SPACED_DATE = /^\d\d?\. ?\d\d?\. ?\d{4}(?!\d)/;

/** Evens out the spellings of one character. A tab stands for the gap between table cells. */
export function foldCharacters(text: string): string {
  // Folding alone would make 10² into 102 and ≠ into =.
  const guarded = text
    .replace(INVISIBLE, "")
    .replace(APOSTROPHE, "'")
    .replace(RAISED_AFTER_DIGIT, " ")
    .replaceAll("≠", "<>");
  return foldText(guarded)
    .replace(/(?<=\p{L})\u00ad(?=\p{L})/gu, "")
    .replaceAll("\u00ad", "-")
    .replace(DASH, "-")
    .replaceAll("\u2044", "/")
    .replaceAll("×", "x");
}

function isDigit(character: string | undefined): boolean {
  return character !== undefined && character >= "0" && character <= "9";
}

/** The minus sign or leading decimal point that ends a gap before a digit. */
function signIn(gap: string, isFirst: boolean): string {
  const spaced = isFirst ? ` ${gap}` : gap;
  return /(?:(?<=[\s(:[])-|(?<=\s)-?\.)$/.exec(spaced.slice(-3))?.[0] ?? "";
}

/** What stays of the gap between two digits. A space tells 1, 5 from 1,5 and 1 000 from 1000. */
function separatorIn(gap: string): string {
  if (/^[.,:/'·-]$/.test(gap)) return gap;
  const marks = gap.replace(/\.{2,}|-{2,}|[^.,:/-]/g, "");
  return marks === "-" || marks === "/" ? marks : `${marks} `;
}

/** Whether the digits on both sides of a gap are one number, as in 10.5, 2/2027 or 1 000. */
function continuesNumber(before: string, gap: string, after: string): boolean {
  if (/^(?:[.,:/'·-]|-\n)$/.test(gap)) return true;
  if (!/^\d{1,3}$/.test(before) || !/^\d{3}(?!\d)/.test(after)) return false;
  return gap === " " || (gap === "\n" && after.startsWith("0"));
}

/** Takes the output of `foldCharacters`. */
export function toComparable(text: string): Comparable {
  const starts = new Map<number, number>();
  const ends = new Map<number, number>();
  let key = "";
  let previous = "";
  let previousEnd = 0;
  let dateEnd = 0;

  for (const { 0: token, index } of text.matchAll(TOKEN)) {
    let gap = text.slice(previousEnd, index);
    let sign = "";
    let separator = "";
    let joined = gap === "-\n" && previous !== "";

    if (isDigit(token[0])) {
      if (index < dateEnd) gap = ".";
      else
        dateEnd =
          index +
          (SPACED_DATE.exec(text.slice(index, index + 13))?.[0].length ?? 0);
      // After a sign such as = or <, a dash is a minus even without a space.
      sign = signIn(gap, /^[<>=≤≥]?$/.test(previous));
      if (isDigit(previous.at(-1))) {
        separator = separatorIn(gap.slice(0, gap.length - sign.length));
        joined = continuesNumber(previous, gap, token);
      }
    }

    if (!joined) {
      ends.set(key.length, previousEnd);
      starts.set(key.length + separator.length, index);
    }
    key += separator + sign + token;
    previous = token;
    previousEnd = index + token.length;
  }
  ends.set(key.length, previousEnd);
  return { key, starts, ends };
}

/** The keys of a quote's parts, which "…" separates. Empty if it has no letter or digit. */
export function quoteParts(quote: string): string[] {
  return foldCharacters(quote)
    .replace(/\s+/g, " ")
    .split(/\.{3,}|(?:\. ){2,}\./)
    .map((part) => toComparable(part).key)
    .filter((key) => key !== "");
}
