import max from 'lodash/max';
import { calculateCost, type Assignment } from './assignment';
import { bisectFirstFit } from './initialAssignment';
import { CYCLE_TOLERANCE_MS, type Problem } from './problem';
import { searchAssignment, type Strategy } from './searchAssignment';
import { createSearchSpace } from './searchSpace';
import { buildTaskGraph } from './taskGraph';

const DIRECTIONS = ['forward', 'backward', 'adaptive'] as const;
/** Bounds memory, and the time that sorting a beam takes. */
const MAX_WIDTH = 4_096;

function* listStrategies(): Generator<Strategy> {
  for (let width = 1; width <= MAX_WIDTH; width *= 2) {
    for (const direction of DIRECTIONS) yield { width, direction };
  }
}

/** How far below the best cost the next target lies, in the objective's unit. */
function getStepSizes({ objective, resolutionMs, taskTimesMs }: Problem): {
  initialStep: number;
  /** A step up to this size is replaced by `smallestStep`, which misses no better cost. */
  resolution: number;
  smallestStep: number;
} {
  return objective.type === 'minCycleTime'
    ? {
        initialStep: (max(taskTimesMs) ?? 0) / 4,
        resolution: resolutionMs,
        smallestStep: 2 * CYCLE_TOLERANCE_MS,
      }
    : { initialStep: 1, resolution: 1, smallestStep: 1 };
}

/**
 * Passes `onImprovement` assignments of ever lower cost than `initial`, and yields often.
 * Returns true once no better assignment exists, or false when every strategy has been tried.
 */
export function* improveAssignment(
  problem: Problem,
  initial: Assignment | null,
  onImprovement: (assignment: Assignment) => void,
): Generator<void, boolean> {
  const { objective, stations } = problem;
  let bestCost = initial ? calculateCost(problem, initial) : stations.length + 1;
  function acceptAssignment(assignment: Assignment): void {
    bestCost = calculateCost(problem, assignment);
    onImprovement(assignment);
  }

  if (objective.type === 'minCycleTime') yield* bisectFirstFit(problem, bestCost, acceptAssignment);
  const graphs = {
    forward: yield* buildTaskGraph(problem, 'forward'),
    backward: yield* buildTaskGraph(problem, 'backward'),
  };
  const { initialStep, resolution, smallestStep } = getStepSizes(problem);
  let step = initialStep;

  for (const strategy of listStrategies()) {
    for (;;) {
      const isSmallestStep = step <= resolution;
      const target = bestCost - (isSmallestStep ? smallestStep : step);
      const [cycleMs, stationCount] =
        objective.type === 'minCycleTime'
          ? [target, stations.length]
          : [objective.cycleMs, Math.floor(target)];
      const space = createSearchSpace(problem, graphs, cycleMs);
      const outcome = yield* searchAssignment(space, stationCount, strategy);
      yield;
      if (Array.isArray(outcome)) {
        step += bestCost - calculateCost(problem, outcome);
        acceptAssignment(outcome);
      } else if (!isSmallestStep) {
        step = Math.floor(step / 4);
      } else if (outcome === 'infeasible') {
        return true;
      } else {
        step = 0;
        break;
      }
    }
  }
  return false;
}
