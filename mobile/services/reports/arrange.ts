import type { Words } from "@bidcheck/catalogue";
import { type Category, type Finding, foldText } from "@bidcheck/contract";
import { matching } from "./matching";

/** Set off by a space, which sorts first, so that "Anexa 2.pdf" comes before "Anexa 2.1.pdf". */
const EXTENSION = /\.([a-z]+)$/;

const documentKeys = new WeakMap<Finding, string>();

/** Sorts "Anexa 2" before "Anexa 11". */
export function documentKey(finding: Finding): string {
  const known = documentKeys.get(finding);
  if (known !== undefined) return known;
  const key = foldText(finding.documentName)
    .replace(/\d+/g, (digits) => digits.padStart(12, "0"))
    .replace(EXTENSION, " $1");
  documentKeys.set(finding, key);
  return key;
}

export function inSameDocument(a: Finding, b: Finding): boolean {
  return documentKey(a) === documentKey(b);
}

function byDocumentAndPage(a: Finding, b: Finding): number {
  if (!inSameDocument(a, b)) return documentKey(a) < documentKey(b) ? -1 : 1;
  const last = Number.MAX_SAFE_INTEGER;
  return (a.page ?? last) - (b.page ?? last) || a.order - b.order;
}

/** One tab's findings that match the search: the one of that number first and then as published, or by document and page. */
export function arrange(
  words: Words,
  findings: readonly Finding[],
  category: Category,
  { search, byDocument }: { search: string; byDocument: boolean },
): Finding[] {
  const matches = matching(words, findings, search).filter(
    (one) => one.category === category,
  );
  return byDocument ? matches.sort(byDocumentAndPage) : matches;
}
