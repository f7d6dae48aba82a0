import type colors from "./colors.json";
import type { Category } from "./reports";

/** Each category's token in `colors.json`, for the app and the printed report. */
export const CATEGORY_COLORS = {
  rejection_risk: "accent",
  to_check: "waiting",
  in_order: "done",
} as const satisfies Record<Category, keyof typeof colors>;
