import * as z from "zod";
import { createStore } from "zustand/vanilla";
import { ApiError, type FailureCode, hasCode } from "@/api/errors";
import { localStore } from "@/lib/storage/localStore";
import { type Outcome, settle } from "@/services/changes";
import type { LocalData } from "@/services/localData/types";
import { showToast } from "@/services/toast";
import { parseStored } from "@/utils/parseStored";
import { isGone, showGone, type Target, targetSchema } from "./targets";

const PREFIX = "deletion:";

const storedSchema = z.object({
  target: targetSchema,
  /** Null once it is known to be refused. */
  actBefore: z.number().nullable(),
  refusal: z.custom<FailureCode>().optional(),
});

/** A deletion that is under way, or that failed and has not been acknowledged. */
export interface Deletion {
  target: Target;
  phase: "sending" | "unknown" | "refused";
  error?: unknown;
}

/** By `keyOf` their target. */
export const deletions = createStore<Record<string, Deletion>>(() => ({}));

export function keyOf(target: Target): string {
  if (target.kind === "account") return "account";
  return target.kind === "check" ? target.checkId : target.documentId;
}

export function isUnderWay(deletion?: Deletion): boolean {
  return deletion !== undefined && deletion.phase !== "refused";
}

export function note(deletion: Deletion): void {
  deletions.setState({ [keyOf(deletion.target)]: deletion });
}

/** Stored before the request leaves, and until the bidder has seen what became of it. */
export function remember(stored: z.infer<typeof storedSchema>): Promise<void> {
  return localStore.set(PREFIX + keyOf(stored.target), JSON.stringify(stored));
}

/** Takes its notice away. The next sign-in still asks what became of it. */
export function hide(target: Target): void {
  const { [keyOf(target)]: _, ...others } = deletions.getState();
  deletions.setState(others, true);
}

export async function forget(target: Target): Promise<void> {
  hide(target);
  await localStore.remove(PREFIX + keyOf(target)).catch(() => {});
}

/** Shows the outcome, wherever the bidder is by now. */
export async function conclude(
  target: Target,
  outcome: Outcome<unknown>,
): Promise<void> {
  const known = deletions.getState()[keyOf(target)];
  // The account went meanwhile, or a later session has found out.
  if (!isUnderWay(known)) return;
  if (outcome.kind === "done") {
    if (target.kind !== "account") await showGone(target);
    showToast((words) => words.deletion.done[target.kind]);
    return forget(target);
  }
  const { kind, error } = outcome;
  if (hasCode(error, "account_deleted")) return forget(target);
  note({ target, phase: kind, error });
  if (kind === "unknown") return;
  const refusal = error instanceof ApiError ? error.code : undefined;
  await remember({ target, actBefore: null, refusal }).catch(() => {});
}

export const pendingDeletions: LocalData = {
  /** Picks up where the last launch stopped. It only reads: no deletion is ever sent again. */
  async load() {
    deletions.setState({}, true);
    for (const [, text] of await localStore.entries(PREFIX)) {
      const stored = parseStored(storedSchema, text);
      if (!stored) continue;
      const { target, actBefore, refusal = "too_late" } = stored;
      if (actBefore === null) {
        note({ target, phase: "refused", error: new ApiError(refusal) });
        continue;
      }
      note({ target, phase: "unknown" });
      void settle(actBefore, () => isGone(target)).then((outcome) =>
        conclude(target, outcome),
      );
    }
  },

  /** What is known stays in memory, for Sign-in to tell. It names nothing. */
  async wipe(reason) {
    if (reason === "deletion") deletions.setState({}, true);
    if (reason !== "expiry") await localStore.clear(PREFIX);
  },

  /** "Not deleted" is no longer true of a check that has gone since. */
  async dropChecks(whyGone) {
    for (const { target, phase } of Object.values(deletions.getState())) {
      if (target.kind === "account" || phase !== "refused") continue;
      if (whyGone(target.checkId) === "not_found") await forget(target);
    }
  },
};
