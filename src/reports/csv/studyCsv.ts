import { strToU8 } from 'fflate';
import chunk from 'lodash/chunk';
import memoize from 'lodash/memoize';
import { unparse } from 'papaparse';
import { formatDuration } from '@/domain/numbers/formatDuration';
import { formatNumber } from '@/domain/numbers/formatNumber';
import { DECIMAL_COUNT_BY_UNIT, MS_PER_UNIT, UNIT_SYMBOLS } from '@/domain/numbers/units';
import { getAllItems } from '@/domain/pagedList';
import type { Language } from '@/domain/settings';
import type { TimeEntry, Unit } from '@/domain/study/schema';
import type { TranslationKey } from '@/locales/translate';
import type { ReportContext } from '../model/reportContext';
import { describeRemark, type StudyReport } from '../model/studyReport';
import type { ReportTask } from '../reportTask';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const DELIMITERS: Record<Language, string> = { en: ',', de: ';' };
const ROWS_PER_CHUNK = 200;

/** papaparse's own pattern misses a formula that contains a line break. */
const FORMULA_START = /^[=+\-@\t\r]/;

/** One decimal more than the screen shows is enough to recover the stored millisecond. */
function formatExactDuration(durationMs: number, unit: Unit, language: Language): string {
  if (unit === 'mmss') return formatDuration(durationMs, unit, language);
  return formatNumber(durationMs / MS_PER_UNIT[unit], DECIMAL_COUNT_BY_UNIT[unit] + 1, language);
}

/** Returns the file in chunks: one row per time, in the order of recording. */
export async function buildStudyCsv(
  report: StudyReport,
  context: ReportContext,
  task: ReportTask,
): Promise<Uint8Array[]> {
  const { language } = context;
  const { unit } = report.study;
  const t = memoize((key: TranslationKey) => context.t(key));
  const formatTime = (timeMs: number | undefined): string =>
    timeMs === undefined ? '' : formatExactDuration(timeMs, unit, language);
  const formatRows = (rows: string[][]): string =>
    unparse(rows, { delimiter: DELIMITERS[language], escapeFormulae: FORMULA_START }) + LINE_END;

  function buildRow(entry: TimeEntry): string[] {
    const statuses = report.getStatuses(entry).map((status) => t(`reports.status.${status}`));
    return [
      String(report.getCycleNumber(entry) ?? ''),
      report.getStepName(entry),
      t(`reports.kind.${entry.kind}`),
      formatTime(entry.kind === 'skipped' ? undefined : entry.durationMs),
      formatTime(entry.endMs),
      statuses.join(' + ') || t('reports.status.valid'),
      describeRemark(entry, context),
    ];
  }

  const header = [
    t('reports.times.cycle'),
    t('reports.study.step'),
    t('reports.times.kind'),
    `${t('reports.times.duration')} (${UNIT_SYMBOLS[unit]})`,
    `${t('reports.times.cumulative')} (${UNIT_SYMBOLS[unit]})`,
    t('reports.times.status'),
    t('reports.study.note'),
  ];
  const bodyChunks = await task.mapItems(
    chunk(getAllItems(report.revision.timeEntries), ROWS_PER_CHUNK),
    (entries) => strToU8(formatRows(entries.map(buildRow))),
    ROWS_PER_CHUNK,
  );
  return [strToU8(BYTE_ORDER_MARK + formatRows([header])), ...bodyChunks];
}
