import { z } from 'zod';

export const revisionVideoSchema = z.object({
  /** Relative to the video directory, whose absolute path changes between iOS installs. */
  fileName: z.string().regex(/^[\w-]+\.\w+$/),
  frameRate: z.number().positive(),
});
