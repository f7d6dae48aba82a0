import type { Report } from "@bidcheck/contract";
import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef } from "react";
import { useReportView } from "@/hooks/useReportView";
import { useWords } from "@/hooks/useWords";
import { keyOf, type ListItem } from "@/services/reports/listItems";
import { shownAt } from "@/services/reports/shown";
import type { LastRead } from "@/services/reports/view";

type List = FlashListRef<ListItem>;

/** The list only estimates the rows that it has not drawn, so after a long jump they shift for a moment. */
const SETTLING = { looks: 8, everyMs: 150 };

/** The edge that a row lies beyond, as a `viewPosition`. None if it is wholly in view. */
function edgeHiding(list: List, index: number): 0 | 1 | undefined {
  const row = list.getLayout(index);
  if (!row) return undefined;
  const top =
    row.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  if (top < -1) return 0;
  return top + row.height > list.getWindowSize().height + 1 ? 1 : undefined;
}

interface Shown {
  report: Report;
  items: ListItem[];
  /** The number of the finding that is open beside the list. */
  current: number | undefined;
  /** Or the one that was last open over it. */
  read: LastRead | undefined;
}

/** Scrolls to each finding that is opened, and to the top for a new filter. Returns the list's `onLoad`. */
export function useListPosition(
  list: RefObject<List | null>,
  { report, items, current, read }: Shown,
): () => void {
  const words = useWords();
  const view = useReportView(report.checkId);
  const moves = useRef(0);
  const reveal = async (index: number): Promise<void> => {
    const move = ++moves.current;
    const placeNow = (): number | undefined =>
      list.current?.getLayout(index)?.y;
    let aimedAt: number | undefined;
    for (let look = 0; look < SETTLING.looks; look++) {
      if (!list.current || move !== moves.current) return;
      const edge = edgeHiding(list.current, index);
      if (edge === undefined && look === 0) return;
      // Out of view though it has not shifted: the user has scrolled on.
      if (edge !== undefined && placeNow() === aimedAt) return;
      aimedAt = placeNow();
      await (edge === undefined
        ? new Promise((resolve) => setTimeout(resolve, SETTLING.everyMs))
        : list.current.scrollToIndex({
            index,
            viewPosition: read ? 0.5 : edge,
          }));
    }
  };
  const toOpened = (): boolean => {
    const number = read ? shownAt(words, report, read)?.number : current;
    const index = items.findIndex((item) => keyOf(item) === number);
    if (index >= 0) void reveal(index);
    return index >= 0;
  };
  const toTop = (): void => {
    moves.current++;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };

  // A hidden tab is frozen, so it may learn of a new filter and a new finding at once.
  const opened = read ?? current;
  const before = useRef({ view, opened });
  useEffect(() => {
    const last = before.current;
    before.current = { view, opened };
    const filtered = last.view !== view;
    const follows =
      last.opened !== opened || (filtered && current && !view.search);
    if (follows && toOpened()) return;
    if (filtered) toTop();
  });
  return toOpened;
}
