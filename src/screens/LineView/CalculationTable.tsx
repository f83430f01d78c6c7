import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Swatch } from '@/components/charts/StationChartLegend';
import type { SegmentPaint } from '@/components/charts/stationChartColors';
import { Figure, splitQuantity } from '@/components/Figure';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

export type CalculationRow = {
  label: string;
  value: string;
  /** What the row does to the rows above it. '=' marks a result. */
  operator?: '+' | '÷' | '=';
  note?: string;
  paint?: SegmentPaint;
};

function CalculationRowView({ label, value, operator, note, paint }: CalculationRow): ReactNode {
  const styles = useStyles();
  const isResult = operator === '=';
  return (
    <View accessible style={[styles.row, isResult && styles.result]}>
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
      <Figure {...splitQuantity(value)} />
    </View>
  );
}

/** Fills a sheet of full height on a phone. */
const INITIAL_ROW_COUNT = 16;

type CalculationTableProps = { header: ReactElement; rows: readonly CalculationRow[] };

/** A calculation written downwards, as on paper. It is the content of a 'fixed' sheet. */
export function CalculationTable({ header, rows }: CalculationTableProps): ReactNode {
  const styles = useStyles();
  return (
    <FlatList
      data={rows}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.cell,
            index === 0 && styles.first,
            index === rows.length - 1 && styles.last,
          ]}
        >
          <CalculationRowView {...item} />
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  header: { gap: SPACE.md },
  cell: { paddingHorizontal: SPACE.md, backgroundColor: colors.inset },
  first: {
    marginTop: SPACE.md,
    paddingTop: SPACE.xs,
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
  },
  last: {
    paddingBottom: SPACE.xs,
    borderBottomLeftRadius: RADIUS.control,
    borderBottomRightRadius: RADIUS.control,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  result: { borderTopWidth: 1, borderColor: colors.divider },
  operator: { minWidth: SPACE.md },
  label: { flex: 1 },
}));
