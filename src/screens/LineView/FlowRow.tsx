import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { getStationNumber } from '@/domain/line/lineEdits';
import type { ResolvedLine } from '@/domain/line/resolveLine';
import { SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import { FlowNode, SYMBOL_AREA_HEIGHT } from './FlowNode';

const PATH_WIDTH = 1.5;
const PATH_TOP = (SYMBOL_AREA_HEIGHT - PATH_WIDTH) / 2;
const TURN_WIDTH = 10;
const ARROW_SIZE = 16;

type FlowRowProps = {
  resolvedLine: ResolvedLine;
  rowIndex: number;
  columnCount: number;
  onSelectElement: (elementId: string) => void;
};

/** One row of the flow diagram. The path turns at its end, and the next row runs the other way. */
export const FlowRow = memo(function FlowRow({
  resolvedLine: { line, analysis },
  rowIndex,
  columnCount,
  onSelectElement,
}: FlowRowProps): ReactNode {
  const styles = useStyles();
  const startIndex = rowIndex * columnCount;
  const endIndex = startIndex + columnCount;
  const isReversed = rowIndex % 2 === 1;
  const [startSide, endSide] = isReversed
    ? (['right', 'left'] as const)
    : (['left', 'right'] as const);

  return (
    <View style={[styles.row, isReversed && styles.reversedRow]}>
      {startIndex > 0 && <View style={[styles.turn, styles.entry, styles[`${startSide}Entry`]]} />}
      {endIndex < line.elements.length && (
        <View style={[styles.turn, styles.exit, styles[`${endSide}Exit`]]} />
      )}
      {line.elements.slice(startIndex, endIndex).map((element, columnIndex) => {
        const elementIndex = startIndex + columnIndex;
        const pathEnds = {
          [startSide]: elementIndex === 0 ? '50%' : 0,
          [endSide]: elementIndex === line.elements.length - 1 ? '50%' : 0,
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
});

const LEFT_TURN = { left: -TURN_WIDTH, borderLeftWidth: PATH_WIDTH };
const RIGHT_TURN = { right: -TURN_WIDTH, borderRightWidth: PATH_WIDTH };

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', marginHorizontal: TURN_WIDTH + SPACE.md },
  reversedRow: { flexDirection: 'row-reverse' },
  path: {
    position: 'absolute',
    top: PATH_TOP,
    borderTopWidth: PATH_WIDTH,
    borderColor: colors.controlBorder,
  },
  arrow: { position: 'absolute', top: (SYMBOL_AREA_HEIGHT - ARROW_SIZE) / 2 },
  turn: { position: 'absolute', width: TURN_WIDTH, borderColor: colors.controlBorder },
  entry: { top: 0, height: PATH_TOP + PATH_WIDTH, borderBottomWidth: PATH_WIDTH },
  exit: { top: PATH_TOP, bottom: 0, borderTopWidth: PATH_WIDTH },
  leftEntry: { ...LEFT_TURN, borderBottomLeftRadius: TURN_WIDTH },
  rightEntry: { ...RIGHT_TURN, borderBottomRightRadius: TURN_WIDTH },
  leftExit: { ...LEFT_TURN, borderTopLeftRadius: TURN_WIDTH },
  rightExit: { ...RIGHT_TURN, borderTopRightRadius: TURN_WIDTH },
}));
