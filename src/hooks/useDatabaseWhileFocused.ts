import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { Database } from '@/domain/database';
import { getDatabase, useDatabase } from '@/store/databaseStore';

/**
 * Like `useDatabase`, but keeps the last selection while the screen is covered. `freezeOnBlur`
 * skips the screen directly under the top one, which would otherwise render on every key event.
 */
export function useDatabaseWhileFocused<Selection extends object>(
  selector: (database: Database) => Selection,
): Selection {
  const isFocused = useIsFocused();
  const [lastSelection, setLastSelection] = useState(() => selector(getDatabase()));
  const selection = useDatabase((database) => (isFocused ? selector(database) : lastSelection));
  if (selection !== lastSelection) setLastSelection(selection);
  return selection;
}
