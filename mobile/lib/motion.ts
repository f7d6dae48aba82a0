import { useEffect, useMemo } from "react";
import type { ViewStyle } from "react-native";
import Animated, {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { GLIDE_MS, type Slide } from "./motionTypes";

type MovingStyle = AnimatedStyle<ViewStyle>;

/** Takes the styles that this file's hooks give. */
export const MovingView = Animated.View;

/** Fades to the opacity `to` and back, without end. With Reduce Motion it stands still. */
export function usePulse(to: number, durationMs: number): MovingStyle {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(to, { duration: durationMs }), -1, true));
  }, [opacity, to, durationMs]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}

export function useSlide(start: number): [Slide, MovingStyle] {
  const offset = useSharedValue(start);
  const slide = useMemo((): Slide => {
    const glideTo = (y: number): void =>
      offset.set(withTiming(y, { duration: GLIDE_MS }));
    return {
      jumpTo: (y) => offset.set(y),
      glideTo,
      glideBy: (distance) => glideTo(offset.get() + distance),
    };
  }, [offset]);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  return [slide, style];
}
