import type { ReactElement } from "react";
import { Documents } from "@/components/check-detail/Documents";
import { Outcome } from "@/components/check-detail/Outcome";
import { Requests } from "@/components/check-detail/Requests";
import { TenderCard } from "@/components/check-detail/TenderCard";
import { Timeline } from "@/components/check-detail/Timeline";
import { QueryState } from "@/components/common/QueryState";
import { Screen } from "@/components/common/Screen";
import type { ScreenProps } from "@/constants/routes";
import { strings } from "@/constants/strings";
import { useCheck } from "@/hooks/queries/useChecks";
import { reloadCheck } from "@/services/checkUpdates";

export function CheckDetailScreen({
  route,
}: ScreenProps<"CheckDetail">): ReactElement {
  const text = strings.checks;
  const { checkId } = route.params;
  const { check, detail } = useCheck(checkId);
  // A detail from before the last status change would offer actions that are gone.
  const current = detail.data?.status === check?.status && detail.data;
  const state = <QueryState query={detail} cards={check ? 1 : 2} />;
  return (
    <Screen
      title={text.detailTitle}
      subtitle={check && text.order(check.orderRef)}
      onRefresh={() => reloadCheck(checkId)}
    >
      {detail.data && state}
      {check && <TenderCard check={check} />}
      {check && <Outcome check={check} />}
      {!detail.data && state}
      {current && (
        <>
          <Requests check={current} />
          <Timeline check={current} />
          <Documents
            title={text.files}
            checkId={checkId}
            documents={current.documents}
          />
        </>
      )}
    </Screen>
  );
}
