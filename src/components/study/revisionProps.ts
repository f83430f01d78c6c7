import type { Revision, Study } from '@/domain/study/schema';

export type RevisionProps = { study: Study; revision: Revision };
