import { categorySchema, type Report } from "@bidcheck/contract";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { memo, type ReactElement, useEffect } from "react";
import { colors } from "@/constants/theme";
import { useWide } from "@/hooks/useWide";
import { useWords } from "@/hooks/useWords";
import { prepareSearch } from "@/services/reports/matching";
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
  const words = useWords();
  useEffect(
    () => prepareSearch(words, report.findings),
    [words, report.findings],
  );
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
      layout={({ children, ...tabs }) => (
        <ReportLayout report={report} tabs={tabs}>
          {children}
        </ReportLayout>
      )}
    >
      {categorySchema.options.map((category) => (
        <Tabs.Screen key={category} name={category}>
          {(screen) => <CategoryTab {...screen} report={report} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
});
