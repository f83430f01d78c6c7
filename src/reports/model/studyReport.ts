import partition from 'lodash/partition';
import { getAllItems } from '@/domain/pagedList';
import { compareRevisions, type RevisionComparison } from '@/domain/revisions/compareRevisions';
import type { StepAnalysis } from '@/domain/study/analysis/analyzeStep';
import {
  analyzeRevision,
  getAnalysisOptions,
  type RevisionAnalysis,
} from '@/domain/study/analyzeRevision';
import type { Cycle, Revision, Study, TimeEntry } from '@/domain/study/schema';
import { isRareStep } from '@/domain/study/study';
import { getTimeGrid } from '@/domain/times/timeGrid';
import { formatDate } from '@/locales/formatDate';
import { joinFacts } from '@/locales/formatText';
import type { ReportContext } from './reportContext';
import { buildCycleRows, type CycleRows } from './timeRows';

export type LabelledText = { label: string; text: string };

export type TimeStatus = 'deleted' | 'skipped' | 'removed' | 'outlier' | 'corrected' | 'typed';

/** What the PDF, the workbook and the CSV file say about one revision of a study. */
export type StudyReport = {
  study: Study;
  revision: Revision;
  analysis: RevisionAnalysis;
  /** The mode, the revision's number and its date. */
  subtitle: string;
  /** Only those that the user filled in. */
  details: LabelledText[];
  notes: LabelledText[];
  regularSteps: StepAnalysis[];
  rareSteps: StepAnalysis[];
  cycleRows: CycleRows[];
  deletedCount: number;
  /** True once the user has set anything that the standard time depends on. */
  hasStandardTime: boolean;
  comparison?: RevisionComparison & { previousRevision: Revision };
  getCycleNumber: (entry: TimeEntry) => number | undefined;
  getStepName: (entry: TimeEntry) => string;
  /** Empty for an ordinary time. */
  getStatuses: (entry: TimeEntry) => TimeStatus[];
};

function selectFilledTexts(texts: { label: string; text?: string }[]): LabelledText[] {
  return texts.filter((item): item is LabelledText => Boolean(item.text));
}

function hasStandardTime(revision: Revision, { steps }: RevisionAnalysis): boolean {
  return (
    revision.allowancePercent > 0 ||
    revision.recoveryPercent > 0 ||
    revision.partsPerCycle > 1 ||
    steps.some(({ step, appliedRatingPercent }) => appliedRatingPercent !== 100 || step.valueClass)
  );
}

function createEntryLookups(
  { method }: Study,
  revision: Revision,
  { outlierEntryIds }: RevisionAnalysis,
): Pick<StudyReport, 'getCycleNumber' | 'getStepName' | 'getStatuses'> {
  const cycleById = new Map<string | undefined, Cycle>();
  for (const cycle of getAllItems(revision.cycles)) cycleById.set(cycle.id, cycle);
  const nameByStepId = new Map<string | undefined, string>(
    revision.steps.map(({ id, name }) => [id, name]),
  );
  return {
    getCycleNumber({ cycleId }) {
      const cycle = cycleById.get(cycleId);
      return cycle && cycle.index + 1;
    },
    getStepName: ({ stepId }) => nameByStepId.get(stepId) ?? '',
    getStatuses(entry) {
      if (entry.deleted || cycleById.get(entry.cycleId)?.deleted) return ['deleted'];
      if (entry.kind === 'skipped') return ['skipped'];
      const statuses: TimeStatus[] = [];
      if (outlierEntryIds.has(entry.id)) statuses.push(method === 'iqr' ? 'removed' : 'outlier');
      if (entry.measuredDurationMs !== undefined) statuses.push('corrected');
      if (entry.isTyped) statuses.push('typed');
      return statuses;
    },
  };
}

export function buildStudyReport(
  study: Study,
  revision: Revision,
  context: ReportContext,
): StudyReport {
  const { t, settings } = context;
  const options = getAnalysisOptions(study, settings);
  const analysis = analyzeRevision(revision, options);
  const [rareSteps, regularSteps] = partition(analysis.steps, ({ step }) => isRareStep(step));
  const previousRevision = study.revisions.findLast(({ number }) => number < revision.number);
  return {
    study,
    revision,
    analysis,
    subtitle: joinFacts([
      t(`common.modes.${study.mode}`),
      t('revisions.name', { number: revision.number }),
      formatDate(revision.createdAt, context.language),
    ]),
    details: selectFilledTexts([
      { label: t('reports.study.workplace'), text: study.workplace },
      { label: t('reports.study.part'), text: study.part },
      { label: t('reports.study.operation'), text: study.operation },
      { label: t('reports.study.observer'), text: study.observer },
    ]),
    notes: selectFilledTexts([
      { label: t('reports.study.note'), text: study.note },
      { label: t('reports.study.revisionNote'), text: revision.note },
    ]),
    regularSteps,
    rareSteps,
    cycleRows: buildCycleRows(revision, regularSteps),
    deletedCount: getTimeGrid(revision, false).deletedCount,
    hasStandardTime: hasStandardTime(revision, analysis),
    comparison: previousRevision && {
      previousRevision,
      ...compareRevisions(previousRevision, revision, options),
    },
    ...createEntryLookups(study, revision, analysis),
  };
}

/** The reason of a special time, and the note of any time. */
export function describeRemark({ reason, note }: TimeEntry, { t }: ReportContext): string {
  const isReasonShown = reason !== undefined && !(reason === 'other' && note);
  return joinFacts([isReasonShown && t(`reports.reason.${reason}`), note]);
}
