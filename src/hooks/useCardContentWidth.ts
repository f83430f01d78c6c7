import { useContainerWidth } from './useContainerWidth';
import { useScreenLayout } from './useScreenLayout';

/** Starts from the width inside a full-width card, so that a chart draws in the first render. */
export function useCardContentWidth(): ReturnType<typeof useContainerWidth> {
  return useContainerWidth(useScreenLayout().cardContentWidth);
}
