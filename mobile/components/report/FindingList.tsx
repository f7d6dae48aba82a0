import type { Category, Finding, Report } from "@bidcheck/contract";
import { useNavigation } from "@react-navigation/native";
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from "@shopify/flash-list";
import {
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { View } from "react-native";
import { StaleNotice } from "@/components/common/QueryState";
import { usePullToRefresh } from "@/components/common/Screen";
import { Text } from "@/components/common/Text";
import { strings } from "@/constants/strings";
import { useCachedReport } from "@/hooks/queries/useReport";
import { useReportView, useShownFindings } from "@/hooks/useReportView";
import { inSameDocument } from "@/services/reports/arrange";
import { setFilter } from "@/services/reports/view";
import { tickQueue } from "@/services/ticks";
import { FilterBar } from "./FilterBar";
import { FindingRow } from "./FindingRow";
import { NoFindings } from "./NoFindings";

/** A finding, or the name of the document whose findings follow. */
type Item = Finding | string;

const PADDING = { paddingHorizontal: 16 };
// A search redraws every row, so rows below the screen are drawn only once the list is scrolled.
const DRAW_AHEAD = { atTop: 20, scrolled: 250 };
// A new filter would otherwise scroll the search field away to hold a row in place.
const NO_ANCHOR = { disabled: true };

const keyOf = (item: Item): string =>
  typeof item === "string" ? item : item.id;
const typeOf = (item: Item): string => typeof item;

function withDocumentNames(findings: Finding[]): Item[] {
  return findings.flatMap((finding, index) => {
    const above = findings[index - 1];
    return above && inSameDocument(above, finding)
      ? [finding]
      : [finding.documentName, finding];
  });
}

function Disclaimer(): ReactElement {
  return (
    <Text variant="caption" tone="muted" className="px-4 py-6 text-center">
      {strings.common.disclaimer}
    </Text>
  );
}

interface Props {
  report: Report;
  category: Category;
}

export function FindingList({ report, category }: Props): ReactElement {
  const { checkId, findings } = report;
  const { navigate } = useNavigation();
  const query = useCachedReport(checkId);
  const view = useReportView(checkId);
  const shown = useShownFindings(findings, category, view);
  const hasFindings = findings.some((one) => one.category === category);
  const items = useMemo(
    () => (view.byDocument ? withDocumentNames(shown) : shown),
    [view.byDocument, shown],
  );
  const pull = usePullToRefresh(() => {
    setFilter(checkId, {});
    void tickQueue.flush();
    return query.refetch();
  });

  const [scrolled, setScrolled] = useState(false);
  const list = useRef<FlashListRef<Item>>(null);
  // biome-ignore lint/correctness/useExhaustiveDependencies: a filter set on one tab starts every tab at its top
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view.search, view.hideFixed, view.byDocument]);

  const open = useCallback(
    (number: number) =>
      navigate("Finding", { checkId, finding: String(number) }),
    [navigate, checkId],
  );
  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item }) =>
      typeof item === "string" ? (
        <Text variant="smallStrong" level={2} className="px-1 pt-4">
          {item}
        </Text>
      ) : (
        <FindingRow checkId={checkId} finding={item} onOpen={open} />
      ),
    [checkId, open],
  );

  return (
    <>
      <FlashList
        ref={list}
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        drawDistance={scrolled ? DRAW_AHEAD.scrolled : DRAW_AHEAD.atTop}
        onScroll={({ nativeEvent }) =>
          setScrolled(nativeEvent.contentOffset.y > 0)
        }
        contentContainerStyle={PADDING}
        maintainVisibleContentPosition={NO_ANCHOR}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View className="gap-3 pt-1">
            <FilterBar checkId={checkId} />
          </View>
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
      <StaleNotice query={query} />
    </>
  );
}
