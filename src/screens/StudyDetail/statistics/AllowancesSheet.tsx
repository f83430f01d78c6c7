import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormStepperField, FormTextField } from '@/components/FormFields';
import { FormSheet } from '@/components/FormSheet';
import type { RevisionProps } from '@/components/study/revisionProps';
import { formatTrimmedNumber } from '@/domain/numbers/formatNumber';
import { ALLOWANCE_PERCENT_RANGE, COUNT_RANGE } from '@/domain/study/schema';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useTranslation } from '@/hooks/useTranslation';
import { saveAllowances } from '@/store/evaluationActions';

type AllowancesSheetProps = RevisionProps & { onClose: () => void };

export function AllowancesSheet({ study, revision, onClose }: AllowancesSheetProps): ReactNode {
  const { t, language } = useTranslation();
  const fieldSchemas = useFieldSchemas();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        allowancePercent: fieldSchemas.number(ALLOWANCE_PERCENT_RANGE),
        recoveryPercent: fieldSchemas.number(ALLOWANCE_PERCENT_RANGE),
        partsPerCycle: fieldSchemas.integer(COUNT_RANGE),
      }),
    ),
    defaultValues: {
      allowancePercent: formatTrimmedNumber(revision.allowancePercent, 6, language),
      recoveryPercent: formatTrimmedNumber(revision.recoveryPercent, 6, language),
      partsPerCycle: String(revision.partsPerCycle),
    },
  });
  return (
    <FormSheet
      title={t('statistics.standardTime.allowancesTitle', { number: revision.number })}
      form={form}
      onSubmit={(values) => saveAllowances({ studyId: study.id, revisionId: revision.id }, values)}
      onClose={onClose}
    >
      {(['allowance', 'recovery'] as const).map((name) => (
        <FormTextField
          key={name}
          control={form.control}
          name={`${name}Percent`}
          label={t(`statistics.standardTime.${name}`)}
          hint={t(`statistics.standardTime.${name}Hint`)}
          keypad="decimal"
          suffix="%"
        />
      ))}
      <FormStepperField
        control={form.control}
        name="partsPerCycle"
        label={t('statistics.standardTime.partsPerCycle')}
        {...COUNT_RANGE}
      />
    </FormSheet>
  );
}
