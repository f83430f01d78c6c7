import { resolveLine } from '@/domain/line/resolveLine';
import { buildDatabase, createTestId, TEST_CONTEXT } from './builders';

/** Builders of stored records. Each option overrides the field of the same name. */

export function buildStop(fields = {}) {
  const stop = { kind: 'plannedStop', trigger: 'everyParts', interval: 100, durationS: 300 };
  return { id: createTestId(), ...stop, ...fields };
}

/** The station takes a known cycle of 30 s unless `fields` has a `studyId`. */
export function buildStation(fields = {}) {
  const source = fields.studyId ? {} : { knownCycleS: 30 };
  const station = { type: 'station', name: 'Press', parallel: 1, stops: [] };
  return { id: createTestId(), ...station, ...source, ...fields };
}

export function buildPlannedStep(name, durationMs, fields = {}) {
  return { id: createTestId(), name, durationMs, isMachine: false, ...fields };
}

export function buildBuffer(fields = {}) {
  const buffer = { type: 'buffer', name: 'Buffer', capacity: 20, handlingInS: 0, handlingOutS: 0 };
  return { id: createTestId(), ...buffer, stops: [], ...fields };
}

export function buildConveyor(fields = {}) {
  const conveyor = { type: 'conveyor', name: 'Conveyor', places: 3, transportS: 30 };
  return { id: createTestId(), ...conveyor, stops: [], ...fields };
}

export function buildLine(fields = {}) {
  return {
    id: createTestId(),
    name: 'Gear motor line',
    createdAt: TEST_CONTEXT.createdAt,
    shiftHours: 8,
    breakMinutes: 0,
    timeBasis: 'real',
    elements: [],
    ...fields,
  };
}

/** Press 30 s, Leak test 45 s on 2 machines, Gearbox 40 s: the line of acceptance check 8. */
export function buildThreeStationLine(fields = {}) {
  const elements = [
    buildStation({ name: 'Press', knownCycleS: 30 }),
    buildStation({ name: 'Leak test', knownCycleS: 45, parallel: 2 }),
    buildStation({ name: 'Gearbox', knownCycleS: 40 }),
  ];
  return buildLine({ elements, ...fields });
}

/** The same line with a 20-place buffer after Press: the line of acceptance check 9. */
export function buildBufferedLine(fields = {}) {
  const [firstStation, ...otherStations] = buildThreeStationLine().elements;
  return buildLine({ elements: [firstStation, buildBuffer(), ...otherStations], ...fields });
}

export function resolveWithStudies(line, studies = []) {
  const database = buildDatabase({ studies });
  return resolveLine(line, database.studies, database.settings);
}
