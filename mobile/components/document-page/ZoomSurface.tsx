import { type ReactElement, useEffect, useRef, useState } from "react";
import { ScrollView } from "react-native";
import { maxZoom, pageSize } from "@/utils/viewport";
import type { ZoomSurfaceProps } from "./zoomSurfaceProps";

/**
 * The buttons and a pinch both set the scroll view's own zoom. Its content never changes size,
 * which would break the position of a pinched view: give it a new `key` for another layout.
 */
export function ZoomSurface({
  layout,
  target,
  onMove,
  children,
}: ZoomSurfaceProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [measured, setMeasured] = useState(false);
  const page = pageSize(layout, 1);

  useEffect(() => {
    if (!measured) return;
    const { width, height } = pageSize(layout, 1);
    const rectangle = {
      x: target.x * width,
      y: target.y * height,
      width: layout.frame.width / target.zoom,
      height: layout.frame.height / target.zoom,
      animated: false,
    };
    // React Native obeys only the second argument, and warns unless the rectangle says it too.
    scroller.current?.scrollResponderZoomTo(rectangle, false);
  }, [measured, layout, target]);

  return (
    <ScrollView
      ref={scroller}
      testID="page-surface"
      maximumZoomScale={maxZoom(layout)}
      onContentSizeChange={() => setMeasured(true)}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent: { contentOffset, zoomScale: zoom } }) =>
        onMove({
          zoom,
          x: contentOffset.x / (page.width * zoom),
          y: contentOffset.y / (page.height * zoom),
        })
      }
    >
      {children(page)}
    </ScrollView>
  );
}
