import { z } from 'zod';
import { LINE_RANGES, scaleRange } from '@/domain/line/ranges';
import type { PlannedStop } from '@/domain/line/schema';
import {
  getStopDuration,
  getStopInterval,
  MINUTES_PER_HOUR,
  SECONDS_PER_MINUTE,
  type StopDurationUnit,
  type StopIntervalUnit,
} from '@/domain/line/stopUnits';
import type { FieldSchema, FieldSchemas } from '@/locales/fieldSchemas';
import type { LineFormat } from '@/locales/lineFormat';
import { createSecondsSchema } from './secondsSchema';

export type StopFormValues = {
  kind: PlannedStop['kind'];
  intervalUnit: StopIntervalUnit;
  interval: string;
  durationUnit: StopDurationUnit;
  duration: string;
};

export type StopFields = Omit<PlannedStop, 'id'>;

export function getStopFormValues(
  stop: PlannedStop | undefined,
  { formatValue }: LineFormat,
): StopFormValues {
  if (!stop) {
    return {
      kind: 'plannedStop',
      intervalUnit: 'parts',
      interval: '',
      durationUnit: 's',
      duration: '',
    };
  }
  const interval = getStopInterval(stop);
  const duration = getStopDuration(stop);
  return {
    kind: stop.kind,
    intervalUnit: interval.unit,
    interval: formatValue(interval.value),
    durationUnit: duration.unit,
    duration: formatValue(duration.value),
  };
}

/** Gives parts or hours. */
function createIntervalSchema(unit: StopIntervalUnit, schemas: FieldSchemas): FieldSchema<number> {
  if (unit === 'parts') return schemas.integer(LINE_RANGES.stopIntervalParts);
  const unitsPerHour = unit === 'minutes' ? MINUTES_PER_HOUR : 1;
  return schemas
    .number(scaleRange(LINE_RANGES.stopIntervalHours, unitsPerHour))
    .transform((interval) => interval / unitsPerHour);
}

/** Gives seconds. */
function createDurationSchema(unit: StopDurationUnit, schemas: FieldSchemas): FieldSchema<number> {
  const rangeS = LINE_RANGES.stopDurationS;
  if (unit === 's') return createSecondsSchema(schemas, unit, rangeS);
  return schemas
    .number(scaleRange(rangeS, 1 / SECONDS_PER_MINUTE))
    .transform((minutes) => minutes * SECONDS_PER_MINUTE);
}

export function createStopFormSchema(
  { intervalUnit, durationUnit }: StopFormValues,
  schemas: FieldSchemas,
): z.ZodType<StopFields, StopFormValues> {
  return z
    .object({
      kind: z.custom<PlannedStop['kind']>(),
      intervalUnit: z.literal(intervalUnit),
      interval: createIntervalSchema(intervalUnit, schemas),
      durationUnit: z.literal(durationUnit),
      duration: createDurationSchema(durationUnit, schemas),
    })
    .transform(({ kind, interval, duration }): StopFields => ({
      kind,
      trigger: intervalUnit === 'parts' ? 'everyParts' : 'everyHours',
      interval,
      durationS: duration,
    }));
}
