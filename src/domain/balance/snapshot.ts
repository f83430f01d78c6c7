import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { createRangeSchema, LINE_RANGES } from '../line/ranges';
import type { Line, Station } from '../line/schema';
import { MS_PER_SECOND } from '../numbers/units';
import type { LineTask } from './lineTasks';
import { listStations, removeEmptyStations, type Plan } from './plan';
import { listSuccessors, sortTopologically } from './precedence';
import { listPrecedencePairs, type Constraints } from './workOrder';

/** Per station ID, its tasks in an order that meets the constraints. Empty stations are absent. */
export function groupTasksByStation(
  plan: Plan,
  { predecessorsByTask }: Constraints,
): Map<string, number[]> {
  const pairs = listPrecedencePairs(predecessorsByTask);
  const sortedTasks = sortTopologically(listSuccessors(predecessorsByTask.length, pairs));
  return new Map(Object.entries(groupBy(sortedTasks, (task) => plan.stationIdByTask[task])));
}

function createPlannedStation(station: Station, lineTasks: LineTask[], tasks: number[]): Station {
  if (lineTasks[tasks[0]].isFixed) return station;
  const plannedSteps = tasks.map((task) => {
    const { name, durationMs, isMachine, valueClass } = lineTasks[task];
    return { id: String(task), name, durationMs, isMachine, valueClass };
  });
  const knownCycleS = sumBy(plannedSteps, 'durationMs') / MS_PER_SECOND;
  return { ...station, studyId: undefined, knownCycleS, plannedSteps };
}

/** `line` as `plan` arranges it: known-cycle stations with their steps, and no empty station. */
export function createSnapshotLine(
  line: Line,
  lineTasks: LineTask[],
  constraints: Constraints,
  plan: Plan,
): Line {
  const tasksByStation = groupTasksByStation(plan, constraints);
  const elements = removeEmptyStations(plan).elements.map((element) =>
    element.type === 'station'
      ? createPlannedStation(element, lineTasks, tasksByStation.get(element.id) ?? [])
      : element,
  );
  return { ...line, elements, workOrder: undefined };
}

/** A station whose cycle time is outside the range that a stored line allows. */
export function findUnsavableStation(snapshot: Line): Station | undefined {
  return listStations(snapshot).find(
    ({ knownCycleS }) => !createRangeSchema(LINE_RANGES.cycleS).safeParse(knownCycleS).success,
  );
}
