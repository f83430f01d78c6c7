import { z } from 'zod';

/** Stored text that failed validation or depends on text that did. It is never discarded. */
export const damagedRecordSchema = z.object({
  /** The key of the document that held it. */
  key: z.string(),
  text: z.string(),
});

export type DamagedRecord = z.infer<typeof damagedRecordSchema>;
