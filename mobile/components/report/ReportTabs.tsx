import { type Category, categorySchema, type Report } from "@bidcheck/contract";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { memo, type ReactElement, useEffect } from "react";
import { colors } from "@/constants/theme";
import { useWide } from "@/hooks/useWide";
import { prepareSearch } from "@/services/reports/arrange";
import { CategoryTab } from "./CategoryTab";
import { ReportLayout } from "./ReportLayout";
import type { TabRoutes } from "./tabRoutes";

const Tabs = createBottomTabNavigator<TabRoutes>();

export const ReportTabs = memo(function ReportTabs({
  report,
}: {
  report: Report;
}): ReactElement {
  const wide = useWide();
  useEffect(() => prepareSearch(report.findings), [report.findings]);
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        sceneStyle: { backgroundColor: wide ? colors.paper : colors.canvas },
      }}
      // The layout places the tabs: below the list on a phone, above it on a laptop.
      tabBar={() => null}
      layout={({ state, navigation, children }) => {
        const tab = state.routes[state.index];
        return (
          <ReportLayout
            report={report}
            category={tab?.name as Category}
            named={tab?.params?.finding}
            onTab={(name) =>
              navigation.navigate(name, undefined, { merge: wide })
            }
          >
            {children}
          </ReportLayout>
        );
      }}
    >
      {categorySchema.options.map((category) => (
        <Tabs.Screen key={category} name={category}>
          {(screen) => <CategoryTab {...screen} report={report} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
});
