import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StationBar } from '@/domain/line/stationBars';
import type { ValueClassKey } from '@/domain/study/analysis/standardTime';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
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

type LegendItem = { label: string; paint: SegmentPaint; isUsedBy: (bar: StationBar) => boolean };

function hasValueClass({ segments }: StationBar, expectedClass: ValueClassKey): boolean {
  return segments.some(
    ({ kind, valueClass = 'unclassified' }) => kind !== 'stops' && valueClass === expectedClass,
  );
}

type StationChartLegendProps = { bars: readonly StationBar[]; colorMode: ChartColorMode };

/** Lists only the colours that occur in `bars`. */
export function StationChartLegend({ bars, colorMode }: StationChartLegendProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  const stepItems: LegendItem[] = [
    {
      label: t('lines.chart.work'),
      paint: getWorkPaint(false, colors),
      isUsedBy: (bar) => !bar.isBottleneck,
    },
    {
      label: t('lines.view.bottleneck'),
      paint: getWorkPaint(true, colors),
      isUsedBy: (bar) => bar.isBottleneck,
    },
  ];
  const valueClassItems = VALUE_CLASSES.map((valueClass): LegendItem => ({
    label: t(`lines.chart.valueClasses.${valueClass}`),
    paint: getValueClassPaint(valueClass, colors),
    isUsedBy: (bar) => hasValueClass(bar, valueClass),
  }));
  const stopItem: LegendItem = {
    label: t('lines.chart.stopShare'),
    paint: getStopPaint(colors),
    isUsedBy: (bar) => bar.segments.at(-1)?.kind === 'stops',
  };
  const items = [...(colorMode === 'step' ? stepItems : valueClassItems), stopItem];

  return (
    <View style={styles.legend}>
      {items
        .filter(({ isUsedBy }) => bars.some(isUsedBy))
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
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs + 2 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
});
