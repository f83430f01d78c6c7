import mapValues from 'lodash/mapValues';
import type { Database, Table } from '../database';
import { MS_PER_SECOND } from '../numbers/units';
import type { Settings } from '../settings';
import type { Study } from '../study/schema';
import { scalePlannedSteps } from './lineEdits';
import type { Line, LineElement, Station } from './schema';
import { resolveStationTime, resolveStudyTime } from './stationTime';

function isLinkedTo(element: LineElement, studyId: string): element is Station {
  return element.type === 'station' && element.studyId === studyId;
}

/** Returns -1 if no station of `line` links the study. */
export function findLinkedStationIndex(line: Line, studyId: string): number {
  return line.elements.findIndex((element) => isLinkedTo(element, studyId));
}

function usesStudy(line: Line, studyId: string): boolean {
  return findLinkedStationIndex(line, studyId) >= 0;
}

export function findLinesUsingStudy(lines: Table<Line>, studyId: string): Line[] {
  return Object.values(lines).filter((line) => usesStudy(line, studyId));
}

/** False if deleting `study` would leave a station of one of `lines` without a cycle time. */
export function hasTimeForLines(study: Study, lines: readonly Line[], settings: Settings): boolean {
  return lines.every(
    ({ timeBasis }) => resolveStudyTime(study.id, study, timeBasis, settings).time,
  );
}

function convertToKnownCycle(station: Station, line: Line, database: Database): Station {
  const { time } = resolveStationTime(station, line.timeBasis, database.studies, database.settings);
  const plannedSteps = time?.steps.map(
    ({ sourceKey, name, durationMs, isMachine, valueClass }) => ({
      id: sourceKey,
      name,
      durationMs,
      isMachine,
      valueClass,
    }),
  );
  return {
    ...station,
    studyId: undefined,
    knownCycleS: time && time.cycleMs / MS_PER_SECOND,
    plannedSteps: time && scalePlannedSteps(plannedSteps, time.cycleMs),
  };
}

/**
 * Turns each station that links the study into a known-cycle station with its current cycle and
 * steps. Call it while `database` still contains the study.
 */
export function unlinkStudyFromLines(database: Database, studyId: string): Database {
  const lines = mapValues(database.lines, (line) => {
    if (!usesStudy(line, studyId)) return line;
    const elements = line.elements.map((element) =>
      isLinkedTo(element, studyId) ? convertToKnownCycle(element, line, database) : element,
    );
    return { ...line, elements };
  });
  return { ...database, lines };
}
