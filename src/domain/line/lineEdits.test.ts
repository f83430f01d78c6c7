import times from 'lodash/times';
import { TEST_CONTEXT } from '@test/builders';
import {
  buildLine,
  buildPlannedStep,
  buildStation,
  buildThreeStationLine,
} from '@test/lineBuilders';
import { LimitError } from '../limits';
import { copyLine, moveElement, putElement } from './lineEdits';

function editStationWithBreakdown(fields) {
  const plannedSteps = [buildPlannedStep('Clamp', 10_000), buildPlannedStep('Test', 20_000)];
  const station = buildStation({ knownCycleS: 30, plannedSteps });
  const line = putElement(buildLine({ elements: [station] }), { ...station, ...fields });
  return line.elements[0].plannedSteps?.map(({ durationMs }) => durationMs);
}

describe('putElement', () => {
  it('scales the planned steps to a changed known cycle', () => {
    expect(editStationWithBreakdown({ knownCycleS: 45 })).toEqual([15_000, 30_000]);
  });

  it('keeps the planned steps when the cycle stays the same', () => {
    expect(editStationWithBreakdown({ plannedSteps: undefined })).toEqual([10_000, 20_000]);
  });

  it('drops the planned steps when a study is linked', () => {
    expect(editStationWithBreakdown({ studyId: 'study', knownCycleS: undefined })).toBeUndefined();
  });

  it('refuses the 101st element', () => {
    const line = buildLine({ elements: times(100, () => buildStation()) });
    expect(() => putElement(line, buildStation())).toThrow(LimitError);
  });
});

describe('moveElement', () => {
  it.each([
    [0, 2, ['Leak test', 'Gearbox', 'Press']],
    [0, -1, ['Press', 'Leak test', 'Gearbox']],
    [2, 1, ['Press', 'Gearbox', 'Leak test']],
  ])('moves index %d to index %d', (fromIndex, toIndex, expectedNames) => {
    const { elements } = moveElement(buildThreeStationLine(), fromIndex, toIndex);
    expect(elements.map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe('copyLine', () => {
  it('does not mark the copy of a sample line as a sample', () => {
    expect(copyLine(buildLine({ isSample: true }), 'Copy', TEST_CONTEXT).isSample).toBeUndefined();
  });
});
