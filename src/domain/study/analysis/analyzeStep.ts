import { calculateAccuracy, type Accuracy } from '../../statistics/calculateAccuracy';
import { isOutlier } from '../../statistics/calculateStatistics';
import type { TimeEntry } from '../schema';
import type { StepSummary } from './summarizeStep';

export type StepAnalysis = StepSummary & {
  /** The times beyond the fences, whatever the method. Only the method 'iqr' removes them. */
  outlierEntries: TimeEntry[];
  /** Over the values that the method keeps. Null below 2 of them. */
  accuracy: Accuracy | null;
};

export function analyzeStep(summary: StepSummary, targetRatio: number): StepAnalysis {
  const { entries, valuesMs, statistics, removedCount } = summary;
  if (!statistics) return { ...summary, outlierEntries: [], accuracy: null };
  const keptValuesMs =
    removedCount > 0 ? valuesMs.filter((valueMs) => !isOutlier(valueMs, statistics)) : valuesMs;
  return {
    ...summary,
    outlierEntries: entries.filter(({ durationMs }) => isOutlier(durationMs, statistics)),
    accuracy: calculateAccuracy(keptValuesMs, targetRatio),
  };
}
