import type { Check, CheckDetail } from "@bidcheck/contract";
import type { WhyGone } from "@/services/checks/events";

/** On `expiry` the same address is expected back, so unsent work may stay. Everything else goes. */
export type WipeReason = "sign-out" | "deletion" | "expiry";

/** Anything that keeps the user's data on the device, in memory or on disk. */
export interface LocalData {
  /** Before the first signed-in screen, with the query cache restored. Never waits for the network. */
  load?(): Promise<void> | void;
  /** Also runs at every signed-out launch, to finish a wipe that was cut short. */
  wipe(reason: WipeReason): Promise<void> | void;
  /** The query cache has just taken news of these checks: the list's summaries, or one detail. */
  checksChanged?(checks: (Check | CheckDetail)[]): Promise<void> | void;
  /** The provider has removed one of its files. The cache takes the news only after this, so a kill cannot skip it. */
  fileTakenBack?(check: CheckDetail): Promise<void>;
  /** After each freshly loaded list, and when a single check turns out refunded or gone. */
  dropChecks?(whyGone: WhyGone): Promise<void> | void;
}
