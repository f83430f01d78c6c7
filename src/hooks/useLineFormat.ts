import { useMemo } from 'react';
import { createLineFormat, type LineFormat } from '@/locales/lineFormat';
import { useDatabase } from '@/store/databaseStore';

/** A line's studies can differ in their units, so its screens use the default unit. */
export function useLineFormat(): LineFormat {
  const language = useDatabase((database) => database.settings.language);
  const unit = useDatabase((database) => database.settings.defaultUnit);
  return useMemo(() => createLineFormat(unit, language), [unit, language]);
}
