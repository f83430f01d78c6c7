import max from 'lodash/max';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import sortedIndexBy from 'lodash/sortedIndexBy';
import { countPredecessors, listSuccessors, reversePairs, sortTopologically } from '../precedence';
import type { Problem } from './problem';

/** Stations are filled from the start of the line (forward) or from its end (backward). */
export type Direction = 'forward' | 'backward';

/** The precedence graph as seen in one direction: backward, every pair is reversed. */
export type TaskGraph = {
  successorsByTask: number[][];
  /**
   * Per task, its number of predecessors; a task is available once its count reaches 0. A locked
   * task counts one more, so that it enters a load only as a due task.
   */
  initialPendingCounts: number[];
  /** Per task, its time plus the times of all its descendants. */
  positionalWeightsMs: number[];
  /** Per station: the tasks that must be assigned once it is filled. */
  dueTasksByStation: number[][];
  /** Per task, the tasks that may replace it in a load, shortest first. */
  dominatingTasksByTask: number[][];
};

type Precedence = Pick<Problem, 'taskTimesMs' | 'precedencePairs' | 'lockedStationIndexByTask'>;

type OrientedGraph = { successorsByTask: number[][]; successorsFirstOrder: number[] };

function orientGraph(
  { taskTimesMs, precedencePairs }: Precedence,
  direction: Direction,
): OrientedGraph {
  const pairs = direction === 'forward' ? precedencePairs : reversePairs(precedencePairs);
  const successorsByTask = listSuccessors(taskTimesMs.length, pairs);
  return { successorsByTask, successorsFirstOrder: sortTopologically(successorsByTask).reverse() };
}

/** Per task, the last station (backward: the first) that its own and its descendants' locks allow. */
export function findDueStations(problem: Precedence, direction: Direction): (number | undefined)[] {
  const { successorsByTask, successorsFirstOrder } = orientGraph(problem, direction);
  const selectEarliest = direction === 'forward' ? min : max;
  const dueStations = [...problem.lockedStationIndexByTask];
  for (const task of successorsFirstOrder) {
    const affectedTasks = [task, ...successorsByTask[task]];
    dueStations[task] = selectEarliest(affectedTasks.map((other) => dueStations[other]));
  }
  return dueStations;
}

/** Longer replacements rarely fit, and checking them all would slow down every load. */
const MAX_DOMINATING_TASK_COUNT = 50;

/** Jackson's rule: a task dominates another that is no longer and has no descendant it lacks. */
function* listDominatingTasks(
  taskTimesMs: number[],
  descendantMasks: bigint[],
): Generator<void, number[][]> {
  const getTimeMs = (task: number): number => taskTimesMs[task];
  const shortestFirstOrder = sortBy([...taskTimesMs.keys()], getTimeMs);

  /** `other` is at least as long as `task`. */
  function isDominating(other: number, task: number): boolean {
    if ((descendantMasks[other] & descendantMasks[task]) !== descendantMasks[task]) return false;
    const isEquivalent =
      taskTimesMs[other] === taskTimesMs[task] && descendantMasks[other] === descendantMasks[task];
    return !isEquivalent || other < task;
  }

  const dominatingTasksByTask: number[][] = [];
  for (const task of taskTimesMs.keys()) {
    const others: number[] = [];
    let index = sortedIndexBy(shortestFirstOrder, task, getTimeMs);
    for (; index < taskTimesMs.length && others.length < MAX_DOMINATING_TASK_COUNT; index += 1) {
      if (isDominating(shortestFirstOrder[index], task)) others.push(shortestFirstOrder[index]);
    }
    dominatingTasksByTask.push(others);
    yield;
  }
  return dominatingTasksByTask;
}

function sumMaskedTimesMs(taskTimesMs: number[], mask: bigint): number {
  const digits = mask.toString(2);
  let sumMs = 0;
  for (let index = digits.indexOf('1'); index >= 0; index = digits.indexOf('1', index + 1)) {
    sumMs += taskTimesMs[digits.length - 1 - index];
  }
  return sumMs;
}

/** Takes quadratic time, so it yields after each task. */
export function* buildTaskGraph(
  problem: Problem,
  direction: Direction,
): Generator<void, TaskGraph> {
  const { taskTimesMs, lockedStationIndexByTask } = problem;
  const { successorsByTask, successorsFirstOrder } = orientGraph(problem, direction);
  const descendantMasks = taskTimesMs.map(() => 0n);
  const positionalWeightsMs = [...taskTimesMs];
  for (const task of successorsFirstOrder) {
    for (const successor of successorsByTask[task]) {
      descendantMasks[task] |= descendantMasks[successor] | problem.taskMasks[successor];
    }
    positionalWeightsMs[task] += sumMaskedTimesMs(taskTimesMs, descendantMasks[task]);
    yield;
  }
  const dueTasksByStation = problem.stations.map((): number[] => []);
  findDueStations(problem, direction).forEach((stationIndex, task) => {
    if (stationIndex !== undefined) dueTasksByStation[stationIndex].push(task);
  });
  return {
    successorsByTask,
    initialPendingCounts: countPredecessors(successorsByTask).map((count, task) =>
      lockedStationIndexByTask[task] === undefined ? count : count + 1,
    ),
    positionalWeightsMs,
    dueTasksByStation,
    dominatingTasksByTask: yield* listDominatingTasks(taskTimesMs, descendantMasks),
  };
}

/** Returns a copy of `pendingCounts` in which `tasks` are assigned, which a negative count marks. */
export function markAssigned(graph: TaskGraph, pendingCounts: number[], tasks: number[]): number[] {
  const counts = pendingCounts.slice();
  for (let index = 0; index < tasks.length; index += 1) {
    const successors = graph.successorsByTask[tasks[index]];
    counts[tasks[index]] = -1;
    for (let edge = 0; edge < successors.length; edge += 1) counts[successors[edge]] -= 1;
  }
  return counts;
}
