import times from 'lodash/times';
import { buildDatabase, buildStudy } from '@test/builders';
import { expect, test } from './fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ app }) => {
  const cyclesMs = times(12, (index) => [index === 0 ? 22_000 : 10_000, 2_000, 3_000]);
  const study = buildStudy({ cyclesMs });
  await app.launch(buildDatabase({ studies: [study] }));
  await app.pressRow(study.name);
});

test('on a small phone, choosing a tab brings its content into view', async ({ app, page }) => {
  await app.pressControl('Statistics', 'tab');
  await expect(page.getByTestId('step-card-0')).toBeInViewport({ ratio: 1 });
});

test('on a small phone, the method is chosen from a sheet', async ({ app, page }) => {
  await app.pressControl('Method: Mean');
  await app.pressControl('Median', 'radio');
  await expect(page.getByTestId('real-cycle-time')).toHaveText(/^15\.00\ss$/);
});

test('a Stop by key returns a scrolled list to the offer to resume', async ({ app, page }) => {
  await app.pressControl('Continue recording');
  await app.pressControl('Start');
  await app.pressControl('Minimise');
  await page.getByRole('button', { name: 'Cycle 8', exact: true }).scrollIntoViewIfNeeded();
  await page.keyboard.press('ArrowDown');
  await expect(page.getByRole('button', { name: 'Resume' })).toBeInViewport();
});
