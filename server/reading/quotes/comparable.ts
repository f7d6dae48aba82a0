import { foldText } from "@bidcheck/contract";
import { inOneScript } from "./lookAlikes";
import { evenOutBoxes, hasBox, nameCopiedBoxes, UNREAD } from "./symbols";
import { type Ties, type Token, tieBoxesToLabels } from "./tickLabels";

/** Text reduced to what a quote must get right. */
export interface Comparable extends Ties {
  /** Letters, digits, meaningful signs and the separators between digits. Nothing else. */
  key: string;
  /** The positions in `key` where a match may start, each with its position in the text. */
  starts: Map<number, number>;
  /** Likewise, the positions just past where a match may end. */
  ends: Map<number, number>;
}

// Letters that stand for an apostrophe are left out, like the apostrophe itself.
const TOKEN = /(?:[^\P{L}\u02b0-\u02ff]|\p{N})+|[%‰§<>=+±≤≥÷☐☑☒\ufffd\p{Sc}]/gu;
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2064\ufeff]/g;
const DASH = /[\p{Pd}\u2212\u2043]/gu;
const APOSTROPHE = /[‘’‚‛`´ʼ′]/g;
const RAISED_AFTER_DIGIT = /(?<=\d)(?=\p{No})/gu;
const SPACED_DATE = /\d\d?\.[ \n]?\d\d?\.[ \n]?\d{4}(?!\d)/y;
const TIGHT_SEPARATOR = /^(?:[.,:/'·-]|[/-]\n)$/;
const ROMAN_NUMERAL = /^[ivx]+$/;
/** Accounts write a loss in brackets. A dialling code, a year or a paragraph's number in them is none. */
const BRACKETED_AMOUNT =
  /(?<=\(\s?)(?!(?:0\d*|(?:19|20)\d\d|\d\d?)\s?\))(?:\d{1,3}(?:[., ]\d{3})+|\d+)(?:[.,]\d+)?\s?\)/y;
const CURRENCY_AFTER_BRACKETS =
  /(?<=\(\d\d?\)\s?)(?:(?:lei|ron|euro?|evra|rsd|dinara)\b|\p{Sc})/uy;
const COMPOUND = /(?<=\p{L}-)\p{L}/uy;
const DOTS = /[.…](?: ?[.…])*/g;

/** Evens out the spellings of one character. */
export function foldCharacters(text: string): string {
  if (/^[!-_a-~]*$/.test(text)) return text.toLowerCase();
  // Folding alone would make 10² into 102 and ≠ into =.
  const guarded = inOneScript(evenOutBoxes(text))
    .replace(INVISIBLE, "")
    .replace(APOSTROPHE, "'")
    .replace(RAISED_AFTER_DIGIT, " ")
    .replaceAll("≠", "<>");
  return foldText(guarded)
    .replace(/(?<=\p{L})\u00ad(?=\p{L})/gu, "")
    .replaceAll("\u00ad", "-")
    .replace(/(?<=\p{L})—(?=\p{L})/gu, " - ")
    .replace(DASH, "-")
    .replaceAll("\u2044", "/")
    .replaceAll("×", "x");
}

function isDigit(character: string | undefined): boolean {
  return character !== undefined && character >= "0" && character <= "9";
}

function standsAt(pattern: RegExp, text: string, index: number): boolean {
  pattern.lastIndex = index;
  return pattern.test(text);
}

/** The minus sign or leading decimal point that ends the gap before a digit. */
function signIn(gap: string, previous: string): string {
  // A dash that touches a word is a hyphen, as in T-400.
  const before = /^[<>=≤≥]?$/.test(previous) ? " " : "x";
  return (
    /(?<=[\s(:["„“«])-$|(?<=\s)-?\.$/.exec((before + gap).slice(-3))?.[0] ?? ""
  );
}

/** What stays of the gap between two digits. A space tells 1, 5 from 1,5 and 1 000 from 1000. */
function separatorIn(gap: string): string {
  if (TIGHT_SEPARATOR.test(gap)) return gap.trim();
  const marks = gap.replace(/\.{2,}|(?:\.\s){2,}\.|-{2,}|[^.,:/-]/g, "");
  return marks === "-" || marks === "/" ? marks : `${marks} `;
}

/** Whether the digits on both sides of a gap are one number, as in 10.5, 2/2027 or 1 000. */
function continuesNumber(
  text: string,
  gapStart: number,
  gapEnd: number,
): boolean {
  const gap = text.slice(gapStart, gapEnd);
  if (TIGHT_SEPARATOR.test(gap)) return true;
  const before = text.slice(Math.max(0, gapStart - 5), gapStart);
  const after = text.slice(gapEnd, gapEnd + 7);
  // 48,00 512 and 2 512.750 are two numbers each, and so are most that a line break parts.
  return (
    (gap === " " || (gap === "\n" && after.startsWith("0"))) &&
    /(?<!\d[.,]?)\d{1,3}$/.test(before) &&
    /^\d{3}(?!\d|[.,]\d{3})/.test(after)
  );
}

/** 24. 02. 2027 is spelt 24.02.2027 too. Returns where the date at `index` ends, or 0. */
function endOfDate(text: string, index: number): number {
  return standsAt(SPACED_DATE, text, index) ? SPACED_DATE.lastIndex : 0;
}

/** Takes the output of `foldCharacters`. A tab stands for the gap between table cells. */
export function toComparable(text: string): Comparable {
  const starts = new Map<number, number>();
  const ends = new Map<number, number>();
  const ties: Ties = { joints: new Set(), labels: new Map() };
  const tokens: Token[] | undefined = hasBox(text) ? [] : undefined;
  let key = "";
  let previous = "";
  let previousEnd = 0;
  let dateEnd = 0;

  for (const { 0: token, index } of text.matchAll(TOKEN)) {
    const gap = text.slice(previousEnd, index);
    let sign = "";
    let separator = "";
    let joined = gap === "-\n" && previous !== "";

    if (index < dateEnd) {
      separator = ".";
      joined = true;
    } else if (isDigit(token[0])) {
      dateEnd = endOfDate(text, index);
      sign = signIn(gap, previous);
      if (isDigit(previous.at(-1))) {
        separator = separatorIn(gap.slice(0, gap.length - sign.length));
        joined = continuesNumber(text, previousEnd, index);
      }
      if (standsAt(BRACKETED_AMOUNT, text, index)) sign = "(";
    } else if (
      gap[0] === ")" &&
      standsAt(CURRENCY_AFTER_BRACKETS, text, index)
    ) {
      separator = ")";
    } else if (ROMAN_NUMERAL.test(token) && ROMAN_NUMERAL.test(previous)) {
      // Lots I, II are not lot III.
      separator = gap.replace(/[^,/-]/g, "");
    }

    if (!joined) {
      ends.set(key.length, previousEnd);
      starts.set(key.length + separator.length, index);
    }
    const isOneWord =
      token === UNREAD || previous === UNREAD
        ? previous !== "" && !/\s/.test(gap)
        : gap === "-" && standsAt(COMPOUND, text, index);
    if (isOneWord)
      ties.joints.add(key.length).add(key.length + separator.length);
    tokens?.push({ text: token, at: key.length + separator.length, gap });
    key += separator + sign + token;
    previous = token;
    previousEnd = index + token.length;
  }
  ends.set(key.length, previousEnd);
  if (tokens) tieBoxesToLabels(tokens, ties);
  return { key, starts, ends, ...ties };
}

/** Three dots, perhaps beside a full stop. More are a form's row of dots, which leaves nothing out. */
function isOmission(dots: string): boolean {
  const count = dots.replaceAll("…", "...").replaceAll(" ", "").length;
  return count === 3 || (count === 4 && dots !== "....");
}

/** The keys of a quote's parts, which "…" separates. Empty if it has no letter or digit. */
export function quoteParts(quote: string): string[] {
  return nameCopiedBoxes(quote)
    .replaceAll(UNREAD, "")
    .replace(INVISIBLE, "")
    .replace(/\s+/g, " ")
    .replace(DOTS, (dots) => (isOmission(dots) ? "\n" : dots))
    .split("\n")
    .map((part) => toComparable(foldCharacters(part)).key)
    .filter((key) => key !== "");
}
