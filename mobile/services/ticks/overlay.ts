import type { Category, Finding, Tick } from "@bidcheck/contract";
import type { Change, Changes } from "./change";

type Tickable = Pick<Finding, "id" | "tick">;

/** The newest value known to be on the server. A report that was loaded late never undoes an answer. */
export function savedTick({ tick }: Tickable, change?: Change): Tick | null {
  const answer = change?.answer;
  if (!answer || !tick) return answer ?? tick;
  return Date.parse(answer.updatedAt) > Date.parse(tick.updatedAt)
    ? answer
    : tick;
}

/** The server's state with the queue laid over it. Everything that shows or counts a tick asks here. */
export function isFixed(finding: Tickable, changes: Changes): boolean {
  const change = changes.get(finding.id);
  if (change && !change.answer) return change.fixed;
  return savedTick(finding, change)?.fixed ?? false;
}

export interface Progress {
  fixed: number;
  total: number;
}

export function progressOf(
  findings: readonly Finding[],
  category: Category,
  changes: Changes,
): Progress {
  const inCategory = findings.filter((one) => one.category === category);
  const fixed = inCategory.filter((one) => isFixed(one, changes));
  return { fixed: fixed.length, total: inCategory.length };
}
