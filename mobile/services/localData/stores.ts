import { exportedData } from "@/services/dataExport";
import { pendingDeletions } from "@/services/deletion/pending";
import { deliveredNotifications } from "@/services/push";
import { offlineReports } from "@/services/reports/offlineReports";
import { savedFiles } from "@/services/savedFiles";
import { queuedTicks } from "@/services/ticks";
import { unsentFiles } from "@/services/uploads/unsentFiles";
import { cachedQueries } from "./cachedQueries";
import type { LocalData } from "./types";

/** Every holder of the user's data on the device, in any order. Sign-out, expiry and deletion wipe this list. */
export const LOCAL_STORES: readonly LocalData[] = [
  cachedQueries,
  deliveredNotifications,
  exportedData,
  offlineReports,
  pendingDeletions,
  queuedTicks,
  savedFiles,
  unsentFiles,
];
