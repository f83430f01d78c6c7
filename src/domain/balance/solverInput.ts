import { calculateEffectiveTimeMs } from '../line/elementTimes';
import { createElementModel } from '../line/resolveLine';
import type { Station } from '../line/schema';
import type { LineTask } from './lineTasks';
import type { Plan } from './plan';
import { PLAIN_STATION, type BalanceInput, type BalanceStation } from './solver/problem';
import { listPrecedencePairs, type Constraints } from './workOrder';

export type SolverInput = Required<Omit<BalanceInput, 'objective'>>;

/** A station of the plan, or null for a position at which the solver may add one. */
export type StationSlot = Station | null;

const PROBE_LOAD_MS = 2 ** 30;

/** The effective time is linear in the load, so two evaluations give its coefficients. */
function createBalanceStation(station: Station, isClosed: boolean): BalanceStation {
  const fixedMs = calculateEffectiveTimeMs(createElementModel(station, 0));
  const probeMs = calculateEffectiveTimeMs(createElementModel(station, PROBE_LOAD_MS));
  return { loadFactor: (probeMs - fixedMs) / PROBE_LOAD_MS, fixedMs, isClosed };
}

export function createSolverInput(
  lineTasks: LineTask[],
  constraints: Constraints,
  plan: Plan,
  slots: StationSlot[],
): SolverInput {
  const slotIndexById = new Map(slots.map((slot, slotIndex) => [slot?.id, slotIndex]));
  const slotIndexes = plan.stationIdByTask.map((stationId) => slotIndexById.get(stationId) ?? -1);
  const closedIndexes = new Set(slotIndexes.filter((_, task) => lineTasks[task].isFixed));
  return {
    taskTimesMs: lineTasks.map(({ durationMs }) => durationMs),
    precedencePairs: listPrecedencePairs(constraints.predecessorsByTask),
    stations: slots.map((slot, slotIndex) =>
      slot ? createBalanceStation(slot, closedIndexes.has(slotIndex)) : PLAIN_STATION,
    ),
    lockedStationIndexByTask: slotIndexes.map((slotIndex, task) =>
      constraints.isLockedByTask[task] ? slotIndex : undefined,
    ),
    initialStationIndexByTask: slotIndexes,
  };
}
