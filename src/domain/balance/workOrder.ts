import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import type { LineTask } from './lineTasks';
import { findCycle, type PrecedencePair } from './precedence';
import type { WorkOrder } from './schema';

/** A line's work order, applied to its current tasks. It contains no cycle. */
export type Constraints = { predecessorsByTask: number[][]; isLockedByTask: boolean[] };

export function getDefaultPredecessors(task: number): number[] {
  return task === 0 ? [] : [task - 1];
}

function isLockedByDefault({ isFixed, isMachine }: LineTask): boolean {
  return isFixed || isMachine;
}

export function listPrecedencePairs(predecessorsByTask: number[][]): PrecedencePair[] {
  return predecessorsByTask.flatMap((predecessors, task) =>
    predecessors.map((predecessor): PrecedencePair => [predecessor, task]),
  );
}

/** The tasks of a cycle, each needed before the next, or null if the order is acyclic. */
export function findOrderCycle(predecessorsByTask: number[][]): number[] | null {
  return findCycle(predecessorsByTask.length, listPrecedencePairs(predecessorsByTask));
}

/**
 * Applies a stored work order to tasks that may have changed since. Where a choice no longer
 * holds, the safe default returns; `repairedTasks` lists those tasks.
 */
export function resolveWorkOrder(
  tasks: LineTask[],
  workOrder: WorkOrder | undefined,
): Constraints & { repairedTasks: number[] } {
  const indexByKey = new Map(tasks.map(({ key }, task) => [key, task]));
  const storedPredecessors = new Map(Object.entries(workOrder?.predecessorKeysByTask ?? {}));
  const storedLocks = new Map(Object.entries(workOrder?.isLockedByTask ?? {}));
  const repairedTasks = new Set<number>();

  const predecessorsByTask = tasks.map(({ key }, task) => {
    const keys = storedPredecessors.get(key);
    if (!keys) return getDefaultPredecessors(task);
    const predecessors = keys.flatMap((predecessorKey) => indexByKey.get(predecessorKey) ?? []);
    if (predecessors.length === keys.length) return predecessors;
    repairedTasks.add(task);
    return union(predecessors, getDefaultPredecessors(task));
  });

  // Defaults point backwards, so every cycle has a stored choice that does not.
  for (let cycle; (cycle = findOrderCycle(predecessorsByTask));) {
    for (const task of cycle) {
      if (predecessorsByTask[task].every((predecessor) => predecessor < task)) continue;
      predecessorsByTask[task] = getDefaultPredecessors(task);
      repairedTasks.add(task);
    }
  }

  const isLockedByTask = tasks.map(
    (task) => task.isFixed || (storedLocks.get(task.key) ?? isLockedByDefault(task)),
  );
  return { predecessorsByTask, isLockedByTask, repairedTasks: [...repairedTasks] };
}

/** The stored form of `constraints`: only what differs from the default. */
export function serializeWorkOrder(tasks: LineTask[], constraints: Constraints): WorkOrder {
  const workOrder: WorkOrder = { predecessorKeysByTask: {}, isLockedByTask: {} };
  tasks.forEach((lineTask, task) => {
    const predecessors = constraints.predecessorsByTask[task];
    const isLocked = constraints.isLockedByTask[task];
    if (!isEqual(predecessors, getDefaultPredecessors(task))) {
      workOrder.predecessorKeysByTask[lineTask.key] = predecessors.map((index) => tasks[index].key);
    }
    if (isLocked !== isLockedByDefault(lineTask)) workOrder.isLockedByTask[lineTask.key] = isLocked;
  });
  return workOrder;
}
