import type { ReactElement } from 'react';
import type { RevisionProps } from '@/components/study/revisionProps';

/** A tab owns its virtualised list and shows `header` at the top of it. */
export type StudyTabProps = RevisionProps & {
  header: ReactElement;
  /** The scroll offset at which the list opens. */
  initialOffset: number;
};
