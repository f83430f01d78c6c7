import { useEffect, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { GridLayout } from './gridLayout';

const ACTIVATION_DISTANCE = 10;
/** A released pan travels on as far as its velocity would take it in this time. */
const FLING_DURATION_S = 0.15;
const SETTLE_ANIMATION = { duration: 260, easing: Easing.out(Easing.cubic) };

export type ColumnScroll = {
  /** The scroll position in columns. It changes on the UI thread, without a render. */
  position: SharedValue<number>;
  /** `position`, rounded. */
  firstIndex: number;
  scrollToColumn: (columnIndex: number) => void;
  /** Each row needs a gesture object of its own. */
  createPanGesture: () => PanGesture;
};

/**
 * One horizontal position for the header and all rows. A horizontal ScrollView around the list
 * would move the cycle column and the result card too, and would take the swipe to delete.
 */
export function useColumnScroll({ columnWidth, maxFirstIndex }: GridLayout): ColumnScroll {
  const position = useSharedValue(0);
  const [firstIndex, setFirstIndex] = useState(0);

  useAnimatedReaction(
    () => Math.round(position.get()),
    (index, previousIndex) => {
      if (previousIndex !== null && index !== previousIndex) scheduleOnRN(setFirstIndex, index);
    },
  );

  useEffect(() => {
    if (position.get() > maxFirstIndex) position.set(maxFirstIndex);
  }, [position, maxFirstIndex]);

  const actions = useMemo(() => {
    function scrollToColumn(columnIndex: number): void {
      'worklet';
      position.set(withTiming(clamp(Math.round(columnIndex), 0, maxFirstIndex), SETTLE_ANIMATION));
    }
    function createPanGesture(): PanGesture {
      return Gesture.Pan()
        .enabled(maxFirstIndex > 0)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onChange(({ changeX }) => {
          position.set(clamp(position.get() - changeX / columnWidth, 0, maxFirstIndex));
        })
        .onEnd(({ velocityX }) => {
          scrollToColumn(position.get() - (velocityX * FLING_DURATION_S) / columnWidth);
        });
    }
    return { scrollToColumn, createPanGesture };
  }, [position, columnWidth, maxFirstIndex]);

  return useMemo(
    () => ({ position, firstIndex: Math.min(firstIndex, maxFirstIndex), ...actions }),
    [position, firstIndex, maxFirstIndex, actions],
  );
}
