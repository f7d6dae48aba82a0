import AsyncStorage from "@react-native-async-storage/async-storage";

/** Keys under this prefix can be fetched again, so they give way when storage is full. */
export const CACHE_PREFIX = "cache:";

let writable = false;

async function keysUnder(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

async function remove(keys: readonly string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

async function write(key: string, value: string): Promise<void> {
  if (writable) await AsyncStorage.setItem(key, value);
}

/** Runs a write that matters more than the cache, dropping the cache if that makes room. */
export async function withRoom(save: () => Promise<void>): Promise<void> {
  try {
    await save();
  } catch {
    await localStore.clear(CACHE_PREFIX);
    await save();
  }
}

/** AsyncStorage for the signed-in user's data. Between a wipe and the next sign-in, writes are dropped. */
export const localStore = {
  get: (key: string): Promise<string | null> => AsyncStorage.getItem(key),

  async entries(prefix: string): Promise<[key: string, value: string][]> {
    const keys = await keysUnder(prefix);
    const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    return pairs.flatMap(([key, value]) =>
      value === null ? [] : [[key, value]],
    );
  },

  /** Rejects when there is no room even without the cache. */
  set: (key: string, value: string): Promise<void> =>
    key.startsWith(CACHE_PREFIX)
      ? write(key, value)
      : withRoom(() => write(key, value)),

  remove: (...keys: string[]): Promise<void> => remove(keys),

  clear: async (prefix: string): Promise<void> =>
    remove(await keysUnder(prefix)),

  setWritable(allowed: boolean): void {
    writable = allowed;
  },
};
