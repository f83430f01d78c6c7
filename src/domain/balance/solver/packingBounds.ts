import sum from 'lodash/sum';

/** Lower bounds from bin packing: they ignore precedence and give every station `capacityMs`. */

/** No station can hold tasks whose weights add up to more than `stationWeight`. */
export type PackingBound = { taskWeights: number[]; stationWeight: number };

/**
 * The dual feasible functions of Fekete and Schepers, scaled to integers. Order 1 counts the tasks
 * over half the capacity; orders 2 and 3 do the same with thirds and quarters.
 */
export function createPackingBounds(taskTimesMs: number[], capacityMs: number): PackingBound[] {
  return [1, 2, 3].map((order) => ({
    stationWeight: order * (order + 1),
    taskWeights: taskTimesMs.map((timeMs) => {
      const partCount = (timeMs * (order + 1)) / capacityMs;
      return Number.isInteger(partCount) ? partCount * order : Math.floor(partCount) * (order + 1);
    }),
  }));
}

/** Of the `k * stationCount + 1` longest tasks, some station holds `k + 1`. They must fit. */
export function meetsPigeonholeBound(
  taskTimesMs: number[],
  capacityMs: number,
  stationCount: number,
): boolean {
  const longestFirstMs = [...taskTimesMs].sort((first, second) => second - first);
  for (let k = 0; k * stationCount < longestFirstMs.length; k += 1) {
    const lastIndex = k * stationCount;
    if (sum(longestFirstMs.slice(lastIndex - k, lastIndex + 1)) > capacityMs) return false;
  }
  return true;
}
