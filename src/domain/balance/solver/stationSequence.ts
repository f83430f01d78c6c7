import memoize from 'lodash/memoize';
import sum from 'lodash/sum';
import { sumLoadsMs } from './assignment';
import { calculateCapacityMs, type Problem } from './problem';
import type { Direction } from './taskGraph';

/** The stations from `firstIndex` to `lastIndex` are undecided; `openCount` more may be used. */
export type StationRange = { firstIndex: number; lastIndex: number; openCount: number };

/** The next station to fill, and the range that remains after it. */
export type StationChoice = {
  stationIndex: number;
  capacityMs: number;
  remainingRange: StationRange;
  remainingCapacityMs: number;
};

export type StationSequence = {
  maxCapacityMs: number;
  /** An upper bound on the load that `range` can hold; -Infinity if its locks can't be met. */
  calculateRangeCapacityMs: (range: StationRange) => number;
  listChoices: (range: StationRange, direction: Direction) => StationChoice[];
};

/** The stations' capacities at `cycleMs`, and the order in which a search may fill them. */
export function createStationSequence(problem: Problem, cycleMs: number): StationSequence {
  const { stations, resolutionMs, totalTimeMs } = problem;
  const lockedLoadsMs = sumLoadsMs(problem, problem.lockedStationIndexByTask);
  const capacitiesMs = stations.map((station, stationIndex) => {
    const maxLoadMs = station.isClosed ? (lockedLoadsMs.get(stationIndex) ?? -1) : totalTimeMs;
    const capacityMs = Math.min(calculateCapacityMs(station, cycleMs), maxLoadMs);
    return Math.floor(capacityMs / resolutionMs) * resolutionMs;
  });

  /** Stations with a locked task are always used; the largest others make up `openCount`. */
  function calculateRangeCapacityMs({ firstIndex, lastIndex, openCount }: StationRange): number {
    const lockedMs: number[] = [];
    const optionalMs: number[] = [];
    for (let index = firstIndex; index <= lastIndex; index += 1) {
      const lockedLoadMs = lockedLoadsMs.get(index);
      if (lockedLoadMs === undefined) optionalMs.push(Math.max(0, capacitiesMs[index]));
      else if (lockedLoadMs <= capacitiesMs[index]) lockedMs.push(capacitiesMs[index]);
      else return -Infinity;
    }
    if (lockedMs.length > openCount) return -Infinity;
    optionalMs.sort((first, second) => second - first);
    return sum(lockedMs) + sum(optionalMs.slice(0, openCount - lockedMs.length));
  }

  /** Skipping a station helps only to reach a larger one, or the next with a locked task. */
  function listChoices(range: StationRange, direction: Direction): StationChoice[] {
    const { firstIndex, lastIndex, openCount } = range;
    const choices: StationChoice[] = [];
    let largestSkippedMs = -1;
    for (let offset = 0; offset <= lastIndex - firstIndex; offset += 1) {
      const stationIndex = direction === 'forward' ? firstIndex + offset : lastIndex - offset;
      const capacityMs = capacitiesMs[stationIndex];
      const hasLockedTask = lockedLoadsMs.has(stationIndex);
      if (hasLockedTask || capacityMs > largestSkippedMs) {
        const remainingRange =
          direction === 'forward'
            ? { firstIndex: stationIndex + 1, lastIndex, openCount: openCount - 1 }
            : { firstIndex, lastIndex: stationIndex - 1, openCount: openCount - 1 };
        const remainingCapacityMs = calculateRangeCapacityMs(remainingRange);
        choices.push({ stationIndex, capacityMs, remainingRange, remainingCapacityMs });
        largestSkippedMs = capacityMs;
      }
      if (hasLockedTask) break;
    }
    return choices;
  }

  return {
    maxCapacityMs: capacitiesMs.reduce((first, second) => Math.max(first, second), 1),
    calculateRangeCapacityMs,
    listChoices: memoize(
      listChoices,
      (range, direction) =>
        `${direction} ${range.firstIndex} ${range.lastIndex} ${range.openCount}`,
    ),
  };
}
