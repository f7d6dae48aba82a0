import { Platform } from "react-native";

/** Props for a checkbox, switch or tab: react-native-web presses only buttons on Space. */
export function pressOnSpace(press: () => void): object {
  if (Platform.OS !== "web") return {};
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== " ") return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
}
