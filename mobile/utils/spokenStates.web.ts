import type { AccessibilityProps } from "react-native";

export const spoken: Record<string, (on: boolean) => AccessibilityProps> = {
  checkbox: (checked) => ({ role: "checkbox", "aria-checked": checked }),
  radio: (checked) => ({ role: "radio", "aria-checked": checked }),
  expanded: (expanded) => ({ "aria-expanded": expanded }),
  busy: (busy) => ({ "aria-busy": busy }),
};
