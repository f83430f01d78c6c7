import sortBy from 'lodash/sortBy';
import { listSuccessors, sortTopologically } from '../precedence';
import { getCycleLimitMs, isStationAllowed, type Assignment } from './assignment';
import { calculateCapacityMs, type Problem } from './problem';

/** Entry `end` describes the best way to assign the first `end` tasks of the sequence. */
type Row = {
  costs: number[];
  /** Where the run of the row's station starts; `end` itself if the station stays empty. */
  startIndexes: number[];
};

type Partitioning = {
  problem: Problem;
  sequence: number[];
  original: Assignment;
  cycleMs: number;
  /** The cost of using a station, where a moved task costs 1. */
  stationCost: number;
};

function calculateRow(partitioning: Partitioning, previous: number[], stationIndex: number): Row {
  const { problem, sequence, original, cycleMs, stationCost } = partitioning;
  const capacityMs = calculateCapacityMs(problem.stations[stationIndex], cycleMs);
  const row = { costs: [...previous], startIndexes: [...previous.keys()] };
  // The starts of the runs that fit, in a monotonic queue: `starts[headIndex]` is the cheapest.
  const starts: { index: number; baseCost: number; baseLoadMs: number }[] = [];
  let headIndex = 0;
  let moveCount = 0;
  let loadMs = 0;
  sequence.forEach((task, index) => {
    const baseCost = previous[index] - moveCount;
    while (starts.length > headIndex && starts[starts.length - 1].baseCost >= baseCost)
      starts.pop();
    starts.push({ index, baseCost, baseLoadMs: loadMs });
    loadMs += problem.taskTimesMs[task];
    if (original[task] !== stationIndex) moveCount += 1;
    if (!isStationAllowed(problem, task, stationIndex)) headIndex = starts.length;
    while (headIndex < starts.length && loadMs - starts[headIndex].baseLoadMs > capacityMs) {
      headIndex += 1;
    }
    if (headIndex === starts.length) return;
    const cost = starts[headIndex].baseCost + moveCount + stationCost;
    if (cost >= row.costs[index + 1]) return;
    row.costs[index + 1] = cost;
    row.startIndexes[index + 1] = starts[headIndex].index;
  });
  return row;
}

/**
 * Keeps the sequence in which `optimized` performs the tasks and, by dynamic programming, cuts it
 * into stations so that the fewest tasks differ from `original` at no higher cost.
 */
export function* repartitionSequence(
  problem: Problem,
  optimized: Assignment,
  original: Assignment,
): Generator<void, Assignment> {
  const { objective, stations, precedencePairs } = problem;
  const taskCount = optimized.length;
  const topologicalOrder = sortTopologically(listSuccessors(taskCount, precedencePairs));
  const sequence = sortBy(topologicalOrder, (task) => optimized[task]);
  const cycleMs = getCycleLimitMs(problem, optimized);
  const stationCost = objective.type === 'minStationCount' ? taskCount + 1 : 0;
  const partitioning = { problem, sequence, original, cycleMs, stationCost };

  let costs = [0, ...sequence.map(() => Infinity)];
  const startIndexesByStation: number[][] = [];
  for (const stationIndex of stations.keys()) {
    const row = calculateRow(partitioning, costs, stationIndex);
    costs = row.costs;
    startIndexesByStation.push(row.startIndexes);
    yield;
  }

  const assignment = [...optimized];
  let endIndex = taskCount;
  for (let stationIndex = stations.length - 1; stationIndex >= 0; stationIndex -= 1) {
    const startIndex = startIndexesByStation[stationIndex][endIndex];
    for (const task of sequence.slice(startIndex, endIndex)) assignment[task] = stationIndex;
    endIndex = startIndex;
  }
  return assignment;
}
