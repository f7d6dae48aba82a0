import type { ReactElement } from "react";
import { View } from "react-native";
import { TONES, type Tone } from "@/constants/theme";

interface Props {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({
  value,
  label,
  tone = "done",
}: Props): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-hairline"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: TONES[tone].color }}
      />
    </View>
  );
}
