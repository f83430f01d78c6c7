import path from 'node:path';
import { test as browserTest } from '../fixtures';
import { emulateFontScale } from './fontScale';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../output/screenshots');
/** Longer than the animation of a sheet, a toast or a scroll. */
const ANIMATION_TIMEOUT_MS = 450;

export const test = browserTest.extend({
  fontScale: [1, { option: true }],

  page: async ({ page, fontScale }, runTest) => {
    if (fontScale !== 1) await emulateFontScale(page, fontScale);
    await runTest(page);
  },

  /** Saves output/screenshots/VARIANT/FEATURE-NAME.png, where FEATURE is the scene file's name. */
  capture: async ({ page }, runTest, { file, project }) => {
    const feature = path.basename(file, '.scenes.ts');
    await runTest(async (name) => {
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${feature}-${name}.png`),
      });
    });
  },
});
