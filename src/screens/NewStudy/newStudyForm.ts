import { z } from 'zod';
import { findStepsError, getStepNames, type StepsDraft } from '@/components/steps/stepsDraft';
import type { StudyMode } from '@/domain/study/schema';
import type { FieldSchemas } from '@/locales/fieldSchemas';
import type { Translate } from '@/locales/translate';

export type NewStudyInput = { name: string; mode: StudyMode; steps: StepsDraft };
export type NewStudyOutput = { name: string; mode: StudyMode; stepNames: string[] };

export function createNewStudySchema(
  schemas: FieldSchemas,
  t: Translate,
): z.ZodType<NewStudyOutput, NewStudyInput> {
  return z
    .object({ name: schemas.name(), mode: z.custom<StudyMode>(), steps: z.custom<StepsDraft>() })
    .superRefine((input, context) => {
      const message = findStepsError(input, t);
      if (message) context.addIssue({ code: 'custom', path: ['steps'], message });
    })
    .transform(({ name, mode, steps }) => ({ name, mode, stepNames: getStepNames(steps) }));
}
