import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { calculateEffectiveTimeMs } from '../line/elementTimes';
import { createElementModel, type ResolvedLine } from '../line/resolveLine';
import type { Station } from '../line/schema';
import { buildStationBars, type BarSegment, type StationBar } from '../line/stationBars';
import {
  comparePlans,
  createOriginalPlan,
  listStations,
  type Plan,
  type PlanChanges,
} from './plan';
import { groupTasksByStation } from './snapshot';
import {
  createMoveCheck,
  listOrderViolations,
  type MoveRefusal,
  type OrderViolation,
} from './violations';
import { resolvePlan, type Workspace } from './workspace';

export type StationView = { station: Station; tasks: number[]; bar: StationBar };

/** Everything that is shown of a plan. */
export type PlanView = {
  resolved: ResolvedLine;
  /** Includes the empty stations, which `resolved` leaves out. */
  stations: StationView[];
  changes: PlanChanges;
  violations: OrderViolation[];
};

function createEmptyBar({ id, name, parallel }: Station): StationBar {
  const bar = { key: id, name, parallelCount: parallel };
  return { ...bar, isBottleneck: false, effectiveTimeMs: 0, segments: [] };
}

export function createPlanView(workspace: Workspace, plan: Plan): PlanView {
  const { line, tasks, constraints } = workspace;
  const resolved = resolvePlan(workspace, plan);
  const barsById = new Map(buildStationBars(resolved).map((bar) => [bar.key, bar]));
  const tasksByStation = groupTasksByStation(plan, constraints);
  return {
    resolved,
    stations: listStations(plan).map((station) => ({
      station,
      tasks: tasksByStation.get(station.id) ?? [],
      bar: barsById.get(station.id) ?? createEmptyBar(station),
    })),
    changes: comparePlans(createOriginalPlan(line, tasks), plan),
    violations: listOrderViolations(plan, constraints),
  };
}

/** The task that a step segment of `bar` draws. Every step of a known cycle is the same task. */
export function findSegmentTask({ tasks, bar }: StationView, segment: BarSegment): number {
  return tasks[bar.segments.findIndex(({ key }) => key === segment.key)] ?? tasks[0];
}

export type MoveTarget = StationView & { refusal: MoveRefusal | null };

/** The other stations, those that may take `task` first. Empty for a locked task. */
export function listMoveTargets(
  { tasks, constraints }: Workspace,
  plan: Plan,
  { stations }: PlanView,
  task: number,
): MoveTarget[] {
  if (constraints.isLockedByTask[task]) return [];
  const findRefusal = createMoveCheck(tasks, constraints, plan, [task]);
  const targets = stations
    .map((station, stationIndex) => ({ ...station, refusal: findRefusal(stationIndex) }))
    .filter(({ station }) => station.id !== plan.stationIdByTask[task]);
  return sortBy(targets, ({ refusal }) => refusal !== null);
}

/** The station's effective time if it performed `tasks`. */
export function calculateStationTimeMs(
  workspace: Workspace,
  station: Station,
  tasks: number[],
): number {
  const loadMs = sumBy(tasks, (task) => workspace.tasks[task].durationMs);
  return calculateEffectiveTimeMs(createElementModel(station, loadMs));
}
