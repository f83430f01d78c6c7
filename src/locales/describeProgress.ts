import type { Progress } from '@/domain/recorder/schema';
import type { StudyMode } from '@/domain/study/schema';
import type { Translate } from './translate';

/** Returns 'Cycle 7' for the index 6 or, for a stopwatch, 'Lap 7'. */
export function describeCycleIndex(cycleIndex: number, mode: StudyMode, t: Translate): string {
  return t(mode === 'simple' ? 'times.lap.name' : 'times.cycle.name', { number: cycleIndex + 1 });
}

/** Returns '7 cycles' or, for a stopwatch, '7 laps'. */
export function describeCycleCount(count: number, mode: StudyMode, t: Translate): string {
  return t(mode === 'simple' ? 'common.lapCount' : 'common.cycleCount', { count });
}

/** Returns 'Step 3 of 5'. */
export function describeStep(
  { currentStepIndex }: Progress,
  stepCount: number,
  t: Translate,
): string {
  return t('recorder.stepPosition', { number: currentStepIndex + 1, stepCount });
}
