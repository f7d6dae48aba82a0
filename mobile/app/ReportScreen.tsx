import { isUnfinished } from "@bidcheck/contract";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { Deadline } from "@/components/common/Deadline";
import { EmptyState } from "@/components/common/EmptyState";
import { QueryState } from "@/components/common/QueryState";
import { Screen } from "@/components/common/Screen";
import { ReportSkeleton } from "@/components/report/ReportSkeleton";
import { ReportTabs } from "@/components/report/ReportTabs";
import type { ScreenProps } from "@/constants/routes";
import { useCheck } from "@/hooks/queries/useChecks";
import { useReport } from "@/hooks/queries/useReport";
import { useSettledReport } from "@/hooks/useSettledReport";
import { useWide } from "@/hooks/useWide";
import { useWords } from "@/hooks/useWords";
import { forgetView } from "@/services/reports/view";

export function ReportScreen({ route }: ScreenProps<"Report">): ReactElement {
  const text = useWords().report;
  const { checkId } = route.params;
  const query = useReport(checkId);
  const { check } = useCheck(checkId);
  const { shown, behind, catchUp, surface } = useSettledReport(query.data);
  const wide = useWide();
  useEffect(() => () => forgetView(checkId), [checkId]);

  const frame = { title: text.title, subtitle: check?.tenderTitle };
  if (shown) {
    const deadline = check && (
      <View className={wide ? "max-w-form px-1" : "px-5 pb-2"}>
        <Deadline check={check} />
      </View>
    );
    return (
      <Screen {...frame} scroll={false} wide={wide} action={wide && deadline}>
        {!wide && deadline}
        <View {...surface}>
          <ReportTabs report={shown} behind={behind} catchUp={catchUp} />
        </View>
      </Screen>
    );
  }
  return (
    <Screen {...frame}>
      {query.error && check && isUnfinished(check.status) ? (
        <EmptyState
          icon="clock"
          tone="progress"
          title={text.notReady}
          message={text.notReadyHint}
        />
      ) : (
        <QueryState query={query} skeleton={<ReportSkeleton />} />
      )}
    </Screen>
  );
}
