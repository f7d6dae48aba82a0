import type { Report } from "@bidcheck/contract";
import { saveCachedQueries } from "@/services/localData/cachedQueries";
import { tickQueue } from "./index";
import { noteReport } from "./overrides";

/** By check: the changes that were answered before its report was asked for, so the report holds them. */
const answeredBeforeLoad = new Map<string, Set<string>>();

export function beforeReportLoad(checkId: string): void {
  const answered = [...tickQueue.changes.getState().values()].filter(
    (change) => change.checkId === checkId && change.answer,
  );
  answeredBeforeLoad.set(checkId, new Set(answered.map(({ id }) => id)));
}

/** An answered change leaves the queue once a report that holds it is on disk. */
export async function afterReportLoad(report: Report): Promise<void> {
  noteReport(report, tickQueue.changes.getState());
  const ids = answeredBeforeLoad.get(report.checkId);
  answeredBeforeLoad.delete(report.checkId);
  if (!ids?.size) return;
  await saveCachedQueries();
  await tickQueue.remove(({ id }) => ids.has(id)).catch(() => {});
}
