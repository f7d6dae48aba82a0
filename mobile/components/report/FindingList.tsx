import type { Category, Report } from "@bidcheck/contract";
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from "@shopify/flash-list";
import { notifyManager } from "@tanstack/react-query";
import { type ReactElement, useCallback, useRef, useState } from "react";
import { View } from "react-native";
import { GoneRow } from "@/components/common/GoneRow";
import { usePullToRefresh } from "@/components/common/Screen";
import { Caption, Text } from "@/components/common/Text";
import { useCachedReport } from "@/hooks/queries/useReport";
import { useLastRead } from "@/hooks/useReportView";
import { useWords } from "@/hooks/useWords";
import {
  isFinding,
  keyOf,
  type ListItem,
  whyGone,
} from "@/services/reports/listItems";
import { fileNameOf } from "@/services/reports/place";
import { tickQueue } from "@/services/ticks";
import { FilterBar } from "./FilterBar";
import { FindingRow } from "./FindingRow";
import { NoFindings } from "./NoFindings";
import { SendList } from "./SendList";
import { SummaryPlace } from "./SummaryPlace";
import { useListPosition } from "./useListPosition";

const PADDING = { paddingHorizontal: 16 };
// A search redraws every row, so rows below the screen are drawn only once the list is scrolled.
const DRAW_AHEAD = { atTop: 20, scrolled: 250 };
// A new filter would otherwise scroll the search field away to hold a row in place.
const NO_ANCHOR = { disabled: true };

const nameOf = (item: ListItem): string => JSON.stringify(keyOf(item));
const typeOf = (item: ListItem): string => (isFinding(item) ? "row" : "other");

function Disclaimer(): ReactElement {
  const words = useWords();
  return (
    <Caption className="px-4 py-6 text-center">
      {words.terms.disclaimer}
    </Caption>
  );
}

interface Props {
  report: Report;
  category: Category;
  items: ListItem[];
  /** They stand as before a correction, whose summary would move them. */
  corrected: boolean;
  wide: boolean;
  /** The number of the row that is open beside the list. */
  current: number | undefined;
  onOpen: (number: number) => void;
  /** After a pull, which asks for all that was held back. */
  onRefreshed: () => void;
}

export function FindingList({
  report,
  category,
  items,
  corrected,
  wide,
  current,
  onOpen,
  onRefreshed,
}: Props): ReactElement {
  const words = useWords();
  const { checkId, findings } = report;
  const { refetch } = useCachedReport(checkId);
  const hasFindings = findings.some((one) => one.category === category);
  const pull = usePullToRefresh(() => {
    void tickQueue.flush();
    // Queued behind the answer, which reaches the screen a moment after the promise.
    return refetch().finally(notifyManager.batchCalls(onRefreshed));
  });

  const [scrolled, setScrolled] = useState(false);
  const list = useRef<FlashListRef<ListItem>>(null);
  const lastRead = useLastRead(checkId);
  const read = !wide && lastRead?.category === category ? lastRead : undefined;
  const marked = current ?? read?.number;
  const revealMarked = useListPosition(list, { report, items, current, read });

  // Recycled rows stand in the page in any order, so beside the finding Tab stops at one row only.
  const stop = wide ? (current ?? items.find(isFinding)?.number) : undefined;
  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item, index }) =>
      isFinding(item) ? (
        <FindingRow
          checkId={checkId}
          finding={item}
          onOpen={onOpen}
          dense={wide}
          current={item.number === marked}
          tabStop={!wide || item.number === stop}
        />
      ) : "gone" in item ? (
        <GoneRow
          {...whyGone(words, report, item.key)}
          height={list.current?.getLayout(index)?.height}
          className={wide ? "p-1" : "pt-2.5"}
        />
      ) : (
        <View
          className={`flex-row items-center ${wide ? "border-b border-b-hairline pt-2 pr-1 pl-4" : "-mb-2 pt-2 pl-1"}`}
        >
          <Text
            variant="smallStrong"
            tone={wide ? "muted" : "ink"}
            level={2}
            className="flex-1 py-1"
          >
            {fileNameOf(words, item.firstOfDocument)}
          </Text>
          <SendList
            checkId={checkId}
            category={category}
            documentOf={item.firstOfDocument}
          />
        </View>
      ),
    [report, checkId, category, onOpen, wide, marked, stop, words],
  );

  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={renderItem}
      keyExtractor={nameOf}
      getItemType={typeOf}
      drawDistance={scrolled ? DRAW_AHEAD.scrolled : DRAW_AHEAD.atTop}
      onScroll={({ nativeEvent }) =>
        setScrolled(nativeEvent.contentOffset.y > 0)
      }
      onLoad={revealMarked}
      contentContainerStyle={wide ? undefined : PADDING}
      maintainVisibleContentPosition={NO_ANCHOR}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
          {!wide && <FilterBar report={report} category={category} />}
          <SummaryPlace report={report} wide={wide} held={corrected} />
        </>
      }
      ListEmptyComponent={
        <NoFindings
          checkId={checkId}
          category={category}
          filtered={hasFindings}
        />
      }
      ListFooterComponent={Disclaimer}
      {...pull}
    />
  );
}
