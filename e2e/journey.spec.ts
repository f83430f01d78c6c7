import { test } from './fixtures';
import { exportMotorLine, exportPress, restoreDeletedRecords } from './journey/fileStages';
import { buildLine, rebalanceLine, simulatePressFailure } from './journey/lineStages';
import {
  markLabelVideo,
  remeasureGearbox,
  timeGearbox,
  timePacking,
  timePress,
} from './journey/studyStages';

const VARIANTS = [
  { language: 'en', locale: 'en-GB', viewport: { width: 390, height: 844 } },
  { language: 'de', locale: 'de-DE', viewport: { width: 320, height: 568 } },
];
/** The journey has about 200 actions, and each has its own timeout. */
const JOURNEY_TIMEOUT_MS = 600_000;

for (const variant of VARIANTS) {
  test.describe(variant.locale, () => {
    test.use(variant);

    test('from the first launch to a restored backup', async ({ app, page, t, language }) => {
      test.setTimeout(JOURNEY_TIMEOUT_MS);
      const context = { app, page, t, language };
      await page.clock.install();
      // Nothing is seeded, so the app takes its language from the locale.
      await page.goto('/');

      await test.step('time a station and remove its outlier', () => timePress(context));
      await test.step('time a station and delete a cycle', () => timeGearbox(context));
      await test.step('time a station in any order and correct a time', () => timePacking(context));
      await test.step('measure a station again', () => remeasureGearbox(context));
      await test.step('mark a video', () => markLabelVideo(context));
      await test.step('build a line', () => buildLine(context));
      await test.step('simulate a failure', () => simulatePressFailure(context));
      await test.step('rebalance the line', () => rebalanceLine(context));
      await test.step('export the line', () => exportMotorLine(context));
      await test.step('export a study', () => exportPress(context));
      await test.step('back up, delete and restore', () => restoreDeletedRecords(context));
    });
  });
}
