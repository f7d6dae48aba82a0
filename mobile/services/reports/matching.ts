import type { Words } from "@bidcheck/catalogue";
import { citationsOf, type Finding } from "@bidcheck/contract";
import { holdsAll, searchable, searchWords } from "@/utils/search";
import { placeOf, sourceOf } from "./place";

const WARM_UP_BATCH = 40;
/** "18", "#18", "nr. 18" or "18. Title", once the search has dropped its dots. */
const NUMBERED = /^(?:#|no|nr|br)? ?(\d+)(.*)$/;

interface Folded {
  words: Words;
  text: string;
  /** " page 12 ". It matches only as a whole, or "pa" and "1" would find nearly everything. */
  place: string;
}

// A finding keeps its identity across refetches unless it changed, so most are folded once.
const folded = new WeakMap<Finding, Folded>();

const asPhrase = (parts: string[]): string => ` ${parts.join(" ")} `;

function fold(words: Words, finding: Finding): Folded {
  const known = folded.get(finding);
  if (known?.words === words) return known;
  const cited = citationsOf(finding).flatMap((one) => {
    const { sheet, cell } = one.evidence ?? {};
    const inSheet = cell ? [placeOf(words, one), `${sheet}!${cell}`] : [];
    return [one.quote, one.documentName, ...inSheet];
  });
  const fresh = {
    words,
    text: searchable(finding.title, finding.recommendation, ...cited),
    place: asPhrase(searchWords(placeOf(words, finding))),
  };
  folded.set(finding, fresh);
  return fresh;
}

/** Folds a few findings at a time, so that the first letter of a search need not. Returns the cancel. */
export function prepareSearch(
  words: Words,
  findings: readonly Finding[],
): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const from = (start: number): void => {
    if (start >= findings.length) return;
    timer = setTimeout(() => {
      for (const one of findings.slice(start, start + WARM_UP_BATCH))
        fold(words, one);
      from(start + WARM_UP_BATCH);
    });
  };
  from(0);
  return () => clearTimeout(timer);
}

/** The finding that a search names by its number, alone or with other words of its row. */
export function namedBy(
  words: Words,
  findings: readonly Finding[],
  search: string,
): Finding | undefined {
  const [, number, rest = ""] =
    NUMBERED.exec(searchWords(search).join(" ")) ?? [];
  return findings.find(
    (one) =>
      one.number === Number(number) &&
      holdsAll(searchable(one.title, sourceOf(words, one)), rest.split(" ")),
  );
}

// The list and each tab's count ask about the same search.
const lastSearch = new WeakMap<
  readonly Finding[],
  { words: Words; search: string; matches: readonly Finding[] }
>();

/** The one that the search names, and then those that hold its words, as published. */
export function matching(
  words: Words,
  findings: readonly Finding[],
  search: string,
): readonly Finding[] {
  const last = lastSearch.get(findings);
  if (last?.search === search && last.words === words) return last.matches;
  const typed = searchWords(search);
  const phrase = asPhrase(typed);
  const named = namedBy(words, findings, search);
  const holdsTyped = (one: Finding): boolean => {
    const { text, place } = fold(words, one);
    return holdsAll(
      text,
      phrase.includes(place) ? phrase.replace(place, " ").split(" ") : typed,
    );
  };
  const matches =
    typed.length === 0
      ? findings
      : [
          ...(named ? [named] : []),
          ...findings.filter((one) => one !== named && holdsTyped(one)),
        ];
  lastSearch.set(findings, { words, search, matches });
  return matches;
}
