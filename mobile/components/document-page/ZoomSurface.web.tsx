import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useLayoutEffect,
  useRef,
} from "react";
import { clamp, pageSize } from "@/utils/viewport";
import type { ZoomSurfaceProps } from "./zoomSurfaceProps";

// No scroll bars, which would take their width from the page's.
const SURFACE: CSSProperties = {
  position: "absolute",
  inset: 0,
  overflow: "auto",
  overflowAnchor: "none",
  scrollbarWidth: "none",
  outlineOffset: -2,
  cursor: "grab",
  userSelect: "none",
};

/** Draws the page at its zoomed size. A mouse drags it, and a trackpad's pinch or Ctrl + wheel zooms it. */
export function ZoomSurface({
  layout,
  target,
  onMove,
  onZoom,
  children,
}: ZoomSurfaceProps): ReactElement {
  const surface = useRef<HTMLDivElement>(null);
  const { zoom } = target;
  const page = pageSize(layout, zoom);

  useLayoutEffect(() => {
    surface.current?.scrollTo(target.x * page.width, target.y * page.height);
  }, [target, page.width, page.height]);

  // React's own wheel listener is passive, so it could not stop the browser's zoom.
  useEffect(() => {
    const node = surface.current;
    const onWheel = (event: WheelEvent): void => {
      if (!event.ctrlKey) return;
      event.preventDefault();
      onZoom(Math.exp(clamp(-event.deltaY, -25, 25) / 100));
    };
    node?.addEventListener("wheel", onWheel, { passive: false });
    return () => node?.removeEventListener("wheel", onWheel);
  }, [onZoom]);

  return (
    <div
      ref={surface}
      data-testid="page-surface"
      // biome-ignore lint/a11y/noNoninteractiveTabindex: the arrow keys scroll it
      tabIndex={0}
      style={SURFACE}
      onScroll={({ currentTarget: { scrollLeft, scrollTop } }) =>
        onMove({ zoom, x: scrollLeft / page.width, y: scrollTop / page.height })
      }
      onPointerMove={(event) => {
        if (event.pointerType !== "mouse" || event.buttons !== 1) return;
        event.currentTarget.scrollBy(-event.movementX, -event.movementY);
      }}
    >
      {children(page)}
    </div>
  );
}
