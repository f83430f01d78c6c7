import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import type { TimeEntry, Unit } from '@/domain/study/schema';
import { useDurationFormatter } from '@/hooks/useDurationFormatter';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import { Button } from '../Button';
import { confirmDiscard } from '../confirmation';
import { FormDurationField, FormTextField } from '../FormFields';
import { ListRow } from '../ListRow';
import type { MenuItem } from '../MenuSheet';
import { Sheet } from '../Sheet';
import { useSaveAndClose } from '../useSaveAndClose';

export type TimeFormValues = Pick<TimeEntry, 'durationMs' | 'note'>;

/** `onPress` resolves to whether the sheet closes. */
export type TimeAction = Pick<MenuItem, 'label' | 'icon' | 'description' | 'isDestructive'> & {
  onPress: () => Promise<boolean>;
};

type TimeFormSheetProps = {
  title: string;
  unit: Unit;
  /** The time to change. Without it, the form takes a new one. */
  entry?: TimeEntry;
  /** Shown above the fields. */
  children?: ReactNode;
  noteLabel?: string;
  focusesTime?: boolean;
  hasOtherChanges?: boolean;
  actions: readonly TimeAction[];
  onSave: (values: TimeFormValues) => void;
  onClose: () => void;
};

export function TimeFormSheet({
  title,
  unit,
  entry,
  children,
  noteLabel,
  focusesTime,
  hasOtherChanges = false,
  actions,
  onSave,
  onClose,
}: TimeFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatValue, formatWithUnit } = useDurationFormatter(unit);
  const fields = useFieldSchemas();
  const measuredMs = entry?.measuredDurationMs;

  const isStoredAsZero = entry !== undefined && formatValue(entry.durationMs) === formatValue(0);
  const durationSchema = fields.duration(unit, { isPositive: !isStoredAsZero });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ durationMs: durationSchema, note: fields.optionalText() })),
    defaultValues: {
      durationMs: entry ? formatValue(entry.durationMs) : '',
      note: entry?.note ?? '',
    },
  });
  const saveAndClose = useSaveAndClose(onClose);
  const submitForm = handleSubmit(({ durationMs, note }) => {
    // The field shows a rounded figure, so the figure of a stored duration stands for its exact value.
    const exactMs = [entry?.durationMs, measuredMs].find(
      (storedMs) =>
        storedMs !== undefined &&
        durationSchema.safeParse(formatValue(storedMs)).data === durationMs,
    );
    return saveAndClose(() => onSave({ durationMs: exactMs ?? durationMs, note }));
  });
  const hasUnsavedChanges = formState.isDirty || hasOtherChanges;

  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedChanges={hasUnsavedChanges}
      footer={<Button label={t('common.save')} onPress={() => submitForm()} />}
    >
      {children}
      <FormDurationField
        control={control}
        name="durationMs"
        label={t('times.sheet.time')}
        hint={
          measuredMs === undefined
            ? undefined
            : t('times.sheet.measured', { duration: formatWithUnit(measuredMs) })
        }
        unit={unit}
        autoFocus={focusesTime}
        onSubmitEditing={() => submitForm()}
      />
      <FormTextField
        control={control}
        name="note"
        label={noteLabel ?? t('times.sheet.note')}
        placeholder={t('times.sheet.notePlaceholder')}
      />
      <View style={styles.actions}>
        {actions.map(({ label, icon, description, isDestructive, onPress }, index) => (
          <ListRow
            key={index}
            title={label}
            accessibilityLabel={label}
            subtitle={description}
            icon={icon}
            color={isDestructive ? 'danger' : undefined}
            onPress={async () => {
              if (hasUnsavedChanges && !(await confirmDiscard(t))) return;
              if (await onPress()) onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { marginHorizontal: -SPACE.lg } });
