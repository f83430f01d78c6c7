import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RecordedTimeRow } from '@/domain/recorder/recordedTimes';
import type { Unit } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import { AppText } from './AppText';
import { Duration } from './Duration';
import { Icon } from './Icon';

export function RecordedTime({ row, unit }: { row: RecordedTimeRow; unit: Unit }): ReactNode {
  const { t } = useTranslation();
  const { kind, durationMs } = row.entry;
  const color = kind === 'special' ? 'warning' : 'textPrimary';
  return (
    <View accessible style={styles.row}>
      <View style={styles.cycle}>
        {kind === 'special' ? (
          <Icon name="pause" size={13} color="warning" />
        ) : (
          <AppText preset="figureSmall" color="textMuted">
            {row.cycleNumber}
          </AppText>
        )}
      </View>
      <AppText color={color} numberOfLines={1} style={styles.name}>
        {kind === 'special' ? t('recorder.interruption') : row.stepName}
      </AppText>
      {kind === 'skipped' ? (
        <AppText preset="caption" color="textMuted">
          {t('recorder.skipped')}
        </AppText>
      ) : (
        <Duration durationMs={durationMs} unit={unit} showsUnit={false} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 36,
    paddingHorizontal: SPACE.lg,
  },
  cycle: { minWidth: SPACE.xl },
  name: { flex: 1 },
});
