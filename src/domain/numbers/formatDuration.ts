import type { Language } from '../settings';
import type { Unit } from '../study/schema';
import { formatNumber } from './formatNumber';
import { roundHalfUp } from './rounding';
import {
  DECIMAL_COUNT_BY_UNIT,
  getUnitSuffix,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  MS_PER_UNIT,
} from './units';

function formatClockTime(durationMs: number, language: Language): string {
  const roundedMs = roundHalfUp(durationMs);
  const magnitudeMs = Math.abs(roundedMs);
  const minutes = String(Math.floor(magnitudeMs / MS_PER_MINUTE)).padStart(2, '0');
  const seconds = formatNumber((magnitudeMs % MS_PER_MINUTE) / MS_PER_SECOND, 3, language);
  return `${roundedMs < 0 ? '-' : ''}${minutes}:${seconds.padStart(6, '0')}`;
}

/** Returns the figure alone, without the unit's symbol or digit grouping. */
export function formatDuration(durationMs: number, unit: Unit, language: Language): string {
  if (unit === 'mmss') return formatClockTime(durationMs, language);
  return formatNumber(durationMs / MS_PER_UNIT[unit], DECIMAL_COUNT_BY_UNIT[unit], language);
}

/** Appends the unit's symbol after a no-break space. A clock time needs no symbol. */
export function formatDurationWithUnit(durationMs: number, unit: Unit, language: Language): string {
  const figure = formatDuration(durationMs, unit, language);
  const suffix = getUnitSuffix(unit);
  return suffix ? `${figure}\u00A0${suffix}` : figure;
}

/** Truncates to the second: '07:05'. */
export function formatMinutesAndSeconds(durationMs: number): string {
  const secondCount = Math.floor(durationMs / MS_PER_SECOND);
  return [Math.floor(secondCount / 60), secondCount % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}
