import { type ReactElement, useEffect } from "react";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";
import { AIM_MS, coveredSpot, uncoverSpot } from "@/services/lastTap";

/** How far a finger strays between two taps. The middle of a neighbouring control is further. */
const REACH = 28;

/** Lies unseen over the spot of the last tap, and takes the next one. A sheet is a window with its own. */
export function TapCover(): ReactElement | null {
  const { spot } = useStore(coveredSpot);
  // Counted from the drawing, since a tap waits while a slow screen is being built.
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(uncoverSpot, AIM_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  if (!spot) return null;
  return (
    <View
      aria-hidden
      pointerEvents="box-none"
      className="absolute inset-0 overflow-hidden"
    >
      {/* A phone's browser would pass a tap on a plain view to the nearest button. */}
      <Pressable
        testID="tap-cover"
        tabIndex={-1}
        className="absolute web:select-none"
        style={{
          left: spot.x - REACH,
          top: spot.y - REACH,
          width: 2 * REACH,
          height: 2 * REACH,
        }}
      />
    </View>
  );
}
