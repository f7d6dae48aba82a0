import type { Finding, Report } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { PinnedText } from "@/components/common/PinnedText";
import { Toggle } from "@/components/common/Toggle";
import { strings } from "@/constants/strings";
import { TONES } from "@/constants/theme";
import { useReportView, useShownFindings } from "@/hooks/useReportView";
import { type TickState, useTick } from "@/hooks/useTick";
import { formatMoment } from "@/utils/dates";
import { Stepper } from "./Stepper";

function lastChange({ waitingSince, saved }: TickState): string {
  const { finding, report } = strings;
  if (waitingSince !== undefined) {
    return finding.waitingSince(formatMoment(waitingSince));
  }
  return saved
    ? report.changed(saved, formatMoment(saved.updatedAt))
    : finding.neverChanged;
}

interface Props {
  report: Report;
  finding: Finding;
  onMove: (number: number) => void;
}

export function FindingFooter({
  report: { checkId, findings },
  finding,
  onMove,
}: Props): ReactElement {
  const text = strings.finding;
  const tick = useTick(checkId, finding);
  const view = useReportView(checkId);
  const siblings = useShownFindings(findings, finding.category, {
    ...view,
    // The open finding keeps its place even when a colleague marks it fixed.
    kept: new Set(view.kept).add(finding.id),
  });
  const place = siblings.indexOf(finding) + 1;

  return (
    <>
      <View
        className={`flex-row items-center gap-3 rounded-2xl px-4 py-2 ${TONES[tick.fixed ? "done" : "neutral"].tint}`}
      >
        <View className="flex-1">
          <PinnedText variant="label" tone={tick.fixed ? "done" : "ink"}>
            {text.fixed}
          </PinnedText>
          <PinnedText variant="caption" tone="muted">
            {lastChange(tick)}
          </PinnedText>
        </View>
        <Toggle label={text.fixed} value={tick.fixed} onChange={tick.set} />
      </View>
      {place > 0 && (
        <Stepper
          place={place}
          total={siblings.length}
          labels={{
            previous: text.previous,
            current: text.position(place, siblings.length),
            next: text.next,
          }}
          onMove={(to) => onMove((siblings[to - 1] ?? finding).number)}
        />
      )}
    </>
  );
}
