import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StationBar } from '@/domain/line/stationBars';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { AppText } from '../AppText';
import {
  getStopPaint,
  getValueClassPaint,
  getWorkPaint,
  type ChartColorMode,
  type SegmentPaint,
} from './stationChartColors';

const VALUE_CLASSES = ['valueAdding', 'necessary', 'waste', 'unclassified'] as const;

export function Swatch({ fill, stroke }: SegmentPaint): ReactNode {
  const strokeStyle = stroke ? [styles.dashed, { borderColor: stroke }] : undefined;
  return <View style={[styles.swatch, { backgroundColor: fill }, strokeStyle]} />;
}

type StationChartLegendProps = { bars: readonly StationBar[]; colorMode: ChartColorMode };

/** Lists only the colours that occur in `bars`. */
export function StationChartLegend({ bars, colorMode }: StationChartLegendProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const segmentClasses = new Set(
    bars.flatMap(({ segments }) =>
      segments.map(({ kind, valueClass = 'unclassified' }) =>
        kind === 'stops' ? kind : valueClass,
      ),
    ),
  );

  const stepItems = [
    {
      label: t('lines.chart.work'),
      paint: getWorkPaint(false, colors),
      isUsed: bars.some((bar) => !bar.isBottleneck),
    },
    {
      label: t('lines.view.bottleneck'),
      paint: getWorkPaint(true, colors),
      isUsed: bars.some((bar) => bar.isBottleneck),
    },
  ];
  const valueClassItems = VALUE_CLASSES.map((valueClass) => ({
    label: t(`lines.chart.valueClasses.${valueClass}`),
    paint: getValueClassPaint(valueClass, colors),
    isUsed: segmentClasses.has(valueClass),
  }));
  const stopItem = {
    label: t('lines.chart.stopShare'),
    paint: getStopPaint(colors),
    isUsed: segmentClasses.has('stops'),
  };
  const items = [...(colorMode === 'step' ? stepItems : valueClassItems), stopItem];

  return (
    <View style={styles.legend}>
      {items
        .filter(({ isUsed }) => isUsed)
        .map(({ label, paint }) => (
          <View key={label} style={styles.item}>
            <Swatch {...paint} />
            <AppText preset="micro" color="textSecondary">
              {label}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
});
