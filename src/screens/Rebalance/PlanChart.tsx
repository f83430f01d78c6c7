import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { StationChart } from '@/components/charts/StationChart';
import { findSegmentTask, type PlanView } from '@/domain/balance/planView';
import { useCardContentWidth } from '@/hooks/useCardContentWidth';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import type { PlanPressHandlers } from './PlanRowContent';

type PlanChartProps = PlanPressHandlers & { view: PlanView };

/** Memoised: a long line has hundreds of segments, and opening a sheet changes none of them. */
export const PlanChart = memo(function PlanChart({
  view,
  onPressTask,
  onPressStation,
}: PlanChartProps): ReactNode {
  const { t } = useTranslation();
  const { width, onLayout } = useCardContentWidth();
  const { stations, resolved } = view;
  const bars = useMemo(() => stations.map(({ bar }) => bar), [stations]);
  return (
    <Card style={styles.card}>
      <View onLayout={onLayout}>
        <StationChart
          bars={bars}
          taktMs={resolved.takt?.taktMs}
          lineCycleMs={resolved.analysis.lineCycleMs}
          width={width}
          onPressBar={(bar) => onPressStation(bars.indexOf(bar))}
          onPressSegment={(segment, bar) =>
            onPressTask(findSegmentTask(stations[bars.indexOf(bar)], segment))
          }
        />
      </View>
      <AppText preset="caption" color="textMuted" align="center">
        {t('rebalance.chartHint')}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: SPACE.sm } });
