import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { StationChart } from '@/components/charts/StationChart';
import type { ChartColorMode } from '@/components/charts/stationChartColors';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { ResolvedLine } from '@/domain/line/resolveLine';
import { buildStationBars } from '@/domain/line/stationBars';
import { useCardContentWidth } from '@/hooks/useCardContentWidth';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';

const COLOR_MODES = ['step', 'valueClass'] as const;

type StationChartCardProps = {
  resolvedLine: ResolvedLine;
  colorMode: ChartColorMode;
  onChangeColorMode: (colorMode: ChartColorMode) => void;
  onSelectElement: (elementId: string) => void;
};

export const StationChartCard = memo(function StationChartCard({
  resolvedLine,
  colorMode,
  onChangeColorMode,
  onSelectElement,
}: StationChartCardProps): ReactNode {
  const { t } = useTranslation();
  const { width, onLayout } = useCardContentWidth();
  const bars = useMemo(() => buildStationBars(resolvedLine), [resolvedLine]);
  return (
    <Card style={styles.card}>
      <AppText role="heading" preset="bodyStrong">
        {t('lines.chart.title')}
      </AppText>
      <View onLayout={onLayout}>
        <StationChart
          bars={bars}
          taktMs={resolvedLine.takt?.taktMs}
          lineCycleMs={resolvedLine.analysis.lineCycleMs}
          width={width}
          colorMode={colorMode}
          onPressBar={(bar) => onSelectElement(bar.key)}
        />
      </View>
      <SegmentedControl
        label={t('lines.chart.colorBy')}
        options={COLOR_MODES.map((value) => ({
          value,
          label: t(`lines.chart.colorModes.${value}`),
        }))}
        value={colorMode}
        onChange={onChangeColorMode}
        style={styles.colorModes}
      />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: 2 }, colorModes: { marginTop: SPACE.md } });
