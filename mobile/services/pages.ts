import type { FetchQueryOptions } from "@tanstack/react-query";
import { Image } from "react-native";
import { reportsApi } from "@/api/endpoints/reports";
import { hasCode } from "@/api/errors";
import { reportKeys } from "@/constants/queryKeys/reportKeys";
import { cachedDetail, detailQuery } from "./checkQueries";
import { queryClient } from "./queryClient";
import { saveFile } from "./savedFiles";
import { fileStore } from "./savedFiles/fileStore";
import type { SavedFile, Source } from "./savedFiles/types";

export interface PageImage {
  uri: string;
  /** Width over height. */
  ratio: number;
}

function measure({ uri }: SavedFile): Promise<PageImage> {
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
  const source: Source = { checkId, kind: "document", id: documentId };
  const name = `${page}.jpg`;
  const saved = await fileStore.find(source, name).catch(() => undefined);
  if (saved) return measure(saved);

  const [bytes] = await Promise.all([
    reportsApi.page(documentId, page),
    cachedDetail(checkId)?.report ??
      queryClient.fetchQuery(detailQuery(checkId)),
  ]).catch(async (error: unknown) => {
    if (hasCode(error, "removed")) {
      await fileStore.remove(({ id }) => id === documentId);
      void queryClient.prefetchQuery(detailQuery(checkId));
    }
    throw error;
  });
  return measure(await saveFile(source, name, new Uint8Array(bytes)));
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
    // The address is looked up anew for each visit, as the file may have been removed since.
    gcTime: 0,
  };
}
