import escape from 'lodash/escape';
import { joinFacts, MISSING_VALUE } from '@/locales/formatText';
import { createLineFormat, describeStop, formatLongLeadTime } from '@/locales/lineFormat';
import type { LineReport } from '../model/lineReport';
import {
  createChapterHeading,
  createFactList,
  createHeading,
  createKeyFigures,
  createParagraph,
  type KeyFigure,
} from './blocks';
import { CONTENT } from './pageGeometry';
import type { Block } from './paginate';
import type { SectionContext } from './sectionContext';
import { createSimulationBlocks } from './simulationSection';
import { createTable, type Column, type TableRow } from './table';

/** A PNG as a `data:` URI, and its height divided by its width. */
export type ChartImage = { uri: string; heightRatio: number };

type Section = { title: string; aside?: string; blocks: Block[] };

const TIME_COLUMNS = ['passage', 'netTime', 'stopShare', 'effectiveTime', 'queueTime'] as const;

export function createLineKeyFigures(
  { analysis, unit }: LineReport,
  context: SectionContext,
): KeyFigure[] {
  const { t, formatOutput } = createLineFormat(unit, context.language);
  return [
    context.createTimeFigure(t('reports.line.lineCycle'), analysis.lineCycleMs),
    { label: t('reports.line.output'), value: formatOutput(analysis.outputPerHour) },
    {
      label: t('reports.line.balance'),
      value: context.formatDecimal(analysis.balanceRatio * 100),
      unit: '%',
    },
    {
      ...context.createTimeFigure(t('reports.line.leadTime'), analysis.leadTimeMs),
      ...formatLongLeadTime(analysis.leadTimeMs, context.language),
    },
  ];
}

function createSummaryBlocks(report: LineReport, context: SectionContext): Block[] {
  const { t, language, formatInput } = context;
  const { line, analysis, takt, unit } = report;
  const { formatTime } = createLineFormat(unit, language);
  const facts = [
    { label: t('reports.line.bottleneck'), text: line.elements[analysis.bottleneckIndex].name },
  ];
  if (takt) {
    const verdictKey = takt.isMet ? 'reports.line.taktMet' : 'reports.line.taktMissed';
    const verdict = t(verdictKey, { time: formatTime(Math.abs(takt.slackMs)) });
    facts.push(
      { label: t('reports.line.takt'), text: joinFacts([formatTime(takt.taktMs), verdict]) },
      { label: t('reports.line.demand'), text: String(line.demandPerShift) },
    );
  }
  facts.push(
    { label: t('reports.line.shiftHours'), text: formatInput(line.shiftHours) },
    { label: t('reports.line.breakMinutes'), text: formatInput(line.breakMinutes) },
    { label: t('reports.line.timeBasis'), text: t(`lines.timeBases.${line.timeBasis}`) },
  );
  return [createKeyFigures(createLineKeyFigures(report, context)), ...createFactList(facts)];
}

function createChartBlock({ uri, heightRatio }: ChartImage, { t }: SectionContext): Block {
  const heightPx = Math.round(CONTENT.widthPx * heightRatio);
  const html = `<img src="${escape(uri)}" alt="${t('reports.line.stationTimes')}" width="${CONTENT.widthPx}" height="${heightPx}">`;
  return { head: { html, heightPx }, spaceBeforePx: 10 };
}

async function createElementBlocks(report: LineReport, context: SectionContext): Promise<Block[]> {
  const { t, formatTime } = context;
  const { line, analysis, stations } = report;
  const rows = line.elements.map((element, elementIndex): TableRow => {
    const times = analysis.elements[elementIndex];
    const isBottleneck = elementIndex === analysis.bottleneckIndex;
    // The chart labels its bars with these numbers when the names do not fit.
    const stationNumber =
      stations.findIndex((station) => station.elementIndex === elementIndex) + 1;
    const quantity =
      element.type === 'station'
        ? element.parallel
        : element.type === 'buffer'
          ? element.capacity
          : element.places;
    return {
      className: isBottleneck ? 'featured' : undefined,
      cells: [
        joinFacts([element.name, isBottleneck && t('reports.line.bottleneck')]),
        `${t(`lines.types.${element.type}`)} ${stationNumber || ''}`,
        String(quantity),
        formatTime(times.passageMs),
        formatTime(times.netTimeMs),
        formatTime(times.stopShareMs || null),
        formatTime(times.effectiveTimeMs),
        formatTime(times.queueMs || null),
        times.isInFlow
          ? context.formatRatio(times.effectiveTimeMs / analysis.lineCycleMs)
          : MISSING_VALUE,
      ],
    };
  });
  const columns: Column[] = [
    { title: t('reports.line.element'), kind: 'text' },
    { title: t('reports.line.type'), kind: 'text', weight: 0.6 },
    ...(['quantity', ...TIME_COLUMNS, 'load'] as const).map((key) => ({
      title: t(`reports.line.${key}`),
    })),
  ];
  return [
    { ...createParagraph(t('reports.line.elementsExplanation'), 'caption'), keepsWithNext: true },
    await createTable(columns, rows, context.task),
  ];
}

async function createStopBlocks(
  { line, unit }: LineReport,
  context: SectionContext,
): Promise<Block[]> {
  const { t, language } = context;
  const lineFormat = createLineFormat(unit, language);
  const rows = line.elements.flatMap(({ name, type, stops }) =>
    stops.map((stop) => ({
      cells: [name, t(`lines.stop.kinds.${stop.kind}`), describeStop(stop, type, lineFormat)],
    })),
  );
  const columns: Column[] = [
    { title: t('reports.line.element'), kind: 'text' },
    { title: t('reports.times.kind'), kind: 'text', weight: 0.7 },
    { title: t('reports.line.schedule'), kind: 'text' },
  ];
  return rows.length > 0 ? [await createTable(columns, rows, context.task)] : [];
}

/** The first chapter of a line report. A section without content is left out. */
export async function createLineChapter(
  report: LineReport,
  chartImage: ChartImage,
  context: SectionContext,
): Promise<Block[]> {
  const { t, unitNote } = context;
  const { run } = report;
  const sections: Section[] = [
    { title: t('reports.line.keyFigures'), blocks: createSummaryBlocks(report, context) },
    {
      title: t('reports.line.stationTimes'),
      blocks: [createChartBlock(chartImage, context)],
    },
    {
      title: t('reports.line.elements'),
      aside: unitNote,
      blocks: await createElementBlocks(report, context),
    },
    {
      title: t('reports.line.stops'),
      blocks: await createStopBlocks(report, context),
    },
    {
      title: t('reports.simulation.title'),
      blocks: run ? await createSimulationBlocks(run, report.isRunOutdated, context) : [],
    },
  ];
  const sectionBlocks = sections
    .filter(({ blocks }) => blocks.length > 0)
    .flatMap(({ title, aside, blocks }, index) => {
      const entry = {
        anchorId: `section-1-${index + 1}`,
        number: `1.${index + 1}`,
        title,
        isChapter: false,
      };
      return [createHeading(title, aside, entry), ...blocks];
    });
  const title = t('reports.line.analysis');
  const entry = { anchorId: 'chapter-1', number: '1', title, isChapter: true };
  return [
    createChapterHeading(title, `1 · ${t('reports.document.overview')}`, entry),
    ...sectionBlocks,
  ];
}
