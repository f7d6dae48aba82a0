import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/common/IconButton";
import { PinnedText } from "@/components/common/PinnedText";
import { useAnnouncement } from "@/hooks/useAnnouncement";

interface Props {
  /** Counted from 1. */
  place: number;
  total: number;
  labels: { previous: string; current: string; next: string };
  onMove: (place: number) => void;
}

export function Stepper({ place, total, labels, onMove }: Props): ReactElement {
  useAnnouncement(labels.current);
  return (
    <View className="grow flex-row items-center gap-1">
      <IconButton
        icon="chevron-left"
        variant="round"
        label={labels.previous}
        disabled={place <= 1}
        onPress={() => onMove(place - 1)}
      />
      <PinnedText
        variant="smallStrong"
        aria-live="polite"
        className="flex-1 text-center"
      >
        {labels.current}
      </PinnedText>
      <IconButton
        icon="chevron-right"
        variant="round"
        label={labels.next}
        disabled={place >= total}
        onPress={() => onMove(place + 1)}
      />
    </View>
  );
}
