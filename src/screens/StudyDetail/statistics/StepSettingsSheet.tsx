import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { FormTextField } from '@/components/FormFields';
import { FormSheet } from '@/components/FormSheet';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { RevisionProps } from '@/components/study/revisionProps';
import { RATING_PERCENT_RANGE, type Step } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { saveStepSettings } from '@/store/evaluationActions';
import { SPACE } from '@/theme/metrics';
import { useStepSettingsForm } from './useStepSettingsForm';
import { VALUE_CLASS_KEYS } from './valueClasses';

const WORK_TYPES = ['manual', 'machine'] as const;

type StepSettingsSheetProps = RevisionProps & { step: Step; onClose: () => void };

export function StepSettingsSheet({
  study,
  revision,
  step,
  onClose,
}: StepSettingsSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useStepSettingsForm(revision, step);
  const { control } = form;
  const { field: workType } = useController({ control, name: 'workType' });
  const { field: valueClass } = useController({ control, name: 'valueClass' });
  const address = { studyId: study.id, revisionId: revision.id };

  return (
    <FormSheet
      title={step.name}
      form={form}
      onSubmit={(settings) => saveStepSettings(address, step.id, settings)}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('statistics.stepSettings.workType')}
        options={WORK_TYPES.map((value) => ({
          value,
          label: t(`statistics.stepSettings.${value}`),
        }))}
        value={workType.value}
        onChange={(value) => {
          // The rating is hidden for a machine, where an invalid one could not be corrected.
          if (value === 'machine') form.resetField('ratingPercent');
          workType.onChange(value);
        }}
      />
      {workType.value === 'manual' ? (
        <FormTextField
          control={control}
          name="ratingPercent"
          label={t('statistics.standardTime.rating')}
          hint={t('statistics.stepSettings.ratingHint', RATING_PERCENT_RANGE)}
          keypad="decimal"
          suffix="%"
        />
      ) : (
        <AppText preset="caption" color="textMuted">
          {t('statistics.stepSettings.machineHint')}
        </AppText>
      )}
      <View style={styles.frequency}>
        {(['occurrenceCount', 'cycleCount'] as const).map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={`frequency.${name}`}
            label={t(`statistics.stepSettings.${name}`)}
            keypad="integer"
            style={styles.frequencyField}
          />
        ))}
      </View>
      <AppText preset="caption" color="textMuted">
        {t('statistics.stepSettings.frequencyHint')}
      </AppText>
      <SectionLabel label={t('statistics.stepSettings.valueClass')} />
      <View style={styles.chips}>
        {VALUE_CLASS_KEYS.map((key) => (
          <Chip
            key={key}
            label={t(`statistics.valueClasses.${key}`)}
            isSelected={key === valueClass.value}
            onPress={() => valueClass.onChange(key)}
          />
        ))}
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  frequency: { flexDirection: 'row', gap: SPACE.md },
  frequencyField: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: SPACE.md },
});
