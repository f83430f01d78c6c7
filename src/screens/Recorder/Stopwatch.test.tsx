import { advanceClock, getStoredTimes, pressVolumeKey } from '@test/recorderControls';
import { pressControl, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

async function recordLaps(lapsMs) {
  await renderApp();
  await pressControl('Start stopwatch');
  await pressVolumeKey('volumeDown');
  for (const delayMs of lapsMs) await pressVolumeKey('volumeUp', { delayMs });
}

test('shows the lap time and the total time', async () => {
  await recordLaps([60_000]);
  await advanceClock(4_250);
  expect(screen.getByRole('timer')).toHaveTextContent('4.25 s');
  expect(screen.getByText('Total 01:04.250')).toBeVisible();
});

test('lists each lap with its cumulative time, and marks the fastest and the slowest', async () => {
  await recordLaps([11_000, 9_000, 16_000]);
  const rows = screen.getAllByTestId('lap-row');
  expect(rows[0]).toHaveTextContent('Lap 3Slowest16.0036.00');
  expect(rows[1]).toHaveTextContent('Lap 2Fastest9.0020.00');
  expect(rows[2]).toHaveTextContent('Lap 111.0011.00');
});

test('shows the live mean and median', async () => {
  await recordLaps([11_000, 9_000, 16_000]);
  expect(screen.getByLabelText('Mean: 12.00')).toBeVisible();
  expect(screen.getByLabelText('Median: 11.00')).toBeVisible();
});

test('keeps running when it is minimised during the first lap', async () => {
  await recordLaps([]);
  await pressControl('Minimise');
  await pressVolumeKey('volumeUp', { delayMs: 5_000 });
  expect(getStoredTimes()).toEqual([[1, 'Lap', 'lap', 5_000]]);
});

describe('without a Start it leaves no study', () => {
  test('when it is minimised', async () => {
    await renderApp();
    await pressControl('Start stopwatch');
    await pressControl('Minimise');
    expect(screen.getByText('No studies yet')).toBeVisible();
  });

  test('when the app is killed', async () => {
    const { relaunch } = await renderApp();
    await pressControl('Start stopwatch');
    await relaunch();
    expect(screen.getByText('No studies yet')).toBeVisible();
  });

  test('when Start is undone', async () => {
    await recordLaps([]);
    await pressControl('Undo');
    await pressControl('Minimise');
    expect(screen.getByText('No studies yet')).toBeVisible();
  });
});
