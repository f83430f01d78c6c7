import times from 'lodash/times';
import { buildDatabase, buildStudy } from '@test/builders';
import { expect, test } from './fixtures';

test.use({ hasTouch: true });

async function openGrid(app, stepCount, cycleCount) {
  const stepNames = times(stepCount, (index) => `S${index + 1}`);
  const cyclesMs = times(cycleCount, () => stepNames.map(() => 10_000));
  const study = buildStudy({ stepNames, cyclesMs });
  await app.launch(buildDatabase({ studies: [study] }));
  await app.pressRow(study.name);
}

/** Drags one finger from the centre of `locator`. */
async function dragFinger(page, locator, deltaX, deltaY = 0) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const getPoint = (ratio) => ({
    x: x + width / 2 + deltaX * ratio,
    y: y + height / 2 + deltaY * ratio,
  });
  await sendTouch('touchStart', [getPoint(0)]);
  for (let index = 1; index <= 10; index += 1) await sendTouch('touchMove', [getPoint(index / 10)]);
  // Lifting a moving finger starts a fling, and Chromium ignores the tap that ends one.
  await page.waitForTimeout(200);
  await sendTouch('touchEnd', []);
}

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

test('a swipe on a row that fits deletes its cycle', async ({ app, page }) => {
  await openGrid(app, 2, 3);
  await dragFinger(page, getButton(page, /^Cycle 2 · S2/), -120);
  await getButton(page, 'Delete cycle 2').first().tap();
  await expect(page.getByText('Cycle 2 deleted')).toBeVisible();
});

test('a swipe on the times of 40 steps scrolls the columns and leaves the row', async ({
  app,
  page,
}) => {
  await openGrid(app, 40, 3);
  const { x } = await getButton(page, 'Cycle 2').boundingBox();
  await dragFinger(page, getButton(page, /^Cycle 2 · S2/), -150);
  await expect(page.getByText(/^Steps ([3-9]|\d\d)–\d+ of 40$/)).toBeVisible();
  expect((await getButton(page, 'Cycle 2').boundingBox()).x).toBe(x);
});

test('a swipe on the sum of 40 steps deletes the cycle and leaves the columns', async ({
  app,
  page,
}) => {
  await openGrid(app, 40, 3);
  await dragFinger(page, getButton(page, /^Cycle 2 · Sum/), -150);
  await getButton(page, 'Delete cycle 2').first().tap();
  await expect(page.getByText('Cycle 2 deleted')).toBeVisible();
  await expect(page.getByText(/^Steps 1–\d of 40$/)).toBeVisible();
});

test('a swipe on a time in the cycle sheet deletes that time', async ({ app, page }) => {
  await openGrid(app, 2, 1);
  await app.pressControl('Cycle 1');
  await dragFinger(page, page.getByRole('dialog').getByText('S2'), -120);
  await getButton(page, 'Delete time: S2').first().tap();
  await expect(page.getByText('Time deleted')).toBeVisible();
});

test('a vertical drag on the times scrolls the list', async ({ app, page }) => {
  await openGrid(app, 40, 50);
  await dragFinger(page, getButton(page, /^Cycle 2 · S2/), 0, -400);
  await expect(getButton(page, 'Cycle 10')).toBeInViewport();
});

test('the step names stay in view at the last of 500 cycles', async ({ app, page }) => {
  await openGrid(app, 3, 500);
  await page.getByTestId('time-grid').evaluate((element) => (element.scrollTop = 99_999));
  await expect(getButton(page, 'Cycle 500')).toBeInViewport();
  await expect(page.getByText('S1', { exact: true })).toBeInViewport();
});

test('the last of 40 steps can be chosen from a list', async ({ app, page }) => {
  await openGrid(app, 40, 3);
  await app.pressControl(/^Steps 1–/);
  await app.pressRow('S40');
  await expect(getButton(page, /^Cycle 1 · S40/)).toBeInViewport();
});
