import { SAMPLE_TEXTS } from '@/locales/sampleTexts';
import { buildDatabase, buildStudy } from '@test/builders';
import {
  buildBuffer,
  buildConveyor,
  buildLine,
  buildPlannedStep,
  buildStation,
  buildStop,
} from '@test/lineBuilders';
import { buildSampleDatabase } from '@test/sampleDatabase';
import { test } from './scene';

const LINE_NAME = 'Gear motor line';
const LONG_NAME =
  'Getriebegehäusevormontage mit Dichtheitsprüfung und Kennzeichnung, Linie 4, Spätschicht, Variante B';
const VALUE_CLASSES = ['necessary', 'valueAdding', 'valueAdding', 'waste', 'necessary'];

function buildClassifiedStudy(name, durationsMsByStep) {
  const stepNames = Object.keys(durationsMsByStep);
  const study = buildStudy({ name, stepNames, cyclesMs: [Object.values(durationsMsByStep)] });
  const [revision] = study.revisions;
  const steps = revision.steps.map((step, index) => ({
    ...step,
    valueClass: VALUE_CLASSES[index],
  }));
  return { ...study, revisions: [{ ...revision, steps }] };
}

function buildLongLine(stationCount) {
  const elements = Array.from({ length: stationCount }, (_, index) => {
    const durationsMs = [
      9_000 + ((index * 7) % 11) * 900,
      12_000,
      4_000 + ((index * 5) % 13) * 700,
    ];
    return buildStation({
      name: `Assembly ${index + 1}`,
      knownCycleS: (durationsMs[0] + durationsMs[1] + durationsMs[2]) / 1000,
      plannedSteps: durationsMs.map((durationMs) => buildPlannedStep('Step', durationMs)),
    });
  });
  return buildLine({ name: `${stationCount} stations`, elements, demandPerShift: 800 });
}

function buildLinesDatabase() {
  const press = buildClassifiedStudy('Press bearing', {
    Load: 5_150,
    Press: 14_200,
    Unload: 10_650,
  });
  const gearbox = buildClassifiedStudy('Gearbox assembly', {
    'Pick housing': 5_100,
    'Insert shaft': 8_000,
    'Fit gears': 12_800,
    'Fetch screws': 9_500,
    'Check torque': 4_600,
  });
  const label = buildClassifiedStudy('Label and scan', {
    Print: 6_000,
    Attach: 9_800,
    Scan: 3_200,
  });
  const unmeasured = buildStudy({ name: 'Deburring' });
  const stops = [buildStop({ trigger: 'everyHours', interval: 2, durationS: 600 })];
  const gearMotorLine = buildLine({
    name: LINE_NAME,
    breakMinutes: 30,
    demandPerShift: 600,
    elements: [
      buildStation({ name: 'Press', studyId: press.id }),
      buildBuffer({ handlingInS: 2.5, handlingOutS: 2 }),
      buildStation({ name: 'Leak test', knownCycleS: 45, parallel: 2, stops }),
      buildConveyor(),
      buildStation({ name: 'Gearbox', studyId: gearbox.id }),
      buildStation({ name: 'Label', studyId: label.id }),
      buildStation({ name: 'Packing', knownCycleS: 24.2 }),
    ],
  });
  const slowConveyorLine = buildLine({
    name: LONG_NAME,
    isSample: true,
    elements: [
      buildStation({ name: LONG_NAME, studyId: press.id }),
      buildConveyor({ places: 2, transportS: 100 }),
      buildStation({ knownCycleS: 160, parallel: 4 }),
    ],
  });
  const incompleteLine = buildLine({
    name: 'Housing line',
    elements: [
      buildStation({ name: 'Deburr', studyId: unmeasured.id }),
      buildStation({ name: 'Wash', knownCycleS: undefined }),
    ],
  });
  return buildDatabase({
    studies: [press, gearbox, label, unmeasured],
    lines: [
      gearMotorLine,
      slowConveyorLine,
      incompleteLine,
      buildLongLine(40),
      buildLine({ name: 'Pump line' }),
    ],
  });
}

async function openLine(app, t, lineName, database = buildLinesDatabase()) {
  await app.launch(database);
  await app.pressControl(t('common.tabs.lines'), 'tab');
  await app.pressRow(lineName);
}

async function scrollToText(page, text, block = 'start') {
  const target = page.getByText(text, { exact: true }).last();
  await target.evaluate((element, position) => element.scrollIntoView({ block: position }), block);
}

test('new line', async ({ app, t, capture }) => {
  await app.launch();
  await app.pressControl(t('common.tabs.lines'), 'tab');
  await capture('empty');
  await app.pressControl(t('lines.newLine'));
  await app.enterText(t('common.name'), LINE_NAME);
  await app.enterText(t('lines.settings.breaks'), '480');
  await app.pressControl(t('lines.createLine'));
  await capture('settings-error');
  await app.enterText(t('lines.settings.breaks'), '30');
  await app.pressControl(t('lines.createLine'));
  await capture('editor-empty');
  await app.pressControl(t('common.done'));
  await capture('view-no-station');
});

test('list', async ({ app, t, capture }) => {
  await app.launch(buildLinesDatabase());
  await app.pressControl(t('common.moreFor', { name: 'Press bearing' }));
  await app.pressControl(t('common.delete'));
  await capture('delete-linked-study');
  await app.pressControl(t('common.cancel'));
  await app.pressControl(t('common.tabs.lines'), 'tab');
  await capture('list');
  await app.pressControl(t('common.moreFor', { name: LINE_NAME }));
  await capture('menu');
});

test('view', async ({ app, page, t, capture }) => {
  await openLine(app, t, LINE_NAME);
  await capture('view');
  for (const figure of ['balance', 'leadTime', 'minimumStations']) {
    await app.pressControl(new RegExp(`^${t(`lines.figures.${figure}`)}:`));
    await capture(`explanation-${figure}`);
    await app.pressControl(t('common.close'));
  }
  await app.pressControl(t('lines.chart.colorModes.valueClass'), 'radio');
  await scrollToText(page, t('lines.chart.title'));
  await capture('view-value-classes');
  await page.getByRole('button', { name: /^Gearbox, / }).click();
  await capture('station-steps');
  await app.pressControl(t('common.close'));
  await page.getByRole('button', { name: /^Leak test, / }).click();
  await capture('station-stops');
  await app.pressControl(t('common.close'));
  await scrollToText(page, t('lines.view.flow'));
  await capture('view-flow');
});

test('40 stations', async ({ app, page, t, capture }) => {
  await openLine(app, t, '40 stations');
  await capture('view-40');
  await scrollToText(page, t('lines.chart.title'));
  await capture('view-40-chart');
  await scrollToText(page, t('lines.view.flow'));
  await capture('view-40-flow');
});

test('200 steps', async ({ app, page, t, capture }) => {
  const stepNames = Array.from({ length: 200 }, (_, index) => `Motion ${index + 1}`);
  const study = buildStudy({ stepNames, cyclesMs: [stepNames.map((_, index) => 100 + index)] });
  const elements = [1, 2].map((parallel) =>
    buildStation({ name: `Cell ${parallel}`, studyId: study.id, parallel }),
  );
  const database = buildDatabase({ studies: [study], lines: [buildLine({ elements })] });
  await openLine(app, t, LINE_NAME, database);
  await scrollToText(page, t('lines.chart.title'));
  await capture('view-200-steps');
  await page.getByRole('button', { name: /^Cell 2, / }).click();
  await capture('station-200-steps');
});

test('sample line', async ({ app, page, t, language, capture }) => {
  await openLine(app, t, SAMPLE_TEXTS[language].lineName, buildSampleDatabase(language));
  await capture('view-sample');
  await scrollToText(page, t('lines.chart.title'));
  await capture('view-sample-chart');
  await scrollToText(page, t('lines.view.flow'));
  await capture('view-sample-flow');
  await app.pressControl(t('lines.editLine'));
  await capture('editor-sample');
});

test('slow conveyor', async ({ app, t, capture }) => {
  await openLine(app, t, LONG_NAME);
  await capture('view-slow-conveyor');
  await app.pressControl(t('lines.editLine'));
  await capture('editor-long-names');
});

test('missing times', async ({ app, t, capture }) => {
  await openLine(app, t, 'Housing line');
  await capture('view-missing-times');
  await app.pressControl(t('lines.editLine'));
  await capture('editor-missing-times');
});

test('editor', async ({ app, t, capture }) => {
  await openLine(app, t, LINE_NAME);
  await app.pressControl(t('lines.editLine'));
  await capture('editor');
  await app.pressRow('Leak test');
  await capture('edit-station');
  await app.pressRow(t('lines.stop.kinds.plannedStop'));
  await capture('edit-stop');
});

test('new element', async ({ app, t, capture }) => {
  await openLine(app, t, 'Pump line');
  await app.pressControl(t('lines.element.add.station'));
  await app.pressControl(t('lines.element.add.station'));
  await capture('add-station-error');
  await app.pressRow(t('lines.element.chooseStudy'));
  await capture('study-picker');
  await app.pressRow('Press bearing');
  await capture('add-station');
  await app.pressControl(t('lines.types.buffer'), 'radio');
  await app.enterText(t('lines.element.capacity'), '0');
  await capture('add-direct-transfer');
  await app.pressControl(t('lines.types.conveyor'), 'radio');
  await capture('add-conveyor');
});
