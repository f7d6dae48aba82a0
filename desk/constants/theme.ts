import {
  CATEGORY_COLORS,
  type Category,
  type CheckStatus,
} from "@bidcheck/contract";
import {
  CircleCheck,
  CircleHelp,
  type LucideIcon,
  OctagonAlert,
} from "lucide-react";

export type Tone = "neutral" | "accent" | "waiting" | "progress" | "done";

/** Class names are spelled out for Tailwind to find. Each text keeps a contrast of 4.5 on its tint. */
export const TONES: Record<Tone, string> = {
  neutral: "bg-ink/5 text-muted",
  accent: "bg-accent/10 text-accent-deep",
  waiting: "bg-waiting/10 text-waiting-deep",
  progress: "bg-progress/10 text-progress",
  done: "bg-done/10 text-done-deep",
};

export const STATUS_TONES: Record<CheckStatus, Tone> = {
  waiting_for_documents: "waiting",
  being_checked: "progress",
  report_ready: "done",
  refunded: "neutral",
};

export const CATEGORY_LOOKS: Record<
  Category,
  { icon: LucideIcon; tone: Tone }
> = {
  rejection_risk: { icon: OctagonAlert, tone: CATEGORY_COLORS.rejection_risk },
  to_check: { icon: CircleHelp, tone: CATEGORY_COLORS.to_check },
  in_order: { icon: CircleCheck, tone: CATEGORY_COLORS.in_order },
};

/** A finding in its document: the tint over its words, that of the open finding, and its number's badge. */
export const MARK_LOOKS: Record<
  Category,
  { tint: string; active: string; badge: string }
> = {
  rejection_risk: {
    tint: "bg-accent/15",
    active: "bg-accent/20 ring-1 ring-accent",
    badge: "bg-accent text-paper",
  },
  to_check: {
    tint: "bg-waiting/15",
    active: "bg-waiting/20 ring-1 ring-waiting",
    badge: "bg-waiting text-paper",
  },
  in_order: {
    tint: "bg-done/15",
    active: "bg-done/20 ring-1 ring-done",
    badge: "bg-done text-paper",
  },
};

export const SELECTION_TINT = "bg-progress/25";
/** Over what a search has found. */
export const TARGET_TINT = "bg-yellow-400/50";
