import {
  type Box,
  type Citation,
  type Evidence,
  openingPage,
} from "@bidcheck/contract";
import { useLayoutEffect, useMemo, useRef, useState } from "react";
import { type PageImage, pageQuery } from "@/services/pages";
import { placesOn, ratioOf } from "@/utils/highlight";
import {
  clamp,
  type Direction,
  focusOf,
  type Layout,
  maxZoom,
  readableZoom,
  restOf,
  type Size,
  type Viewport,
  viewOn,
} from "@/utils/viewport";
import { useDocumentPart } from "./queries/useDocumentPart";

/** What the user last asked to see. Without `focus` it is the quote, and never smaller than can be read. */
interface Aim {
  page: number;
  zoom?: number;
  focus?: Box[];
}

export interface PageView {
  checkId: string;
  citation: Citation;
  evidence: Evidence;
  page: number;
  /** Clockwise quarter turns. */
  turns: number;
  /** The quote's places on this page as it is turned, and which of them is being read. */
  places: Box[][];
  place: number;
  hasQuote: boolean;
  error: Error | null;
  /** Once the picture and the frame are there. */
  shown?: { image: PageImage; layout: Layout; target: Viewport };
  /** The one zoom value, whether a button or a pinch set it. */
  zoom: number;
  /** Where the quote goes on beyond the frame. */
  rest?: Direction;
  retry(): void;
  onFrame(frame: Size): void;
  /** The user has scrolled or pinched. */
  onMove(view: Viewport): void;
  zoomBy(factor: number): void;
  goTo(page: number): void;
  turn(): void;
  toQuote(place?: number): void;
}

/** `smallestLine` is as for `readableZoom`. */
export function usePageView(
  checkId: string,
  citation: Citation,
  evidence: Evidence,
  smallestLine?: number,
): PageView {
  const cited = openingPage(citation);
  const [aim, setAim] = useState<Aim>({ page: cited });
  const [turnsOf, setTurnsOf] = useState<Record<number, number>>({});
  const [citedPlace, setCitedPlace] = useState(0);
  const [frame, setFrame] = useState<Size>();
  const { page } = aim;
  const turns = { [cited]: evidence.turns, ...turnsOf }[page] ?? 0;
  const place = page === cited ? citedPlace : 0;
  const { documentId } = evidence;
  const query = pageQuery({ checkId, documentId, page });
  const { data: image, ...load } = useDocumentPart(checkId, documentId, query);

  // biome-ignore lint/correctness/useExhaustiveDependencies: a tick makes a new finding, and must not move the page
  const places = useMemo(
    () => placesOn(citation, page, turns),
    [evidence, page, turns],
  );
  const shown = useMemo(() => {
    if (!image || !frame) return undefined;
    const layout = { frame, ratio: ratioOf(image, turns) };
    const quote = places[place] ?? [];
    const least = aim.focus ? 1 : readableZoom(quote, layout, smallestLine);
    const zoom = clamp(aim.zoom ?? 1, least, maxZoom(layout));
    const target = viewOn(aim.focus ?? quote, zoom, layout);
    return { image, layout, target, zoom, rest: restOf(quote, target, layout) };
  }, [image, frame, turns, places, place, aim, smallestLine]);

  const seen = useRef<Viewport>(undefined);
  const [moved, setMoved] = useState<{
    of: unknown;
    zoom: number;
    rest?: Direction;
  }>();
  const { zoom = 1, rest } = (moved?.of === shown ? moved : shown) ?? {};
  const zoomAtQuote = useRef<number>(undefined);
  useLayoutEffect(() => {
    seen.current = shown?.target;
  }, [shown]);
  useLayoutEffect(() => {
    if (shown && page === cited) zoomAtQuote.current = zoom;
  });

  function zoomBy(factor: number): void {
    if (!shown || !seen.current) return;
    const nearestFirst = [places[place] ?? [], ...places];
    const focus = focusOf(seen.current, nearestFirst, shown.layout);
    setAim({ page, zoom: seen.current.zoom * factor, focus });
  }

  return {
    checkId,
    citation,
    evidence,
    page,
    turns,
    places,
    place,
    hasQuote: placesOn(citation, cited).length > 0,
    ...load,
    shown,
    zoom,
    rest,
    zoomBy,
    onFrame({ width, height }) {
      // A screen that is covered in a browser measures nothing.
      if (!width || (width === frame?.width && height === frame.height)) return;
      // What the user has scrolled to stays in view.
      if (seen.current !== shown?.target) zoomBy(1);
      setFrame({ width, height });
    },
    onMove(view) {
      seen.current = view;
      const beyond = shown && restOf(places[place] ?? [], view, shown.layout);
      if (view.zoom !== zoom || beyond !== rest)
        setMoved({ of: shown, zoom: view.zoom, rest: beyond });
    },
    goTo: (to) => setAim({ page: to }),
    turn() {
      setTurnsOf({ ...turnsOf, [page]: (turns + 1) % 4 });
      setAim({ page });
    },
    toQuote(to = citedPlace) {
      setCitedPlace(to);
      setAim({ page: cited, zoom: zoomAtQuote.current });
    },
  };
}
