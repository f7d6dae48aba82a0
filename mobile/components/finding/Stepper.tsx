import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { PinnedText } from "@/components/common/PinnedText";
import { colors } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";

interface Props {
  /** Counted from 1. */
  place: number;
  total: number;
  labels: { previous: string; current: string; next: string };
  onMove: (place: number) => void;
  /** Makes the current place a button. */
  jump?: { hint: string; onPress: () => void };
  /** Where Next leads from the last place. */
  onward?: { label: string; spokenLabel: string; onPress: () => void };
}

export function Stepper({
  place,
  total,
  labels,
  onMove,
  jump,
  onward,
}: Props): ReactElement {
  useAnnouncement(labels.current);
  const beyond = place >= total ? onward : undefined;
  const stuck = place >= total && !beyond;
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
      <IconButton
        icon="chevron-left"
        variant="round"
        label={labels.previous}
        disabled={place <= 1}
        onPress={() => onMove(place - 1)}
      />
      {jump ? (
        <Pressable
          role="button"
          aria-label={`${labels.current}. ${jump.hint}`}
          onPress={jump.onPress}
          className="min-h-11 flex-1 justify-center rounded-2xl border border-hairline px-1 py-0.5 active:opacity-60"
        >
          {current}
        </Pressable>
      ) : (
        <View className="flex-1">{current}</View>
      )}
      {/* One button for both, so that it keeps the keyboard's focus. */}
      <Pressable
        role="button"
        aria-label={beyond?.spokenLabel ?? labels.next}
        disabled={stuck}
        onPress={beyond?.onPress ?? (() => onMove(place + 1))}
        className="h-11 min-w-11 flex-row items-center justify-center rounded-full bg-ink/5 px-3 active:opacity-60"
      >
        {beyond && (
          <PinnedText variant="smallStrong" className="px-1">
            {beyond.label}
          </PinnedText>
        )}
        <Icon
          name="chevron-right"
          size={20}
          color={stuck ? colors.outline : colors.ink}
        />
      </Pressable>
    </View>
  );
}
