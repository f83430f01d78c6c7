import { screen, within } from '@testing-library/react-native';
import { buildStudy } from '../builders';
import { enterText, pressControl } from '../renderApp';
import { getRealCycleTime, openStudyDetail } from '../studyDetailHelpers';

async function openStudyWithTypedTimes(timeTexts) {
  await openStudyDetail(buildStudy({ stepNames: ['Press in'] }));
  for (const text of timeTexts) {
    await pressControl('Add cycle');
    await enterText('Press in', text);
    await pressControl('Save');
  }
}

test('acceptance check 4: IQR cleaning of 10, 10, 11, 10 and 30 s removes 30 s and gives 10.25 s', async () => {
  await openStudyWithTypedTimes(['10', '10', '11', '10', '30']);

  await pressControl('IQR-cleaned', 'radio');

  expect(getRealCycleTime()).toHaveTextContent('10.25 s');
  expect(screen.getByLabelText(/^5 cycles · 1 outlier removed/)).toBeVisible();
  await pressControl('Statistics', 'tab');
  const stepCard = within(screen.getByTestId('step-card-0'));
  expect(stepCard.getByText('10.25 s')).toBeVisible();
  expect(stepCard.getByText('1 removed')).toBeVisible();
});

test('acceptance check 5: a 6 s step reads 10.00 HM and 166.7 TMU', async () => {
  await openStudyWithTypedTimes(['6']);

  await pressControl('Unit: s');
  await pressControl('HM (1/100 min)', 'radio');
  expect(getRealCycleTime()).toHaveTextContent('10.00 HM');

  await pressControl('Unit: HM');
  await pressControl('TMU (0.036 s)', 'radio');
  expect(getRealCycleTime()).toHaveTextContent('166.7 TMU');
});
