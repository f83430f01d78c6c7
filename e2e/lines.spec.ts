import { buildDatabase } from '@test/builders';
import { buildLine, buildStation, buildThreeStationLine } from '@test/lineBuilders';
import { expect, test } from './fixtures';

async function openEditor(app) {
  await app.pressControl('Lines', 'tab');
  await app.pressRow('Gear motor line');
  await app.pressControl('Edit line');
}

test('a dragged station keeps its new position after a restart', async ({ app, page }) => {
  await app.launch(buildDatabase({ lines: [buildThreeStationLine()] }));
  await openEditor(app);
  const handles = page.getByRole('button', { name: /^Reorder / });
  const { x, y, width, height } = await handles.nth(1).boundingBox();

  await handles.first().hover();
  await page.mouse.down();
  // The drag begins with a long press.
  await page.waitForTimeout(400);
  await page.mouse.move(x + width / 2, y + height, { steps: 15 });
  await page.mouse.up();
  await expect(handles.first()).toHaveAccessibleName('Reorder Leak test');

  await page.reload();
  await openEditor(app);
  await expect(handles.nth(1)).toHaveAccessibleName('Reorder Press');
});

test('the editor scrolls to an element added to a long line', async ({ app, page }) => {
  const elements = Array.from({ length: 15 }, () => buildStation());
  await app.launch(buildDatabase({ lines: [buildLine({ elements })] }));
  await openEditor(app);
  await app.pressControl('Add element');
  await app.pressControl('Buffer', 'radio');
  await app.pressControl('Add buffer');
  await expect(page.getByRole('button', { name: 'Reorder Buffer' })).toBeInViewport();
});

test("a tap on a long chart's overview scrolls to those stations", async ({ app, page }) => {
  const elements = Array.from({ length: 40 }, (_, index) =>
    buildStation({ name: `Cell ${index + 1}`, knownCycleS: 20 + index }),
  );
  await app.launch(buildDatabase({ lines: [buildLine({ elements })] }));
  await app.pressControl('Lines', 'tab');
  await app.pressRow('Gear motor line');
  await expect(page.getByRole('button', { name: /^Cell 40, / })).toBeInViewport();

  await page.getByTestId('chart-overview').click({ position: { x: 4, y: 20 } });

  await expect(page.getByRole('button', { name: /^Cell 1, / })).toBeInViewport();
});
