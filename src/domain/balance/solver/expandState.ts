import type { Beam } from './beam';
import { enumerateLoads } from './enumerateLoads';
import type { SearchSpace } from './searchSpace';
import {
  createChildState,
  getStateKey,
  meetsPackingBounds,
  sumTaskValues,
  type OpenState,
  type SearchState,
} from './searchState';
import type { StationChoice } from './stationSequence';
import { markAssigned, type Direction } from './taskGraph';

/** `score` is the slack that remains plus the state's bonus; a complete assignment ranks first. */
export type Candidate = { parent: OpenState; state: SearchState; score: number };

/** One level of the search: every state in it gets one more station. */
export type Level = {
  direction: Direction;
  nextBeam: Beam<Candidate>;
  nodeLimit: number;
  /** A state is left after this many loads that use no more than their share of the slack. */
  tightLoadLimit: number;
};

function listAvailableTasks(bestFirstOrder: number[], pendingCounts: number[]): number[] {
  const tasks: number[] = [];
  for (let index = 0; index < bestFirstOrder.length; index += 1) {
    if (pendingCounts[bestFirstOrder[index]] === 0) tasks.push(bestFirstOrder[index]);
  }
  return tasks;
}

/** Offers each load of `choice` to the next beam. Returns false if some load was not examined. */
export function expandState(
  space: SearchSpace,
  parent: OpenState,
  choice: StationChoice,
  { direction, nextBeam, nodeLimit, tightLoadLimit }: Level,
): boolean {
  const { taskTimesMs, stations, lockedStationIndexByTask } = space.problem;
  const graph = space.graphs[direction];
  const { bonusesMs, bestFirstOrder } = space.rankings[direction];
  const { remainingTimeMs, remainingTaskCount, range } = parent.state;
  const { isClosed } = stations[choice.stationIndex];
  const parentCounts = parent.pendingCounts[direction];

  const slackMs = choice.capacityMs + choice.remainingCapacityMs - remainingTimeMs;
  const dueTasks = graph.dueTasksByStation[choice.stationIndex].filter(
    (task) => parentCounts[task] >= 0,
  );
  const freeCapacityMs = choice.capacityMs - sumTaskValues(taskTimesMs, dueTasks);
  if (slackMs < 0 || freeCapacityMs < 0) return true;
  if (isClosed && dueTasks.some((task) => lockedStationIndexByTask[task] === undefined)) {
    return true;
  }

  let tightLoadCount = 0;
  function addCandidateLoad(optionalTasks: number[], idleMs: number): boolean {
    const tasks = dueTasks.concat(optionalTasks);
    if (tasks.length === 0) return true;
    const bonusMs = parent.state.bonusMs + sumTaskValues(bonusesMs, tasks);
    const score =
      tasks.length === remainingTaskCount ? Number.MAX_VALUE : slackMs - idleMs + bonusMs;
    if (nextBeam.accepts(score)) {
      const state = createChildState(space, parent.state, choice, tasks, bonusMs);
      if (!meetsPackingBounds(space, state)) return true;
      nextBeam.add(getStateKey(state), { parent, state, score });
    }
    if (idleMs * range.openCount <= slackMs) tightLoadCount += 1;
    return tightLoadCount < tightLoadLimit;
  }

  const pendingCounts = markAssigned(graph, parentCounts, dueTasks);
  const availableTasks = isClosed ? [] : listAvailableTasks(bestFirstOrder, pendingCounts);
  return enumerateLoads({
    graph,
    taskTimesMs,
    pendingCounts,
    availableTasks,
    capacityMs: freeCapacityMs,
    maxIdleMs: slackMs,
    nodeLimit,
    onLoad: addCandidateLoad,
  });
}
