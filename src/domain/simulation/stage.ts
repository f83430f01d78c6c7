import type { ElementModel, StopModel } from '../line/model';
import { MS_PER_HOUR } from '../numbers/units';
import type { Downtime, PartStopLog } from './downtimeCursor';
import type { Interval } from './intervals';

/** `departureMs` is past the period for a part that is still in the stage at its end. */
export type PartObserver = (arrivalMs: number, departureMs: number) => void;

/**
 * The state of one element during a run. An `...UptimeMs` value is read on the element's own
 * clock, which pauses while the element is down, so that paused work needs no rescheduling.
 */
export type Stage = {
  /** The machines of a station, or the capacity of a buffer or conveyor. */
  readonly slotCount: number;
  /** The cycle, the transport or the handling in. */
  readonly processingMs: number;
  readonly handlingOutMs: number;
  readonly hasHandling: boolean;
  /** The failures and hourly stops, which are known before the run. */
  readonly scheduledDowntimes: readonly Downtime[];
  readonly partCountStops: readonly StopModel[];
  readonly partStopLog: PartStopLog;
  /** When each slot can take its next part. Part n takes slot n % slotCount. */
  readonly slotFreeUptimesMs: number[];
  /** The parts that are still in the stage at the period's end. */
  remainingPartCount: number;
  /** The end of processing of each of them. Only a station's times need it. */
  readonly remainingProcessedUptimesMs: number[] | undefined;
  /** Called for each part that spends time in the stage. */
  observePart: PartObserver | undefined;
  /** The part whose departure begins the next part-count stop; 0 without such stops. */
  nextStopPartNumber: number;
  /** The uptime between processing and departure, summed over the departed parts. */
  waitingMs: number;
};

export function getSlotCount(element: ElementModel): number {
  if (element.type === 'station') return element.parallelCount;
  return element.type === 'conveyor' ? element.slotCount : element.capacity;
}

function getProcessingMs(element: ElementModel): number {
  if (element.type === 'station') return element.cycleMs;
  return element.type === 'conveyor' ? element.transportMs : element.handlingInMs;
}

function getHourlyStops(element: ElementModel): Downtime[] {
  const machineCount = element.type === 'station' ? element.parallelCount : 1;
  return element.stops
    .filter(({ trigger }) => trigger === 'everyHours')
    .map(({ interval, durationMs }) => {
      const repeatAfterMs = Math.round(interval * MS_PER_HOUR);
      return { startMs: repeatAfterMs, durationMs: durationMs * machineCount, repeatAfterMs };
    });
}

function findNextStopPartNumber(stops: readonly StopModel[], partNumber: number): number {
  let nextPartNumber = 0;
  for (const { interval } of stops) {
    const duePartNumber = partNumber - (partNumber % interval) + interval;
    if (nextPartNumber === 0 || duePartNumber < nextPartNumber) nextPartNumber = duePartNumber;
  }
  return nextPartNumber;
}

export function createStage(element: ElementModel, failures: readonly Interval[]): Stage {
  const slotCount = getSlotCount(element);
  const processingMs = getProcessingMs(element);
  const handlingOutMs = element.type === 'buffer' ? element.handlingOutMs : 0;
  const partCountStops = element.stops.filter(({ trigger }) => trigger === 'everyParts');
  return {
    slotCount,
    processingMs,
    handlingOutMs,
    hasHandling: element.type === 'buffer' && processingMs + handlingOutMs > 0,
    scheduledDowntimes: [...failures, ...getHourlyStops(element)],
    partCountStops,
    partStopLog: { size: slotCount, startsMs: [], durationsMs: [], stopCount: 0 },
    slotFreeUptimesMs: new Array<number>(slotCount).fill(0),
    remainingPartCount: 0,
    remainingProcessedUptimesMs: element.type === 'station' ? [] : undefined,
    observePart: undefined,
    nextStopPartNumber: findNextStopPartNumber(partCountStops, 0),
    waitingMs: 0,
  };
}

/**
 * A buffer handles one part in at a time, and handles a part out once its predecessor has left.
 * Reserves the inlet until `handledInUptimeMs` and returns the uptime at which the part can leave.
 */
export function scheduleHandling(
  buffer: Stage,
  partNumber: number,
  handledInUptimeMs: number,
): number {
  const { slotFreeUptimesMs, slotCount } = buffer;
  const predecessorUptimeMs = slotFreeUptimesMs[(partNumber - 1) % slotCount];
  const nextSlotIndex = (partNumber + 1) % slotCount;
  if (slotFreeUptimesMs[nextSlotIndex] < handledInUptimeMs) {
    slotFreeUptimesMs[nextSlotIndex] = handledInUptimeMs;
  }
  const startUptimeMs =
    handledInUptimeMs > predecessorUptimeMs ? handledInUptimeMs : predecessorUptimeMs;
  return startUptimeMs + buffer.handlingOutMs;
}

/** Returns the total duration of the stops that are due with this part, and schedules the next. */
export function takeDueStopsMs(stage: Stage, partNumber: number): number {
  let totalMs = 0;
  for (const { interval, durationMs } of stage.partCountStops) {
    if (partNumber % interval === 0) totalMs += durationMs;
  }
  stage.nextStopPartNumber = findNextStopPartNumber(stage.partCountStops, partNumber);
  return totalMs;
}
