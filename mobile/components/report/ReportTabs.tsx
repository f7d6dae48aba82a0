import { type Category, categorySchema, type Report } from "@bidcheck/contract";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { memo, type ReactElement, useEffect } from "react";
import { Notice } from "@/components/common/Notice";
import { colors } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useWide } from "@/hooks/useWide";
import { useWords } from "@/hooks/useWords";
import { prepareSearch } from "@/services/reports/arrange";
import { CategoryTab } from "./CategoryTab";
import { ReportLayout } from "./ReportLayout";
import type { TabRoutes } from "./tabRoutes";

const Tabs = createBottomTabNavigator<TabRoutes>();

/** Under a list that still shows the revision before. */
function CorrectionNotice({ onShow }: { onShow: () => void }): ReactElement {
  const { correction: text, common } = useWords();
  useAnnouncement(text.arrived);
  return (
    <Notice
      tone="progress"
      icon="edit-2"
      title={text.arrived}
      action={{ label: common.show, onPress: onShow }}
    />
  );
}

interface Props {
  report: Report;
  /** A correction is waiting, and `catchUp` shows it. */
  behind: boolean;
  catchUp: () => void;
}

export const ReportTabs = memo(function ReportTabs({
  report,
  behind,
  catchUp,
}: Props): ReactElement {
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
            notice={behind && <CorrectionNotice onShow={catchUp} />}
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
          {(screen) => (
            <CategoryTab {...screen} report={report} catchUp={catchUp} />
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
});
