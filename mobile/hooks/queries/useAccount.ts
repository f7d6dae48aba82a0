import type { Me, Service } from "@bidcheck/contract";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { accountApi } from "@/api/endpoints/account";
import { accountKeys } from "@/constants/queryKeys/accountKeys";

export function useMe(): UseQueryResult<Me> {
  return useQuery({ queryKey: accountKeys.me, queryFn: accountApi.me });
}

export function useService(): UseQueryResult<Service> {
  return useQuery({
    queryKey: accountKeys.service,
    queryFn: accountApi.service,
  });
}
