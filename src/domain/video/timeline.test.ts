import { buildVideoRevision, interruptAt } from '@test/videoBuilders';
import { findSegmentAt, getTimelineWindow, listSegments } from './timeline';

test.each([
  [999, undefined],
  [1000, 'special'],
  [2000, 'step'],
  [3000, undefined],
])('the segment at %d ms is %p', (positionMs, expectedKind) => {
  const revision = buildVideoRevision({ marks: [1000, interruptAt(1000), 2000, 3000] });
  expect(findSegmentAt(listSegments(revision), positionMs)?.entry.kind).toBe(expectedKind);
});

test('a short video fits the timeline whole', () => {
  expect(getTimelineWindow(40_000, 45_000)).toEqual({ startMs: 0, lengthMs: 45_000 });
});

test.each([
  [0, 0],
  [50_000, 30_000],
  [599_000, 540_000],
])('at %d ms of a 10 minute video the window starts at %d ms', (positionMs, startMs) => {
  expect(getTimelineWindow(positionMs, 600_000)).toEqual({ startMs, lengthMs: 60_000 });
});
