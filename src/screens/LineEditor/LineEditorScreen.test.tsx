import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildDatabase, buildStudy } from '@test/builders';
import { buildLine, buildStation, buildStop, buildThreeStationLine } from '@test/lineBuilders';
import {
  enterText,
  pressControl,
  pressHardwareBack,
  renderApp,
  runAndSettle,
} from '@test/renderApp';
import { getDatabase } from '@/store/databaseStore';

function renderEditor(line = buildLine(), databaseFields = {}) {
  const database = buildDatabase({ lines: [line], ...databaseFields });
  return renderApp({ database, route: ['LineEditor', { lineId: line.id }] });
}

async function startElement(type, databaseFields) {
  const app = await renderEditor(buildLine(), databaseFields);
  await pressControl('Add element');
  await pressControl(type, 'radio');
  return app;
}

function getElements() {
  return Object.values(getDatabase().lines)[0].elements;
}

function getElementNames() {
  return getElements().map(({ name }) => name);
}

describe('a station', () => {
  const studies = [
    buildStudy({ name: 'Press bearing', cyclesMs: [[10_000, 20_000, 6_000]] }),
    buildStudy({ name: 'Leak test' }),
  ];

  test('needs a study or a known cycle time', async () => {
    await startElement('Station', { studies });
    await pressControl('Add station');
    expect(screen.getByText('Choose a study, or enter a known cycle time.')).toBeVisible();
  });

  test('whose study no longer exists needs another one', async () => {
    await renderEditor(buildLine({ elements: [buildStation({ studyId: 'damaged' })] }));
    await pressControl(/^Its study no longer exists/);
    await pressControl('Save');
    expect(screen.getByText('Choose a study, or enter a known cycle time.')).toBeVisible();
  });

  test('finds a study by search, with its cycle time', async () => {
    await startElement('Station', { studies });
    await pressControl('Choose a study');
    await enterText('Search studies', 'bear');
    expect(screen.getByText('36.00 s')).toBeVisible();
    expect(screen.queryByText('Leak test')).toBeNull();
  });

  test("links a study and takes the study's name", async () => {
    await startElement('Station', { studies });
    await pressControl('Choose a study');
    await pressControl(/Press bearing/);
    await pressControl('Add station');
    expect(getElements()).toMatchObject([{ name: 'Press bearing', studyId: studies[0].id }]);
  });

  test.each([
    ['Cycle time', '0.05', /^Enter a value from 0.10\ss to 86400.00\ss/],
    ['Parallel machines', '1.5', 'Enter a whole number.'],
    ['Parallel machines', '101', 'Enter a value from 1 to 100.'],
  ])('refuses %s %s', async (label, text, expectedMessage) => {
    await startElement('Station');
    await enterText(label, text);
    await pressControl('Add station');
    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test.each(['HM', 'TMU', 'mmss'])('keeps every millisecond when saved in %s', async (unit) => {
    const line = buildLine({ elements: [buildStation({ knownCycleS: 30.001 })] });
    await renderEditor(line, { settings: { defaultUnit: unit } });
    await pressControl(/^Known/);
    await pressControl('Save');
    expect(screen.queryByText('Edit station')).toBeNull();
    expect(getElements()[0].knownCycleS).toBe(30.001);
  });
});

describe('a buffer', () => {
  test('survives a restart with its handling times', async () => {
    const { relaunch } = await startElement('Buffer');
    await enterText('Capacity', '20');
    await enterText('Handling in', '2,5');
    await pressControl('Add buffer');
    await relaunch();
    expect(getElements()).toMatchObject([
      { type: 'buffer', name: 'Buffer', capacity: 20, handlingInS: 2.5, handlingOutS: 0 },
    ]);
  });

  test('of capacity 0 disables its handling times and stops', async () => {
    await startElement('Buffer');
    await enterText('Capacity', '0');
    expect(screen.getByLabelText('Handling in')).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Special cycle or planned stop' })).toBeDisabled();
  });

  test('of capacity 0 is saved although a disabled field is invalid', async () => {
    await startElement('Buffer');
    await enterText('Handling in', 'x');
    await enterText('Capacity', '0');
    await pressControl('Add buffer');
    expect(getElements()).toMatchObject([{ capacity: 0, handlingInS: 0 }]);
  });
});

test('a conveyor needs at least one place', async () => {
  await startElement('Conveyor');
  await enterText('Places', '0');
  await pressControl('Add conveyor');
  expect(screen.getByText('Enter a value from 1 to 10000.')).toBeVisible();
});

describe('a stop', () => {
  async function enterStop(intervalUnit, intervalText) {
    await renderEditor(buildLine({ elements: [buildStation({ knownCycleS: 40, parallel: 2 })] }));
    await pressControl(/^Known/);
    await pressControl('Special cycle or planned stop');
    await pressControl(intervalUnit, 'radio');
    await enterText('Interval', intervalText);
    await pressControl('min', 'radio');
    await enterText('Duration', '6');
    await pressControl('Done');
  }

  test.each([
    ['Parts', '100', '23.60 s'],
    ['Hours', '2', '22.00 s'],
    ['Minutes', '30', '28.00 s'],
  ])('of 6 min by %s, every %s, gives %s', async (intervalUnit, intervalText, expectedTime) => {
    await enterStop(intervalUnit, intervalText);
    await pressControl('Save');
    expect(screen.getByText(expectedTime)).toBeVisible();
  });

  test('by time says that it applies per machine', async () => {
    await enterStop('Hours', '2');
    expect(screen.getByText('6 min every 2 h, per machine')).toBeVisible();
  });

  test('needs an interval of at least 1 minute', async () => {
    await enterStop('Minutes', '0.5');
    expect(screen.getByText(/^Enter a value from 1 to/)).toBeVisible();
  });

  test('can be removed', async () => {
    await renderEditor(buildLine({ elements: [buildStation({ stops: [buildStop()] })] }));
    await pressControl(/^Known/);
    await pressControl(/^Remove: 5\smin every 100 parts/);
    await pressControl('Save');
    expect(getElements()[0].stops).toEqual([]);
  });
});

test('an element moves down', async () => {
  await renderEditor(buildThreeStationLine());
  const event = { nativeEvent: { actionName: 'moveDown' } };
  await runAndSettle(() =>
    fireEvent(screen.getByLabelText('Reorder Press'), 'accessibilityAction', event),
  );
  expect(getElementNames()).toEqual(['Leak test', 'Press', 'Gearbox']);
});

test('Undo returns a removed element to its position', async () => {
  await renderEditor(buildThreeStationLine());
  await pressControl(/^Known 45/);
  await pressControl('Remove from line');
  expect(getElementNames()).toEqual(['Press', 'Gearbox']);
  await pressControl('Undo');
  expect(getElementNames()).toEqual(['Press', 'Leak test', 'Gearbox']);
});

test('leaving a changed form asks first', async () => {
  await startElement('Station');
  await enterText('Cycle time', '30');
  await pressHardwareBack();
  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('the 101st element is refused before its form opens', async () => {
  await renderEditor(buildLine({ elements: times(100, () => buildStation()) }));
  await pressControl('Add element');
  expect(screen.getByText('A line can have at most 100 elements.')).toBeVisible();
});
