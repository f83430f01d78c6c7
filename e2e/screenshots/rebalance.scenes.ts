import { buildDatabase } from '@test/builders';
import { buildBuffer, buildStation, buildStop, buildThreeStationLine } from '@test/lineBuilders';
import { buildLinkedLine, buildLooseLine } from '@test/rebalanceBuilders';
import { test } from './scene';

const LONG_NAME = 'Getriebegehäusevormontage mit Dichtheitsprüfung und Kennzeichnung, Variante B';

function buildGearLine(lineFields = { demandPerShift: 800 }, gearboxName = 'Gearbox') {
  return buildLinkedLine(
    [
      {
        name: 'Press',
        steps: { 'Pick housing': 5.2, 'Press bearing': 14.3, 'Check seat': 10.5 },
        machineSteps: ['Press bearing'],
      },
      buildBuffer(),
      buildStation({ name: 'Leak test', knownCycleS: 45, parallel: 2 }),
      {
        name: gearboxName,
        steps: {
          'Pick gears': 5.1,
          'Fit shaft': 8.2,
          'Mesh gears': 12.6,
          Grease: 7.4,
          'Check torque': 6.7,
        },
      },
      { name: 'Label', steps: { 'Print label': 6, 'Stick label': 9.8, Scan: 3.2 } },
      {
        name: 'Packing',
        steps: { 'Fold box': 9, 'Insert motor': 7.2, 'Close box': 6 },
        stops: [buildStop({ durationS: 200 })],
      },
    ],
    lineFields,
  );
}

async function openRebalance(app, t, { line, database }) {
  await app.launch(database);
  await app.pressControl(t('common.tabs.lines'), 'tab');
  await app.pressRow(line.name);
  await app.pressControl(t('lines.view.rebalance'));
}

async function runOptimization(app, t, goalKey) {
  await app.pressControl(t('rebalance.optimize.action'));
  await app.pressControl(t(`rebalance.optimize.${goalKey}`), 'radio');
  await app.pressControl(t('rebalance.optimize.start'));
}

async function scrollDown(page, distance) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

test('optimise and save', async ({ app, page, t, capture }) => {
  await openRebalance(app, t, buildGearLine());
  await capture('start');
  await app.pressControl(t('rebalance.optimize.action'));
  await capture('goals');
  await app.pressControl(t('rebalance.optimize.start'));
  await capture('result');
  await scrollDown(page, 480);
  await capture('result-moves');
  await app.pressControl(t('rebalance.save.action'));
  await capture('save');
  await app.pressControl(t('common.save'));
  await capture('snapshot');
});

test('by hand', async ({ app, page, t, capture }) => {
  await openRebalance(app, t, buildGearLine({}, LONG_NAME));
  await app.pressRow('Check torque');
  await capture('step');
  await app.pressRow(t('rebalance.order.needsFirst'));
  await app.pressControl('Print label', 'checkbox');
  await capture('circular-order');
  await app.pressControl(t('common.done'));
  await app.pressControl(t('rebalance.step.moveLabel', { name: 'Label' }));
  await app.pressControl(t('common.moreFor', { name: LONG_NAME }));
  await capture('station-menu');
  await app.pressControl(t('rebalance.stations.addAfter'));
  await scrollDown(page, 300);
  await capture('stations');
  await scrollDown(page, -5000);
  await capture('empty-station');
});

test('takt not met', async ({ app, t, capture }) => {
  await openRebalance(app, t, buildGearLine({ demandPerShift: 1440 }));
  await runOptimization(app, t, 'minStationCount');
  await capture('takt-not-met');
});

test('fewest stations', async ({ app, t, capture }) => {
  await openRebalance(app, t, buildGearLine({ demandPerShift: 1200 }));
  await runOptimization(app, t, 'minStationCount');
  await capture('fewest-stations');
});

test('long search', async ({ app, page, t, capture }) => {
  await openRebalance(app, t, buildLooseLine());
  await runOptimization(app, t, 'minCycleTime');
  await page.getByText(t('rebalance.optimize.running')).waitFor();
  await capture('searching');
  await app.pressControl(t('common.cancel'));
  await capture('cancelled');
});

test('no steps', async ({ app, t, capture }) => {
  const line = buildThreeStationLine();
  await openRebalance(app, t, { line, database: buildDatabase({ lines: [line] }) });
  await capture('no-steps');
});
