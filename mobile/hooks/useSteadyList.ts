import { useIsFocused } from "@react-navigation/native";
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import type { ViewProps } from "react-native";
import { onBackground } from "@/services/signals";
import { useHeld } from "./useHeld";

/** How long a tap takes that was aimed before the rows moved. */
const AIM_MS = 500;

interface SteadyList<T> {
  shown: T;
  /** Changes are waiting. Offer `catchUp`. */
  behind: boolean;
  catchUp(): void;
  /** For the view around the list. */
  surface: ViewProps;
}

/**
 * Keeps a list still from the first touch until the user leaves it or changes `filter`. Before that
 * touch it follows the news, and takes no tap for a moment after its rows have moved.
 * `shape` changes whenever a row would move, and is empty for an empty list.
 */
export function useSteadyList<T>(
  latest: T,
  shape: string,
  filter?: unknown,
): SteadyList<T> {
  const focused = useIsFocused();
  const [touched, setTouched] = useState(false);
  const [moving, setMoving] = useState(false);
  if (touched && !focused) setTouched(false);
  useEffect(() => onBackground(() => setTouched(false)), []);

  const holding = touched && shape !== "";
  const [held] = useHeld({ latest, shape }, holding, filter);

  const before = useRef({ shape, filter, touched });
  useLayoutEffect(() => {
    const last = before.current;
    before.current = { shape: held.shape, filter, touched };
    const byItself = !last.touched && last.filter === filter;
    if (byItself && last.shape && last.shape !== held.shape) setMoving(true);
  }, [held.shape, filter, touched]);
  useEffect(() => {
    if (!moving) return;
    const timer = setTimeout(() => setMoving(false), AIM_MS);
    return () => clearTimeout(timer);
  }, [moving]);

  const touch = (): void => setTouched(true);
  const catchUp = useCallback(() => setTouched(false), []);
  const behind = held.shape !== shape;
  return {
    shown: behind ? held.latest : latest,
    behind,
    catchUp,
    surface: {
      onTouchStart: touch,
      onPointerMove: touch,
      style: { flex: 1, pointerEvents: moving ? "none" : "auto" },
    },
  };
}
