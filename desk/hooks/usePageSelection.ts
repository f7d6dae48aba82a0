import {
  type KeyboardEvent,
  startTransition,
  useEffect,
  useMemo,
  useState,
} from "react";
import { centreOf, clamp, type Point, turnPoint } from "@/utils/geometry";
import type { Passage } from "@/utils/passage";
import { nearestWord, neighbourOf } from "@/utils/placedWords";
import { type Drag, type Selection, selectionOf } from "@/utils/selection";
import { usePageWords } from "./queries/useReading";

const ARROWS: Record<string, Point> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};
/** Of the page. */
const AREA_STEP = 0.02;

export interface PageDrag extends Drag {
  page: number;
  released?: boolean;
}

interface Options {
  documentId: string;
  current: number;
  marksArea: boolean;
  turnsOf(page: number): number;
  /** Where on the current page, as it is shown, the keyboard starts. */
  start: Point;
  onSelect(passage: Passage): void;
}

interface PageSelection {
  drag: PageDrag | null;
  selection: Selection | null;
  onDrag(drag: PageDrag | null): void;
  onKeyDown(event: KeyboardEvent): void;
}

/** The mouse and the arrow keys both make a drag. One that ends before its page is read waits for that. */
export function usePageSelection({
  documentId,
  current,
  marksArea,
  turnsOf,
  start,
  onSelect,
}: Options): PageSelection {
  const [drag, setDrag] = useState<PageDrag | null>(null);
  const page = drag?.page ?? current;
  const { data: text, isFetching } = usePageWords(
    documentId,
    page,
    drag !== null,
  );
  const isKnown = text !== undefined || drag?.marksArea;
  const selection = useMemo(
    () => (drag && isKnown ? selectionOf(text, drag) : null),
    [text, drag, isKnown],
  );

  useEffect(() => {
    if (!drag?.released || (!isKnown && isFetching)) return;
    setDrag(null);
    if (selection) onSelect({ ...selection, page });
  });

  function onDrag(next: PageDrag | null): void {
    const isReady = next?.released && next.page === page && text;
    const chosen = isReady && selectionOf(text, next);
    if (chosen) {
      onSelect({ ...chosen, page });
      // The form is painted first, and the pages after it.
      startTransition(() => setDrag(null));
    } else setDrag(next);
  }

  function moved(point: Point, step: Point): Point {
    const word = !marksArea && text && nearestWord(text, point);
    if (word)
      return centreOf((drag ? neighbourOf(text, word, step) : word).box);
    const { x, y } = turnPoint(point, turnsOf(page));
    return turnPoint(
      { x: clamp(x + step.x * AREA_STEP), y: clamp(y + step.y * AREA_STEP) },
      -turnsOf(page),
    );
  }

  function onKeyDown(event: KeyboardEvent): void {
    const step = ARROWS[event.key];
    if (drag && event.key === "Escape") setDrag(null);
    else if (drag && event.key === "Enter")
      setDrag({ ...drag, released: true });
    // Up and down scroll as usual until left or right has begun a selection.
    else if (step && (drag || step.x !== 0)) {
      const to = moved(drag?.to ?? turnPoint(start, -turnsOf(page)), step);
      setDrag({
        page,
        marksArea,
        to,
        from: drag && event.shiftKey ? drag.from : to,
      });
    } else return;
    event.preventDefault();
  }

  return { drag, selection, onDrag, onKeyDown };
}
