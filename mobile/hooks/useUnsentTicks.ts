import { useStore } from "zustand";
import { tickQueue } from "@/services/ticks";
import { pendingIn } from "@/services/ticks/change";

export function useUnsentTickCount(): number {
  return useStore(tickQueue.changes, (changes) => pendingIn(changes).length);
}
