import { readFileSync } from 'node:fs';
import { buildDatabase, buildStudy } from '@test/builders';
import { buildVideoStudy, interruptAt } from '@test/videoBuilders';
import { chooseFile, LANDSCAPE_VIDEO, PORTRAIT_VIDEO } from '../videoControls';
import { test } from './scene';

const stepNames = ['Clamp part', 'Pressurise', 'Release'];

async function openStudy({ app }, study) {
  await app.launch(buildDatabase({ studies: [study] }));
  await app.pressRow(study.name);
}

async function stepSeconds({ app, t }, secondCount) {
  const label = t('video.secondForward');
  for (let index = 0; index < secondCount; index += 1) await app.pressControl(label);
}

test('marking a landscape video', async ({ app, page, t, capture }) => {
  const marks = [667, 3_403, 8_008, 9_610, 12_412, interruptAt(14_014), 15_516, 18_418, 20_187];
  const video = { frameRate: 29.97 };
  await openStudy({ app }, buildVideoStudy({ stepNames, marks: [...marks, 22_890], video }));
  await app.pressControl(t('studyDetail.actions.continueMarking'));
  await capture('missing');
  await chooseFile(page, () => app.pressControl(t('video.chooseVideo')), LANDSCAPE_VIDEO);
  await stepSeconds({ app, t }, 2);
  await capture('landscape');

  await app.pressControl(t('recorder.interrupt'));
  await stepSeconds({ app, t }, 2);
  await capture('interrupted');
  await app.pressControl(t('video.undoMark'));
  await app.pressControl(t('video.selectMark', { name: stepNames[1], number: 1 }));
  await capture('move-mark');
  await app.pressControl(t('video.editor.finish'));
  await app.pressControl(t('video.menu.title'));
  await capture('menu');
  await app.pressControl(t('common.close'));
  await app.pressControl(t('video.markStep'));
  await capture('refused');
  await page.getByText(/fps$/).click();
  await capture('frame-rate');
});

test('naming the steps of a portrait video', async ({ app, page, t, capture }) => {
  await openStudy({ app }, buildStudy({ name: 'Leak test', mode: 'video', stepNames: [] }));
  const openMarker = () => app.pressControl(t('studyDetail.actions.startMarking'));
  await chooseFile(page, openMarker, PORTRAIT_VIDEO);
  await stepSeconds({ app, t }, 1);
  await capture('portrait-start');
  await app.pressControl(t('video.setStart'));
  const name = 'Place the housing in the fixture and tighten both toggle clamps';
  await app.enterText(t('common.stepEditor.step', { number: 1 }), name);
  await app.pressControl(t('common.stepEditor.add'));
  await stepSeconds({ app, t }, 3);
  await capture('portrait');
  await app.pressControl(t('video.enlarge'));
  await capture('portrait-enlarged');
  await app.pressControl(t('video.markStep'));
  await capture('naming');
});

test('a slow copy', async ({ app, page, t, capture }) => {
  await openStudy({ app }, buildStudy({ name: 'Leak test', mode: 'video', stepNames }));
  // The first chunk outlasts a time slice, and the second is never written.
  await page.evaluate(() => {
    let writeCount = 0;
    FileSystemWritableFileStream.prototype.write = () =>
      new Promise((resolve) => writeCount++ === 0 && setTimeout(resolve, 50));
  });
  const buffer = Buffer.concat([readFileSync(LANDSCAPE_VIDEO), Buffer.alloc(5_000_000)]);
  const openMarker = () => app.pressControl(t('studyDetail.actions.startMarking'));
  await chooseFile(page, openMarker, { name: 'long.mp4', mimeType: 'video/mp4', buffer });
  await page.getByRole('progressbar', { name: t('video.import.copying') }).waitFor();
  await capture('copying');
});

test('import states', async ({ app, page, t, capture }) => {
  await openStudy({ app }, buildStudy({ name: 'Leak test', mode: 'video', stepNames }));
  const chooser = page.waitForEvent('filechooser');
  await app.pressControl(t('studyDetail.actions.startMarking'));
  await capture('importing');
  await (await chooser).setFiles([]);
  await capture('no-video');

  const pressChoose = () => app.pressControl(t('video.chooseVideo'));
  const file = { name: 'notes.mp4', mimeType: 'video/mp4', buffer: Buffer.from('no video') };
  await chooseFile(page, pressChoose, file);
  await capture('unplayable');
  await page.evaluate(() => sessionStorage.setItem('galleryPermission', 'denied'));
  await pressChoose();
  await capture('denied');
});
