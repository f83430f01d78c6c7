import { MS_PER_HOUR } from '@/domain/numbers/units';
import { formatClockHours, formatMinutes } from '@/domain/simulation/formatTimes';
import type { SimRun } from '@/domain/simulation/schema';
import { getStateRatio, STATION_STATES, type StationState } from '@/domain/simulation/simRun';
import { formatDateTime } from '@/locales/formatDate';
import { PRINT_COLORS } from '../printColors';
import { createKeyFigures, createLegend, createParagraph, formatBar } from './blocks';
import type { Block } from './paginate';
import type { SectionContext } from './sectionContext';
import { createTable, type Column, type TableRow } from './table';

const STATE_COLORS: Record<StationState, string> = {
  workingMs: PRINT_COLORS.working,
  blockedMs: PRINT_COLORS.blocked,
  idleMs: PRINT_COLORS.idle,
  plannedStopMs: PRINT_COLORS.plannedStop,
  failureMs: PRINT_COLORS.failure,
};

function createFailureTable(
  { failures, lineSnapshot }: SimRun,
  context: SectionContext,
): Promise<Block> {
  const { t, language } = context;
  const nameById = new Map(lineSnapshot.elements.map(({ id, name }) => [id, name]));
  const rows = failures.map(({ elementId, startH, durationMin }) => ({
    cells: [
      nameById.get(elementId) ?? '',
      formatClockHours(startH * MS_PER_HOUR),
      formatMinutes(durationMin, language),
    ],
  }));
  const columns: Column[] = [
    { title: t('reports.simulation.failure'), kind: 'text' },
    { title: t('simulation.failure.start') },
    { title: t('reports.times.duration') },
  ];
  return createTable(columns, rows, context.task);
}

function createStationTable(
  { results, lineSnapshot }: SimRun,
  context: SectionContext,
): Promise<Block> {
  const { t } = context;
  const rows = results.stations.map((times): TableRow => {
    const ratios = STATION_STATES.map((state) => getStateRatio(times, state));
    const bar = formatBar(
      ratios.map((ratio, index) => ({ ratio, color: STATE_COLORS[STATION_STATES[index]] })),
    );
    const { name } = lineSnapshot.elements[times.elementIndex];
    return { cells: [name, ...ratios.map(context.formatRatio), bar] };
  });
  const columns: Column[] = [
    { title: t('lines.types.station'), kind: 'text' },
    ...STATION_STATES.map((state) => ({ title: t(`simulation.states.${state}`) })),
    { title: '', kind: 'bar' },
  ];
  return createTable(columns, rows, context.task);
}

export async function createSimulationBlocks(
  run: SimRun,
  isOutdated: boolean,
  context: SectionContext,
): Promise<Block[]> {
  const { t, language } = context;
  const { goodPartCount, lostPartCount, savedPartCount } = run.results;
  const hasFailures = run.failures.length > 0;
  const sentences = [
    t('reports.simulation.summary', {
      hours: context.formatInput(run.periodH),
      date: formatDateTime(run.createdAt, language),
    }),
    isOutdated && t('reports.simulation.outdated'),
    !hasFailures && t('reports.simulation.noFailures'),
    savedPartCount < 0 && t('reports.simulation.negativeSaved'),
  ];
  const legend = createLegend(
    STATION_STATES.map((state) => ({
      markHtml: `<i style="background:${STATE_COLORS[state]}"></i>`,
      label: t(`simulation.states.${state}`),
    })),
  );
  const keyFigures = createKeyFigures([
    { label: t('reports.simulation.goodParts'), value: String(goodPartCount) },
    { label: t('reports.simulation.lostParts'), value: String(lostPartCount) },
    { label: t('reports.simulation.savedParts'), value: String(savedPartCount) },
  ]);
  return [
    { ...createParagraph(sentences.filter(Boolean).join(' ')), keepsWithNext: true },
    { ...keyFigures, keepsWithNext: true },
    ...(hasFailures ? [await createFailureTable(run, context)] : []),
    { ...legend, spaceBeforePx: 20 },
    await createStationTable(run, context),
  ];
}
