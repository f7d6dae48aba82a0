import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useId,
  useMemo,
  useState,
} from "react";
import { usePageScroll } from "@/hooks/usePageScroll";
import { usePageSelection } from "@/hooks/usePageSelection";
import { useReview } from "@/hooks/useReview";
import { useWords } from "@/hooks/useWords";
import { centreOf, clamp, turnAspect, turnPoint } from "@/utils/geometry";
import { offsetOf, PAGE_GAP } from "@/utils/pageStack";
import type { Passage } from "@/utils/passage";
import { Page, type PageShape } from "./Page";
import { PageStatus } from "./PageStatus";
import { PageTools, type ViewSettings } from "./PageTools";
import type { DocumentViewProps } from "./viewProps";

const A4 = 210 / 297;

interface Props extends DocumentViewProps {
  pageCount: number;
  /** Draws the pane's heading around the view's tools. */
  heading(tools: ReactNode): ReactNode;
}

/** A PDF, a scan or a photo. Only the pages in view are drawn. */
export function PageView({
  documentId,
  pageCount,
  marks,
  target,
  heading,
  onSelect,
  onOpenMark,
}: Props): ReactElement {
  const { reading } = useWords();
  const { lastPages } = useReview();
  const keysId = useId();
  const [settings, setSettings] = useState<ViewSettings>({
    zoom: 1,
    turns: 0,
    marksArea: false,
  });
  const [shapes, setShapes] = useState<PageShape[]>(() =>
    Array(pageCount).fill({}),
  );
  const { zoom, turns, marksArea } = settings;
  const change = (changed: Partial<ViewSettings>): void =>
    setSettings({ ...settings, ...changed });
  const turnsOf = (page: number): number =>
    (turns + (shapes[page - 1]?.turns ?? 0)) % 4;

  const aspects = useMemo(
    () =>
      shapes.map((shape) =>
        turnAspect(shape.aspect ?? A4, turns + (shape.turns ?? 0)),
      ),
    [shapes, turns],
  );
  const { scroller, onScroll, width, tops, position, current, pages, moveTo } =
    usePageScroll(aspects, zoom, lastPages.get(documentId) ?? 1);
  const { drag, selection, onDrag, onKeyDown } = usePageSelection({
    documentId,
    current,
    marksArea,
    turnsOf,
    start: { x: 0, y: clamp(position - current + 1) },
    onSelect(passage) {
      if (marksArea) change({ marksArea: false });
      onSelect(passage);
    },
  });

  useEffect(() => {
    if (pages.length > 0) lastPages.set(documentId, current);
  });

  const targetPage = clamp(target?.page ?? 1, 1, pageCount);
  const reveal = useEffectEvent(
    ({ boxes: [box] = [] }: Passage, upright: number) => {
      const { x, y } = box
        ? turnPoint(centreOf(box), turns + upright)
        : { x: 0.5, y: 0 };
      moveTo({
        position: targetPage - 1 + y,
        across: x,
        inView: box ? 0.3 : 0,
      });
    },
  );
  const targetUpright = shapes[targetPage - 1]?.turns;
  useEffect(() => {
    if (target) reveal(target, targetUpright ?? 0);
  }, [target, targetUpright]);

  return (
    <>
      {heading(
        <PageTools
          page={current}
          pageCount={pageCount}
          settings={settings}
          onChange={change}
          onGoTo={(page) =>
            moveTo({ position: page - 1, across: 0.5, inView: 0 })
          }
        />,
      )}
      <div className="group relative min-h-0 flex-1 bg-hairline">
        <div
          ref={scroller}
          role="application"
          aria-label={reading.pages}
          aria-describedby={keysId}
          // biome-ignore lint/a11y/noNoninteractiveTabindex: words are selected here with the arrow keys
          tabIndex={0}
          onScroll={onScroll}
          onKeyDown={onKeyDown}
          className="absolute inset-0 overflow-auto overflow-y-scroll rounded-b-2xl [overflow-anchor:none] focus-visible:-outline-offset-2"
        >
          <div
            className="relative mx-auto box-content px-3"
            style={{ width, height: offsetOf(tops, pageCount) + PAGE_GAP }}
          >
            {pages.map((page) => {
              const top = offsetOf(tops, page - 1) + PAGE_GAP;
              const isDragged = drag?.page === page;
              return (
                <Page
                  key={page}
                  documentId={documentId}
                  page={page}
                  isCurrent={page === current}
                  frame={{ top, width, height: offsetOf(tops, page) - top }}
                  turns={turnsOf(page)}
                  marks={marks.filter(
                    ({ passage }) => (passage.page ?? 1) === page,
                  )}
                  found={
                    target?.isHit && targetPage === page
                      ? target.boxes
                      : undefined
                  }
                  selected={isDragged ? selection?.boxes : undefined}
                  drag={isDragged ? drag : null}
                  marksArea={marksArea}
                  onShape={(shape) =>
                    setShapes((all) =>
                      all.with(page - 1, { ...shape, ...all[page - 1] }),
                    )
                  }
                  onDrag={onDrag}
                  onOpenMark={onOpenMark}
                />
              );
            })}
          </div>
        </div>
        <PageStatus
          documentId={documentId}
          page={drag?.page ?? current}
          marksArea={marksArea}
          keysId={keysId}
        />
        <p aria-live="polite" className="sr-only">
          {selection?.quote}
        </p>
      </div>
    </>
  );
}
