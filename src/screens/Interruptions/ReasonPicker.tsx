import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { SectionLabel } from '@/components/SectionLabel';
import type { TimeEntry } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';

type Reason = NonNullable<TimeEntry['reason']>;

export const REASON_ICONS: Record<Reason, IconName> = {
  material: 'package',
  breakdown: 'tool',
  waiting: 'clock',
  conversation: 'users',
  other: 'edit-3',
};

const REASONS = Object.keys(REASON_ICONS) as Reason[];

type ReasonPickerProps = { value?: Reason; onChange: (reason: Reason | undefined) => void };

/** Pressing the selected reason clears it. */
export function ReasonPicker({ value, onChange }: ReasonPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel label={t('times.interruptions.reason')} />
      <View style={styles.reasons}>
        {REASONS.map((reason) => (
          <Chip
            key={reason}
            label={t(`times.interruptions.reasons.${reason}`)}
            icon={REASON_ICONS[reason]}
            isSelected={reason === value}
            onPress={() => onChange(reason === value ? undefined : reason)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
