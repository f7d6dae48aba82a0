// On the web Reanimated would be a fifth of the script, and navigation already brings Animated.
import { useEffect, useState } from "react";
import { Animated, Easing, type ViewStyle } from "react-native";
import { GLIDE_MS, type Slide } from "./motionTypes";

type MovingStyle = Animated.WithAnimatedObject<ViewStyle>;

export const MovingView = Animated.View;

const reducesMotion = (): boolean =>
  matchMedia("(prefers-reduced-motion: reduce)").matches;

function timing(
  value: Animated.Value,
  toValue: number,
  duration: number,
): Animated.CompositeAnimation {
  const easing = Easing.inOut(Easing.quad);
  return Animated.timing(value, {
    toValue,
    duration,
    easing,
    useNativeDriver: false,
  });
}

export function usePulse(to: number, durationMs: number): MovingStyle {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (reducesMotion()) return;
    const pulse = Animated.loop(
      Animated.sequence([
        timing(opacity, to, durationMs),
        timing(opacity, 1, durationMs),
      ]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [opacity, to, durationMs]);
  return { opacity };
}

export function useSlide(start: number): [Slide, MovingStyle] {
  return useState((): [Slide, MovingStyle] => {
    const offset = new Animated.Value(start);
    const jumpTo = (y: number): void => offset.setValue(y);
    const glideTo = (y: number): void =>
      reducesMotion() ? jumpTo(y) : timing(offset, y, GLIDE_MS).start();
    const glideBy = (distance: number): void =>
      offset.stopAnimation((y) => glideTo(y + distance));
    return [
      { jumpTo, glideTo, glideBy },
      { transform: [{ translateY: offset }] },
    ];
  })[0];
}
