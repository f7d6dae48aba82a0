import { localStore } from "@/lib/storage/localStore";
import { setCheckListener } from "@/services/checks/events";
import { hideToast } from "@/services/toast";
import { restoreCachedQueries } from "./cachedQueries";
import { LOCAL_STORES } from "./stores";
import type { LocalData, WipeReason } from "./types";

/** One store's failure never stops the others. */
async function inEveryStore(
  step: (store: LocalData) => Promise<void> | void,
): Promise<void> {
  await Promise.allSettled(LOCAL_STORES.map(async (store) => step(store)));
}

export async function loadLocalData(): Promise<void> {
  localStore.setWritable(true);
  await restoreCachedQueries();
  await inEveryStore((store) => store.load?.());
}

/** The one wipe. */
export async function wipeLocalData(reason: WipeReason): Promise<void> {
  localStore.setWritable(false);
  hideToast();
  await inEveryStore((store) => store.wipe(reason));
}

/** Tells every store when a check has changed or is gone. */
export function followChecks(): void {
  setCheckListener({
    checksChanged: (checks) =>
      inEveryStore((store) => store.checksChanged?.(checks)),
    dropChecks: (whyGone) =>
      inEveryStore((store) => store.dropChecks?.(whyGone)),
  });
}
