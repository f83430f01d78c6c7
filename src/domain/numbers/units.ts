import type { Unit } from '../study/schema';

export const MS_PER_SECOND = 1_000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;

/** In the order that pickers list them. */
export const UNITS: readonly Unit[] = ['s', 'HM', 'mmss', 'TMU'];

/** A plain number in the unit 'mmss' is a number of seconds. */
export const MS_PER_UNIT: Record<Unit, number> = { s: 1_000, HM: 600, mmss: 1_000, TMU: 36 };

export const DECIMAL_COUNT_BY_UNIT: Record<Unit, number> = { s: 2, HM: 2, mmss: 3, TMU: 1 };

/** The same in every language. */
export const UNIT_SYMBOLS: Record<Unit, string> = { s: 's', HM: 'HM', mmss: 'mm:ss', TMU: 'TMU' };

/** The symbol that follows a figure. Empty for a clock time, which needs none. */
export function getUnitSuffix(unit: Unit): string {
  return unit === 'mmss' ? '' : UNIT_SYMBOLS[unit];
}
