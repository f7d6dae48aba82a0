import type { Box } from "@bidcheck/contract";
import {
  type MouseEvent,
  type PointerEvent,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { QueryState } from "@/components/common/QueryState";
import { SELECTION_TINT, TARGET_TINT } from "@/constants/theme";
import { usePagePicture, usePageWords } from "@/hooks/queries/useReading";
import type { PageDrag } from "@/hooks/usePageSelection";
import { useSettled } from "@/hooks/useSettled";
import { useWords } from "@/hooks/useWords";
import {
  boxAround,
  clamp,
  overlap,
  type Point,
  turnPoint,
} from "@/utils/geometry";
import { Highlight, PageMarks, placeOf } from "./PageMarks";
import { PagePicture } from "./PagePicture";
import type { Mark } from "./viewProps";

// In pixels.
const MIN_DRAG = 4;
const MAX_NORMAL_SIDE = 2800;
const MAX_DRAWN_WIDTH = 4000;
/** A page that only flies past is not fetched. */
const DWELL_MS = 50;

export interface PageShape {
  aspect?: number;
  /** Those that make its text upright. */
  turns?: number;
}

interface Props {
  documentId: string;
  page: number;
  isCurrent: boolean;
  frame: { top: number; width: number; height: number };
  turns: number;
  marks: Mark[];
  found?: Box[];
  selected?: Box[];
  drag: PageDrag | null;
  marksArea: boolean;
  onShape(shape: PageShape): void;
  onDrag(drag: PageDrag | null): void;
  onOpenMark(key: string): void;
}

function keepInView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: "nearest" });
}

export function Page({
  documentId,
  page,
  isCurrent,
  frame,
  turns,
  marks,
  found,
  selected,
  drag,
  marksArea,
  onShape,
  onDrag,
  onOpenMark,
}: Props): ReactElement {
  const { finding } = useWords();
  const [isPointedAt, setPointedAt] = useState(false);
  const pressedAt = useRef<{ from: Point; clientX: number; clientY: number }>(
    null,
  );
  const { width, height } =
    turns & 1 ? { width: frame.height, height: frame.width } : frame;
  const stays = useSettled(true, DWELL_MS) === true;
  const size =
    Math.max(width, height) * devicePixelRatio > MAX_NORMAL_SIDE
      ? "large"
      : "normal";
  const picture = usePagePicture(documentId, page, size, stays);
  // Reading a scan holds one of the browser's six connections for seconds.
  const upright = usePageWords(
    documentId,
    page,
    stays && (isCurrent || isPointedAt),
  ).data?.turns;

  const report = useEffectEvent(onShape);
  useEffect(() => {
    if (upright) report({ turns: upright });
  }, [upright]);

  function pointOf({ currentTarget, clientX, clientY }: MouseEvent): Point {
    const { left, top } = currentTarget.getBoundingClientRect();
    return turnPoint(
      {
        x: clamp((clientX - left) / frame.width),
        y: clamp((clientY - top) / frame.height),
      },
      -turns,
    );
  }

  function dragTo(event: MouseEvent, from: Point, released: boolean): void {
    onDrag({
      page,
      from,
      to: pointOf(event),
      marksArea: marksArea || event.altKey,
      released,
    });
  }

  function press(event: PointerEvent): void {
    if (event.button !== 0) return;
    const { currentTarget, pointerId, clientX, clientY } = event;
    currentTarget.setPointerCapture(pointerId);
    pressedAt.current = { from: pointOf(event), clientX, clientY };
    onDrag(null);
  }

  function follow(event: PointerEvent, released: boolean): void {
    const start = pressedAt.current;
    if (!start) return;
    if (released) pressedAt.current = null;
    if (
      drag ||
      Math.hypot(
        event.clientX - start.clientX,
        event.clientY - start.clientY,
      ) >= MIN_DRAG
    )
      dragTo(event, start.from, released);
    else if (released) {
      const clicked = marks.find(({ boxes }) =>
        boxes.some((box) => overlap(box, boxAround([start.from]))),
      );
      if (clicked) onOpenMark(clicked.key);
    }
  }

  if (picture.isError)
    return (
      <div style={frame} className="absolute flex bg-paper shadow">
        <QueryState query={picture}>{() => null}</QueryState>
      </div>
    );
  return (
    <div
      role="img"
      aria-label={finding.pagePicture({ page })}
      aria-busy={!picture.data || upright === undefined}
      style={frame}
      className={`absolute select-none bg-paper shadow ${marksArea ? "cursor-crosshair touch-none" : "cursor-text touch-pan-y"}`}
      onPointerEnter={() => setPointedAt(true)}
      onPointerLeave={() => setPointedAt(false)}
      onPointerDown={press}
      onPointerMove={(event) => follow(event, false)}
      onPointerUp={(event) => follow(event, true)}
      onPointerCancel={() => {
        pressedAt.current = null;
        onDrag(null);
      }}
    >
      <div
        className="absolute left-1/2 top-1/2"
        style={{
          width,
          height,
          transform: `translate(-50%, -50%) rotate(${turns * 90}deg)`,
        }}
      >
        <PagePicture
          picture={picture.data}
          width={Math.min(
            Math.round(width * devicePixelRatio),
            MAX_DRAWN_WIDTH,
          )}
          onAspect={(aspect) => onShape({ aspect })}
        />
      </div>
      <Highlight boxes={found} turns={turns} look={TARGET_TINT} />
      <PageMarks marks={marks} turns={turns} />
      <Highlight boxes={selected} turns={turns} look={SELECTION_TINT} />
      {drag && (
        <span
          key={`${drag.to.x} ${drag.to.y}`}
          ref={keepInView}
          style={placeOf(boxAround([drag.to]), turns)}
          className={`absolute scroll-m-4 rounded-full ${selected ? "" : "p-px ring-4 ring-progress"}`}
        />
      )}
    </div>
  );
}
