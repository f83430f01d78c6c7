import { z } from 'zod';

/**
 * The rebalancing constraints that differ from the default, by task key. Keys may outlive their
 * steps and stations; `resolveWorkOrder` ignores or repairs such entries.
 */
export const workOrderSchema = z.object({
  predecessorKeysByTask: z.record(z.string(), z.array(z.string())),
  isLockedByTask: z.record(z.string(), z.boolean()),
});

export type WorkOrder = z.infer<typeof workOrderSchema>;
