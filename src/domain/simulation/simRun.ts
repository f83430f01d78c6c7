import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';
import type { LineResolution, ResolvedLine } from '../line/resolveLine';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../numbers/units';
import type { SimulationInput } from './input';
import { mergeIntervals, type Interval } from './intervals';
import type { Failure, LineSnapshot, SimRun, StationTimes } from './schema';

/** What the user chooses for a run. */
export type SimulationSetup = Pick<SimRun, 'periodH' | 'failures'>;

const DEFAULT_FAILURE_MINUTES = 30;

export function getPeriodMs({ periodH }: Pick<SimRun, 'periodH'>): number {
  return Math.max(1, Math.round(periodH * MS_PER_HOUR));
}

export function getFailureInterval({ startH, durationMin }: Omit<Failure, 'elementId'>): Interval {
  return {
    startMs: Math.round(startH * MS_PER_HOUR),
    durationMs: Math.round(durationMin * MS_PER_MINUTE),
  };
}

/** The times at which at least one station has failed. */
export function mergeFailureIntervals(setup: SimulationSetup): Interval[] {
  return mergeIntervals(setup.failures.map(getFailureInterval), getPeriodMs(setup));
}

export function startsWithinPeriod(startH: number, periodH: number): boolean {
  return startH < periodH;
}

export function isClippedByPeriod(failure: Failure, periodH: number): boolean {
  const { startMs, durationMs } = getFailureInterval(failure);
  return startMs + durationMs > getPeriodMs({ periodH });
}

/** Starts at a quarter of the period, because at 0 h the buffers are empty and save nothing. */
export function createDefaultFailure(elementId: string, periodH: number): Failure {
  return { elementId, startH: periodH / 4, durationMin: DEFAULT_FAILURE_MINUTES };
}

/** Drops the failures of stations that have been removed from the line since. */
export function restrictSetupToStations(
  { periodH, failures }: SimulationSetup,
  stations: readonly { id: string }[],
): SimulationSetup {
  const stationIds = new Set(stations.map(({ id }) => id));
  return { periodH, failures: failures.filter(({ elementId }) => stationIds.has(elementId)) };
}

export function createLineSnapshot({ line, models }: ResolvedLine): LineSnapshot {
  const elements = line.elements.map(({ id, name }, index) => ({ id, name, model: models[index] }));
  return { name: line.name, elements };
}

/** True if a name or a simulated value differs, including a time read from a linked study. */
export function hasLineChanged(run: SimRun, resolution: LineResolution): boolean {
  return (
    resolution.status !== 'ready' || !isEqual(run.lineSnapshot, createLineSnapshot(resolution))
  );
}

export function hasSetupChanged(run: SimRun, setup: SimulationSetup): boolean {
  return getPeriodMs(run) !== getPeriodMs(setup) || !isEqual(run.failures, setup.failures);
}

/** True if `setup` has failures that no saved run holds, so that leaving would lose them. */
export function hasUnsavedFailures(
  { failures }: SimulationSetup,
  runs: readonly SimRun[],
): boolean {
  return failures.length > 0 && !runs.some((run) => isEqual(run.failures, failures));
}

export function createSimulationInput(
  { elements }: LineSnapshot,
  setup: SimulationSetup,
): SimulationInput {
  return {
    periodMs: getPeriodMs(setup),
    elements: elements.map(({ model }) => model),
    failures: setup.failures.map((failure) => ({
      elementIndex: elements.findIndex(({ id }) => id === failure.elementId),
      ...getFailureInterval(failure),
    })),
  };
}

/** The five times of a station, in the order of display. */
export const STATION_STATES = [
  'workingMs',
  'blockedMs',
  'idleMs',
  'plannedStopMs',
  'failureMs',
] as const;

export type StationState = (typeof STATION_STATES)[number];

export function getStateRatio(times: StationTimes, state: StationState): number {
  return times[state] / sumBy(STATION_STATES, (otherState) => times[otherState]);
}
