import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Swatch } from '@/components/charts/StationChartLegend';
import type { SegmentPaint } from '@/components/charts/stationChartColors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

export type CalculationRow = {
  label: string;
  value: string;
  /** What the row does to the rows above it. '=' marks a result. */
  operator?: '+' | '÷' | '=';
  note?: string;
  paint?: SegmentPaint;
};

/** A calculation written downwards, as on paper. */
export function CalculationTable({ rows }: { rows: readonly CalculationRow[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      {rows.map(({ label, value, operator, note, paint }, rowIndex) => {
        const isResult = operator === '=';
        return (
          <View key={rowIndex} accessible style={[styles.row, isResult && styles.result]}>
            <AppText preset="figure" color="textMuted" style={styles.operator}>
              {operator}
            </AppText>
            {paint && <Swatch {...paint} />}
            <View style={styles.label}>
              <AppText
                preset={isResult ? 'bodyStrong' : 'body'}
                color={isResult ? 'textPrimary' : 'textSecondary'}
                numberOfLines={2}
              >
                {label}
              </AppText>
              {note ? (
                <AppText preset="caption" color="textMuted">
                  {note}
                </AppText>
              ) : null}
            </View>
            <AppText preset="figure">{value}</AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  table: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  result: { borderTopWidth: 1, borderColor: colors.divider },
  operator: { minWidth: SPACING.md },
  label: { flex: 1 },
}));
