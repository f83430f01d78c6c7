import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Duration } from '@/components/Duration';
import { Icon } from '@/components/Icon';
import { RowGroup } from '@/components/RowGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { listRecordedTimes, type RecordedTimeRow } from '@/domain/recorder/recordedTimes';
import type { Accuracy } from '@/domain/statistics/calculateAccuracy';
import type { Revision, Unit } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { describeAccuracy } from '@/locales/describeAccuracy';
import { SPACING } from '@/theme/metrics';

const ROW_COUNT = 5;

function TimeRow({ row, unit }: { row: RecordedTimeRow; unit: Unit }): ReactNode {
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

type LastTimesProps = { revision: Revision; unit: Unit; accuracy: Accuracy | null };

export const LastTimes = memo(function LastTimes({
  revision,
  unit,
  accuracy,
}: LastTimesProps): ReactNode {
  const { t, language } = useTranslation();
  const rows = listRecordedTimes(revision, ROW_COUNT);
  return (
    <>
      <SectionLabel
        label={t('recorder.lastTimes')}
        trailing={accuracy && describeAccuracy(accuracy, language)}
      />
      {rows.length === 0 ? (
        <AppText preset="caption" color="textMuted">
          {t('recorder.noTimes')}
        </AppText>
      ) : (
        <RowGroup>
          {rows.map((row) => (
            <TimeRow key={row.entry.id} row={row} unit={unit} />
          ))}
        </RowGroup>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 36,
    paddingHorizontal: SPACING.lg,
  },
  cycle: { minWidth: SPACING.xl },
  name: { flex: 1 },
});
