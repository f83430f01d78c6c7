import { screen } from '@testing-library/react-native';
import { advanceClock, getStoredTimes, pressVolumeKey } from '../recorderControls';
import { enterText, getCurrentRoute, pressControl, renderApp } from '../renderApp';

async function createStudyWithThreeSteps() {
  const app = await renderApp();
  await pressControl('New study');
  await enterText('Name', 'Press bearing');
  await pressControl('Text', 'radio');
  await enterText('Steps, one per line', 'A\nB\nC');
  await pressControl('Save and record');
  return app;
}

test('acceptance check 1: three presses record one cycle and return to step A', async () => {
  await createStudyWithThreeSteps();
  await pressVolumeKey('volumeDown');
  for (const delayMs of [1_000, 2_000, 4_000]) await pressVolumeKey('volumeUp', { delayMs });
  expect(screen.getByRole('heading', { name: 'A' })).toBeVisible();
  await pressVolumeKey('volumeDown', { delayMs: 500 });

  expect(getCurrentRoute().name).toBe('StudyDetail');
  expect(screen.getByText('7.00 s')).toBeVisible();
  expect(getStoredTimes()).toEqual([
    [1, 'A', 'step', 1_000],
    [1, 'B', 'step', 2_000],
    [1, 'C', 'step', 4_000],
  ]);
});

test('acceptance check 2: an interruption of 5 s is listed and stays out of the cycle sum', async () => {
  await createStudyWithThreeSteps();
  await pressVolumeKey('volumeDown');
  await pressVolumeKey('volumeUp', { delayMs: 2_000, heldMs: 1_000 });
  await pressVolumeKey('volumeUp', { delayMs: 5_000 });
  for (const delayMs of [1_000, 2_000, 4_000]) await pressVolumeKey('volumeUp', { delayMs });
  await pressVolumeKey('volumeDown', { delayMs: 500 });

  expect(screen.getByText('9.00 s')).toBeVisible();
  expect(screen.getByRole('button', { name: /1 interruption/ })).toHaveTextContent(/5\.00/);
});

test('acceptance check 3: after a kill at 10 s, a relaunch at 20 s shows 20 s', async () => {
  const { relaunch, services } = await createStudyWithThreeSteps();
  await pressVolumeKey('volumeDown');
  await advanceClock(10_000);
  await relaunch({ beforeLaunch: () => services.recorderInput.clock.advance(10_000) });

  expect(getCurrentRoute().name).toBe('Recorder');
  expect(screen.getByRole('timer')).toHaveTextContent('20.00 s');
});
