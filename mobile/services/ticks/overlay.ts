import type { Category, Finding, Tick } from "@bidcheck/contract";
import type { TickChange, TickChanges } from "./change";

type Tickable = Pick<Finding, "id" | "tick">;

/** The newest value known to be on the server. A report that was loaded late never undoes an answer. */
export function savedTick(
  { tick }: Tickable,
  change?: TickChange,
): Tick | null {
  const answer = change?.answer;
  if (!answer || !tick) return answer ?? tick;
  return Date.parse(answer.updatedAt) > Date.parse(tick.updatedAt)
    ? answer
    : tick;
}

/** The server's state with the queue laid over it. Everything that shows or counts a tick asks here. */
export function isFixed(finding: Tickable, changes: TickChanges): boolean {
  const change = changes.get(finding.id);
  if (change && !change.answer) return change.fixed;
  return savedTick(finding, change)?.fixed ?? false;
}

export interface Progress {
  fixed: number;
  total: number;
}

interface Tally {
  byId: Map<string, Finding>;
  /** As the report was loaded, before any change. */
  counts: Record<Category, Progress>;
}

const NO_CHANGES: TickChanges = new Map();
const tallies = new WeakMap<readonly Finding[], Tally>();

function tallyOf(findings: readonly Finding[]): Tally {
  const known = tallies.get(findings);
  if (known) return known;
  const tally: Tally = {
    byId: new Map(findings.map((finding) => [finding.id, finding])),
    counts: {
      rejection_risk: { fixed: 0, total: 0 },
      to_check: { fixed: 0, total: 0 },
      in_order: { fixed: 0, total: 0 },
    },
  };
  for (const finding of findings) {
    const count = tally.counts[finding.category];
    count.total += 1;
    count.fixed += Number(isFixed(finding, NO_CHANGES));
  }
  tallies.set(findings, tally);
  return tally;
}

/** Walks the changes, not the report, so that a tick costs the same in a report of any size. */
export function progressOf(
  findings: readonly Finding[],
  category: Category,
  changes: TickChanges,
): Progress {
  const { byId, counts } = tallyOf(findings);
  const progress = { ...counts[category] };
  for (const id of changes.keys()) {
    const finding = byId.get(id);
    if (finding?.category !== category) continue;
    progress.fixed +=
      Number(isFixed(finding, changes)) - Number(isFixed(finding, NO_CHANGES));
  }
  return progress;
}
