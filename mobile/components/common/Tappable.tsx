import {
  type ComponentProps,
  type ReactElement,
  useId,
  useLayoutEffect,
} from "react";
import { type GestureResponderEvent, Pressable } from "react-native";
import { coverSpotOf, noteTap } from "@/services/lastTap";

interface Props extends Omit<ComponentProps<typeof Pressable>, "onPress"> {
  onPress?: () => void;
  /** It stays where it is, and each of several quick taps counts: a tick, Next, zoom. */
  repeats?: boolean;
}

/**
 * Every control is one of these. The spot of a tap is covered for a moment (`TapCover`), and again
 * when the control goes or becomes another action, which may be only once the server has answered.
 */
export function Tappable({ onPress, repeats, ...rest }: Props): ReactElement {
  const control = useId();
  const action = repeats || `${rest["aria-label"]} ${rest.disabled}`;
  // biome-ignore lint/correctness/useExhaustiveDependencies: the clean-up is the end of that action
  useLayoutEffect(() => () => coverSpotOf(control), [control, action]);

  function press(event?: GestureResponderEvent): void {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    noteTap(control, x && y ? { x, y } : undefined);
    if (!repeats) coverSpotOf(control);
    onPress?.();
  }
  return (
    <Pressable
      {...rest}
      onPress={press}
      // Without it VoiceOver sends a touch, which a cover would take.
      onAccessibilityTap={rest.disabled ? undefined : () => press()}
    />
  );
}
