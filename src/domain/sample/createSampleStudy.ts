import { subDays } from 'date-fns/subDays';
import type { RecordContext } from '../commonSchemas';
import { addRevision } from '../revisions/revisionEdits';
import { appendTime, getTimeKind, type NewTimeEntry } from '../study/appendTime';
import type { Revision, Study, StudyMode } from '../study/schema';
import { createStudy, getCurrentRevision, replaceRevision } from '../study/study';
import type { SampleRevision, SampleStudy, SampleStudyKey } from './sampleStudies';
import type { SampleTexts } from './texts';

const ALLOWANCE_PERCENT = 10;
const SCATTER_RATIO = { manual: 0.13, machine: 0.01 };

/** The IDs are fixed, so that loading the sample again finds its records. */
export function getSampleStudyId(key: SampleStudyKey): string {
  return `sample-${key}`;
}

/** A Lehmer generator, so that every device shows the same figures. Values lie in (-1, 1). */
function createScatterGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return (2 * state) / modulus - 1;
  };
}

function addTimes(
  emptyRevision: Revision,
  mode: StudyMode,
  { cycleCount, durationsMs, outlier, interruptions = [] }: SampleRevision,
  createId: () => string,
): Revision {
  const getScatter = createScatterGenerator(durationsMs[0]);
  let revision = emptyRevision;
  let endMs = 0;

  function addTime(cycleIndex: number, entry: Omit<NewTimeEntry, 'startMs'>): void {
    const startMs = endMs;
    endMs += entry.durationMs;
    revision = appendTime(revision, cycleIndex, { ...entry, startMs, endMs }, createId);
  }

  for (let cycleIndex = 0; cycleIndex < cycleCount; cycleIndex += 1) {
    emptyRevision.steps.forEach(({ id: stepId, isMachine }, stepIndex) => {
      const isThisCell = (cell?: { cycleIndex: number; stepIndex: number }): boolean =>
        cell?.cycleIndex === cycleIndex && cell.stepIndex === stepIndex;
      for (const { durationMs, reason } of interruptions.filter(isThisCell)) {
        addTime(cycleIndex, { stepId, kind: 'special', durationMs, reason });
      }
      const scatterRatio = getScatter() * SCATTER_RATIO[isMachine ? 'machine' : 'manual'];
      const factor = outlier && isThisCell(outlier) ? outlier.factor : 1 + scatterRatio;
      const durationMs = Math.round(durationsMs[stepIndex] * factor);
      addTime(cycleIndex, { stepId, kind: getTimeKind(mode), durationMs });
    });
  }
  return revision;
}

export function createSampleStudy(
  { key, mode, method, steps: stepFields, revisions }: SampleStudy,
  texts: SampleTexts,
  { createId, createdAt }: RecordContext,
): Study {
  const { name, workplace, stepNames } = texts.studies[key];
  const getContext = ({ ageDays }: SampleRevision): RecordContext => ({
    createId,
    createdAt: subDays(createdAt, ageDays).toISOString(),
  });
  let study = createStudy(
    { name, mode, method, unit: 's', stepNames: stepNames.split('\n') },
    getContext(revisions[0]),
  );
  revisions.forEach((sampleRevision, revisionIndex) => {
    if (revisionIndex > 0)
      study = addRevision(study, texts.revisionNote, getContext(sampleRevision));
    const revision = getCurrentRevision(study);
    const steps = revision.steps.map((step, stepIndex) => ({ ...step, ...stepFields[stepIndex] }));
    const ratedRevision = { ...revision, steps, allowancePercent: ALLOWANCE_PERCENT };
    study = replaceRevision(study, addTimes(ratedRevision, mode, sampleRevision, createId));
  });
  return { ...study, id: getSampleStudyId(key), workplace, part: texts.part, isSample: true };
}
