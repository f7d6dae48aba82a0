import type colors from "./colors.json";
import type { Category } from "./reports";

/** What the app and the printed report call each category, and its token in `colors.json`. */
export const CATEGORIES = {
  rejection_risk: {
    name: "Rejection risks",
    nameOfOne: "Rejection risk",
    color: "accent",
  },
  to_check: { name: "To check", nameOfOne: "To check", color: "waiting" },
  in_order: { name: "In order", nameOfOne: "In order", color: "done" },
} as const satisfies Record<
  Category,
  { name: string; nameOfOne: string; color: keyof typeof colors }
>;
