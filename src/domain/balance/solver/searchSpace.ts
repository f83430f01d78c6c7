import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import { createPackingBounds, type PackingBound } from './packingBounds';
import type { Problem } from './problem';
import { createStationSequence, type StationSequence } from './stationSequence';
import type { Direction, TaskGraph } from './taskGraph';

export type TaskGraphs = Record<Direction, TaskGraph>;

type TaskRanking = {
  /** What assigning a task adds to a state's score. */
  bonusesMs: number[];
  bestFirstOrder: number[];
};

/** Everything that is constant during the search for one cycle time. */
export type SearchSpace = {
  problem: Problem;
  graphs: TaskGraphs;
  stationSequence: StationSequence;
  packingBounds: PackingBound[];
  rankings: Record<Direction, TaskRanking>;
};

/** Both are small, so that idle time decides a score and the bonuses break near ties. */
const TASK_TIME_WEIGHT = 0.02;
const POSITIONAL_WEIGHT = 0.01;

/** Long tasks and tasks with much work behind them go first: they are the hardest to fit later. */
function rankTasks(problem: Problem, graph: TaskGraph, capacityMs: number): TaskRanking {
  const { taskTimesMs, totalTimeMs } = problem;
  const priorities = taskTimesMs.map(
    (timeMs, task) =>
      (TASK_TIME_WEIGHT * timeMs) / capacityMs +
      (POSITIONAL_WEIGHT * graph.positionalWeightsMs[task]) / Math.max(1, totalTimeMs),
  );
  return {
    bonusesMs: priorities.map((priority, task) => priority * taskTimesMs[task]),
    bestFirstOrder: sortBy([...priorities.keys()], (task) => -priorities[task]),
  };
}

export function createSearchSpace(
  problem: Problem,
  graphs: TaskGraphs,
  cycleMs: number,
): SearchSpace {
  const stationSequence = createStationSequence(problem, cycleMs);
  const { maxCapacityMs } = stationSequence;
  return {
    problem,
    graphs,
    stationSequence,
    packingBounds: createPackingBounds(problem.taskTimesMs, maxCapacityMs),
    rankings: mapValues(graphs, (graph) => rankTasks(problem, graph, maxCapacityMs)),
  };
}
