import { pressElement } from '../fixtures';
import { chooseFile, PORTRAIT_VIDEO } from '../videoControls';
import { localizeNumbers } from './figures';

async function fillStudyForm({ app, page, t }, { name, mode, stepNames }) {
  await app.pressControl(t('studies.addStudy'));
  await app.enterText(t('common.name'), name);
  await page.getByRole('radio', { name: t(`common.modes.${mode}`) }).click();
  await app.pressControl(t('common.stepEditor.text'), 'radio');
  await app.enterText(t('common.stepEditor.textLabel'), stepNames.join('\n'));
}

/** Goes from the Studies tab to the Recorder. */
export async function createStudy(context, study) {
  await fillStudyForm(context, study);
  await context.app.pressControl(context.t('studies.form.saveAndRecord'));
}

/** Goes from the Studies tab to the Video Marker, with a 10 s video at 25 fps. */
export async function createVideoStudy(context, study) {
  const { app, page, t } = context;
  await fillStudyForm(context, { ...study, mode: 'video' });
  const saveForm = () => app.pressControl(t('studies.form.saveAndPickVideo'));
  await chooseFile(page, saveForm, PORTRAIT_VIDEO);
}

/** Sets the start at the first frame and marks the end of each duration. */
export async function markVideoSteps({ app, t }, durationsS) {
  await app.pressControl(t('video.setStart'));
  for (const durationS of durationsS) {
    for (let index = 0; index < durationS; index += 1) {
      await app.pressControl(t('video.secondForward'));
    }
    await app.pressControl(t('video.markStep'));
  }
  await app.pressControl(t('common.done'));
}

export function discardUnfinishedStep({ app, t }) {
  return app.pressControl(t('recorder.stopped.discard'));
}

export async function chooseMethod({ app, page, t }, method) {
  // In a short window, the methods are in a sheet.
  const chip = page.getByRole('button', { name: `${t('studyDetail.result.method')}:` });
  if (await chip.isVisible()) await chip.click();
  await app.pressControl(t(`common.methods.${method}`), 'radio');
}

export async function deleteCycle({ app, page, t }, number) {
  await app.pressControl(t('times.cycle.name', { number }));
  await pressElement(page.getByRole('dialog').getByText(t('times.cycle.delete', { number })));
}

/** Goes from Study Detail to the list of interruptions, whose only entry gets `reason`. */
export async function giveInterruptionReason({ app, page, t }, reason) {
  await app.pressRow(t('times.interruptions.count', { count: 1 }));
  await app.pressRow(t('times.interruptions.noReason'));
  await pressElement(
    page.getByRole('dialog').getByText(t(`times.interruptions.reasons.${reason}`)),
  );
  await app.pressControl(t('common.save'));
}

export async function correctTime(context, { cycleNumber, stepName, text }) {
  const { app, t } = context;
  const cycleName = t('times.cycle.name', { number: cycleNumber });
  await app.pressControl(new RegExp(`^${cycleName} · ${stepName}:`));
  await app.enterText(t('times.sheet.time'), localizeNumbers(context, text));
  await app.pressControl(t('common.save'));
}

/** Goes from Study Detail to the Recorder. */
export async function startRevision({ app, t }, note) {
  await app.pressControl(t('studyDetail.menu.open'));
  await app.pressControl(t('studyDetail.menu.newRevision'));
  await app.enterText(t('studyDetail.newRevision.note'), note);
  await app.pressControl(t('studyDetail.newRevision.start'));
  await app.pressControl(t('studyDetail.actions.start'));
}

export async function deleteStudy({ app, t }, name) {
  await app.pressControl(t('common.moreFor', { name }));
  await app.pressControl(t('common.delete'));
  await app.pressControl(t('studies.menu.deleteConfirm'));
}
