import type { Category, Report } from "@bidcheck/contract";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Platform, Pressable, View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { PinnedText } from "@/components/common/PinnedText";
import { ProgressBar } from "@/components/common/ProgressBar";
import { strings } from "@/constants/strings";
import { colors, TONES } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useProgress } from "@/hooks/useReportProgress";
import { useReportView, useShownFindings } from "@/hooks/useReportView";
import { haptics } from "@/utils/haptics";
import { pressOnSpace } from "@/utils/pressOnSpace";
import { CATEGORY_LOOKS } from "./categoryLooks";

// iOS has no trait for a tab, so VoiceOver would not say that it can be pressed.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

interface TabProps {
  report: Report;
  category: Category;
}

/** Below the list, so that the closing sentence moves no row when it appears. */
function TabProgress({ report, category }: TabProps): ReactElement | null {
  const text = strings.report;
  const { fixed, total } = useProgress(report.findings, category);
  const done = category === "rejection_risk" && total > 0 && fixed === total;
  useAnnouncement(done ? text.allRisksFixed : undefined);
  if (total === 0) return null;
  return (
    <View className="px-1">
      <View role="status">
        {done && (
          <PinnedText variant="smallStrong" tone="done" className="pb-1">
            {text.allRisksFixed}
          </PinnedText>
        )}
      </View>
      <View className="flex-row items-center gap-3">
        <PinnedText variant="smallStrong">
          {text.progress(fixed, total)}
        </PinnedText>
        <View className="flex-1">
          <ProgressBar
            value={fixed / total}
            label={text.categories[category].tab}
          />
        </View>
      </View>
    </View>
  );
}

function Tab({
  report,
  category,
  active,
  onPress,
}: TabProps & { active: boolean; onPress: () => void }): ReactElement {
  const text = strings.report;
  const view = useReportView(report.checkId);
  const searching = view.search.trim() !== "";
  const { length } = useShownFindings(report.findings, category, {
    ...view,
    byDocument: false,
    hideFixed: view.hideFixed && searching,
  });
  const { icon, tone } = CATEGORY_LOOKS[category];
  const { color } = TONES[tone];
  const { tab } = text.categories[category];
  return (
    <Pressable
      role={TAB_ROLE}
      aria-selected={active}
      aria-label={(searching ? text.tabMatches : text.tabCount)(tab, length)}
      onPress={onPress}
      {...pressOnSpace(onPress)}
      className="min-h-14 grow flex-col-reverse items-center justify-center rounded-2xl px-2 py-1 active:opacity-70"
      style={{ backgroundColor: active ? color : colors.canvas }}
    >
      <PinnedText variant="captionStrong" tone={active ? "paper" : "muted"}>
        {tab}
      </PinnedText>
      <View className="flex-row items-center gap-1.5">
        <Icon
          name={searching ? "search" : icon}
          size={16}
          color={active ? colors.paper : color}
        />
        <PinnedText variant="label" tone={active ? "paper" : "ink"}>
          {length}
        </PinnedText>
      </View>
    </Pressable>
  );
}

export function ReportTabBar({
  report,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { report: Report }): ReactElement {
  const categories = state.routeNames as Category[];
  const current = categories[state.index] ?? "rejection_risk";
  return (
    <View
      className="gap-2.5 rounded-t-3xl border border-hairline border-b-0 bg-paper px-3 pt-3"
      style={{ paddingBottom: Math.max(insets.bottom, 12) }}
    >
      <TabProgress report={report} category={current} />
      <View role="tablist" className="flex-row gap-1.5">
        {categories.map((category) => (
          <Tab
            key={category}
            report={report}
            category={category}
            active={category === current}
            onPress={() => {
              haptics.press();
              navigation.navigate(category);
            }}
          />
        ))}
      </View>
    </View>
  );
}
