/** On `expiry` the same address is expected back, so unsent work may stay. Everything else goes. */
export type WipeReason = "sign-out" | "deletion" | "expiry";

/** Why a check's data must leave the device, or undefined while it may stay. */
export type CheckFate = (
  checkId: string,
) => "not_found" | "refunded" | undefined;

/** Anything that keeps the user's data on the device, in memory or on disk. */
export interface LocalData {
  /** After sign-in and at a signed-in launch, before the first screen. Never waits for the network. */
  load?(): Promise<void> | void;
  /** Also runs at every signed-out launch, to finish a wipe that was cut short. */
  wipe(reason: WipeReason): Promise<void> | void;
  /** After each freshly loaded list, and when a single check turns out refunded or gone. */
  dropChecks?(fateOf: CheckFate): Promise<void> | void;
}
