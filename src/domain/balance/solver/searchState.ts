import sum from 'lodash/sum';
import type { Assignment } from './assignment';
import type { SearchSpace } from './searchSpace';
import type { StationChoice, StationRange } from './stationSequence';
import { markAssigned, type Direction } from './taskGraph';

/** A partial assignment: its parent's stations, plus `tasks` at `stationIndex`. */
export type SearchState = {
  parent: SearchState | null;
  stationIndex: number;
  tasks: number[];
  assignedMask: bigint;
  range: StationRange;
  remainingTaskCount: number;
  remainingTimeMs: number;
  /** Per packing bound, the weight of the unassigned tasks. */
  remainingWeights: number[];
  /** The sum of the assigned tasks' bonuses. */
  bonusMs: number;
};

/** A state in the beam. The counts take linear time, so only retained states get them. */
export type OpenState = { state: SearchState; pendingCounts: Record<Direction, number[]> };

export function sumTaskValues(valueByTask: number[], tasks: number[]): number {
  let total = 0;
  for (let index = 0; index < tasks.length; index += 1) total += valueByTask[tasks[index]];
  return total;
}

export function createRootState(space: SearchSpace, stationCount: number): OpenState {
  const { problem, graphs, packingBounds } = space;
  return {
    state: {
      parent: null,
      stationIndex: -1,
      tasks: [],
      assignedMask: 0n,
      range: { firstIndex: 0, lastIndex: problem.stations.length - 1, openCount: stationCount },
      remainingTaskCount: problem.taskTimesMs.length,
      remainingTimeMs: problem.totalTimeMs,
      remainingWeights: packingBounds.map(({ taskWeights }) => sum(taskWeights)),
      bonusMs: 0,
    },
    pendingCounts: {
      forward: graphs.forward.initialPendingCounts.slice(),
      backward: graphs.backward.initialPendingCounts.slice(),
    },
  };
}

export function createChildState(
  { problem, packingBounds }: SearchSpace,
  parent: SearchState,
  { stationIndex, remainingRange }: StationChoice,
  tasks: number[],
  bonusMs: number,
): SearchState {
  return {
    parent,
    stationIndex,
    tasks,
    assignedMask: tasks.reduce((mask, task) => mask | problem.taskMasks[task], parent.assignedMask),
    range: remainingRange,
    remainingTaskCount: parent.remainingTaskCount - tasks.length,
    remainingTimeMs: parent.remainingTimeMs - sumTaskValues(problem.taskTimesMs, tasks),
    remainingWeights: parent.remainingWeights.map(
      (weight, index) => weight - sumTaskValues(packingBounds[index].taskWeights, tasks),
    ),
    bonusMs,
  };
}

export function openState(
  { graphs }: SearchSpace,
  parent: OpenState,
  state: SearchState,
): OpenState {
  const { forward, backward } = parent.pendingCounts;
  return {
    state,
    pendingCounts: {
      forward: markAssigned(graphs.forward, forward, state.tasks),
      backward: markAssigned(graphs.backward, backward, state.tasks),
    },
  };
}

/** States with the same key have the same remaining problem. */
export function getStateKey({ assignedMask, range }: SearchState): string {
  return `${assignedMask.toString(32)} ${range.firstIndex} ${range.lastIndex}`;
}

export function meetsPackingBounds({ packingBounds }: SearchSpace, state: SearchState): boolean {
  return packingBounds.every(
    ({ stationWeight }, index) =>
      state.remainingWeights[index] <= stationWeight * state.range.openCount,
  );
}

export function collectAssignment(finalState: SearchState): Assignment {
  const assignment: Assignment = [];
  for (let state: SearchState | null = finalState; state; state = state.parent) {
    for (const task of state.tasks) assignment[task] = state.stationIndex;
  }
  return assignment;
}
