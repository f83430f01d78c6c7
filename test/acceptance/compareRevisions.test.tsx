import { screen } from '@testing-library/react-native';
import { buildStudy } from '../builders';
import { pressVolumeKey } from '../recorderControls';
import { enterText, pressControl } from '../renderApp';
import { openStudyDetail } from '../studyDetailHelpers';

test('acceptance check 7: after measuring revision 2, the comparison shows a delta per step', async () => {
  await openStudyDetail(buildStudy({ stepNames: ['A', 'B'], cyclesMs: [[10_000, 20_000]] }));
  await pressControl('Revisions', 'tab');
  await pressControl('New revision');
  await enterText(/^What has changed/, 'New fixture');
  await pressControl('Start revision');

  await pressControl('Start recording');
  await pressVolumeKey('volumeDown');
  for (const delayMs of [11_000, 15_000]) await pressVolumeKey('volumeUp', { delayMs });
  await pressVolumeKey('volumeDown', { delayMs: 500 });
  await pressControl('Revisions', 'tab');

  expect(screen.getByLabelText('A: old 10.00, new 11.00, change +1.00, +10.0 %')).toBeVisible();
  expect(screen.getByLabelText('B: old 20.00, new 15.00, change −5.00, −25.0 %')).toBeVisible();
  expect(screen.getByText('−4.00')).toBeVisible();
});
