import type { ReactElement } from 'react';
import type { Revision, Study } from '@/domain/study/schema';

export type RevisionProps = { study: Study; revision: Revision };

/** A tab owns its virtualised list and shows `header` at the top of it. */
export type StudyTabProps = RevisionProps & {
  header: ReactElement;
  /** The scroll offset at which the list opens. */
  initialOffset: number;
};
