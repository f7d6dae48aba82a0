import type { Report } from "@bidcheck/contract";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LIFT } from "@/components/common/Card";
import { PinnedText } from "@/components/common/PinnedText";
import { StaleNotice } from "@/components/common/QueryState";
import { useCachedReport } from "@/hooks/queries/useReport";
import { useWide } from "@/hooks/useWide";
import { useWords } from "@/hooks/useWords";
import { FilterBar } from "./FilterBar";
import { FindingSearch } from "./FindingSearch";
import { OpenFinding, PANE } from "./OpenFinding";
import { ReportTabBar, TabProgress } from "./ReportTabBar";
import { type Tabs, useTabMoves } from "./useTabMoves";

function KeyHints(): ReactElement {
  const { move, tick, search, space } = useWords().report.keys;
  const hints = [
    ["↑ ↓", move],
    [space, tick],
    ["/", search],
  ];
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1 px-5 py-2">
      {hints.map(([keys, action]) => (
        <View key={keys} className="flex-row items-center gap-1.5">
          <PinnedText
            variant="captionStrong"
            tone="muted"
            className="rounded-md border border-hairline bg-canvas px-1.5"
          >
            {keys}
          </PinnedText>
          <PinnedText variant="caption" tone="muted">
            {action}
          </PinnedText>
        </View>
      ))}
    </View>
  );
}

/** Apart, so that a poll redraws nothing else. */
function ReportNotice({ checkId }: { checkId: string }): ReactElement {
  return <StaleNotice query={useCachedReport(checkId)} />;
}

interface Props {
  report: Report;
  tabs: Tabs;
  /** The list. It keeps its place in the tree, and so its position, when the window is resized. */
  children: ReactNode;
}

export function ReportLayout({ report, tabs, children }: Props): ReactElement {
  const words = useWords();
  const wide = useWide();
  const { bottom } = useSafeAreaInsets();
  const { category, named, paused, chooseTab, leaveSearch } = useTabMoves(
    report,
    tabs,
  );
  const tabBar = (
    <ReportTabBar
      report={report}
      current={category}
      onTab={chooseTab}
      wide={wide}
    />
  );
  const progress = (frame: string): ReactElement => (
    <TabProgress report={report} category={category} className={frame} />
  );
  return (
    <View className="flex-1">
      {wide && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-2 px-4 pb-3">
          {tabBar}
          <FilterBar report={report} category={category} wide />
        </View>
      )}
      <View className={`flex-1 flex-row ${wide ? "gap-3 px-4" : ""}`}>
        <View
          role={wide ? "region" : undefined}
          aria-label={wide ? words.report.listPane : undefined}
          className={
            wide ? `${PANE} min-w-[260px] max-w-[460px] flex-[2.8]` : "flex-1"
          }
          style={wide ? LIFT : undefined}
        >
          {wide && (
            <View className="border-b border-b-hairline p-2">
              <FindingSearch checkId={report.checkId} onSubmit={leaveSearch} />
            </View>
          )}
          {children}
          {paused && <View className="absolute inset-0" />}
          {wide && progress("border-t border-t-hairline px-4 py-2.5")}
        </View>
        {wide && <OpenFinding checkId={report.checkId} named={named} />}
      </View>
      <ReportNotice checkId={report.checkId} />
      {wide ? (
        <KeyHints />
      ) : (
        <View
          className="gap-1.5 rounded-t-3xl border border-hairline border-b-0 bg-paper px-3 pt-2"
          style={{ paddingBottom: Math.max(bottom, 8) }}
        >
          {progress("px-1")}
          {tabBar}
        </View>
      )}
    </View>
  );
}
