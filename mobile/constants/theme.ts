import { colors } from "@bidcheck/contract";

export { colors };

export type Tone = "neutral" | "accent" | "waiting" | "progress" | "done";

/** Class names are spelled out for Tailwind to find. Each text keeps a contrast of 4.5 on its tint. */
export const TONES: Record<
  Tone,
  { tint: string; text: string; color: string }
> = {
  neutral: { tint: "bg-ink/5", text: "text-muted", color: colors.muted },
  accent: {
    tint: "bg-accent/10",
    text: "text-accent-deep",
    color: colors.accent,
  },
  waiting: {
    tint: "bg-waiting/10",
    text: "text-waiting-deep",
    color: colors.waiting,
  },
  progress: {
    tint: "bg-progress/10",
    text: "text-progress",
    color: colors.progress,
  },
  done: { tint: "bg-done/10", text: "text-done-deep", color: colors.done },
};

/** Over the quote that is being read, and over its other places. */
export const MARKER_INK = {
  read: "rgba(255, 200, 0, 0.45)",
  other: "rgba(255, 200, 0, 0.22)",
};
