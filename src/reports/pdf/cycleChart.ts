import { createLinearScale } from '@/domain/numbers/linearScale';
import { isOutlier } from '@/domain/statistics/calculateStatistics';
import { downsampleSeries } from '@/domain/statistics/downsampleSeries';
import type { CycleTimes } from '@/domain/study/analysis/collectTimes';
import type { StudyReport } from '../model/studyReport';
import { PRINT_COLORS } from '../printColors';
import { createHeading, createLegend } from './blocks';
import { CONTENT } from './pageGeometry';
import type { Block } from './paginate';
import type { SectionContext } from './sectionContext';
import { getFigureWidthPx } from './table';

const HEIGHT_PX = 130;
const PLOT = { rightPx: CONTENT.widthPx - 8, topPx: 10, bottomPx: HEIGHT_PX - 24 };
const LABEL_GAP_PX = 10;
const MIN_CYCLE_COUNT = 3;
const MAX_POINT_COUNT = 300;
const MAX_DOT_COUNT = 80;

/** The sums of the complete cycles in their order, between lines at their minimum and maximum. */
export function createCycleChart({ analysis }: StudyReport, context: SectionContext): Block[] {
  const { cycles, cycleStatistics } = analysis;
  if (!cycleStatistics || cycleStatistics.sampleCount < MIN_CYCLE_COUNT) return [];
  const { minMs, maxMs } = cycleStatistics;
  if (minMs === maxMs) return [];
  const leftPx = getFigureWidthPx(context.formatTime(maxMs).length) + LABEL_GAP_PX;
  const completeCycles = cycles.filter(({ isComplete }) => isComplete);
  const firstIndex = completeCycles[0].cycle.index;
  const lastIndex = completeCycles[completeCycles.length - 1].cycle.index;
  const scaleX = createLinearScale([firstIndex, lastIndex], [leftPx, PLOT.rightPx]);
  const scaleY = createLinearScale([minMs, maxMs], [PLOT.bottomPx, PLOT.topPx]);
  const getX = (cycleIndex: number): string => scaleX(cycleIndex).toFixed(1);
  const getY = (timeMs: number): string => scaleY(timeMs).toFixed(1);

  const formatDot = ({ cycle, sumMs }: CycleTimes): string => {
    const paint = isOutlier(sumMs, cycleStatistics)
      ? `r="4" fill="${PRINT_COLORS.warningFill}" stroke="${PRINT_COLORS.warning}" stroke-width="1.5"`
      : `r="2.5" fill="${PRINT_COLORS.series}"`;
    return `<circle cx="${getX(cycle.index)}" cy="${getY(sumMs)}" ${paint}/>`;
  };

  const points = downsampleSeries(completeCycles, ({ sumMs }) => sumMs, MAX_POINT_COUNT);
  const hasDots = points.length <= MAX_DOT_COUNT;
  const outlierItem = {
    markHtml: '<i class="outlier"></i>',
    label: context.t('reports.statistics.cycleOutlier'),
  };
  const gridLines = [minMs, (minMs + maxMs) / 2, maxMs].map((timeMs) => {
    const y = getY(timeMs);
    return `<path d="M${leftPx} ${y}H${PLOT.rightPx}" stroke="${PRINT_COLORS.rule}"/><text x="${leftPx - LABEL_GAP_PX}" y="${y}" dy="3" text-anchor="end">${context.formatTime(timeMs)}</text>`;
  });
  const formatCycleLabel = (cycleIndex: number, anchor: string): string =>
    `<text x="${getX(cycleIndex)}" y="${HEIGHT_PX - 4}" text-anchor="${anchor}">${context.t('reports.times.cycle')} ${cycleIndex + 1}</text>`;
  const path = points.map(({ cycle, sumMs }) => `${getX(cycle.index)},${getY(sumMs)}`).join(' ');
  const html = [
    `<svg width="${CONTENT.widthPx}" height="${HEIGHT_PX}">`,
    ...gridLines,
    `<polyline points="${path}" fill="none" stroke="${PRINT_COLORS.series}" stroke-width="1.5" stroke-linejoin="round"/>`,
    ...(hasDots ? points.map(formatDot) : []),
    formatCycleLabel(firstIndex, 'start'),
    formatCycleLabel(lastIndex, 'end'),
    '</svg>',
  ].join('');
  return [
    createHeading(context.t('reports.statistics.cycleChart'), context.unitNote),
    ...(hasDots && cycleStatistics.outlierCount > 0 ? [createLegend([outlierItem])] : []),
    { head: { html, heightPx: HEIGHT_PX }, spaceBeforePx: 8 },
  ];
}
