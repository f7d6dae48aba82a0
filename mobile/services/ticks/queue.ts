import type { Finding, Tick } from "@bidcheck/contract";
import type { StoreApi } from "zustand/vanilla";
import { FIRST_RETRY_MS, LONGEST_RETRY_MS } from "@/constants/syncTimes";
import {
  pendingIn,
  type ServerTime,
  settleStamp,
  type TickChange,
  type TickChanges,
} from "./change";
import { createChangeStore, type TickStorage } from "./changeStore";
import { savedTick } from "./overlay";

const AT_ONCE = 4;
/** The tick is drawn before any work goes into sending it. */
const SEND_DELAY_MS = 100;

export interface QueueParts {
  storage: TickStorage;
  /** Either call rejects when it is worth trying again. */
  transport: {
    serverTime(): Promise<ServerTime>;
    /** The winning value, or "gone" when the finding was withdrawn or given other advice. */
    send(findingId: string, tick: Omit<Tick, "source">): Promise<Tick | "gone">;
  };
  clock: {
    now(): number;
    /** Returns the function that cancels it. */
    later(run: () => void, ms: number): () => void;
  };
  onAnswer(change: TickChange, answer: Tick): void;
  /** The report of this check is known to have changed. */
  onOutdated(checkId: string): void;
}

export interface TickQueue {
  changes: StoreApi<TickChanges>;
  open(): Promise<void>;
  /** Shows at once. Resolves to false when storage refused the change; it is sent all the same. */
  set(checkId: string, finding: Finding, fixed: boolean): Promise<boolean>;
  /** Sends what is pending now, without waiting for the next retry. Never rejects. */
  flush(): Promise<void>;
  remove(matches: (change: TickChange) => boolean): Promise<void>;
  close(options: { keepPending: boolean }): Promise<void>;
}

export function createTickQueue(parts: QueueParts): TickQueue {
  const { transport, clock } = parts;
  const store = createChangeStore(parts.storage);
  /** When each finding's send last failed, in turns: one that always fails must not starve the rest. */
  const failedAt = new Map<string, number>();
  let turn = 0;
  let isOpen = false;
  let wanted = false;
  let running: Promise<void> | undefined;
  let retryMs = FIRST_RETRY_MS;
  let cancelRetry: (() => void) | undefined;

  async function deliver(
    queued: TickChange,
    server: ServerTime,
  ): Promise<void> {
    const { findingId, id } = queued;
    if (queued.stamp === undefined) {
      await store.amend({ ...queued, stamp: settleStamp(queued, server) });
    }
    const change = store.changes.getState().get(findingId);
    if (change?.id !== id || change.stamp === undefined) return;

    const { fixed, stamp } = change;
    const updatedAt = new Date(stamp).toISOString();
    const answer = await transport.send(findingId, { fixed, updatedAt });
    if (!store.isCurrent(change)) return;
    if (answer === "gone") {
      await store.remove((other) => other.id === id);
      return parts.onOutdated(change.checkId);
    }
    // It lost only because the server's clock has not reached the stamp yet, so it stays pending.
    if (answer.fixed !== fixed && Date.parse(answer.updatedAt) < stamp) return;
    await store.amend({ ...change, answer });
    if (store.isCurrent(change)) parts.onAnswer(change, answer);
  }

  async function sendPending(): Promise<void> {
    const finished = await store.reload();
    for (const checkId of new Set(finished.map((change) => change.checkId))) {
      parts.onOutdated(checkId);
    }
    const rank = ({ findingId }: TickChange): number =>
      failedAt.get(findingId) ?? 0;
    const batch = pendingIn(store.changes.getState()).sort(
      (a, b) => rank(a) - rank(b),
    );
    if (batch.length === 0) return;

    // Asked afresh, because the device's clock may have been changed since the last answer.
    const server = await transport.serverTime();
    const sendUntilFailure = async (): Promise<void> => {
      for (let next = batch.shift(); next && isOpen; next = batch.shift()) {
        try {
          await deliver(next, server);
        } catch {
          failedAt.set(next.findingId, ++turn);
          return;
        }
      }
    };
    await Promise.all(Array.from({ length: AT_ONCE }, sendUntilFailure));
  }

  async function run(): Promise<void> {
    let began: number;
    do {
      began = clock.now();
      wanted = false;
      await sendPending().catch(() => {});
    } while (wanted && isOpen);
    running = undefined;
    if (isOpen && pendingIn(store.changes.getState()).length > 0) {
      const spent = Math.max(clock.now() - began, 0);
      const wait = Math.max(retryMs - spent, FIRST_RETRY_MS);
      cancelRetry = clock.later(flush, wait);
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    } else retryMs = FIRST_RETRY_MS;
  }

  async function flush(): Promise<void> {
    if (!isOpen) return;
    cancelRetry?.();
    wanted = true;
    running ??= run();
    await running;
  }

  return {
    changes: store.changes,
    flush,
    remove: store.remove,

    async open() {
      isOpen = true;
      await store.reload().finally(() => void flush());
    },

    async set(checkId, finding, fixed) {
      if (!isOpen) return false;
      const before = store.changes.getState().get(finding.id);
      const seen = savedTick(finding, before);
      const stored = store.add({
        id: Math.random().toString(36).slice(2),
        checkId,
        findingId: finding.id,
        fixed,
        changedAt: clock.now(),
        after: Math.max(
          seen ? Date.parse(seen.updatedAt) : 0,
          before?.stamp ?? before?.after ?? 0,
        ),
      });
      clock.later(flush, SEND_DELAY_MS);
      return stored;
    },

    close({ keepPending }) {
      isOpen = false;
      cancelRetry?.();
      failedAt.clear();
      return store.wipe(({ answer }) => keepPending && !answer);
    },
  };
}
