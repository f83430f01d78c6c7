import type { KeyValueStorage } from '@/services/keyValueStorage';

/** A UTF-16 code unit takes at most 3 bytes of UTF-8, so a stored value stays under 256 KB. */
const MAX_VALUE_LENGTH = 80_000;
const PART_LIST_PREFIX = 'parts:';
const PART_KEY_PREFIX = 'part/';

/** Text values of any length under one key prefix. Each write is atomic. */
export type LargeValueStore = {
  /** Call once, before any write. Also removes the parts that an interrupted write left. */
  readAll: (storageKeys: readonly string[]) => Promise<Map<string, string>>;
  write: (key: string, text: string) => Promise<void>;
  remove: (keys: readonly string[]) => Promise<void>;
};

function splitText(text: string): string[] {
  const parts: string[] = [];
  for (let startIndex = 0; startIndex < text.length;) {
    const endIndex = startIndex + MAX_VALUE_LENGTH;
    const splitsSurrogatePair = (text.codePointAt(endIndex - 1) ?? 0) > 0xffff;
    parts.push(text.slice(startIndex, splitsSurrogatePair ? endIndex - 1 : endIndex));
    startIndex += parts[parts.length - 1].length;
  }
  return parts;
}

/** A long value is written to fresh part keys first; its own key then lists them. */
export function createLargeValueStore(
  storage: KeyValueStorage,
  keyPrefix: string,
  createId: () => string,
): LargeValueStore {
  const partKeysByKey = new Map<string, string[]>();

  async function removeKeys(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await storage.multiRemove(keys.map((key) => keyPrefix + key));
  }

  /** Unused parts only take space, so a failed removal waits for the next launch. */
  function removeUnusedParts(partKeys: readonly string[]): Promise<void> {
    return removeKeys(partKeys).catch(() => undefined);
  }

  async function writeParts(text: string): Promise<string[]> {
    const partKeys: string[] = [];
    try {
      for (const part of splitText(text)) {
        const partKey = PART_KEY_PREFIX + createId();
        await storage.setItem(keyPrefix + partKey, part);
        partKeys.push(partKey);
      }
    } catch (error) {
      await removeUnusedParts(partKeys);
      throw error;
    }
    return partKeys;
  }

  return {
    async readAll(storageKeys) {
      const texts = new Map<string, string>();
      const parts = new Map<string, string>();
      const ownKeys = storageKeys.filter((storageKey) => storageKey.startsWith(keyPrefix));
      const pairs = ownKeys.length > 0 ? await storage.multiGet(ownKeys) : [];
      for (const [storageKey, text] of pairs) {
        const key = storageKey.slice(keyPrefix.length);
        (key.startsWith(PART_KEY_PREFIX) ? parts : texts).set(key, text ?? '');
      }
      for (const [key, text] of texts) {
        if (!text.startsWith(PART_LIST_PREFIX)) continue;
        const partKeys = text.slice(PART_LIST_PREFIX.length).split(',');
        texts.set(key, partKeys.map((partKey) => parts.get(partKey)).join(''));
        partKeysByKey.set(key, partKeys);
        partKeys.forEach((partKey) => parts.delete(partKey));
      }
      await removeUnusedParts([...parts.keys()]);
      return texts;
    },

    async write(key, text) {
      const partKeys = text.length > MAX_VALUE_LENGTH ? await writeParts(text) : [];
      const value = partKeys.length > 0 ? PART_LIST_PREFIX + partKeys.join(',') : text;
      await storage.setItem(keyPrefix + key, value);
      const replacedPartKeys = partKeysByKey.get(key) ?? [];
      partKeysByKey.set(key, partKeys);
      await removeUnusedParts(replacedPartKeys);
    },

    async remove(keys) {
      await removeKeys(keys);
      const partKeys = keys.flatMap((key) => partKeysByKey.get(key) ?? []);
      keys.forEach((key) => partKeysByKey.delete(key));
      await removeUnusedParts(partKeys);
    },
  };
}
