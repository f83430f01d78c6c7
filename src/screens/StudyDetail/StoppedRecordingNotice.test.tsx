import { getStoredTimes, pressVolumeKey, renderRecorder } from '@test/recorderControls';
import { getCurrentRoute, pressControl, runAndSettle } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

async function stopDuringFirstStep() {
  const app = await renderRecorder();
  await pressVolumeKey('volumeDown');
  await pressVolumeKey('volumeDown', { delayMs: 3_000 });
  return app;
}

test('Keep stores the unfinished measurement', async () => {
  await stopDuringFirstStep();
  await pressControl('Keep');
  expect(getStoredTimes()).toEqual([[1, 'A', 'step', 3_000]]);
});

test('Discard removes the offer and stores nothing', async () => {
  await stopDuringFirstStep();
  await pressControl('Discard');
  expect(screen.queryByRole('button', { name: 'Keep' })).toBeNull();
  expect(getStoredTimes()).toEqual([]);
});

test('the offer to keep survives a restart', async () => {
  const { relaunch } = await stopDuringFirstStep();
  await relaunch();
  expect(screen.getByText(/“A” was still running at Stop, after 3\.00\ss/)).toBeVisible();
});

test('Resume reopens the Recorder with the clock running on', async () => {
  const { services } = await stopDuringFirstStep();
  services.recorderInput.clock.advance(10_000);
  await pressControl('Resume');
  expect(screen.getByRole('timer')).toHaveTextContent('13.00 s');
});

test('Resume disappears after 60 s', async () => {
  const { services } = await stopDuringFirstStep();
  await runAndSettle(() => {
    services.recorderInput.clock.advance(60_000);
    jest.advanceTimersByTime(60_000);
  });
  expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
});

describe('a Stop from the notification while JavaScript was paused', () => {
  async function stopInBackground() {
    const app = await renderRecorder();
    await pressVolumeKey('volumeDown');
    app.services.recorderInput.isJavaScriptPaused = true;
    app.services.recorderInput.appendInput({ type: 'action', action: 'stop' });
    app.services.recorderInput.clock.advance(3_600_000);
    return app;
  }

  test('opens Study Detail on return to the foreground', async () => {
    const { services } = await stopInBackground();
    await runAndSettle(services.device.enterForeground);
    expect(getCurrentRoute().name).toBe('StudyDetail');
  });

  test('opens Study Detail at the next launch', async () => {
    const { relaunch } = await stopInBackground();
    await relaunch();
    expect(getCurrentRoute().name).toBe('StudyDetail');
  });
});
