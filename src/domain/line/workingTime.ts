import { MS_PER_HOUR, MS_PER_MINUTE } from '../numbers/units';

type Shift = { shiftHours: number; breakMinutes: number };

/** The shift less its breaks. */
export function calculateWorkingTimeMs({ shiftHours, breakMinutes }: Shift): number {
  return Math.round(shiftHours * MS_PER_HOUR) - Math.round(breakMinutes * MS_PER_MINUTE);
}

export function hasWorkingTime(shift: Shift): boolean {
  return calculateWorkingTimeMs(shift) > 0;
}
