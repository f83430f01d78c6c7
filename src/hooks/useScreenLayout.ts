import { useWindowDimensions } from 'react-native';
import { SIZE, SPACE } from '@/theme/metrics';

const MIN_REGULAR_HEIGHT = 760;

type ScreenLayout = {
  /** On a short screen the current step and the controls come first. */
  isCompact: boolean;
  /** Between the screen's margins. */
  contentWidth: number;
  /** Inside the border and the padding of a full-width card. */
  cardContentWidth: number;
  fontScale: number;
  /** The window's size divided by `fontScale`, for breakpoints that depend on how much text fits. */
  scaledWidth: number;
  scaledHeight: number;
};

export function useScreenLayout(): ScreenLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, SIZE.maxContentWidth) - 2 * SPACE.lg;
  const scaledHeight = height / fontScale;
  return {
    isCompact: scaledHeight < MIN_REGULAR_HEIGHT,
    contentWidth,
    cardContentWidth: contentWidth - 2 * SPACE.lg - 2,
    fontScale,
    scaledWidth: width / fontScale,
    scaledHeight,
  };
}
