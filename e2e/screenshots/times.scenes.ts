import times from 'lodash/times';
import { buildDatabase, buildStudy } from '@test/builders';
import { buildRevisedStudy } from '@test/revisedStudy';
import { appendRareStep, changeTimeEntries } from '@test/timeBuilders';
import { test } from './scene';
import { buildPressStudy, createCyclesMs, LONG_NAME, STEP_NAMES } from './sceneStudies';

function buildEditedStudy() {
  const study = changeTimeEntries(buildPressStudy(), {
    4: { measuredDurationMs: 41_200, note: 'Pressed late' },
    6: { isTyped: true, endMs: undefined },
    12: { kind: 'skipped', durationMs: 0 },
    16: { deleted: true },
    20: { kind: 'special', durationMs: 32_400, reason: 'material', note: 'Bin empty' },
    27: { kind: 'special', durationMs: 9_200 },
  });
  return appendRareStep(study, 'Change pallet');
}

async function openStudy(app, study) {
  await app.launch(buildDatabase({ studies: [study] }));
  await app.pressRow(study.name);
}

function scrollToTabs(page) {
  return page
    .getByRole('tablist')
    .last()
    .evaluate((element) => element.scrollIntoView());
}

function pressCell({ app, t }, number, stepName) {
  return app.pressControl(new RegExp(`^${t('times.cycle.name', { number })} · ${stepName}:`));
}

test('grid and its sheets', async ({ app, page, t, capture }) => {
  await openStudy(app, buildEditedStudy());
  await capture('grid');
  await scrollToTabs(page);
  await pressCell({ app, t }, 4, 'Press in');
  await capture('time-sheet');
  await app.enterText(t('times.sheet.time'), '2:61');
  await app.pressControl(t('common.save'));
  await capture('time-error');
  await app.enterText(t('times.sheet.time'), '24');
  await app.pressControl(t('common.save'));
  await app.pressControl(t('times.cycle.name', { number: 2 }));
  await capture('cycle-sheet');
  await page
    .getByRole('dialog')
    .getByText(t('times.cycle.delete', { number: 2 }))
    .click();
  await app.pressControl(t('times.toolbar.deleted', { count: 2 }));
  await scrollToTabs(page);
  await capture('deleted');
  await pressCell({ app, t }, 2, 'Press in');
  await capture('restore-cycle');
  await app.pressControl(t('times.cycle.restore'));
  await app.pressControl(t('times.toolbar.cumulative'));
  await page.getByTestId('time-grid').evaluate((element) => (element.scrollTop = 9_999));
  await capture('cumulative');
});

test('interruptions and rare steps', async ({ app, t, capture }) => {
  await openStudy(app, buildEditedStudy());
  await app.pressRow(t('times.interruptions.count', { count: 2 }));
  await capture('interruptions');
  await app.pressRow(t('times.interruptions.reasons.material'));
  await capture('interruption-sheet');
  await app.pressControl(t('times.interruptions.assign', { name: 'Change pallet' }));
  await app.pressRow(t('times.interruptions.noReason'));
  await app.pressControl(t('times.interruptions.delete'));
  await capture('no-interruptions');
  await app.pressControl(t('common.back'));
  await app.pressControl(t('times.rare.title'));
  await capture('rare-steps');
});

test('typing into an empty study', async ({ app, t, capture }) => {
  await openStudy(app, buildStudy({ stepNames: STEP_NAMES }));
  await capture('empty');
  await app.pressControl(t('times.cycle.add'));
  await app.pressControl(t('common.save'));
  await capture('add-cycle');
});

test('40 steps with long names', async ({ app, page, t, capture }) => {
  const stepNames = times(40, (index) => (index === 4 ? LONG_NAME : `Screw ${index + 1}`));
  const cyclesMs = createCyclesMs(
    150,
    times(40, (index) => 2_000 + index * 450),
  );
  await openStudy(app, buildStudy({ stepNames, cyclesMs }));
  await app.pressControl(t('times.pager.next'));
  await page.getByTestId('time-grid').evaluate((element) => (element.scrollTop = 5_500));
  await capture('40-steps');
});

test('stopwatch', async ({ app, page, capture }) => {
  const cyclesMs = createCyclesMs(30, [72_000]);
  cyclesMs[2] = [95_400];
  await openStudy(app, buildStudy({ mode: 'simple', unit: 'mmss', stepNames: ['Lap'], cyclesMs }));
  await scrollToTabs(page);
  await capture('laps');
});

test('editing steps', async ({ app, page, t, capture }) => {
  await openStudy(app, buildPressStudy());
  await app.pressControl(t('studyDetail.menu.open'));
  await app.pressControl(t('studyDetail.menu.editSteps'));
  await capture('edit-steps');
  await app.pressControl(t('common.stepEditor.text'), 'radio');
  await app.enterText(t('common.stepEditor.textLabel'), 'Pick bearing\nOil seat\nPress in fully');
  await app.pressControl(t('common.save'));
  await capture('step-review');
  await app.pressRow('3. Check depth');
  await capture('step-target');
  await app.pressControl(t('steps.review.deleteOption'), 'radio');
  await app.pressControl(t('steps.review.deleteAndSave', { count: 12 }));
  await app.pressControl(t('studyDetail.tabs.revisions'), 'tab');
  await app.pressControl(`${t('revisions.compare.pick.old')}: Rev. 1`);
  await capture('revision-picker');
  await app.pressControl(t('common.close'));
  await page
    .getByText(t('revisions.compare.title'))
    .evaluate((element) => element.scrollIntoView());
  await capture('changed-steps');
});

test('replacing a step of a new revision', async ({ app, t, capture }) => {
  await openStudy(
    app,
    buildRevisedStudy([[[5_000, 14_000, 10_000]], []], { stepNames: STEP_NAMES }),
  );
  await app.pressControl(t('studyDetail.menu.open'));
  await app.pressControl(t('studyDetail.menu.editSteps'));
  await app.pressControl(t('common.stepEditor.text'), 'radio');
  await app.enterText(t('common.stepEditor.textLabel'), 'Pick bearing\nGlue\nCheck depth');
  await app.pressControl(t('common.save'));
  await capture('untimed-step-review');
});

test('revisions', async ({ app, page, t, capture }) => {
  await openStudy(app, buildPressStudy());
  await app.pressControl(t('studyDetail.tabs.revisions'), 'tab');
  await scrollToTabs(page);
  await capture('revisions');
  await app.pressControl(t('common.moreFor', { name: 'Revision 1' }));
  await app.pressControl(t('revisions.delete.action'));
  await capture('delete-revision');
  await app.pressControl(t('revisions.delete.action'));
  await capture('one-revision');
});
