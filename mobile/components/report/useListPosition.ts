import type { Report } from "@bidcheck/contract";
import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef } from "react";
import { useReportView } from "@/hooks/useReportView";
import { useWords } from "@/hooks/useWords";
import { keyOf, type ListItem } from "@/services/reports/listItems";
import { shownAt } from "@/services/reports/shown";
import type { LastRead } from "@/services/reports/view";

type List = FlashListRef<ListItem>;

/** Brings a row that is not wholly in view to the nearer edge, or to the middle. */
function reveal(list: List, index: number, centred: boolean): void {
  const row = list.getLayout(index);
  if (!row) return;
  const top =
    row.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  const below = top + row.height > list.getWindowSize().height;
  if (top >= 0 && !below) return;
  const edge = below ? 1 : 0;
  void list.scrollToIndex({ index, viewPosition: centred ? 0.5 : edge });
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
  const toOpened = (): boolean => {
    const number = read ? shownAt(words, report, read)?.number : current;
    const index = items.findIndex((item) => keyOf(item) === number);
    if (list.current && index >= 0) reveal(list.current, index, Boolean(read));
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
