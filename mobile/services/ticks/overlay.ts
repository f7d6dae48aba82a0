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

type Counts = Record<Category, Progress>;

// The tab bar, the summary and the card all ask after each tick.
const lastCounted = new WeakMap<
  readonly Finding[],
  { changes: Changes; counts: Counts }
>();

export function progressOf(
  findings: readonly Finding[],
  changes: Changes,
): Counts {
  const last = lastCounted.get(findings);
  if (last?.changes === changes) return last.counts;
  const counts: Counts = {
    rejection_risk: { fixed: 0, total: 0 },
    to_check: { fixed: 0, total: 0 },
    in_order: { fixed: 0, total: 0 },
  };
  for (const finding of findings) {
    const count = counts[finding.category];
    count.total += 1;
    if (isFixed(finding, changes)) count.fixed += 1;
  }
  lastCounted.set(findings, { changes, counts });
  return counts;
}
