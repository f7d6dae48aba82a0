import {
  type RefObject,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import {
  offsetOf,
  PAGE_GAP,
  pageAt,
  positionAt,
  stackPages,
} from "@/utils/pageStack";

/** Wider lines are hard to read. */
const MAX_FITTED_WIDTH = 1000;

/** A spot in the pages, and the fraction of the view's height at which it stands. */
interface Anchor {
  position: number;
  across: number;
  inView: number;
}

interface PageScroll {
  scroller: RefObject<HTMLDivElement | null>;
  onScroll(): void;
  /** Of a page, in pixels. */
  width: number;
  tops: number[];
  /** Of the view's top edge. */
  position: number;
  current: number;
  /** Those in view, and one on either side. */
  pages: number[];
  moveTo(anchor: Anchor): void;
}

/** Keeps the same spot in view while pages are zoomed or turned, or turn out to have another shape. */
export function usePageScroll(
  aspects: number[],
  zoom: number,
  firstPage: number,
): PageScroll {
  const scroller = useRef<HTMLDivElement>(null);
  const anchor = useRef<Anchor>({
    position: firstPage - 1,
    across: 0.5,
    inView: 0,
  });
  const movedTo = useRef<number>(null);
  const [view, setView] = useState({ width: 0, height: 0 });
  const [scrollTop, setScrollTop] = useState(0);
  const width = Math.round(
    Math.min(Math.max(view.width - 2 * PAGE_GAP, 1), MAX_FITTED_WIDTH) * zoom,
  );
  const tops = useMemo(() => stackPages(width, aspects), [width, aspects]);

  useLayoutEffect(() => {
    const element = scroller.current as HTMLElement;
    const observer = new ResizeObserver(() =>
      setView({ width: element.clientWidth, height: element.clientHeight }),
    );
    observer.observe(element);
    return () => observer.disconnect();
  }, []);

  const moveTo = useCallback(
    (to: Anchor) => {
      const element = scroller.current as HTMLElement;
      anchor.current = to;
      element.scrollTo(
        to.across * element.scrollWidth - element.clientWidth / 2,
        offsetOf(tops, to.position) - to.inView * view.height,
      );
      movedTo.current = element.scrollTop;
      setScrollTop(element.scrollTop);
    },
    [tops, view.height],
  );
  useLayoutEffect(() => moveTo(anchor.current), [moveTo]);

  function onScroll(): void {
    const element = scroller.current as HTMLElement;
    const across =
      (element.scrollLeft + element.clientWidth / 2) / element.scrollWidth;
    const wasMovedHere = element.scrollTop === movedTo.current;
    if (!wasMovedHere) movedTo.current = null;
    anchor.current = wasMovedHere
      ? { ...anchor.current, across }
      : { position: positionAt(tops, element.scrollTop), across, inView: 0 };
    setScrollTop(element.scrollTop);
  }

  const first = Math.max(1, pageAt(tops, scrollTop) - 1);
  const last = Math.min(
    aspects.length,
    pageAt(tops, scrollTop + view.height) + 1,
  );
  return {
    scroller,
    onScroll,
    width,
    tops,
    moveTo,
    position: positionAt(tops, scrollTop),
    current: pageAt(tops, scrollTop + Math.min(view.height, width) / 2.5),
    pages: view.width
      ? Array.from({ length: last - first + 1 }, (_, at) => first + at)
      : [],
  };
}
