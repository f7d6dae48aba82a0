import type { FetchQueryOptions } from "@tanstack/react-query";
import { Image } from "react-native";
import { reportsApi } from "@/api/endpoints/reports";
import { reportKeys } from "@/constants/queryKeys/reportKeys";
import type { Size } from "@/utils/viewport";
import { saveFile } from "./savedFiles";
import { downloadPart } from "./savedFiles/documentParts";
import { fileStore } from "./savedFiles/fileStore";
import type { SavedFile, Source } from "./savedFiles/types";

/** Its size is in pixels. */
export interface PageImage extends Size {
  uri: string;
}

export interface PageAddress {
  checkId: string;
  documentId: string;
  page: number;
  /** The picture for small print, with about twice the pixels each way. */
  large?: boolean;
}

function measure({ uri }: SavedFile): Promise<PageImage> {
  return new Promise((resolve, reject) =>
    Image.getSize(
      uri,
      (width, height) => resolve({ uri, width, height }),
      reject,
    ),
  );
}

const sourceOf = ({ checkId, documentId }: PageAddress): Source => ({
  checkId,
  kind: "document",
  id: documentId,
});

export const pageName = ({ page, large }: PageAddress): string =>
  `${page}${large ? "-large" : ""}.jpg`;

export async function downloadPage(address: PageAddress): Promise<SavedFile> {
  const { documentId, page, large } = address;
  const source = sourceOf(address);
  const bytes = await downloadPart(
    source,
    reportsApi.page(documentId, page, large),
  );
  return saveFile(source, pageName(address), bytes);
}

async function loadPage(address: PageAddress): Promise<PageImage> {
  const saved = await fileStore
    .find(sourceOf(address), pageName(address))
    .catch(() => undefined);
  return measure(saved ?? (await downloadPage(address)));
}

export function pageQuery(address: PageAddress): FetchQueryOptions<PageImage> {
  const { checkId, documentId, page, large = false } = address;
  return {
    queryKey: [...reportKeys.page(checkId, documentId, page), large],
    queryFn: () => loadPage(address),
    staleTime: Number.POSITIVE_INFINITY,
    // The address is looked up anew for each visit, as the file may have been removed since.
    gcTime: 0,
  };
}
