import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { StopwatchIllustration } from '@/components/StopwatchIllustration';
import { useTranslation } from '@/hooks/useTranslation';
import { getServices } from '@/store/services';
import { SPACE } from '@/theme/metrics';

export function AboutHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <StopwatchIllustration />
        <AppText preset="featured">{t('common.appName')}</AppText>
        <AppText preset="figureSmall" color="textMuted">
          {t('about.version', { version: getServices().device.getAppVersion() })}
        </AppText>
      </View>
      <RowGroup>
        <ListRow icon="smartphone" title={t('about.localTitle')} subtitle={t('about.local')} />
        <ListRow icon="eye-off" title={t('about.privateTitle')} subtitle={t('about.private')} />
      </RowGroup>
      <SectionLabel label={t('about.licences')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, marginBottom: SPACE.md },
  identity: { alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.lg },
});
