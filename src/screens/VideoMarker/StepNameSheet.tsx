import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormFields';
import { Sheet } from '@/components/Sheet';
import type { Step } from '@/domain/study/schema';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useTranslation } from '@/hooks/useTranslation';

type StepNameSheetProps = {
  /** The steps that have been named so far. */
  steps: readonly Step[];
  /** Undefined closes the cycle. Returns whether the mark was stored. */
  onSubmit: (stepName: string | undefined) => boolean;
  onClose: () => void;
};

/** Asks what begins at a mark of the first cycle: a new step, or the first step again. */
export function StepNameSheet({ steps, onSubmit, onClose }: StepNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: fields.name() })),
    defaultValues: { name: '' },
  });

  function submitMark(stepName: string | undefined): void {
    if (onSubmit(stepName)) onClose();
  }
  const submitForm = handleSubmit(({ name }) => submitMark(name));

  return (
    <Sheet
      title={t('video.naming.title')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <>
          <Button label={t('common.stepEditor.add')} icon="plus" onPress={() => submitForm()} />
          {steps.length > 0 && (
            <Button
              label={t('video.naming.closeCycle')}
              icon="repeat"
              variant="outline"
              onPress={() => submitMark(undefined)}
            />
          )}
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.stepEditor.step', { number: steps.length + 1 })}
        placeholder={t('common.stepEditor.namePlaceholder')}
        hint={
          steps.length > 0
            ? t('video.naming.closeCycleHint', { stepName: steps[0].name })
            : t('video.naming.firstStepHint')
        }
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
