import { savedPages } from "@/services/pages";
import { deliveredNotifications } from "@/services/push";
import { savedPdfs } from "@/services/reportPdf";
import { reportUpkeep } from "@/services/reports/upkeep";
import { queuedTicks } from "@/services/ticks";
import { unsentFiles } from "@/services/uploads/outbox";
import { cachedQueries } from "./cachedQueries";
import type { LocalData } from "./types";

/** Every holder of the user's data on the device. Sign-out, expiry and deletion wipe this list. */
export const LOCAL_STORES: readonly LocalData[] = [
  // The cache comes first: the others may read it as they load.
  cachedQueries,
  queuedTicks,
  reportUpkeep,
  unsentFiles,
  savedPdfs,
  deliveredNotifications,
  savedPages,
];
