import sumBy from 'lodash/sumBy';
import { MS_PER_HOUR } from '../numbers/units';
import {
  calculateEffectiveTimeMs,
  calculateNetTimeMs,
  calculatePassageMs,
  calculateStopShareMs,
  getFlowRange,
  isLongerThan,
} from './elementTimes';
import type { ElementModel } from './model';

export type ElementAnalysis = {
  /** False before the first station and after the last, where only the lead time is affected. */
  isInFlow: boolean;
  /** The interval between two parts without stops, such as cycle / parallel count. */
  netTimeMs: number;
  stopShareMs: number;
  effectiveTimeMs: number;
  /** The undivided cycle, the handling or the transport. */
  passageMs: number;
  queueMs: number;
};

export type LineAnalysis = {
  bottleneckIndex: number;
  lineCycleMs: number;
  outputPerHour: number;
  balanceRatio: number;
  leadTimeMs: number;
  stationCount: number;
  /** The numerator of `balanceRatio`. */
  stationEffectiveSumMs: number;
  /** These add up to `leadTimeMs`. */
  leadTimeTerms: { stationMs: number; handlingMs: number; transportMs: number; queueMs: number };
  /** One entry per input element. */
  elements: ElementAnalysis[];
};

/** In a tie a station wins, then the first element. */
function findBottleneckIndex(elements: readonly ElementModel[]): number {
  const { firstIndex, lastIndex } = getFlowRange(elements);
  const timesMs = elements.map(calculateEffectiveTimeMs);
  let bottleneckIndex = firstIndex;
  for (let index = firstIndex + 1; index <= lastIndex; index += 1) {
    const hasTiePriority =
      elements[index].type === 'station' && elements[bottleneckIndex].type !== 'station';
    const isBottleneck = hasTiePriority
      ? !isLongerThan(timesMs[bottleneckIndex], timesMs[index])
      : isLongerThan(timesMs[index], timesMs[bottleneckIndex]);
    if (isBottleneck) bottleneckIndex = index;
  }
  return bottleneckIndex;
}

/** The waiting time in a full buffer or conveyor that releases one part per line cycle. */
function calculateQueueMs(element: ElementModel, lineCycleMs: number): number {
  if (element.type === 'station') return 0;
  const partCount = element.type === 'buffer' ? element.capacity : element.slotCount;
  return Math.max(0, partCount * lineCycleMs - calculatePassageMs(element));
}

/** Throws a RangeError unless `elements` contains a station and the line cycle time is positive. */
export function analyzeLine(elements: readonly ElementModel[]): LineAnalysis {
  const { firstIndex, lastIndex } = getFlowRange(elements);
  const bottleneckIndex = findBottleneckIndex(elements);
  const lineCycleMs = calculateEffectiveTimeMs(elements[bottleneckIndex]);
  if (!(lineCycleMs > 0 && Number.isFinite(lineCycleMs))) {
    throw new RangeError(`lineCycleMs is ${lineCycleMs}; it must be finite and greater than 0`);
  }

  const analyses = elements.map((element, index) => ({
    isInFlow: index >= firstIndex && index <= lastIndex,
    netTimeMs: calculateNetTimeMs(element),
    stopShareMs: calculateStopShareMs(element),
    effectiveTimeMs: calculateEffectiveTimeMs(element),
    passageMs: calculatePassageMs(element),
    queueMs:
      index > firstIndex && index < bottleneckIndex ? calculateQueueMs(element, lineCycleMs) : 0,
  }));
  const selectByType = (type: ElementModel['type']): ElementAnalysis[] =>
    analyses.filter((_, index) => elements[index].type === type);
  const stations = selectByType('station');
  const stationEffectiveSumMs = sumBy(stations, 'effectiveTimeMs');

  return {
    bottleneckIndex,
    lineCycleMs,
    outputPerHour: MS_PER_HOUR / lineCycleMs,
    balanceRatio: stationEffectiveSumMs / (stations.length * lineCycleMs),
    leadTimeMs: sumBy(analyses, ({ passageMs, queueMs }) => passageMs + queueMs),
    stationCount: stations.length,
    stationEffectiveSumMs,
    leadTimeTerms: {
      stationMs: sumBy(stations, 'passageMs'),
      handlingMs: sumBy(selectByType('buffer'), 'passageMs'),
      transportMs: sumBy(selectByType('conveyor'), 'passageMs'),
      queueMs: sumBy(analyses, 'queueMs'),
    },
    elements: analyses,
  };
}
