import { documentRoleSchema } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { describeFailedLoad, hasCode } from "@/api/errors";
import { Documents } from "@/components/check-detail/Documents";
import { Outcome } from "@/components/check-detail/Outcome";
import { Requests } from "@/components/check-detail/Requests";
import { TenderCard } from "@/components/check-detail/TenderCard";
import { Timeline } from "@/components/check-detail/Timeline";
import { CheckDetailSkeleton } from "@/components/checks/CheckSkeletons";
import { Notice } from "@/components/common/Notice";
import { QueryState, StaleNotice } from "@/components/common/QueryState";
import { Screen } from "@/components/common/Screen";
import { GroupSkeleton } from "@/components/common/Skeleton";
import type { ScreenProps } from "@/constants/routes";
import { useCheck } from "@/hooks/queries/useChecks";
import { useWords } from "@/hooks/useWords";
import { reloadCheck } from "@/services/checks/updates";

export function CheckDetailScreen({
  route,
}: ScreenProps<"CheckDetail">): ReactElement {
  const words = useWords();
  const { checks: text, common } = words;
  const { checkId } = route.params;
  const { check, detail } = useCheck(checkId);
  // A detail from before the last status change would offer actions that are gone.
  const current = detail.data?.status === check?.status && detail.data;
  const partial = check && !detail.data;
  const offline = hasCode(detail.error, "unreachable");
  return (
    <Screen
      title={text.detailTitle}
      subtitle={check && text.order({ orderRef: check.orderRef })}
      onRefresh={() => reloadCheck(checkId)}
      notice={
        partial && detail.error ? (
          <Notice
            icon={offline ? "wifi-off" : "alert-triangle"}
            title={
              offline
                ? common.noConnection
                : describeFailedLoad(words, detail.error).title
            }
            message={text.partlyLoaded}
            action={{ label: common.retry, onPress: () => detail.refetch() }}
          />
        ) : (
          <StaleNotice query={detail} />
        )
      }
    >
      {!check && (
        <QueryState query={detail} skeleton={<CheckDetailSkeleton />} />
      )}
      {check && <TenderCard check={check} />}
      {check && <Outcome check={check} />}
      {partial && !detail.error && <GroupSkeleton rows={3} />}
      {current && (
        <>
          <Requests check={current} />
          <Timeline check={current} />
          {documentRoleSchema.options.map((role) => (
            <Documents
              key={role}
              title={text.files[role]}
              checkId={checkId}
              documents={current.documents.filter((file) => file.role === role)}
            />
          ))}
        </>
      )}
    </Screen>
  );
}
