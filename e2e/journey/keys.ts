// The page's clock is paused while keys are pressed, so each recorded time is exact at any CPU load.

/** `clock.pauseAt` needs a future time. This exceeds the timeout of any single action. */
const PAUSE_DELAY_MS = 60_000;
const HOLD_DURATION_MS = 1_000;

function getEpochMs(page) {
  return page.evaluate(() => Date.now());
}

function advanceClock(page, durationS) {
  return page.clock.fastForward(durationS * 1_000);
}

/** Pauses the page's clock and runs `sendStartInput`, which presses volume down by default. */
export async function startRecording({ page }, sendStartInput = () => pressVolumeDown(page)) {
  await page.getByRole('timer').waitFor();
  await page.clock.pauseAt((await getEpochMs(page)) + PAUSE_DELAY_MS);
  await sendStartInput();
}

function pressVolumeDown(page) {
  return page.keyboard.press('ArrowDown');
}

/** Presses volume down after `delayS` and resumes the page's clock. */
export async function stopRecording({ page }, delayS = 1) {
  await advanceClock(page, delayS);
  await pressVolumeDown(page);
  await page.clock.resume();
}

/** Presses volume up at the end of each duration. */
export async function recordSteps({ page }, durationsS) {
  for (const durationS of durationsS) {
    await advanceClock(page, durationS);
    await page.keyboard.press('ArrowUp');
  }
}

/** In step timer mode, chooses `stepName` after `delayS`. */
export async function chooseStep({ app, page, t }, stepName, delayS = 0) {
  await advanceClock(page, delayS);
  await app.pressControl(t('recorder.startStep', { stepName }));
}

/** Holds volume up after `delayS`, restarts the app, and ends the interruption after `durationS`. */
export async function recordInterruptionAcrossRestart({ page, t }, { delayS, durationS }) {
  const heading = page.getByRole('heading', { name: t('recorder.interruption'), exact: true });
  await advanceClock(page, delayS);
  await page.keyboard.down('ArrowUp');
  await page.clock.fastForward(HOLD_DURATION_MS);
  await page.keyboard.up('ArrowUp');
  const endEpochMs = (await getEpochMs(page)) + durationS * 1_000;
  await page.clock.resume();
  await heading.waitFor();
  await page.reload();
  await heading.waitFor();
  await page.clock.pauseAt(endEpochMs);
  await page.keyboard.press('ArrowUp');
}
