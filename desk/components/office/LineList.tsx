import { useVirtualizer } from "@tanstack/react-virtual";
import {
  type CSSProperties,
  type ReactElement,
  type ReactNode,
  useEffect,
  useId,
  useRef,
  useState,
} from "react";
import { useUnitSelection } from "@/hooks/useUnitSelection";
import type { Stretch } from "@/utils/office/lines";
import { addressOf } from "@/utils/office/lines";
import { passageOf } from "@/utils/office/selection";
import type { LoadedViewProps } from "./OfficeFile";
import { type Paint, paintOf } from "./paint";

interface Props extends LoadedViewProps {
  /** The lines that are shown: from, and up to. */
  range: [number, number];
  label: string;
  hint: string;
  usualHeight: number;
  /** Stays above the lines. */
  header?: ReactNode;
  style?: CSSProperties;
  children(line: number, paint: Paint): ReactNode;
}

/** Draws only the lines in view, and turns a selection in them into a citation. */
export function LineList(props: Props): ReactElement {
  const { lines, range, locate, marks, target } = props;
  const [from, to] = range;
  const scroller = useRef<HTMLDivElement>(null);
  const hintId = useId();
  const list = useVirtualizer({
    count: to - from,
    getScrollElement: () => scroller.current,
    estimateSize: () => props.usualHeight,
    overscan: 6,
    paddingEnd: 24,
  });
  const [wanted, reveal] = useState<Stretch>();
  const { selection, handlers } = useUnitSelection({
    lines,
    range,
    firstVisibleLine: () => from + (list.range?.startIndex ?? 0),
    onMove: reveal,
    onCite(chosen) {
      const passage = passageOf(lines, chosen);
      if (passage) props.onSelect(passage);
    },
    onClick(unit) {
      const [mark] = paint.marksOn(unit);
      if (mark) props.onOpenMark(mark.key);
    },
  });
  const items = list.getVirtualItems();
  const [top, bottom] = [
    from + (items[0]?.index ?? 0),
    from + (items.at(-1)?.index ?? -1),
  ];
  const paint: Paint = paintOf(
    marks
      .map((mark) => ({ ...mark, extents: locate(mark.passage) }))
      .filter(({ extents }) =>
        extents.some(
          ([first, last]) => first.line <= bottom && last.line >= top,
        ),
      ),
    target ? locate(target) : [],
    selection,
  );

  useEffect(
    () => reveal(target ? locate(target)[0]?.[0] : undefined),
    [target, locate],
  );

  // A line must be drawn before a word in it can be scrolled to.
  useEffect(() => {
    if (!wanted || wanted.line < from || wanted.line >= to) return;
    if (wanted.line < top || wanted.line > bottom) {
      list.scrollToOffset(
        list.getOffsetForIndex(wanted.line - from, "center")?.[0] ?? 0,
      );
      return;
    }
    [
      ...(scroller.current?.querySelectorAll<HTMLElement>(
        `[data-line="${wanted.line}"] [data-start]`,
      ) ?? []),
    ]
      .findLast(({ dataset }) => Number(dataset.start) <= wanted.start)
      ?.scrollIntoView({ block: "nearest", inline: "nearest" });
    reveal(undefined);
  }, [wanted, from, to, top, bottom, list]);

  return (
    <>
      <div
        ref={scroller}
        role="application"
        aria-label={props.label}
        aria-describedby={hintId}
        // biome-ignore lint/a11y/noNoninteractiveTabindex: the arrow keys select in it
        tabIndex={0}
        className="group m-0.5 min-h-0 flex-1 select-none scroll-p-16 overflow-auto bg-paper [overflow-anchor:none] focus-visible:outline-offset-0"
        {...handlers}
      >
        <div className="relative min-h-full" style={props.style}>
          {props.header}
          <div className="relative" style={{ height: list.getTotalSize() }}>
            {items.map(({ index, start }) => (
              <div
                key={index}
                ref={list.measureElement}
                data-index={index}
                data-line={from + index}
                className="absolute inset-x-0"
                style={{ top: start }}
              >
                {props.children(from + index, paint)}
              </div>
            ))}
          </div>
        </div>
      </div>
      <p
        id={hintId}
        className="border-t bg-paper px-3 py-1.5 text-xs text-muted"
      >
        {props.hint}
      </p>
      <p aria-live="polite" className="sr-only">
        {selection &&
          `${addressOf(lines, selection.focus)?.cell ?? ""} ${selection.focus.text}`}
      </p>
    </>
  );
}
