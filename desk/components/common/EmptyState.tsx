import type { LucideIcon } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { TONES } from "@/constants/theme";

interface Props {
  icon: LucideIcon;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  hint,
  children,
}: Props): ReactElement {
  return (
    <div className="m-auto flex max-w-sm flex-col items-center gap-2 p-6 text-center">
      <span className={`mb-1 rounded-2xl p-3.5 ${TONES.neutral}`}>
        <Icon size={24} />
      </span>
      <p className="text-base font-semibold">{title}</p>
      {hint && <p className="text-muted">{hint}</p>}
      {children}
    </div>
  );
}
