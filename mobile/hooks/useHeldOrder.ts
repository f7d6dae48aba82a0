import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import type { ViewProps } from "react-native";
import { shallow } from "zustand/shallow";
import { onBackground } from "@/services/signals";
import { useTapPause } from "./useTapPause";

/** Which rows stand where. It names them and holds nothing that they say. */
interface Order<Key, Above> {
  keys: readonly Key[];
  /** What decides how much stands above the first row. */
  above: Above;
}

interface Options {
  /** The user's search and filters. A new one is followed at once. */
  view: unknown;
  /** Changes whenever a row's content may take another height. */
  sizes: string | number;
  /** Holds the order without a touch. */
  inUse?: boolean;
}

interface HeldOrder<Key, Above> extends Order<Key, Above> {
  /** Another order is waiting. Offer `catchUp`. */
  behind: boolean;
  catchUp(): void;
  /** For the view around the list. */
  surface: ViewProps;
}

function same(a: Order<unknown, unknown>, b: Order<unknown, unknown>): boolean {
  return (
    shallow(a.above, b.above) &&
    a.keys.length === b.keys.length &&
    a.keys.every((key, index) => key === b.keys[index])
  );
}

/**
 * Keeps a list's order from the first touch until the user leaves it or changes the view. An empty
 * list is never held. When rows move by themselves all the same, the list takes no tap for a moment.
 */
export function useHeldOrder<Key extends string | number, Above>(
  latest: Order<Key, Above>,
  { view, sizes, inUse = false }: Options,
): HeldOrder<Key, Above> {
  const [touched, setTouched] = useState(false);
  const [held, setHeld] = useState<{ order: typeof latest; view: unknown }>();
  const holding = useIsFocused() && (touched || inUse);
  const kept = holding && held && held.view === view ? held.order : undefined;
  if (!kept) {
    const hold = holding && latest.keys.length > 0;
    if (hold || held) setHeld(hold ? { order: latest, view } : undefined);
  }
  const order = kept ?? latest;

  const catchUp = useCallback(() => {
    setTouched(false);
    setHeld(undefined);
  }, []);
  // A covered list is frozen, and would not see that it lost the focus.
  useFocusEffect(useCallback(() => catchUp, [catchUp]));
  useEffect(() => onBackground(() => setTouched(false)), []);

  const { paused, pause } = useTapPause();
  const before = useRef({ order, kept, view, sizes });
  useLayoutEffect(() => {
    const last = before.current;
    before.current = { order, kept, view, sizes };
    const asked = last.view !== view || (last.kept && last.kept !== kept);
    if (asked || last.order.keys.length === 0) return;
    if (last.sizes !== sizes || !same(last.order, order)) pause();
  }, [order, kept, view, sizes, pause]);

  const touch = (): void => setTouched(true);
  return {
    ...order,
    behind: !same(order, latest),
    catchUp,
    surface: {
      onTouchStart: touch,
      onPointerMove: touch,
      style: { flex: 1, pointerEvents: paused ? "none" : "auto" },
    },
  };
}
