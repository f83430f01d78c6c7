import type { LineTask } from './lineTasks';
import { getStationIndexes, listTasksAt, moveTasks, type Plan } from './plan';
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

/** Why `move` is not allowed, or null. Violations among the other tasks do not block it. */
export function findMoveRefusal(
  lineTasks: LineTask[],
  constraints: Constraints,
  plan: Plan,
  move: { tasks: number[]; stationId: string },
): MoveRefusal | null {
  const lockedTask = move.tasks.find((task) => constraints.isLockedByTask[task]);
  if (lockedTask !== undefined) return { type: 'locked', task: lockedTask };
  const fixedTask = listTasksAt(plan, move.stationId).find((task) => lineTasks[task].isFixed);
  if (fixedTask !== undefined) return { type: 'fixedStation', task: fixedTask };
  const violation = listOrderViolations(
    moveTasks(plan, move.tasks, move.stationId),
    constraints,
  ).find(({ predecessor, task }) => move.tasks.includes(predecessor) || move.tasks.includes(task));
  return violation ?? null;
}
