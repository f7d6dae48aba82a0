import type { Finding, Tick } from "@bidcheck/contract";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { setFixed, tickQueue } from "@/services/ticks";
import { isFixed, savedTick } from "@/services/ticks/overlay";

export interface TickState {
  fixed: boolean;
  /** When the user made a change that has not reached the server, by the device's clock. */
  waitingSince: number | undefined;
  saved: Tick | null;
  set(fixed: boolean): void;
}

export function useTick(checkId: string, finding: Finding): TickState {
  const state = useStore(
    tickQueue.changes,
    useShallow((changes) => {
      const change = changes.get(finding.id);
      return {
        fixed: isFixed(finding, changes),
        waitingSince: change?.answer ? undefined : change?.changedAt,
        saved: savedTick(finding, change),
      };
    }),
  );
  return {
    ...state,
    set: (fixed) => setFixed(checkId, finding, fixed),
  };
}
