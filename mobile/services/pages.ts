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

async function loadPage({
  checkId,
  documentId,
  page,
  large,
}: PageAddress): Promise<PageImage> {
  const source: Source = { checkId, kind: "document", id: documentId };
  const name = `${page}${large ? "-large" : ""}.jpg`;
  const saved = await fileStore.find(source, name).catch(() => undefined);
  if (saved) return measure(saved);

  const bytes = await downloadPart(
    source,
    reportsApi.page(documentId, page, large),
  );
  return measure(await saveFile(source, name, bytes));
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
