import type { Check, CheckDetail } from "@bidcheck/contract";
import type { FetchQueryOptions } from "@tanstack/react-query";
import { checksApi } from "@/api/endpoints/checks";
import { hasCode } from "@/api/errors";
import { checkKeys } from "@/constants/queryKeys/checkKeys";
import { queryClient } from "@/services/queryClient";
import { checkChanged, checkIsGone, compareFiles, listChanged } from "./events";

export const listQuery: FetchQueryOptions<Check[]> = {
  queryKey: checkKeys.list,
  queryFn: checksApi.list,
  meta: { onLoaded: listChanged },
};

/** Takes a check that the server no longer has off this device. The list keeps the time of its load. */
export function forgetCheck(checkId: string): void {
  const list = queryClient
    .getQueryCache()
    .find<Check[]>({ queryKey: checkKeys.list });
  list?.setState({ data: list.state.data?.filter(({ id }) => id !== checkId) });
  checkIsGone(checkId, "not_found");
}

export function detailQuery(checkId: string): FetchQueryOptions<CheckDetail> {
  return {
    queryKey: checkKeys.detail(checkId),
    async queryFn() {
      const check = await checksApi.detail(checkId);
      await compareFiles(cachedDetail(checkId) ?? check, check);
      return check;
    },
    meta: {
      onLoaded: checkChanged,
      onFailed(error) {
        if (hasCode(error, "not_found")) forgetCheck(checkId);
      },
    },
  };
}

export function cachedDetail(checkId: string): CheckDetail | undefined {
  return queryClient.getQueryData(checkKeys.detail(checkId));
}

/** From the list or from the check's detail, whichever came last. */
export function cachedCheck(checkId: string): Check | undefined {
  const list = queryClient.getQueryState<Check[]>(checkKeys.list);
  const detail = queryClient.getQueryState<Check>(checkKeys.detail(checkId));
  return detail?.data && detail.dataUpdatedAt >= (list?.dataUpdatedAt ?? 0)
    ? detail.data
    : list?.data?.find(({ id }) => id === checkId);
}
