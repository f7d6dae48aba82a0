import { CATEGORY_COLORS, type Category } from "@bidcheck/contract";
import type { IconName } from "@/components/common/Icon";
import type { Tone } from "@/constants/theme";

export const CATEGORY_LOOKS: Record<Category, { icon: IconName; tone: Tone }> =
  {
    rejection_risk: {
      icon: "alert-octagon",
      tone: CATEGORY_COLORS.rejection_risk,
    },
    to_check: { icon: "help-circle", tone: CATEGORY_COLORS.to_check },
    in_order: { icon: "check-circle", tone: CATEGORY_COLORS.in_order },
  };
