import type { LucideIcon } from "lucide-react";
import type { ReactElement } from "react";
import { TONES, type Tone } from "@/constants/theme";

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Chip({
  label,
  tone = "neutral",
  icon: Icon,
}: Props): ReactElement {
  return (
    <span
      className={`inline-flex shrink-0 items-center gap-1 rounded-full px-2 py-0.5 text-xs font-semibold ${TONES[tone]}`}
    >
      {Icon && <Icon size={12} />}
      {label}
    </span>
  );
}
