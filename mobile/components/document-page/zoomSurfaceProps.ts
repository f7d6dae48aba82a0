import type { ReactElement } from "react";
import type { Layout, Size, Viewport } from "@/utils/viewport";

export interface ZoomSurfaceProps {
  layout: Layout;
  /** The surface goes there whenever this is a new object. */
  target: Viewport;
  onMove(view: Viewport): void;
  /** For a zoom that the surface cannot make itself. */
  onZoom(factor: number): void;
  /** Draws the page at this size. */
  children(size: Size): ReactElement;
}
