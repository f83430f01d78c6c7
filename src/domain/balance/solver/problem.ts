import sum from 'lodash/sum';
import type { PrecedencePair } from '../precedence';

/** A station whose effective time is `loadMs * loadFactor + fixedMs`, or 0 without tasks. */
export type BalanceStation = {
  loadFactor: number;
  fixedMs: number;
  /** A closed station holds only the tasks that are locked to it. */
  isClosed?: boolean;
};

export type BalanceObjective =
  { type: 'minCycleTime'; stationCount: number } | { type: 'minStationCount'; cycleMs: number };

export type BalanceInput = {
  /** Non-negative integers. */
  taskTimesMs: number[];
  precedencePairs: PrecedencePair[];
  objective: BalanceObjective;
  /** The available stations in flow order; any may stay empty. Default: identical stations. */
  stations?: BalanceStation[];
  lockedStationIndexByTask?: (number | undefined)[];
  /** If this assignment is valid, the result is this one or a better one. */
  initialStationIndexByTask?: number[];
};

export type Problem = Required<Omit<BalanceInput, 'initialStationIndexByTask'>> & {
  /** The greatest common divisor of the task times, and so of every station load. */
  resolutionMs: number;
  totalTimeMs: number;
  /** Per task, the bit that stands for it in a set of tasks. */
  taskMasks: bigint[];
};

/** Effective times closer than this are equal; it absorbs floating-point error. */
export const CYCLE_TOLERANCE_MS = 1e-6;

export const PLAIN_STATION: BalanceStation = { loadFactor: 1, fixedMs: 0 };

function calculateGcd(first: number, second: number): number {
  return second === 0 ? first : calculateGcd(second, first % second);
}

function assertInteger(name: string, value: number, minimum: number, maximum = Infinity): void {
  if (Number.isSafeInteger(value) && value >= minimum && value <= maximum) return;
  throw new RangeError(`${name} is ${value}; expected an integer from ${minimum} to ${maximum}`);
}

function resolveStations({ objective, stations, taskTimesMs }: BalanceInput): BalanceStation[] {
  if (objective.type === 'minStationCount') {
    if (!(objective.cycleMs > 0 && Number.isFinite(objective.cycleMs))) {
      throw new RangeError(`cycleMs is ${objective.cycleMs}; expected a positive finite number`);
    }
    return stations ?? taskTimesMs.map(() => PLAIN_STATION);
  }
  const { stationCount } = objective;
  assertInteger('stationCount', stationCount, stations?.length ?? 1, stations?.length);
  return stations ?? Array.from({ length: stationCount }, () => PLAIN_STATION);
}

/** Validates `input` and fills in its defaults. Throws RangeError for an invalid value. */
export function createProblem(input: BalanceInput): Problem {
  const { taskTimesMs, precedencePairs, objective, lockedStationIndexByTask = [] } = input;
  const stations = resolveStations(input);
  taskTimesMs.forEach((timeMs, task) => assertInteger(`taskTimesMs[${task}]`, timeMs, 0));
  precedencePairs.forEach((pair, pairIndex) => {
    for (const task of pair) {
      assertInteger(`A task of precedencePairs[${pairIndex}]`, task, 0, taskTimesMs.length - 1);
    }
  });
  lockedStationIndexByTask.forEach((stationIndex, task) => {
    if (stationIndex === undefined) return;
    assertInteger(`lockedStationIndexByTask[${task}]`, stationIndex, 0, stations.length - 1);
  });
  return {
    taskTimesMs,
    precedencePairs,
    objective,
    stations,
    lockedStationIndexByTask,
    resolutionMs: taskTimesMs.reduce(calculateGcd, 0) || 1,
    totalTimeMs: sum(taskTimesMs),
    taskMasks: taskTimesMs.map((_, task) => 1n << BigInt(task)),
  };
}

/** The largest load whose effective time at `station` is within `cycleMs`; negative if none is. */
export function calculateCapacityMs(station: BalanceStation, cycleMs: number): number {
  return Math.floor((cycleMs + CYCLE_TOLERANCE_MS - station.fixedMs) / station.loadFactor);
}
