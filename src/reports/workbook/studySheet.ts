import { MS_PER_HOUR, UNIT_SYMBOLS } from '@/domain/numbers/units';
import { joinFacts } from '@/locales/formatText';
import type { TranslationKey } from '@/locales/translate';
import type { ReportContext } from '../model/reportContext';
import type { StudyReport } from '../model/studyReport';
import type { ReportTask } from '../reportTask';
import {
  createDurationCells,
  createFormulaCell,
  createHeaderRow,
  createInputCell,
  createLabelledRow,
  createNoteRow,
  createSectionRow,
  createTextCell,
  createTitleRow,
  createWrappedNoteRow,
  getColumnName,
  MISSING_VALUE_LITERAL,
  NUMBER_FORMATS,
  type Cell,
  type Row,
  type Sheet,
} from './sheet';
import { buildStatisticsCells, buildStepCells, type ColumnCells } from './studyColumns';
import {
  formatColumnRange,
  formatOutlierTest,
  getStepColumn,
  STUDY_ROW,
  STUDY_ROW_KEYS,
  type RowSpan,
  type StudyRowKey,
} from './studyLayout';
import { buildCycleSection, buildRareStepSection, buildSpecialTimeRows } from './studyTimes';

/** In a line workbook, a study sheet links to the overview and takes the IQR factor from it. */
type OverviewLink = { sheetName: string; iqrFactorAddress: string };

const COLUMN_WIDTHS = { label: 32, value: 17 };
const MIN_COLUMN_COUNT = 5;
const DETAILS_WIDTH = COLUMN_WIDTHS.label + MIN_COLUMN_COUNT * COLUMN_WIDTHS.value;

const LABEL_KEYS = {
  realCycle: 'reports.study.realCycle',
  method: 'reports.study.method',
  iqrFactor: 'reports.statistics.iqrFactor',
  basicTime: 'reports.standardTime.basicTime',
  allowance: 'reports.standardTime.allowance',
  recovery: 'reports.standardTime.recovery',
  partsPerCycle: 'reports.standardTime.partsPerCycle',
  timePerUnit: 'reports.standardTime.timePerUnit',
  partsPerHour: 'reports.standardTime.partsPerHour',
  count: 'reports.statistics.count',
  sum: 'reports.statistics.sum',
  mean: 'reports.statistics.mean',
  median: 'reports.statistics.median',
  min: 'reports.statistics.min',
  max: 'reports.statistics.max',
  spread: 'reports.statistics.spread',
  lowerQuartile: 'reports.statistics.lowerQuartile',
  upperQuartile: 'reports.statistics.upperQuartile',
  lowerFence: 'reports.statistics.lowerFence',
  upperFence: 'reports.statistics.upperFence',
  outliers: 'reports.statistics.outliers',
  iqrMean: 'reports.statistics.iqrMean',
  stepValue: 'reports.study.stepValue',
  skippedCount: 'reports.statistics.skippedCount',
  occurrenceCount: 'reports.statistics.occurrenceCount',
  frequencyCycleCount: 'reports.statistics.frequencyCycleCount',
  contribution: 'reports.study.contribution',
  rating: 'reports.standardTime.rating',
  stepBasicTime: 'reports.standardTime.basicTime',
} satisfies Partial<Record<StudyRowKey, TranslationKey>>;

type LabelledRowKey = keyof typeof LABEL_KEYS;

function isLabelledRow(rowKey: StudyRowKey): rowKey is LabelledRowKey {
  return rowKey in LABEL_KEYS;
}

/** The cells of column B, apart from the cycle's statistics. */
function buildResultCells(
  { study, revision, analysis }: StudyReport,
  { t, settings }: ReportContext,
  overview?: OverviewLink,
): ColumnCells {
  const { realCycleMs, standardTime } = analysis;
  const durations = createDurationCells(study.unit);
  const lastColumn = getStepColumn(Math.max(0, analysis.steps.length - 1));
  const sumSteps = (rowKey: StudyRowKey): string =>
    `SUM(${getStepColumn(0)}${STUDY_ROW[rowKey]}:${lastColumn}${STUDY_ROW[rowKey]})`;
  const createResult = (formula: string, durationMs?: number | null): Cell =>
    durations.createFormula(
      `IF(${sumSteps('count')}<1,${MISSING_VALUE_LITERAL},${formula})`,
      durationMs,
      'result',
    );
  const getAddress = (rowKey: StudyRowKey): string => `B${STUDY_ROW[rowKey]}`;
  const surcharge = `(1+${getAddress('allowance')}+${getAddress('recovery')})`;
  const timePerUnit = getAddress('timePerUnit');
  return {
    realCycle: createResult(sumSteps('contribution'), realCycleMs),
    method: createTextCell(t(`common.methods.${study.method}`), 'figure'),
    iqrFactor: overview
      ? createFormulaCell(overview.iqrFactorAddress, settings.iqrFactor, NUMBER_FORMATS.general)
      : createInputCell(settings.iqrFactor),
    basicTime: {
      ...createResult(sumSteps('stepBasicTime'), standardTime?.basicTimeMs),
      style: 'figure',
    },
    allowance: createInputCell(revision.allowancePercent / 100, NUMBER_FORMATS.percent),
    recovery: createInputCell(revision.recoveryPercent / 100, NUMBER_FORMATS.percent),
    partsPerCycle: createInputCell(revision.partsPerCycle),
    timePerUnit: createResult(
      `${getAddress('basicTime')}*${surcharge}/${getAddress('partsPerCycle')}`,
      standardTime?.timePerUnitMs,
    ),
    partsPerHour: createFormulaCell(
      `IF(SUM(${timePerUnit})>0,${MS_PER_HOUR}/${durations.msPerCellUnit}/${timePerUnit},${MISSING_VALUE_LITERAL})`,
      standardTime?.partsPerHour,
      NUMBER_FORMATS.decimal,
    ),
    contribution: createResult(getAddress('realCycle'), realCycleMs),
    stepBasicTime: createResult(getAddress('basicTime'), standardTime?.basicTimeMs),
  };
}

function buildHeadingRows(
  { study, subtitle, details, notes, regularSteps, rareSteps }: StudyReport,
  { t }: ReportContext,
  overview?: OverviewLink,
): Record<Exclude<StudyRowKey, LabelledRowKey>, Row> {
  const unitText = t('reports.document.timesIn', { unit: UNIT_SYMBOLS[study.unit] });
  const stepNames = [...regularSteps, ...rareSteps].map(({ step }) => step.name);
  const hintRow = createNoteRow(t('reports.document.inputHint'));
  if (overview) {
    const linkCell = createTextCell(t('reports.document.backToOverview'), 'link');
    hintRow.cells.unshift({ ...linkCell, linkedSheetName: overview.sheetName });
  }
  return {
    title: createTitleRow(study.name),
    subtitle: createNoteRow(joinFacts([subtitle, unitText])),
    details: createWrappedNoteRow(
      joinFacts([...details, ...notes].map(({ label, text }) => `${label}: ${text}`)),
      DETAILS_WIDTH,
    ),
    hint: hintRow,
    resultSection: createSectionRow(t('reports.study.result')),
    statisticsSection: createSectionRow(t('reports.statistics.title')),
    statisticsHeader: createHeaderRow(['', t('reports.statistics.completeCycles'), ...stepNames]),
  };
}

export async function buildStudySheet(
  name: string,
  report: StudyReport,
  context: ReportContext,
  task: ReportTask,
  overview?: OverviewLink,
): Promise<Sheet> {
  const { t } = context;
  const { study, analysis, regularSteps, rareSteps } = report;
  const durations = createDurationCells(study.unit);
  const cycles = await buildCycleSection(report, STUDY_ROW_KEYS.length + 1, context, task);
  const rare = buildRareStepSection(report, cycles.span.lastRow + 1, context);
  const timeRows = rareSteps.length > 0 ? [...cycles.rows, ...rare.rows] : cycles.rows;
  const specialSectionRow = STUDY_ROW_KEYS.length + timeRows.length + 1;
  const specialRows = await buildSpecialTimeRows(report, specialSectionRow, context, task);

  const stepColumns = [...regularSteps, ...rareSteps].map((step, stepIndex) => {
    const span: RowSpan = stepIndex < regularSteps.length ? cycles.span : rare.span;
    const column = getStepColumn(stepIndex);
    return { step, span, column, range: formatColumnRange(column, span), durations };
  });
  const cycleColumn = { column: 'B', range: formatColumnRange('B', cycles.span), durations };
  const cycleCells = {
    ...buildStatisticsCells(cycleColumn, analysis.cycleStatistics),
    ...buildResultCells(report, context, overview),
  };
  const stepCells = stepColumns.map((stepColumn) =>
    buildStepCells(stepColumn, stepColumn.step, study.method, t('reports.status.skipped')),
  );
  const headingRows = buildHeadingRows(report, context, overview);
  const summaryRows = STUDY_ROW_KEYS.map((rowKey) => {
    if (!isLabelledRow(rowKey)) return headingRows[rowKey];
    const cycleCell = cycleCells[rowKey] ?? createTextCell('');
    const cells = stepCells.map((columnCells) => columnCells[rowKey]);
    return createLabelledRow(t(LABEL_KEYS[rowKey]), cycleCell, ...cells);
  });

  const valueColumnCount = Math.max(MIN_COLUMN_COUNT, 1 + stepColumns.length);
  return {
    name,
    columnWidths: [COLUMN_WIDTHS.label, ...new Array(valueColumnCount).fill(COLUMN_WIDTHS.value)],
    rows: [...summaryRows, ...timeRows, ...specialRows],
    mergedRanges: [`A${STUDY_ROW.details}:${getColumnName(MIN_COLUMN_COUNT)}${STUDY_ROW.details}`],
    highlights: stepColumns.map(({ column, range, span }) => ({
      name: 'outlier',
      range,
      condition: formatOutlierTest(`${column}${span.firstRow}`, column, durations.msPerCellUnit),
    })),
  };
}
