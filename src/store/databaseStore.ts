import { create } from 'zustand';
import { createEmptyDatabase, type Database } from '@/domain/database';

const useDatabaseStore = create<{ database: Database }>(() => ({
  database: createEmptyDatabase('en'),
}));

export function getDatabase(): Database {
  return useDatabaseStore.getState().database;
}

/** `selector` must return a stored value or a primitive; derive anything else with `useMemo`. */
export function useDatabase<Selection>(selector: (database: Database) => Selection): Selection {
  return useDatabaseStore((state) => selector(state.database));
}

/** Applies `update` in memory at once, and stores all of its changes atomically. */
export function updateDatabase(update: (database: Database) => Database): void {
  useDatabaseStore.setState({ database: update(getDatabase()) });
}
