import { getDatabase } from '@/store/databaseStore';
import { buildDatabase } from '@test/builders';
import { enableTimeSlices } from '@test/fakeTimers';
import { buildThreeStationLine } from '@test/lineBuilders';
import { buildLinkedLine, buildLooseLine } from '@test/rebalanceBuilders';
import {
  getCurrentRoute,
  navigateTo,
  pressControl,
  renderApp,
  runAndSettle,
} from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

/** Press 20 s, Gearbox 40 s, Label 10 s. A demand of 720 gives a takt of 40 s. */
function buildGearLine(lineFields) {
  return buildLinkedLine(
    [
      { name: 'Press', steps: { Load: 8, 'Press in': 12 }, machineSteps: ['Press in'] },
      { name: 'Gearbox', steps: { 'Fit gears': 25, 'Check torque': 15 } },
      { name: 'Label', steps: { Print: 10 } },
    ],
    lineFields,
  );
}

async function openRebalance({ line, database } = buildGearLine()) {
  const app = await renderApp({ database, route: ['Rebalance', { lineId: line.id }] });
  return { ...app, line, database };
}

async function pressRow(title) {
  await runAndSettle(() => fireEvent.press(screen.getByText(title)));
}

async function moveCheckTorque() {
  await pressRow('Check torque');
  await pressControl('Move to Label');
}

async function runOptimization(goal = 'Shortest cycle time') {
  await pressControl('Optimise');
  await pressControl(goal, 'radio');
  await pressControl('Find the best assignment');
}

describe('moving by hand', () => {
  test('shows the figures before and after a move', async () => {
    await openRebalance();
    await moveCheckTorque();
    expect(screen.getByLabelText('Line cycle: 25.00 s, was 40.00 s')).toBeVisible();
    expect(screen.getByLabelText('Output: 144 /h, was 90 /h')).toBeVisible();
    expect(screen.getByLabelText('Balance: 93.3 %, was 58.3 %')).toBeVisible();
  });

  test('a step in the chart opens its sheet', async () => {
    await openRebalance();
    await pressControl(/^Check torque at Gearbox/);
    expect(screen.getByText('15.00 s at Gearbox')).toBeVisible();
  });

  test('explains a move that would break the order of work', async () => {
    await openRebalance();
    await pressRow('Fit gears');
    expect(screen.getByText('“Fit gears” must be done before “Check torque”.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Move to Label' })).toBeNull();
  });

  test.each(['Undo', 'Reset to the line as it is'])('%s takes a move back', async (label) => {
    await openRebalance();
    await moveCheckTorque();
    await pressControl(label);
    expect(screen.getByLabelText('Line cycle: 40.00 s')).toBeVisible();
  });

  test('an added station takes a step', async () => {
    await openRebalance();
    await pressControl('More for Gearbox');
    await pressControl('Add a station after');
    await pressRow('Check torque');
    await pressControl('Move to New station 1');
    expect(screen.getByText('Check torque: Gearbox to New station 1')).toBeVisible();
  });

  test('a removed station passes its steps to a neighbour', async () => {
    await openRebalance();
    await pressControl('More for Label');
    await pressControl('Remove, steps go to Gearbox');
    expect(screen.getByLabelText('Line cycle: 50.00 s, was 40.00 s')).toBeVisible();
  });

  test('leaving a changed plan asks first', async () => {
    await openRebalance();
    await moveCheckTorque();
    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

describe('order of work', () => {
  test('a loosened order survives a restart and allows the move', async () => {
    const { relaunch, line } = await openRebalance();
    await pressRow('Check torque');
    await pressRow('Needs first');
    await pressControl('Fit gears', 'checkbox');
    await relaunch();
    await navigateTo('Rebalance', { lineId: line.id });
    await pressRow('Check torque');
    await pressControl('Move to Press');
    expect(screen.getByText('Check torque: Gearbox to Press')).toBeVisible();
  });

  test('a circular order is refused with its steps', async () => {
    const { line } = await openRebalance();
    await pressRow('Fit gears');
    await pressRow('Needs first');
    await pressControl('Print', 'checkbox');
    expect(screen.getByText(/^Fit gears → Check torque → Print → Fit gears\./)).toBeVisible();
    expect(getDatabase().lines[line.id].workOrder).toBeUndefined();
  });

  test('a locked step is not moved by the optimiser', async () => {
    await openRebalance();
    await pressRow('Check torque');
    await runAndSettle(() =>
      fireEvent(screen.getByLabelText('Lock to this station'), 'valueChange', true),
    );
    await pressControl('Close');
    await runOptimization();
    await screen.findByText('Proven best');
    expect(screen.getByLabelText('Line cycle: 40.00 s')).toBeVisible();
  });
});

describe('optimising', () => {
  test('lists the moves of the proven shortest cycle', async () => {
    await openRebalance();
    await runOptimization();
    await screen.findByText('Proven best');
    expect(screen.getByText('Check torque: Gearbox to Label')).toBeVisible();
  });

  test('finds the fewest stations for the takt', async () => {
    await openRebalance(buildGearLine({ demandPerShift: 640 }));
    await runOptimization('Fewest stations');
    const message = 'It takes 2 stations to meet the takt; fewer cannot.';
    expect(await screen.findByText(message)).toBeVisible();
  });

  test('names the step that prevents the takt', async () => {
    await openRebalance(buildGearLine({ demandPerShift: 1440 }));
    await runOptimization('Fewest stations');
    expect(screen.getByText(/^“Fit gears” takes 25.00\ss and fits no station/)).toBeVisible();
  });

  test('the fewest stations need a demand', async () => {
    await openRebalance();
    await pressControl('Optimise');
    expect(screen.getByRole('radio', { name: 'Fewest stations' })).toBeDisabled();
  });

  test('Cancel keeps the best assignment so far', async () => {
    enableTimeSlices();
    await openRebalance(buildLooseLine());
    await runOptimization();
    await screen.findByText('Searching…');
    await pressControl('Cancel');
    await screen.findByText('Best found, not proven');
    expect(screen.getByText('Changes')).toBeVisible();
  });
});

describe('saving', () => {
  async function saveMovedPlan() {
    const app = await openRebalance();
    await moveCheckTorque();
    await pressControl('Save as new line');
    await pressControl('Save');
    return app;
  }

  test('opens a new line of known-cycle stations that survives a restart', async () => {
    const { relaunch } = await saveMovedPlan();
    const { name, params } = getCurrentRoute();
    await relaunch();
    expect(name).toBe('LineView');
    expect(getDatabase().lines[params.lineId]).toMatchObject({
      name: 'Gear motor line (rebalanced)',
      elements: [{ knownCycleS: 20 }, { knownCycleS: 25 }, { knownCycleS: 25 }],
    });
  });

  test('changes neither the line nor its studies', async () => {
    const { line, database } = await saveMovedPlan();
    expect(getDatabase().lines[line.id]).toEqual(line);
    expect(getDatabase().studies).toEqual(database.studies);
  });
});

test('a line of known cycles has no steps to move', async () => {
  const line = buildThreeStationLine();
  await openRebalance({ line, database: buildDatabase({ lines: [line] }) });
  expect(screen.getByText('No steps to move')).toBeVisible();
});

test('a line over the step limit is refused with the limit', async () => {
  await openRebalance(buildLooseLine(7, 143));
  expect(screen.getByText(/^Up to 1000 steps .* this line has 1001\./)).toBeVisible();
});
