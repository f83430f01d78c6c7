import type { CycleTimes } from './analysis/collectTimes';
import type { StepSummary } from './analysis/summarizeStep';
import { isRareStep } from './study';

/** The times that make up a cycle's sum, in work order. `stepIndex` is an index into `steps`. */
export function getCycleBreakdown(
  { entries }: CycleTimes,
  steps: readonly StepSummary[],
): { stepIndex: number; durationMs: number }[] {
  const indexByStepId = new Map<string | undefined, number>(
    steps.flatMap(({ step }, stepIndex) => (isRareStep(step) ? [] : [[step.id, stepIndex]])),
  );
  return entries
    .flatMap(({ stepId, kind, durationMs }) => {
      const stepIndex = indexByStepId.get(stepId);
      if (stepIndex === undefined || kind === 'skipped') return [];
      return [{ stepIndex, durationMs }];
    })
    .sort((left, right) => left.stepIndex - right.stepIndex);
}
