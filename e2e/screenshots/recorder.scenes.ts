import range from 'lodash/range';
import { buildDatabase, buildStudy } from '@test/builders';
import { test } from './scene';

const STEP_NAMES = {
  en: ['Pick housing', 'Insert shaft', 'Tighten screws', 'Check torque', 'Place on belt'],
  de: [
    'Gehäuse greifen',
    'Welle einsetzen',
    'Schrauben über Kreuz anziehen',
    'Drehmoment prüfen',
    'Ablegen',
  ],
};
const TYPICAL_TIMES_MS = [5_120, 7_910, 12_800, 9_380, 4_660];

function buildGearboxStudy(language, fields) {
  const cyclesMs = range(6).map((index) =>
    TYPICAL_TIMES_MS.map((timeMs) => timeMs + ((index * 7) % 5) * 240 - 400),
  );
  return buildStudy({
    name: 'Gearbox assembly',
    stepNames: STEP_NAMES[language],
    cyclesMs,
    ...fields,
  });
}

async function openRecorder({ app, page, t }, study, otherStudies = []) {
  await page.clock.install();
  await app.launch(buildDatabase({ studies: [study, ...otherStudies] }));
  await app.pressRow(study.name);
  await page.getByRole('button', { name: t('studyDetail.actions.continue') }).click();
  await page.getByRole('timer').waitFor();
}

async function pressKeyAfter(page, delayMs, key = 'ArrowUp') {
  await page.clock.fastForward(delayMs);
  await page.keyboard.press(key);
}

test('time study', async ({ app, page, t, language, capture }) => {
  const otherStudy = buildStudy({ cyclesMs: [[5_100, 14_200, 10_600]] });
  await openRecorder({ app, page, t }, buildGearboxStudy(language), [otherStudy]);
  await capture('ready');
  await page.keyboard.press('ArrowDown');
  await pressKeyAfter(page, 5_100);
  await page.clock.fastForward(3_000);
  await app.pressControl(t('recorder.interrupt'));
  await page.clock.fastForward(13_000);
  await capture('interrupted');
  await page.keyboard.press('ArrowUp');
  await pressKeyAfter(page, 4_500);
  await page.clock.fastForward(8_000);
  await capture('running');
  await app.pressControl(t('recorder.menu.title'));
  await capture('menu');
  await app.pressControl(t('recorder.menu.missedPress'));
  await app.pressControl(t('recorder.lock.lock'));
  await capture('untimed-locked');
  await page.getByRole('button', { name: t('recorder.lock.unlock') }).click({ delay: 900 });
  await page.keyboard.press('ArrowUp');
  await app.pressControl(t('common.minimize'));
  await capture('banner');
  await app.pressControl(t('common.back'));
  await capture('card');
  await app.pressRow(otherStudy.name);
  await pressKeyAfter(page, 2_000, 'ArrowDown');
  await capture('stopped');
});

test('long names', async ({ app, page, t, language, capture }) => {
  const stepNames = [
    'Getriebegehäusevormontagevorrichtung öffnen, Teil entnehmen und auf Beschädigung prüfen',
    ...STEP_NAMES[language].slice(1),
  ];
  await openRecorder({ app, page, t }, buildGearboxStudy(language, { stepNames, unit: 'TMU' }));
  await page.keyboard.press('ArrowDown');
  await page.clock.fastForward(4_000_000);
  await capture('long-names');
});

for (const permission of ['undetermined', 'denied']) {
  test(`notification permission ${permission}`, async ({ app, page, t, language, capture }) => {
    await page.addInitScript(
      (value) => localStorage.setItem('centitakt-dev/notificationPermission', value),
      permission,
    );
    await openRecorder({ app, page, t }, buildGearboxStudy(language));
    await capture(`permission-${permission}`);
  });
}

test('another recording is running', async ({ app, page, t, language, capture }) => {
  const otherStudy = buildStudy();
  await openRecorder({ app, page, t }, buildGearboxStudy(language), [otherStudy]);
  await page.keyboard.press('ArrowDown');
  await app.pressControl(t('common.minimize'));
  await app.pressControl(t('common.back'));
  await app.pressRow(otherStudy.name);
  await app.pressControl(t('studyDetail.actions.start'));
  await capture('other-recording');
});

test('no steps', async ({ app, t, capture }) => {
  const study = buildStudy({ stepNames: [] });
  await app.launch(buildDatabase({ studies: [study] }));
  await app.pressRow(study.name);
  await app.pressControl(t('studyDetail.actions.start'));
  await capture('no-steps');
});

test('step timer', async ({ app, page, t, language, capture }) => {
  await openRecorder(
    { app, page, t },
    buildGearboxStudy(language, { mode: 'steptimer', unit: 'HM' }),
  );
  for (const stepIndex of [1, 3, 1]) {
    await app.pressControl(t('recorder.startStep', { stepName: STEP_NAMES[language][stepIndex] }));
    await page.clock.fastForward(6_000);
  }
  await capture('step-timer');
});

test('stopwatch', async ({ app, page, t, capture }) => {
  await page.clock.install();
  await app.launch(buildDatabase({ settings: { defaultUnit: 'mmss' } }));
  await app.pressControl(t('studies.startStopwatch'));
  await capture('stopwatch-ready');
  await page.keyboard.press('ArrowDown');
  for (const lapMs of [71_130, 73_310, 68_420, 77_640, 71_900]) await pressKeyAfter(page, lapMs);
  await page.clock.fastForward(41_000);
  await capture('stopwatch');
  await app.pressControl(t('recorder.interrupt'));
  await capture('stopwatch-interrupted');
});
