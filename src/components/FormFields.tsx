import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Unit } from '@/domain/study/schema';
import { useDurationFormatter } from '@/hooks/useDurationFormatter';
import { AppTextInput } from './AppTextInput';
import { FieldMessage } from './FieldMessage';
import { Stepper, type StepperProps } from './Stepper';
import { TextField, type TextFieldProps } from './TextField';

/** Each of these fields holds a string; a schema of `useFieldSchemas` turns it into a value. */
type FieldBinding<Input extends FieldValues, Output> = {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
};

type FormTextFieldProps<Input extends FieldValues, Output> = FieldBinding<Input, Output> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

export function FormDurationField<Input extends FieldValues, Output>({
  unit,
  ...fieldProps
}: FormTextFieldProps<Input, Output> & { unit: Unit }): ReactNode {
  const { unitSymbol } = useDurationFormatter(unit);
  return (
    <FormTextField
      keypad={unit === 'mmss' ? 'clock' : 'decimal'}
      suffix={unit === 'mmss' ? 'mm:ss' : unitSymbol}
      {...fieldProps}
    />
  );
}

type FormStepperFieldProps<Input extends FieldValues, Output> = FieldBinding<Input, Output> &
  Pick<StepperProps, 'label' | 'min' | 'max' | 'increment'> & { hint?: string };

/** A stepper whose whole number can also be typed. */
export function FormStepperField<Input extends FieldValues, Output>({
  control,
  name,
  hint,
  ...stepperProps
}: FormStepperFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <View style={styles.stepperField}>
      <Stepper
        value={Math.round(Number(value)) || 0}
        onChange={(count) => onChange(String(count))}
        {...stepperProps}
      >
        <AppTextInput
          ref={ref}
          label={stepperProps.label}
          preset="figureInput"
          keyboardType="number-pad"
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          style={styles.stepperInput}
        />
      </Stepper>
      <FieldMessage error={fieldState.error?.message} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepperField: { gap: 6 },
  stepperInput: { textAlign: 'center' },
});
