import type { Assignment } from './assignment';
import { createBeam } from './beam';
import { expandState, type Candidate, type Level } from './expandState';
import { meetsPigeonholeBound } from './packingBounds';
import type { SearchSpace } from './searchSpace';
import {
  collectAssignment,
  createRootState,
  meetsPackingBounds,
  openState,
  type OpenState,
  type SearchState,
} from './searchState';
import type { Direction } from './taskGraph';

export type Strategy = { width: number; direction: Direction | 'adaptive' };

/** `infeasible` is a proof; `unknown` means that a limit discarded part of the search tree. */
type SearchOutcome = Assignment | 'infeasible' | 'unknown';

const BASE_NODE_LIMIT = 1_000;
/** Keeps one expansion within a time slice. */
const MAX_NODE_LIMIT = 16_000;
const BASE_TIGHT_LOAD_LIMIT = 5;

function meetsLowerBounds(space: SearchSpace, root: SearchState): boolean {
  const { taskTimesMs, totalTimeMs } = space.problem;
  const { calculateRangeCapacityMs, maxCapacityMs } = space.stationSequence;
  return (
    root.range.openCount > 0 &&
    calculateRangeCapacityMs(root.range) >= totalTimeMs &&
    meetsPackingBounds(space, root) &&
    meetsPigeonholeBound(taskTimesMs, maxCapacityMs, root.range.openCount)
  );
}

/** The end of the line with fewer available tasks has less freedom, so it is decided first. */
function selectConstrainedDirection({ pendingCounts }: OpenState): Direction {
  const countAvailable = (counts: number[]): number => counts.filter((count) => count === 0).length;
  return countAvailable(pendingCounts.forward) <= countAvailable(pendingCounts.backward)
    ? 'forward'
    : 'backward';
}

function createLevel({ width, direction }: Strategy, states: OpenState[]): Level {
  return {
    direction: direction === 'adaptive' ? selectConstrainedDirection(states[0]) : direction,
    nextBeam: createBeam<Candidate>(width),
    nodeLimit: Math.min(MAX_NODE_LIMIT, Math.round(BASE_NODE_LIMIT * Math.sqrt(width))),
    tightLoadLimit: (BASE_TIGHT_LOAD_LIMIT * width) / states.length,
  };
}

/** Beam search for an assignment to at most `stationCount` stations. Yields between states. */
export function* searchAssignment(
  space: SearchSpace,
  stationCount: number,
  strategy: Strategy,
): Generator<void, SearchOutcome> {
  let states = [createRootState(space, stationCount)];
  if (!meetsLowerBounds(space, states[0].state)) return 'infeasible';

  let isExhaustive = true;
  for (let usedCount = 0; usedCount < stationCount && states.length > 0; usedCount += 1) {
    const level = createLevel(strategy, states);
    for (const parent of states) {
      for (const choice of space.stationSequence.listChoices(parent.state.range, level.direction)) {
        if (!expandState(space, parent, choice, level)) isExhaustive = false;
        yield;
      }
    }
    const { items, isTruncated } = level.nextBeam.finish();
    if (items[0]?.state.remainingTaskCount === 0) return collectAssignment(items[0].state);
    if (isTruncated) isExhaustive = false;
    states = [];
    for (const { parent, state } of items) {
      states.push(openState(space, parent, state));
      yield;
    }
  }
  return isExhaustive ? 'infeasible' : 'unknown';
}
