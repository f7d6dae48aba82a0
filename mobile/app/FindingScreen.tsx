import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/common/IconButton";
import { StaleNotice } from "@/components/common/QueryState";
import { Screen, Scroll } from "@/components/common/Screen";
import { EvidenceCard } from "@/components/finding/EvidenceCard";
import { FindingFooter } from "@/components/finding/FindingFooter";
import { FindingSkeleton } from "@/components/finding/FindingSkeleton";
import { FindingText } from "@/components/finding/FindingText";
import { NoFinding } from "@/components/finding/NoFinding";
import type { ScreenProps } from "@/constants/routes";
import { strings } from "@/constants/strings";
import { useCheck } from "@/hooks/queries/useChecks";
import { useFinding } from "@/hooks/queries/useReport";
import {
  CAN_SHARE,
  copyFinding,
  shareFinding,
} from "@/services/reports/sharing";

export function FindingScreen({
  navigation,
  route,
}: ScreenProps<"Finding">): ReactElement {
  const text = strings.finding;
  const { checkId } = route.params;
  const { query, finding } = useFinding(route.params);
  const tender = useCheck(checkId).check?.tenderTitle;
  if (!query.data || !finding) {
    return (
      <NoFinding
        title={text.title}
        absent={text.missing}
        query={query}
        skeleton={<FindingSkeleton />}
      />
    );
  }

  return (
    <Screen
      title={text.title}
      subtitle={tender}
      scroll={false}
      action={
        <View className="flex-row gap-2">
          <IconButton
            icon="copy"
            label={text.copy}
            onPress={() => copyFinding(finding, tender)}
          />
          {CAN_SHARE && (
            <IconButton
              icon="share"
              label={text.share}
              onPress={() => shareFinding(finding, tender)}
            />
          )}
        </View>
      }
      notice={<StaleNotice query={query} />}
      footer={
        <FindingFooter
          report={query.data}
          finding={finding}
          onMove={(number) => navigation.setParams({ finding: String(number) })}
        />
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
