import type { Box, Citation, Evidence } from "@bidcheck/contract";
import { useLayoutEffect, useMemo, useRef, useState } from "react";
import { type PageImage, pageQuery } from "@/services/pages";
import { openingPage, placesOn, ratioOf } from "@/utils/highlight";
import {
  clamp,
  focusOf,
  type Layout,
  maxZoom,
  readableZoom,
  type Size,
  type Viewport,
  viewOn,
} from "@/utils/viewport";
import { useDocumentPart } from "./queries/useDocumentPart";

/** What the user last asked to see. Without `focus` it is the quote, without `zoom` at a readable size. */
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
  retry(): void;
  onFrame(frame: Size): void;
  /** The user has scrolled or pinched. */
  onMove(view: Viewport): void;
  zoomBy(factor: number): void;
  goTo(page: number): void;
  turn(): void;
  toQuote(place?: number): void;
}

export function usePageView(
  checkId: string,
  citation: Citation,
  evidence: Evidence,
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
    const wanted = aim.zoom ?? readableZoom(quote, layout);
    const zoom = clamp(wanted, 1, maxZoom(layout));
    return { image, layout, target: viewOn(aim.focus ?? quote, zoom, layout) };
  }, [image, frame, turns, places, place, aim]);

  const seen = useRef<Viewport>(undefined);
  const [pinch, setPinch] = useState<{ of: unknown; zoom: number }>();
  const zoom =
    pinch && pinch.of === shown ? pinch.zoom : (shown?.target.zoom ?? 1);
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
      if (view.zoom !== zoom) setPinch({ of: shown, zoom: view.zoom });
    },
    goTo: (to) => setAim({ page: to, zoom: 1, focus: [] }),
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
