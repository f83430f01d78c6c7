import { formatDuration } from '@/domain/numbers/formatDuration';
import { formatNumber, formatPercent, formatTrimmedNumber } from '@/domain/numbers/formatNumber';
import { getUnitSuffix, UNIT_SYMBOLS } from '@/domain/numbers/units';
import type { Unit } from '@/domain/study/schema';
import { MISSING_VALUE } from '@/locales/formatText';
import type { ReportContext } from '../model/reportContext';
import type { ReportTask } from '../reportTask';
import type { KeyFigure } from './blocks';

type Optional = number | null | undefined;

/** What a section needs to write figures in one unit. An absent figure becomes a dash. */
export type SectionContext = ReportContext & {
  task: ReportTask;
  /** Such as 'Times in HM'. */
  unitNote: string;
  formatTime: (durationMs: Optional) => string;
  formatRatio: (ratio: Optional) => string;
  formatDecimal: (value: Optional) => string;
  /** For what the user typed: without trailing zeros. */
  formatInput: (value: number) => string;
  createTimeFigure: (label: string, durationMs: Optional) => KeyFigure;
};

function allowAbsent(format: (value: number) => string): (value: Optional) => string {
  return (value) => (typeof value === 'number' ? format(value) : MISSING_VALUE);
}

export function createSectionContext(
  context: ReportContext,
  unit: Unit,
  task: ReportTask,
): SectionContext {
  const { t, language } = context;
  const formatTime = allowAbsent((durationMs) => formatDuration(durationMs, unit, language));
  return {
    ...context,
    task,
    unitNote: t('reports.document.timesIn', { unit: UNIT_SYMBOLS[unit] }),
    formatTime,
    formatRatio: allowAbsent((ratio) => formatPercent(ratio, 1, language)),
    formatDecimal: allowAbsent((value) => formatNumber(value, 1, language)),
    formatInput: (value) => formatTrimmedNumber(value, 3, language),
    createTimeFigure: (label, durationMs) => ({
      label,
      value: formatTime(durationMs),
      unit: getUnitSuffix(unit),
    }),
  };
}
