import { expect, test } from './fixtures';

/** Real key timing varies with the machine's load, so times are compared with measured spans. */
const TOLERANCE_SECONDS = 1;

function expectNear(text, expectedSeconds) {
  const seconds = Number(text.match(/\d+\.\d+/)[0]);
  expect(Math.abs(seconds - expectedSeconds)).toBeLessThan(TOLERANCE_SECONDS);
}

/** Returns the page's epoch time of the key-down, in seconds. */
async function pressKey(page, key, heldMs = 0) {
  await page.keyboard.press(key, { delay: heldMs });
  return page.evaluate(() => window.lastKeyDownEpochMs / 1_000);
}

test.beforeEach(async ({ app, page }) => {
  await page.addInitScript(() => {
    window.addEventListener('keydown', () => (window.lastKeyDownEpochMs = Date.now()), true);
  });
  await app.launch();
  await app.pressControl('New study');
  await app.enterText('Name', 'Press bearing');
  await app.pressControl('Text', 'radio');
  await app.enterText('Steps, one per line', 'A\nB\nC');
  await app.pressControl('Save and record');
  await page.getByRole('timer').waitFor();
});

test('three presses record one cycle and return to step A', async ({ page }) => {
  await pressKey(page, 'ArrowDown');
  for (const nextStepName of ['B', 'C', 'A']) {
    await page.waitForTimeout(300);
    await pressKey(page, 'ArrowUp');
    await expect(page.getByRole('heading', { name: nextStepName, exact: true })).toBeVisible();
  }
  await pressKey(page, 'ArrowDown');
  await expect(page.getByText(/^1 cycle/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue recording' })).toBeVisible();
});

test('a hold of 1 s and a press 5 s later list an interruption of 5 s', async ({ page }) => {
  await pressKey(page, 'ArrowDown');
  await page.waitForTimeout(300);
  const holdSeconds = await pressKey(page, 'ArrowUp', 1_000);
  await expect(page.getByRole('heading', { name: 'Interruption' })).toBeVisible();
  await page.waitForTimeout(5_000);
  const endSeconds = await pressKey(page, 'ArrowUp');
  await page.waitForTimeout(300);
  await pressKey(page, 'ArrowUp');
  await pressKey(page, 'ArrowDown');
  const row = page.getByRole('button', { name: /1 interruption/ });
  expectNear(await row.innerText(), endSeconds - holdSeconds - 1);
});

test('closed at 10 s and reopened at 20 s, the Recorder shows 20 s', async ({ page }) => {
  const startSeconds = await pressKey(page, 'ArrowDown');
  await page.waitForTimeout(10_000);
  await page.goto('about:blank');
  await page.waitForTimeout(10_000);
  await page.goto('/');
  const [clockText, nowSeconds] = await page
    .getByRole('timer')
    .evaluate((element) => [element.textContent, Date.now() / 1_000]);
  expect(nowSeconds - startSeconds).toBeGreaterThan(20);
  expectNear(clockText, nowSeconds - startSeconds);
});
