import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormFields';
import { runAction } from '@/components/runAction';
import { Screen } from '@/components/Screen';
import {
  StepListEditor,
  type StepEditorMode,
  type StepListEditorHandle,
} from '@/components/steps/StepListEditor';
import { getStepNames } from '@/components/steps/stepsDraft';
import { createStepRow } from '@/components/steps/useStepRowActions';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useTranslation } from '@/hooks/useTranslation';
import type { StackScreenProps } from '@/navigation/routes';
import { addStudy } from '@/store/studyActions';
import { ModePicker } from './ModePicker';
import { createNewStudySchema, type NewStudyInput, type NewStudyOutput } from './newStudyForm';

function createDefaultValues(): NewStudyInput {
  return {
    name: '',
    mode: 'time',
    steps: { editorMode: 'list', rows: [createStepRow('')], text: '' },
  };
}

export function NewStudyScreen({ navigation }: StackScreenProps<'NewStudy'>): ReactNode {
  const { t } = useTranslation();
  const [defaultValues] = useState(createDefaultValues);
  const { control, handleSubmit, clearErrors } = useForm({
    resolver: zodResolver(createNewStudySchema(useFieldSchemas(), t)),
    defaultValues,
  });
  const name = useWatch({ control, name: 'name' });
  const { field: modeField } = useController({ control, name: 'mode' });
  const { field: stepsField, fieldState: stepsState } = useController({ control, name: 'steps' });
  const editorRef = useRef<StepListEditorHandle>(null);
  const steps = stepsField.value;
  const isVideo = modeField.value === 'video';
  const { allowLeaving } = useUnsavedChangesGuard(
    name.trim() !== '' || getStepNames(steps).length > 0,
  );

  function changeEditorMode(editorMode: StepEditorMode): void {
    const stepNames = getStepNames(steps);
    stepsField.onChange({
      editorMode,
      rows: stepNames.map(createStepRow),
      text: stepNames.join('\n'),
    });
  }

  function saveStudy(newStudy: NewStudyOutput): void {
    // The second press of a double tap arrives after the navigation.
    if (!navigation.isFocused()) return;
    const study = addStudy(newStudy);
    Keyboard.dismiss();
    allowLeaving();
    navigation.replace(isVideo ? 'VideoMarker' : 'Recorder', { studyId: study.id });
  }

  function submitForm(): Promise<unknown> {
    return handleSubmit(
      (newStudy) => runAction(() => saveStudy(newStudy)),
      (errors) => editorRef.current?.scrollTo(errors.name ? 'header' : 'steps'),
    )();
  }

  return (
    <Screen
      title={t('studies.newStudy')}
      backButton="close"
      layout="fixed"
      footer={
        <Button
          label={t(isVideo ? 'studies.form.saveAndPickVideo' : 'studies.form.saveAndRecord')}
          onPress={submitForm}
        />
      }
    >
      <StepListEditor
        ref={editorRef}
        mode={steps.editorMode}
        onModeChange={changeEditorMode}
        rows={steps.rows}
        onRowsChange={(rows) => stepsField.onChange({ ...steps, rows })}
        text={steps.text}
        onTextChange={(text) => stepsField.onChange({ ...steps, text })}
        error={stepsState.error?.message}
        hint={isVideo ? t('studies.form.videoStepsHint') : undefined}
        isHidden={modeField.value === 'simple'}
        header={
          <>
            <FormTextField
              control={control}
              name="name"
              label={t('common.name')}
              placeholder={t('studies.form.namePlaceholder')}
              returnKeyType="done"
            />
            <ModePicker
              value={modeField.value}
              onChange={(mode) => {
                modeField.onChange(mode);
                clearErrors('steps');
              }}
            />
          </>
        }
      />
    </Screen>
  );
}
