import type { ValueClassKey } from '@/domain/study/analysis/standardTime';
import { valueClassSchema } from '@/domain/study/schema';
import { getSeriesColor, type ColorTokens } from '@/theme/colors';

export const VALUE_CLASS_KEYS = [...valueClassSchema.options, 'unclassified'] as const;

/** Green, blue, red and grey of the chart series. */
const SERIES_INDEXES = { valueAdding: 1, necessary: 0, waste: 4, unclassified: 3 };

export function getValueClassColor(colors: ColorTokens, key: ValueClassKey): string {
  return getSeriesColor(colors, SERIES_INDEXES[key]);
}
