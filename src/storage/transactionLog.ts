import { z } from 'zod';
import type { LargeValueStore } from './largeValues';
import { parseJson } from './parseJson';

export const LOG_KEY = 'log';

/** Holds a recording's working set (recorder state, last pages) without a checkpoint. */
const MAX_LOG_LENGTH = 24_000;

/** New document values by key; null removes the document. */
export type DocumentChanges = Record<string, unknown>;

/**
 * A write-ahead log in one key. `commit` is a single write, so a transaction is stored whole or
 * not at all. A checkpoint copies the logged documents to their own keys and can be repeated.
 */
export type TransactionLog = {
  commit: (changes: DocumentChanges) => Promise<void>;
  checkpointIfDue: () => Promise<void>;
};

const logSchema = z.record(z.string(), z.unknown());

/** Applies the stored log to `texts`. An unreadable log stays in `texts`, as a damaged document. */
export function openTransactionLog(
  values: LargeValueStore,
  texts: Map<string, string>,
): TransactionLog {
  const storedLog = logSchema.safeParse(parseJson(texts.get(LOG_KEY) ?? '{}'));
  let loggedChanges: DocumentChanges = storedLog.data ?? {};
  let logLength = 0;

  if (storedLog.success) texts.delete(LOG_KEY);
  for (const [key, value] of Object.entries(loggedChanges)) {
    if (value === null) texts.delete(key);
    else texts.set(key, JSON.stringify(value));
  }

  return {
    async commit(changes) {
      const mergedChanges = { ...loggedChanges, ...changes };
      const text = JSON.stringify(mergedChanges);
      await values.write(LOG_KEY, text);
      loggedChanges = mergedChanges;
      logLength = text.length;
    },

    async checkpointIfDue() {
      const removedKeys = Object.keys(loggedChanges).filter((key) => loggedChanges[key] === null);
      // A removal is due at once, so that deleted data does not stay on the device.
      if (logLength <= MAX_LOG_LENGTH && removedKeys.length === 0) return;
      await values.remove(removedKeys);
      for (const [key, value] of Object.entries(loggedChanges)) {
        if (value !== null) await values.write(key, JSON.stringify(value));
      }
      await values.remove([LOG_KEY]);
      loggedChanges = {};
      logLength = 0;
    },
  };
}
