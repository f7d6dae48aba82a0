import type { Category, Finding, Report } from "@bidcheck/contract";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { arrange } from "@/services/reports/arrange";
import {
  PLAIN_VIEW,
  type ReportView,
  reportViews,
} from "@/services/reports/view";
import { tickQueue } from "@/services/ticks";
import { isFixed } from "@/services/ticks/overlay";
import { useHeld } from "./useHeld";

export function useReportView(checkId: string): ReportView {
  return useStore(reportViews, (views) => views[checkId] ?? PLAIN_VIEW);
}

/** One tab's findings under a view. The array changes only when its rows do, not with every tick. */
export function useShownFindings(
  findings: readonly Finding[],
  category: Category,
  { search, byDocument, hideFixed }: ReportView,
): Finding[] {
  const arranged = useMemo(
    () => arrange(findings, category, { search, byDocument }),
    [findings, category, search, byDocument],
  );
  const unfixed = useStore(
    tickQueue.changes,
    useShallow((changes) =>
      hideFixed ? arranged.filter((one) => !isFixed(one, changes)) : null,
    ),
  );
  return unfixed ?? arranged;
}

/**
 * The same, but no tick adds or removes a row, whoever made it, until the view, the report's
 * revision or `visit` changes. `reopened` counts the rows that are kept out meanwhile.
 */
export function useSteadyFindings(
  { findings, revision }: Report,
  category: Category,
  view: ReportView,
  visit: unknown,
): { rows: Finding[]; reopened: number } {
  const all = useShownFindings(findings, category, {
    ...view,
    hideFixed: false,
  });
  const open = useShownFindings(findings, category, view);
  // biome-ignore lint/correctness/useExhaustiveDependencies: a new key for a change in any of them
  const resetKey = useMemo(() => ({}), [view, category, revision, visit]);
  const [held] = useHeld(open, view.hideFixed, resetKey);

  const { hideFixed } = view;
  const listed = useMemo(
    () => (hideFixed ? new Set(held.map(({ number }) => number)) : undefined),
    [hideFixed, held],
  );
  const rows = useMemo(
    () => (listed ? all.filter(({ number }) => listed.has(number)) : all),
    [all, listed],
  );
  const reopened = listed && open.filter(({ number }) => !listed.has(number));
  return { rows, reopened: reopened?.length ?? 0 };
}
