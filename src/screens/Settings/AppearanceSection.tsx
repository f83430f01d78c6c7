import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { settingsSchema } from '@/domain/settings';
import { useTranslation } from '@/hooks/useTranslation';
import { useDatabase } from '@/store/databaseStore';
import { updateSettings } from '@/store/settingsActions';
import { SPACE } from '@/theme/metrics';

/** Each language is named in itself, so that it can be found from the other one. */
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'de', label: 'Deutsch' },
] as const;

export function AppearanceSection(): ReactNode {
  const { t, language } = useTranslation();
  const theme = useDatabase((database) => database.settings.theme);
  return (
    <>
      <SectionLabel label={t('settings.appearance')} />
      <Card style={styles.card}>
        <AppText preset="bodyStrong">{t('settings.language')}</AppText>
        <SegmentedControl
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(value) => updateSettings({ language: value })}
        />
        <AppText preset="bodyStrong">{t('settings.theme')}</AppText>
        <SegmentedControl
          label={t('settings.theme')}
          options={settingsSchema.shape.theme.options.map((value) => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={theme}
          onChange={(value) => updateSettings({ theme: value })}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm } });
