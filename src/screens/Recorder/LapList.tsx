import { memo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { Duration } from '@/components/Duration';
import { FigureStrip } from '@/components/FigureStrip';
import { listContentStyles } from '@/components/Screen';
import { formatDuration } from '@/domain/numbers/formatDuration';
import { formatPercentFigure } from '@/domain/numbers/formatNumber';
import { listRecordedTimes, type RecordedTimeRow } from '@/domain/recorder/recordedTimes';
import type { RevisionAnalysis } from '@/domain/study/analyzeRevision';
import type { Revision, TimeEntry, Unit } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';

const MARKS = {
  fastest: { labelKey: 'recorder.fastest', color: 'success' },
  slowest: { labelKey: 'recorder.slowest', color: 'danger' },
} as const;

type LapStatistics = RevisionAnalysis['cycleStatistics'];

function getMark(
  { kind, durationMs }: TimeEntry,
  statistics: LapStatistics,
): keyof typeof MARKS | undefined {
  if (kind !== 'lap' || !statistics || statistics.minMs === statistics.maxMs) return undefined;
  if (durationMs === statistics.minMs) return 'fastest';
  return durationMs === statistics.maxMs ? 'slowest' : undefined;
}

type LapRowProps = { row: RecordedTimeRow; statistics: LapStatistics; unit: Unit };

function LapRow({ row: { entry, cycleNumber }, statistics, unit }: LapRowProps): ReactNode {
  const { t } = useTranslation();
  const markName = getMark(entry, statistics);
  const mark = markName && MARKS[markName];
  const isSpecial = entry.kind === 'special';
  const color = isSpecial ? 'warning' : (mark?.color ?? 'textPrimary');
  return (
    <View accessible testID="lap-row" style={styles.row}>
      <View style={styles.labels}>
        <AppText color={isSpecial ? color : 'textSecondary'} numberOfLines={1}>
          {isSpecial ? t('recorder.interruption') : t('times.lap.name', { number: cycleNumber })}
        </AppText>
        {mark && (
          <AppText preset="caption" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {t(mark.labelKey)}
          </AppText>
        )}
      </View>
      <Duration durationMs={entry.durationMs} unit={unit} showsUnit={false} color={color} />
      <Duration
        durationMs={entry.endMs ?? null}
        unit={unit}
        showsUnit={false}
        preset="figureSmall"
        color="textMuted"
        align="right"
        style={styles.cumulative}
      />
    </View>
  );
}

type LapListProps = { revision: Revision; analysis: RevisionAnalysis; unit: Unit };

/** The live figures, then every lap with its cumulative time, newest first. */
export const LapList = memo(function LapList({
  revision,
  analysis,
  unit,
}: LapListProps): ReactNode {
  const { t, language } = useTranslation();
  const rows = listRecordedTimes(revision);
  const { cycleStatistics: statistics, cycleAccuracy: accuracy } = analysis;
  const figures = [
    {
      label: t('common.methods.mean'),
      value: statistics && formatDuration(statistics.meanMs, unit, language),
    },
    {
      label: t('common.methods.median'),
      value: statistics && formatDuration(statistics.medianMs, unit, language),
    },
    {
      label: t('recorder.accuracy'),
      value: accuracy && `±${formatPercentFigure(accuracy.epsilonRatio, language)}`,
      unit: '%',
    },
  ];
  return (
    <FlatList
      data={rows}
      keyExtractor={({ entry }) => entry.id}
      contentContainerStyle={listContentStyles.regular}
      windowSize={5}
      ListHeaderComponent={<FigureStrip figures={figures} />}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <AppText preset="caption" color="textMuted" align="center">
          {t('recorder.noLaps')}
        </AppText>
      }
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === rows.length - 1}>
          <LapRow row={item} statistics={statistics} unit={unit} />
        </CardRow>
      )}
    />
  );
});

const styles = StyleSheet.create({
  header: { marginBottom: SPACE.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 42,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
  },
  cumulative: { minWidth: 72 },
});
