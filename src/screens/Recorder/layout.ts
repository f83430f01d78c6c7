import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { RevisionAnalysis } from '@/domain/study/analyzeRevision';
import type { Revision } from '@/domain/study/schema';
import type { RecordingView } from '@/hooks/useRecordingView';
import { SIZE, SPACING } from '@/theme/metrics';

export type RecorderBodyProps = {
  view: RecordingView;
  /** The revision that `analysis` describes. It can be one press behind `view.revision`. */
  listedRevision: Revision;
  analysis: RevisionAnalysis;
  notice: ReactNode;
};

const MIN_REGULAR_HEIGHT = 760;

type RecorderLayout = {
  /** On a short screen the current step and the controls come first. */
  isCompact: boolean;
  contentWidth: number;
  cardContentWidth: number;
  fontScale: number;
};

export function useRecorderLayout(): RecorderLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, SIZE.maxContentWidth) - 2 * SPACING.lg;
  return {
    isCompact: height / fontScale < MIN_REGULAR_HEIGHT,
    contentWidth,
    cardContentWidth: contentWidth - 2 * SPACING.lg - 2,
    fontScale,
  };
}
