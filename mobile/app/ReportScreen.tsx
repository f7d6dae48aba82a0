import { isUnfinished } from "@bidcheck/contract";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { DeadlineLine } from "@/components/common/Deadline";
import { EmptyState } from "@/components/common/EmptyState";
import { QueryState } from "@/components/common/QueryState";
import { Screen } from "@/components/common/Screen";
import { Bone, Skeleton } from "@/components/common/Skeleton";
import { SaveOffline } from "@/components/offline/SaveOffline";
import { ReportTabs } from "@/components/report/ReportTabs";
import type { ScreenProps } from "@/constants/routes";
import { useCheck } from "@/hooks/queries/useChecks";
import { useReport } from "@/hooks/queries/useReport";
import { useWide } from "@/hooks/useWide";
import { useWords } from "@/hooks/useWords";
import { forgetView } from "@/services/reports/view";

function ReportSkeleton(): ReactElement {
  return (
    <Skeleton gap={10}>
      <Bone className="h-12 w-full" />
      <View className="flex-row gap-2">
        <Bone className="h-8 w-28" />
        <Bone className="h-8 w-32" />
      </View>
      {[1, 2, 3, 4, 5].map((row) => (
        <Card key={row} className="flex-row gap-4">
          <Bone className="h-6 w-6" />
          <View className="flex-1 gap-2.5 pt-1">
            <Bone className="h-4 w-11/12" />
            <Bone className="h-4 w-1/2" />
            <Bone className="h-3 w-2/3" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

export function ReportScreen({ route }: ScreenProps<"Report">): ReactElement {
  const text = useWords().report;
  const { checkId } = route.params;
  const query = useReport(checkId);
  const { check } = useCheck(checkId);
  const wide = useWide();
  useEffect(() => () => forgetView(checkId), [checkId]);

  const frame = { longTitle: true, title: check?.tenderTitle ?? text.title };
  if (query.data) {
    const deadline = check && (
      <View className={wide ? "max-w-form px-1" : "px-5 pb-2"}>
        <DeadlineLine check={check} />
      </View>
    );
    return (
      <Screen
        {...frame}
        scroll={false}
        wide={wide}
        action={
          <>
            {wide && deadline}
            <SaveOffline checkId={checkId} />
          </>
        }
      >
        {!wide && deadline}
        <ReportTabs report={query.data} />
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
