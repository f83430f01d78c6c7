import type { StepSummary } from '@/domain/study/analysis/summarizeStep';
import type { Translate } from '@/locales/translate';

/** Returns one phrase per reason why the step does not count exactly once per cycle. */
export function describeOccurrence(summary: StepSummary, t: Translate): string[] {
  const { step, frequencyRatio, entries, skippedCount } = summary;
  const phrases: string[] = [];
  if (frequencyRatio !== 1) {
    const key = step.frequency.cycleCount === 1 ? 'frequencyPerCycle' : 'frequency';
    phrases.push(t(`statistics.step.${key}`, step.frequency));
  }
  if (skippedCount > 0) {
    const performedCount = entries.length;
    const totalCount = performedCount + skippedCount;
    phrases.push(t('statistics.step.performed', { performedCount, totalCount }));
  }
  return phrases;
}
