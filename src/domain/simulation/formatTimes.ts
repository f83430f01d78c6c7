import { formatNumber, formatTrimmedNumber } from '../numbers/formatNumber';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../numbers/units';
import type { Language } from '../settings';

const NO_BREAK_SPACE = '\u00A0';
const MAX_CLOCK_HOURS = 100;

export function formatHours(hours: number, language: Language): string {
  return `${formatTrimmedNumber(hours, 2, language)}${NO_BREAK_SPACE}h`;
}

export function formatMinutes(minutes: number, language: Language): string {
  return `${formatTrimmedNumber(minutes, 2, language)}${NO_BREAK_SPACE}min`;
}

/** Rounds to the minute: '2:13 h'. */
export function formatClockHours(timeMs: number): string {
  const minuteCount = Math.round(timeMs / MS_PER_MINUTE);
  const minutes = String(minuteCount % 60).padStart(2, '0');
  return `${Math.floor(minuteCount / 60)}:${minutes}${NO_BREAK_SPACE}h`;
}

/** At most 7 characters, in the unit that suits the size: '45 s', '17 min', '5:59 h', '720 h'. */
export function formatCompactDuration(durationMs: number, language: Language): string {
  const seconds = durationMs / MS_PER_SECOND;
  const minutes = durationMs / MS_PER_MINUTE;
  const hours = durationMs / MS_PER_HOUR;
  if (Math.round(seconds) < 60) {
    return `${formatTrimmedNumber(seconds, seconds < 10 ? 1 : 0, language)}${NO_BREAK_SPACE}s`;
  }
  if (Math.round(minutes) < 60) {
    return `${formatTrimmedNumber(minutes, minutes < 10 ? 1 : 0, language)}${NO_BREAK_SPACE}min`;
  }
  if (Math.round(minutes) < MAX_CLOCK_HOURS * 60) return formatClockHours(durationMs);
  return `${formatNumber(hours, 0, language)}${NO_BREAK_SPACE}h`;
}
