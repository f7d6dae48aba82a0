import type { DeletionReceipt } from "@bidcheck/contract";
import { createStore } from "zustand/vanilla";

export interface PendingCode {
  /** By the phone's clock. Null when the user brings a code that was sent elsewhere or earlier. */
  sentAt: number | null;
  /** Whether an older mail may still be on its way. */
  resent: boolean;
}

/** Why the user is looking at Sign-in, when it was not their own Sign out. */
export type SessionEnd =
  { reason: "expiry" } | { reason: "deletion"; receipt?: DeletionReceipt };

export interface SessionState {
  phase: "starting" | "locked" | "signedOut" | "signedIn";
  /** The signed-in address, or the one to fill in. */
  email: string;
  code?: PendingCode;
  ended?: SessionEnd;
}

/** What screens and other services may know of the session. Tokens are not in it. */
export const sessionStore = createStore<SessionState>(() => ({
  phase: "starting",
  email: "",
}));
