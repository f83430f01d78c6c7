import { buildDatabase } from '@test/builders';
import { buildThreeStationLine } from '@test/lineBuilders';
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
