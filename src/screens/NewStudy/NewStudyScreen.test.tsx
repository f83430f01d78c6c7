import { getDatabase } from '@/store/databaseStore';
import { buildDatabase } from '@test/builders';
import {
  enterStepText,
  enterText,
  getCurrentRoute,
  pressControl,
  pressHardwareBack,
  renderApp,
  runAndSettle,
} from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

async function openForm({ name = 'Press bearing', settings } = {}) {
  await renderApp({ database: buildDatabase({ settings }), route: ['NewStudy'] });
  await enterText('Name', name);
}

async function enterStepRows(text) {
  await enterStepText(text);
  await pressControl('List', 'radio');
}

function getSavedStudies() {
  return Object.values(getDatabase().studies);
}

async function saveAndGetStepNames() {
  await pressControl('Save and record');
  return getSavedStudies()[0].revisions[0].steps.map(({ name }) => name);
}

function createStepText(stepCount) {
  return Array.from({ length: stepCount }, (_, index) => `S${index}`).join('\n');
}

test('saving opens the Recorder for the new study', async () => {
  await openForm();
  await enterText('Step 1', 'A');
  await pressControl('Save and record');
  expect(getCurrentRoute()).toMatchObject({
    name: 'Recorder',
    params: { studyId: getSavedStudies()[0].id },
  });
});

test('a study takes the default unit and method', async () => {
  await openForm({ settings: { defaultUnit: 'TMU', defaultMethod: 'iqr' } });
  await enterText('Step 1', 'A');
  await pressControl('Save and record');
  expect(getSavedStudies()).toMatchObject([{ name: 'Press bearing', unit: 'TMU', method: 'iqr' }]);
});

test('a double tap on Save creates one study', async () => {
  await openForm();
  await enterText('Step 1', 'A');
  const saveButton = screen.getByRole('button', { name: 'Save and record' });
  await runAndSettle(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  expect(getSavedStudies()).toHaveLength(1);
});

test('a blank form shows both errors and saves nothing', async () => {
  await openForm({ name: ' ' });
  await pressControl('Save and record');
  expect(screen.getByText('Enter a name.')).toBeVisible();
  expect(screen.getByText('Add at least one step.')).toBeVisible();
  expect(getSavedStudies()).toEqual([]);
});

test('a step timer needs a step', async () => {
  await openForm();
  await pressControl('Step timer', 'radio');
  await pressControl('Save and record');
  expect(screen.getByText('Add at least one step.')).toBeVisible();
});

test('the steps error disappears once a step is typed', async () => {
  await openForm();
  await pressControl('Save and record');
  await enterText('Step 1', 'A');
  expect(screen.queryByText('Add at least one step.')).toBeNull();
});

test('a stopwatch has its one implicit step, whatever was typed before', async () => {
  await openForm();
  await enterStepText('A\nB');
  await pressControl('Stopwatch', 'radio');
  expect(await saveAndGetStepNames()).toEqual(['Lap']);
});

test('blank rows are dropped and names are trimmed', async () => {
  await openForm();
  await pressControl('Add step');
  await enterText('Step 2', ' B ');
  expect(await saveAndGetStepNames()).toEqual(['B']);
});

test('pasted text gives one step per line', async () => {
  await openForm();
  await enterStepText('\tA \r\n\r\n B\r\n');
  expect(await saveAndGetStepNames()).toEqual(['A', 'B']);
});

test('several lines pasted into a row become several rows', async () => {
  await openForm();
  await enterText('Step 1', 'A\r\nB');
  expect(screen.getByLabelText('Step 2')).toHaveDisplayValue('B');
});

test('the return key inserts a row below', async () => {
  await openForm();
  await enterStepRows('A\nC');
  await runAndSettle(() => fireEvent(screen.getByLabelText('Step 1'), 'submitEditing'));
  await enterText('Step 2', 'B');
  expect(await saveAndGetStepNames()).toEqual(['A', 'B', 'C']);
});

test('a row can be removed', async () => {
  await openForm();
  await enterStepRows('A\nB\nC');
  await pressControl('Remove step 2');
  expect(await saveAndGetStepNames()).toEqual(['A', 'C']);
});

test('a screen reader can move a row', async () => {
  await openForm();
  await enterStepRows('A\nB\nC');
  const event = { nativeEvent: { actionName: 'moveUp' } };
  await runAndSettle(() =>
    fireEvent(screen.getByLabelText('Reorder Step 3'), 'accessibilityAction', event),
  );
  expect(await saveAndGetStepNames()).toEqual(['A', 'C', 'B']);
});

test('text mode shows the rows of list mode', async () => {
  await openForm();
  await enterStepRows('A\nB');
  await enterText('Step 2', 'C');
  await pressControl('Text', 'radio');
  expect(screen.getByLabelText('Steps, one per line')).toHaveDisplayValue(/^A\sC$/);
});

test('201 steps are refused with the limit', async () => {
  await openForm();
  await enterStepText(createStepText(201));
  await pressControl('Save and record');
  expect(screen.getByText('A revision can have at most 200 steps.')).toBeVisible();
  expect(getSavedStudies()).toEqual([]);
});

test('a 201st row is refused with the limit', async () => {
  await openForm();
  await enterStepRows(createStepText(200));
  await pressControl('Add step');
  expect(screen.getByText('A revision can have at most 200 steps.')).toBeVisible();
  expect(await saveAndGetStepNames()).toHaveLength(200);
});

test('an overlong step name is refused with its number', async () => {
  await openForm();
  await enterStepText(`A\n${'x'.repeat(201)}`);
  await pressControl('Save and record');
  expect(screen.getByText('Step 2 is too long. Use at most 200 characters.')).toBeVisible();
});

test('an untouched form closes without a question', async () => {
  await openForm({ name: '' });
  await pressControl('Close');
  expect(getCurrentRoute().name).toBe('Studies');
});

test('a changed form stays open on Keep editing', async () => {
  await openForm();
  await pressHardwareBack();
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Press bearing');
});

test('a changed form closes on Discard', async () => {
  await openForm();
  await pressControl('Close');
  await pressControl('Discard');
  expect(getCurrentRoute().name).toBe('Studies');
});
