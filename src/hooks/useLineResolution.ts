import { useMemo } from 'react';
import { resolveLine, type LineResolution } from '@/domain/line/resolveLine';
import type { Line } from '@/domain/line/schema';
import { useDatabase } from '@/store/databaseStore';

/** Follows every change to the line's studies and to the settings. */
export function useLineResolution(line: Line): LineResolution {
  const studies = useDatabase((database) => database.studies);
  const settings = useDatabase((database) => database.settings);
  return useMemo(() => resolveLine(line, studies, settings), [line, studies, settings]);
}
