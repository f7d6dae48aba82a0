import type { Finding, Report, Tick } from "@bidcheck/contract";
import { reportKeys } from "@/constants/queryKeys/reportKeys";
import { queryClient } from "@/services/queryClient";
import { showToast } from "@/services/toast";
import type { TickChange, TickChanges } from "./change";

// Overrides that come this close together are told as one.
const GATHER_MS = 200;
const TITLE_LENGTH = 60;

/** What this launch has changed and the server has accepted, by finding id. */
const ownTicks = new Map<string, Tick>();
/** Ticks that found no finding, by check id. The next report shows whether a correction is why. */
const dropped = new Map<string, Set<string>>();
let untold: { title?: string; winner: Tick }[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

const shortened = (title: string): string =>
  title.length > TITLE_LENGTH
    ? `${title.slice(0, TITLE_LENGTH).trimEnd()}…`
    : title;

function tell(finding: Finding | undefined, winner: Tick): void {
  untold.push({ title: finding?.title, winner });
  clearTimeout(timer);
  timer = setTimeout(() => {
    const [first, ...others] = untold.splice(0);
    showToast(({ report: { overridden, overriddenMany } }) =>
      first?.title && others.length === 0
        ? overridden[first.winner.fixed ? "fixed" : "notFixed"][
            first.winner.source
          ]({ title: shortened(first.title) })
        : overriddenMany({ count: others.length + 1 }),
    );
  }, GATHER_MS);
}

export function noteAnswer(change: TickChange, answer: Tick): void {
  const { checkId, findingId } = change;
  if (answer.fixed === change.fixed) {
    ownTicks.set(findingId, answer);
    return;
  }
  ownTicks.delete(findingId);
  const report = queryClient.getQueryData<Report>(reportKeys.report(checkId));
  tell(
    report?.findings.find(({ id }) => id === findingId),
    answer,
  );
}

export function noteGone(change: TickChange | undefined): void {
  if (!change?.fixed) return;
  const { checkId, findingId } = change;
  dropped.set(
    checkId,
    (dropped.get(checkId) ?? new Set<string>()).add(findingId),
  );
}

/** Tells the user when a freshly loaded report shows one of their ticks undone elsewhere, or by a correction. */
export function noteReport(
  { checkId, revision, findings }: Report,
  changes: TickChanges,
): void {
  const lost = dropped.get(checkId)?.size;
  dropped.delete(checkId);
  if (lost && revision > 1)
    showToast((words) => words.correction.ticksDropped({ count: lost }));

  for (const finding of findings) {
    const { id, tick } = finding;
    const own = ownTicks.get(id);
    if (!own || !tick || tick.fixed === own.fixed) continue;
    if (Date.parse(tick.updatedAt) <= Date.parse(own.updatedAt)) continue;
    ownTicks.delete(id);
    // A change that is still on its way may be this very value.
    const change = changes.get(id);
    if (!change || change.answer) tell(finding, tick);
  }
}

export function forgetOwnTicks(): void {
  clearTimeout(timer);
  ownTicks.clear();
  dropped.clear();
  untold = [];
}
