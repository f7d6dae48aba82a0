import type { Report } from "@bidcheck/contract";
import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef } from "react";
import { useReportView } from "@/hooks/useReportView";
import { useWords } from "@/hooks/useWords";
import { keyOf, type ListItem } from "@/services/reports/listItems";
import { shownAt } from "@/services/reports/shown";
import type { LastRead } from "@/services/reports/view";

type List = FlashListRef<ListItem>;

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
  const reveal = (index: number): void => {
    const edge = list.current ? edgeHiding(list.current, index) : undefined;
    if (edge === undefined) return;
    void list.current?.scrollToIndex({
      index,
      viewPosition: read ? 0.5 : edge,
      // Left unsaid it glides, and each row measured on the way moves the target.
      animated: false,
    });
  };
  const toOpened = (): boolean => {
    const number = read ? shownAt(words, report, read)?.number : current;
    const index = items.findIndex((item) => keyOf(item) === number);
    if (index >= 0) reveal(index);
    return index >= 0;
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
    if (filtered) list.current?.scrollToOffset({ offset: 0, animated: false });
  });
  return toOpened;
}
