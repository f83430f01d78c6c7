import { useState, type ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { OptionSheet } from '@/components/OptionSheet';
import { runAction } from '@/components/runAction';
import { UNIT_SYMBOLS, UNITS } from '@/domain/numbers/units';
import type { Study } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { saveStudyFields } from '@/store/evaluationActions';

export function UnitPicker({ study }: { study: Study }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const symbol = UNIT_SYMBOLS[study.unit];
  return (
    <>
      <Chip
        label={symbol}
        accessibilityLabel={t('studyDetail.result.chooseUnit', { unit: symbol })}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('studyDetail.result.unit')}
          options={UNITS.map((value) => ({ value, label: t(`common.units.${value}`) }))}
          value={study.unit}
          onChange={(unit) => runAction(() => saveStudyFields(study.id, { unit }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
