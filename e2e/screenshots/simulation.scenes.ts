import { buildDatabase } from '@test/builders';
import {
  buildBuffer,
  buildBufferedLine,
  buildConveyor,
  buildLine,
  buildStation,
  buildStop,
} from '@test/lineBuilders';
import { buildSimRun } from '@test/simulationBuilders';
import { expect } from '../fixtures';
import { test as sceneTest } from './scene';

const test = sceneTest.extend({
  openSimulation: async ({ app, t }, runTest) =>
    runTest(async (line, simRuns = []) => {
      await app.launch(buildDatabase({ lines: [line], simRuns }));
      await app.pressControl(t('common.tabs.lines'), 'tab');
      await app.pressControl(new RegExp(`^${line.name}`));
      await app.pressControl(t('lines.view.simulate'));
    }),
  scrollDown: async ({ page }, runTest) =>
    runTest(async (screenCount) => {
      const { width, height } = page.viewportSize();
      await page.mouse.move(width / 2, height / 2);
      await page.mouse.wheel(0, height * screenCount);
    }),
  choosePeriod: async ({ app, t }, runTest) =>
    runTest(async (text) => {
      await app.pressControl(new RegExp(`^${t('simulation.period.custom')}`), 'radio');
      await app.enterText(t('simulation.period.hours'), text);
      await app.pressControl(t('simulation.period.apply'));
    }),
});

function buildIrregularLine() {
  const toolChange = buildStop({ trigger: 'everyHours', interval: 2, durationS: 240 });
  return buildLine({
    elements: [
      buildStation({ name: 'Press', knownCycleS: 30, stops: [toolChange] }),
      buildBuffer({ name: 'Rack', capacity: 40, handlingInS: 2.5, handlingOutS: 2 }),
      buildStation({
        name: 'Leak test of the housing with helium, both sides',
        knownCycleS: 65,
        parallel: 2,
      }),
      buildConveyor({ places: 8 }),
      buildStation({ name: 'Gearbox', knownCycleS: 36, stops: [buildStop()] }),
      buildBuffer({ capacity: 10 }),
      buildStation({ name: 'Packing', knownCycleS: 24 }),
    ],
  });
}

function buildFailures(line, periodH, failureCount) {
  const stations = line.elements.filter(({ type }) => type === 'station');
  return Array.from({ length: failureCount }, (_, index) => ({
    elementId: stations[index % stations.length].id,
    startH: (periodH * (index + 0.5)) / failureCount,
    durationMin: 45 * (index + 1),
  }));
}

test('first run', async ({ app, t, page, capture, openSimulation, scrollDown, choosePeriod }) => {
  await openSimulation(buildBufferedLine());
  await capture('empty');
  await app.pressRow(t('simulation.failure.add'));
  await capture('failure');
  await app.pressControl(t('simulation.failure.stationChoice', { name: 'Press' }));
  await capture('failure-station');
  await app.pressControl('Press', 'radio');
  await expect(page.getByRole('radio', { name: 'Press', includeHidden: true })).toHaveCount(0);
  await app.enterText(t('simulation.failure.start'), '9');
  await app.pressControl(t('simulation.failure.addToRun'));
  await capture('failure-error');
  await app.enterText(t('simulation.failure.start'), '2');
  await app.pressControl(t('simulation.failure.addToRun'));
  await app.pressControl(t('simulation.run'));
  await capture('result');
  await scrollDown(2);
  await capture('result-end');
  await choosePeriod('1.5');
  await capture('failure-after-period');
});

test('saved runs', async ({ app, t, capture, openSimulation, scrollDown }) => {
  const line = buildIrregularLine();
  const earlierLine = { ...line, elements: line.elements.slice(0, 5) };
  await openSimulation(line, [
    await buildSimRun(line, { periodH: 24, failures: buildFailures(line, 24, 2) }),
    await buildSimRun(line, { createdAt: '2027-01-03T15:20:00.000Z' }),
    await buildSimRun(earlierLine, {
      createdAt: '2027-01-02T09:41:00.000Z',
      periodH: 720,
      failures: buildFailures(earlierLine, 720, 12),
    }),
  ]);
  await capture('irregular');
  await scrollDown(0.9);
  await capture('irregular-stations');
  await scrollDown(3);
  await capture('irregular-fill-levels');
  await app.pressControl(t('simulation.runs.count', { count: 3 }));
  await capture('runs');
  await app.pressControl(/720/);
  await capture('line-changed');
  await scrollDown(1);
  await capture('month-stations');
});

test('negative saving', async ({ capture, openSimulation }) => {
  const elements = [
    buildStation(),
    buildBuffer({ handlingInS: 60 }),
    buildStation({ name: 'Label' }),
  ];
  const line = buildLine({ elements });
  await openSimulation(line, [await buildSimRun(line)]);
  await capture('negative-saved');
});

test('progress', async ({ app, t, page, capture, openSimulation }) => {
  const elements = Array.from({ length: 100 }, (_, index) =>
    buildStation({ name: `Station ${index + 1}`, knownCycleS: 0.2 }),
  );
  await openSimulation(buildLine({ elements }));
  await app.pressControl(t('simulation.period.custom'), 'radio');
  await capture('period');
  await app.enterText(t('simulation.period.hours'), '721');
  await app.pressControl(t('simulation.period.apply'));
  await capture('period-error');
  await app.enterText(t('simulation.period.hours'), '720');
  await app.pressControl(t('simulation.period.apply'));
  await app.pressControl(t('simulation.run'));
  await page.getByText(/^[3-9]\s%$/).waitFor();
  await capture('progress');
  await app.pressControl(t('common.cancel'));
});
