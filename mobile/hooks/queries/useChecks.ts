import type { Check, CheckDetail } from "@bidcheck/contract";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { hasCode } from "@/api/errors";
import { detailQuery, listQuery } from "@/services/checks/queries";
import { queryClient, recoveryInterval } from "@/services/queryClient";

const REFRESH_MS = 60_000;

/** Loads the list, and again each minute while the app is in front. */
export function useChecks(): UseQueryResult<Check[]> {
  return useQuery({
    ...listQuery,
    refetchInterval: ({ state }) => recoveryInterval(state.error) || REFRESH_MS,
  });
}

/** Reads the list without loading it. */
export function useListedCheck(checkId: string): Check | undefined {
  const { data } = useQuery({ ...listQuery, enabled: false });
  return data?.find(({ id }) => id === checkId);
}

export function useCheckDetail(checkId: string): UseQueryResult<CheckDetail> {
  return useQuery(detailQuery(checkId));
}

/**
 * The check's detail, and the newest that is known of its header and status. The list knows those
 * too, so a check that was never opened still shows at once, and offline.
 */
export function useCheck(checkId: string): {
  check?: Check;
  detail: UseQueryResult<CheckDetail>;
} {
  const detail = useCheckDetail(checkId);
  const listed = useListedCheck(checkId);
  const listBehind =
    detail.data && listed && detail.data.updatedAt > listed.updatedAt;
  useEffect(() => {
    if (listBehind) void queryClient.prefetchQuery(listQuery);
  }, [listBehind]);
  const detailBehind =
    detail.data && listed && listed.updatedAt > detail.data.updatedAt;

  if (hasCode(detail.error, "not_found")) return { detail };
  const outdated = !detail.data || detailBehind;
  return { check: outdated ? listed : detail.data, detail };
}
