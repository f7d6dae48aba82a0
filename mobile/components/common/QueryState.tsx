import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { describeFailedLoad, hasCode } from "@/api/errors";
import { strings } from "@/constants/strings";
import { useOnline } from "@/hooks/useOnline";
import { formatMoment } from "@/utils/dates";
import { Banner } from "./Banner";
import { ErrorState } from "./ErrorState";
import { Skeleton } from "./Skeleton";

interface Props {
  query: Pick<UseQueryResult, "data" | "error" | "dataUpdatedAt" | "refetch">;
  /** How many cards the skeleton has. */
  cards?: number;
}

/**
 * Goes above a query's content. Without data it is the skeleton or the error; with data that may
 * be out of date it is the "Last updated" banner; otherwise nothing.
 */
export function QueryState({ query, cards }: Props): ReactElement | null {
  const online = useOnline();
  const { common } = strings;
  const { data, error, dataUpdatedAt } = query;
  const retry = (): void => void query.refetch();

  if (data === undefined) {
    return error ? (
      <ErrorState error={error} onRetry={retry} />
    ) : (
      <Skeleton cards={cards} />
    );
  }
  if (online && !error) return null;
  const offline = !online || hasCode(error, "unreachable");
  const updated = common.lastUpdated(formatMoment(dataUpdatedAt));
  const outdated = !offline && hasCode(error, "app_outdated");
  return (
    <Banner
      icon={offline ? "wifi-off" : "alert-triangle"}
      tone={offline ? "neutral" : "waiting"}
      title={offline ? common.noConnection : describeFailedLoad(error).title}
      message={outdated ? `${updated}. ${common.appOutdatedHint}` : updated}
      action={online ? { label: common.retry, onPress: retry } : undefined}
    />
  );
}
