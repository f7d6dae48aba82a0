import { ApiError } from "@/api/errors";
import { serverNow } from "@/lib/serverClock";
import { isDetail } from "@/services/checks/events";
import {
  cachedCheck,
  cachedDetail,
  detailQuery,
} from "@/services/checks/queries";
import type { LocalData } from "@/services/localData/types";
import { queryClient } from "@/services/queryClient";
import { onForeground } from "@/services/signals";
import { fileStore } from "./fileStore";
import { moveOldFiles, removeOldFiles } from "./oldFiles";
import { isListed, removalOf } from "./removal";
import type { SavedFile, Source } from "./types";

/** A document's files stay only beside its check's detail, which holds the date when they must go. */
function mustGo({ checkId, kind, id }: Source): boolean {
  if (kind === "report") return cachedCheck(checkId)?.report?.id !== id;
  const check = cachedDetail(checkId);
  return (
    !isListed(check, id) || removalOf(check, id, serverNow()) !== undefined
  );
}

function removeOutdated(): Promise<void> {
  return fileStore.remove(mustGo).catch(() => {});
}

/** Refuses a file whose source went away while it was being downloaded. */
export async function saveFile(
  source: Source,
  name: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<SavedFile> {
  if (mustGo(source)) throw new ApiError("not_found");
  return fileStore.save(source, name, bytes);
}

/** A summary does not say that a document was removed on another device; the detail does. */
async function askAboutDocuments(checkIds: Set<string>): Promise<void> {
  for (const { checkId, kind } of await fileStore.sources()) {
    if (kind === "document" && checkIds.has(checkId) && cachedDetail(checkId)) {
      void queryClient.prefetchQuery(detailQuery(checkId));
    }
  }
}

let stopListening: (() => void) | undefined;

/** Report PDFs, pictures of pages and excerpts. */
export const savedFiles: LocalData = {
  async load() {
    stopListening = onForeground(removeOutdated);
    await moveOldFiles().finally(() => void removeOutdated());
  },

  async wipe() {
    stopListening?.();
    await Promise.allSettled([fileStore.remove(() => true), removeOldFiles()]);
  },

  async checksChanged(checks) {
    await removeOutdated();
    const summaries = checks.filter((check) => !isDetail(check));
    await askAboutDocuments(new Set(summaries.map(({ id }) => id)));
  },

  dropChecks: (whyGone) =>
    fileStore.remove(({ checkId }) => whyGone(checkId) !== undefined),
};
