import type { PlannedStop } from './schema';

export type StopIntervalUnit = 'parts' | 'hours' | 'minutes';
export type StopDurationUnit = 's' | 'min';

export const SECONDS_PER_MINUTE = 60;
export const MINUTES_PER_HOUR = 60;

/** The stop's interval in its most readable unit: hours if it is a multiple of half an hour. */
export function getStopInterval({ trigger, interval }: PlannedStop): {
  value: number;
  unit: StopIntervalUnit;
} {
  if (trigger === 'everyParts') return { value: interval, unit: 'parts' };
  if (interval >= 1 && Number.isInteger(interval * 2)) return { value: interval, unit: 'hours' };
  return { value: interval * MINUTES_PER_HOUR, unit: 'minutes' };
}

/** The stop's duration in minutes if it is a whole number of them, otherwise in seconds. */
export function getStopDuration({ durationS }: PlannedStop): {
  value: number;
  unit: StopDurationUnit;
} {
  const minutes = durationS / SECONDS_PER_MINUTE;
  return Number.isInteger(minutes)
    ? { value: minutes, unit: 'min' }
    : { value: durationS, unit: 's' };
}
