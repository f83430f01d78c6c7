import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { Duration } from '@/components/Duration';
import { Icon } from '@/components/Icon';
import { calculateStatistics } from '@/domain/statistics/calculateStatistics';
import type { CycleTimes } from '@/domain/study/analysis/collectTimes';
import type { RevisionAnalysis } from '@/domain/study/analyzeRevision';
import { getCycleBreakdown } from '@/domain/study/cycleBreakdown';
import type { Unit } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { useDatabase } from '@/store/databaseStore';
import { getSeriesColor } from '@/theme/colors';
import { SIZE, SPACE } from '@/theme/metrics';
import { createStylesHook, useTheme } from '@/theme/useTheme';
import { FigureGrid } from './FigureGrid';
import { SegmentBar } from './SegmentBar';

type CycleRowProps = {
  cycleTimes: CycleTimes;
  analysis: RevisionAnalysis;
  unit: Unit;
  isFirst: boolean;
  isLast: boolean;
};

/** A cycle's sum and its steps as a bar. Expanding it shows the figures over its step times. */
export function CycleRow({ cycleTimes, analysis, unit, ...position }: CycleRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const iqrFactor = useDatabase((database) => database.settings.iqrFactor);
  const [isExpanded, setIsExpanded] = useState(false);
  const { cycle, sumMs, isComplete } = cycleTimes;
  const segments = getCycleBreakdown(cycleTimes, analysis.steps).map((time) => ({
    value: time.durationMs,
    color: getSeriesColor(colors, time.stepIndex),
  }));
  const valuesMs = segments.map(({ value }) => value);
  const statistics = isExpanded ? calculateStatistics(valuesMs, iqrFactor) : null;

  return (
    <CardRow {...position}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <View style={styles.titleRow}>
          <AppText preset="captionStrong" style={styles.title}>
            {t('times.cycle.name', { number: cycle.index + 1 })}
            {!isComplete && (
              <AppText preset="caption" color="textMuted">
                {` · ${t('statistics.cycles.incomplete')}`}
              </AppText>
            )}
          </AppText>
          <Duration
            durationMs={sumMs}
            unit={unit}
            color={isComplete ? 'textPrimary' : 'textMuted'}
          />
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textMuted" />
        </View>
        <SegmentBar segments={segments} maxValue={analysis.maxCycleSumMs} height={8} />
      </Pressable>
      {statistics && (
        <View style={styles.figures}>
          <FigureGrid statistics={statistics} unit={unit} />
        </View>
      )}
    </CardRow>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    gap: SPACE.xs,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  pressed: { backgroundColor: colors.fill },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
  figures: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
}));
