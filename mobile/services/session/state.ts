import type { DeletionReceipt } from "@bidcheck/contract";
import { createStore } from "zustand/vanilla";
import type { PendingCode, UnsentWork } from "./stored";

/** Why the user is looking at Sign-in, when it was not a plain Sign out. */
export type SessionEnd =
  | { reason: "expiry"; email: string; unsent?: UnsentWork }
  | { reason: "switch" }
  | { reason: "deletion"; receipt?: DeletionReceipt };

export interface SessionState {
  phase: "starting" | "locked" | "signedOut" | "signedIn";
  /** The signed-in address, or the one to fill in, as its owner writes it. */
  email: string;
  /** Set while Code entry is open for that address. */
  code?: PendingCode;
  ended?: SessionEnd;
}

/** What screens and other services may know of the session. Tokens are not in it. */
export const sessionStore = createStore<SessionState>(() => ({
  phase: "starting",
  email: "",
}));
