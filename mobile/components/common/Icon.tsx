// By path: the package's index would bundle every icon set.
import Feather from "@expo/vector-icons/Feather";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { colors, TONES, type Tone } from "@/constants/theme";

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration: the text or the control beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 18,
  color = colors.ink,
}: Props): ReactElement {
  return <Feather name={name} size={size} color={color} aria-hidden />;
});

export function IconTile({
  name,
  tone = "neutral",
}: {
  name: IconName;
  tone?: Tone;
}): ReactElement {
  const { tint, color } = TONES[tone];
  return (
    <View className={`h-9 w-9 items-center justify-center rounded-xl ${tint}`}>
      <Icon name={name} color={color} />
    </View>
  );
}
