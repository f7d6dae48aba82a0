import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { colors } from "@/constants/theme";

interface Props {
  /** Without one it is hidden from screen readers, for a spinner whose neighbour says it all. */
  label?: string;
  color?: string;
}

/** On iOS, `ActivityIndicator` itself ignores every `aria-` prop. */
export function Spinner({ label, color = colors.muted }: Props): ReactElement {
  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
    >
      <ActivityIndicator color={color} aria-hidden />
    </View>
  );
}
