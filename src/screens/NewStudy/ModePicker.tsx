import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MODE_ICONS } from '@/components/modeIcons';
import { OptionRow } from '@/components/OptionRow';
import { SectionLabel } from '@/components/SectionLabel';
import type { StudyMode } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';

const MODES: readonly StudyMode[] = ['time', 'simple', 'steptimer', 'video'];

type ModePickerProps = { value: StudyMode; onChange: (mode: StudyMode) => void };

export function ModePicker({ value, onChange }: ModePickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('studies.form.mode')} style={styles.options}>
      <SectionLabel label={t('studies.form.mode')} />
      {MODES.map((mode) => (
        <OptionRow
          key={mode}
          title={t(`common.modes.${mode}`)}
          description={t(`studies.form.modeDescriptions.${mode}`)}
          icon={MODE_ICONS[mode]}
          isSelected={mode === value}
          onPress={() => onChange(mode)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACE.sm } });
