import { buildDatabase, buildStudy } from '@test/builders';
import { buildLine, buildStation, buildThreeStationLine } from '@test/lineBuilders';
import { test } from './scene';
import { buildPressStudy, createCyclesMs, LONG_NAME, STEP_NAMES } from './sceneStudies';

async function openStatistics({ app, t }, study) {
  await app.launch(buildDatabase({ studies: [study] }));
  await app.pressRow(study.name);
  await app.pressControl(t('studyDetail.tabs.statistics'), 'tab');
}

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

function scrollToResult(page) {
  return page.getByTestId('real-cycle-time').evaluate((element) => element.scrollIntoView(false));
}

function scrollToViews({ page, t }) {
  return scrollToTop(page.getByRole('group', { name: t('statistics.views.label') }));
}

test('per step and per cycle', async ({ app, page, t, capture }) => {
  await openStatistics({ app, t }, buildPressStudy());
  await scrollToResult(page);
  await capture('result');
  await scrollToViews({ page, t });
  await capture('steps');
  await app.pressControl(t('statistics.explanations.title'));
  await capture('explanations');
  await app.pressControl(t('common.close'));
  await app.pressControl(t('statistics.views.cycles'));
  await scrollToViews({ page, t });
  await capture('cycles');
  await page.getByRole('button', { expanded: false }).nth(3).click();
  await scrollToTop(page.getByText(t('statistics.cycles.listTitle')));
  await capture('cycle-rows');
});

test('standard time', async ({ app, page, t, capture }) => {
  await openStatistics({ app, t }, buildPressStudy());
  await app.pressControl(t('statistics.views.standardTime'));
  await scrollToViews({ page, t });
  await capture('standard-time-defaults');
  for (const [stepIndex, valueClass] of ['waste', 'valueAdding', 'necessary'].entries()) {
    await app.pressRow(STEP_NAMES[stepIndex]);
    await app.pressControl(t(`statistics.valueClasses.${valueClass}`));
    if (stepIndex === 0) {
      await app.enterText(t('statistics.standardTime.rating'), '250');
      await app.enterText(t('statistics.stepSettings.occurrenceCount'), '0');
      await app.pressControl(t('common.save'));
      await capture('step-settings-errors');
      await app.enterText(t('statistics.stepSettings.occurrenceCount'), '2');
    }
    await app.enterText(t('statistics.standardTime.rating'), '105');
    await app.pressControl(t('common.save'));
  }
  await capture('value-classes');
  await app.pressControl(t('statistics.standardTime.editAllowances'));
  await app.enterText(t('statistics.standardTime.allowance'), '12');
  await app.enterText(t('statistics.standardTime.partsPerCycle'), '2');
  await capture('allowances');
  await app.pressControl(t('common.save'));
  await scrollToViews({ page, t });
  await capture('standard-time');
});

test('while the study is being recorded', async ({ app, page, t, capture }) => {
  await openStatistics({ app, t }, buildPressStudy());
  await app.pressControl(t('studyDetail.actions.continue'));
  await page.getByRole('button', { name: t('recorder.start') }).click();
  await app.pressControl(t('common.minimize'));
  await capture('recording');
  await app.pressControl(t('studyDetail.menu.open'));
  await capture('recording-menu');
});

test('older and new revision', async ({ app, t, capture }) => {
  await openStatistics({ app, t }, buildPressStudy());
  await app.pressControl(t('studyDetail.tabs.revisions'), 'tab');
  await app.pressControl(new RegExp(`^${t('revisions.name', { number: 1 })} `));
  await capture('older-revision');
  await app.pressControl(t('studyDetail.menu.open'));
  await app.pressControl(t('studyDetail.menu.newRevision'));
  await capture('new-revision');
});

test('empty study and its sheets', async ({ app, t, capture }) => {
  await openStatistics({ app, t }, buildStudy());
  await capture('empty');
  await app.pressControl(t('studyDetail.result.chooseUnit', { unit: 's' }));
  await capture('units');
  await app.pressControl(t('common.close'));
  await app.pressControl(t('studyDetail.menu.open'));
  await capture('menu');
  await app.pressControl(t('studyDetail.menu.details'));
  await capture('details');
});

test('step timer with long names and clock times', async ({ app, page, t, capture }) => {
  const cyclesMs = [[72_480, 3_900_000], [71_900], [75_200], [70_050]];
  const stepNames = [LONG_NAME, 'Change pallet', 'Clean'];
  const fields = { name: LONG_NAME, mode: 'steptimer', unit: 'mmss', stepNames, cyclesMs };
  await openStatistics({ app, t }, buildStudy(fields));
  await scrollToResult(page);
  await capture('frequency-offer');
  await app.pressControl(t('studyDetail.frequencyOffer.apply'));
  await scrollToViews({ page, t });
  await capture('long-names');
  await app.pressControl(t('statistics.views.cycles'));
  await capture('no-complete-cycle');
});

test('stopwatch with 10,000 laps', async ({ app, page, t, capture }) => {
  const cyclesMs = createCyclesMs(10_000, [12_000]);
  cyclesMs[6_500] = [15_500];
  await openStatistics({ app, t }, buildStudy({ mode: 'simple', stepNames: ['Lap'], cyclesMs }));
  await scrollToTop(page.getByRole('tablist'));
  await capture('many-laps');
});

test('use in a line', async ({ app, t, capture }) => {
  const study = buildPressStudy();
  const linkedLine = buildLine({
    name: LONG_NAME,
    elements: [buildStation({ studyId: study.id })],
  });
  await app.launch(
    buildDatabase({ studies: [study], lines: [linkedLine, buildThreeStationLine()] }),
  );
  await app.pressRow(study.name);
  await app.pressControl(t('studyDetail.menu.open'));
  await app.pressControl(t('studyDetail.lines.title'));
  await capture('lines');
});
