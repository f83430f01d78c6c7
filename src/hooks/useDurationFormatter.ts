import { useMemo } from 'react';
import { formatDuration, formatDurationWithUnit } from '@/domain/numbers/formatDuration';
import { getUnitSuffix } from '@/domain/numbers/units';
import type { Unit } from '@/domain/study/schema';
import { useTranslation } from './useTranslation';

type DurationFormatter = {
  formatValue: (durationMs: number) => string;
  formatWithUnit: (durationMs: number) => string;
  /** Empty for a clock time, which needs no symbol. */
  unitSymbol: string;
};

export function useDurationFormatter(unit: Unit): DurationFormatter {
  const { language } = useTranslation();
  return useMemo(
    () => ({
      formatValue: (durationMs) => formatDuration(durationMs, unit, language),
      formatWithUnit: (durationMs) => formatDurationWithUnit(durationMs, unit, language),
      unitSymbol: getUnitSuffix(unit),
    }),
    [unit, language],
  );
}
