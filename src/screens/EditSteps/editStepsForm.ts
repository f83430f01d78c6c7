import { z } from 'zod';
import type { StepEditorMode } from '@/components/steps/StepListEditor';
import { findStepsError, type StepsDraft } from '@/components/steps/stepsDraft';
import { createStepRow } from '@/components/steps/useStepRowActions';
import { matchStepNames } from '@/domain/steps/matchStepNames';
import type { StepDraft } from '@/domain/steps/stepEdits';
import { createStepLines, updateStepLines, type StepLine } from '@/domain/steps/stepLines';
import type { Revision, StudyMode } from '@/domain/study/schema';
import { normalizeStepName } from '@/domain/study/stepText';
import { isRareStep } from '@/domain/study/study';
import type { Translate } from '@/locales/translate';

export type EditorState = Omit<StepsDraft, 'rows'> & {
  /** In text mode, the steps as they were when the text was created from them. */
  rows: (StepDraft & { id: string })[];
  /** The lines of `text`. */
  lines: StepLine[];
};

export function createEditorState(
  editorMode: StepEditorMode,
  drafts: readonly StepDraft[],
): EditorState {
  const names = drafts.map(({ name }) => name);
  return {
    editorMode,
    rows: drafts.map((draft) => ({ ...draft, id: draft.stepId ?? createStepRow(draft.name).id })),
    text: names.join('\n'),
    lines: createStepLines(names),
  };
}

export function changeEditorText(state: EditorState, text: string): EditorState {
  return { ...state, text, lines: updateStepLines(state.lines, text) };
}

export function getStepDrafts({ editorMode, rows, lines }: EditorState): StepDraft[] {
  const drafts = rows
    .map(({ name, stepId, isInferred }) => ({ name: normalizeStepName(name), stepId, isInferred }))
    .filter(({ name }) => name !== '');
  return editorMode === 'text' ? matchStepNames(drafts, lines) : drafts;
}

export function createEditStepsSchema(
  mode: StudyMode,
  revision: Revision,
  t: Translate,
): z.ZodType<{ steps: StepDraft[] }, { steps: EditorState }> {
  const rareStepIds = new Set<string | undefined>(
    revision.steps.filter(isRareStep).map(({ id }) => id),
  );
  // The recorder's key sequence leaves out rare steps, and must not be empty.
  const hasSequence = (drafts: StepDraft[]): boolean =>
    mode === 'steptimer' ||
    drafts.length === 0 ||
    drafts.some(({ stepId }) => !rareStepIds.has(stepId));
  return z.object({
    steps: z
      .custom<EditorState>()
      .superRefine((steps, context) => {
        const message = findStepsError({ mode, steps }, t);
        if (message) context.addIssue(message);
      })
      .transform(getStepDrafts)
      .refine(hasSequence, t('steps.regularStepRequired')),
  });
}
