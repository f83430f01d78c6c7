import { z } from 'zod';
import { dateTimeSchema, idSchema, nameSchema } from '../commonSchemas';
import { LIMITS } from '../limits';
import type { ElementModel } from '../line/model';
import { elementModelSchema, MAX_PERIOD_HOURS } from './input';

/** The charts divide every period into this many equal buckets, whatever the part count. */
export const BUCKET_COUNT = 120;

const wholeNumberSchema = z.int().nonnegative();
const bucketCountsSchema = z.array(wholeNumberSchema).length(BUCKET_COUNT);

const failureSchema = z.object({
  elementId: idSchema,
  startH: z.number().nonnegative(),
  /** As entered; the simulation clips it at the period's end. */
  durationMin: z.number().positive(),
});

/** Summed over the station's machines, so the five times add up to `parallelCount * periodMs`. */
const stationTimesSchema = z.object({
  elementIndex: wholeNumberSchema,
  workingMs: wholeNumberSchema,
  blockedMs: wholeNumberSchema,
  idleMs: wholeNumberSchema,
  plannedStopMs: wholeNumberSchema,
  failureMs: wholeNumberSchema,
});

const fillLevelsSchema = z.object({
  elementIndex: wholeNumberSchema,
  /** The lowest and the highest number of parts held for any length of time in each bucket. */
  minPartCounts: bucketCountsSchema,
  maxPartCounts: bucketCountsSchema,
  /** The longest time without a part, apart from the wait for the first one. */
  longestEmptyInterval: z
    .object({ startMs: wholeNumberSchema, durationMs: wholeNumberSchema })
    .optional(),
});

const resultSchema = z.object({
  goodPartCount: wholeNumberSchema,
  /** The output without failures, less `goodPartCount`. */
  lostPartCount: z.int(),
  /** `goodPartCount`, less the output without buffers and conveyors. Can be negative. */
  savedPartCount: z.int(),
  stations: z.array(stationTimesSchema),
  /** The good part count at the end of each bucket. */
  outputPartCounts: bucketCountsSchema,
  noFailureOutputPartCounts: bucketCountsSchema,
  /** One entry per buffer or conveyor that affects the flow. */
  fillLevels: z.array(fillLevelsSchema),
});

/** The line as it was simulated. Every `elementIndex` and `elementId` of a run refers to it. */
const lineSnapshotSchema = z.object({
  name: nameSchema,
  elements: z
    .array(z.object({ id: idSchema, name: nameSchema, model: elementModelSchema }))
    .max(LIMITS.elementsPerLine),
});

export const simRunSchema = z
  .object({
    id: idSchema,
    lineId: idSchema,
    createdAt: dateTimeSchema,
    periodH: z.number().positive().max(MAX_PERIOD_HOURS),
    failures: z.array(failureSchema).max(LIMITS.failuresPerRun),
    lineSnapshot: lineSnapshotSchema,
    results: resultSchema,
  })
  .refine(({ failures, lineSnapshot: { elements }, results }) => {
    const getType = (elementIndex: number): ElementModel['type'] | undefined =>
      elements[elementIndex]?.model.type;
    return (
      failures.every(({ elementId }) => elements.some(({ id }) => id === elementId)) &&
      results.stations.every(({ elementIndex }) => getType(elementIndex) === 'station') &&
      results.fillLevels.every(({ elementIndex }) => elementIndex < elements.length)
    );
  }, 'failures and results must refer to elements of lineSnapshot');

export type Failure = z.infer<typeof failureSchema>;
export type StationTimes = z.infer<typeof stationTimesSchema>;
export type FillLevels = z.infer<typeof fillLevelsSchema>;
export type SimulationResult = z.infer<typeof resultSchema>;
export type LineSnapshot = z.infer<typeof lineSnapshotSchema>;
export type SimRun = z.infer<typeof simRunSchema>;
