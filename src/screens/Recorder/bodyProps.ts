import type { ReactNode } from 'react';
import type { RevisionAnalysis } from '@/domain/study/analyzeRevision';
import type { Revision } from '@/domain/study/schema';
import type { RecordingView } from '@/hooks/useRecordingView';

export type RecorderBodyProps = {
  view: RecordingView;
  /** The revision that `analysis` describes. It can be one press behind `view.revision`. */
  listedRevision: Revision;
  analysis: RevisionAnalysis;
  notice: ReactNode;
};
