import chunk from 'lodash/chunk';
import sum from 'lodash/sum';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Figure } from '@/components/Figure';
import type { Statistics } from '@/domain/statistics/calculateStatistics';
import type { Unit } from '@/domain/study/schema';
import { useDurationFormatter } from '@/hooks/useDurationFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { MISSING_VALUE } from '@/locales/formatText';
import { SIZE, SPACE } from '@/theme/metrics';
import { FIGURE_WIDTH_EM, TEXT_STYLES } from '@/theme/textStyles';
import { ExplanationTrigger } from '../ExplanationTrigger';

const FIGURES = [
  { name: 'sum', field: 'sumMs', topic: undefined },
  { name: 'mean', field: 'meanMs', topic: 'mean' },
  { name: 'median', field: 'medianMs', topic: 'median' },
  { name: 'min', field: 'minMs', topic: undefined },
  { name: 'max', field: 'maxMs', topic: undefined },
  { name: 'spread', field: 'standardDeviationMs', topic: 'spread' },
] as const;

const CHARACTER_WIDTH = TEXT_STYLES.figureSmall.fontSize * FIGURE_WIDTH_EM;
/** The width of a label, in characters of a figure. */
const MIN_CELL_LENGTH = 5.5;
/** The screen's margins and the card's padding. */
const HORIZONTAL_INSET = 4 * SPACE.lg;

/** One row has cells as wide as their figures; several rows have equal columns. */
function calculateColumnCount(cellWidths: number[], availableWidth: number): number {
  if (sum(cellWidths) + 5 * SPACE.sm <= availableWidth) return 6;
  return cellWidths.every((cellWidth) => 3 * (cellWidth + SPACE.xs) <= availableWidth) ? 3 : 2;
}

type FigureGridProps = { statistics: Statistics; unit: Unit };

/** The six figures in one row, or in several if they do not fit. */
export function FigureGrid({ statistics, unit }: FigureGridProps): ReactNode {
  const { t } = useTranslation();
  const { formatValue } = useDurationFormatter(unit);
  const { width, fontScale } = useWindowDimensions();
  const cells = FIGURES.map(({ name, field, topic }) => {
    const valueMs = statistics[field];
    const value = valueMs === null ? MISSING_VALUE : formatValue(valueMs);
    return { label: t(`statistics.figures.${name}`), value, topic };
  });
  const columnCount = calculateColumnCount(
    cells.map(({ value }) => Math.max(value.length, MIN_CELL_LENGTH) * CHARACTER_WIDTH * fontScale),
    Math.min(width, SIZE.maxContentWidth) - HORIZONTAL_INSET,
  );
  const isWrapped = columnCount < cells.length;

  return (
    <View style={styles.grid}>
      {chunk(cells, columnCount).map((row) => (
        <View key={row[0].label} style={styles.row}>
          {row.map(({ label, value, topic }) => {
            const accessibilityLabel = `${label}: ${value}`;
            const content = (
              <>
                <AppText preset="micro" color="textMuted" numberOfLines={1}>
                  {label}
                </AppText>
                <Figure value={value} preset="figureSmall" adjustsFontSizeToFit />
              </>
            );
            return (
              <View key={label} style={isWrapped && styles.wrappedCell}>
                {topic ? (
                  <ExplanationTrigger
                    topics={[topic]}
                    label={accessibilityLabel}
                    hitSlop={SPACE.sm}
                  >
                    {content}
                  </ExplanationTrigger>
                ) : (
                  <View accessible aria-label={accessibilityLabel}>
                    {content}
                  </View>
                )}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACE.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.xs },
  wrappedCell: { flex: 1 },
});
