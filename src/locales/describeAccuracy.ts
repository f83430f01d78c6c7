import { formatPercent } from '@/domain/numbers/formatNumber';
import type { Language } from '@/domain/settings';
import type { Accuracy } from '@/domain/statistics/calculateAccuracy';
import { TRANSLATORS } from './translate';

/** Returns a phrase such as '±6.1 %, about 2 more cycles'. */
export function describeAccuracy(
  accuracy: Accuracy | null,
  language: Language,
  isStopwatch = false,
): string {
  const t = TRANSLATORS[language];
  const namespace = isStopwatch ? 'statistics.lapAccuracy' : 'statistics.accuracy';
  if (!accuracy) return t(`${namespace}.unknown`);
  const epsilon = formatPercent(accuracy.epsilonRatio, 1, language);
  const missingCount = accuracy.requiredSampleCount - accuracy.sampleCount;
  return missingCount > 0
    ? t(`${namespace}.insufficient`, { epsilon, count: missingCount })
    : t(`${namespace}.sufficient`, { epsilon });
}
