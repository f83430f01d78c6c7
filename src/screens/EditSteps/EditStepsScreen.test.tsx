import { buildStudy } from '@test/builders';
import {
  enterStepText,
  enterText,
  getCurrentRoute,
  pressControl,
  pressHardwareBack,
  runAndSettle,
} from '@test/renderApp';
import { buildRevisedStudy } from '@test/revisedStudy';
import { getRealCycleTime, openStudyDetail } from '@test/studyDetailHelpers';
import { appendRareStep } from '@test/timeBuilders';
import { fireEvent, screen } from '@testing-library/react-native';

const study = buildStudy({ stepNames: ['A', 'B'], cyclesMs: [[1000, 2000]] });

async function openEditor(editedStudy = study) {
  await openStudyDetail(editedStudy);
  await pressControl('Study actions');
  await pressControl('Edit steps');
}

function listCells() {
  return screen
    .getAllByLabelText(/^Cycle 1 · (?!Sum)/)
    .map(({ props }) => props.accessibilityLabel.replace('Cycle 1 · ', ''));
}

test('a step renamed in the list keeps its times', async () => {
  await openEditor();
  await enterText('Step 2', 'Press');
  await pressControl('Save');
  expect(listCells()).toEqual(['A: 1.00', 'Press: 2.00']);
});

test('moved and inserted lines keep their times without a question', async () => {
  await openEditor();
  await enterStepText('B\r\n\r\n  New\r\nA\r\n');
  await pressControl('Save');
  expect(listCells()).toEqual(['B: 2.00', 'New: Missing', 'A: 1.00']);
});

test('a changed line shows where its times go before saving', async () => {
  await openEditor();
  await enterStepText('A\nPress');
  await pressControl('Save');
  expect(screen.getByText('1 time goes to “2. Press”')).toBeVisible();
  await pressControl('Save steps');
  expect(listCells()).toEqual(['A: 1.00', 'Press: 2.00']);
});

test('names typed over each other show where the times go before saving', async () => {
  await openEditor();
  await enterStepText('B\nB');
  await enterText('Steps, one per line', 'B\nA');
  await pressControl('Save');
  await pressControl('Save steps');
  expect(listCells()).toEqual(['B: 1.00', 'A: 2.00']);
});

test('a replaced line in a new revision can be declared a different step', async () => {
  await openEditor(buildRevisedStudy([[[1000, 2000]], []], { stepNames: ['A', 'B'] }));
  await enterStepText('A\nGlue');
  await pressControl('Save');
  await pressControl('2. B');
  await pressControl('Remove the step', 'radio');
  await pressControl('Save steps');
  await pressControl('Revisions', 'tab');
  expect(screen.getByLabelText(/^Glue: .*Added$/)).toBeVisible();
});

test('a proposed match still needs confirmation after a switch to the list', async () => {
  await openEditor();
  await enterStepText('A\nPress');
  await pressControl('List', 'radio');
  await enterText('Step 2', 'Press in');
  await pressControl('Save');
  expect(screen.getByText('1 time goes to “2. Press in”')).toBeVisible();
});

test('the times can be directed to another line', async () => {
  await openEditor();
  await enterStepText('A\nOil\nPress');
  await pressControl('Save');
  await pressControl('2. B');
  await pressControl('3. Press', 'radio');
  await pressControl('Save steps');
  expect(listCells()).toEqual(['A: 1.00', 'Oil: Missing', 'Press: 2.00']);
});

test('declining the removal of a step with times changes nothing', async () => {
  await openEditor();
  await pressControl('Remove step 2');
  await pressControl('Save');
  await pressHardwareBack();
  await pressHardwareBack();
  await pressControl('Discard');
  expect(listCells()).toEqual(['A: 1.00', 'B: 2.00']);
});

test('a removed step can be restored with its times', async () => {
  await openEditor();
  await pressControl('Remove step 2');
  await pressControl('Save');
  await pressControl('Delete 1 time and save');
  expect(getRealCycleTime()).toHaveTextContent('1.00 s');
  await pressControl('Deleted (1)');
  await pressControl('Cycle 1 · B: 2.00, Deleted');
  await pressControl('Restore step');
  expect(getRealCycleTime()).toHaveTextContent('3.00 s');
});

test('leaving asks after two steps of the same name were swapped', async () => {
  await openEditor(buildStudy({ stepNames: ['A', 'A'], cyclesMs: [[1000, 2000]] }));
  await runAndSettle(() =>
    fireEvent(screen.getByLabelText('Reorder Step 1'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    }),
  );
  await pressHardwareBack();
  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test.each([
  ['no step', '\n', 'Add at least one step.'],
  ['201 steps', 'X\n'.repeat(201), 'A revision can have at most 200 steps.'],
  ['only a rare step', 'Refill', 'Keep at least one step that occurs in every cycle.'],
])('refuses %s', async (_, text, message) => {
  await openEditor(appendRareStep(study, 'Refill'));
  await enterStepText(text);
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(getCurrentRoute().name).toBe('EditSteps');
});
