import sumBy from 'lodash/sumBy';
import { MS_PER_HOUR } from '../numbers/units';
import type { ElementModel, StopModel } from './model';

/** A buffer of capacity 0 passes parts straight on: its handling times and stops do not apply. */
export function isDirectTransfer(element: ElementModel): boolean {
  return element.type === 'buffer' && element.capacity === 0;
}

/** The indexes of the first and the last station, inclusive. Only this range affects the flow. */
export function getFlowRange(elements: readonly Pick<ElementModel, 'type'>[]): {
  firstIndex: number;
  lastIndex: number;
} {
  const firstIndex = elements.findIndex(({ type }) => type === 'station');
  if (firstIndex < 0) throw new RangeError('elements must contain at least one station');
  return { firstIndex, lastIndex: elements.findLastIndex(({ type }) => type === 'station') };
}

/** How long a part spends in the element without waiting: its cycle, handling or transport. */
export function calculatePassageMs(element: ElementModel): number {
  if (element.type === 'station') return element.cycleMs;
  if (element.type === 'conveyor') return element.transportMs;
  return isDirectTransfer(element) ? 0 : element.handlingInMs + element.handlingOutMs;
}

/** The shortest interval between two parts, without stops. */
export function calculateNetTimeMs(element: ElementModel): number {
  if (element.type === 'station') return element.cycleMs / element.parallelCount;
  if (element.type === 'conveyor') return element.transportMs / element.slotCount;
  if (isDirectTransfer(element)) return 0;
  const { handlingInMs, handlingOutMs, capacity } = element;
  return Math.max(handlingInMs, handlingOutMs, (handlingInMs + handlingOutMs) / capacity);
}

function calculateSingleStopShareMs(stop: StopModel, cycleMs: number): number {
  if (stop.trigger === 'everyParts') return stop.durationMs / stop.interval;
  return (stop.durationMs * cycleMs) / (stop.interval * MS_PER_HOUR);
}

/**
 * The time that the element's stops add to each part. Each parallel machine has its own hourly
 * stop while the whole station waits, so a station's cycle enters undivided.
 */
export function calculateStopShareMs(element: ElementModel): number {
  if (isDirectTransfer(element)) return 0;
  const cycleMs = element.type === 'station' ? element.cycleMs : calculateNetTimeMs(element);
  return sumBy(element.stops, (stop) => calculateSingleStopShareMs(stop, cycleMs));
}

export function calculateEffectiveTimeMs(element: ElementModel): number {
  return calculateNetTimeMs(element) + calculateStopShareMs(element);
}

/** Equal times can differ in their last bits when they come from different divisions. */
export function isLongerThan(timeMs: number, otherTimeMs: number): boolean {
  return timeMs > otherTimeMs * (1 + 1e-12);
}
