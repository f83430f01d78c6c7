import { buildStudy } from '@test/builders';
import { enterText, pressControl } from '@test/renderApp';
import { getRealCycleTime, openStudyDetail } from '@test/studyDetailHelpers';
import { appendRareStep, changeTimeEntries } from '@test/timeBuilders';
import { screen } from '@testing-library/react-native';

/** 60 s of steps, and an interruption of 40 s in place of step B of cycle 2. */
async function openInterruptions() {
  const study = buildStudy({
    stepNames: ['A', 'B'],
    cyclesMs: [
      [20_000, 20_000],
      [20_000, 40_000],
    ],
  });
  await openStudyDetail(
    appendRareStep(changeTimeEntries(study, { 3: { kind: 'special' } }), 'Refill'),
  );
  await pressControl('1 interruption');
}

test('lists an interruption with its cycle and step', async () => {
  await openInterruptions();
  expect(screen.getByText('Cycle 2 · B')).toBeVisible();
});

test('shows the total and its share of the observed time', async () => {
  await openInterruptions();
  expect(screen.getByLabelText('Total: 40.00 s')).toBeVisible();
  expect(screen.getByLabelText('Of observed time: 40.0 %')).toBeVisible();
});

test('stores a reason', async () => {
  await openInterruptions();
  await pressControl('No reason given');
  await pressControl('Breakdown');
  await pressControl('Save');
  expect(screen.getByRole('button', { name: 'Cycle 2 · B' })).toHaveTextContent(/Breakdown/);
});

test('shows an own text as the reason', async () => {
  await openInterruptions();
  await pressControl('No reason given');
  await pressControl('Own text');
  await enterText('Your reason', 'Fire drill');
  await pressControl('Save');
  expect(screen.getByText('Fire drill')).toBeVisible();
});

test.each([
  ['Count for “Refill”', '44.00 s'],
  ['Count as a regular time', '50.00 s'],
])('"%s" gives a real cycle time of %s', async (actionLabel, expectedText) => {
  await openInterruptions();
  await pressControl('No reason given');
  await pressControl(actionLabel);
  await pressControl('Back');
  expect(getRealCycleTime()).toHaveTextContent(expectedText);
});

test('restores a deleted interruption', async () => {
  await openInterruptions();
  await pressControl('No reason given');
  await pressControl('Delete interruption');
  expect(screen.getByText('No interruptions')).toBeVisible();
  await pressControl('Deleted (1)');
  await pressControl('Restore interruption');
  expect(screen.getByLabelText('Count: 1')).toBeVisible();
});
