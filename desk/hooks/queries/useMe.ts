import type { SignedInStaff } from "@bidcheck/contract/desk/staff";
import { useQuery } from "@tanstack/react-query";
import { getMe } from "@/api/endpoints/auth";
import { queryKeys } from "@/constants/queryKeys";

export function useMe(): SignedInStaff | undefined {
  return useQuery({ queryKey: queryKeys.me, queryFn: getMe, staleTime: 60_000 })
    .data;
}
