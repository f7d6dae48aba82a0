import type { ReactElement } from "react";
import { colors } from "@/constants/theme";
import { useWords } from "@/hooks/useWords";
import { haptics } from "@/utils/haptics";
import { spoken } from "@/utils/spokenStates";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const LOOKS = {
  primary: { box: "min-h-14 bg-accent", tone: "paper", color: colors.paper },
  secondary: {
    box: "min-h-14 border border-hairline bg-paper",
    tone: "ink",
    color: colors.ink,
  },
  quiet: { box: "min-h-11", tone: "accent", color: colors["accent-deep"] },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** For screen readers, where the label alone does not say what it acts on. */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  disabled = false,
  busy = false,
  spokenLabel = label,
}: Props): ReactElement {
  const words = useWords();
  const { box, tone, color } = disabled
    ? {
        box: variant === "quiet" ? LOOKS.quiet.box : "min-h-14 bg-hairline",
        tone: "muted" as const,
        color: colors.muted,
      }
    : LOOKS[variant];
  return (
    <Tappable
      role="button"
      aria-label={spokenLabel}
      {...spoken.busy(busy, words)}
      disabled={disabled || busy}
      onPress={() => {
        haptics.press();
        onPress();
      }}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-2xl px-4 py-2 active:opacity-70 ${box}`}
    >
      {busy ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text
        variant={variant === "quiet" ? "smallStrong" : "label"}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Tappable>
  );
}
