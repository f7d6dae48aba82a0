import { useCallback, useEffect, useState } from "react";
import { AIM_MS } from "@/services/lastTap";

/** Call `pause` when rows have moved by themselves, and take no tap while `paused`. */
export function useTapPause(): { paused: boolean; pause: () => void } {
  const [moves, setMoves] = useState(0);
  useEffect(() => {
    if (moves === 0) return;
    const timer = setTimeout(() => setMoves(0), AIM_MS);
    return () => clearTimeout(timer);
  }, [moves]);
  const pause = useCallback(() => setMoves((count) => count + 1), []);
  return { paused: moves > 0, pause };
}
