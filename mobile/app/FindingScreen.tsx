import type { Finding } from "@bidcheck/contract";
import { CommonActions } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StaleNotice } from "@/components/common/QueryState";
import { Screen, Scroll } from "@/components/common/Screen";
import { EvidenceCard } from "@/components/finding/EvidenceCard";
import { FindingFooter } from "@/components/finding/FindingFooter";
import { FindingSkeleton } from "@/components/finding/FindingSkeleton";
import { FindingText } from "@/components/finding/FindingText";
import { NoFinding } from "@/components/finding/NoFinding";
import { SendButtons } from "@/components/finding/SendButtons";
import type { ScreenProps } from "@/constants/routes";
import { useCheck } from "@/hooks/queries/useChecks";
import { useFinding } from "@/hooks/queries/useReport";
import { useOpenBesideList } from "@/hooks/useOpenBesideList";
import { useWords } from "@/hooks/useWords";

export function FindingScreen({
  navigation,
  route,
}: ScreenProps<"Finding">): ReactElement {
  const text = useWords().finding;
  const { checkId } = route.params;
  const { query, finding } = useFinding(route.params);
  const tender = useCheck(checkId).check?.tenderTitle;
  useOpenBesideList(checkId, finding);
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

  const moveTo = ({ number, category }: Finding): void => {
    navigation.setParams({ finding: String(number) });
    const list = navigation.getState().routes.at(-2);
    if (category === finding.category || list?.name !== "Report") return;
    // Back then leads to the tab that the bidder has moved on to.
    navigation.dispatch({
      ...CommonActions.setParams({ screen: category, params: undefined }),
      source: list.key,
    });
  };

  return (
    <Screen
      title={text.title}
      subtitle={tender}
      scroll={false}
      action={<SendButtons checkId={checkId} findings={[finding]} />}
      notice={<StaleNotice query={query} />}
      footer={
        <FindingFooter report={query.data} finding={finding} onMove={moveTo} />
      }
    >
      {/* Each finding opens at its top, while the footer keeps the keyboard's focus. */}
      <Scroll key={finding.number} onRefresh={query.refetch}>
        <View className="gap-4 px-4 pt-1 pb-6">
          <FindingText finding={finding} />
          {finding.evidence && (
            <EvidenceCard
              checkId={checkId}
              finding={finding}
              evidence={finding.evidence}
              onOpen={() => navigation.navigate("DocumentPage", route.params)}
            />
          )}
        </View>
      </Scroll>
    </Screen>
  );
}
