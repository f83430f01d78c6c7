import max from 'lodash/max';
import range from 'lodash/range';
import type { StepAnalysis } from '@/domain/study/analysis/analyzeStep';
import type { TimeEntry } from '@/domain/study/schema';
import { MISSING_VALUE } from '@/locales/formatText';
import type { ReportContext } from '../model/reportContext';
import { describeRemark, type StudyReport } from '../model/studyReport';
import type { CycleRows } from '../model/timeRows';
import type { ReportTask } from '../reportTask';
import {
  createDurationCells,
  createHeaderRow,
  createLabelledRow,
  createSectionRow,
  createTextCell,
  MISSING_VALUE_LITERAL,
  type Cell,
  type Row,
} from './sheet';
import { formatColumnRange, getStepColumn, type RowSpan } from './studyLayout';

/** `span` covers the rows with times: at least one, so that every formula has a valid range. */
type TimesSection = { rows: Row[]; span: RowSpan };

const HEADING_ROW_COUNT = 2;
const MISSING_CELL = createTextCell(MISSING_VALUE, 'mutedFigure');

function createSection(title: string, header: Row, body: Row[], sectionRow: number): TimesSection {
  const bodyRows = body.length > 0 ? body : [{ cells: [] }];
  const firstRow = sectionRow + HEADING_ROW_COUNT;
  return {
    rows: [createSectionRow(title), header, ...bodyRows],
    span: { firstRow, lastRow: firstRow + bodyRows.length - 1 },
  };
}

function getStepNames(steps: readonly StepAnalysis[]): string[] {
  return steps.map(({ step }) => step.name);
}

/** `sectionRow` is the number of the section's first row. */
export async function buildCycleSection(
  { study, regularSteps, cycleRows }: StudyReport,
  sectionRow: number,
  { t }: ReportContext,
  task: ReportTask,
): Promise<TimesSection> {
  const durations = createDurationCells(study.unit);
  const skippedCell = createTextCell(t('reports.status.skipped'), 'mutedFigure');
  const deletedCell = createTextCell(t('reports.status.deleted'), 'mutedFigure');
  const [firstColumn, lastColumn] = [getStepColumn(0), getStepColumn(regularSteps.length - 1)];
  const body: Row[] = [];

  function createTimeCell(entry: TimeEntry | undefined): Cell {
    if (!entry) return MISSING_CELL;
    if (entry.deleted) return deletedCell;
    return entry.kind === 'skipped' ? skippedCell : durations.createInput(entry.durationMs);
  }

  function formatSumFormula(row: number, rowCount: number): string {
    // A stopwatch has a formula per lap, so a short one keeps its sheet small.
    if (regularSteps.length === 1 && rowCount === 1) {
      return `IF(ISNUMBER(${firstColumn}${row}),${firstColumn}${row},${MISSING_VALUE_LITERAL})`;
    }
    const firstCells = `${firstColumn}${row}:${lastColumn}${row}`;
    const allCells = `${firstColumn}${row}:${lastColumn}${row + rowCount - 1}`;
    const coveredCount = `COUNT(${firstCells})+COUNTIF(${firstCells},"${skippedCell.value}")`;
    const isCovered = `AND(COUNT(${allCells})>0,${coveredCount}=${regularSteps.length})`;
    return `IF(${isCovered},SUM(${allCells}),${MISSING_VALUE_LITERAL})`;
  }

  function createSumCell({ cellRows, sumMs, isComplete }: CycleRows): Cell {
    const formula = formatSumFormula(sectionRow + HEADING_ROW_COUNT + body.length, cellRows.length);
    return durations.createFormula(formula, isComplete ? sumMs : null);
  }

  function appendCycle(cycle: CycleRows): void {
    const labelCell: Cell = { value: cycle.cycleNumber ?? MISSING_VALUE, style: 'label' };
    const sumCell = cycle.cycleNumber === undefined ? MISSING_CELL : createSumCell(cycle);
    cycle.cellRows.forEach((entries, rowIndex) => {
      const cells = entries.map(createTimeCell);
      body.push({ cells: [labelCell, rowIndex === 0 ? sumCell : MISSING_CELL, ...cells] });
    });
  }

  await task.mapItems(cycleRows, appendCycle, regularSteps.length);
  const titles = [t('reports.times.cycle'), t('reports.times.cycleSum')];
  const header = createHeaderRow([...titles, ...getStepNames(regularSteps)]);
  return createSection(t('reports.times.title'), header, body, sectionRow);
}

/** Lists each rare step's times in its column, since they need not belong to a cycle. */
export function buildRareStepSection(
  { study, regularSteps, rareSteps }: StudyReport,
  sectionRow: number,
  { t }: ReportContext,
): TimesSection {
  const durations = createDurationCells(study.unit);
  const skippedCell = createTextCell(t('reports.status.skipped'), 'mutedFigure');
  const columns = rareSteps.map(({ valuesMs, skippedCount }) => [
    ...valuesMs.map(durations.createInput),
    ...new Array<Cell>(skippedCount).fill(skippedCell),
  ]);
  const gapTitles = new Array<string>(1 + regularSteps.length).fill('');
  const gapCells = gapTitles.map((title) => createTextCell(title));
  const body = range(max(columns.map(({ length }) => length)) ?? 0).map((rowIndex): Row => {
    const cells = columns.map((column) => column[rowIndex] ?? MISSING_CELL);
    return { cells: [{ value: rowIndex + 1, style: 'label' }, ...gapCells, ...cells] };
  });
  const header = createHeaderRow([
    t('reports.times.number'),
    ...gapTitles,
    ...getStepNames(rareSteps),
  ]);
  return createSection(t('reports.times.rareSteps'), header, body, sectionRow);
}

export async function buildSpecialTimeRows(
  report: StudyReport,
  sectionRow: number,
  context: ReportContext,
  task: ReportTask,
): Promise<Row[]> {
  const { t } = context;
  const { entries, totalMs } = report.analysis.specialTimes;
  if (entries.length === 0) return [];
  const durations = createDurationCells(report.study.unit);
  const body = await task.mapItems(
    entries,
    (entry) =>
      createLabelledRow(
        report.getStepName(entry) || MISSING_VALUE,
        durations.createInput(entry.durationMs),
        { value: report.getCycleNumber(entry) ?? MISSING_VALUE, style: 'figure' },
        createTextCell(describeRemark(entry, context) || MISSING_VALUE),
      ),
    1,
  );
  const header = createHeaderRow([
    t('reports.study.step'),
    t('reports.times.duration'),
    t('reports.times.cycle'),
  ]);
  // The reason comes last, where a long one can run over the empty cells beside it.
  header.cells.push(createTextCell(t('reports.special.reason'), 'textHeader'));
  const { rows, span } = createSection(t('reports.special.title'), header, body, sectionRow);
  const sumCell = durations.createFormula(
    `SUM(${formatColumnRange('B', span)})`,
    totalMs,
    'result',
  );
  return [...rows, createLabelledRow(t('reports.statistics.sum'), sumCell)];
}
