import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Step } from '@/domain/study/schema';
import type { GridLayout } from './gridLayout';
import type { ColumnScroll } from './useColumnScroll';

/** Columns mounted on each side of the visible ones, so that a pan reveals no gap. */
const OVERSCAN_COLUMN_COUNT = 3;

type ColumnViewportProps = {
  steps: readonly Step[];
  layout: GridLayout;
  scroll: ColumnScroll;
  renderColumn: (step: Step) => ReactNode;
};

/** The scrolling part of one row, between the cycle column and the sum column. */
export function ColumnViewport({
  steps,
  layout: { columnWidth, visibleColumnCount },
  scroll: { position, firstIndex, createPanGesture },
  renderColumn,
}: ColumnViewportProps): ReactNode {
  const gesture = useMemo(() => createPanGesture(), [createPanGesture]);
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * columnWidth }],
  }));
  const startIndex = Math.max(0, firstIndex - OVERSCAN_COLUMN_COUNT);
  const endIndex = firstIndex + visibleColumnCount;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.track, { width: steps.length * columnWidth }, scrollStyle]}>
          {steps.slice(startIndex, endIndex + OVERSCAN_COLUMN_COUNT).map((step, offset) => {
            const index = startIndex + offset;
            return (
              <View
                key={step.id}
                aria-hidden={index < firstIndex || index >= endIndex}
                style={[styles.track, { left: index * columnWidth, width: columnWidth }]}
              >
                {renderColumn(step)}
              </View>
            );
          })}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  track: { position: 'absolute', top: 0, bottom: 0 },
});
