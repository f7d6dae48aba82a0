import {
  type Category,
  categorySchema,
  type Finding,
  type Report,
} from "@bidcheck/contract";
import { tickQueue } from "@/services/ticks";
import { isFixed } from "@/services/ticks/overlay";
import { arrange } from "./arrange";
import { PLAIN_VIEW, reportViews } from "./view";

/** What the report's filter lets through on one tab at this moment. */
export function shownOn(
  { checkId, findings }: Report,
  category: Category,
): Finding[] {
  const view = reportViews.getState()[checkId] ?? PLAIN_VIEW;
  const changes = tickQueue.changes.getState();
  return arrange(findings, category, view).filter(
    (finding) => !view.hideFixed || !isFixed(finding, changes),
  );
}

/** The nearest finding that the filter shows on a later tab (1) or an earlier one (-1). */
export function beyondTab(
  report: Report,
  category: Category,
  direction: 1 | -1,
): Finding | undefined {
  const tabs = categorySchema.options;
  const next = tabs[tabs.indexOf(category) + direction];
  if (!next) return undefined;
  const nearest = shownOn(report, next).at(direction === 1 ? 0 : -1);
  return nearest ?? beyondTab(report, next, direction);
}
