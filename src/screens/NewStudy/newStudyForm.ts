import { z } from 'zod';
import type { StepEditorMode } from '@/components/StepListEditor';
import type { StepRow } from '@/components/useStepRowActions';
import { LIMITS } from '@/domain/limits';
import type { StudyMode } from '@/domain/study/schema';
import { normalizeStepName, splitStepText } from '@/domain/study/stepText';
import type { FieldSchemas } from '@/locales/fieldSchemas';
import type { Translate } from '@/locales/translate';

/** Only the one of `rows` and `text` that `editorMode` names is current. */
export type StepsDraft = { editorMode: StepEditorMode; rows: StepRow[]; text: string };

export type NewStudyInput = { name: string; mode: StudyMode; steps: StepsDraft };
export type NewStudyOutput = { name: string; mode: StudyMode; stepNames: string[] };

export function getStepNames({ editorMode, rows, text }: StepsDraft): string[] {
  if (editorMode === 'text') return splitStepText(text);
  return rows.map(({ name }) => normalizeStepName(name)).filter((name) => name !== '');
}

export function findStepsError(
  { mode, steps }: Omit<NewStudyInput, 'name'>,
  t: Translate,
): string | undefined {
  if (mode === 'simple') return undefined;
  const stepNames = getStepNames(steps);
  if (stepNames.length === 0 && mode !== 'video') return t('studies.form.stepRequired');
  if (stepNames.length > LIMITS.stepsPerRevision) {
    return t('common.limits.stepsPerRevision', { limit: LIMITS.stepsPerRevision });
  }
  const longNameIndex = stepNames.findIndex((name) => name.length > LIMITS.nameLength);
  if (longNameIndex === -1) return undefined;
  return t('studies.form.stepNameTooLong', { number: longNameIndex + 1, limit: LIMITS.nameLength });
}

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
