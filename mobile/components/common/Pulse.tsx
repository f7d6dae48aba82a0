import { type ReactElement, type ReactNode, useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

interface Props {
  children: ReactNode;
  /** The opacity at its faintest. */
  to: number;
  durationMs: number;
}

/** Fades out and in for as long as it shows. With Reduce Motion it stands still. */
export function Pulse({ children, to, durationMs }: Props): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(to, { duration: durationMs }), -1, true));
  }, [opacity, to, durationMs]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
