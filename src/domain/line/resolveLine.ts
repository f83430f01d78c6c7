import type { Table } from '../database';
import type { Settings } from '../settings';
import type { Study } from '../study/schema';
import { analyzeLine, type LineAnalysis } from './analyzeLine';
import type { ElementModel, StopModel } from './model';
import type { Line, LineElement, PlannedStop, Station } from './schema';
import {
  convertSecondsToMs,
  resolveStationTime,
  type StationProblem,
  type StationTime,
} from './stationTime';
import { analyzeTakt, type TaktAnalysis } from './takt';

export type ResolvedStation = StationTime & {
  station: Station;
  /** The index in `line.elements`, `models` and `analysis.elements`. */
  elementIndex: number;
};

export type ResolvedLine = {
  status: 'ready';
  line: Line;
  /** One per element of `line`: the input of the analysis and of the simulation. */
  models: ElementModel[];
  analysis: LineAnalysis;
  /** Absent without a demand. */
  takt?: TaktAnalysis;
  stations: ResolvedStation[];
};

export type LineProblem =
  | { status: 'noStation' }
  | { status: 'missingTimes'; stations: { station: Station; problem: StationProblem }[] };

export type LineResolution = ResolvedLine | LineProblem;

function createStopModel({ trigger, interval, durationS }: PlannedStop): StopModel {
  return { trigger, interval, durationMs: convertSecondsToMs(durationS) };
}

/** `stationCycleMs` is read only if `element` is a station. */
export function createElementModel(element: LineElement, stationCycleMs = 0): ElementModel {
  const stops = element.stops.map(createStopModel);
  switch (element.type) {
    case 'station':
      return { type: 'station', stops, cycleMs: stationCycleMs, parallelCount: element.parallel };
    case 'buffer':
      return {
        type: 'buffer',
        stops,
        capacity: element.capacity,
        handlingInMs: convertSecondsToMs(element.handlingInS),
        handlingOutMs: convertSecondsToMs(element.handlingOutS),
      };
    case 'conveyor':
      return {
        type: 'conveyor',
        stops,
        slotCount: element.places,
        transportMs: convertSecondsToMs(element.transportS),
      };
  }
}

/** Reads the linked studies and analyses the line, or returns what prevents the analysis. */
export function resolveLine(line: Line, studies: Table<Study>, settings: Settings): LineResolution {
  const stations: ResolvedStation[] = [];
  const problems: { station: Station; problem: StationProblem }[] = [];
  const models = line.elements.map((element, elementIndex) => {
    if (element.type !== 'station') return createElementModel(element);
    const { time, problem } = resolveStationTime(element, line.timeBasis, studies, settings);
    if (time) stations.push({ ...time, station: element, elementIndex });
    else problems.push({ station: element, problem });
    return createElementModel(element, time?.cycleMs);
  });
  if (problems.length > 0) return { status: 'missingTimes', stations: problems };
  if (stations.length === 0) return { status: 'noStation' };
  const analysis = analyzeLine(models);
  return { status: 'ready', line, models, analysis, takt: analyzeTakt(line, analysis), stations };
}
