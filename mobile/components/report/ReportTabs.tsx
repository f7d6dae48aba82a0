import { type Category, categorySchema, type Report } from "@bidcheck/contract";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { memo, type ReactElement, type ReactNode, useEffect } from "react";
import { Freeze } from "react-freeze";
import { Platform } from "react-native";
import { prepareSearch } from "@/services/reports/arrange";
import { FindingList } from "./FindingList";
import { ReportTabBar } from "./ReportTabBar";

const Tabs = createBottomTabNavigator<Record<Category, undefined>>();

/**
 * A browser gives a covered screen no size, so its list would draw every row to fill itself.
 * iOS keeps the layout, and must show the list during the swipe back.
 */
function WhileVisible({ children }: { children: ReactNode }): ReactElement {
  const covered = !useIsFocused() && Platform.OS === "web";
  return <Freeze freeze={covered}>{children}</Freeze>;
}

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
