/** Upper bounds on counts and lengths. Past one, an operation is refused and changes nothing. */
export const LIMITS = {
  nameLength: 200,
  noteLength: 2_000,
  stepsPerRevision: 200,
  timesPerRevision: 50_000,
  timesInTotal: 400_000,
  elementsPerLine: 100,
  stopsPerElement: 20,
  failuresPerRun: 100,
  parallelMachines: 100,
  capacity: 10_000,
  /** Keeps a report's HTML under 15 MiB, above which Android's web view does not load it. */
  pagesPerReport: 1_000,
} as const;

export type LimitName = keyof typeof LIMITS;

export class LimitError extends Error {
  constructor(
    readonly limitName: LimitName,
    value: number,
  ) {
    super(`${limitName} is ${value}; the limit is ${LIMITS[limitName]}`);
  }
}

export function assertWithinLimit(limitName: LimitName, value: number): void {
  if (value > LIMITS[limitName]) throw new LimitError(limitName, value);
}
