import range from 'lodash/range';
import {
  getDisplayedPositionMs,
  getFrameIndex,
  getFramePositionMs,
  getSeekTimeS,
  normalizeFrameRate,
  offsetPosition,
} from './frames';

const NTSC_GRID = { frameRate: 29.97, durationMs: 3_600_000 };

function stepRepeatedly(positionMs, frameCount, stepCount) {
  let resultMs = positionMs;
  for (let index = 0; index < stepCount; index += 1) {
    resultMs = offsetPosition(resultMs, frameCount, NTSC_GRID);
  }
  return resultMs;
}

test('10,000 frame steps forward and back at 29.97 fps return to the same frame', () => {
  const startMs = getFramePositionMs(7, NTSC_GRID);
  const maxPositionMs = stepRepeatedly(startMs, 1, 10_000);
  expect(getFrameIndex(maxPositionMs, 29.97)).toBe(10_007);
  expect(maxPositionMs).toBe(333_901);
  expect(stepRepeatedly(maxPositionMs, -1, 10_000)).toBe(startMs);
});

describe.each([
  ['containingFrame', Math.floor],
  ['nextFrame', Math.ceil],
])('in a player that shows the %s', (rounding, roundFrameIndex) => {
  test.each([23.976, 25, 29.97, 59.94, 240, 480])(
    'a seek at %d fps shows its own frame even if it is truncated to milliseconds',
    (frameRate) => {
      const grid = { frameRate, durationMs: 3_600_000 };
      const missedFrameIndices = range(20_000).filter((frameIndex) => {
        const seekTimeS = getSeekTimeS(getFramePositionMs(frameIndex, grid), frameRate, rounding);
        const truncatedTimeS = Math.trunc(seekTimeS * 1000) / 1000;
        return roundFrameIndex(truncatedTimeS * frameRate) !== frameIndex;
      });
      expect(missedFrameIndices).toEqual([]);
    },
  );
});

test('stepping stops at the first and the last frame', () => {
  const grid = { frameRate: 25, durationMs: 10_000 };
  expect(offsetPosition(40, -25, grid)).toBe(0);
  expect(offsetPosition(9_900, 25, grid)).toBe(9_960);
});

test('a playback time on a frame boundary belongs to the frame that begins there', () => {
  expect(getDisplayedPositionMs(1.16, { frameRate: 25, durationMs: 10_000 })).toBe(1_160);
});

test.each([
  [30_000 / 1_001, 29.97],
  [null, undefined],
  [-1, undefined],
  [NaN, undefined],
  [90_000, undefined],
])('a reported frame rate of %p becomes %p', (reportedRate, expectedRate) => {
  expect(normalizeFrameRate(reportedRate)).toBe(expectedRate);
});
