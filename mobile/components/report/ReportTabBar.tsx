import { type Category, categorySchema, type Report } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { PinnedText } from "@/components/common/PinnedText";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Tappable } from "@/components/common/Tappable";
import { colors, TONES } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useProgress } from "@/hooks/useReportProgress";
import { useReportView, useShownFindings } from "@/hooks/useReportView";
import { useWords } from "@/hooks/useWords";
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
export function TabProgress({
  report,
  category,
  className,
}: TabProps & { className: string }): ReactElement | null {
  const { report: text, terms } = useWords();
  const { fixed, total } = useProgress(report.findings, category);
  const done = category === "rejection_risk" && total > 0 && fixed === total;
  useAnnouncement(done ? text.allRisksFixed : undefined);
  if (total === 0) return null;
  return (
    <View className={className}>
      <View role="status">
        {done && (
          <PinnedText variant="smallStrong" tone="done" className="pb-1">
            {text.allRisksFixed}
          </PinnedText>
        )}
      </View>
      <View className="flex-row items-center gap-3">
        <PinnedText variant="smallStrong">
          {text.progress({ fixed, total })}
        </PinnedText>
        <View className="flex-1">
          <ProgressBar
            value={fixed / total}
            label={terms.categories[category].name}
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
  wide,
  onPress,
}: TabProps & {
  active: boolean;
  wide: boolean;
  onPress: () => void;
}): ReactElement {
  const { report: text, terms } = useWords();
  const view = useReportView(report.checkId);
  const searching = view.search.trim() !== "";
  const { length } = useShownFindings(report.findings, category, {
    ...view,
    byDocument: false,
    hideFixed: view.hideFixed && searching,
  });
  const { icon, tone } = CATEGORY_LOOKS[category];
  const { color } = TONES[tone];
  // Its name is by far the longest, so it is the one that wraps.
  const shrink = category === "rejection_risk" ? "shrink" : "";
  const tab = terms.categories[category].name;
  return (
    <Tappable
      role={TAB_ROLE}
      aria-selected={active}
      aria-label={(searching ? text.tabMatches : text.tabCount)({
        tab,
        count: length,
      })}
      repeats
      onPress={onPress}
      {...pressOnSpace(onPress)}
      className={`items-center justify-center rounded-2xl active:opacity-70 ${wide ? "min-h-11 flex-row gap-2.5 px-3.5" : "min-h-12 grow flex-col-reverse px-1.5 py-1"} ${shrink}`}
      style={{
        backgroundColor: active ? color : colors[wide ? "paper" : "canvas"],
      }}
    >
      <PinnedText
        variant={wide ? "smallStrong" : "captionStrong"}
        tone={active ? "paper" : "muted"}
        className="text-center"
      >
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
    </Tappable>
  );
}

interface Props {
  report: Report;
  current: Category;
  wide: boolean;
  onTab: (category: Category) => void;
}

export function ReportTabBar({
  report,
  current,
  wide,
  onTab,
}: Props): ReactElement {
  return (
    <View role="tablist" className="flex-row gap-1.5">
      {categorySchema.options.map((category) => (
        <Tab
          key={category}
          report={report}
          category={category}
          active={category === current}
          wide={wide}
          onPress={() => {
            haptics.press();
            onTab(category);
          }}
        />
      ))}
    </View>
  );
}
