import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useTranslation } from '@/hooks/useTranslation';
import { Button } from './Button';
import { FormTextField } from './FormFields';
import { Sheet } from './Sheet';
import type { TextFieldProps } from './TextField';
import { useSaveAndClose } from './useSaveAndClose';

type PromptSheetProps<Value> = Pick<
  TextFieldProps,
  'label' | 'isLabelHidden' | 'hint' | 'placeholder' | 'keypad' | 'suffix' | 'multiline'
> & {
  title: string;
  initialText?: string;
  /** A schema of `useFieldSchemas`. */
  schema: z.ZodType<Value, string>;
  submitLabel?: string;
  /** Runs inside `runAction`. The sheet closes unless it throws. */
  onSubmit: (value: Value) => unknown;
  onClose: () => void;
};

/** A form of one field: a name, a note or a number. */
export function PromptSheet<Value>({
  title,
  initialText = '',
  schema,
  submitLabel,
  onSubmit,
  onClose,
  ...fieldProps
}: PromptSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const formSchema = z.object({ text: schema }) as z.ZodType<{ text: Value }, { text: string }>;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: initialText },
  });
  const saveAndClose = useSaveAndClose(onClose);
  const submitForm = handleSubmit(({ text }) => saveAndClose(() => onSubmit(text)));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={submitLabel ?? t('common.save')} onPress={() => submitForm()} />}
    >
      <FormTextField
        control={control}
        name="text"
        autoFocus
        onSubmitEditing={fieldProps.multiline ? undefined : () => submitForm()}
        {...fieldProps}
      />
    </Sheet>
  );
}
