import type { ResolvedLine, ResolvedStation } from '../line/resolveLine';
import { roundHalfUp } from '../numbers/rounding';
import type { ValueClass } from '../study/schema';

/** A unit of work to assign: a step of a linked study, or a whole known-cycle station. */
export type LineTask = {
  key: string;
  name: string;
  /** Whole milliseconds. A station's tasks add up to exactly its cycle time. */
  durationMs: number;
  isMachine: boolean;
  valueClass?: ValueClass;
  originalStationId: string;
  /** True for a known-cycle station, which neither moves nor takes other tasks. */
  isFixed: boolean;
};

/** The solver's set-up takes quadratic time in the number of tasks. */
export const MAX_TASK_COUNT = 1_000;

function listStationTasks({ station, steps, cycleMs, source }: ResolvedStation): LineTask[] {
  const { id, name } = station;
  if (!source) {
    return [
      {
        key: id,
        name,
        durationMs: cycleMs,
        isMachine: false,
        originalStationId: id,
        isFixed: true,
      },
    ];
  }
  // Rounding the cumulative times, and not each step, keeps the sum exact.
  let cumulativeMs = 0;
  return steps.map(({ key, name: stepName, durationMs, isMachine, valueClass }, index) => {
    const startMs = Math.min(cycleMs, roundHalfUp(cumulativeMs));
    cumulativeMs += durationMs;
    const endMs =
      index === steps.length - 1 ? cycleMs : Math.min(cycleMs, roundHalfUp(cumulativeMs));
    return {
      key,
      name: stepName,
      durationMs: endMs - startMs,
      isMachine,
      valueClass,
      originalStationId: id,
      isFixed: false,
    };
  });
}

/** In the order of the line. Elsewhere in this directory, a task is its index in this list. */
export function listLineTasks({ stations }: ResolvedLine): LineTask[] {
  return stations.flatMap(listStationTasks);
}
