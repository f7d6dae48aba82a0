import type { Category, Finding } from "@bidcheck/contract";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { arrange } from "@/services/reports/arrange";
import {
  type LastRead,
  lastRead,
  PLAIN_VIEW,
  type ReportView,
  reportViews,
} from "@/services/reports/view";
import { tickQueue } from "@/services/ticks";
import { isFixed } from "@/services/ticks/overlay";
import { useWords } from "./useWords";

export function useReportView(checkId: string): ReportView {
  return useStore(reportViews, (views) => views[checkId] ?? PLAIN_VIEW);
}

export function useLastRead(checkId: string): LastRead | undefined {
  return useStore(lastRead, (all) => all[checkId]);
}

/** One tab's findings under a view. The array changes only when its rows do, not with every tick. */
export function useShownFindings(
  findings: readonly Finding[],
  category: Category,
  { search, byDocument, hideFixed }: ReportView,
): Finding[] {
  const words = useWords();
  const arranged = useMemo(
    () => arrange(words, findings, category, { search, byDocument }),
    [words, findings, category, search, byDocument],
  );
  const unfixed = useStore(
    tickQueue.changes,
    useShallow((changes) =>
      hideFixed ? arranged.filter((one) => !isFixed(one, changes)) : null,
    ),
  );
  return unfixed ?? arranged;
}
