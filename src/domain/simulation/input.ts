import get from 'lodash/get';
import { z } from 'zod';
import { LIMITS } from '../limits';
import type { ElementModel } from '../line/model';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../numbers/units';

export const MAX_PERIOD_HOURS = 720;

export type FailureModel = { elementIndex: number; startMs: number; durationMs: number };

export type SimulationInput = {
  periodMs: number;
  elements: readonly ElementModel[];
  failures: readonly FailureModel[];
};

const durationMsSchema = z.int().nonnegative();

const stopsSchema = z
  .array(
    z.discriminatedUnion('trigger', [
      z.object({
        trigger: z.literal('everyHours'),
        interval: z
          .number()
          .refine(
            (hours) => Math.round(hours * MS_PER_HOUR) >= MS_PER_MINUTE,
            'expected at least 1/60',
          ),
        durationMs: durationMsSchema,
      }),
      z.object({
        trigger: z.literal('everyParts'),
        interval: z.int().positive(),
        durationMs: durationMsSchema,
      }),
    ]),
  )
  .max(LIMITS.stopsPerElement);

export const elementModelSchema: z.ZodType<ElementModel> = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('station'),
    cycleMs: z
      .int()
      .min(100)
      .max(24 * MS_PER_HOUR),
    parallelCount: z.int().min(1).max(LIMITS.parallelMachines),
    stops: stopsSchema,
  }),
  z.object({
    type: z.literal('buffer'),
    capacity: z.int().min(0).max(LIMITS.capacity),
    handlingInMs: durationMsSchema,
    handlingOutMs: durationMsSchema,
    stops: stopsSchema,
  }),
  z.object({
    type: z.literal('conveyor'),
    slotCount: z.int().min(1).max(LIMITS.capacity),
    transportMs: durationMsSchema,
    stops: stopsSchema,
  }),
]);

const inputSchema = z.object({
  periodMs: z
    .int()
    .positive()
    .max(MAX_PERIOD_HOURS * MS_PER_HOUR),
  elements: z.array(elementModelSchema).max(LIMITS.elementsPerLine),
  failures: z
    .array(
      z.object({
        elementIndex: z.int().nonnegative(),
        startMs: durationMsSchema,
        durationMs: durationMsSchema,
      }),
    )
    .max(LIMITS.failuresPerRun),
});

function createParameterError(input: unknown, path: PropertyKey[], reason: string): RangeError {
  const value: unknown = get(input, path);
  const valueText = Array.isArray(value) ? `an array of ${value.length}` : String(value);
  return new RangeError(`${z.core.toDotPath(path)} is ${valueText}; ${reason}`);
}

/** Throws a RangeError that names the first invalid parameter and its value. */
export function assertValidInput(input: SimulationInput): void {
  const issue = inputSchema.safeParse(input).error?.issues[0];
  if (issue) throw createParameterError(input, issue.path, issue.message);

  const { periodMs, elements, failures } = input;
  failures.forEach(({ elementIndex, startMs }, failureIndex) => {
    if (elementIndex >= elements.length) {
      const reason = `expected less than the element count, ${elements.length}`;
      throw createParameterError(input, ['failures', failureIndex, 'elementIndex'], reason);
    }
    if (startMs > periodMs) {
      const reason = `expected at most periodMs, ${periodMs}`;
      throw createParameterError(input, ['failures', failureIndex, 'startMs'], reason);
    }
  });
}
