// The second half of a double tap must not reach whatever has taken the first one's spot.
import { createStore } from "zustand/vanilla";

/** How long a tap takes that was aimed before the screen changed. */
export const AIM_MS = 500;

/** In points from the window's corner. */
interface Spot {
  x: number;
  y: number;
}

/** What `TapCover` lies over. Each new spot starts its time again. */
export const coveredSpot = createStore<{ spot?: Spot }>(() => ({}));

let last: { control: string; spot?: Spot } | undefined;

/** A key or a screen reader has no spot. */
export function noteTap(control: string, spot?: Spot): void {
  last = { control, spot };
}

/** Covers the spot where this control was tapped, unless another has been used since. */
export function coverSpotOf(control: string): void {
  if (last?.control === control && last.spot)
    coveredSpot.setState({ spot: { ...last.spot } });
}

export function uncoverSpot(): void {
  coveredSpot.setState({ spot: undefined });
}
