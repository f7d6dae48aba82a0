import type { DeletionReceipt } from "@bidcheck/contract";
import { accountApi } from "@/api/endpoints/account";
import { documentsApi } from "@/api/endpoints/documents";
import { ApiError, hasCode } from "@/api/errors";
import {
  makeChange,
  type OnceOnlyCall,
  type Outcome,
} from "@/services/changes";
import { queryClient } from "@/services/queryClient";
import { endSession } from "@/services/session/lifecycle";
import { haptics } from "@/utils/haptics";
import {
  conclude,
  deletions,
  isUnderWay,
  keyOf,
  note,
  remember,
} from "./pending";
import { loadSummary, type Summary, summaryQuery } from "./summary";
import { isGone, summaryTarget, type Target } from "./targets";

/** Sends a deletion once, and follows it to its end. */
async function remove(
  target: Target,
  send: OnceOnlyCall<unknown>["send"],
  verify?: () => Promise<void>,
): Promise<Outcome<unknown>["kind"]> {
  if (isUnderWay(deletions.getState()[keyOf(target)])) return "unknown";
  note({ target, phase: "sending" });
  const outcome = await makeChange({
    async beforeSending(actBefore) {
      await verify?.();
      await remember(target, actBefore);
    },
    send: (headers) =>
      send(headers).catch((error: unknown) => {
        // Another device was first.
        if (target.kind === "account" || !hasCode(error, "not_found"))
          throw error;
      }),
    read: () => isGone(target),
    onUnknown: () => note({ target, phase: "unknown" }),
  });
  if (outcome.kind === "done") haptics.success();
  if (outcome.kind === "refused") haptics.failure();
  await conclude(target, outcome);
  return outcome.kind;
}

export function deleteFile(
  checkId: string,
  documentId: string,
): Promise<unknown> {
  return remove({ kind: "file", checkId, documentId }, (headers) =>
    documentsApi.remove(documentId, headers),
  );
}

function leave(receipt: DeletionReceipt): Promise<void> {
  return endSession("deletion", { reason: "deletion", receipt });
}

/** Deletes one check, or the whole account, unless it has changed since the bidder read `seen`. */
export async function deleteAsSeen(
  seen: Summary,
  checkId?: string,
): Promise<Outcome<unknown>["kind"]> {
  const { version } = seen.holdings;
  const kind = await remove(
    summaryTarget(checkId),
    async (headers) => {
      const receipt = await accountApi.remove(checkId, version, headers);
      if (!checkId) await leave(receipt);
    },
    async () => {
      // A 1.0 server cannot compare, so the app does, at the last moment.
      if (version || (await loadSummary(checkId)).stamp === seen.stamp) return;
      throw new ApiError("summary_changed");
    },
  );
  if (kind === "refused") {
    const { queryKey } = summaryQuery(checkId);
    await queryClient.invalidateQueries({ queryKey });
  }
  return kind;
}
