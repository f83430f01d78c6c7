import { MISSING_VALUE } from '@/locales/formatText';
import type { StudyReport } from '../model/studyReport';
import { createHeading, createKeyFigures } from './blocks';
import type { Block } from './paginate';
import type { SectionContext } from './sectionContext';
import { createStepColumn } from './studyResults';
import { createTable, type Column, type TableRow } from './table';

export async function createStandardTimeSection(
  { analysis, revision, hasStandardTime }: StudyReport,
  context: SectionContext,
): Promise<Block[]> {
  const { t, formatTime, formatInput } = context;
  const { steps, standardTime, realCycleMs } = analysis;
  if (!hasStandardTime || !standardTime) return [];
  const formatPercentInput = (percent: number): string => `${formatInput(percent)}\u00A0%`;
  const stepRows = steps.map(({ step, contributionMs, appliedRatingPercent, basicTimeMs }) => ({
    cells: [
      step.name,
      step.valueClass ? t(`statistics.valueClasses.${step.valueClass}`) : MISSING_VALUE,
      formatTime(contributionMs),
      step.isMachine ? t('reports.standardTime.machine') : formatPercentInput(appliedRatingPercent),
      formatTime(basicTimeMs),
    ],
  }));
  const createSurchargeRow = (label: string, percent: number, durationMs: number): TableRow => ({
    cells: [`+ ${label} ${formatPercentInput(percent)}`, '', '', '', formatTime(durationMs)],
  });
  const basicTimeLabel = t('reports.standardTime.basicTime');
  const { partsPerCycle } = revision;
  const totalLabel =
    partsPerCycle > 1
      ? t('reports.standardTime.dividedTimePerUnit', { partsPerCycle })
      : t('reports.standardTime.timePerUnit');
  const rows: TableRow[] = [
    ...stepRows,
    {
      cells: [
        basicTimeLabel,
        '',
        formatTime(realCycleMs),
        '',
        formatTime(standardTime.basicTimeMs),
      ],
      className: 'total',
    },
    createSurchargeRow(
      t('reports.standardTime.allowance'),
      revision.allowancePercent,
      standardTime.allowanceMs,
    ),
    createSurchargeRow(
      t('reports.standardTime.recovery'),
      revision.recoveryPercent,
      standardTime.recoveryMs,
    ),
    {
      cells: [totalLabel, '', '', '', formatTime(standardTime.timePerUnitMs)],
      className: 'total',
    },
  ];
  const columns: Column[] = [
    createStepColumn(context),
    { title: t('reports.standardTime.valueClass'), kind: 'text', weight: 0.5 },
    { title: t('reports.study.contribution') },
    { title: t('reports.standardTime.rating') },
    { title: basicTimeLabel },
  ];
  return [
    createHeading(t('reports.standardTime.title'), context.unitNote),
    {
      ...createKeyFigures([
        context.createTimeFigure(t('reports.standardTime.timePerUnit'), standardTime.timePerUnitMs),
        { label: t('reports.standardTime.partsPerCycle'), value: String(partsPerCycle) },
        {
          label: t('reports.standardTime.partsPerHour'),
          value: context.formatDecimal(standardTime.partsPerHour),
        },
      ]),
      keepsWithNext: true,
    },
    await createTable(columns, rows, context.task),
  ];
}
