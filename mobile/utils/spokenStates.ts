import type { Words } from "@bidcheck/catalogue";
import type { AccessibilityProps } from "react-native";

/**
 * React Native itself words "checkbox", "radio button", "checked", "expanded" and "busy" for VoiceOver,
 * and has no Serbian. So these use a trait, which iOS words, or a word of ours.
 */
export const spoken = {
  checkbox: (checked: boolean): AccessibilityProps => ({
    role: "switch",
    "aria-checked": checked,
  }),
  radio: (checked: boolean): AccessibilityProps => ({
    role: "button",
    "aria-selected": checked,
  }),
  expanded: (expanded: boolean, words: Words): AccessibilityProps => ({
    "aria-valuetext": expanded ? words.common.expanded : undefined,
  }),
  busy: (busy: boolean, words: Words): AccessibilityProps => ({
    "aria-valuetext": busy ? words.common.loading : undefined,
  }),
};
