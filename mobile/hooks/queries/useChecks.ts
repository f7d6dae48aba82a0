import type { Check, CheckDetail } from "@bidcheck/contract";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { checksApi } from "@/api/endpoints/checks";
import { checkKeys } from "@/constants/queryKeys/checkKeys";

export function useChecks(): UseQueryResult<Check[]> {
  return useQuery({
    queryKey: checkKeys.list,
    queryFn: checksApi.list,
    meta: { persist: true },
  });
}

export function useCheckDetail(checkId: string): UseQueryResult<CheckDetail> {
  return useQuery({
    queryKey: checkKeys.detail(checkId),
    queryFn: () => checksApi.detail(checkId),
    meta: { persist: true },
  });
}
