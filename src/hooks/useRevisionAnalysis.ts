import {
  analyzeRevision,
  getAnalysisOptions,
  type RevisionAnalysis,
} from '@/domain/study/analyzeRevision';
import type { Revision, Study } from '@/domain/study/schema';
import { useDatabase } from '@/store/databaseStore';

/** Analyses `revision` with the study's method and the current settings. */
export function useRevisionAnalysis(study: Study, revision: Revision): RevisionAnalysis {
  const settings = useDatabase((database) => database.settings);
  return analyzeRevision(revision, getAnalysisOptions(study, settings));
}
