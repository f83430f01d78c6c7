import { buildDatabase, buildStudy } from '@test/builders';
import { expect, test } from './fixtures';
import {
  chooseFile,
  LANDSCAPE_VIDEO,
  PORTRAIT_VIDEO,
  readDisplayedFrameIndex,
} from './videoControls';

async function importVideo({ app, page }, file) {
  const study = buildStudy({ name: 'Leak test', mode: 'video', unit: 'mmss' });
  await app.launch(buildDatabase({ studies: [study] }));
  await app.pressRow('Leak test');
  await chooseFile(page, () => app.pressControl('Mark steps in video'), file);
}

async function openLandscapeVideo({ app, page }) {
  await importVideo({ app, page }, LANDSCAPE_VIDEO);
  await app.pressControl(/^Frame rate/);
  await app.enterText('Frames per second', '29,97');
  await app.pressControl('Save');
}

async function pressRepeatedly(app, name, pressCount) {
  for (let index = 0; index < pressCount; index += 1) await app.pressControl(name);
}

/** Both the picture and the app's label show `frameIndex`. */
async function expectFrame(page, frameIndex) {
  await expect(page.getByText(new RegExp(`· frame ${frameIndex}$`))).toBeVisible();
  await expect.poll(() => readDisplayedFrameIndex(page)).toBe(frameIndex);
}

async function readLabelledFrameIndex(page) {
  return Number((await page.getByText(/· frame \d+$/).textContent()).split(' ').at(-1));
}

test('one frame forward and back shows the neighbouring frame', async ({ app, page }) => {
  await openLandscapeVideo({ app, page });
  await expectFrame(page, 0);
  await pressRepeatedly(app, 'One second forward', 2);
  for (const frameIndex of [59, 58, 57]) {
    await app.pressControl('One frame back');
    await expectFrame(page, frameIndex);
  }
  for (const frameIndex of [58, 59, 60, 61, 62]) {
    await app.pressControl('One frame forward');
    await expectFrame(page, frameIndex);
  }
});

test('marks at known frames give the expected times and survive a restart', async ({
  app,
  page,
}) => {
  await openLandscapeVideo({ app, page });
  await pressRepeatedly(app, 'One frame forward', 2);
  await expectFrame(page, 2);
  await app.pressControl('Set start');
  await pressRepeatedly(app, 'One second forward', 2);
  await expectFrame(page, 62);
  await app.pressControl('Mark step');
  await pressRepeatedly(app, 'One frame forward', 3);
  await expectFrame(page, 65);
  await app.pressControl('Mark step');

  await page.reload();
  await app.pressRow('Leak test');
  await app.pressControl('Continue marking');
  await expectFrame(page, 65);
  // At 30000/1001 fps, 60 frames last 2.002 s and 3 frames 0.100 s.
  await expect(page.getByRole('button', { name: '1 A 00:02.002' })).toBeVisible();
  await expect(page.getByRole('button', { name: '1 B 00:00.100' })).toBeVisible();
});

test('pausing stops on the frame that the label names', async ({ app, page }) => {
  await openLandscapeVideo({ app, page });
  await app.pressControl('Play');
  await expect.poll(() => readLabelledFrameIndex(page)).toBeGreaterThan(10);
  await app.pressControl('Pause');
  await expectFrame(page, await readLabelledFrameIndex(page));
});

test('holding a frame button repeats it', async ({ app, page }) => {
  await openLandscapeVideo({ app, page });
  await page.getByRole('button', { name: 'One frame forward' }).hover();
  await page.mouse.down();
  await expect.poll(() => readLabelledFrameIndex(page)).toBeGreaterThan(4);
  await page.mouse.up();
  await expectFrame(page, await readLabelledFrameIndex(page));
});

test('the end of the scrubber is the last frame', async ({ app, page }) => {
  await importVideo({ app, page }, PORTRAIT_VIDEO);
  await expectFrame(page, 0);
  await page.getByRole('slider').hover();
  await page.mouse.down();
  await page.mouse.move(page.viewportSize().width - 1, 0, { steps: 4 });
  await page.mouse.up();
  await expectFrame(page, 249);
});

test('a file that is no video is refused', async ({ app, page }) => {
  const file = { name: 'notes.mp4', mimeType: 'video/mp4', buffer: Buffer.from('no video') };
  await importVideo({ app, page }, file);
  await expect(page.getByText('This video cannot be played')).toBeVisible();
});
