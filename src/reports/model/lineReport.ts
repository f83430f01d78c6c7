import uniqBy from 'lodash/uniqBy';
import type { ResolvedLine } from '@/domain/line/resolveLine';
import type { SimRun } from '@/domain/simulation/schema';
import { hasLineChanged } from '@/domain/simulation/simRun';
import type { Revision, Study, Unit } from '@/domain/study/schema';
import type { ReportTask } from '../reportTask';
import type { ReportContext } from './reportContext';
import { buildStudyReport, type StudyReport } from './studyReport';

export type LineReport = ResolvedLine & {
  /** Of the line's own figures. Each study keeps its unit. */
  unit: Unit;
  /** Each linked study once, in flow order, at the revision that the line reads. */
  studyReports: StudyReport[];
  run?: SimRun;
  isRunOutdated: boolean;
};

export function listLinkedRevisions({
  stations,
}: ResolvedLine): { study: Study; revision: Revision }[] {
  const sources = stations.flatMap(({ source }) => source ?? []);
  return uniqBy(sources, ({ study }) => study.id);
}

export async function buildLineReport(
  resolvedLine: ResolvedLine,
  run: SimRun | undefined,
  context: ReportContext,
  task: ReportTask,
): Promise<LineReport> {
  const studyReports = await task.mapItems(
    listLinkedRevisions(resolvedLine),
    ({ study, revision }) => buildStudyReport(study, revision, context),
    0,
  );
  const isRunOutdated = run !== undefined && hasLineChanged(run, resolvedLine);
  const unit = context.settings.defaultUnit;
  return { ...resolvedLine, unit, studyReports, run, isRunOutdated };
}
