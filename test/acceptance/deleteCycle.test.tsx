import { screen } from '@testing-library/react-native';
import { buildDatabase, buildStudy } from '../builders';
import { pressControl, renderApp } from '../renderApp';

test('acceptance check 6: deleting cycle 2 of 3 recomputes the statistics from 2 cycles', async () => {
  const study = buildStudy({
    stepNames: ['A', 'B'],
    cyclesMs: [
      [10_000, 5000],
      [40_000, 20_000],
      [12_000, 8000],
    ],
  });
  await renderApp({
    database: buildDatabase({ studies: [study] }),
    route: ['StudyDetail', { studyId: study.id }],
  });

  await pressControl('Cycle 2');
  await pressControl('Delete cycle 2');
  await pressControl('Statistics', 'tab');

  expect(screen.getByTestId('real-cycle-time')).toHaveTextContent('17.50 s');
  expect(screen.getByText(/^2 cycles/)).toBeVisible();
  // The sums of A and B.
  expect(screen.getByText('22.00')).toBeVisible();
  expect(screen.getByText('13.00')).toBeVisible();
});
