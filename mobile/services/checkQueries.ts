import type { Check, CheckDetail } from "@bidcheck/contract";
import type { FetchQueryOptions } from "@tanstack/react-query";
import { checksApi } from "@/api/endpoints/checks";
import { checkKeys } from "@/constants/queryKeys/checkKeys";

export const listQuery: FetchQueryOptions<Check[]> = {
  queryKey: checkKeys.list,
  queryFn: checksApi.list,
  meta: { persist: true },
};

export function detailQuery(checkId: string): FetchQueryOptions<CheckDetail> {
  return {
    queryKey: checkKeys.detail(checkId),
    queryFn: () => checksApi.detail(checkId),
    meta: { persist: true },
  };
}
