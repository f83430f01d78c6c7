import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/FieldMessage';
import { FormTextField } from '@/components/FormFields';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import type { LineElement, PlannedStop } from '@/domain/line/schema';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useLineFormat } from '@/hooks/useLineFormat';
import { createRecordContext } from '@/store/services';
import { SPACE } from '@/theme/metrics';
import {
  createStopFormSchema,
  getStopFormValues,
  type StopFields,
  type StopFormValues,
} from './stopForm';

const KINDS = ['plannedStop', 'specialCycle'] as const;
const INTERVAL_UNITS = ['parts', 'hours', 'minutes'] as const;
const DURATION_UNITS = ['s', 'min'] as const;

type StopSheetProps = {
  /** Absent for a new stop. */
  stop?: PlannedStop;
  elementType: LineElement['type'];
  onSubmit: (stop: PlannedStop) => void;
  onClose: () => void;
};

export function StopSheet({ stop, elementType, onSubmit, onClose }: StopSheetProps): ReactNode {
  const format = useLineFormat();
  const { t } = format;
  const schemas = useFieldSchemas();
  const { control, handleSubmit, formState, setValue } = useForm<
    StopFormValues,
    unknown,
    StopFields
  >({
    resolver: (values, ...resolverArguments) =>
      zodResolver(createStopFormSchema(values, schemas))(values, ...resolverArguments),
    defaultValues: getStopFormValues(stop, format),
  });
  const [kind, intervalUnit, durationUnit] = useWatch({
    control,
    name: ['kind', 'intervalUnit', 'durationUnit'],
  });
  const isPerMachine = elementType === 'station' && intervalUnit !== 'parts';
  const intervalSuffixes = { parts: t('lines.settings.parts'), hours: 'h', minutes: 'min' };

  const submitForm = handleSubmit((fields) => {
    onSubmit({ ...fields, id: stop?.id ?? createRecordContext().createId() });
    onClose();
  });

  return (
    <Sheet
      title={t(`lines.stop.kinds.${kind}`)}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={t('common.done')} onPress={() => submitForm()} />}
    >
      <SegmentedControl
        label={t('lines.stop.kind')}
        options={KINDS.map((value) => ({ value, label: t(`lines.stop.kinds.${value}`) }))}
        value={kind}
        onChange={(value) => setValue('kind', value, { shouldDirty: true })}
      />
      <View style={styles.group}>
        <SectionLabel label={t('lines.stop.interval')} />
        <SegmentedControl
          label={t('lines.stop.intervalUnit')}
          options={INTERVAL_UNITS.map((value) => ({
            value,
            label: t(`lines.stop.intervalUnits.${value}`),
          }))}
          value={intervalUnit}
          onChange={(value) => setValue('intervalUnit', value, { shouldDirty: true })}
        />
        <FormTextField
          control={control}
          name="interval"
          label={t('lines.stop.interval')}
          isLabelHidden
          keypad={intervalUnit === 'parts' ? 'integer' : 'decimal'}
          suffix={intervalSuffixes[intervalUnit]}
        />
      </View>
      <View style={styles.group}>
        <SectionLabel
          label={t(isPerMachine ? 'lines.stop.durationPerMachine' : 'lines.stop.duration')}
        />
        <View style={styles.row}>
          <FormTextField
            control={control}
            name="duration"
            label={t('lines.stop.duration')}
            isLabelHidden
            keypad="decimal"
            style={styles.duration}
          />
          <SegmentedControl
            label={t('lines.stop.durationUnit')}
            options={DURATION_UNITS.map((value) => ({ value, label: value }))}
            value={durationUnit}
            onChange={(value) => setValue('durationUnit', value, { shouldDirty: true })}
            style={styles.durationUnit}
          />
        </View>
        {isPerMachine && <FieldMessage hint={t('lines.stop.perMachineHint')} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  duration: { flex: 1 },
  durationUnit: { width: 116, marginTop: 2 },
});
