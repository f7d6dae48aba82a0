// The reports that the bidder has saved for offline use.

import { hashKey, type QueryCacheNotifyEvent } from "@tanstack/react-query";
import * as z from "zod";
import { createStore } from "zustand/vanilla";
import { ApiError, hasCode, isTransient } from "@/api/errors";
import { checkIdOf } from "@/constants/queryKeys/checkKeys";
import { reportKeys } from "@/constants/queryKeys/reportKeys";
import { localStore } from "@/lib/storage/localStore";
import { detailQuery } from "@/services/checks/queries";
import type { LocalData } from "@/services/localData/types";
import { queryClient, RECOVERY_MS } from "@/services/queryClient";
import { cachedReport, reportQuery } from "@/services/reports/query";
import { fileStore } from "@/services/savedFiles/fileStore";
import { isOnline, onForeground, onReconnect } from "@/services/signals";
import { parseStored } from "@/utils/parseStored";
import { createKeeper, type Keeper, type OfflineCopy } from "./keeper";
import { ownFiles } from "./ownFiles";
import { isNotToBeHad, partsOf } from "./parts";

/** A check's entry says that its report is to be kept. It holds the keys of the parts that are not to be had. */
const WISH = "offline:";
const wishSchema = z.array(z.string());

/** By check. One that is not kept has none. */
export const offlineCopies = createStore<Partial<Record<string, OfflineCopy>>>(
  () => ({}),
);

const keepers = new Map<string, Keeper>();
/** The revision of each report when its parts were last listed. */
const planned = new Map<string, number | undefined>();
let subscriptions: (() => void)[] = [];

function release(checkId: string): void {
  void keepers.get(checkId)?.end();
  keepers.delete(checkId);
  planned.delete(checkId);
  offlineCopies.setState(({ [checkId]: _, ...others }) => others, true);
}

function newKeeper(checkId: string): Keeper {
  let leftOut: string[] = [];
  let recovery: ReturnType<typeof setTimeout> | undefined;
  return createKeeper({
    async plan() {
      // Read each time, since another tab may have removed it.
      const stored = await localStore.get(WISH + checkId).catch(() => null);
      if (stored === null) return void release(checkId);
      leftOut = parseStored(wishSchema, stored) ?? [];
      planned.set(checkId, cachedReport(checkId)?.revision);
      const all = partsOf(checkId);
      const parts = all.filter(({ key }) => !leftOut.includes(key));
      return { parts, leftOut: all.length - parts.length };
    },

    async onFailure(part, error) {
      if (!(error instanceof ApiError)) return "storage";
      if (isNotToBeHad(error)) {
        leftOut.push(part.key);
        return localStore.set(WISH + checkId, JSON.stringify(leftOut)).then(
          () => undefined,
          () => "storage",
        );
      }
      if (isTransient(error)) {
        clearTimeout(recovery);
        recovery = setTimeout(
          () => isOnline() && keepers.get(checkId)?.retry(),
          RECOVERY_MS,
        );
      } else {
        // A refusal may be the first news of a correction, a refund or a deletion.
        await queryClient.prefetchQuery(detailQuery(checkId));
        if (keepers.has(checkId))
          await queryClient.prefetchQuery(reportQuery(checkId));
      }
      return hasCode(error, "unreachable") ? "connection" : "server";
    },

    show: (copy) => offlineCopies.setState({ [checkId]: copy }),
  });
}

function keeperOf(checkId: string): Keeper {
  const keeper = keepers.get(checkId) ?? newKeeper(checkId);
  keepers.set(checkId, keeper);
  return keeper;
}

async function keptChecks(): Promise<string[]> {
  const wishes = await localStore.entries(WISH).catch(() => []);
  const wished = wishes.map(([key]) => key.slice(WISH.length));
  return [...new Set([...wished, ...keepers.keys()])];
}

async function resumeAll(): Promise<void> {
  for (const checkId of await keptChecks()) {
    if (subscriptions.length > 0) void keeperOf(checkId).retry();
  }
}

function followCorrection({ query }: QueryCacheNotifyEvent): void {
  const checkId = checkIdOf(query.queryKey) ?? "";
  if (
    planned.has(checkId) &&
    query.queryHash === hashKey(reportKeys.report(checkId)) &&
    planned.get(checkId) !== cachedReport(checkId)?.revision
  ) {
    reviewOfflineCopy(checkId);
  }
}

function forget(checkId: string): Promise<void> {
  release(checkId);
  return localStore.remove(WISH + checkId);
}

/** Resolves when the saving has come to an end, good or bad. Never rejects. */
export async function saveOffline(checkId: string): Promise<void> {
  try {
    await localStore.set(WISH + checkId, "[]");
  } catch {
    return offlineCopies.setState({
      [checkId]: { state: "storage", progress: 0, bytes: 0, leftOut: 0 },
    });
  }
  ownFiles.askToKeepStorage();
  await keeperOf(checkId).retry();
}

/** Makes sure that what is said of a saved report is still true. */
export function reviewOfflineCopy(checkId: string): void {
  void keepers.get(checkId)?.review();
}

async function removeFiles(checkId: string): Promise<void> {
  await fileStore.remove((source) => source.checkId === checkId);
  // A page on the screen has just lost its address.
  void queryClient.invalidateQueries({ queryKey: reportKeys.pages(checkId) });
}

export async function removeOfflineCopy(checkId: string): Promise<void> {
  const underWay = keepers.get(checkId)?.end();
  await forget(checkId);
  await removeFiles(checkId);
  await underWay;
  if (underWay && !keepers.has(checkId)) await removeFiles(checkId);
}

/** Their files are in `savedFiles`, and go when that says so. */
export const keptReports: LocalData = {
  load() {
    subscriptions = [
      onForeground(resumeAll),
      onReconnect(resumeAll),
      queryClient.getQueryCache().subscribe(followCorrection),
    ];
    void resumeAll();
  },

  wipe() {
    for (const stop of subscriptions.splice(0)) stop();
    for (const checkId of keepers.keys()) release(checkId);
    offlineCopies.setState({}, true);
    return localStore.clear(WISH);
  },

  checksChanged(checks) {
    for (const { id } of checks) reviewOfflineCopy(id);
  },

  async dropChecks(whyGone) {
    for (const checkId of keepers.keys())
      if (whyGone(checkId)) release(checkId);
    await Promise.all((await keptChecks()).filter(whyGone).map(forget));
  },
};
