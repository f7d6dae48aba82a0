import type { Holdings, Service } from "@bidcheck/contract";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { accountApi } from "@/api/endpoints/account";
import { accountKeys } from "@/constants/queryKeys/accountKeys";

/** Never cached: what a deletion takes must be told as it is now. */
export function useHoldings(): UseQueryResult<Holdings> {
  return useQuery({
    queryKey: accountKeys.holdings,
    queryFn: accountApi.holdings,
    gcTime: 0,
  });
}

export function useService(): UseQueryResult<Service> {
  return useQuery({
    queryKey: accountKeys.service,
    queryFn: accountApi.service,
  });
}
