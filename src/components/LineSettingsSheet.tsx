import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import type { LineSettings } from '@/domain/line/lineEdits';
import { LINE_RANGES } from '@/domain/line/ranges';
import { lineSchema } from '@/domain/line/schema';
import { hasWorkingTime } from '@/domain/line/workingTime';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useLineFormat } from '@/hooks/useLineFormat';
import { SPACE } from '@/theme/metrics';
import { Button } from './Button';
import { FieldMessage } from './FieldMessage';
import { FormTextField } from './FormFields';
import { runAction } from './runAction';
import { SegmentedControl } from './SegmentedControl';
import { Sheet } from './Sheet';

type LineSettingsSheetProps = {
  title: string;
  submitLabel: string;
  settings: LineSettings;
  focusedField?: 'name' | 'demandPerShift';
  /** Runs inside `runAction`. The sheet closes unless it throws. */
  onSubmit: (settings: LineSettings) => void;
  onClose: () => void;
};

export function LineSettingsSheet({
  title,
  submitLabel,
  settings,
  focusedField,
  onSubmit,
  onClose,
}: LineSettingsSheetProps): ReactNode {
  const { t, formatValue } = useLineFormat();
  const schemas = useFieldSchemas();
  const formSchema = z
    .object({
      name: schemas.name(),
      shiftHours: schemas.number(LINE_RANGES.shiftHours),
      breakMinutes: schemas
        .optional(schemas.number(LINE_RANGES.breakMinutes))
        .transform((minutes) => minutes ?? 0),
      demandPerShift: schemas.optional(schemas.integer(LINE_RANGES.demandPerShift)),
      timeBasis: lineSchema.shape.timeBasis,
    })
    .refine(hasWorkingTime, { path: ['breakMinutes'], error: t('lines.settings.breaksTooLong') });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: settings.name,
      shiftHours: formatValue(settings.shiftHours),
      breakMinutes: settings.breakMinutes > 0 ? formatValue(settings.breakMinutes) : '',
      demandPerShift: settings.demandPerShift?.toString() ?? '',
      timeBasis: settings.timeBasis,
    },
  });
  const { value: timeBasis, onChange: setTimeBasis } = useController({
    control,
    name: 'timeBasis',
  }).field;
  const submitForm = handleSubmit(async (values) => {
    if (await runAction(() => onSubmit(values))) onClose();
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={submitLabel} onPress={() => submitForm()} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('lines.settings.namePlaceholder')}
        autoFocus={focusedField === 'name'}
      />
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="shiftHours"
          label={t('lines.settings.shift')}
          keypad="decimal"
          suffix="h"
          style={styles.column}
        />
        <FormTextField
          control={control}
          name="breakMinutes"
          label={t('lines.settings.breaks')}
          placeholder="0"
          keypad="decimal"
          suffix="min"
          style={styles.column}
        />
      </View>
      <FormTextField
        control={control}
        name="demandPerShift"
        label={t('lines.settings.demand')}
        hint={t('lines.settings.demandHint')}
        keypad="integer"
        suffix={t('lines.settings.parts')}
        autoFocus={focusedField === 'demandPerShift'}
      />
      <View style={styles.timeBasis}>
        <SegmentedControl
          label={t('lines.settings.timeBasis')}
          options={lineSchema.shape.timeBasis.options.map((value) => ({
            value,
            label: t(`lines.timeBases.${value}`),
          }))}
          value={timeBasis}
          onChange={setTimeBasis}
        />
        <FieldMessage hint={t(`lines.settings.timeBasisHints.${timeBasis}`)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md },
  column: { flex: 1 },
  timeBasis: { gap: SPACE.sm },
});
