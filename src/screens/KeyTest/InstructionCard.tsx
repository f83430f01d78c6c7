import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { KeyCheckName } from '@/domain/recorder/keyTest';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import { PhoneDrawing } from './PhoneDrawing';

type InstructionCardProps = {
  checkName: KeyCheckName;
  checkNumber: number;
  checkCount: number;
  isKeyDown: boolean;
};

export function InstructionCard({
  checkName,
  checkNumber,
  checkCount,
  isKeyDown,
}: InstructionCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card variant="accent" style={styles.card}>
      <View aria-live="polite" style={styles.text}>
        <AppText preset="label" color="textSecondary">
          {t('keyTest.progress', { number: checkNumber, total: checkCount })}
        </AppText>
        <AppText role="heading" preset="title">
          {t(`keyTest.checks.${checkName}.instruction`)}
        </AppText>
        <AppText color="textSecondary">{t(`keyTest.checks.${checkName}.detail`)}</AppText>
      </View>
      <PhoneDrawing
        requestedKey={checkName === 'volumeDown' ? 'volumeDown' : 'volumeUp'}
        isScreenOff={checkName === 'screenOffPress' || checkName === 'screenOffHold'}
        isKeyDown={isKeyDown}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flex: 1, gap: SPACE.xs },
});
