import sumBy from 'lodash/sumBy';
import type { Settings } from '../settings';
import { calculateAccuracy, type Accuracy } from '../statistics/calculateAccuracy';
import { calculateStatistics, type Statistics } from '../statistics/calculateStatistics';
import { analyzeStep, type StepAnalysis } from './analysis/analyzeStep';
import { collectTimes, type CycleTimes } from './analysis/collectTimes';
import { memoizeByRevision } from './memoizeByRevision';
import type { Method, Revision, Step, Study, TimeEntry } from './schema';
import { isRareStep } from './study';
import { summarizeRevision, type RevisionSummary, type SummaryOptions } from './summarizeRevision';

type AnalysisOptions = SummaryOptions & { accuracyTargetPercent: number };

type SpecialTimes = {
  /** The undeleted special times outside deleted cycles, in the order of creation. */
  entries: TimeEntry[];
  totalMs: number;
  /** `totalMs` relative to the observed time, which is all step times and special times. */
  shareRatio: number;
};

export type RevisionAnalysis = Omit<RevisionSummary, 'steps'> & {
  /** One per active step, in work order. */
  steps: StepAnalysis[];
  /** The undeleted cycles with at least one time, in ascending order. */
  cycles: CycleTimes[];
  /** The largest sum among `cycles`, complete or not. 0 without cycles. */
  maxCycleSumMs: number;
  /** Over the sums of the complete cycles. Null without one. */
  cycleStatistics: Statistics | null;
  /** Over the sums of the complete cycles with no removed value. Null below 2 of them. */
  cycleAccuracy: Accuracy | null;
  /** The IDs of all steps' `outlierEntries`. */
  outlierEntryIds: ReadonlySet<string>;
  /** The cycles whose sum includes a value that the method removes. */
  removedValueCycleIds: ReadonlySet<string | undefined>;
  stepsWithoutTimes: Step[];
  specialTimes: SpecialTimes;
};

function summarizeSpecialTimes(entries: TimeEntry[], steps: readonly StepAnalysis[]): SpecialTimes {
  const totalMs = sumBy(entries, (entry) => entry.durationMs);
  const observedMs = totalMs + sumBy(steps, (step) => step.statistics?.sumMs ?? 0);
  return { entries, totalMs, shareRatio: observedMs > 0 ? totalMs / observedMs : 0 };
}

const getAnalysis = memoizeByRevision(
  (revision, method: Method, iqrFactor: number, targetRatio: number): RevisionAnalysis => {
    const { cycles, specialEntries } = collectTimes(revision);
    const summary = summarizeRevision(revision, { method, iqrFactor });
    const steps = summary.steps.map((step) => analyzeStep(step, targetRatio));
    const removedValueCycleIds = new Set(
      steps
        .filter(({ step, removedCount }) => removedCount > 0 && !isRareStep(step))
        .flatMap(({ outlierEntries }) => outlierEntries.map(({ cycleId }) => cycleId)),
    );
    const completeCycles = cycles.filter(({ isComplete }) => isComplete);
    const keptCycles = completeCycles.filter(({ cycle }) => !removedValueCycleIds.has(cycle.id));
    const getSumMs = ({ sumMs }: CycleTimes): number => sumMs;
    return {
      ...summary,
      steps,
      cycles,
      maxCycleSumMs: cycles.reduce((maxMs, { sumMs }) => Math.max(maxMs, sumMs), 0),
      cycleStatistics: calculateStatistics(completeCycles.map(getSumMs), iqrFactor),
      cycleAccuracy: calculateAccuracy(keptCycles.map(getSumMs), targetRatio),
      outlierEntryIds: new Set(steps.flatMap((step) => step.outlierEntries.map(({ id }) => id))),
      removedValueCycleIds,
      stepsWithoutTimes: steps.filter(({ valueMs }) => valueMs === null).map(({ step }) => step),
      specialTimes: summarizeSpecialTimes(specialEntries, steps),
    };
  },
);

/** Every figure of a revision. Memoised by `revision`, so callers need no cache of their own. */
export function analyzeRevision(
  revision: Revision,
  { method, iqrFactor, accuracyTargetPercent }: AnalysisOptions,
): RevisionAnalysis {
  return getAnalysis(revision, method, iqrFactor, accuracyTargetPercent / 100);
}

export function getAnalysisOptions(
  { method }: Pick<Study, 'method'>,
  { iqrFactor, accuracyTargetPercent }: Settings,
): AnalysisOptions {
  return { method, iqrFactor, accuracyTargetPercent };
}
