import type { Table } from '../database';
import { roundHalfUp } from '../numbers/rounding';
import { MS_PER_SECOND } from '../numbers/units';
import type { Settings } from '../settings';
import { memoizeByRevision } from '../study/memoizeByRevision';
import type { Revision, Study, ValueClass } from '../study/schema';
import { summarizeRevision, type SummaryOptions } from '../study/summarizeRevision';
import { LINE_RANGES } from './ranges';
import type { Line, Station } from './schema';

export type StationStep = {
  /** Unique in the line, even if two stations link one study. Survives new revisions. */
  key: string;
  /** The key of the study's step, or the ID of the planned step. */
  sourceKey: string;
  name: string;
  /** Per part on one machine, on the line's time basis. Not rounded. */
  durationMs: number;
  isMachine: boolean;
  valueClass?: ValueClass;
};

export type StationTime = {
  /** Per part on one machine, in whole milliseconds. */
  cycleMs: number;
  /** In work order; they add up to `cycleMs` within 1 ms. Empty for a plain known cycle. */
  steps: StationStep[];
  /** Absent for a known cycle. */
  source?: { study: Study; revision: Revision; isCurrentRevision: boolean };
};

export type StationProblem = 'noSource' | 'missingStudy' | 'noCompleteCycle' | 'cycleOutOfRange';

export type StationTimeResult =
  { time: StationTime; problem?: undefined } | { time?: undefined; problem: StationProblem };

type TimeSource = Pick<Station, 'id' | 'studyId' | 'knownCycleS' | 'plannedSteps'>;

export function convertSecondsToMs(durationS: number): number {
  return roundHalfUp(durationS * MS_PER_SECOND);
}

function createStationStep(
  stationId: string,
  sourceKey: string,
  { name, isMachine, valueClass }: Pick<StationStep, 'name' | 'isMachine' | 'valueClass'>,
  durationMs: number,
): StationStep {
  return { key: `${stationId}/${sourceKey}`, sourceKey, name, durationMs, isMachine, valueClass };
}

function resolveKnownTime({ id, knownCycleS, plannedSteps = [] }: TimeSource): StationTimeResult {
  if (knownCycleS === undefined) return { problem: 'noSource' };
  const steps = plannedSteps.map((step) => createStationStep(id, step.id, step, step.durationMs));
  return { time: { cycleMs: convertSecondsToMs(knownCycleS), steps } };
}

const getRevisionTime = memoizeByRevision(
  (
    revision,
    stationId: string,
    timeBasis: Line['timeBasis'],
    options: SummaryOptions,
  ): StationTimeResult => {
    const summary = summarizeRevision(revision, options);
    const { realCycleMs, standardTime } = summary;
    if (realCycleMs === null || standardTime === null) return { problem: 'noCompleteCycle' };

    const isStandard = timeBasis === 'standard';
    const perPartMs = isStandard
      ? standardTime.timePerUnitMs
      : realCycleMs / revision.partsPerCycle;
    const cycleMs = roundHalfUp(perPartMs);
    const { min: minCycleS, max: maxCycleS } = LINE_RANGES.cycleS;
    if (cycleMs < convertSecondsToMs(minCycleS) || cycleMs > convertSecondsToMs(maxCycleS)) {
      return { problem: 'cycleOutOfRange' };
    }

    const scaleRatio = perPartMs / (isStandard ? standardTime.basicTimeMs : realCycleMs);
    const steps = summary.steps.map(({ step, basicTimeMs, contributionMs }) =>
      createStationStep(
        stationId,
        step.key,
        step,
        (isStandard ? basicTimeMs : contributionMs) * scaleRatio,
      ),
    );
    return { time: { cycleMs, steps } };
  },
);

/** Reads the newest revision that has a complete cycle. `stationId` prefixes the step keys. */
export function resolveStudyTime(
  stationId: string,
  study: Study,
  timeBasis: Line['timeBasis'],
  { iqrFactor }: Settings,
): StationTimeResult {
  const options = { method: study.method, iqrFactor };
  const revision = study.revisions.findLast(
    (candidate) => summarizeRevision(candidate, options).completeCycleCount > 0,
  );
  if (!revision) return { problem: 'noCompleteCycle' };
  const result = getRevisionTime(revision, stationId, timeBasis, options);
  if (!result.time) return result;
  const isCurrentRevision = revision.id === study.currentRevisionId;
  return { time: { ...result.time, source: { study, revision, isCurrentRevision } } };
}

export function resolveStationTime(
  station: TimeSource,
  timeBasis: Line['timeBasis'],
  studies: Table<Study>,
  settings: Settings,
): StationTimeResult {
  if (station.studyId === undefined) return resolveKnownTime(station);
  if (!Object.hasOwn(studies, station.studyId)) return { problem: 'missingStudy' };
  return resolveStudyTime(station.id, studies[station.studyId], timeBasis, settings);
}
