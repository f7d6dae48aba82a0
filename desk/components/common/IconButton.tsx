import type { LucideIcon } from "lucide-react";
import type { ReactElement } from "react";
import { TONES } from "@/constants/theme";

interface Props {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  isDisabled?: boolean;
  /** Makes it a switch. */
  isOn?: boolean;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  isDisabled,
  isOn,
}: Props): ReactElement {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      aria-pressed={isOn}
      disabled={isDisabled}
      onClick={onPress}
      className={`grid size-8 shrink-0 place-items-center rounded-lg active:opacity-70 disabled:opacity-30 ${isOn ? TONES.progress : "text-muted enabled:hover:bg-ink/5 enabled:hover:text-ink"}`}
    >
      <Icon size={16} />
    </button>
  );
}
