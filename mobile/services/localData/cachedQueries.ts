import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { ApiError } from "@/api/errors";
import { checkIdOf, isDetailKey } from "@/constants/queryKeys/checkKeys";
import { queryPersister as persister } from "@/lib/storage/queryPersister";
import { queryClient } from "@/services/queryClient";
import { onBackground } from "@/services/signals";
import type { LocalData } from "./types";

const SAVE_DELAY_MS = 250;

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
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.persist === true && state.data !== undefined,
    },
  }).catch(() => {});
}

export const cachedQueries: LocalData = {
  async load() {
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
  },

  async wipe() {
    for (const stop of subscriptions.splice(0)) stop();
    cancelSave();
    queryClient.clear();
    await persister.removeClient();
  },

  dropChecks(fateOf) {
    const cache = queryClient.getQueryCache();
    for (const query of cache.getAll()) {
      const checkId = checkIdOf(query.queryKey);
      const fate = checkId && fateOf(checkId);
      // The detail of a refunded check is its refund notice.
      if (!fate || (fate === "refunded" && isDetailKey(query.queryKey))) {
        continue;
      }
      if (query.getObserversCount() === 0) cache.remove(query);
      else if (query.state.data !== undefined) {
        // An open screen says why, where removing its query would only make it fetch again.
        const error = new ApiError(fate);
        query.setState({ data: undefined, status: "error", error });
      }
    }
  },
};
