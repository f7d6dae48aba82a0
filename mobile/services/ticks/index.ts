import type { Finding } from "@bidcheck/contract";
import { ping } from "@/api/client";
import { reportsApi } from "@/api/endpoints/reports";
import { hasCode } from "@/api/errors";
import { CLIENT } from "@/constants/client";
import { reportKeys } from "@/constants/queryKeys/reportKeys";
import { serverNow, serverOffset } from "@/lib/serverClock";
import { localStore } from "@/lib/storage/localStore";
import type { LocalData } from "@/services/localData/types";
import { queryClient } from "@/services/queryClient";
import { onForeground, onReconnect } from "@/services/signals";
import { showToast } from "@/services/toast";
import { forgetOwnTicks, noteAnswer, noteGone } from "./overrides";
import { createTickQueue, type TickQueue } from "./queue";

export const tickQueue: TickQueue = createTickQueue({
  storage: localStore,
  transport: {
    async serverTime() {
      await ping();
      return { now: serverNow(), offset: serverOffset() ?? 0 };
    },
    send: (findingId, tick) =>
      reportsApi
        .putTick(findingId, { ...tick, source: CLIENT })
        .catch((error: unknown) => {
          if (!hasCode(error, "not_found", "refunded")) throw error;
          noteGone(tickQueue.changes.getState().get(findingId));
          return "gone" as const;
        }),
  },
  clock: {
    now: () => Date.now(),
    later(run, ms) {
      const timer = setTimeout(run, ms);
      return () => clearTimeout(timer);
    },
  },
  onAnswer: noteAnswer,
  onOutdated: (checkId) =>
    void queryClient.invalidateQueries({
      queryKey: reportKeys.report(checkId),
    }),
});

export function setFixed(
  checkId: string,
  finding: Finding,
  fixed: boolean,
): void {
  void tickQueue.set(checkId, finding, fixed).then((stored) => {
    if (!stored) showToast((words) => words.report.notStored);
  });
}

let subscriptions: (() => void)[] = [];

export const queuedTicks: LocalData = {
  load() {
    subscriptions = [
      onReconnect(tickQueue.flush),
      onForeground(tickQueue.flush),
    ];
    return tickQueue.open();
  },

  wipe(reason) {
    for (const stop of subscriptions.splice(0)) stop();
    forgetOwnTicks();
    return tickQueue.close({ keepPending: reason === "expiry" });
  },

  dropChecks: (whyGone) =>
    tickQueue.remove(({ checkId }) => whyGone(checkId) !== undefined),
};
