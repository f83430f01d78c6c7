import { expect, test } from './fixtures';

test('a step can be dragged to another position', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 1000 });
  await app.launch();
  await app.pressControl('New study');
  await app.pressControl('Text', 'radio');
  await app.enterText('Steps, one per line', 'A\nB\nC');
  await app.pressControl('List', 'radio');

  const handle = await page.getByLabel('Reorder Step 1').boundingBox();
  const [x, y] = [handle.x + handle.width / 2, handle.y + handle.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.waitForTimeout(600);
  await page.mouse.move(x, y + 2.2 * handle.height, { steps: 30 });
  await page.waitForTimeout(300);
  await page.mouse.up();

  await expect(page.getByRole('textbox', { name: 'Step 3' })).toHaveValue('A');
});

test('typing with the return key fills one row after another', async ({ app, page }) => {
  await app.launch();
  await app.pressControl('New study');
  await page.getByRole('textbox', { name: 'Step 1' }).click();
  for (const [rowIndex, name] of [...'ABCDEFGHIJKLMN'].entries()) {
    await expect(
      page.getByRole('textbox', { name: `Step ${rowIndex + 1}`, exact: true }),
    ).toBeFocused();
    await page.keyboard.type(`${name}\n`);
  }
  await expect(page.getByRole('textbox', { name: 'Step 14' })).toHaveValue('N');
});

test('a sheet covers the tab bar, and its backdrop closes it', async ({ app, page }) => {
  await app.launch();
  await app.pressControl('Settings', 'tab');
  await app.pressRow('Default unit');
  const sheet = page.getByRole('dialog', { name: 'Default unit' });
  const getSheetBottom = () => sheet.evaluate((element) => element.getBoundingClientRect().bottom);
  await expect.poll(getSheetBottom).toBe(page.viewportSize().height);
  await page.mouse.click(200, 100);
  await expect(sheet).toBeHidden();
});
