import { hasCode } from "@/api/errors";
import { cachedDetail, detailQuery } from "@/services/checks/queries";
import { queryClient } from "@/services/queryClient";
import { fileStore } from "./fileStore";
import { isListed } from "./removal";
import type { Source } from "./types";

/** Downloads a page or an excerpt, together with the check's detail, which says how long it may be kept. */
export async function downloadPart<T>(
  { checkId, id }: Source,
  download: Promise<T>,
): Promise<T> {
  const [part] = await Promise.all([
    download,
    isListed(cachedDetail(checkId), id) ||
      queryClient.fetchQuery({ ...detailQuery(checkId), staleTime: 0 }),
  ]).catch(async (error: unknown) => {
    if (hasCode(error, "removed")) {
      await fileStore.remove((source) => source.id === id);
      void queryClient.prefetchQuery(detailQuery(checkId));
    }
    throw error;
  });
  return part;
}
