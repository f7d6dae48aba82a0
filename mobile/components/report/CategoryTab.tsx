import type { Finding, Report } from "@bidcheck/contract";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useCallback, useEffect, useMemo } from "react";
import { View } from "react-native";
import { WhileVisible } from "@/components/common/WhileVisible";
import { useHeldOrder } from "@/hooks/useHeldOrder";
import { useReportView, useShownFindings } from "@/hooks/useReportView";
import { useShortcuts } from "@/hooks/useShortcuts";
import { useWide } from "@/hooks/useWide";
import { isFinding, itemKeys, itemsAt } from "@/services/reports/listItems";
import { beyondTab } from "@/services/reports/shown";
import { FindingList } from "./FindingList";
import { HeldBackNotice } from "./HeldBackNotice";
import { focusNextOpenRow } from "./rowFocus";
import type { TabRoutes } from "./tabRoutes";

interface Props extends BottomTabScreenProps<TabRoutes> {
  report: Report;
}

function Rows({
  report,
  route: { name: category, params },
  navigation,
}: Props): ReactElement {
  const { checkId, findings, revision } = report;
  const wide = useWide();
  const focused = useIsFocused();
  const view = useReportView(checkId);
  const shown = useShownFindings(findings, category, view);
  const keys = useMemo(
    () => itemKeys(shown, view.byDocument),
    [shown, view.byDocument],
  );
  const list = useHeldOrder(
    { keys, above: revision },
    { view, sizes: revision, inUse: view.hideFixed },
  );
  const items = useMemo(
    () => itemsAt(list.keys, findings, category),
    [list.keys, findings, category],
  );
  const rows = useMemo(() => items.filter(isFinding), [items]);
  const corrected = list.above !== revision;
  const named = params?.finding;

  const open = useCallback(
    (number: number | string) => {
      const finding = String(number);
      if (wide) navigation.setParams({ finding });
      else navigation.getParent()?.navigate("Finding", { checkId, finding });
    },
    [wide, navigation, checkId],
  );

  // A wide screen always has a finding open. On a narrow one, a named finding gets its own screen.
  const first = rows[0]?.number;
  useEffect(() => {
    if (!focused) return;
    // After the navigator's own effects, which on a page load would overwrite the change.
    const timer = setTimeout(() => {
      if (wide && !named && first) open(first);
      if (!wide && named) {
        navigation.setParams({ finding: undefined });
        open(named);
      }
    });
    return () => clearTimeout(timer);
  }, [focused, wide, named, first, open, navigation]);

  const place = rows.findIndex(({ number }) => String(number) === named);
  const neighbour = (direction: 1 | -1): Finding | undefined =>
    rows[place < 0 ? 0 : place + direction] ??
    beyondTab(report, category, direction);
  const move = (direction: 1 | -1) => (): void => {
    const next = neighbour(direction);
    if (!next) return;
    focusNextOpenRow();
    navigation.navigate(next.category, { finding: String(next.number) });
  };
  const [down, up] = [move(1), move(-1)];
  useShortcuts(
    { ArrowDown: down, ArrowRight: down, ArrowUp: up, ArrowLeft: up },
    wide && focused,
  );

  return (
    <>
      <View {...list.surface}>
        <FindingList
          report={report}
          category={category}
          items={items}
          corrected={corrected}
          wide={wide}
          current={wide ? rows[place]?.number : undefined}
          onOpen={open}
          onRefreshed={list.catchUp}
        />
      </View>
      {list.behind && (
        <HeldBackNotice
          corrected={corrected}
          held={list.keys}
          latest={shown}
          onShow={list.catchUp}
        />
      )}
    </>
  );
}

/** One tab's list, and what opening a row does. */
export function CategoryTab(props: Props): ReactElement {
  return (
    <WhileVisible>
      <Rows {...props} />
    </WhileVisible>
  );
}
