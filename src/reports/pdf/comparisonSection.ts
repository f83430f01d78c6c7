import type { DurationChange } from '@/domain/revisions/compareRevisions';
import { MISSING_VALUE } from '@/locales/formatText';
import type { StudyReport } from '../model/studyReport';
import { createHeading, createParagraph } from './blocks';
import type { Block } from './paginate';
import type { SectionContext } from './sectionContext';
import { createStepColumn } from './studyResults';
import { createTable, type Column, type TableCell, type TableRow } from './table';

export async function createComparisonSection(
  { comparison, revision }: StudyReport,
  context: SectionContext,
): Promise<Block[]> {
  if (!comparison) return [];
  const { t, formatTime, formatRatio } = context;
  const { previousRevision, steps, total, hasUntimedSteps } = comparison;
  const createCells = (
    name: string,
    { oldMs, newMs, deltaMs, deltaRatio }: DurationChange,
  ): TableCell[] => {
    const sign = deltaMs !== null && deltaMs > 0 ? '+' : '';
    const className = deltaMs !== null && deltaMs < 0 ? 'faster' : sign && 'slower';
    const deltas = [
      sign + formatTime(deltaMs),
      deltaRatio === null ? MISSING_VALUE : sign + formatRatio(deltaRatio),
    ];
    return [
      name,
      formatTime(oldMs),
      formatTime(newMs),
      ...deltas.map((text) => ({ text, className })),
    ];
  };
  const rows: TableRow[] = steps.map(({ name, status, ...change }) => ({
    cells: createCells(
      status === 'kept' ? name : `${name} (${t(`reports.comparison.${status}`)})`,
      change,
    ),
  }));
  const columns: Column[] = [
    createStepColumn(context),
    ...[previousRevision, revision].map(({ number }) => ({
      title: t('revisions.name', { number }),
    })),
    { title: t('reports.comparison.change') },
    { title: '%' },
  ];
  const totalRow: TableRow = {
    cells: createCells(t('reports.study.realCycle'), total),
    className: 'total',
  };
  return [
    createHeading(
      t('reports.comparison.title', { number: previousRevision.number }),
      context.unitNote,
    ),
    await createTable(columns, [...rows, totalRow], context.task),
    ...(hasUntimedSteps ? [createParagraph(t('reports.comparison.untimed'), 'caption')] : []),
  ];
}
