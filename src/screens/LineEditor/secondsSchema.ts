import { scaleRange, type NumberRange } from '@/domain/line/ranges';
import { MS_PER_SECOND } from '@/domain/numbers/units';
import type { Unit } from '@/domain/study/schema';
import type { FieldSchema, FieldSchemas } from '@/locales/fieldSchemas';

/** Parses a duration typed in `unit` into seconds, in which a line stores its times. */
export function createSecondsSchema(
  schemas: FieldSchemas,
  unit: Unit,
  rangeS: NumberRange,
): FieldSchema<number> {
  return schemas
    .duration(unit, scaleRange(rangeS, MS_PER_SECOND))
    .transform((durationMs) => durationMs / MS_PER_SECOND);
}
