import sumBy from 'lodash/sumBy';
import { z } from 'zod';
import { workOrderSchema } from '../balance/schema';
import { dateTimeSchema, idSchema, nameSchema } from '../commonSchemas';
import { LIMITS } from '../limits';
import { valueClassSchema } from '../study/schema';
import { createRangeSchema, LINE_RANGES } from './ranges';
import { hasWorkingTime } from './workingTime';

const stopFields = {
  id: idSchema,
  /** The two kinds differ in label only. */
  kind: z.enum(['plannedStop', 'specialCycle']),
  durationS: createRangeSchema(LINE_RANGES.stopDurationS),
};

const plannedStopSchema = z.discriminatedUnion('trigger', [
  z.object({
    ...stopFields,
    trigger: z.literal('everyHours'),
    interval: createRangeSchema(LINE_RANGES.stopIntervalHours),
  }),
  z.object({
    ...stopFields,
    trigger: z.literal('everyParts'),
    interval: createRangeSchema(LINE_RANGES.stopIntervalParts).int(),
  }),
]);

/** One step in the breakdown of a known cycle time. */
const plannedStepSchema = z.object({
  id: idSchema,
  name: nameSchema,
  durationMs: z.number().nonnegative(),
  isMachine: z.boolean(),
  valueClass: valueClassSchema.optional(),
});

const elementFields = {
  id: idSchema,
  name: nameSchema,
  stops: z.array(plannedStopSchema).max(LIMITS.stopsPerElement),
};

/** Both `studyId` and `knownCycleS` are absent after a linked study without times was deleted. */
const stationSchema = z
  .object({
    ...elementFields,
    type: z.literal('station'),
    studyId: idSchema.optional(),
    knownCycleS: createRangeSchema(LINE_RANGES.cycleS).optional(),
    plannedSteps: z.array(plannedStepSchema).optional(),
    parallel: createRangeSchema(LINE_RANGES.parallel).int(),
  })
  .refine(
    ({ knownCycleS = 0, plannedSteps }) =>
      !plannedSteps?.length ||
      Math.abs(sumBy(plannedSteps, 'durationMs') - knownCycleS * 1000) <= 1,
    { path: ['plannedSteps'], error: 'plannedSteps must add up to knownCycleS within 1 ms' },
  );

const bufferSchema = z.object({
  ...elementFields,
  type: z.literal('buffer'),
  capacity: createRangeSchema(LINE_RANGES.capacity).int(),
  handlingInS: createRangeSchema(LINE_RANGES.transferS),
  handlingOutS: createRangeSchema(LINE_RANGES.transferS),
});

const conveyorSchema = z.object({
  ...elementFields,
  type: z.literal('conveyor'),
  places: createRangeSchema(LINE_RANGES.places).int(),
  transportS: createRangeSchema(LINE_RANGES.transferS),
});

const lineElementSchema = z.discriminatedUnion('type', [
  stationSchema,
  bufferSchema,
  conveyorSchema,
]);

export const lineSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    createdAt: dateTimeSchema,
    shiftHours: createRangeSchema(LINE_RANGES.shiftHours),
    breakMinutes: createRangeSchema(LINE_RANGES.breakMinutes),
    demandPerShift: createRangeSchema(LINE_RANGES.demandPerShift).int().optional(),
    timeBasis: z.enum(['real', 'standard']),
    /** In flow order. */
    elements: z.array(lineElementSchema).max(LIMITS.elementsPerLine),
    workOrder: workOrderSchema.optional(),
    isSample: z.boolean().optional(),
  })
  .refine(hasWorkingTime, {
    path: ['breakMinutes'],
    error: 'breakMinutes must be less than shiftHours',
  });

export type PlannedStop = z.infer<typeof plannedStopSchema>;
export type PlannedStep = z.infer<typeof plannedStepSchema>;
export type Station = z.infer<typeof stationSchema>;
export type LineElement = z.infer<typeof lineElementSchema>;
export type Line = z.infer<typeof lineSchema>;
