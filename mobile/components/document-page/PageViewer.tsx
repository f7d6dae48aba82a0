import type { Box } from "@bidcheck/contract";
import { type ReactElement, useLayoutEffect, useRef } from "react";
import { Platform, ScrollView, type ViewStyle } from "react-native";
import type { PageImage } from "@/services/pages";
import { surround, windowStart } from "@/utils/highlight";
import { PageSheet } from "./PageSheet";

const MAX_PINCH = 4;

// iOS scrolls both ways by itself once the content is wider than the view.
const BOTH_WAYS = Platform.select({
  web: { overflowX: "auto" } as ViewStyle,
});

interface Props {
  image: PageImage;
  boxes: readonly Box[];
  label: string;
  frame: { width: number; height: number };
  /** 1 is the frame's width. */
  zoom: number;
}

/** Opens at the highlight, or at the top. A change of zoom keeps the middle of the view in place. */
export function PageViewer({
  image,
  boxes,
  label,
  frame,
  zoom,
}: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const width = frame.width * zoom;
  const height = width / image.ratio;

  /** In fractions of the page. */
  const focus = useRef(
    surround(boxes) ?? { x: 0.5, y: 0, width: 0, height: 0 },
  );
  const pinch = useRef(1);
  // Scroll events that a change of size causes must not move the focus before it is restored.
  const resizing = useRef(true);
  // biome-ignore lint/correctness/useExhaustiveDependencies: it marks each change of size
  useLayoutEffect(() => {
    resizing.current = true;
  }, [width]);

  const restoreFocus = (): void => {
    const box = focus.current;
    const across = width * pinch.current;
    const down = height * pinch.current;
    scroller.current?.scrollTo({
      x: across * windowStart(box.x, box.width, frame.width / across),
      y: down * windowStart(box.y, box.height, frame.height / down),
      animated: false,
    });
    resizing.current = false;
  };

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      style={BOTH_WAYS}
      contentContainerStyle={{ width }}
      maximumZoomScale={MAX_PINCH}
      // The offset is already within the page, and iOS may not have the new size yet.
      scrollToOverflowEnabled
      onContentSizeChange={restoreFocus}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent: { contentOffset, zoomScale } }) => {
        if (resizing.current) return;
        pinch.current = zoomScale || 1;
        const x = (contentOffset.x + frame.width / 2) / width;
        const y = (contentOffset.y + frame.height / 2) / height;
        focus.current = {
          x: x / pinch.current,
          y: y / pinch.current,
          width: 0,
          height: 0,
        };
      }}
    >
      <PageSheet
        uri={image.uri}
        boxes={boxes}
        label={label}
        style={{ width, height }}
      />
    </ScrollView>
  );
}
