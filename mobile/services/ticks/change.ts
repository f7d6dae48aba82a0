import { receivedTickSchema } from "@bidcheck/contract";
import * as z from "zod";

/** This device's last change to one finding. It is pending until it has an answer. */
export const changeSchema = z.object({
  /** Tells this change from an earlier or later one to the same finding. */
  id: z.string(),
  checkId: z.string(),
  findingId: z.string(),
  fixed: z.boolean(),
  /** By the device's clock, which may be wrong. */
  changedAt: z.number(),
  /** The stamp of the value that the user saw, which this change must beat. */
  after: z.number(),
  /** In server time. Settled before the first send and never moved, so a retry cannot beat a later change. */
  stamp: z.number().optional(),
  /** The winning value. It stays until the cached report has caught up with it. */
  answer: receivedTickSchema.optional(),
});
export type TickChange = z.infer<typeof changeSchema>;

/** By finding id. */
export type TickChanges = ReadonlyMap<string, TickChange>;

export interface ServerTime {
  now: number;
  /** Server time minus the device's. */
  offset: number;
}

/** When the change was made, in server time: not in the future, and later than what the user saw. */
export function settleStamp(change: TickChange, server: ServerTime): number {
  const corrected = Math.min(change.changedAt + server.offset, server.now);
  return Math.max(corrected, change.after + 1);
}

export function pendingIn(changes: TickChanges): TickChange[] {
  return [...changes.values()].filter(({ answer }) => !answer);
}
