import sortedIndexOf from 'lodash/sortedIndexOf';
import { CYCLE_TOLERANCE_MS, type Problem } from './problem';

/** The station index of each task. */
export type Assignment = number[];

/** The load of each station that holds a task. */
export function sumLoadsMs(
  { taskTimesMs }: Problem,
  stationIndexByTask: (number | undefined)[],
): Map<number, number> {
  const loadsMs = new Map<number, number>();
  stationIndexByTask.forEach((stationIndex, task) => {
    if (stationIndex === undefined) return;
    loadsMs.set(stationIndex, (loadsMs.get(stationIndex) ?? 0) + taskTimesMs[task]);
  });
  return loadsMs;
}

function calculateCycleMs(problem: Problem, assignment: Assignment): number {
  let cycleMs = 0;
  sumLoadsMs(problem, assignment).forEach((loadMs, stationIndex) => {
    const { loadFactor, fixedMs } = problem.stations[stationIndex];
    cycleMs = Math.max(cycleMs, loadMs * loadFactor + fixedMs);
  });
  return cycleMs;
}

/** The figure that the objective minimises: the cycle time, or the number of stations in use. */
export function calculateCost(problem: Problem, assignment: Assignment): number {
  return problem.objective.type === 'minCycleTime'
    ? calculateCycleMs(problem, assignment)
    : new Set(assignment).size;
}

/** The longest cycle that an assignment may have and still be as good as `assignment`. */
export function getCycleLimitMs(problem: Problem, assignment: Assignment): number {
  const { objective } = problem;
  return objective.type === 'minCycleTime'
    ? calculateCycleMs(problem, assignment)
    : objective.cycleMs;
}

/** Renumbers the stations in use from 0 without gaps. */
export function compactStations(assignment: Assignment): Assignment {
  const usedIndexes = [...new Set(assignment)].sort((first, second) => first - second);
  return assignment.map((stationIndex) => sortedIndexOf(usedIndexes, stationIndex));
}

export function isStationAllowed(problem: Problem, task: number, stationIndex: number): boolean {
  const lockedStationIndex = problem.lockedStationIndexByTask[task];
  if (lockedStationIndex !== undefined) return stationIndex === lockedStationIndex;
  return stationIndex in problem.stations && !problem.stations[stationIndex].isClosed;
}

export function isValidAssignment(problem: Problem, assignment: Assignment): boolean {
  const { objective, precedencePairs, taskTimesMs } = problem;
  return (
    assignment.length === taskTimesMs.length &&
    assignment.every((stationIndex, task) => isStationAllowed(problem, task, stationIndex)) &&
    precedencePairs.every(([before, after]) => assignment[before] <= assignment[after]) &&
    (objective.type === 'minCycleTime' ||
      calculateCycleMs(problem, assignment) <= objective.cycleMs + CYCLE_TOLERANCE_MS)
  );
}
