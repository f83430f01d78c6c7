import clamp from 'lodash/clamp';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type FlatList } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import type { StationBar } from '@/domain/line/stationBars';
import { applyAlpha } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

type ScrollingPlotProps = {
  bars: readonly StationBar[];
  slotWidth: number;
  visibleCount: number;
  /** The height of the tallest column, so that the plot keeps its height while it scrolls. */
  minHeight: number;
  initialCenterIndex: number;
  renderColumn: (bar: StationBar, barIndex: number) => ReactElement;
  /** All bars, drawn at the width of the visible slots. */
  overview: ReactNode;
};

/** Scrolls a virtualised plot above its overview, which frames the visible part and scrolls on a tap. */
export function ScrollingPlot({
  bars,
  slotWidth,
  visibleCount,
  minHeight,
  initialCenterIndex,
  renderColumn,
  overview,
}: ScrollingPlotProps): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlatList<StationBar>>(null);
  const width = slotWidth * visibleCount;
  const scaleRatio = visibleCount / bars.length;
  const getFirstIndex = (centerIndex: number): number =>
    clamp(centerIndex - Math.floor(visibleCount / 2), 0, bars.length - visibleCount);
  const [initialIndex] = useState(getFirstIndex(initialCenterIndex));
  const scrollX = useSharedValue(initialIndex * slotWidth);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const frameStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollX.get() * scaleRatio }],
  }));

  function scrollToOverviewX(overviewX: number): void {
    const centerIndex = Math.floor((overviewX / width) * bars.length);
    listRef.current?.scrollToOffset({ offset: getFirstIndex(centerIndex) * slotWidth });
  }

  return (
    <View style={{ width }}>
      <Animated.FlatList
        ref={listRef}
        horizontal
        data={bars}
        keyExtractor={(bar) => bar.key}
        renderItem={({ item, index }) => renderColumn(item, index)}
        getItemLayout={(_, index) => ({ index, length: slotWidth, offset: index * slotWidth })}
        initialScrollIndex={Math.min(initialIndex, bars.length - visibleCount)}
        initialNumToRender={visibleCount}
        windowSize={3}
        snapToInterval={slotWidth}
        showsHorizontalScrollIndicator={false}
        onScroll={handleScroll}
        contentContainerStyle={{ minHeight }}
      />
      <View
        aria-hidden
        testID="chart-overview"
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => scrollToOverviewX(nativeEvent.locationX)}
        style={styles.overview}
      >
        {overview}
        <Animated.View style={[styles.frame, { width: width * scaleRatio }, frameStyle]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overview: { marginTop: SPACE.sm, paddingVertical: SPACE.xs, pointerEvents: 'box-only' },
  frame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderWidth: 1,
    borderRadius: 6,
    borderColor: colors.textSecondary,
    backgroundColor: applyAlpha(colors.textPrimary, 0.06),
  },
}));
