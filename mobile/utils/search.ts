import { foldText } from "@bidcheck/contract";

const DASHES = /[\u2010-\u2015\u2212]/g;
const SPACED_RANGE = /(\d) ?- ?(?=\d)/g;
const SPACED_INITIAL = /\b([a-z])\. (?=[a-z]\.)/g;
/** Dots, commas, quotation marks of any kind, and characters that do not show. */
const IGNORED = /[.·,"'`«»‹›\u2018-\u201f\u00ad\u200b-\u200d\ufeff]/g;

/** Far looser than `foldText` alone, by which the server decides whether a quote is true. */
function loosen(text: string): string {
  return foldText(text)
    .replace(DASHES, "-")
    .replace(SPACED_RANGE, "$1-")
    .replace(SPACED_INITIAL, "$1")
    .replace(IGNORED, "");
}

/** Đ is typed as "dj" or as "d". */
const withPlainD = (text: string): string => text.replaceAll("dj", "d");

/** The texts in the form that `holdsAll` looks through. Worth keeping between keys. */
export function searchable(...texts: (string | null | undefined)[]): string {
  const text = loosen(texts.join("\n"));
  // Both spellings, so that "jav" still finds "odjava".
  return text.includes("dj") ? `${text}\n${withPlainD(text)}` : text;
}

export function searchWords(typed: string): string[] {
  return withPlainD(loosen(typed)).split(/\s+/).filter(Boolean);
}

export function holdsAll(text: string, words: readonly string[]): boolean {
  return words.every((word) => text.includes(word));
}
