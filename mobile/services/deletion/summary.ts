import type { Check, Holdings } from "@bidcheck/contract";
import type { FetchQueryOptions } from "@tanstack/react-query";
import { accountApi } from "@/api/endpoints/account";
import { checksApi } from "@/api/endpoints/checks";
import { accountKeys } from "@/constants/queryKeys/accountKeys";

/** What the bidder reads before confirming a deletion. */
export interface Summary {
  holdings: Holdings;
  checks: Check[];
}

/** Of one check, or of the whole account. */
async function loadSummary(checkId?: string): Promise<Summary> {
  // In this order, an order that arrives in between outdates the version and is never unseen.
  const holdings = await accountApi.holdings(checkId);
  const checks = (await checksApi.list()).filter(
    ({ id }) => id === (checkId ?? id),
  );
  return { holdings, checks };
}

/** Never cached: what a deletion takes must be told as it is now. */
export function summaryQuery(checkId?: string): FetchQueryOptions<Summary> {
  return {
    queryKey: accountKeys.summary(checkId),
    queryFn: () => loadSummary(checkId),
    gcTime: 0,
  };
}
