import { createTestId } from '@test/builders';
import { createRecordingDriver, listTimes } from '@test/recordingDriver';
import { appendTime } from '../study/appendTime';
import { keepUnfinishedMeasurement } from './unfinishedMeasurement';

function stopDuringSecondStep() {
  return createRecordingDriver().pressDown(0).pressUp(1_000).pressDown(3_000).getRevision();
}

test('Keep stores the measurement in the cycle where it was taken', () => {
  const revision = keepUnfinishedMeasurement(stopDuringSecondStep(), 'time', createTestId);
  expect(listTimes(revision).at(-1)).toEqual([1, 'B', 'step', 2_000]);
  expect(revision.unfinishedMeasurement).toBeUndefined();
});

test('Keep uses a new cycle if a time was typed into the cell', () => {
  const stoppedRevision = stopDuringSecondStep();
  const typedTime = {
    stepId: stoppedRevision.steps[1].id,
    kind: 'step',
    durationMs: 5,
    startMs: 0,
  };
  const filledRevision = appendTime(stoppedRevision, 0, typedTime, createTestId);
  const revision = keepUnfinishedMeasurement(filledRevision, 'time', createTestId);
  expect(listTimes(revision).at(-1)).toEqual([2, 'B', 'step', 2_000]);
});
