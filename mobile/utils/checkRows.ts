import { type Check, isOver, sortByDeadline } from "@bidcheck/contract";
import { holdsAll, searchable, searchWords } from "./search";

/** Above this many checks the list offers a search and folds the past ones. */
export const SHORT_LIST = 8;

/** A check, or the heading that stands for this many passed and refunded ones. */
export type CheckRow = Check | { id: "past"; count: number };

const textOf = (check: Check): string =>
  searchable(
    check.tenderTitle,
    check.authority,
    check.tenderRef,
    check.orderRef,
  );

export function matchingChecks(checks: Check[], words: string[]): Check[] {
  if (words.length === 0) return checks;
  return checks.filter((check) => holdsAll(textOf(check), words));
}

export function checkRows(
  checks: readonly Check[],
  now: number,
  { search, unfolded }: { search: string; unfolded: boolean },
): CheckRow[] {
  const sorted = sortByDeadline(checks, now);
  if (checks.length <= SHORT_LIST) return sorted;
  const words = searchWords(search);
  if (words.length > 0) return matchingChecks(sorted, words);

  const current = sorted.filter((check) => !isOver(check, now));
  const past = sorted.slice(current.length);
  if (past.length === 0) return current;
  return [
    ...current,
    { id: "past", count: past.length },
    ...(unfolded ? past : []),
  ];
}
