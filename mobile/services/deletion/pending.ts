import * as z from "zod";
import { createStore } from "zustand/vanilla";
import { hasCode } from "@/api/errors";
import { localStore } from "@/lib/storage/localStore";
import { type Outcome, settle } from "@/services/changes";
import type { LocalData } from "@/services/localData/types";
import { showToast } from "@/services/toast";
import { parseStored } from "@/utils/parseStored";
import { isGone, showGone, type Target, targetSchema } from "./targets";

const PREFIX = "deletion:";

const storedSchema = z.object({
  target: targetSchema /** Null once it is known to be refused. */,
  actBefore: z.number().nullable(),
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
export function remember(
  target: Target,
  actBefore: number | null,
): Promise<void> {
  const stored = JSON.stringify({ target, actBefore });
  return localStore.set(PREFIX + keyOf(target), stored);
}

export async function forget(target: Target): Promise<void> {
  const { [keyOf(target)]: _, ...others } = deletions.getState();
  deletions.setState(others, true);
  await localStore.remove(PREFIX + keyOf(target)).catch(() => {});
}

/** Shows the outcome, wherever the bidder is by now. */
export async function conclude(
  target: Target,
  outcome: Outcome<unknown>,
): Promise<void> {
  // The account went meanwhile, or a new session has begun.
  if (!deletions.getState()[keyOf(target)]) return;
  if (outcome.kind !== "done") {
    if (hasCode(outcome.error, "account_deleted")) return forget(target);
    note({ target, phase: outcome.kind, error: outcome.error });
    if (outcome.kind === "refused")
      await remember(target, null).catch(() => {});
    return;
  }
  if (target.kind !== "account") {
    await showGone(target);
    showToast((words) => words.deletion.done[target.kind]);
  }
  await forget(target);
}

export const pendingDeletions: LocalData = {
  /** Picks up where the last launch stopped. It only reads: no deletion is ever sent again. */
  async load() {
    deletions.setState({}, true);
    for (const [, text] of await localStore.entries(PREFIX)) {
      const stored = parseStored(storedSchema, text);
      if (!stored) continue;
      const { target, actBefore } = stored;
      note({ target, phase: actBefore === null ? "refused" : "unknown" });
      if (actBefore === null) continue;
      void settle(actBefore, () => isGone(target)).then((outcome) =>
        conclude(target, outcome),
      );
    }
  },

  /** What is known stays in memory, for Sign-in to tell. It names nothing. */
  async wipe(reason) {
    if (reason === "deletion") deletions.setState({}, true);
    await localStore.clear(PREFIX);
  },

  /** "Not deleted" is no longer true of a check that has gone since. */
  async dropChecks(whyGone) {
    for (const { target, phase } of Object.values(deletions.getState())) {
      if (target.kind === "account" || phase !== "refused") continue;
      if (whyGone(target.checkId) === "not_found") await forget(target);
    }
  },
};
