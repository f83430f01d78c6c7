import { z } from 'zod';
import { idSchema } from '../commonSchemas';

export const FRAME_RATE_RANGE = { min: 1, max: 480 } as const;

export const frameRateSchema = z.number().min(FRAME_RATE_RANGE.min).max(FRAME_RATE_RANGE.max);
const positionSchema = z.int().nonnegative();

/** The step that the next mark ends. Every finished step is an ordinary time entry. */
const cursorSchema = z.object({
  stepId: idSchema,
  cycleIndex: z.int().nonnegative(),
  startMs: positionSchema,
  /** The start of an interruption that has not ended yet. */
  interruptedAtMs: positionSchema.optional(),
  /** The cycle whose steps are named while they are marked, if the revision began without steps. */
  namingCycleIndex: z.int().nonnegative().optional(),
});

export const revisionVideoSchema = z.object({
  /** Relative to the video directory, whose absolute path changes between iOS installs. */
  fileName: z.string().regex(/^[\w-]+\.\w+$/),
  /** The user's value, which takes precedence over the one that the player reports. */
  frameRate: frameRateSchema.optional(),
  /** Displayed width divided by height. */
  aspectRatio: z.number().positive().optional(),
  /** Absent until the start of the first step is set. */
  cursor: cursorSchema.optional(),
});

export type Cursor = z.infer<typeof cursorSchema>;
export type RevisionVideo = z.infer<typeof revisionVideoSchema>;
