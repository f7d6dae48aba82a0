import type { Check } from "@bidcheck/contract";
import { hashKey, type QueryCacheNotifyEvent } from "@tanstack/react-query";
import { hasCode } from "@/api/errors";
import {
  checkIdOf,
  checkKeys,
  isDetailKey,
} from "@/constants/queryKeys/checkKeys";
import { localStore } from "@/lib/storage/localStore";
import { queryClient } from "@/services/queryClient";
import { hideToast } from "@/services/toast";
import { LOCAL_STORES } from "./stores";
import type { CheckFate, LocalData, WipeReason } from "./types";

/** One store's failure never stops the others. */
async function inEveryStore(
  step: (store: LocalData) => Promise<void> | void,
): Promise<void> {
  await Promise.allSettled(LOCAL_STORES.map(async (store) => step(store)));
}

export async function loadLocalData(): Promise<void> {
  localStore.setWritable(true);
  for (const store of LOCAL_STORES) {
    await Promise.allSettled([(async () => store.load?.())()]);
  }
}

/** The one wipe. */
export async function wipeLocalData(reason: WipeReason): Promise<void> {
  localStore.setWritable(false);
  hideToast();
  await inEveryStore((store) => store.wipe(reason));
}

/** What a fresh answer from the server says about which checks may stay. */
function fateAfter(event: QueryCacheNotifyEvent): CheckFate | undefined {
  if (event.type !== "updated") return undefined;
  const { action, query } = event;
  const only =
    (fate: ReturnType<CheckFate>): CheckFate =>
    (checkId) =>
      checkId === checkIdOf(query.queryKey) ? fate : undefined;

  if (action.type === "error") {
    if (hasCode(action.error, "refunded")) return only("refunded");
    const gone =
      isDetailKey(query.queryKey) && hasCode(action.error, "not_found");
    return gone ? only("not_found") : undefined;
  }
  if (action.type !== "success" || action.manual) return undefined;
  if (isDetailKey(query.queryKey)) {
    const { status } = action.data as Check;
    return status === "refunded" ? only("refunded") : undefined;
  }
  if (query.queryHash !== hashKey(checkKeys.list)) return undefined;
  const statuses = new Map(
    (action.data as Check[]).map(({ id, status }) => [id, status]),
  );
  return (checkId) => {
    if (!statuses.has(checkId)) return "not_found";
    return statuses.get(checkId) === "refunded" ? "refunded" : undefined;
  };
}

/** Keeps the stores free of checks that were refunded or are no longer this user's. */
export function followChecks(): void {
  queryClient.getQueryCache().subscribe((event) => {
    const fateOf = fateAfter(event);
    if (fateOf) void inEveryStore((store) => store.dropChecks?.(fateOf));
  });
}
