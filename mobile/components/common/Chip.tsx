import type { ReactElement } from "react";
import { View } from "react-native";
import { TONES, type Tone } from "@/constants/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = "neutral", icon }: Props): ReactElement {
  const { tint, color } = TONES[tone];
  return (
    <View
      className={`max-w-full shrink flex-row items-center gap-1.5 self-start rounded-2xl px-2.5 py-1 ${tint}`}
    >
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="captionStrong" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
