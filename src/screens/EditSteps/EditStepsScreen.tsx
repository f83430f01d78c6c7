import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { runAction } from '@/components/runAction';
import { Screen } from '@/components/Screen';
import {
  StepListEditor,
  type StepEditorMode,
  type StepListEditorHandle,
} from '@/components/steps/StepListEditor';
import { getStepNames } from '@/components/steps/stepsDraft';
import { RevisionGate } from '@/components/study/RevisionGate';
import type { RevisionProps } from '@/components/study/revisionProps';
import { showToast } from '@/components/toast';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import { assertWithinLimit } from '@/domain/limits';
import {
  countTimesByStep,
  createStepDrafts,
  listStepConsequences,
  type StepDraft,
} from '@/domain/steps/stepEdits';
import { useTranslation } from '@/hooks/useTranslation';
import type { StackScreenProps } from '@/navigation/routes';
import { saveSteps } from '@/store/revisionActions';
import {
  changeEditorText,
  createEditorState,
  createEditStepsSchema,
  getStepDrafts,
} from './editStepsForm';
import { StepReviewSheet } from './StepReviewSheet';

function StepsForm({ study, revision }: RevisionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [initialSteps] = useState(() => createEditorState('list', createStepDrafts(revision)));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createEditStepsSchema(study.mode, revision, t)),
    defaultValues: { steps: initialSteps },
  });
  const { field, fieldState } = useController({ control, name: 'steps' });
  const steps = field.value;
  const editorRef = useRef<StepListEditorHandle>(null);
  const [reviewDrafts, setReviewDrafts] = useState<StepDraft[]>();
  const timeCounts = useMemo(() => countTimesByStep(revision), [revision]);
  const { allowLeaving } = useUnsavedChangesGuard(
    !isEqual(getStepNames(steps), getStepNames(initialSteps)) ||
      !isEqual(map(steps.rows, 'stepId'), map(initialSteps.rows, 'stepId')),
  );

  function changeEditorMode(editorMode: StepEditorMode): void {
    assertWithinLimit('stepsPerRevision', getStepNames(steps).length);
    field.onChange(createEditorState(editorMode, getStepDrafts(steps)));
  }

  function saveDrafts(drafts: readonly StepDraft[]): void {
    // The second press of a double tap arrives after the navigation.
    if (!navigation.isFocused()) return;
    saveSteps({ studyId: study.id, revisionId: revision.id }, drafts);
    setReviewDrafts(undefined);
    Keyboard.dismiss();
    allowLeaving();
    navigation.goBack();
    showToast({ message: t('steps.saved') });
  }

  function submitForm(): Promise<unknown> {
    return handleSubmit(
      ({ steps: drafts }) =>
        listStepConsequences(study, revision, drafts).length > 0
          ? setReviewDrafts(drafts)
          : runAction(() => saveDrafts(drafts)),
      () => editorRef.current?.scrollTo('steps'),
    )();
  }

  return (
    <Screen
      title={t('steps.title')}
      backButton="close"
      layout="fixed"
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <StepListEditor
        ref={editorRef}
        mode={steps.editorMode}
        onModeChange={(editorMode) => runAction(() => changeEditorMode(editorMode))}
        rows={steps.rows}
        onRowsChange={(rows) => field.onChange({ ...steps, rows })}
        text={steps.text}
        onTextChange={(text) => field.onChange(changeEditorText(steps, text))}
        getRowNote={({ id }) => {
          const count = timeCounts.get(id);
          return count === undefined ? undefined : t('steps.timeCount', { count });
        }}
        error={fieldState.error?.message}
        hint={timeCounts.size > 0 ? t(`steps.hints.${steps.editorMode}`) : undefined}
      />
      {reviewDrafts && (
        <StepReviewSheet
          study={study}
          revision={revision}
          drafts={reviewDrafts}
          onDraftsChange={setReviewDrafts}
          onConfirm={() => runAction(() => saveDrafts(reviewDrafts))}
          onClose={() => setReviewDrafts(undefined)}
        />
      )}
    </Screen>
  );
}

export function EditStepsScreen({ route }: StackScreenProps<'EditSteps'>): ReactNode {
  return <RevisionGate {...route.params} component={StepsForm} />;
}
