import {
  buildBuffer,
  buildBufferedLine,
  buildConveyor,
  buildLine,
  buildPlannedStep,
  buildStation,
  buildStop,
} from '@test/lineBuilders';
import { lineSchema } from './schema';

describe('lineSchema', () => {
  it('accepts values at the limits', () => {
    const stops = [buildStop({ trigger: 'everyHours', interval: 1 / 60 })];
    const elements = [
      buildStation({ knownCycleS: 0.1, parallel: 100, stops }),
      buildBuffer({ capacity: 0 }),
      buildConveyor({ places: 10_000 }),
      buildStation({ knownCycleS: 86_400 }),
    ];
    const line = buildLine({ elements, shiftHours: 24, breakMinutes: 1_439, demandPerShift: 1 });
    expect(lineSchema.parse(line)).toEqual(line);
  });

  it.each([
    ['a shift over 24 h', { shiftHours: 24.1 }],
    ['breaks as long as the shift', { breakMinutes: 480 }],
    ['a fractional demand', { demandPerShift: 1.5 }],
  ])('refuses %s', (_, fields) => {
    expect(lineSchema.safeParse(buildBufferedLine(fields)).success).toBe(false);
  });

  it.each([
    ['a cycle below 0.1 s', buildStation({ knownCycleS: 0.099 })],
    ['a cycle over 24 h', buildStation({ knownCycleS: 86_401 })],
    ['steps that miss the cycle', buildStation({ plannedSteps: [buildPlannedStep('A', 29_000)] })],
    ['a conveyor without places', buildConveyor({ places: 0 })],
    ['a fractional part count', buildBuffer({ stops: [buildStop({ interval: 1.5 })] })],
    [
      'an interval below 1 minute',
      buildStation({ stops: [buildStop({ trigger: 'everyHours', interval: 0.016 })] }),
    ],
  ])('refuses %s', (_, element) => {
    expect(lineSchema.safeParse(buildLine({ elements: [element] })).success).toBe(false);
  });
});
