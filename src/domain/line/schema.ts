import { z } from 'zod';
import { workOrderSchema } from '../balance/schema';
import { dateTimeSchema, idSchema, nameSchema } from '../commonSchemas';
import { LIMITS } from '../limits';
import { valueClassSchema } from '../study/schema';

const plannedStopSchema = z.object({
  id: idSchema,
  /** The two kinds differ in label only. */
  kind: z.enum(['plannedStop', 'specialCycle']),
  trigger: z.enum(['everyHours', 'everyParts']),
  interval: z.number().positive(),
  durationS: z.number().positive(),
});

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

const stationSchema = z.object({
  ...elementFields,
  type: z.literal('station'),
  studyId: idSchema.optional(),
  knownCycleS: z.number().positive().optional(),
  plannedSteps: z.array(plannedStepSchema).optional(),
  parallel: z.int().min(1).max(LIMITS.parallelMachines),
});

const bufferSchema = z.object({
  ...elementFields,
  type: z.literal('buffer'),
  capacity: z.int().min(0).max(LIMITS.capacity),
  handlingInS: z.number().nonnegative(),
  handlingOutS: z.number().nonnegative(),
});

const conveyorSchema = z.object({
  ...elementFields,
  type: z.literal('conveyor'),
  places: z.int().min(1).max(LIMITS.capacity),
  transportS: z.number().nonnegative(),
});

const lineElementSchema = z.discriminatedUnion('type', [
  stationSchema,
  bufferSchema,
  conveyorSchema,
]);

export const lineSchema = z.object({
  id: idSchema,
  name: nameSchema,
  createdAt: dateTimeSchema,
  shiftHours: z.number().positive().max(24),
  breakMinutes: z.number().nonnegative(),
  demandPerShift: z.int().positive().optional(),
  timeBasis: z.enum(['real', 'standard']),
  /** In flow order. */
  elements: z.array(lineElementSchema).max(LIMITS.elementsPerLine),
  workOrder: workOrderSchema.optional(),
  isSample: z.boolean().optional(),
});

export type PlannedStop = z.infer<typeof plannedStopSchema>;
export type Station = z.infer<typeof stationSchema>;
export type LineElement = z.infer<typeof lineElementSchema>;
export type Line = z.infer<typeof lineSchema>;
