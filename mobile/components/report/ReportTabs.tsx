import { type Category, categorySchema, type Report } from "@bidcheck/contract";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { memo, type ReactElement, useEffect } from "react";
import { WhileVisible } from "@/components/common/WhileVisible";
import { prepareSearch } from "@/services/reports/arrange";
import { FindingList } from "./FindingList";
import { ReportTabBar } from "./ReportTabBar";

const Tabs = createBottomTabNavigator<Record<Category, undefined>>();

export const ReportTabs = memo(function ReportTabs({
  report,
}: {
  report: Report;
}): ReactElement {
  useEffect(() => prepareSearch(report.findings), [report.findings]);
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(bar) => <ReportTabBar {...bar} report={report} />}
    >
      {categorySchema.options.map((category) => (
        <Tabs.Screen key={category} name={category}>
          {() => (
            <WhileVisible>
              <FindingList report={report} category={category} />
            </WhileVisible>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
});
