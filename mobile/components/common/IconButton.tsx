import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { colors } from "@/constants/theme";
import { LIFT } from "./Card";
import { Icon, type IconName } from "./Icon";

const LOOKS = {
  tile: "rounded-xl bg-paper",
  round: "rounded-full bg-ink/5",
  bare: "rounded-full",
};

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "tile",
  disabled = false,
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${LOOKS[variant]}`}
      style={variant === "tile" ? LIFT : undefined}
    >
      <Icon
        name={icon}
        size={20}
        color={disabled ? colors.outline : colors.ink}
      />
    </Pressable>
  );
}
