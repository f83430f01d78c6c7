import type { LineTask } from './lineTasks';
import { getStationIndexes, type Plan } from './plan';
import { listPrecedencePairs, type Constraints } from './workOrder';

/** `task` stands at an earlier station than `predecessor`. */
export type OrderViolation = { type: 'order'; predecessor: number; task: number };

export type MoveRefusal =
  | OrderViolation
  | { type: 'locked'; task: number }
  /** `task` is the known cycle of the target station. */
  | { type: 'fixedStation'; task: number };

export function listOrderViolations(plan: Plan, constraints: Constraints): OrderViolation[] {
  const stationIndexes = getStationIndexes(plan);
  return listPrecedencePairs(constraints.predecessorsByTask)
    .filter(([predecessor, task]) => stationIndexes[predecessor] > stationIndexes[task])
    .map(([predecessor, task]) => ({ type: 'order', predecessor, task }));
}

/**
 * Returns a function that gives the reason why `movedTasks` may not move to a station, or null.
 * Violations among the other tasks do not block the move.
 */
export function createMoveCheck(
  lineTasks: LineTask[],
  constraints: Constraints,
  plan: Plan,
  movedTasks: number[],
): (stationIndex: number) => MoveRefusal | null {
  const stationIndexes = getStationIndexes(plan);
  const moved = new Set(movedTasks);
  const lockedTask = movedTasks.find((task) => constraints.isLockedByTask[task]);
  const fixedTasks = [...lineTasks.keys()].filter((task) => lineTasks[task].isFixed);
  const crossingPairs = listPrecedencePairs(constraints.predecessorsByTask).filter(
    ([predecessor, task]) => moved.has(predecessor) !== moved.has(task),
  );
  return (stationIndex) => {
    if (lockedTask !== undefined) return { type: 'locked', task: lockedTask };
    const fixedTask = fixedTasks.find((task) => stationIndexes[task] === stationIndex);
    if (fixedTask !== undefined) return { type: 'fixedStation', task: fixedTask };
    const getIndex = (task: number): number =>
      moved.has(task) ? stationIndex : stationIndexes[task];
    const pair = crossingPairs.find(
      ([predecessor, task]) => getIndex(predecessor) > getIndex(task),
    );
    return pair ? { type: 'order', predecessor: pair[0], task: pair[1] } : null;
  };
}
