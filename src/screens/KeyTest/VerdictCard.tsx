import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { TONES, type Tone } from '@/components/Notice';
import type { KeyTestVerdict } from '@/domain/recorder/keyTest';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';

const TONE_BY_VERDICT: Record<KeyTestVerdict, Tone> = {
  complete: 'success',
  noScreenOffHold: 'info',
  screenOnOnly: 'info',
  unreliable: 'warning',
};

export function VerdictCard({ verdict }: { verdict: KeyTestVerdict }): ReactNode {
  const { t } = useTranslation();
  const { icon, color } = TONES[TONE_BY_VERDICT[verdict]];
  return (
    <Card variant="highlighted" aria-live="polite" style={styles.card}>
      <View style={styles.labelRow}>
        <Icon name={icon} size={16} color={color} />
        <AppText preset="label" color={color}>
          {t('keyTest.resultLabel')}
        </AppText>
      </View>
      <AppText role="heading" preset="title">
        {t(`keyTest.verdicts.${verdict}.title`)}
      </AppText>
      <AppText color="textSecondary">{t(`keyTest.verdicts.${verdict}.advice`)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
