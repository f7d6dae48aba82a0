import type { DehydratedState, QueryKey } from "@tanstack/react-query";
import type { Persister } from "@tanstack/react-query-persist-client";
import * as z from "zod";
import { CACHE_PREFIX, localStore } from "./localStore";

type StoredQuery = DehydratedState["queries"][number];

// Of the entry around the data. Raising it drops every offline report, so a new field gets a default instead.
const FORMAT = 1;
const DATA = `${CACHE_PREFIX}data:`;
// Apart from the data, so that an unchanged answer rewrites a few bytes.
const LOADED_AT = `${CACHE_PREFIX}at:`;

const entrySchema = z.object({
  format: z.literal(FORMAT),
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
});
type Entry = z.infer<typeof entrySchema>;

/** What storage holds, as far as this launch knows. */
const saved = new Map<string, { data: unknown; dataUpdatedAt: number }>();
let writing: Promise<unknown> = Promise.resolve();

function forget(hash: string): Promise<void> {
  saved.delete(hash);
  return localStore.remove(DATA + hash, LOADED_AT + hash);
}

async function save({
  queryHash,
  queryKey,
  state,
}: StoredQuery): Promise<void> {
  const { data, dataUpdatedAt } = state;
  const before = saved.get(queryHash);
  if (before?.data === data && before?.dataUpdatedAt === dataUpdatedAt) return;
  const version = { data, dataUpdatedAt };
  saved.set(queryHash, version);
  try {
    // The date is missing when the cache gave way to another write since.
    if (
      before?.data !== data ||
      (await localStore.get(LOADED_AT + queryHash)) === null
    ) {
      const entry = JSON.stringify({ format: FORMAT, queryKey, data });
      await localStore.set(DATA + queryHash, entry);
    }
    await localStore.set(LOADED_AT + queryHash, String(dataUpdatedAt));
  } catch {
    // Storage is full. The older copy stays with its own date, and the next save tries again.
    version.data = undefined;
  }
}

/** Whether the next launch would find what this query was last saved with. If not, the next save tries again. */
export async function isStored(hash: string): Promise<boolean> {
  await writing;
  const version = saved.get(hash);
  if (version && (await localStore.get(LOADED_AT + hash)) === null)
    version.data = undefined;
  return version?.data !== undefined;
}

function revive(
  queryHash: string,
  { queryKey, data }: Entry,
  dataUpdatedAt: number,
): StoredQuery {
  return {
    queryHash,
    queryKey,
    dehydratedAt: dataUpdatedAt,
    state: {
      data,
      dataUpdatedAt,
      dataUpdateCount: 1,
      status: "success",
      fetchStatus: "idle",
      isInvalidated: true,
      error: null,
      errorUpdatedAt: 0,
      errorUpdateCount: 0,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      fetchMeta: null,
    },
  };
}

/** Gives stored data today's shape. It throws or gives undefined for what it cannot read. */
type ParseData = (queryKey: QueryKey, data: unknown) => unknown;

function readEntry(value: string, parse: ParseData): Entry | undefined {
  try {
    const entry = entrySchema.parse(JSON.parse(value));
    const data = parse(entry.queryKey, entry.data);
    return data === undefined ? undefined : { ...entry, data };
  } catch {
    return undefined;
  }
}

/** Keeps each query's last good data under its own key, and writes only those that changed. */
export const createQueryPersister = (parse: ParseData): Persister => ({
  async persistClient({ clientState: { queries } }) {
    const present = new Set(queries.map((query) => query.queryHash));
    const gone = [...saved.keys()].filter((hash) => !present.has(hash));
    const writes = [...gone.map(forget), ...queries.map(save)];
    writing = Promise.allSettled([writing, ...writes]).then(() => {});
    await Promise.all(writes);
  },

  async restoreClient() {
    const stored = new Map(await localStore.entries(CACHE_PREFIX));
    const queries: StoredQuery[] = [];
    for (const [key, value] of stored) {
      if (!key.startsWith(DATA)) continue;
      const hash = key.slice(DATA.length);
      const entry = readEntry(value, parse);
      const dataUpdatedAt = Number(stored.get(LOADED_AT + hash));
      if (entry && dataUpdatedAt) {
        saved.set(hash, { data: entry.data, dataUpdatedAt });
        queries.push(revive(hash, entry, dataUpdatedAt));
      } else await forget(hash);
    }
    const clientState = { queries, mutations: [] };
    return { timestamp: Date.now(), buster: "", clientState };
  },

  removeClient() {
    saved.clear();
    return localStore.clear(CACHE_PREFIX);
  },
});
