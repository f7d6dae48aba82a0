import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";
import { parseStored } from "@/utils/parseStored";
import { changeSchema, type TickChange, type TickChanges } from "./change";

const PREFIX = "tick:";

export interface TickStorage {
  get(key: string): Promise<string | null>;
  entries(prefix: string): Promise<[key: string, value: string][]>;
  set(key: string, value: string): Promise<void>;
  remove(...keys: string[]): Promise<void>;
}

export interface ChangeStore {
  changes: StoreApi<TickChanges>;
  isCurrent(change: TickChange): boolean;
  /** Shows the change at once, then stores it. False when storage refuses it. */
  add(change: TickChange): Promise<boolean>;
  /** Updates a change, unless a newer one has replaced it or another tab has stamped it. */
  amend(change: TickChange): Promise<void>;
  remove(matches: (change: TickChange) => boolean): Promise<void>;
  /** Takes over what storage holds. Returns the changes that another tab has finished with. */
  reload(): Promise<TickChange[]>;
  /** Empties memory, and storage too but for the changes that `keep` names. */
  wipe(keep: (change: TickChange) => boolean): Promise<void>;
}

/** The changes in memory and in storage, one key for each finding. Browser tabs share the storage. */
export function createChangeStore(storage: TickStorage): ChangeStore {
  const changes = createStore<TickChanges>(() => new Map());
  /** Findings for which memory is ahead of storage. */
  const unsaved = new Set<string>();
  const oneAtATime = pLimit(1);

  function edit(apply: (draft: Map<string, TickChange>) => void): void {
    const draft = new Map(changes.getState());
    apply(draft);
    changes.setState(draft, true);
  }

  const isCurrent = ({ findingId, id }: TickChange): boolean =>
    changes.getState().get(findingId)?.id === id;

  const storedFor = async ({
    findingId,
  }: TickChange): Promise<TickChange | undefined> =>
    parseStored(changeSchema, await storage.get(PREFIX + findingId));

  async function write(change: TickChange): Promise<boolean> {
    const { findingId } = change;
    const written = await storage
      .set(PREFIX + findingId, JSON.stringify(change))
      .then(
        () => true,
        () => false,
      );
    if (!isCurrent(change)) return written;
    if (written) unsaved.delete(findingId);
    else unsaved.add(findingId);
    return written;
  }

  return {
    changes,
    isCurrent,

    add(change) {
      unsaved.add(change.findingId);
      edit((draft) => draft.set(change.findingId, change));
      return oneAtATime(async () => !isCurrent(change) || write(change));
    },

    amend: (change) =>
      oneAtATime(async () => {
        const stored = await storedFor(change);
        if (!isCurrent(change)) return;
        const { findingId } = change;
        const isOurs =
          stored?.id === change.id &&
          (stored.stamp ?? change.stamp) === change.stamp;
        if (stored && !isOurs && !unsaved.has(findingId)) {
          return edit((draft) => draft.set(findingId, stored));
        }
        await write(change);
        if (isCurrent(change)) edit((draft) => draft.set(findingId, change));
      }),

    remove: (matches) =>
      oneAtATime(async () => {
        const leaving = [...changes.getState().values()].filter(matches);
        if (leaving.length === 0) return;
        edit((draft) => {
          for (const { findingId } of leaving) draft.delete(findingId);
        });
        for (const change of leaving) {
          const stored = await storedFor(change);
          if (stored?.id === change.id || unsaved.has(change.findingId)) {
            await storage.remove(PREFIX + change.findingId);
          }
        }
      }),

    reload: () =>
      oneAtATime(async () => {
        const next = new Map<string, TickChange>();
        for (const [key, value] of await storage.entries(PREFIX)) {
          // One that is unchanged keeps its identity, so its row is not drawn again.
          const known = changes.getState().get(key.slice(PREFIX.length));
          const change =
            JSON.stringify(known) === value
              ? known
              : parseStored(changeSchema, value);
          if (change) next.set(change.findingId, change);
        }
        const before = [...changes.getState().values()];
        for (const change of before) {
          if (unsaved.has(change.findingId)) next.set(change.findingId, change);
        }
        changes.setState(next, true);
        return before.filter(({ findingId }) => !next.has(findingId));
      }),

    wipe: (keep) =>
      oneAtATime(async () => {
        changes.setState(new Map(), true);
        unsaved.clear();
        const leaving = (await storage.entries(PREFIX)).filter(([, value]) => {
          const change = parseStored(changeSchema, value);
          return !change || !keep(change);
        });
        await storage.remove(...leaving.map(([key]) => key));
      }),
  };
}
