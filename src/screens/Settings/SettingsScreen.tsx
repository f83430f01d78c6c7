import type { ReactNode } from 'react';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { ACCURACY_TARGET_PERCENT_RANGE, IQR_FACTOR_RANGE } from '@/domain/settings';
import { useTranslation } from '@/hooks/useTranslation';
import { AboutSection } from './AboutSection';
import { AppearanceSection } from './AppearanceSection';
import { BackupSection } from './backup/BackupSection';
import { KeyTestSection } from './KeyTestSection';
import { NumberSettingRow } from './NumberSettingRow';
import { SampleSection } from './SampleSection';
import { StudyDefaultsSection } from './StudyDefaultsSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.settings')} backButton="none">
      <BackupSection />
      <AppearanceSection />
      <KeyTestSection />
      <StudyDefaultsSection />
      <SectionLabel label={t('settings.allStudies')} />
      <RowGroup>
        <NumberSettingRow
          settingName="iqrFactor"
          range={IQR_FACTOR_RANGE}
          icon="filter"
          title={t('settings.iqrFactor')}
          summary={t('settings.iqrFactorSummary')}
          hint={t('settings.iqrFactorHint')}
        />
        <NumberSettingRow
          settingName="accuracyTargetPercent"
          range={ACCURACY_TARGET_PERCENT_RANGE}
          icon="target"
          title={t('settings.accuracyTarget')}
          summary={t('settings.accuracyTargetSummary')}
          hint={t('settings.accuracyTargetHint')}
          unit="%"
        />
      </RowGroup>
      <SampleSection />
      <AboutSection />
    </Screen>
  );
}
