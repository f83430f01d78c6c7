import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormDurationField, FormStepperField } from '@/components/FormFields';
import { LINE_RANGES } from '@/domain/line/ranges';
import { useLineFormat } from '@/hooks/useLineFormat';
import { SPACE } from '@/theme/metrics';
import type { ElementFormControl } from './elementForm';

const HANDLING_FIELDS = [
  { name: 'handlingInS', labelKey: 'lines.element.handlingIn' },
  { name: 'handlingOutS', labelKey: 'lines.element.handlingOut' },
] as const;

type BufferFieldsProps = { control: ElementFormControl; isDirectTransfer: boolean };

export function BufferFields({ control, isDirectTransfer }: BufferFieldsProps): ReactNode {
  const { t, unit } = useLineFormat();
  return (
    <>
      <FormStepperField
        control={control}
        name="capacity"
        label={t('lines.element.capacity')}
        hint={isDirectTransfer ? t('lines.element.directTransferHint') : undefined}
        {...LINE_RANGES.capacity}
      />
      <View style={styles.row}>
        {HANDLING_FIELDS.map(({ name, labelKey }) => (
          <FormDurationField
            key={name}
            control={control}
            name={name}
            unit={unit}
            label={t(labelKey)}
            placeholder="0"
            isDisabled={isDirectTransfer}
            style={styles.column}
          />
        ))}
      </View>
    </>
  );
}

export function ConveyorFields({ control }: { control: ElementFormControl }): ReactNode {
  const { t, unit } = useLineFormat();
  return (
    <>
      <FormStepperField
        control={control}
        name="places"
        label={t('lines.element.places')}
        {...LINE_RANGES.places}
      />
      <FormDurationField
        control={control}
        name="transportS"
        unit={unit}
        label={t('lines.element.transport')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md },
  column: { flex: 1 },
});
