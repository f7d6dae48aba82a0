import { type Check, isOver, sortByDeadline } from "@bidcheck/contract";
import { holdsAll, searchable, searchWords } from "./search";

/** Above this many checks the list offers a search and folds the past ones. */
export const SHORT_LIST = 8;

/** The key of the heading over the passed and refunded checks. A check's key is its id. */
export const PAST = "past";

const idOf = ({ id }: Check): string => id;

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
): string[] {
  const sorted = sortByDeadline(checks, now);
  if (checks.length <= SHORT_LIST) return sorted.map(idOf);
  const words = searchWords(search);
  if (words.length > 0) return matchingChecks(sorted, words).map(idOf);

  const current = sorted.filter((check) => !isOver(check, now)).map(idOf);
  const past = sorted.slice(current.length).map(idOf);
  if (past.length === 0) return current;
  return [...current, PAST, ...(unfolded ? past : [])];
}
