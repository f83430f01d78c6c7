import { LIMITS } from '@/domain/limits';
import type { StudyMode } from '@/domain/study/schema';
import { normalizeStepName, splitStepText } from '@/domain/study/stepText';
import type { Translate } from '@/locales/translate';
import type { StepEditorMode } from './StepListEditor';
import type { StepRow } from './useStepRowActions';

/** Only the one of `rows` and `text` that `editorMode` names is current. */
export type StepsDraft = { editorMode: StepEditorMode; rows: StepRow[]; text: string };

export function getStepNames({ editorMode, rows, text }: StepsDraft): string[] {
  if (editorMode === 'text') return splitStepText(text);
  return rows.map(({ name }) => normalizeStepName(name)).filter((name) => name !== '');
}

export function findStepsError(
  { mode, steps }: { mode: StudyMode; steps: StepsDraft },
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
