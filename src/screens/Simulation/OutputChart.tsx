import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Text as SvgText, type LineProps } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { formatHours } from '@/domain/simulation/formatTimes';
import type { SimRun } from '@/domain/simulation/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { applyAlpha } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/textStyles';
import { useTheme } from '@/theme/useTheme';
import { createCurvePath, listCountTicks, type PlotSize } from './chartGeometry';
import { FAILURE_BAND_ALPHA, PeriodChart } from './PeriodChart';

const PLOT_HEIGHT = 120;
const SWATCH = { width: 14, height: 12 };

type Stroke = Pick<LineProps, 'stroke' | 'strokeWidth' | 'strokeDasharray'>;

function LegendEntry({ label, stroke }: { label: string; stroke: Stroke }): ReactNode {
  return (
    <View style={styles.legendEntry}>
      <Svg {...SWATCH}>
        <Line x2={SWATCH.width} y1={SWATCH.height / 2} y2={SWATCH.height / 2} {...stroke} />
      </Svg>
      <AppText preset="micro" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

/** The labels hang under their lines on the left, where the curves are still low. */
function CountGrid({ maxCount, size }: { maxCount: number; size: PlotSize }): ReactNode {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = TEXT_STYLES.figureMicro;
  return listCountTicks(maxCount, size.height).map(({ count, y }) => (
    <G key={count}>
      <Line x2={size.width} y1={y} y2={y} stroke={colors.divider} />
      <SvgText y={y + fontSize} fontFamily={fontFamily} fontSize={fontSize} fill={colors.textMuted}>
        {String(count)}
      </SvgText>
    </G>
  ));
}

/** The cumulative output, against that of the run without failures. */
export function OutputChart({ run }: { run: SimRun }): ReactNode {
  const { t, language } = useTranslation();
  const { colors } = useTheme();
  const { goodPartCount, lostPartCount, outputPartCounts, noFailureOutputPartCounts } = run.results;
  const noFailureCount = goodPartCount + lostPartCount;
  const maxCount = Math.max(goodPartCount, noFailureCount);
  const hasFailures = run.failures.length > 0;
  const outputStroke = { stroke: colors.chartAccent, strokeWidth: 2.5 };
  const noFailureStroke = {
    stroke: colors.textSecondary,
    strokeWidth: 1.25,
    strokeDasharray: '4 3',
  };
  const failureStroke = {
    stroke: applyAlpha(colors.danger, FAILURE_BAND_ALPHA),
    strokeWidth: SWATCH.height,
  };
  const summary = t(
    hasFailures ? 'simulation.outputChart.summaryWithFailures' : 'simulation.outputChart.summary',
    { goodCount: goodPartCount, noFailureCount, period: formatHours(run.periodH, language) },
  );

  return (
    <View style={styles.chart}>
      <PeriodChart
        setup={run}
        height={PLOT_HEIGHT}
        summary={summary}
        renderPlot={(size) => {
          const outputPath = createCurvePath(outputPartCounts, maxCount, size);
          return (
            <>
              <CountGrid maxCount={maxCount} size={size} />
              <Path
                d={`${outputPath}V${size.height}Z`}
                fill={applyAlpha(colors.chartAccent, 0.08)}
              />
              {hasFailures && (
                <Path
                  d={createCurvePath(noFailureOutputPartCounts, maxCount, size)}
                  fill="none"
                  {...noFailureStroke}
                />
              )}
              <Path d={outputPath} fill="none" strokeLinejoin="round" {...outputStroke} />
            </>
          );
        }}
      />
      {hasFailures && (
        <View style={styles.legend} aria-hidden>
          <LegendEntry label={t('simulation.outputChart.output')} stroke={outputStroke} />
          <LegendEntry
            label={t('simulation.outputChart.noFailure', { partCount: noFailureCount })}
            stroke={noFailureStroke}
          />
          <LegendEntry label={t('simulation.states.failureMs')} stroke={failureStroke} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xs },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
