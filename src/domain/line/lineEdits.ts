import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import type { RecordContext } from '../commonSchemas';
import type { Table } from '../database';
import { assertWithinLimit } from '../limits';
import type { Line, LineElement, PlannedStep, Station } from './schema';
import { convertSecondsToMs } from './stationTime';

export type LineSettings = Pick<
  Line,
  'name' | 'shiftHours' | 'breakMinutes' | 'demandPerShift' | 'timeBasis'
>;

export const DEFAULT_LINE_SETTINGS: LineSettings = {
  name: '',
  shiftHours: 8,
  breakMinutes: 0,
  timeBasis: 'real',
};

export function createLine(settings: LineSettings, { createId, createdAt }: RecordContext): Line {
  return { ...settings, id: createId(), createdAt, elements: [] };
}

/** Element IDs are unique only within their line. Keeping them keeps `workOrder` valid. */
export function copyLine(line: Line, name: string, { createId, createdAt }: RecordContext): Line {
  return { ...line, id: createId(), createdAt, name, isSample: undefined };
}

/** The newest line comes first. */
export function sortLines(lines: Table<Line>): Line[] {
  return orderBy(Object.values(lines), ['createdAt', 'name'], ['desc', 'asc']);
}

/** The one-based number that a station at `elementIndex` has among the line's stations. */
export function getStationNumber(line: Line, elementIndex: number): number {
  return line.elements.slice(0, elementIndex).filter(({ type }) => type === 'station').length + 1;
}

/** Scales the steps so that they add up to `cycleMs` and keep their proportions. */
export function scalePlannedSteps(
  steps: readonly PlannedStep[] | undefined,
  cycleMs: number,
): PlannedStep[] | undefined {
  const sumMs = sumBy(steps, 'durationMs');
  if (!steps || sumMs === 0) return undefined;
  return steps.map((step) => ({ ...step, durationMs: step.durationMs * (cycleMs / sumMs) }));
}

/** A station with a known cycle keeps its breakdown; a linked one takes it from its study. */
function carryOverPlannedSteps(station: Station, previousStation: Station): Station {
  const { knownCycleS } = station;
  if (knownCycleS === undefined) return { ...station, plannedSteps: undefined };
  const plannedSteps =
    knownCycleS === previousStation.knownCycleS
      ? previousStation.plannedSteps
      : scalePlannedSteps(previousStation.plannedSteps, convertSecondsToMs(knownCycleS));
  return { ...station, plannedSteps };
}

/** Replaces the element with the same ID, or appends `element` if there is none. */
export function putElement(line: Line, element: LineElement): Line {
  assertWithinLimit('stopsPerElement', element.stops.length);
  const index = line.elements.findIndex(({ id }) => id === element.id);
  if (index < 0) return insertElement(line, element, line.elements.length);
  const previous = line.elements[index];
  const elements = line.elements.slice();
  elements[index] =
    element.type === 'station' && previous.type === 'station'
      ? carryOverPlannedSteps(element, previous)
      : element;
  return { ...line, elements };
}

export function insertElement(line: Line, element: LineElement, index: number): Line {
  assertWithinLimit('elementsPerLine', line.elements.length + 1);
  const elements = line.elements.slice();
  elements.splice(index, 0, element);
  return { ...line, elements };
}

export function removeElement(line: Line, elementId: string): Line {
  return { ...line, elements: line.elements.filter(({ id }) => id !== elementId) };
}

/** A move past either end changes nothing. */
export function moveElement(line: Line, fromIndex: number, toIndex: number): Line {
  if (toIndex < 0 || toIndex >= line.elements.length) return line;
  const element = line.elements[fromIndex];
  return insertElement(removeElement(line, element.id), element, toIndex);
}
