import sumBy from 'lodash/sumBy';
import { calculateStatistics } from '../statistics/calculateStatistics';
import { collectTimes } from './analysis/collectTimes';
import { calculateStandardTime, type StandardTime } from './analysis/standardTime';
import { summarizeStep, type StepSummary } from './analysis/summarizeStep';
import { memoizeByRevision } from './memoizeByRevision';
import type { Method, Revision } from './schema';

export type SummaryOptions = { method: Method; iqrFactor: number };

export type RevisionSummary = {
  /** One per active step, in work order. */
  steps: StepSummary[];
  /** Undeleted cycles with at least one time. */
  cycleCount: number;
  completeCycleCount: number;
  /** The sum of the steps' contributions. Null without times. */
  realCycleMs: number | null;
  /** The outliers that the method leaves out: 0 unless it is 'iqr'. */
  removedCount: number;
  /** Null without times. */
  standardTime: StandardTime | null;
};

const getStepStatistics = memoizeByRevision((revision, iqrFactor: number) =>
  collectTimes(revision).steps.map(({ valuesMs }) => calculateStatistics(valuesMs, iqrFactor)),
);

const getSummary = memoizeByRevision(
  (revision, method: Method, iqrFactor: number): RevisionSummary => {
    const times = collectTimes(revision);
    const stepStatistics = getStepStatistics(revision, iqrFactor);
    const steps = times.steps.map((stepTimes, stepIndex) =>
      summarizeStep(stepTimes, stepStatistics[stepIndex], method),
    );
    const hasTimes = steps.some(({ valueMs }) => valueMs !== null);
    return {
      steps,
      cycleCount: times.cycles.length,
      completeCycleCount: times.cycles.filter(({ isComplete }) => isComplete).length,
      realCycleMs: hasTimes ? sumBy(steps, (step) => step.contributionMs) : null,
      removedCount: sumBy(steps, (step) => step.removedCount),
      standardTime: hasTimes ? calculateStandardTime(steps, revision) : null,
    };
  },
);

/** The part of analyzeRevision that a list row or a line needs. Memoised by `revision`. */
export function summarizeRevision(
  revision: Revision,
  { method, iqrFactor }: SummaryOptions,
): RevisionSummary {
  return getSummary(revision, method, iqrFactor);
}
