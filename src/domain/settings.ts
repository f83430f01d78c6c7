import { z } from 'zod';
import { dateTimeSchema } from './commonSchemas';
import { methodSchema, unitSchema } from './study/schema';

export const IQR_FACTOR_RANGE = { min: 0.5, max: 10 } as const;
export const ACCURACY_TARGET_PERCENT_RANGE = { min: 0.5, max: 50 } as const;

export const settingsSchema = z.object({
  language: z.enum(['en', 'de']),
  theme: z.enum(['dark', 'light', 'system']),
  defaultUnit: unitSchema,
  defaultMethod: methodSchema,
  iqrFactor: z.number().min(IQR_FACTOR_RANGE.min).max(IQR_FACTOR_RANGE.max),
  accuracyTargetPercent: z
    .number()
    .min(ACCURACY_TARGET_PERCENT_RANGE.min)
    .max(ACCURACY_TARGET_PERCENT_RANGE.max),
  lastBackupAt: dateTimeSchema.optional(),
  /** The notice about damaged records returns once their count exceeds this one. */
  dismissedDamagedRecordCount: z.int().nonnegative().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Language = Settings['language'];

export function createDefaultSettings(language: Language): Settings {
  return {
    language,
    theme: 'dark',
    defaultUnit: 's',
    defaultMethod: 'mean',
    iqrFactor: 1.5,
    accuracyTargetPercent: 5,
  };
}
