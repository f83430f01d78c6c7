import { buildSampleDatabase } from '@test/sampleDatabase';
import { test } from './scene';

// These four pictures make up docs/images/screens.png, which shows no system bars.
test.use({ safeAreaInsets: { top: 36, bottom: 25 } });

test('sample study', async ({ app, page, t, language, capture }) => {
  await page.clock.install();
  await app.launch(buildSampleDatabase(language));
  await app.pressRow(t('sample.records.studies.bearings.name'));
  await app.pressControl(t('studyDetail.tabs.statistics'), 'tab');
  await capture('2-study');
  await app.pressControl(t('studyDetail.actions.continue'));
  await page.getByRole('timer').waitFor();
  await page.keyboard.press('ArrowDown');
  for (const stepMs of [5_100, 7_900]) {
    await page.clock.fastForward(stepMs);
    await page.keyboard.press('ArrowUp');
  }
  await page.clock.fastForward(8_000);
  await capture('1-recorder');
});

test('sample line', async ({ app, t, language, capture }) => {
  await app.launch(buildSampleDatabase(language));
  await app.pressControl(t('common.tabs.lines'), 'tab');
  await app.pressRow(t('sample.records.lineName'));
  await capture('3-line');
  await app.pressControl(t('lines.view.simulate'));
  await app.pressRow(t('simulation.failure.add'));
  await app.pressControl(t('simulation.failure.addToRun'));
  await app.pressControl(t('simulation.run'));
  await capture('4-simulation');
});
