import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

const TEXT_FIELD = "input:not([type=checkbox]), textarea";
/** The open finding's row is not among them, as pressing it would do nothing. */
const PRESSED_BY_SPACE =
  "input, button:not([aria-current]), [role=checkbox], [role=switch], [role=tab]";

/** Whether the focused element has its own use for the key. */
function needs(target: Element, key: string): boolean {
  if (target.closest("[aria-modal]") || target.matches(TEXT_FIELD)) return true;
  if (key === " ") return target.matches(PRESSED_BY_SPACE);
  const scrolls =
    getComputedStyle(target).overflowY === "auto" &&
    (target.scrollHeight > target.clientHeight ||
      target.scrollWidth > target.clientWidth);
  return scrolls && key.startsWith("Arrow");
}

export function useShortcuts(
  actions: Record<string, () => void>,
  enabled = true,
): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!enabled) return;
    const onKey = (event: KeyboardEvent): void => {
      const action = actions[event.key];
      if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
      // Asked at each key, because a covered screen is frozen and runs no effect's clean-up.
      if (!navigation.isFocused() || event.defaultPrevented) return;
      if (needs(event.target as Element, event.key)) return;
      event.preventDefault();
      event.stopPropagation();
      // A held key would ask for thirty pages a second.
      if (!event.repeat) action();
    };
    // On the way down, because react-native-web stops the keys of fields and buttons.
    document.addEventListener("keydown", onKey, true);
    return () => document.removeEventListener("keydown", onKey, true);
  }, [actions, enabled, navigation]);
}
