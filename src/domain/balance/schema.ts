import { z } from 'zod';

/** The user's rebalancing constraints, keyed by task key. An absent key means the default. */
export const workOrderSchema = z.object({
  predecessorKeysByTask: z.record(z.string(), z.array(z.string())),
  isLockedByTask: z.record(z.string(), z.boolean()),
});
