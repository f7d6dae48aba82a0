import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Banner } from "@/components/common/Banner";
import { QueryState, StaleNotice } from "@/components/common/QueryState";
import { Group } from "@/components/common/Row";
import { Screen } from "@/components/common/Screen";
import { GroupSkeleton } from "@/components/common/Skeleton";
import { DeletionForm } from "@/components/deletion/DeletionForm";
import { HoldingsSummary } from "@/components/deletion/HoldingsSummary";
import { ExportRow } from "@/components/settings/ExportRow";
import type { ScreenProps } from "@/constants/routes";
import { useDeletion } from "@/hooks/useDeletion";
import { useSession } from "@/hooks/useSession";
import { useWords } from "@/hooks/useWords";
import { deleteAsSeen } from "@/services/deletion";
import { isUnderWay } from "@/services/deletion/pending";
import { summaryQuery } from "@/services/deletion/summary";
import { summaryTarget } from "@/services/deletion/targets";

/** Deletes the whole account, or the one check that the route names. */
export function DeleteDataScreen({
  route,
  navigation,
}: ScreenProps<"DeleteData" | "DeleteCheck">): ReactElement {
  const { deletion: text, checks } = useWords();
  const checkId = route.params?.checkId;
  const { email } = useSession();
  const summary = useQuery(summaryQuery(checkId));
  const seen = summary.data;
  const target = summaryTarget(checkId, seen?.holdings.accountCreatedAt);
  const underWay = isUnderWay(useDeletion(target));
  const only = checkId ? seen?.checks[0] : undefined;

  async function confirm(version: string): Promise<void> {
    const outcome = await deleteAsSeen(version, target);
    if (checkId && outcome === "done" && navigation.isFocused())
      navigation.goBack();
  }

  return (
    <Screen
      title={text.title[target.kind]}
      subtitle={only ? checks.order({ orderRef: only.orderRef }) : email}
      notice={!underWay && <StaleNotice query={summary} />}
    >
      <QueryState query={summary} skeleton={<GroupSkeleton rows={4} />} />
      {seen && (
        <>
          <Banner
            icon="alert-triangle"
            tone="accent"
            title={text.warning}
            message={text.warningHint}
          />
          <Group>
            <ExportRow />
          </Group>
          <HoldingsSummary summary={seen} wholeAccount={!checkId} />
          <DeletionForm
            target={target}
            version={seen.holdings.version}
            onConfirm={() => void confirm(seen.holdings.version)}
          />
        </>
      )}
    </Screen>
  );
}
