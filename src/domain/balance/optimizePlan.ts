import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';
import { assertWithinLimit } from '../limits';
import { isLongerThan } from '../line/elementTimes';
import type { Station } from '../line/schema';
import { balanceLine, NoAssignmentError, type BalanceOptions } from './balanceLine';
import {
  createNewStation,
  listStations,
  removeEmptyStations,
  type NewStationContext,
  type Plan,
} from './plan';
import { createSolverInput, type StationSlot } from './solverInput';
import { findTaktObstacle, listLongTasks, type TaktObstacle } from './taktObstacle';
import { listOrderViolations, type OrderViolation } from './violations';
import { resolvePlan, type Workspace } from './workspace';

export type Goal = { type: 'minCycleTime' } | { type: 'minStationCount'; taktMs: number };

export type Optimization =
  | { status: 'improved' | 'unchanged'; plan: Plan; isProvenOptimal: boolean }
  | { status: 'taktNotMet'; taktMs: number; obstacle: TaktObstacle }
  /** Locks keep the tasks of `violation`, or their neighbours, in the wrong order. */
  | { status: 'orderConflict'; violation: OrderViolation }
  | { status: 'notFound' };

type OptimizeOptions = BalanceOptions & NewStationContext;

/** Bounds the solver's station list, which has spare slots in every gap of the line. */
const MAX_SPARE_SLOT_COUNT = 1_000;

async function minimizeCycleTime(
  workspace: Workspace,
  plan: Plan,
  options: OptimizeOptions,
): Promise<Optimization> {
  const { tasks, constraints } = workspace;
  const stations = listStations(plan);
  const input = createSolverInput(tasks, constraints, plan, stations);
  const objective = { type: 'minCycleTime', stationCount: stations.length } as const;
  const { stationIndexByTask, isProvenOptimal } = await balanceLine(
    { ...input, objective },
    options,
  );

  const stationIdByTask = stationIndexByTask.map((stationIndex) => stations[stationIndex].id);
  const optimized = { ...plan, stationIdByTask };
  // The solver sees only stations, and a buffer or conveyor may set the line cycle time.
  const [previousMs, optimizedMs] = [plan, optimized].map(
    (candidate) => resolvePlan(workspace, candidate).analysis.lineCycleMs,
  );
  return isLongerThan(previousMs, optimizedMs) || listOrderViolations(plan, constraints).length > 0
    ? { status: 'improved', plan: optimized, isProvenOptimal }
    : { status: 'unchanged', plan, isProvenOptimal };
}

/** Inserts a station for each spare slot in use, and removes the stations without tasks. */
function applySlotAssignment(
  plan: Plan,
  slots: StationSlot[],
  slotIndexByTask: number[],
  context: NewStationContext,
): Plan {
  const usedIndexes = new Set(slotIndexByTask);
  const elements = [...plan.elements];
  let insertIndex = elements.findIndex(({ type }) => type === 'station');
  const stations = slots.map((slot, slotIndex): Station | null => {
    if (slot) insertIndex = elements.indexOf(slot) + 1;
    if (slot || !usedIndexes.has(slotIndex)) return slot;
    const station = createNewStation(elements, context);
    elements.splice(insertIndex, 0, station);
    insertIndex += 1;
    return station;
  });
  const stationIdByTask = slotIndexByTask.flatMap((slotIndex) => stations[slotIndex]?.id ?? []);
  return removeEmptyStations({ elements, stationIdByTask });
}

async function minimizeStationCount(
  workspace: Workspace,
  plan: Plan,
  taktMs: number,
  options: OptimizeOptions,
): Promise<Optimization> {
  const { tasks, constraints } = workspace;
  const stations = listStations(plan);
  // Two added stations in a row hold more than one takt of work, or one of them would do.
  const maxAddedStationCount = Math.min(
    tasks.length,
    Math.ceil((2 * sumBy(tasks, 'durationMs')) / taktMs),
  );
  const spareCount = Math.min(
    maxAddedStationCount,
    Math.floor(MAX_SPARE_SLOT_COUNT / (stations.length + 1)),
  );
  const spareSlots = Array.from({ length: spareCount }, () => null);
  const slots = [...spareSlots, ...stations.flatMap((station) => [station, ...spareSlots])];
  const input = createSolverInput(tasks, constraints, plan, slots);

  const obstacle = findTaktObstacle(resolvePlan(workspace, plan), input, slots, taktMs);
  if (obstacle) return { status: 'taktNotMet', taktMs, obstacle };
  try {
    const objective = { type: 'minStationCount', cycleMs: taktMs } as const;
    const result = await balanceLine({ ...input, objective }, options);
    const optimized = applySlotAssignment(plan, slots, result.stationIndexByTask, options);
    assertWithinLimit('elementsPerLine', optimized.elements.length);
    const hasSufficientSlots =
      spareCount >= Math.min(maxAddedStationCount, listStations(optimized).length - 1);
    return {
      status: isEqual(optimized, plan) ? 'unchanged' : 'improved',
      plan: optimized,
      isProvenOptimal: result.isProvenOptimal && hasSufficientSlots,
    };
  } catch (error) {
    const longTasks = listLongTasks(input, taktMs);
    if (!(error instanceof NoAssignmentError && error.isProven && longTasks.length > 0))
      throw error;
    return { status: 'taktNotMet', taktMs, obstacle: { type: 'competingTasks', tasks: longTasks } };
  }
}

/** Optimises `plan` for `goal`. A timeout or an abort returns the best plan so far. */
export async function optimizePlan(
  workspace: Workspace,
  plan: Plan,
  goal: Goal,
  options: OptimizeOptions,
): Promise<Optimization> {
  try {
    return await (goal.type === 'minCycleTime'
      ? minimizeCycleTime(workspace, plan, options)
      : minimizeStationCount(workspace, plan, goal.taktMs, options));
  } catch (error) {
    if (!(error instanceof NoAssignmentError)) throw error;
    const [violation] = listOrderViolations(plan, workspace.constraints);
    return violation && error.isProven
      ? { status: 'orderConflict', violation }
      : { status: 'notFound' };
  }
}
