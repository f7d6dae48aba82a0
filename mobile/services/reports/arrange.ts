import { type Category, type Finding, foldText } from "@bidcheck/contract";

const WARM_UP_BATCH = 40;

interface Folded {
  text: string;
  document: string;
}

// A finding keeps its identity across refetches unless it changed, so most are folded once.
const folded = new WeakMap<Finding, Folded>();

function fold(finding: Finding): Folded {
  const known = folded.get(finding);
  if (known) return known;
  const { title, quote, recommendation, documentName } = finding;
  const document = foldText(documentName);
  const passages = foldText(`${title}\n${quote ?? ""}\n${recommendation}`);
  const fresh = { text: `${passages}\n${document}`, document };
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

export function inSameDocument(a: Finding, b: Finding): boolean {
  return fold(a).document === fold(b).document;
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
  const words = foldText(search).split(/\s+/).filter(Boolean);
  const matches = words.reduce(
    (left, word) => left.filter((one) => fold(one).text.includes(word)),
    findings,
  );
  lastSearch.set(findings, { search, matches });
  return matches;
}

/** One tab's findings that hold every word of the search, as published or by document and page. */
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
