import { foldText, isOver, sortByDeadline } from "@bidcheck/contract";
import type { ProviderCheck } from "@bidcheck/contract/desk/checks";

const GROUPS = [
  "being_checked",
  "waiting_for_documents",
  "report_ready",
  "over",
] as const;

export interface QueueGroup {
  name: (typeof GROUPS)[number];
  checks: ProviderCheck[];
}

function textOf(check: ProviderCheck): string {
  const { tenderTitle, authority, tenderRef, orderRef, email, takenBy } = check;
  return foldText(
    [tenderTitle, authority, tenderRef, orderRef, email, takenBy?.name].join(
      " ",
    ),
  );
}

/** The checks that hold every searched word. Those that need work come first, each group by deadline. */
export function groupQueue(
  checks: ProviderCheck[],
  search: string,
  now: number,
): QueueGroup[] {
  const words = foldText(search).match(/\S+/g) ?? [];
  const found = sortByDeadline(checks, now).filter((check) =>
    words.every((word) => textOf(check).includes(word)),
  );
  return GROUPS.map((name) => ({
    name,
    checks: found.filter(
      (check) => (isOver(check, now) ? "over" : check.status) === name,
    ),
  })).filter((group) => group.checks.length > 0);
}
