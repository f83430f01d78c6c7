import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/FieldMessage';
import { FormTextField } from '@/components/FormFields';
import { ListRow } from '@/components/ListRow';
import { OptionSheet } from '@/components/OptionSheet';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import type { Station } from '@/domain/line/schema';
import { formatHours } from '@/domain/simulation/formatTimes';
import { MAX_PERIOD_HOURS } from '@/domain/simulation/input';
import type { Failure } from '@/domain/simulation/schema';
import { startsWithinPeriod } from '@/domain/simulation/simRun';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useLineFormat } from '@/hooks/useLineFormat';
import { SPACE } from '@/theme/metrics';

type FailureSheetProps = {
  failure: Failure;
  isNew: boolean;
  stations: readonly Station[];
  periodH: number;
  onSubmit: (failure: Failure) => void;
  onClose: () => void;
};

export function FailureSheet({
  failure,
  isNew,
  stations,
  periodH,
  onSubmit,
  onClose,
}: FailureSheetProps): ReactNode {
  const { t, language, formatValue } = useLineFormat();
  const schemas = useFieldSchemas();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const formSchema = z.object({
    elementId: z.string(),
    startH: schemas
      .number()
      .refine(
        (startH) => startsWithinPeriod(startH, periodH),
        t('simulation.failure.startsTooLate', { period: formatHours(periodH, language) }),
      ),
    durationMin: schemas.number({ isPositive: true, max: MAX_PERIOD_HOURS * 60 }),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      elementId: failure.elementId,
      startH: formatValue(failure.startH),
      durationMin: formatValue(failure.durationMin),
    },
  });
  const { field: stationField } = useController({ control, name: 'elementId' });
  const stationOptions = stations.map(({ id, name }, stationIndex) => ({
    value: id,
    label: name,
    description: t('lines.stationNumber', { number: stationIndex + 1 }),
  }));
  const station =
    stationOptions.find(({ value }) => value === stationField.value) ?? stationOptions[0];
  const submitForm = handleSubmit((values) => {
    onSubmit(values);
    onClose();
  });

  return (
    <>
      <Sheet
        title={t(isNew ? 'simulation.failure.add' : 'simulation.failure.edit')}
        hasUnsavedChanges={formState.isDirty}
        onClose={onClose}
        footer={
          <Button
            label={t(isNew ? 'simulation.failure.addToRun' : 'common.save')}
            onPress={() => submitForm()}
          />
        }
      >
        <RowGroup>
          <ListRow
            icon="zap"
            title={station.label}
            subtitle={station.description}
            accessibilityLabel={t('simulation.failure.stationChoice', { name: station.label })}
            hasChevron
            onPress={() => setIsPickerOpen(true)}
          />
        </RowGroup>
        <View style={styles.fields}>
          <FormTextField
            control={control}
            name="startH"
            label={t('simulation.failure.start')}
            keypad="decimal"
            suffix="h"
            style={styles.field}
          />
          <FormTextField
            control={control}
            name="durationMin"
            label={t('simulation.failure.duration')}
            keypad="decimal"
            suffix="min"
            style={styles.field}
          />
        </View>
        <FieldMessage hint={t('simulation.failure.hint')} />
      </Sheet>
      {isPickerOpen && (
        <OptionSheet
          title={t('simulation.failure.station')}
          options={stationOptions}
          value={stationField.value}
          onChange={stationField.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACE.md },
  field: { flex: 1 },
});
