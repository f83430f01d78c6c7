import noop from 'lodash/noop';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollViewProps, type View } from 'react-native';

/** Leaves room for the field's error message. */
const INPUT_BOTTOM_MARGIN = 48;

/**
 * Returns props for a scroll view or list that shrinks when the keyboard opens. Once it is open,
 * `scrollToOffset` receives an offset at which the focused input is visible.
 */
export function useScrollToFocusedInput(
  scrollToOffset: (offset: number) => void,
): Pick<ScrollViewProps, 'innerViewRef' | 'onLayout' | 'keyboardShouldPersistTaps'> {
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  const scrollToFocusedInput = useEffectEvent(() => {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const bottomAlignedOffset = top + height + INPUT_BOTTOM_MARGIN - viewportHeightRef.current;
        if (bottomAlignedOffset > 0) scrollToOffset(Math.min(top, bottomAlignedOffset));
      },
      // The measurement fails if the input belongs to another scroll view.
      noop,
    );
  });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollToFocusedInput());
    return () => subscription.remove();
  }, []);

  return {
    innerViewRef: contentRef as RefObject<View>,
    keyboardShouldPersistTaps: 'handled',
    onLayout: (event) => {
      viewportHeightRef.current = event.nativeEvent.layout.height;
    },
  };
}
