import { type HTMLAttributes, type MouseEvent, useRef, useState } from "react";
import { type Line, nearest, type Unit, unitsOf } from "@/utils/office/lines";
import { extend, moved, type Selection } from "@/utils/office/selection";

interface Options {
  lines: Line[];
  /** The lines that are shown: from, and up to. */
  range: [number, number];
  firstVisibleLine(): number;
  onCite(selection: Selection): void;
  onClick(unit: Unit): void;
  onMove(unit: Unit): void;
}

const DRAG_PIXELS = 5;
/** Keeps a point off the scroll bars. */
const EDGE_PIXELS = 16;

function outside(value: number, from: number, to: number): number {
  return value - Math.max(from, Math.min(to, value));
}

/** The nearest unit, so that a drag may start and end between words or outside the view. */
function unitUnder(
  lines: Line[],
  { currentTarget, clientX, clientY }: MouseEvent,
): Unit | undefined {
  const nearestIn = (parent: Element | undefined, selector: string) =>
    nearest(
      [...(parent?.querySelectorAll<HTMLElement>(selector) ?? [])],
      (element) => {
        const { left, right, top, bottom } = element.getBoundingClientRect();
        return (
          Math.abs(outside(clientY, top, bottom)) * 1_000 +
          Math.abs(outside(clientX, left, right))
        );
      },
    );
  const line = nearestIn(currentTarget, "[data-line]");
  const unit = nearestIn(
    nearestIn(line, "[data-cell]") ?? line,
    "[data-start]",
  );
  return unitsOf(lines, Number(line?.dataset.line)).find(
    ({ start }) => start === Number(unit?.dataset.start),
  );
}

/** Selecting by mouse and keyboard. `handlers` go on the element that scrolls. */
export function useUnitSelection({
  lines,
  range,
  firstVisibleLine,
  onCite,
  onClick,
  onMove,
}: Options): {
  selection: Selection | null;
  handlers: HTMLAttributes<HTMLElement>;
} {
  const [selection, setSelection] = useState<Selection | null>(null);
  const press = useRef<{ x: number; y: number; anchor: Unit; isDrag: boolean }>(
    null,
  );

  /** The citation's own mark takes the selection's place. */
  function cite(chosen: Selection): void {
    setSelection({ anchor: chosen.focus, focus: chosen.focus });
    onCite(chosen);
  }

  const handlers: HTMLAttributes<HTMLElement> = {
    onPointerDown(event) {
      const { button, shiftKey, clientX, clientY, currentTarget, target } =
        event;
      // Only its scroll bars are the scrolling element itself.
      const unit =
        button === 0 && target !== currentTarget && unitUnder(lines, event);
      if (!unit) return;
      const anchor = (shiftKey && selection?.anchor) || unit;
      press.current = { x: clientX, y: clientY, anchor, isDrag: shiftKey };
      currentTarget.setPointerCapture(event.pointerId);
      setSelection(extend(lines, anchor, unit));
    },
    onPointerMove(event) {
      if (!press.current) return;
      const { clientX, clientY, currentTarget } = event;
      const { x, y, anchor } = press.current;
      press.current.isDrag ||=
        Math.hypot(clientX - x, clientY - y) > DRAG_PIXELS;
      const { left, right, top, bottom } =
        currentTarget.getBoundingClientRect();
      currentTarget.scrollBy(
        outside(clientX, left, right - EDGE_PIXELS),
        outside(clientY, top, bottom - EDGE_PIXELS),
      );
      setSelection(extend(lines, anchor, unitUnder(lines, event) ?? anchor));
    },
    onPointerUp(event) {
      if (!press.current) return;
      const { anchor, isDrag } = press.current;
      if (isDrag)
        cite(extend(lines, anchor, unitUnder(lines, event) ?? anchor));
      else onClick(anchor);
    },
    onLostPointerCapture() {
      press.current = null;
    },
    onDoubleClick: () => selection && cite(selection),
    onKeyDown(event) {
      const { key, shiftKey, altKey } = event;
      if (key === "Escape") return setSelection(null);
      if (key === "Enter" && selection) {
        event.preventDefault();
        return cite(selection);
      }
      const from = selection?.focus ?? unitsOf(lines, firstVisibleLine())[0];
      const next = from && !altKey && moved(lines, range, from, key);
      if (!next) return;
      event.preventDefault();
      const unit =
        selection || shiftKey || !key.startsWith("Arrow") ? next : from;
      const chosen = extend(
        lines,
        shiftKey ? (selection?.anchor ?? from) : unit,
        unit,
      );
      setSelection(chosen);
      onMove(chosen.focus);
    },
  };
  return { selection, handlers };
}
