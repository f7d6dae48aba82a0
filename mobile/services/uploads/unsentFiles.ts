import type { CheckDetail } from "@bidcheck/contract";
import * as z from "zod";
import { localStore } from "@/lib/storage/localStore";
import { isDetail } from "@/services/checks/events";
import { detailQuery } from "@/services/checks/queries";
import type { LocalData } from "@/services/localData/types";
import { queryClient } from "@/services/queryClient";
import { parseStored } from "@/utils/parseStored";
import { filesOfRequest } from "@/utils/requestFiles";
import {
  closeOutbox,
  countUnsentFiles,
  hasArrived,
  isUnfinished,
  type Outbox,
  openOutbox,
  outboxes,
  outboxOf,
  updateOutbox,
} from "./outbox";
import { pickedFiles } from "./pickedFiles";

const PREFIX = "unsent:";

/** What the next launch needs in order to say that an upload was not finished. */
const noteSchema = z.object({
  checkId: z.string(),
  begun: z.boolean().optional(),
  confirmed: z.record(z.string(), z.string()).optional(),
  missing: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      sizeBytes: z.number().optional(),
      heldBefore: z.array(z.string()).nullable().default([]),
      reason: z.string().optional(),
      refusedBytes: z.number().optional(),
    }),
  ),
});

function noteOf(outbox?: Outbox): string | undefined {
  if (!outbox || !isUnfinished(outbox)) return;
  const missing = [...outbox.missing, ...outbox.files];
  return JSON.stringify(noteSchema.parse({ ...outbox, missing }));
}

outboxes.subscribe((now, before) => {
  for (const requestId of Object.keys({ ...before, ...now })) {
    const note = noteOf(now[requestId]);
    if (note === noteOf(before[requestId])) continue;
    const key = PREFIX + requestId;
    // A full disk must not stop an upload.
    (note ? localStore.set(key, note) : localStore.remove(key)).catch(() => {});
  }
});

async function restoreNotes(): Promise<void> {
  for (const [key, stored] of await localStore.entries(PREFIX)) {
    const requestId = key.slice(PREFIX.length);
    const note = parseStored(noteSchema, stored);
    if (!note || outboxOf(requestId)) continue;
    openOutbox({ checkId: note.checkId, requestId });
    updateOutbox(requestId, () => note);
    // The file that was under way may have arrived.
    void queryClient.prefetchQuery(detailQuery(note.checkId));
  }
}

function catchUp(requestId: string, outbox: Outbox, check: CheckDetail): void {
  const over = !check.documentRequests.find(({ id }) => id === requestId)?.open;
  const idle = !outbox.transfer && !outbox.preparing;
  const received = filesOfRequest(check, requestId);
  if (
    over &&
    idle &&
    outbox.files.every((file) => hasArrived(file, received))
  ) {
    closeOutbox(requestId);
    return;
  }
  updateOutbox(requestId, ({ missing }) => ({
    over,
    missing: missing.filter((file) => !hasArrived(file, received)),
  }));
}

const everyOutbox = (): [string, Outbox][] =>
  Object.entries(outboxes.getState());

export const unsentFiles: LocalData = {
  load() {
    // Copies from an earlier launch belong to no outbox.
    if (countUnsentFiles() === 0) pickedFiles.discardAll();
    return restoreNotes();
  },

  async wipe(reason) {
    for (const [requestId, { transfer }] of everyOutbox()) {
      if (reason === "expiry") transfer?.abort();
      else closeOutbox(requestId);
    }
    if (countUnsentFiles() === 0) pickedFiles.discardAll();
    if (reason !== "expiry") await localStore.clear(PREFIX);
  },

  checksChanged(checks) {
    for (const check of checks.filter(isDetail)) {
      for (const [requestId, outbox] of everyOutbox()) {
        if (outbox.checkId === check.id) catchUp(requestId, outbox, check);
      }
    }
  },

  dropChecks(whyGone) {
    for (const [requestId, { checkId }] of everyOutbox()) {
      if (whyGone(checkId)) closeOutbox(requestId);
    }
  },
};
