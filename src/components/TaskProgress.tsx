import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { Figure } from './Figure';
import { ProgressBar } from './ProgressBar';

type TaskProgressProps = { label: string; ratio: number; onCancel?: () => void };

export function TaskProgress({ label, ratio, onCancel }: TaskProgressProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.block}>
      <View style={styles.heading}>
        <AppText preset="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        <Figure value={String(Math.floor(ratio * 100))} unit="%" />
      </View>
      <ProgressBar label={label} ratio={ratio} />
      {onCancel && <Button label={t('common.cancel')} variant="outline" onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  label: { flex: 1 },
});
