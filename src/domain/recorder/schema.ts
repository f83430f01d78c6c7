import { z } from 'zod';
import { idSchema } from '../commonSchemas';

/**
 * Every field that ends in `AtMs` is a position on the recording's timeline, which begins at the
 * first journal entry and is independent of the wall clock.
 */
const progressSchema = z.object({
  phase: z.enum(['ready', 'running', 'interrupted', 'stopped']),
  /** Index into the recording's step sequence. */
  currentStepIndex: z.int().nonnegative(),
  cycleIndex: z.int().nonnegative(),
  startedAtMs: z.int(),
  stepStartedAtMs: z.int(),
  /** When `phase` or the step last changed. */
  segmentStartedAtMs: z.int(),
  /** The step's time before the current segment. */
  accumulatedMs: z.int().nonnegative(),
  /** After a missed press, the running step has no known start and gets no time. */
  isUntimed: z.boolean(),
  /** Step timer and stopwatch: the times stored since Start, by step index. */
  timeCountByStep: z.record(z.string(), z.int()),
});

/** What Undo restores: the state before the journal entry at `sequenceNumber`. */
const undoSnapshotSchema = z.object({
  sequenceNumber: z.int(),
  progress: progressSchema,
  timeEntryCount: z.int().nonnegative(),
  cycleCount: z.int().nonnegative(),
});

const keyStateSchema = z.object({
  /** A volume up press that awaits its release. */
  pendingPress: z.object({ downAtMs: z.int(), lastEventAtMs: z.int() }).optional(),
  /** iOS: the latest volume up changes that can still turn out to be one hold. */
  volumeUpChanges: z.array(z.object({ sequenceNumber: z.int(), atMs: z.int() })),
  lastVolumeDownChangeAtMs: z.int().optional(),
});

const recordingSchema = z.object({
  id: z.string(),
  studyId: idSchema,
  revisionId: idSchema,
  firstCycleIndex: z.int().nonnegative(),
  /** The latest entry's timestamp and its position on the timeline. */
  clockAnchor: z
    .object({
      timestamp: z.object({ monotonicMs: z.number(), epochMs: z.number(), clockId: z.string() }),
      atMs: z.int(),
    })
    .optional(),
  keyState: keyStateSchema,
  progress: progressSchema,
  undoStack: z.array(undoSnapshotSchema),
  /** The limit that stopped the recording, if one did. */
  reachedLimit: z.enum(['timesPerRevision', 'timesInTotal']).optional(),
});

export const recorderStateSchema = z.object({
  /** The journal position: every entry up to this one has been applied. */
  lastSequenceNumber: z.int().nonnegative(),
  /** A stopped recording stays here for as long as it can be resumed. */
  recording: recordingSchema.optional(),
});

export type Progress = z.infer<typeof progressSchema>;
export type KeyState = z.infer<typeof keyStateSchema>;
export type Recording = z.infer<typeof recordingSchema>;
export type RecorderState = z.infer<typeof recorderStateSchema>;
