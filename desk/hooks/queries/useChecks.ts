import type {
  ProviderCheck,
  ProviderCheckDetail,
} from "@bidcheck/contract/desk/checks";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { getCheck, listChecks } from "@/api/endpoints/checks";
import { queryKeys } from "@/constants/queryKeys";

export function useChecks(): UseQueryResult<ProviderCheck[]> {
  return useQuery({
    queryKey: queryKeys.checks,
    queryFn: () => listChecks(),
    refetchInterval: 60_000,
  });
}

export function useCheck(id: string): UseQueryResult<ProviderCheckDetail> {
  return useQuery({
    queryKey: queryKeys.check(id),
    queryFn: () => getCheck(id),
    refetchInterval: 15_000,
  });
}
