import type { ReactElement } from "react";
import { colors } from "@/constants/theme";
import { LIFT } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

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
  /** See `Tappable`. */
  repeats?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "tile",
  disabled = false,
  repeats,
}: Props): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${LOOKS[variant]}`}
      style={variant === "tile" ? LIFT : undefined}
    >
      <Icon
        name={icon}
        size={20}
        color={disabled ? colors.outline : colors.ink}
      />
    </Tappable>
  );
}
