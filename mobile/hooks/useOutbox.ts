import { useStore } from "zustand";
import { type Outbox, outboxes } from "@/services/uploads/outbox";

export function useOutbox(requestId: string): Outbox | undefined {
  return useStore(outboxes, (all) => all[requestId]);
}
