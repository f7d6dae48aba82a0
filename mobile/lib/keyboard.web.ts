// A browser keeps the focused field in view by itself. The library does nothing there,
// and would bring Reanimated, a fifth of the script.
import type { ReactNode } from "react";

export {
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
} from "react-native";

export function KeyboardProvider(props: { children: ReactNode }): ReactNode {
  return props.children;
}
