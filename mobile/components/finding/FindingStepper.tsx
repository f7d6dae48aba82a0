import { categorySchema, type Finding, type Report } from "@bidcheck/contract";
import { type ReactElement, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useReportView } from "@/hooks/useReportView";
import { useWords } from "@/hooks/useWords";
import { arrange } from "@/services/reports/arrange";
import { tickQueue } from "@/services/ticks";
import { isFixed } from "@/services/ticks/overlay";
import { type Step, Stepper } from "./Stepper";

/** What Previous and Next walk, tab after tab. A finding seen on the way stays in it when it is ticked. */
function useWalk({ checkId, findings }: Report, finding: Finding): Finding[] {
  const [seen, setSeen] = useState<ReadonlySet<number>>(new Set());
  if (!seen.has(finding.number)) setSeen(new Set(seen).add(finding.number));
  const words = useWords();
  const view = useReportView(checkId);
  const all = useMemo(
    () =>
      categorySchema.options.flatMap((tab) =>
        arrange(words, findings, tab, view),
      ),
    [words, findings, view],
  );
  return useStore(
    tickQueue.changes,
    useShallow((changes) =>
      view.hideFixed
        ? all.filter((one) => seen.has(one.number) || !isFixed(one, changes))
        : all,
    ),
  );
}

interface Props {
  report: Report;
  finding: Finding;
  onMove: (to: Finding) => void;
}

export function FindingStepper({
  report,
  finding,
  onMove,
}: Props): ReactElement | null {
  const { finding: text, terms } = useWords();
  const walk = useWalk(report, finding);
  const at = walk.indexOf(finding);
  if (at < 0) return null;

  const onTab = walk.filter(({ category }) => category === finding.category);
  const place = onTab.indexOf(finding) + 1;
  const across = (to: Finding, way: "previousTab" | "nextTab"): Step => {
    const tab = terms.categories[to.category].name;
    return {
      label: tab,
      spokenLabel: text[way]({ tab }),
      onPress: () => onMove(to),
    };
  };
  const [previous, next] = [walk[at - 1], walk[at + 1]];
  return (
    <Stepper
      place={place}
      total={onTab.length}
      labels={{
        previous: text.previous,
        current: text.position({ place, total: onTab.length }),
        next: text.next,
      }}
      onMove={(to) => onMove(onTab[to - 1] ?? finding)}
      before={previous && across(previous, "previousTab")}
      after={next && across(next, "nextTab")}
    />
  );
}
