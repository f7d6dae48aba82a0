import type { ReactElement } from "react";
import { Platform, Switch } from "react-native";
import { colors } from "@/constants/theme";
import { haptics } from "@/utils/haptics";

// A browser draws a smaller switch than iOS, with a teal knob.
const AS_ON_IOS = Platform.select({
  web: { activeThumbColor: colors.paper, style: { width: 52, height: 28 } },
});

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({
  label,
  value,
  onChange,
  disabled,
}: Props): ReactElement {
  return (
    <Switch
      // On iOS a switch ignores `aria-label`, and aligns itself to the top.
      accessibilityLabel={label}
      style={{ alignSelf: "center" }}
      value={value}
      disabled={disabled}
      hitSlop={8}
      trackColor={{ false: colors.outline, true: colors.done }}
      onValueChange={(next) => {
        haptics.press();
        onChange(next);
      }}
      {...AS_ON_IOS}
    />
  );
}
