import { useState, type ReactNode } from 'react';
import { PromptSheet } from '@/components/PromptSheet';
import { SegmentedControl } from '@/components/SegmentedControl';
import { formatHours } from '@/domain/simulation/formatTimes';
import { MAX_PERIOD_HOURS } from '@/domain/simulation/input';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useLineFormat } from '@/hooks/useLineFormat';

const DAY_HOURS = 24;

type PeriodKind = 'shift' | 'day' | 'custom';

type PeriodPickerProps = {
  periodH: number;
  /** The line's shift less its breaks. */
  shiftH: number;
  onChange: (periodH: number) => void;
};

function getPeriodKind(periodH: number, shiftH: number): PeriodKind {
  if (periodH === DAY_HOURS) return 'day';
  return periodH === shiftH ? 'shift' : 'custom';
}

export function PeriodPicker({ periodH, shiftH, onChange }: PeriodPickerProps): ReactNode {
  const { t, language, formatValue } = useLineFormat();
  const schemas = useFieldSchemas();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const kind = getPeriodKind(periodH, shiftH);
  const customLabel =
    kind === 'custom'
      ? t('simulation.period.customValue', { period: formatHours(periodH, language) })
      : t('simulation.period.custom');
  const options: { value: PeriodKind; label: string }[] = [
    {
      value: 'shift',
      label: t('simulation.period.shift', { period: formatHours(shiftH, language) }),
    },
    { value: 'day', label: formatHours(DAY_HOURS, language) },
    { value: 'custom', label: customLabel },
  ];

  function selectKind(selectedKind: PeriodKind): void {
    if (selectedKind === 'custom') setIsPromptOpen(true);
    else onChange(selectedKind === 'shift' ? shiftH : DAY_HOURS);
  }

  return (
    <>
      <SegmentedControl
        label={t('simulation.period.label')}
        options={shiftH === DAY_HOURS ? options.slice(1) : options}
        value={kind}
        onChange={selectKind}
      />
      {isPromptOpen && (
        <PromptSheet
          title={t('simulation.period.customTitle')}
          label={t('simulation.period.hours')}
          hint={t('simulation.period.hint', { max: MAX_PERIOD_HOURS })}
          keypad="decimal"
          suffix="h"
          initialText={formatValue(periodH)}
          schema={schemas.number({ isPositive: true, max: MAX_PERIOD_HOURS })}
          submitLabel={t('simulation.period.apply')}
          onSubmit={onChange}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}
