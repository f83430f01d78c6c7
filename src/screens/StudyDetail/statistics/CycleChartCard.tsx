import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { downsampleSeries } from '@/domain/statistics/downsampleSeries';
import type { RevisionAnalysis } from '@/domain/study/analyzeRevision';
import type { Study } from '@/domain/study/schema';
import { useDurationFormatter } from '@/hooks/useDurationFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeCycleIndex } from '@/locales/describeProgress';
import { SPACE } from '@/theme/metrics';
import { CHART_HEIGHT, CycleChart } from './CycleChart';
import { PlotLegend } from './PlotLegend';

const MAX_POINT_COUNT = 200;

type CycleChartCardProps = { study: Study; analysis: RevisionAnalysis };

/** The sums of the complete cycles in order. Renders nothing below two of them. */
export function CycleChartCard({ study, analysis }: CycleChartCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatValue, formatWithUnit } = useDurationFormatter(study.unit);
  const { cycles, cycleStatistics: statistics } = analysis;
  const completeCycles = useMemo(() => cycles.filter((cycle) => cycle.isComplete), [cycles]);
  const points = useMemo(
    () => downsampleSeries(completeCycles, (cycle) => cycle.sumMs, MAX_POINT_COUNT),
    [completeCycles],
  );
  if (!statistics || statistics.sampleCount < 2) return null;

  const { minMs, maxMs, meanMs, sampleCount, outlierCount } = statistics;
  const indexRange = [
    completeCycles[0].cycle.index,
    completeCycles[sampleCount - 1].cycle.index,
  ] as const;
  const ticksMs = minMs === maxMs ? [minMs] : [maxMs, (minMs + maxMs) / 2, minMs];
  const summary = t('statistics.cycles.chartSummary', {
    count: sampleCount,
    min: formatWithUnit(minMs),
    max: formatWithUnit(maxMs),
    mean: formatWithUnit(meanMs),
  });

  return (
    <Card style={styles.card}>
      <AppText role="heading" preset="bodyStrong">
        {t('statistics.cycles.chartTitle')}
      </AppText>
      <View accessible role="img" aria-label={summary} style={styles.chart}>
        <View style={[styles.valueAxis, ticksMs.length === 1 && styles.centered]}>
          {ticksMs.map((tickMs) => (
            <AppText key={tickMs} preset="figureMicro" color="textMuted" align="right">
              {formatValue(tickMs)}
            </AppText>
          ))}
        </View>
        <View style={styles.plot}>
          <CycleChart
            points={points}
            statistics={statistics}
            indexRange={indexRange}
            ticksMs={ticksMs}
          />
          <View style={styles.cycleAxis}>
            {indexRange.map((cycleIndex) => (
              <AppText key={cycleIndex} preset="micro" color="textMuted">
                {describeCycleIndex(cycleIndex, study.mode, t)}
              </AppText>
            ))}
          </View>
        </View>
      </View>
      <PlotLegend symbols={outlierCount > 0 ? ['mean', 'outlier'] : ['mean']} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  chart: { flexDirection: 'row', gap: SPACE.sm },
  valueAxis: { height: CHART_HEIGHT, justifyContent: 'space-between' },
  centered: { justifyContent: 'center' },
  plot: { flex: 1 },
  cycleAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
