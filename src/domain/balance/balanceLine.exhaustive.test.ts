import * as fc from 'fast-check';
import { balanceLine, NoAssignmentError } from './balanceLine';

const PARAMETERS = { seed: 20270111, numRuns: 400 };
const SEARCH_OPTIONS = { timeoutMs: 60_000 };

/** The cost of `assignment`, or Infinity if it is invalid. Shares no code with the solver. */
function evaluateAssignment(input, assignment) {
  const { taskTimesMs, precedencePairs, objective, stations, lockedStationIndexByTask } = input;
  const isAllowed = (stationIndex, task) =>
    lockedStationIndexByTask[task] === undefined
      ? stations[stationIndex] && !stations[stationIndex].isClosed
      : stationIndex === lockedStationIndexByTask[task];
  if (assignment.length !== taskTimesMs.length || !assignment.every(isAllowed)) return Infinity;
  if (precedencePairs.some(([before, after]) => assignment[before] > assignment[after])) {
    return Infinity;
  }
  const effectiveTimesMs = [...new Set(assignment)].map((stationIndex) => {
    const loadMs = taskTimesMs
      .filter((_, task) => assignment[task] === stationIndex)
      .reduce((sumMs, timeMs) => sumMs + timeMs, 0);
    return loadMs * stations[stationIndex].loadFactor + stations[stationIndex].fixedMs;
  });
  const cycleMs = Math.max(...effectiveTimesMs);
  if (objective.type === 'minCycleTime') return cycleMs;
  return cycleMs <= objective.cycleMs + 1e-7 ? effectiveTimesMs.length : Infinity;
}

/** Tries every station for every task. */
function searchExhaustively(input, assignment = []) {
  if (assignment.length === input.taskTimesMs.length) return evaluateAssignment(input, assignment);
  return Math.min(
    ...input.stations.map((_, stationIndex) =>
      searchExhaustively(input, [...assignment, stationIndex]),
    ),
  );
}

const stationArbitrary = fc.record({
  loadFactor: fc.constantFrom(1, 1, 1, 1 / 2, 1 / 3, 1 + 300 / 3600),
  fixedMs: fc.constantFrom(0, 0, 0, 1_200, 60_000 / 7),
  isClosed: fc.constantFrom(false, false, false, false, false, true),
});

const plainStationArbitrary = fc.constant({ loadFactor: 1, fixedMs: 0 });

/** Whole seconds produce the ties and zero times that millisecond times almost never do. */
const taskTimesArbitrary = fc.oneof(
  ...[fc.integer({ min: 1, max: 30_000 }), fc.nat(6).map((seconds) => seconds * 5_000)].map(
    (timeArbitrary) => fc.array(fc.noBias(timeArbitrary), { minLength: 3, maxLength: 7 }),
  ),
);

function createInputArbitrary(type) {
  const stationsArbitrary = fc.oneof(
    ...[stationArbitrary, plainStationArbitrary].map((arbitrary) =>
      fc.array(arbitrary, { minLength: 2, maxLength: 4 }),
    ),
  );
  return fc.tuple(taskTimesArbitrary, stationsArbitrary).chain(([taskTimesMs, stations]) => {
    const tasks = [...taskTimesMs.keys()];
    const taskArbitrary = fc.nat(tasks.length - 1);
    const stationIndexArbitrary = fc.nat(stations.length - 1);
    return fc
      .record({
        order: fc.shuffledSubarray(tasks, { minLength: tasks.length }),
        positionPairs: fc.array(fc.tuple(taskArbitrary, taskArbitrary), { maxLength: 8 }),
        locks: fc.array(fc.tuple(taskArbitrary, stationIndexArbitrary), { maxLength: 2 }),
        initial: fc.tuple(...tasks.map(() => stationIndexArbitrary)),
        cycleMs: fc.noBias(fc.integer({ min: 10, max: 24 })).map((count) => count * 2_500),
      })
      .map(({ order, positionPairs, locks, initial, cycleMs }) => ({
        taskTimesMs,
        stations,
        precedencePairs: positionPairs
          .filter(([first, second]) => first !== second)
          .map((pair) => [order[Math.min(...pair)], order[Math.max(...pair)]]),
        lockedStationIndexByTask: tasks.map((task) => new Map(locks).get(task)),
        initialStationIndexByTask: initial,
        objective: { type, cycleMs, stationCount: stations.length },
      }));
  });
}

async function solveInput(input, options) {
  try {
    const { stationIndexByTask, isProvenOptimal } = await balanceLine(input, options);
    const cost = evaluateAssignment(input, stationIndexByTask);
    expect(cost).toBeLessThan(Infinity);
    return { cost, isProven: isProvenOptimal };
  } catch (error) {
    if (error instanceof NoAssignmentError) return { cost: Infinity, isProven: error.isProven };
    throw error;
  }
}

describe.each(['minCycleTime', 'minStationCount'])('balanceLine for %s', (type) => {
  it('finds and proves the cost of exhaustive search, or that no assignment exists', async () => {
    const property = fc.asyncProperty(createInputArbitrary(type), async (input) => {
      const { cost, isProven } = await solveInput(input, SEARCH_OPTIONS);
      expect(cost).toBeCloseTo(searchExhaustively(input), 6);
      expect(isProven).toBe(true);
    });
    await fc.assert(property, PARAMETERS);
  });

  it('is no worse than the initial assignment when it has no time to search', async () => {
    const property = fc.asyncProperty(createInputArbitrary(type), async (input) => {
      const { cost } = await solveInput(input, { timeoutMs: 0 });
      expect(cost).toBeLessThanOrEqual(evaluateAssignment(input, input.initialStationIndexByTask));
    });
    await fc.assert(property, PARAMETERS);
  });
});
