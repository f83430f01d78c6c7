import { z } from 'zod';
import { LIMITS } from '../limits';

/** `min` and `max` are inclusive; `min` defaults to 0. `isPositive` refuses 0. */
export type NumberRange = { min?: number; max?: number; isPositive?: boolean };

const MAX_DURATION_S = 720 * 3600;

/** The range of each number in a line, for the stored records and for the forms. */
export const LINE_RANGES = {
  shiftHours: { isPositive: true, max: 24 },
  breakMinutes: { min: 0 },
  demandPerShift: { min: 1 },
  cycleS: { min: 0.1, max: 86_400 },
  parallel: { min: 1, max: LIMITS.parallelMachines },
  capacity: { min: 0, max: LIMITS.capacity },
  places: { min: 1, max: LIMITS.capacity },
  /** A handling or transport time. */
  transferS: { max: MAX_DURATION_S },
  stopDurationS: { isPositive: true, max: MAX_DURATION_S },
  stopIntervalHours: { min: 1 / 60, max: 8_760 },
  stopIntervalParts: { min: 1 },
} satisfies Record<string, NumberRange>;

export function createRangeSchema({ min = 0, max, isPositive }: NumberRange): z.ZodNumber {
  const schema = isPositive ? z.number().positive() : z.number().min(min);
  return max === undefined ? schema : schema.max(max);
}

/** Converts `range` to another unit. */
export function scaleRange({ min, max, isPositive }: NumberRange, factor: number): NumberRange {
  return { min: min && min * factor, max: max && max * factor, isPositive };
}
