import type { Words } from "@bidcheck/catalogue";
import type { Finding, Report } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Notice } from "@/components/common/Notice";
import { PinnedText } from "@/components/common/PinnedText";
import { Toggle } from "@/components/common/Toggle";
import { TONES } from "@/constants/theme";
import { type TickState, useTick } from "@/hooks/useTick";
import type { UnreadChange } from "@/hooks/useUnreadChange";
import { useWords } from "@/hooks/useWords";
import { formatMoment } from "@/utils/dates";
import { FindingStepper } from "./FindingStepper";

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

/** Advice that changed while it was open may be out of view, so the switch waits until it is read. */
export function FixedSwitch({
  checkId,
  finding,
  change,
}: {
  checkId: string;
  finding: Finding;
  change: UnreadChange;
}): ReactElement {
  const words = useWords();
  const tick = useTick(checkId, finding);
  return (
    <>
      {change.unread && (
        <View className="-mx-4">
          <Notice
            tone="progress"
            icon="edit-2"
            title={words.correction.justChanged}
            action={{
              label: words.correction.readChange,
              onPress: change.read,
            }}
          />
        </View>
      )}
      <View
        className={`flex-row items-center gap-3 rounded-2xl px-4 py-2 ${TONES[tick.fixed ? "done" : "neutral"].tint}`}
      >
        <View className="flex-1">
          <PinnedText variant="label" tone={tick.fixed ? "done" : "ink"}>
            {words.terms.fixed}
          </PinnedText>
          <PinnedText variant="caption" tone="muted">
            {change.unread
              ? words.correction.readFirst
              : lastChange(words, tick)}
          </PinnedText>
        </View>
        <Toggle
          label={words.terms.fixed}
          value={tick.fixed}
          disabled={change.unread}
          onChange={tick.set}
        />
      </View>
    </>
  );
}

interface Props {
  report: Report;
  finding: Finding;
  change: UnreadChange;
  onMove: (to: Finding) => void;
}

export function FindingFooter({
  report,
  finding,
  change,
  onMove,
}: Props): ReactElement {
  return (
    <>
      <FixedSwitch checkId={report.checkId} finding={finding} change={change} />
      <FindingStepper report={report} finding={finding} onMove={onMove} />
    </>
  );
}
