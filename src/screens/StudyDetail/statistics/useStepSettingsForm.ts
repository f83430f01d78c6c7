import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { formatTrimmedNumber } from '@/domain/numbers/formatNumber';
import type { ValueClassKey } from '@/domain/study/analysis/standardTime';
import { isFrequencyAllowed } from '@/domain/study/frequencies';
import { COUNT_RANGE, RATING_PERCENT_RANGE, type Revision, type Step } from '@/domain/study/schema';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useTranslation } from '@/hooks/useTranslation';
import type { StepSettings } from '@/store/evaluationActions';
import { VALUE_CLASS_KEYS } from './valueClasses';

type StepSettingsInput = {
  workType: 'manual' | 'machine';
  ratingPercent: string;
  frequency: { occurrenceCount: string; cycleCount: string };
  valueClass: ValueClassKey;
};

export function useStepSettingsForm(
  revision: Revision,
  step: Step,
): UseFormReturn<StepSettingsInput, unknown, StepSettings> {
  const { t, language } = useTranslation();
  const fieldSchemas = useFieldSchemas();
  const countSchema = fieldSchemas.integer({ isPositive: true, max: COUNT_RANGE.max });
  const schema = z
    .object({
      workType: z.enum(['manual', 'machine']),
      ratingPercent: fieldSchemas.number(RATING_PERCENT_RANGE),
      frequency: z
        .object({ occurrenceCount: countSchema, cycleCount: countSchema })
        .refine((frequency) => isFrequencyAllowed(revision, { ...step, frequency }), {
          path: ['cycleCount'],
          error: t('statistics.stepSettings.lastRegularStep'),
        }),
      valueClass: z.enum(VALUE_CLASS_KEYS),
    })
    .transform(({ workType, valueClass, ...fields }): StepSettings => ({
      ...fields,
      isMachine: workType === 'machine',
      valueClass: valueClass === 'unclassified' ? undefined : valueClass,
    }));
  return useForm<StepSettingsInput, unknown, StepSettings>({
    resolver: zodResolver(schema),
    defaultValues: {
      workType: step.isMachine ? 'machine' : 'manual',
      ratingPercent: formatTrimmedNumber(step.ratingPercent, 6, language),
      frequency: {
        occurrenceCount: String(step.frequency.occurrenceCount),
        cycleCount: String(step.frequency.cycleCount),
      },
      valueClass: step.valueClass ?? 'unclassified',
    },
  });
}
