import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Pass `onLayout` to the view to measure. `width` is `initialWidth` until its first layout. */
export function useContainerWidth(initialWidth = 0): {
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const [width, setWidth] = useState(initialWidth);
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const measuredWidth = event.nativeEvent.layout.width;
    // A hidden screen measures 0; keeping the last width avoids a redraw when it returns.
    if (measuredWidth > 0) setWidth(measuredWidth);
  }, []);
  return { width, onLayout };
}
