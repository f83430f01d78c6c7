import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getVideoPlayer } from '@test/fakes/videoPlayer';
import { enterText, getCurrentRoute, navigateTo, pressControl } from '@test/renderApp';
import { describeTimes } from '@test/videoBuilders';
import {
  expectFrame,
  loadVideo,
  openMarker,
  readRevision,
  stepSeconds,
} from '@test/videoMarkerControls';

async function markAfter(secondCount, label = 'Mark step') {
  await stepSeconds(secondCount);
  await pressControl(label);
}

test('marks end the steps and wrap into the next cycle', async () => {
  await openMarker({ stepNames: ['A', 'B'] });
  await markAfter(1, 'Set start');
  await markAfter(2);
  await pressControl('One frame forward');
  await pressControl('Mark step');
  expect(describeTimes(readRevision())).toEqual(['1 A 2000', '1 B 40']);
  expect(screen.getByText('Cycle 2 · Step 1 of 2')).toBeVisible();
});

test('a mark during playback takes the player’s time and lets it play on', async () => {
  await openMarker({ marks: [0] });
  await pressControl('Play');
  getVideoPlayer().currentTime = 3.219;
  await pressControl('Mark step');
  expect(describeTimes(readRevision())).toEqual(['1 A 3200']);
  expect(getVideoPlayer().playing).toBe(true);
});

test('an interruption is kept out of its step', async () => {
  await openMarker({ marks: [0] });
  await markAfter(1, 'Interrupt');
  await markAfter(2, 'End interruption');
  await markAfter(1);
  expect(describeTimes(readRevision())).toEqual(['1 special 2000', '1 A 2000']);
});

test('a mark at the previous one is refused with the reason', async () => {
  await openMarker({ marks: [0, 2000] });
  await pressControl('Mark step');
  expect(screen.getByText(/must come after the previous one, which is at 00:02.000/)).toBeVisible();
  expect(describeTimes(readRevision())).toEqual(['1 A 2000']);
});

test('Undo removes the last mark and shows its frame', async () => {
  await openMarker({ marks: [0, 2000, 5000] });
  await stepSeconds(1);
  await pressControl('Undo the last mark');
  expect(describeTimes(readRevision())).toEqual(['1 A 2000']);
  expectFrame(125);
});

test('Undo asks before it removes a corrected time', async () => {
  await openMarker({ marks: [0, 2000] });
  await pressControl('Done');
  await pressControl(/^Cycle 1 · A/);
  await enterText('Time', '1.5');
  await pressControl('Save');
  await pressControl('Continue marking');
  await loadVideo();
  await pressControl('Undo the last mark');
  await pressControl('Cancel');
  expect(describeTimes(readRevision())).toEqual(['1 A 1500']);
});

test('steps are named while the first cycle is marked', async () => {
  await openMarker({ stepNames: [] });
  await pressControl('Set start');
  await enterText('Step 1', 'Clamp');
  await pressControl('Add step');
  await markAfter(1);
  await enterText('Step 2', 'Test');
  await pressControl('Add step');
  await markAfter(2);
  await pressControl('Close the cycle');
  await markAfter(1);
  expect(describeTimes(readRevision())).toEqual(['1 Clamp 1000', '1 Test 2000', '2 Clamp 1000']);
});

test('moving a selected mark changes both neighbouring times', async () => {
  await openMarker({ marks: [0, 2000, 5000] });
  await pressControl('Select the end of A in cycle 1');
  await pressControl('Move the mark one frame later');
  await pressControl('Move the mark one frame later');
  expect(screen.getByText('2.08')).toBeVisible();
  expect(screen.getByText('2.92')).toBeVisible();
  expectFrame(52);
});

test('a mark cannot be moved onto the next one', async () => {
  await openMarker({ marks: [0, 2000, 2040] });
  await pressControl('Select the end of A in cycle 1');
  await pressControl('Move the mark one frame later');
  expect(screen.getByText(/must come before the next one, which is at 00:02.040/)).toBeVisible();
});

test('after a restart, marking continues at the last mark', async () => {
  const { relaunch, study } = await openMarker({ marks: [0] });
  await markAfter(2);
  await relaunch();
  await navigateTo('VideoMarker', { studyId: study.id });
  await loadVideo();
  expectFrame(50);
  expect(getVideoPlayer().currentTime).toBeCloseTo(Platform.select({ android: 1.98, ios: 2.02 }));
  expect(screen.getByText('Cycle 1 · Step 2 of 3')).toBeVisible();
});

test('Done leads to Study Detail', async () => {
  const { study } = await openMarker();
  await pressControl('Done');
  expect(getCurrentRoute()).toMatchObject({ name: 'StudyDetail', params: { studyId: study.id } });
});

test('Show in video opens the video at the start of a time', async () => {
  await openMarker({ marks: [0, 2000, 5000, 6000] });
  await pressControl('Done');
  await pressControl(/^Cycle 1 · B/);
  await pressControl('Show in video');
  await loadVideo();
  expectFrame(50);
  expect(screen.getByRole('heading', { name: 'B' })).toBeVisible();
});
