import type { CheckDetail } from "@bidcheck/contract";
import {
  type FetchQueryOptions,
  hashKey,
  type QueryCacheNotifyEvent,
} from "@tanstack/react-query";
import { Image } from "react-native";
import { reportsApi } from "@/api/endpoints/reports";
import { ApiError, hasCode } from "@/api/errors";
import { checkKeys, isDetailKey } from "@/constants/queryKeys/checkKeys";
import { reportKeys } from "@/constants/queryKeys/reportKeys";
import { serverNow } from "@/lib/serverClock";
import { detailQuery } from "@/services/checkQueries";
import type { LocalData } from "@/services/localData/types";
import { queryClient } from "@/services/queryClient";
import { onForeground } from "@/services/signals";
import { pageFiles } from "./files";
import { removalOf } from "./removal";

export interface PageImage {
  uri: string;
  /** Width over height. */
  ratio: number;
}

const checkOf = (name: string): string => name.split("_")[0] ?? "";

/** A page stays only beside its check's detail, which holds the date when the file must go. */
function mustGo(name: string): boolean {
  const [checkId = "", documentId = ""] = name.split("_");
  const check = queryClient.getQueryData<CheckDetail>(
    checkKeys.detail(checkId),
  );
  return (
    !check?.report || removalOf(check, documentId, serverNow()) !== undefined
  );
}

function sweep(): Promise<void> {
  return pageFiles.remove(mustGo).catch(() => {});
}

function measure(uri: string): Promise<PageImage> {
  return new Promise((resolve, reject) =>
    Image.getSize(
      uri,
      (width, height) => resolve({ uri, ratio: width / height }),
      reject,
    ),
  );
}

async function loadPage(
  checkId: string,
  documentId: string,
  page: number,
): Promise<PageImage> {
  const name = `${checkId}_${documentId}_${page}.jpg`;
  const saved = await pageFiles.find(name).catch(() => undefined);
  if (saved) return measure(saved);

  const known = queryClient.getQueryData<CheckDetail>(
    checkKeys.detail(checkId),
  );
  const [bytes] = await Promise.all([
    reportsApi.page(documentId, page),
    known?.report ?? queryClient.fetchQuery(detailQuery(checkId)),
  ]).catch(async (error: unknown) => {
    if (hasCode(error, "removed")) {
      await pageFiles.remove((other) => other.includes(documentId));
      void queryClient.prefetchQuery(detailQuery(checkId));
    }
    throw error;
  });
  // The file or the check may have gone while the page was on its way.
  if (mustGo(name)) throw new ApiError("not_found");
  return measure(await pageFiles.save(name, bytes));
}

export function pageQuery(
  checkId: string,
  documentId: string,
  page: number,
): FetchQueryOptions<PageImage> {
  return {
    queryKey: reportKeys.page(checkId, documentId, page),
    queryFn: () => loadPage(checkId, documentId, page),
    staleTime: Number.POSITIVE_INFINITY,
    // The address is looked up anew for each visit, as the file may have been swept since.
    gcTime: 0,
  };
}

/** The list does not say that a file was removed on another device; the detail does. */
async function askAboutFiles(): Promise<void> {
  const names = await pageFiles.names().catch(() => []);
  for (const checkId of new Set(names.map(checkOf))) {
    if (!queryClient.getQueryData(checkKeys.detail(checkId))) continue;
    void queryClient.prefetchQuery(detailQuery(checkId));
  }
}

function follow(event: QueryCacheNotifyEvent): void {
  if (event.type !== "updated" || event.action.type !== "success") return;
  const { queryKey, queryHash } = event.query;
  if (isDetailKey(queryKey)) void sweep();
  if (queryHash === hashKey(checkKeys.list)) void askAboutFiles();
}

let subscriptions: (() => void)[] = [];

export const savedPages: LocalData = {
  load() {
    subscriptions = [
      onForeground(sweep),
      queryClient.getQueryCache().subscribe(follow),
    ];
    void sweep();
  },

  wipe() {
    for (const stop of subscriptions.splice(0)) stop();
    return pageFiles.remove(() => true);
  },

  dropChecks: (fateOf) =>
    pageFiles.remove((name) => fateOf(checkOf(name)) !== undefined),
};
