import type { Study } from '@/domain/study/schema';
import type { SummaryOptions } from '@/domain/study/summarizeRevision';
import { useDatabase } from '@/store/databaseStore';

/** The study's method and the current IQR factor. Other settings cause no render. */
export function useSummaryOptions({ method }: Study): SummaryOptions {
  const iqrFactor = useDatabase((database) => database.settings.iqrFactor);
  return { method, iqrFactor };
}
