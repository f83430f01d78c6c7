import { Platform } from 'react-native';
import { getVideoPlayer } from '@test/fakes/videoPlayer';
import { enterText, navigateTo, pressControl, runAndSettle } from '@test/renderApp';
import { describeTimes } from '@test/videoBuilders';
import { expectFrame, openMarker, readRevision } from '@test/videoMarkerControls';
import { act, fireEvent, screen } from '@testing-library/react-native';

async function enterFrameRate(text) {
  await pressControl(/^Frame rate/);
  await enterText('Frames per second', text);
  await pressControl('Save');
}

test.each([
  ['25 fps', 'nothing is known', {}],
  ['29.97 fps', 'the player reports it', { reportedFrameRate: 30_000 / 1_001 }],
  ['50 fps', 'the user has entered it', { reportedFrameRate: 30, video: { frameRate: 50 } }],
])('the frame rate is %s if %s', async (expectedText, _, options) => {
  await openMarker(options);
  expect(screen.getByText(expectedText)).toBeVisible();
});

test.each(['29.97', '29,97'])('a frame rate typed as %s sets the frame step', async (text) => {
  await openMarker();
  await enterFrameRate(text);
  await pressControl('One frame forward');
  expect(screen.getByText('00:00.033 · frame 1')).toBeVisible();
});

test('a frame rate of 0 is refused', async () => {
  await openMarker();
  await enterFrameRate('0');
  expect(screen.getByText('Enter a value from 1 to 480.')).toBeVisible();
});

test('changing the frame rate alters no stored time', async () => {
  await openMarker({ marks: [40, 2080, 5120] });
  await enterFrameRate('60');
  expect(describeTimes(readRevision())).toEqual(['1 A 2040', '1 B 3040']);
});

test('a seek aims before the frame on Android and into it on iOS', async () => {
  await openMarker({ marks: [1000] });
  expect(getVideoPlayer().currentTime).toBe(Platform.select({ android: 0.98, ios: 1.02 }));
});

test('the scrubber moves in thousandths of the video', async () => {
  await openMarker();
  fireEvent(screen.getByLabelText('Position in the video'), 'valueChange', 502);
  expect(screen.getByText('00:30.120 · frame 753')).toBeVisible();
});

test('a speed applies at once during playback', async () => {
  await openMarker();
  await pressControl('Play');
  await pressControl('Speed 0.25');
  expect(getVideoPlayer().playbackRate).toBe(0.25);
});

test('a speed reaches a paused player only with Play, because iOS would start playing', async () => {
  await openMarker();
  await pressControl('Speed 2');
  expect(getVideoPlayer().playbackRate).toBe(1);
  await pressControl('Play');
  expect(getVideoPlayer().playbackRate).toBe(2);
});

test('a held frame button repeats until it is released', async () => {
  await openMarker();
  const button = screen.getByRole('button', { name: 'One frame forward' });
  fireEvent(button, 'longPress');
  act(() => jest.advanceTimersByTime(500));
  fireEvent(button, 'pressOut');
  act(() => jest.advanceTimersByTime(500));
  expectFrame(6);
});

test('a pause by the system stops on the displayed frame', async () => {
  await openMarker();
  await pressControl('Play');
  getVideoPlayer().currentTime = 1.234;
  await runAndSettle(() => getVideoPlayer().pause());
  expectFrame(30);
  expect(screen.getByRole('button', { name: 'Play' })).toBeVisible();
});

test('playback stops when another screen opens', async () => {
  await openMarker();
  await pressControl('Play');
  await navigateTo('NewStudy');
  expect(getVideoPlayer().playing).toBe(false);
});

test('Play on the last frame starts from the beginning', async () => {
  await openMarker({ marks: [59_960] });
  await pressControl('Play');
  expectFrame(0);
});
