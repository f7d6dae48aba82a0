import {
  type Category,
  citationsOf,
  type Finding,
  foldText,
} from "@bidcheck/contract";
import { holdsAll, searchable, searchWords } from "@/utils/search";

const WARM_UP_BATCH = 40;
/** Set off by a space, which sorts first, so that "Anexa 2.pdf" comes before "Anexa 2.1.pdf". */
const EXTENSION = /\.([a-z]+)$/;
/** "18", "#18", "nr. 18" or "br. 18", once the search has dropped its dots. */
const A_NUMBER = /^(?:#|no|nr|br)? ?(\d+)$/;

interface Folded {
  text: string;
  /** Sorts "Anexa 2" before "Anexa 11". */
  document: string;
}

// A finding keeps its identity across refetches unless it changed, so most are folded once.
const folded = new WeakMap<Finding, Folded>();

function fold(finding: Finding): Folded {
  const known = folded.get(finding);
  if (known) return known;
  const { title, recommendation, documentName } = finding;
  const cited = citationsOf(finding).flatMap((one) => [
    one.quote,
    one.documentName,
  ]);
  const fresh = {
    text: searchable(title, recommendation, ...cited),
    document: foldText(documentName)
      .replace(/\d+/g, (digits) => digits.padStart(12, "0"))
      .replace(EXTENSION, " $1"),
  };
  folded.set(finding, fresh);
  return fresh;
}

/** Folds a few findings at a time, so that the first letter of a search need not. Returns the cancel. */
export function prepareSearch(findings: readonly Finding[]): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const from = (start: number): void => {
    if (start >= findings.length) return;
    timer = setTimeout(() => {
      findings.slice(start, start + WARM_UP_BATCH).forEach(fold);
      from(start + WARM_UP_BATCH);
    });
  };
  from(0);
  return () => clearTimeout(timer);
}

export const documentKey = (finding: Finding): string => fold(finding).document;

export function inSameDocument(a: Finding, b: Finding): boolean {
  return documentKey(a) === documentKey(b);
}

function byDocumentAndPage(a: Finding, b: Finding): number {
  if (!inSameDocument(a, b)) {
    return fold(a).document < fold(b).document ? -1 : 1;
  }
  const last = Number.MAX_SAFE_INTEGER;
  return (a.page ?? last) - (b.page ?? last) || a.order - b.order;
}

// The list and each tab's count ask about the same search.
const lastSearch = new WeakMap<
  readonly Finding[],
  { search: string; matches: readonly Finding[] }
>();

function matching(
  findings: readonly Finding[],
  search: string,
): readonly Finding[] {
  const last = lastSearch.get(findings);
  if (last?.search === search) return last.matches;
  const words = searchWords(search);
  const number = Number(A_NUMBER.exec(words.join(" "))?.[1]);
  const matches =
    words.length === 0
      ? findings
      : [
          ...findings.filter((one) => one.number === number),
          ...findings.filter(
            (one) => one.number !== number && holdsAll(fold(one).text, words),
          ),
        ];
  lastSearch.set(findings, { search, matches });
  return matches;
}

/** One tab's findings that match the search: the one of that number first and then as published, or by document and page. */
export function arrange(
  findings: readonly Finding[],
  category: Category,
  { search, byDocument }: { search: string; byDocument: boolean },
): Finding[] {
  const matches = matching(findings, search).filter(
    (one) => one.category === category,
  );
  return byDocument ? matches.sort(byDocumentAndPage) : matches;
}
