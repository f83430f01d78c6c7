import { screen } from '@testing-library/react-native';
import { buildStudy } from '@test/builders';
import { enterText, navigateTo, pressControl } from '@test/renderApp';
import { buildRevisedStudy } from '@test/revisedStudy';
import {
  getRealCycleTime,
  openStudyDetail,
  startRecordingInBackground,
} from '@test/studyDetailHelpers';

const ONE_STEP_STUDY = buildStudy({ stepNames: ['Press in'], cyclesMs: [[34_200]] });
const TWO_STEP_STUDY = buildStudy({
  stepNames: ['Press in', 'Refill'],
  cyclesMs: [[30_000, 10_000]],
});

async function showStandardTime() {
  await pressControl('Statistics', 'tab');
  await pressControl('Standard time');
}

async function openStandardTime(study) {
  const app = await openStudyDetail(study);
  await showStandardTime();
  return app;
}

async function submitField(sheetControl, label, text) {
  await pressControl(sheetControl);
  await enterText(label, text);
  await pressControl('Save');
}

test('with the defaults, the time per unit is the real cycle time', async () => {
  await openStandardTime(ONE_STEP_STUDY);
  expect(screen.getByLabelText('Time per unit: 34.20 s')).toBeVisible();
});

test('34.2 s at 105 % with a 12 % allowance is calculated line by line', async () => {
  await openStandardTime(ONE_STEP_STUDY);
  await submitField(/^Press in/, 'Performance rating', '105');
  await submitField('Edit allowances', 'Allowance', '12');
  expect(screen.getByLabelText('Real cycle time: 34.20 s')).toBeVisible();
  expect(screen.getByLabelText('Performance rating: 105 %')).toBeVisible();
  expect(screen.getByLabelText('Basic time: 35.91 s')).toBeVisible();
  expect(screen.getByLabelText('Allowance 12 %: 4.31 s')).toBeVisible();
  expect(screen.getByLabelText('Time per unit: 40.22 s')).toBeVisible();
  expect(screen.getByLabelText('Parts per hour: 89.5')).toBeVisible();
});

test('several parts per cycle divide the time per cycle', async () => {
  await openStandardTime(ONE_STEP_STUDY);
  await submitField('Edit allowances', 'Parts per cycle', '2');
  expect(screen.getByLabelText('Time per cycle: 34.20 s')).toBeVisible();
  expect(screen.getByLabelText('Time per unit: 17.10 s')).toBeVisible();
});

test('a machine step returns to 100 %', async () => {
  await openStandardTime(ONE_STEP_STUDY);
  await submitField(/^Press in/, 'Performance rating', '120');
  await pressControl(/^Press in/);
  await pressControl('Machine', 'radio');
  await pressControl('Save');
  expect(screen.getByLabelText('Basic time: 34.20 s')).toBeVisible();
});

test('an invalid rating does not block saving a machine step', async () => {
  await openStandardTime(ONE_STEP_STUDY);
  await submitField(/^Press in/, 'Performance rating', '500');
  await pressControl('Machine', 'radio');
  await pressControl('Save');
  expect(screen.getByText('34.20 s × 100 % · Machine')).toBeVisible();
});

test('a frequency changes the real cycle time', async () => {
  await openStandardTime(TWO_STEP_STUDY);
  await submitField(/^Refill/, 'In cycles', '10');
  expect(getRealCycleTime()).toHaveTextContent('31.00 s');
});

test('the chart shows the share of each value class', async () => {
  await openStandardTime(TWO_STEP_STUDY);
  await pressControl(/^Refill/);
  await pressControl('Waste');
  await pressControl('Save');
  const summary = 'Value-adding 0.0 %, Necessary 0.0 %, Waste 25.0 %, Not classified 75.0 %';
  expect(screen.getByLabelText(summary)).toBeVisible();
});

test.each([
  [/^Press in/, 'Performance rating', '49', 'Enter a value from 50 to 200.'],
  [/^Press in/, 'Performance rating', '201', 'Enter a value from 50 to 200.'],
  [/^Press in/, 'Occurrences', '0', 'Enter a value above 0.'],
  [/^Press in/, 'In cycles', '2', 'At least one step must occur in every cycle.'],
  ['Edit allowances', 'Allowance', '-3', 'The value cannot be negative.'],
  ['Edit allowances', 'Parts per cycle', '1.5', 'Enter a whole number.'],
])('in the sheet of %s, %s refuses %s', async (sheetControl, label, text, expectedMessage) => {
  await openStandardTime(ONE_STEP_STUDY);
  await submitField(sheetControl, label, text);
  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test("editing a new revision leaves the old one's result unchanged", async () => {
  const study = buildRevisedStudy([[[10_000]], [[8_000]]], { stepNames: ['Press in'] });
  await openStandardTime(study);
  await submitField(/^Press in/, 'Performance rating', '150');
  await submitField('Edit allowances', 'Allowance', '10');
  await navigateTo('StudyDetail', { studyId: study.id, revisionId: study.revisions[0].id });
  await showStandardTime();
  expect(screen.getByLabelText('Time per unit: 10.00 s')).toBeVisible();
});

test('ratings and allowances are disabled while the study is being recorded', async () => {
  const { services } = await openStandardTime(ONE_STEP_STUDY);
  await startRecordingInBackground(ONE_STEP_STUDY, services);
  expect(screen.getByRole('button', { name: 'Edit allowances' })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Press in/ })).toBeDisabled();
});
