import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { getDatabase } from '@/store/databaseStore';
import { buildDatabase } from '@test/builders';
import { buildBuffer, buildConveyor, buildLine, buildStation, buildStop } from '@test/lineBuilders';
import { enterText, pressControl, renderApp } from '@test/renderApp';
import { buildSimRun } from '@test/simulationBuilders';

function getLine() {
  return Object.values(getDatabase().lines)[0];
}

function openEditor(elements, initialSheet) {
  const line = buildLine({ elements });
  const route = ['LineEditor', { lineId: line.id, initialSheet }];
  return renderApp({ database: buildDatabase({ lines: [line] }), route });
}

function openElement(element) {
  return openEditor([element], { elementId: element.id });
}

describe('line settings', () => {
  async function saveSetting(label, text) {
    const app = await openEditor([buildStation()]);
    await pressControl(/Gear motor line/);
    await enterText(label, text);
    await pressControl('Save');
    return app;
  }

  test.each([
    ['Shift', '24', { shiftHours: 24 }],
    ['Shift', '0.01', { shiftHours: 0.01 }],
    ['Breaks', '479', { breakMinutes: 479 }],
    ['Demand per shift', '1', { demandPerShift: 1 }],
  ])('%s of %s survives a restart', async (label, text, expectedFields) => {
    const { relaunch } = await saveSetting(label, text);
    await relaunch();
    expect(getLine()).toMatchObject(expectedFields);
  });

  test.each([
    ['Shift', '24.01', 'Enter at most 24.'],
    ['Shift', '0', 'Enter a value above 0.'],
    ['Demand per shift', '0', 'Enter at least 1.'],
    ['Demand per shift', '1.5', 'Enter a whole number.'],
  ])('%s of %s is refused', async (label, text, expectedMessage) => {
    await saveSetting(label, text);
    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(getLine().shiftHours).toBe(8);
    expect(getLine().demandPerShift).toBeUndefined();
  });
});

describe('an element', () => {
  async function saveField(element, label, text) {
    const app = await openElement(element);
    await enterText(label, text);
    await pressControl('Save');
    return app;
  }

  test.each([
    ['Cycle time', '0.1', buildStation(), { knownCycleS: 0.1 }],
    ['Cycle time', '24:00:00', buildStation(), { knownCycleS: 86_400 }],
    ['Parallel machines', '100', buildStation(), { parallel: 100 }],
    ['Capacity', '10000', buildBuffer(), { capacity: 10_000 }],
    ['Places', '10000', buildConveyor(), { places: 10_000 }],
  ])('with %s %s survives a restart', async (label, text, element, expectedFields) => {
    const { relaunch } = await saveField(element, label, text);
    await relaunch();
    expect(getLine().elements).toMatchObject([expectedFields]);
  });

  test.each([
    ['Cycle time', '24:00:01', buildStation(), /^Enter a value from 0.10\ss to 86400.00\ss/],
    ['Capacity', '10001', buildBuffer(), 'Enter a value from 0 to 10000.'],
    ['Places', '10001', buildConveyor(), 'Enter a value from 1 to 10000.'],
  ])('with %s %s is refused', async (label, text, element, expectedMessage) => {
    await saveField(element, label, text);
    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(getLine().elements).toEqual([element]);
  });

  test('can be the 100th of its line', async () => {
    const { relaunch } = await openEditor(times(99, () => buildStation()));
    await pressControl('Add element');
    await enterText('Cycle time', '30');
    await pressControl('Add station');
    await relaunch();
    expect(getLine().elements).toHaveLength(100);
  });
});

describe('a stop', () => {
  async function beginStop(existingStopCount) {
    const stops = times(existingStopCount, () => buildStop());
    const app = await openElement(buildStation({ stops }));
    await pressControl('Special cycle or planned stop');
    return app;
  }

  async function saveStopEveryMinute() {
    await pressControl('Minutes', 'radio');
    await enterText('Interval', '1');
    await enterText('Duration', '5');
    await pressControl('Done');
    await pressControl('Save');
  }

  test('with an interval of 1 minute survives a restart', async () => {
    const { relaunch } = await beginStop(0);
    await saveStopEveryMinute();
    await relaunch();
    expect(getLine().elements[0].stops).toMatchObject([{ interval: 1 / 60 }]);
  });

  test('can be the 20th of its element', async () => {
    const { relaunch } = await beginStop(19);
    await saveStopEveryMinute();
    await relaunch();
    expect(getLine().elements[0].stops).toHaveLength(20);
  });

  test('beyond the 20th is refused', async () => {
    await beginStop(20);
    expect(screen.getByText(/^An element can have at most 20 /)).toBeVisible();
  });
});

describe('a simulation', () => {
  async function openSimulation(line, simRuns = []) {
    const database = buildDatabase({ lines: [line], simRuns });
    return renderApp({ database, route: ['Simulation', { lineId: line.id }] });
  }

  const listRuns = () => Object.values(getDatabase().simRuns);

  test('with a 100th failure survives a restart', async () => {
    const line = buildLine({ elements: [buildStation()] });
    const failures = Array(99).fill({ elementId: line.elements[0].id, startH: 1, durationMin: 1 });
    const { relaunch } = await openSimulation(line, [await buildSimRun(line, { failures })]);
    await pressControl('Add failure');
    await pressControl('Add to simulation');
    await pressControl('Run again');
    await screen.findByText('2 saved runs');
    await relaunch();
    expect(listRuns().map((run) => run.failures.length)).toEqual([99, 100]);
  });

  test('of elements at their limits survives a restart', async () => {
    const stops = times(20, () => buildStop({ trigger: 'everyHours', interval: 1 / 60 }));
    const elements = [
      buildStation({ knownCycleS: 0.1, stops }),
      buildBuffer({ capacity: 10_000 }),
      buildConveyor({ places: 10_000 }),
      buildStation({ knownCycleS: 86_400, parallel: 100 }),
    ];
    const { relaunch } = await openSimulation(buildLine({ elements, shiftHours: 24 }));
    await pressControl('Run simulation');
    await screen.findByLabelText('0 Good parts');
    await relaunch();
    expect(listRuns()).toHaveLength(1);
  });
});
