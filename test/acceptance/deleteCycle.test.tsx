import { screen } from '@testing-library/react-native';
import { buildStudy } from '../builders';
import { pressControl } from '../renderApp';
import { getRealCycleTime, openStudyDetail } from '../studyDetailHelpers';

test('acceptance check 6: deleting cycle 2 of 3 recomputes the statistics from 2 cycles', async () => {
  const study = buildStudy({
    stepNames: ['A', 'B'],
    cyclesMs: [
      [10_000, 5000],
      [40_000, 20_000],
      [12_000, 8000],
    ],
  });
  await openStudyDetail(study);

  await pressControl('Cycle 2');
  await pressControl('Delete cycle 2');
  await pressControl('Statistics', 'tab');

  expect(getRealCycleTime()).toHaveTextContent('17.50 s');
  expect(screen.getByText(/^2 cycles/)).toBeVisible();
  // The sums of A and B.
  expect(screen.getByText('22.00')).toBeVisible();
  expect(screen.getByText('13.00')).toBeVisible();
});
