import type { Report } from "@bidcheck/contract";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { WhileVisible } from "@/components/common/WhileVisible";
import { useHeldOrder } from "@/hooks/useHeldOrder";
import { useReportView, useShownFindings } from "@/hooks/useReportView";
import { useWide } from "@/hooks/useWide";
import { itemKeys, itemsAt } from "@/services/reports/listItems";
import { FindingList } from "./FindingList";
import { HeldBackNotice } from "./HeldBackNotice";
import type { TabRoutes } from "./tabRoutes";
import { useOpenRow } from "./useOpenRow";

interface Props extends BottomTabScreenProps<TabRoutes> {
  report: Report;
}

function Rows({ report, ...tab }: Props): ReactElement {
  const category = tab.route.name;
  const { checkId, findings, revision } = report;
  const wide = useWide();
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
  const corrected = list.above !== revision;
  const { current, open } = useOpenRow(report, items, tab);

  return (
    <>
      <View {...list.surface}>
        <FindingList
          report={report}
          category={category}
          items={items}
          corrected={corrected}
          wide={wide}
          current={current}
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

/** One tab's list. */
export function CategoryTab(props: Props): ReactElement {
  return (
    <WhileVisible>
      <Rows {...props} />
    </WhileVisible>
  );
}
