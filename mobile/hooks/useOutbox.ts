import { useStore } from "zustand";
import { isUnfinished, type Outbox, outboxes } from "@/services/uploads/outbox";

export function useOutbox(requestId: string): Outbox | undefined {
  return useStore(outboxes, (all) => all[requestId]);
}

/** How the bidder's uploads to a check stand, if any need a word. */
export function useUploadState(
  checkId: string,
): "sending" | "unfinished" | undefined {
  return useStore(outboxes, (all) => {
    const own = Object.values(all).filter((one) => one.checkId === checkId);
    if (own.some((one) => isUnfinished(one) && !one.transfer))
      return "unfinished";
    return own.some(({ transfer }) => transfer) ? "sending" : undefined;
  });
}
