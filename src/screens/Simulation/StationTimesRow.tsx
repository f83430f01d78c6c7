import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Figure } from '@/components/Figure';
import { formatPercent, formatPercentFigure } from '@/domain/numbers/formatNumber';
import { formatCompactDuration } from '@/domain/simulation/formatTimes';
import type { SimRun, StationTimes } from '@/domain/simulation/schema';
import { getStateRatio, STATION_STATES, type StationState } from '@/domain/simulation/simRun';
import { getSlotCount } from '@/domain/simulation/stage';
import { useTranslation } from '@/hooks/useTranslation';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { RowHeading } from './RowHeading';

/** Five columns leave no room for larger text on a narrow phone, so it shrinks to fit. */
const CELL_TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
};

function useStateColors(): Record<StationState, string> {
  const { colors } = useTheme();
  const [, teal, violet, grey] = colors.chartSeries;
  return {
    workingMs: teal,
    blockedMs: colors.chartWarning,
    idleMs: grey,
    plannedStopMs: violet,
    failureMs: colors.danger,
  };
}

/** The column titles, which are also the legend of the bars. Each row names its values itself. */
export function StationTimesHeader(): ReactNode {
  const { t } = useTranslation();
  const stateColors = useStateColors();
  return (
    <View style={[styles.row, styles.columns]} aria-hidden>
      {STATION_STATES.map((state) => (
        <View key={state} style={[styles.cell, styles.headerCell]}>
          <View style={[styles.swatch, { backgroundColor: stateColors[state] }]} />
          <AppText preset="micro" color="textSecondary" {...CELL_TEXT_PROPS}>
            {t(
              state === 'plannedStopMs'
                ? 'simulation.shortPlannedStop'
                : `simulation.states.${state}`,
            )}
          </AppText>
        </View>
      ))}
    </View>
  );
}

type StationTimesRowProps = { run: SimRun; times: StationTimes };

export const StationTimesRow = memo(function StationTimesRow({
  run,
  times,
}: StationTimesRowProps): ReactNode {
  const { t, language } = useTranslation();
  const stateColors = useStateColors();
  const { name, model } = run.lineSnapshot.elements[times.elementIndex];
  const machineCount = getSlotCount(model);
  const cells = STATION_STATES.map((state) => ({
    state,
    ratio: getStateRatio(times, state),
    duration: formatCompactDuration(times[state], language),
  }));
  const cellSummaries = cells.map(
    ({ state, ratio, duration }) =>
      `${t(`simulation.states.${state}`)} ${formatPercent(ratio, 1, language)}, ${duration}`,
  );

  return (
    <View accessible aria-label={`${name}: ${cellSummaries.join('; ')}`} style={styles.row}>
      <RowHeading
        name={name}
        note={
          machineCount > 1 ? t('simulation.stations.parallel', { count: machineCount }) : undefined
        }
      />
      <View style={styles.bar}>
        {cells
          .filter(({ ratio }) => ratio > 0)
          .map(({ state, ratio }) => (
            <View
              key={state}
              style={[
                styles.segment,
                { flexGrow: ratio * 100, backgroundColor: stateColors[state] },
              ]}
            />
          ))}
      </View>
      <View style={styles.columns}>
        {cells.map(({ state, ratio, duration }) => (
          <View key={state} style={styles.cell}>
            <Figure
              value={formatPercentFigure(ratio, language)}
              preset="figure"
              color={ratio > 0 ? 'textPrimary' : 'textMuted'}
              {...CELL_TEXT_PROPS}
            />
            {ratio > 0 && (
              <AppText preset="micro" color="textMuted" {...CELL_TEXT_PROPS}>
                {duration}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  columns: { flexDirection: 'row', gap: SPACE.xs },
  cell: { flex: 1, alignItems: 'flex-end' },
  headerCell: { gap: SPACE.xs },
  swatch: { width: SPACE.lg, height: SPACE.xs, borderRadius: RADIUS.pill },
  bar: { flexDirection: 'row', gap: 2, height: SPACE.sm },
  segment: { minWidth: 2, borderRadius: RADIUS.pill },
});
