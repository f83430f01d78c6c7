import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { listContentStyles } from '@/components/Screen';
import type { RevisionAnalysis } from '@/domain/study/analyzeRevision';
import type { Study } from '@/domain/study/schema';
import type { GridRow, TimeGrid } from '@/domain/times/timeGrid';
import { useContainerWidth } from '@/hooks/useContainerWidth';
import { useDurationFormatter } from '@/hooks/useDurationFormatter';
import { SPACE } from '@/theme/metrics';
import { useTabScroll } from '../../useTabScroll';
import { CycleRow } from './CycleRow';
import { getGridHeaderHeight, GridHeader } from './GridHeader';
import { calculateGridLayout, type GridLayout } from './gridLayout';
import type { GridHandlers, GridOptions, GridView } from './gridView';
import { useColumnScroll } from './useColumnScroll';

/** The column header is the list's first item, because only an item can stick under its header. */
const COLUMN_HEADER = 'columnHeader';
const STICKY_INDICES = [1];
/** The list's padding and the card's borders. */
const HORIZONTAL_INSET = 2 * (SPACE.lg + 1);
const DIVIDER_HEIGHT = 1;

type GridItem = GridRow | typeof COLUMN_HEADER;

type TimeGridListProps = {
  study: Study;
  grid: TimeGrid;
  analysis: RevisionAnalysis;
  options: GridOptions;
  handlers: GridHandlers;
  header: ReactNode;
  footer: ReactElement;
  initialOffset: number;
};

function useGridLayout({ study, grid, options }: TimeGridListProps, width: number): GridLayout {
  const { fontScale } = useWindowDimensions();
  const { formatValue } = useDurationFormatter(study.unit);
  const { steps, rows, maxDurationMs, maxEndMs, maxSumMs } = grid;
  const columnCount = steps.length;
  const hasIncompleteRow = useMemo(() => rows.some((row) => !row.isComplete), [rows]);
  const cycleLength = String((rows.at(-1)?.cycle.index ?? 0) + 1).length;
  const timeLength = formatValue(options.isCumulative ? maxEndMs : maxDurationMs).length;
  const sumLength =
    formatValue(study.mode === 'simple' ? maxEndMs : maxSumMs).length + (hasIncompleteRow ? 1 : 0);
  return useMemo(
    () =>
      calculateGridLayout({ width, fontScale, columnCount, cycleLength, timeLength, sumLength }),
    [width, fontScale, columnCount, cycleLength, timeLength, sumLength],
  );
}

/** Mounts only the rows and columns near the visible ones, whatever the size of the study. */
export function TimeGridList(props: TimeGridListProps): ReactNode {
  const { study, grid, analysis, options, handlers, header, footer } = props;
  const { width, onLayout } = useContainerWidth(useWindowDimensions().width);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isHeaderStuck, setIsHeaderStuck] = useState(false);
  const layout = useGridLayout(props, width - HORIZONTAL_INSET);
  const scroll = useColumnScroll(layout);
  const scrollProps = useTabScroll<GridItem>(study.id, props.initialOffset);

  const interruptedCycleIds = useMemo(
    () => new Set(analysis.specialTimes.entries.map(({ cycleId }) => cycleId)),
    [analysis],
  );
  const view = useMemo(
    (): GridView => ({
      steps: grid.steps,
      unit: study.unit,
      isStopwatch: study.mode === 'simple',
      outlierEntryIds: analysis.outlierEntryIds,
      interruptedCycleIds,
      options,
      layout,
      scroll,
      ...handlers,
    }),
    [grid, study, analysis, interruptedCycleIds, options, layout, scroll, handlers],
  );
  const items = useMemo((): GridItem[] => {
    const rows = options.isNewestFirst ? [...grid.rows].reverse() : grid.rows;
    return rows.length === 0 ? [] : [COLUMN_HEADER, ...rows];
  }, [grid.rows, options.isNewestFirst]);

  function getItemLayout(
    _items: unknown,
    index: number,
  ): Record<'index' | 'offset' | 'length', number> {
    const gridHeaderHeight = getGridHeaderHeight(layout);
    if (index === 0) return { index, offset: headerHeight, length: gridHeaderHeight };
    const length = layout.rowHeight + DIVIDER_HEIGHT;
    return { index, offset: headerHeight + gridHeaderHeight + (index - 1) * length, length };
  }

  return (
    <FlatList
      {...scrollProps}
      testID="time-grid"
      data={items}
      keyExtractor={(item) => (item === COLUMN_HEADER ? item : item.cycle.id)}
      renderItem={({ item, index }) =>
        item === COLUMN_HEADER ? (
          <GridHeader view={view} isStuck={isHeaderStuck} />
        ) : (
          <CycleRow row={item} view={view} isLast={index === items.length - 1} />
        )
      }
      getItemLayout={getItemLayout}
      stickyHeaderIndices={STICKY_INDICES}
      // Android clips by layout position, which a sticky header leaves.
      removeClippedSubviews={false}
      windowSize={3}
      ListHeaderComponent={
        <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
      }
      ListFooterComponent={footer}
      contentContainerStyle={listContentStyles.regular}
      onLayout={onLayout}
      onScroll={({ nativeEvent }) => setIsHeaderStuck(nativeEvent.contentOffset.y > headerHeight)}
    />
  );
}
