import minBy from 'lodash/minBy';
import {
  createTaskScheduler,
  TaskCancelledError,
  type TaskOptions,
  type TaskScheduler,
} from '../task';
import {
  calculateCost,
  compactStations,
  isValidAssignment,
  type Assignment,
} from './solver/assignment';
import { improveAssignment } from './solver/improveAssignment';
import { createInitialAssignment, hasConsistentLocks } from './solver/initialAssignment';
import { createProblem, type BalanceInput, type Problem } from './solver/problem';
import { repartitionSequence } from './solver/repartitionSequence';
import { restoreTasks } from './solver/restoreTasks';

export type BalanceOptions = TaskOptions & { timeoutMs: number };

type BalanceResult = { stationIndexByTask: number[]; isProvenOptimal: boolean };

export class NoAssignmentError extends Error {
  /** `isProven` is false if the search ended early, so that an assignment may still exist. */
  constructor(readonly isProven: boolean) {
    super(
      isProven
        ? 'No assignment meets the objective, precedencePairs and locks'
        : 'No valid assignment was found before the search ended',
    );
  }
}

/** Runs `search` in time slices. Returns its result, or null after a timeout or an abort. */
async function runSearch<Result>(
  search: Generator<void, Result>,
  scheduler: TaskScheduler,
  timeoutMs: number,
): Promise<Result | null> {
  const startMs = performance.now();
  for (let step = search.next(); ; step = search.next()) {
    if (step.done) return step.value;
    const elapsedMs = performance.now() - startMs;
    if (elapsedMs >= timeoutMs) return null;
    if (!scheduler.shouldYield()) continue;
    try {
      await scheduler.yieldToEventLoop(elapsedMs / timeoutMs);
    } catch (error) {
      if (error instanceof TaskCancelledError) return null;
      throw error;
    }
  }
}

/** In a tie the caller's assignment wins, so that no task moves without a gain. */
function selectInitialAssignment(
  problem: Problem,
  inputAssignment?: Assignment,
): Assignment | null {
  const candidates = [inputAssignment, createInitialAssignment(problem)].filter(
    (assignment): assignment is Assignment =>
      !!assignment && isValidAssignment(problem, assignment),
  );
  return minBy(candidates, (assignment) => calculateCost(problem, assignment)) ?? null;
}

/** The search fills each station to capacity, which moves more tasks than the objective needs. */
async function reduceMoves(
  problem: Problem,
  optimized: Assignment,
  original: Assignment,
): Promise<Assignment> {
  // This scheduler has no signal: the result of an aborted search needs the same treatment.
  const scheduler = createTaskScheduler();
  await scheduler.yieldToEventLoop(1);
  const search = repartitionSequence(problem, optimized, original);
  const repartitioned = await runSearch(search, scheduler, Infinity);
  return restoreTasks(problem, repartitioned ?? optimized, original);
}

/**
 * Assigns tasks to stations; docs/calculations/balancing.md explains the algorithm. A timeout or
 * an abort returns the best assignment so far.
 *
 * Throws RangeError for invalid input, CircularPrecedenceError, or NoAssignmentError.
 */
export async function balanceLine(
  input: BalanceInput,
  options: BalanceOptions,
): Promise<BalanceResult> {
  const scheduler = createTaskScheduler(options);
  const problem = createProblem(input);
  const inputAssignment = input.initialStationIndexByTask;
  if (problem.taskTimesMs.length === 0) return { stationIndexByTask: [], isProvenOptimal: true };
  if (!hasConsistentLocks(problem)) throw new NoAssignmentError(true);

  const areStationsInterchangeable = !input.stations && !input.lockedStationIndexByTask;
  let bestAssignment = selectInitialAssignment(problem, inputAssignment);
  const search = improveAssignment(problem, bestAssignment, (assignment) => {
    bestAssignment = areStationsInterchangeable ? compactStations(assignment) : assignment;
  });
  const isProvenOptimal = (await runSearch(search, scheduler, options.timeoutMs)) === true;
  if (!bestAssignment) throw new NoAssignmentError(isProvenOptimal);
  const stationIndexByTask = inputAssignment
    ? await reduceMoves(problem, bestAssignment, inputAssignment)
    : bestAssignment;
  options.onProgress?.(1);
  return { stationIndexByTask, isProvenOptimal };
}
