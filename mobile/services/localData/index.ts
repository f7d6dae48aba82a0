import { localStore } from "@/lib/storage/localStore";
import { setCheckListener } from "@/services/checks/events";
import { exportedData } from "@/services/dataExport";
import { pendingDeletions } from "@/services/deletion/pending";
import { keptReports } from "@/services/offline";
import { deliveredNotifications } from "@/services/push";
import { offlineReports } from "@/services/reports/offlineReports";
import { savedFiles } from "@/services/savedFiles";
import { sentFileCopies } from "@/services/sentFiles";
import { sharedCopy } from "@/services/shareSheet";
import { queuedTicks } from "@/services/ticks";
import { hideToast } from "@/services/toast";
import { unsentFiles } from "@/services/uploads/unsentFiles";
import { cachedQueries, restoreCachedQueries } from "./cachedQueries";
import type { LocalData, WipeReason } from "./types";

/** Every holder of the user's data on the device, in any order. Sign-out, expiry and deletion wipe this list. */
const LOCAL_STORES: readonly LocalData[] = [
  cachedQueries,
  deliveredNotifications,
  exportedData,
  keptReports,
  offlineReports,
  pendingDeletions,
  queuedTicks,
  savedFiles,
  sentFileCopies,
  sharedCopy,
  unsentFiles,
];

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
    fileTakenBack: (check) =>
      inEveryStore((store) => store.fileTakenBack?.(check)),
    dropChecks: (whyGone) =>
      inEveryStore((store) => store.dropChecks?.(whyGone)),
  });
}
