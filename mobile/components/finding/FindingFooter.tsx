import type { Words } from "@bidcheck/catalogue";
import type { Finding, Report } from "@bidcheck/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { PinnedText } from "@/components/common/PinnedText";
import { Toggle } from "@/components/common/Toggle";
import { TONES } from "@/constants/theme";
import { useReportView, useShownFindings } from "@/hooks/useReportView";
import { type TickState, useTick } from "@/hooks/useTick";
import { useWords } from "@/hooks/useWords";
import { beyondTab } from "@/services/reports/shown";
import { formatMoment } from "@/utils/dates";
import { Stepper } from "./Stepper";

function lastChange(words: Words, { waitingSince, saved }: TickState): string {
  const { finding, report } = words;
  if (waitingSince !== undefined) {
    return finding.waitingSince({ when: formatMoment(words, waitingSince) });
  }
  return saved
    ? report.changed[saved.fixed ? "fixed" : "notFixed"][saved.source]({
        when: formatMoment(words, saved.updatedAt),
      })
    : finding.neverChanged;
}

export function FixedSwitch({
  checkId,
  finding,
}: {
  checkId: string;
  finding: Finding;
}): ReactElement {
  const words = useWords();
  const tick = useTick(checkId, finding);
  return (
    <View
      className={`flex-row items-center gap-3 rounded-2xl px-4 py-2 ${TONES[tick.fixed ? "done" : "neutral"].tint}`}
    >
      <View className="flex-1">
        <PinnedText variant="label" tone={tick.fixed ? "done" : "ink"}>
          {words.terms.fixed}
        </PinnedText>
        <PinnedText variant="caption" tone="muted">
          {lastChange(words, tick)}
        </PinnedText>
      </View>
      <Toggle
        label={words.terms.fixed}
        value={tick.fixed}
        onChange={tick.set}
      />
    </View>
  );
}

/** The list that Previous and Next walk. A finding seen on the way stays in it when it is ticked. */
function useSiblings(
  { checkId, findings }: Report,
  finding: Finding,
): Finding[] {
  const [seen, setSeen] = useState<ReadonlySet<number>>(new Set());
  if (!seen.has(finding.number)) setSeen(new Set(seen).add(finding.number));
  const view = useReportView(checkId);
  const all = useShownFindings(findings, finding.category, {
    ...view,
    hideFixed: false,
  });
  const shown = new Set(useShownFindings(findings, finding.category, view));
  return all.filter((one) => shown.has(one) || seen.has(one.number));
}

interface Props {
  report: Report;
  finding: Finding;
  onMove: (to: Finding) => void;
}

export function FindingFooter({
  report,
  finding,
  onMove,
}: Props): ReactElement {
  const { finding: text, terms } = useWords();
  const siblings = useSiblings(report, finding);
  const place = siblings.indexOf(finding) + 1;
  const beyond = beyondTab(report, finding.category, 1);
  const tab = beyond && terms.categories[beyond.category].name;
  return (
    <>
      <FixedSwitch checkId={report.checkId} finding={finding} />
      {place > 0 && (
        <Stepper
          place={place}
          total={siblings.length}
          labels={{
            previous: text.previous,
            current: text.position({ place, total: siblings.length }),
            next: text.next,
          }}
          onMove={(to) => onMove(siblings[to - 1] ?? finding)}
          onward={
            tab
              ? {
                  label: tab,
                  spokenLabel: text.nextTab({ tab }),
                  onPress: () => onMove(beyond),
                }
              : undefined
          }
        />
      )}
    </>
  );
}
