import { z } from 'zod';
import { dateTimeSchema, idSchema } from '../commonSchemas';
import { LIMITS } from '../limits';

export const MAX_PERIOD_HOURS = 720;

const failureSchema = z.object({
  elementId: idSchema,
  startH: z.number().nonnegative(),
  durationMin: z.number().positive(),
});

export const simRunSchema = z.object({
  id: idSchema,
  lineId: idSchema,
  createdAt: dateTimeSchema,
  periodH: z.number().positive().max(MAX_PERIOD_HOURS),
  failures: z.array(failureSchema).max(LIMITS.failuresPerRun),
});

export type SimRun = z.infer<typeof simRunSchema>;
