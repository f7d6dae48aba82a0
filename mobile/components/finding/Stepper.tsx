import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { PinnedText } from "@/components/common/PinnedText";
import { Tappable } from "@/components/common/Tappable";
import { colors } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";

export interface Step {
  /** Shown beside the arrow. */
  label?: string;
  spokenLabel: string;
  /** Without it, the button is disabled. */
  onPress?: () => void;
}

/** The same button with and without a label, so that it keeps the keyboard's focus. */
function StepButton({
  side,
  label,
  spokenLabel,
  onPress,
}: Step & { side: "left" | "right" }): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={spokenLabel}
      disabled={!onPress}
      repeats
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-[42%] items-center justify-center rounded-full bg-ink/5 px-2 active:opacity-60 ${side === "left" ? "flex-row" : "flex-row-reverse"}`}
    >
      <Icon
        name={`chevron-${side}`}
        size={20}
        color={onPress ? colors.ink : colors.outline}
      />
      {label ? (
        <PinnedText variant="captionStrong" className="shrink px-1 text-center">
          {label}
        </PinnedText>
      ) : null}
    </Tappable>
  );
}

interface Props {
  /** Counted from 1. */
  place: number;
  total: number;
  labels: { previous: string; current: string; next: string };
  onMove: (place: number) => void;
  /** Makes the current place a button. */
  jump?: { hint: string; onPress: () => void };
  /** Where Previous leads from the first place, and Next from the last. */
  before?: Step;
  after?: Step;
}

export function Stepper({
  place,
  total,
  labels,
  onMove,
  jump,
  before = { spokenLabel: labels.previous },
  after = { spokenLabel: labels.next },
}: Props): ReactElement {
  useAnnouncement(labels.current);
  const to = (next: number, spokenLabel: string): Step => ({
    spokenLabel,
    onPress: () => onMove(next),
  });
  const current = (
    <PinnedText
      variant="smallStrong"
      aria-live="polite"
      className="text-center"
    >
      {labels.current}
    </PinnedText>
  );
  return (
    <View className="shrink grow flex-row items-center gap-1">
      <StepButton
        side="left"
        {...(place > 1 ? to(place - 1, labels.previous) : before)}
      />
      {jump ? (
        <Tappable
          role="button"
          aria-label={`${labels.current}. ${jump.hint}`}
          onPress={jump.onPress}
          className="min-h-11 flex-1 justify-center rounded-2xl border border-hairline px-1 py-0.5 active:opacity-60"
        >
          {current}
        </Tappable>
      ) : (
        <View className="flex-1">{current}</View>
      )}
      <StepButton
        side="right"
        {...(place < total ? to(place + 1, labels.next) : after)}
      />
    </View>
  );
}
