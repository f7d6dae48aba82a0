import type { Finding } from "@bidcheck/contract";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { StaleNotice } from "@/components/common/QueryState";
import { Screen } from "@/components/common/Screen";
import { Bone, Skeleton } from "@/components/common/Skeleton";
import { FindingFooter } from "@/components/finding/FindingFooter";
import { FindingView } from "@/components/finding/FindingView";
import { NoFinding } from "@/components/finding/NoFinding";
import { SendButtons } from "@/components/finding/SendButtons";
import type { ScreenProps } from "@/constants/routes";
import { useCheck } from "@/hooks/queries/useChecks";
import { useFinding } from "@/hooks/queries/useReport";
import { useOpenBesideList } from "@/hooks/useOpenBesideList";
import { useOpenSource, useSavedSources } from "@/hooks/useSources";
import { useUnreadChange } from "@/hooks/useUnreadChange";
import { useWords } from "@/hooks/useWords";
import { setLastRead } from "@/services/reports/view";

function FindingSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3 px-1">
        <Bone className="h-6 w-28" />
        <Bone className="h-5 w-11/12" />
      </View>
      <Card className="gap-4">
        <View className="flex-row items-center gap-3">
          <Bone className="h-9 w-9" />
          <View className="flex-1 gap-2">
            <Bone className="h-3 w-1/2" />
            <Bone className="h-3 w-16" />
          </View>
        </View>
        <View className="gap-2.5 border-l-[3px] border-l-hairline py-1 pl-3.5">
          <Bone className="h-4 w-full" />
          <Bone className="h-4 w-2/3" />
        </View>
      </Card>
      <Card className="gap-2.5">
        <Bone className="h-3 w-32" />
        <Bone className="h-4 w-full" />
        <Bone className="h-4 w-3/4" />
      </Card>
    </Skeleton>
  );
}

export function FindingScreen({
  navigation,
  route,
}: ScreenProps<"Finding">): ReactElement {
  const text = useWords().finding;
  const { checkId } = route.params;
  const { query, finding } = useFinding(route.params);
  const tender = useCheck(checkId).check?.tenderTitle;
  const open = useOpenSource(checkId);
  const change = useUnreadChange(finding);
  useOpenBesideList(checkId, finding);
  useSavedSources(query.data, finding);
  const { number, category } = finding ?? {};
  useEffect(() => {
    if (number && category) setLastRead(checkId, { number, category });
  }, [checkId, number, category]);
  if (!query.data || !finding) {
    return (
      <NoFinding
        title={text.title}
        finding={route.params.finding}
        query={query}
        skeleton={<FindingSkeleton />}
      />
    );
  }

  const moveTo = (to: Finding): void =>
    navigation.setParams({ finding: String(to.number) });

  return (
    <Screen
      title={text.title}
      subtitle={tender}
      scroll={false}
      action={<SendButtons checkId={checkId} findings={[finding]} />}
      notice={<StaleNotice query={query} />}
      footer={
        <FindingFooter
          report={query.data}
          finding={finding}
          change={change}
          onMove={moveTo}
        />
      }
    >
      <FindingView
        key={change.seen}
        checkId={checkId}
        finding={finding}
        className="px-4 pt-1 pb-6"
        opener={(cited) => () => open(cited)}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
