type Interval = readonly [start: number, end: number];

/** Maps `domain` onto `range`. A domain of one value maps to the middle of the range. */
export function createLinearScale(
  [domainStart, domainEnd]: Interval,
  [rangeStart, rangeEnd]: Interval,
): (value: number) => number {
  return (value) => {
    const ratio = domainEnd > domainStart ? (value - domainStart) / (domainEnd - domainStart) : 0.5;
    return rangeStart + ratio * (rangeEnd - rangeStart);
  };
}
