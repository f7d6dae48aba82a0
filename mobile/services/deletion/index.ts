import type { DeletionReceipt } from "@bidcheck/contract";
import { accountApi } from "@/api/endpoints/account";
import { documentsApi } from "@/api/endpoints/documents";
import { hasCode } from "@/api/errors";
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
  forget,
  isUnderWay,
  keyOf,
  note,
  remember,
} from "./pending";
import { summaryQuery } from "./summary";
import { isGone, type Target, type TargetOf } from "./targets";

/** Sends a deletion once, and follows it to its end. */
async function remove(
  target: Target,
  send: OnceOnlyCall<unknown>["send"],
): Promise<Outcome<unknown>["kind"]> {
  if (isUnderWay(deletions.getState()[keyOf(target)])) return "unknown";
  // An earlier "Nothing was deleted" would be read as the answer to this one.
  for (const earlier of Object.values(deletions.getState())) {
    if (earlier.phase === "refused") void forget(earlier.target);
  }
  note({ target, phase: "sending" });
  const outcome = await makeChange({
    beforeSending: (actBefore) => remember({ target, actBefore }),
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

/** Deletes one check, or the whole account, unless it has changed since the bidder read this `version` of its summary. */
export async function deleteAsSeen(
  version: string,
  target: TargetOf<"account" | "check"> = { kind: "account" },
): Promise<Outcome<unknown>["kind"]> {
  const checkId = target.kind === "check" ? target.checkId : undefined;
  const kind = await remove(target, async (headers) => {
    const receipt = await accountApi.remove(checkId, version, headers);
    if (!checkId) await leave(receipt);
  });
  if (kind === "refused") {
    const { queryKey } = summaryQuery(checkId);
    await queryClient.invalidateQueries({ queryKey });
  }
  return kind;
}
