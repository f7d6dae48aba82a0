import { CATEGORIES, type Category } from "@bidcheck/contract";
import type { IconName } from "@/components/common/Icon";
import type { Tone } from "@/constants/theme";

export const CATEGORY_LOOKS: Record<Category, { icon: IconName; tone: Tone }> =
  {
    rejection_risk: {
      icon: "alert-octagon",
      tone: CATEGORIES.rejection_risk.color,
    },
    to_check: { icon: "help-circle", tone: CATEGORIES.to_check.color },
    in_order: { icon: "check-circle", tone: CATEGORIES.in_order.color },
  };
