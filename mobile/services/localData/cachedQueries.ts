import { hashKey, type QueryKey } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { ApiError } from "@/api/errors";
import { accountKeys } from "@/constants/queryKeys/accountKeys";
import { checkIdOf, checkKeys } from "@/constants/queryKeys/checkKeys";
import { createQueryPersister, isStored } from "@/lib/storage/queryPersister";
import { queryClient } from "@/services/queryClient";
import { onBackground } from "@/services/signals";
import { parserOf } from "./storedQueries";
import type { LocalData } from "./types";

const SAVE_DELAY_MS = 250;

const persister = createQueryPersister((key, data) => parserOf(key)?.(data));
let timer: ReturnType<typeof setTimeout> | undefined;
let subscriptions: (() => void)[] = [];

function cancelSave(): void {
  clearTimeout(timer);
  timer = undefined;
}

/** Writes what has changed now, for a caller that must know it is on disk. Never rejects. */
export async function saveCachedQueries(): Promise<void> {
  cancelSave();
  if (subscriptions.length === 0) return;
  await persistQueryClientSave({
    queryClient,
    persister,
    dehydrateOptions: {
      // By data, not by status: a failed refetch must not evict the last good answer.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined && parserOf(queryKey) !== undefined,
    },
  }).catch(() => {});
}

/** Whether these queries would be there after a restart. Storage may be full, or have given way to a tick. */
export async function areSaved(queryKeys: QueryKey[]): Promise<boolean> {
  await saveCachedQueries();
  const stored = await Promise.all(queryKeys.map(hashKey).map(isStored));
  return stored.every(Boolean);
}

/** Fills the cache from storage, and saves its changes from then on. Never rejects. */
export async function restoreCachedQueries(): Promise<void> {
  await persistQueryClientRestore({
    queryClient,
    persister,
    maxAge: Number.POSITIVE_INFINITY,
  }).catch(() => {});
  subscriptions = [
    onBackground(saveCachedQueries),
    queryClient.getQueryCache().subscribe(({ type }) => {
      if (type !== "updated" && type !== "removed") return;
      timer ??= setTimeout(saveCachedQueries, SAVE_DELAY_MS);
    }),
  ];
}

export const cachedQueries: LocalData = {
  async wipe() {
    for (const stop of subscriptions.splice(0)) stop();
    cancelSave();
    // Who runs the service is public, and a signed-out screen may be asking for it.
    queryClient.removeQueries({
      predicate: ({ queryHash }) => queryHash !== hashKey(accountKeys.service),
    });
    queryClient.getMutationCache().clear();
    await persister.removeClient();
  },

  dropChecks(whyGone) {
    const cache = queryClient.getQueryCache();
    for (const query of cache.getAll()) {
      const checkId = checkIdOf(query.queryKey);
      const reason = checkId && whyGone(checkId);
      if (!reason) continue;
      // The detail of a refunded check is its refund notice.
      const isDetail = query.queryHash === hashKey(checkKeys.detail(checkId));
      if (reason === "refunded" && isDetail) continue;
      if (query.getObserversCount() === 0) cache.remove(query);
      else if (query.state.data !== undefined) {
        // An open screen says why, where removing its query would only make it fetch again.
        const error = new ApiError(reason);
        query.setState({ data: undefined, status: "error", error });
      }
    }
  },
};
