import differenceBy from 'lodash/differenceBy';
import { assertWithinLimit } from '../limits';
import type { Line, LineElement, Station } from '../line/schema';
import type { LineTask } from './lineTasks';

/** A proposed arrangement of a line's tasks. It is never stored, except as a snapshot line. */
export type Plan = { elements: LineElement[]; stationIdByTask: string[] };

export type NewStationContext = {
  createId: () => string;
  /** Formats the name of the n-th added station, counted from 1. */
  formatName: (stationNumber: number) => string;
};

export type PlanChanges = {
  moves: { task: number; from: Station; to: Station }[];
  addedStations: Station[];
  removedStations: Station[];
};

export function listStations({ elements }: Pick<Plan, 'elements'>): Station[] {
  return elements.filter((element) => element.type === 'station');
}

export function createOriginalPlan({ elements }: Line, tasks: LineTask[]): Plan {
  return { elements, stationIdByTask: tasks.map(({ originalStationId }) => originalStationId) };
}

/** Per task, the index of its station in `listStations(plan)`. */
export function getStationIndexes(plan: Plan): number[] {
  const indexById = new Map(listStations(plan).map(({ id }, index) => [id, index]));
  return plan.stationIdByTask.map((stationId) => indexById.get(stationId) ?? -1);
}

export function moveTasks(plan: Plan, tasks: number[], stationId: string): Plan {
  const stationIdByTask = [...plan.stationIdByTask];
  for (const task of tasks) stationIdByTask[task] = stationId;
  return { ...plan, stationIdByTask };
}

/** A single station without stops, under a name that none of `elements` has. */
export function createNewStation(elements: LineElement[], context: NewStationContext): Station {
  const names = new Set(elements.map(({ name }) => name));
  let stationNumber = 1;
  while (names.has(context.formatName(stationNumber))) stationNumber += 1;
  const name = context.formatName(stationNumber);
  return { type: 'station', id: context.createId(), name, parallel: 1, stops: [] };
}

export function addStation(
  plan: Plan,
  neighbor: { stationId: string; side: 'before' | 'after' },
  context: NewStationContext,
): Plan {
  assertWithinLimit('elementsPerLine', plan.elements.length + 1);
  const neighborIndex = plan.elements.findIndex(({ id }) => id === neighbor.stationId);
  const index = neighbor.side === 'before' ? neighborIndex : neighborIndex + 1;
  const elements = [...plan.elements];
  elements.splice(index, 0, createNewStation(plan.elements, context));
  return { ...plan, elements };
}

/** Removes the stations without tasks, or only those that `shouldRemove` selects. */
export function removeEmptyStations(
  plan: Plan,
  shouldRemove: (station: Station) => boolean = () => true,
): Plan {
  const usedIds = new Set(plan.stationIdByTask);
  const elements = plan.elements.filter(
    (element) => element.type !== 'station' || usedIds.has(element.id) || !shouldRemove(element),
  );
  return { ...plan, elements };
}

export function comparePlans(original: Plan, plan: Plan): PlanChanges {
  const [originalStations, stations] = [original, plan].map(listStations);
  const [originalIndexes, indexes] = [original, plan].map(getStationIndexes);
  const moves = indexes.map((stationIndex, task) => ({
    task,
    from: originalStations[originalIndexes[task]],
    to: stations[stationIndex],
  }));
  return {
    moves: moves.filter(({ from, to }) => from.id !== to.id),
    addedStations: differenceBy(stations, originalStations, 'id'),
    removedStations: differenceBy(originalStations, stations, 'id'),
  };
}
