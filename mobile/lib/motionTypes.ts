/** A distance down from a view's own place, in points. */
export interface Slide {
  jumpTo(y: number): void;
  /** With Reduce Motion, both glides are jumps. */
  glideTo(y: number): void;
  glideBy(distance: number): void;
}

export const GLIDE_MS = 220;
