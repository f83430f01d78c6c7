/**
 * An in-memory KeyValueStorage over `values`. `interceptWrite(write, key)` runs in place of each
 * write to one key, so that a test can fail it, delay it or kill the process around it.
 */
export function createMemoryStorage(values = new Map()) {
  const storage = {
    values,
    /** The `[key, value]` of every setItem call so far. */
    writes: [],
    interceptWrite: async (write) => write(),

    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async setItem(key, value) {
      await storage.interceptWrite(() => values.set(key, value), key);
      storage.writes.push([key, value]);
    },
    async multiRemove(keys) {
      for (const key of keys) await storage.interceptWrite(() => values.delete(key), key);
    },
  };
  return storage;
}

export async function rejectWrite() {
  throw new Error('No space left on device');
}
