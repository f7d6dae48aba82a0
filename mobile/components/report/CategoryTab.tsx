import type { Finding, Report } from "@bidcheck/contract";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useCallback, useEffect, useMemo } from "react";
import { Notice } from "@/components/common/Notice";
import { WhileVisible } from "@/components/common/WhileVisible";
import { useReportView, useSteadyFindings } from "@/hooks/useReportView";
import { useShortcuts } from "@/hooks/useShortcuts";
import { useWide } from "@/hooks/useWide";
import { useWords } from "@/hooks/useWords";
import { beyondTab } from "@/services/reports/shown";
import { setFilter } from "@/services/reports/view";
import { FindingList } from "./FindingList";
import { focusNextOpenRow } from "./rowFocus";
import type { TabRoutes } from "./tabRoutes";

interface Props extends BottomTabScreenProps<TabRoutes> {
  report: Report;
  catchUp: () => void;
}

function Rows({
  report,
  route: { name: category, params },
  navigation,
  catchUp,
  visit,
}: Props & { visit: object }): ReactElement {
  const words = useWords();
  const { checkId } = report;
  const wide = useWide();
  const focused = useIsFocused();
  const view = useReportView(checkId);
  const { rows, reopened } = useSteadyFindings(report, category, view, visit);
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
      <FindingList
        report={report}
        category={category}
        rows={rows}
        wide={wide}
        current={wide ? rows[place]?.number : undefined}
        onOpen={open}
        onRefreshed={() => {
          catchUp();
          setFilter(checkId, {});
        }}
      />
      {reopened > 0 && (
        <Notice
          icon="rotate-ccw"
          tone="progress"
          title={words.report.reopened({ count: reopened })}
          action={{
            label: words.common.show,
            onPress: () => setFilter(checkId, {}),
          }}
        />
      )}
    </>
  );
}

/** One tab's list, and what opening a row does. */
export function CategoryTab(props: Props): ReactElement {
  // Noted out here, because a covered list is frozen and would not see that it was left.
  const focused = useIsFocused();
  const visit = useMemo(() => ({ focused }), [focused]);
  return (
    <WhileVisible>
      <Rows {...props} visit={visit} />
    </WhileVisible>
  );
}
