import { useWindowDimensions } from 'react-native';
import { SIZE, SPACING } from '@/theme/metrics';
import { useContainerWidth } from './useContainerWidth';

/** The screen's margins, and the card's border and padding. */
const HORIZONTAL_INSET = 4 * SPACING.lg + 2;

/** Starts from the width inside a full-width card, so that a chart draws in the first render. */
export function useCardContentWidth(): ReturnType<typeof useContainerWidth> {
  const screenWidth = Math.min(useWindowDimensions().width, SIZE.maxContentWidth);
  return useContainerWidth(screenWidth - HORIZONTAL_INSET);
}
