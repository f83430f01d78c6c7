import sumBy from 'lodash/sumBy';
import { z } from 'zod';
import { workOrderSchema } from '../balance/schema';
import { dateTimeSchema, idSchema, nameSchema } from '../commonSchemas';
import { LIMITS } from '../limits';
import { valueClassSchema } from '../study/schema';
import { hasWorkingTime } from './workingTime';

const MAX_DURATION_S = 720 * 3600;

/** The range of each number in a line. The stored records and the forms both use these. */
export const lineNumberSchemas = {
  shiftHours: z.number().positive().max(24),
  breakMinutes: z.number().nonnegative(),
  demandPerShift: z.int().min(1),
  cycleS: z.number().min(0.1).max(86_400),
  parallel: z.int().min(1).max(LIMITS.parallelMachines),
  capacity: z.int().min(0).max(LIMITS.capacity),
  places: z.int().min(1).max(LIMITS.capacity),
  /** A handling or transport time. */
  transferS: z.number().nonnegative().max(MAX_DURATION_S),
  stopDurationS: z.number().positive().max(MAX_DURATION_S),
  stopIntervalHours: z
    .number()
    .min(1 / 60)
    .max(8_760),
  stopIntervalParts: z.int().min(1),
};

const stopFields = {
  id: idSchema,
  /** The two kinds differ in label only. */
  kind: z.enum(['plannedStop', 'specialCycle']),
  durationS: lineNumberSchemas.stopDurationS,
};

const plannedStopSchema = z.discriminatedUnion('trigger', [
  z.object({
    ...stopFields,
    trigger: z.literal('everyHours'),
    interval: lineNumberSchemas.stopIntervalHours,
  }),
  z.object({
    ...stopFields,
    trigger: z.literal('everyParts'),
    interval: lineNumberSchemas.stopIntervalParts,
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
    knownCycleS: lineNumberSchemas.cycleS.optional(),
    plannedSteps: z.array(plannedStepSchema).optional(),
    parallel: lineNumberSchemas.parallel,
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
  capacity: lineNumberSchemas.capacity,
  handlingInS: lineNumberSchemas.transferS,
  handlingOutS: lineNumberSchemas.transferS,
});

const conveyorSchema = z.object({
  ...elementFields,
  type: z.literal('conveyor'),
  places: lineNumberSchemas.places,
  transportS: lineNumberSchemas.transferS,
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
    shiftHours: lineNumberSchemas.shiftHours,
    breakMinutes: lineNumberSchemas.breakMinutes,
    demandPerShift: lineNumberSchemas.demandPerShift.optional(),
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
