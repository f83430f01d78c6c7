import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { useSaveAndClose } from './useSaveAndClose';
import { useTranslation } from '@/hooks/useTranslation';

type FormSheetProps<Input extends FieldValues, Output> = {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** Runs inside `runAction`. The sheet closes unless it throws. */
  onSubmit: (values: Output) => unknown;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet with a Save button that asks before it discards changes. */
export function FormSheet<Input extends FieldValues, Output>({
  form,
  onSubmit,
  ...sheetProps
}: FormSheetProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const saveAndClose = useSaveAndClose(sheetProps.onClose);
  const submitForm = form.handleSubmit((values) => saveAndClose(() => onSubmit(values)));
  return (
    <Sheet
      hasUnsavedChanges={isDirty}
      footer={<Button label={t('common.save')} onPress={() => submitForm()} />}
      {...sheetProps}
    />
  );
}
