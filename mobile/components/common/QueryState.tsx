import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { describeFailedLoad, hasCode } from "@/api/errors";
import { SignOutSheet } from "@/components/settings/SignOutSheet";
import { CLIENT } from "@/constants/client";
import { useLasting } from "@/hooks/useLasting";
import { useOnline } from "@/hooks/useOnline";
import { useWords } from "@/hooks/useWords";
import { formatMoment } from "@/utils/dates";
import { ErrorState } from "./ErrorState";
import { NotForThisAddress } from "./NotForThisAddress";
import { Notice } from "./Notice";

export type Query = Pick<
  UseQueryResult,
  "data" | "error" | "dataUpdatedAt" | "refetch" | "isFetching"
>;

/** A load that takes longer than this is worth a word. */
export const SLOW_MS = 1_500;

/** Stands in for a query's content until there is any: the skeleton, or the error. */
export function QueryState({
  query,
  skeleton,
}: {
  query: Query;
  skeleton: ReactElement;
}): ReactElement | null {
  // Here, because each new try clears the error for a moment, which must not close the sheet.
  const [switching, setSwitching] = useState(false);
  const { data, error } = query;
  if (data !== undefined) return null;
  const failure = hasCode(error, "not_found") ? (
    <NotForThisAddress onSwitch={() => setSwitching(true)} />
  ) : (
    <ErrorState error={error} onRetry={() => void query.refetch()} />
  );
  return (
    <>
      {error ? failure : skeleton}
      {switching && (
        <SignOutSheet visible toSwitch onClose={() => setSwitching(false)} />
      )}
    </>
  );
}

/** "Last updated", while the query's content may be out of date. */
export function StaleNotice({ query }: { query: Query }): ReactElement | null {
  const words = useWords();
  const online = useOnline();
  const { common } = words;
  const { data, error } = query;
  const slow = useLasting(query.isFetching, SLOW_MS);
  const failing = !online || error !== null;
  if (data === undefined || !(failing || slow)) return null;

  const updated = common.lastUpdated({
    when: formatMoment(words, query.dataUpdatedAt),
  });
  if (!failing)
    return (
      <Notice icon="refresh-cw" title={common.updating} message={updated} />
    );
  const offline = !online || hasCode(error, "unreachable");
  const outdated = !offline && hasCode(error, "app_outdated");
  const retry = { label: common.retry, onPress: () => void query.refetch() };
  return (
    <Notice
      icon={offline ? "wifi-off" : "alert-triangle"}
      tone={offline ? "neutral" : "waiting"}
      title={
        offline ? common.noConnection : describeFailedLoad(words, error).title
      }
      message={
        outdated ? `${updated}. ${common.appOutdatedHint[CLIENT]}` : updated
      }
      action={online ? retry : undefined}
    />
  );
}
