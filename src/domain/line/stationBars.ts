import type { ValueClass } from '../study/schema';
import type { LineAnalysis } from './analyzeLine';
import type { ResolvedLine, ResolvedStation } from './resolveLine';

export type BarSegment = {
  /** For a step, the key of its `StationStep`. */
  key: string;
  /** 'cycle' is a known cycle time without a breakdown. */
  kind: 'step' | 'cycle' | 'stops';
  /** The step's name, or the station's for the other kinds. */
  name: string;
  durationMs: number;
  valueClass?: ValueClass;
};

export type StationBar = {
  /** The station's ID. */
  key: string;
  name: string;
  parallelCount: number;
  isBottleneck: boolean;
  effectiveTimeMs: number;
  /** From the bottom up. They add up to `effectiveTimeMs`. */
  segments: BarSegment[];
};

function buildWorkSegments({ station, steps, cycleMs }: ResolvedStation): BarSegment[] {
  const { id, name, parallel } = station;
  if (steps.length === 0) return [{ key: id, kind: 'cycle', name, durationMs: cycleMs / parallel }];
  return steps.map((step) => ({
    key: step.key,
    kind: 'step',
    name: step.name,
    durationMs: step.durationMs / parallel,
    valueClass: step.valueClass,
  }));
}

/** Splits the station's effective time into its steps per parallel machine and its stop share. */
export function buildStationBar(
  resolvedStation: ResolvedStation,
  analysis: LineAnalysis,
): StationBar {
  const { id, name, parallel } = resolvedStation.station;
  const { effectiveTimeMs, stopShareMs } = analysis.elements[resolvedStation.elementIndex];
  const segments = buildWorkSegments(resolvedStation);
  if (stopShareMs > 0) {
    segments.push({ key: `${id}/stops`, kind: 'stops', name, durationMs: stopShareMs });
  }
  const isBottleneck = resolvedStation.elementIndex === analysis.bottleneckIndex;
  return { key: id, name, parallelCount: parallel, isBottleneck, effectiveTimeMs, segments };
}

export function buildStationBars({ stations, analysis }: ResolvedLine): StationBar[] {
  return stations.map((station) => buildStationBar(station, analysis));
}
