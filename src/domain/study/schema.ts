import { z } from 'zod';
import { dateTimeSchema, idSchema, nameSchema, noteSchema } from '../commonSchemas';
import { LIMITS } from '../limits';
import type { PagedList } from '../pagedList';
import { revisionVideoSchema } from '../video/schema';

export const RATING_PERCENT_RANGE = { min: 50, max: 200 } as const;
export const ALLOWANCE_PERCENT_RANGE = { min: 0, max: 1_000 } as const;
/** For both counts of a frequency and for the parts per cycle. */
export const COUNT_RANGE = { min: 1, max: 1_000_000 } as const;

export const unitSchema = z.enum(['HM', 's', 'mmss', 'TMU']);
export const methodSchema = z.enum(['mean', 'median', 'iqr']);
export const valueClassSchema = z.enum(['valueAdding', 'necessary', 'waste']);
const millisecondsSchema = z.int().nonnegative();
/** Cycle and time IDs are in no storage key, and a pattern check would double the launch time. */
const rowIdSchema = z.string();
const allowanceSchema = z
  .number()
  .min(ALLOWANCE_PERCENT_RANGE.min)
  .max(ALLOWANCE_PERCENT_RANGE.max);
const countSchema = z.int().min(COUNT_RANGE.min).max(COUNT_RANGE.max);
const detailSchema = z.string().max(LIMITS.nameLength).optional();

export const stepSchema = z.object({
  id: idSchema,
  /** Identifies the step across revisions, whatever its name and order. */
  key: idSchema,
  name: nameSchema,
  /** A removed step is kept while soft-deleted times refer to it. */
  deleted: z.boolean(),
  ratingPercent: z.number().min(RATING_PERCENT_RANGE.min).max(RATING_PERCENT_RANGE.max),
  isMachine: z.boolean(),
  /** The step occurs `occurrenceCount` times in `cycleCount` cycles. */
  frequency: z.object({ occurrenceCount: countSchema, cycleCount: countSchema }),
  valueClass: valueClassSchema.optional(),
});

export const cycleSchema = z.object({
  id: rowIdSchema,
  /** Zero-based and unique in its revision. A missed press can leave a gap. */
  index: z.int().nonnegative(),
  deleted: z.boolean(),
});

export const timeEntrySchema = z.object({
  id: rowIdSchema,
  /** Absent only on a time of a rare step or a special time that belongs to no cycle. */
  cycleId: rowIdSchema.optional(),
  /** On a special time: the step that it interrupted. */
  stepId: rowIdSchema.optional(),
  /** A 'skipped' entry marks a step as not performed; its `durationMs` is 0 and is no value. */
  kind: z.enum(['step', 'special', 'lap', 'skipped']),
  durationMs: millisecondsSchema,
  /** Offset from Start, or from the beginning of the video. 0 on a typed time. */
  startMs: millisecondsSchema,
  /** The cumulative time: the offset of the press that ended the entry. Absent on a typed time. */
  endMs: millisecondsSchema.optional(),
  deleted: z.boolean(),
  /** Set if the removal of its step deleted the entry; restoring the step restores it. */
  isDeletedWithStep: z.boolean().optional(),
  isTyped: z.boolean().optional(),
  /** Present once `durationMs` was corrected. */
  measuredDurationMs: millisecondsSchema.optional(),
  /** Why a special time occurred. For 'other', `note` holds the user's text. */
  reason: z.enum(['material', 'breakdown', 'waiting', 'conversation', 'other']).optional(),
  note: noteSchema.optional(),
});

/** The step that was running at Stop, held until the user keeps or discards it. */
const unfinishedMeasurementSchema = z.object({
  stepId: idSchema,
  cycleIndex: z.int().nonnegative(),
  durationMs: millisecondsSchema,
  startMs: millisecondsSchema,
  endMs: millisecondsSchema,
});

/** A revision without its cycles and time entries, which are stored in pages. */
export const revisionHeaderSchema = z.object({
  id: idSchema,
  number: z.int().positive(),
  createdAt: dateTimeSchema,
  note: noteSchema.optional(),
  /** In work order. A stopwatch study has one implicit step. */
  steps: z.array(stepSchema),
  allowancePercent: allowanceSchema,
  recoveryPercent: allowanceSchema,
  partsPerCycle: countSchema,
  video: revisionVideoSchema.optional(),
  unfinishedMeasurement: unfinishedMeasurementSchema.optional(),
});

/** A study without its revisions, which are stored under their own keys. */
export const studyHeaderSchema = z.object({
  id: idSchema,
  name: nameSchema,
  mode: z.enum(['time', 'video', 'simple', 'steptimer']),
  unit: unitSchema,
  method: methodSchema,
  createdAt: dateTimeSchema,
  currentRevisionId: idSchema,
  workplace: detailSchema,
  part: detailSchema,
  operation: detailSchema,
  observer: detailSchema,
  note: noteSchema.optional(),
  isSample: z.boolean().optional(),
});

export type Unit = z.infer<typeof unitSchema>;
export type Method = z.infer<typeof methodSchema>;
export type ValueClass = z.infer<typeof valueClassSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Cycle = z.infer<typeof cycleSchema>;
export type TimeEntry = z.infer<typeof timeEntrySchema>;
export type UnfinishedMeasurement = z.infer<typeof unfinishedMeasurementSchema>;

export type Revision = z.infer<typeof revisionHeaderSchema> & {
  /** In ascending `index` order. */
  cycles: PagedList<Cycle>;
  /** In the order of creation. A regular step has at most one undeleted entry per cycle. */
  timeEntries: PagedList<TimeEntry>;
};

/** `revisions` is never empty and is in ascending `number` order. */
export type Study = z.infer<typeof studyHeaderSchema> & { revisions: readonly Revision[] };
export type StudyMode = Study['mode'];
