import max from 'lodash/max';
import type { Language } from '@/domain/settings';
import {
  formatClockHours,
  formatCompactDuration,
  formatHours,
} from '@/domain/simulation/formatTimes';
import { hasHeldParts } from '@/domain/simulation/recorders';
import type { FillLevels, SimRun } from '@/domain/simulation/schema';
import type { SimulationSetup } from '@/domain/simulation/simRun';
import { TRANSLATORS, type Translate } from './translate';

/** '8 h, 1 failure' */
export function describeSetup({ periodH, failures }: SimulationSetup, language: Language): string {
  const t = TRANSLATORS[language];
  const count = failures.length;
  const failureText = count ? t('simulation.failureCount', { count }) : t('simulation.noFailures');
  return `${formatHours(periodH, language)}, ${failureText}`;
}

function describeLostParts({ failures, results }: SimRun, t: Translate): string {
  const { goodPartCount, lostPartCount } = results;
  if (failures.length === 0) return t('simulation.result.lostNoFailure');
  if (lostPartCount === 0) return t('simulation.result.lostZero');
  return t(
    lostPartCount > 0 ? 'simulation.result.lostPositive' : 'simulation.result.lostNegative',
    {
      otherCount: goodPartCount + lostPartCount,
      difference: Math.abs(lostPartCount),
    },
  );
}

function describeSavedParts({ results }: SimRun, t: Translate): string {
  const { goodPartCount, savedPartCount, fillLevels } = results;
  if (fillLevels.length === 0) return t('simulation.result.savedNoStorage');
  if (savedPartCount === 0) return t('simulation.result.savedZero');
  return t(
    savedPartCount > 0 ? 'simulation.result.savedPositive' : 'simulation.result.savedNegative',
    {
      otherCount: goodPartCount - savedPartCount,
      difference: Math.abs(savedPartCount),
    },
  );
}

/** One sentence each for the good, lost and saved parts. */
export function describePartCounts(
  run: SimRun,
  language: Language,
): Record<'good' | 'lost' | 'saved', string> {
  const t = TRANSLATORS[language];
  const period = formatHours(run.periodH, language);
  return {
    good: t('simulation.result.good', { count: run.results.goodPartCount, period }),
    lost: describeLostParts(run, t),
    saved: describeSavedParts(run, t),
  };
}

export function describeFillLevels(levels: FillLevels, language: Language): string {
  const t = TRANSLATORS[language];
  if (!hasHeldParts(levels)) return t('simulation.fill.neverUsed');
  const maxCount = max(levels.maxPartCounts) ?? 0;
  if (!levels.longestEmptyInterval) return t('simulation.fill.neverEmpty', { maxCount });
  const { startMs, durationMs } = levels.longestEmptyInterval;
  return t('simulation.fill.ranEmpty', {
    maxCount,
    start: formatClockHours(startMs),
    duration: formatCompactDuration(durationMs, language),
  });
}
