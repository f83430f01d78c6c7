import { listSuccessors, reversePairs } from '../precedence';
import { getCycleLimitMs, isStationAllowed, sumLoadsMs, type Assignment } from './assignment';
import { calculateCapacityMs, type Problem } from './problem';

/** Returns single tasks to their `original` station wherever that raises no cost. */
export function restoreTasks(
  problem: Problem,
  optimized: Assignment,
  original: Assignment,
): Assignment {
  const { objective, stations, taskTimesMs, precedencePairs } = problem;
  const successorsByTask = listSuccessors(taskTimesMs.length, precedencePairs);
  const predecessorsByTask = listSuccessors(taskTimesMs.length, reversePairs(precedencePairs));
  const cycleMs = getCycleLimitMs(problem, optimized);
  const loadsMs = sumLoadsMs(problem, optimized);
  const assignment = [...optimized];

  function canMove(task: number, stationIndex: number): boolean {
    return (
      isStationAllowed(problem, task, stationIndex) &&
      (objective.type === 'minCycleTime' || loadsMs.has(stationIndex)) &&
      (loadsMs.get(stationIndex) ?? 0) + taskTimesMs[task] <=
        calculateCapacityMs(stations[stationIndex], cycleMs) &&
      predecessorsByTask[task].every((predecessor) => assignment[predecessor] <= stationIndex) &&
      successorsByTask[task].every((successor) => assignment[successor] >= stationIndex)
    );
  }

  function restoreTask(task: number): boolean {
    if (!canMove(task, original[task])) return false;
    loadsMs.set(assignment[task], (loadsMs.get(assignment[task]) ?? 0) - taskTimesMs[task]);
    loadsMs.set(original[task], (loadsMs.get(original[task]) ?? 0) + taskTimesMs[task]);
    assignment[task] = original[task];
    return true;
  }

  let movedTasks = [...assignment.keys()].filter((task) => assignment[task] !== original[task]);
  for (let previousCount = Infinity; movedTasks.length < previousCount;) {
    previousCount = movedTasks.length;
    // Alternating the order lets a run of consecutive tasks return in one pass.
    movedTasks = movedTasks.filter((task) => !restoreTask(task)).reverse();
  }
  return assignment;
}
