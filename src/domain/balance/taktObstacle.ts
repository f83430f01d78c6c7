import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { isLongerThan } from '../line/elementTimes';
import type { ResolvedLine } from '../line/resolveLine';
import { calculateCapacityMs } from './solver/problem';
import { findDueStations } from './solver/taskGraph';
import type { SolverInput, StationSlot } from './solverInput';

export type TaktObstacle =
  /** A buffer, conveyor or known-cycle station that is slower than the takt. */
  | { type: 'fixedElement'; name: string; effectiveTimeMs: number }
  /** The tasks that locks keep at a station are slower than the takt. */
  | { type: 'lockedStation'; name: string; effectiveTimeMs: number }
  /** The task fits no station that it may use. */
  | { type: 'longTask'; task: number }
  /** Each task needs a station with parallel machines, and not all of them get one. */
  | { type: 'competingTasks'; tasks: number[] };

function findSlowTransfer({ line, analysis }: ResolvedLine, taktMs: number): TaktObstacle | null {
  for (const [index, { isInFlow, effectiveTimeMs }] of analysis.elements.entries()) {
    const { type, name } = line.elements[index];
    if (type !== 'station' && isInFlow && isLongerThan(effectiveTimeMs, taktMs)) {
      return { type: 'fixedElement', name, effectiveTimeMs };
    }
  }
  return null;
}

/** Per task, the first and the last slot that the locks allow. */
function listSlotRanges(input: SolverInput): { firstIndex: number; lastIndex: number }[] {
  const firstIndexes = findDueStations(input, 'backward');
  const lastIndexes = findDueStations(input, 'forward');
  return input.taskTimesMs.map((_, task) => ({
    firstIndex: firstIndexes[task] ?? 0,
    lastIndex: lastIndexes[task] ?? input.stations.length - 1,
  }));
}

/** An obstacle that rules the takt out whatever the search does, or null. */
export function findTaktObstacle(
  planned: ResolvedLine,
  input: SolverInput,
  slots: StationSlot[],
  taktMs: number,
): TaktObstacle | null {
  const slowTransfer = findSlowTransfer(planned, taktMs);
  if (slowTransfer) return slowTransfer;

  const { taskTimesMs, stations } = input;
  const ranges = listSlotRanges(input);
  const tasks = [...taskTimesMs.keys()];
  const isForced = (task: number): boolean => ranges[task].firstIndex === ranges[task].lastIndex;
  const freeCapacitiesMs = stations.map((station) =>
    station.isClosed ? -1 : calculateCapacityMs(station, taktMs),
  );
  const forcedTasksBySlot = groupBy(tasks.filter(isForced), (task) => ranges[task].firstIndex);
  for (const [slotIndex, slot] of slots.entries()) {
    if (!slot || !forcedTasksBySlot[slotIndex]) continue;
    const { loadFactor, fixedMs, isClosed } = stations[slotIndex];
    const loadMs = sumBy(forcedTasksBySlot[slotIndex], (task) => taskTimesMs[task]);
    if (loadMs > calculateCapacityMs(stations[slotIndex], taktMs)) {
      const type = isClosed ? 'fixedElement' : 'lockedStation';
      return { type, name: slot.name, effectiveTimeMs: loadMs * loadFactor + fixedMs };
    }
    freeCapacitiesMs[slotIndex] -= loadMs;
  }

  const longTask = listLongTasks(input, taktMs).find((task) =>
    freeCapacitiesMs
      .slice(ranges[task].firstIndex, ranges[task].lastIndex + 1)
      .every((capacityMs) => capacityMs < taskTimesMs[task]),
  );
  return longTask === undefined ? null : { type: 'longTask', task: longTask };
}

/** The tasks that may move, but are too long for a station with one machine. */
export function listLongTasks(input: SolverInput, taktMs: number): number[] {
  return listSlotRanges(input).flatMap(({ firstIndex, lastIndex }, task) =>
    firstIndex < lastIndex && isLongerThan(input.taskTimesMs[task], taktMs) ? [task] : [],
  );
}
