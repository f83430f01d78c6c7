import chunk from 'lodash/chunk';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { getStationNumber } from '@/domain/line/lineEdits';
import type { ResolvedLine } from '@/domain/line/resolveLine';
import { useTranslation } from '@/hooks/useTranslation';
import { SIZE, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import { FlowNode, SYMBOL_AREA_HEIGHT } from './FlowNode';

/** Includes a share of the margins around the diagram. */
const WINDOW_WIDTH_PER_COLUMN = 94;
const PATH_WIDTH = 1.5;
const PATH_TOP = (SYMBOL_AREA_HEIGHT - PATH_WIDTH) / 2;
const TURN_WIDTH = 10;
const ARROW_SIZE = 16;

type FlowDiagramProps = {
  resolvedLine: ResolvedLine;
  onSelectElement: (elementId: string) => void;
};

/** The elements along one path, which turns at the end of each row. */
export const FlowDiagram = memo(function FlowDiagram({
  resolvedLine: { line, analysis },
  onSelectElement,
}: FlowDiagramProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = Math.min(width, SIZE.maxContentWidth) / fontScale;
  const maxColumnCount = Math.max(2, Math.floor(scaledWidth / WINDOW_WIDTH_PER_COLUMN));
  const columnCount = Math.min(maxColumnCount, line.elements.length);
  const rows = chunk(line.elements, columnCount);

  return (
    <Card style={styles.card}>
      <AppText role="heading" preset="bodyStrong" style={styles.title}>
        {t('lines.view.flow')}
      </AppText>
      {rows.map((row, rowIndex) => {
        const isReversed = rowIndex % 2 === 1;
        const [startSide, endSide] = isReversed
          ? (['right', 'left'] as const)
          : (['left', 'right'] as const);
        return (
          <View key={rowIndex} style={[styles.row, isReversed && styles.reversedRow]}>
            {rowIndex < rows.length - 1 && <View style={[styles.turn, styles[`${endSide}Turn`]]} />}
            {row.map((element, columnIndex) => {
              const elementIndex = rowIndex * columnCount + columnIndex;
              const isLast = elementIndex === line.elements.length - 1;
              const pathEnds = {
                [startSide]: elementIndex === 0 ? '50%' : 0,
                [endSide]: isLast ? '50%' : 0,
              };
              return (
                <View key={element.id} style={{ width: `${100 / columnCount}%` }}>
                  <View style={[styles.path, pathEnds]} />
                  {elementIndex > 0 && (
                    <View style={[styles.arrow, { [startSide]: -ARROW_SIZE / 4 }]}>
                      <Icon name={`chevron-${endSide}`} size={ARROW_SIZE} color="textMuted" />
                    </View>
                  )}
                  <FlowNode
                    element={element}
                    stationNumber={getStationNumber(line, elementIndex)}
                    isBottleneck={elementIndex === analysis.bottleneckIndex}
                    onPress={onSelectElement}
                  />
                </View>
              );
            })}
          </View>
        );
      })}
    </Card>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingBottom: SPACING.sm },
  title: { marginBottom: SPACING.xs },
  row: { flexDirection: 'row', marginHorizontal: TURN_WIDTH - SPACING.xs },
  reversedRow: { flexDirection: 'row-reverse' },
  path: {
    position: 'absolute',
    top: PATH_TOP,
    borderTopWidth: PATH_WIDTH,
    borderColor: colors.controlBorder,
  },
  arrow: { position: 'absolute', top: (SYMBOL_AREA_HEIGHT - ARROW_SIZE) / 2 },
  turn: {
    position: 'absolute',
    top: PATH_TOP,
    bottom: -PATH_TOP - PATH_WIDTH,
    width: TURN_WIDTH,
    borderWidth: PATH_WIDTH,
    borderColor: colors.controlBorder,
  },
  rightTurn: {
    right: -TURN_WIDTH,
    borderLeftWidth: 0,
    borderTopRightRadius: TURN_WIDTH,
    borderBottomRightRadius: TURN_WIDTH,
  },
  leftTurn: {
    left: -TURN_WIDTH,
    borderRightWidth: 0,
    borderTopLeftRadius: TURN_WIDTH,
    borderBottomLeftRadius: TURN_WIDTH,
  },
}));
