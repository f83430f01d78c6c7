import { expect } from '../fixtures';

/** Writes the decimal points of `text` as the decimal mark of the test's language. */
export function localizeNumbers({ language }, text) {
  return language === 'de' ? text.replace(/(\d)\.(\d)/g, '$1,$2') : text;
}

/** Expects one visible element whose accessibility label contains `label`. */
export async function expectLabel(context, label) {
  const elements = context.page.getByLabel(localizeNumbers(context, label));
  await expect(elements.filter({ visible: true })).toBeVisible();
}

/** Expects one visible element whose text contains `text`. */
export async function expectText(context, text) {
  const elements = context.page.getByText(localizeNumbers(context, text));
  await expect(elements.filter({ visible: true })).toBeVisible();
}

export async function expectRealCycleTime(context, expectedText) {
  const figure = context.page.getByTestId('real-cycle-time');
  await expect(figure).toHaveText(localizeNumbers(context, expectedText));
}

/** `expectedFigures` maps keys of `lines.figures` to a value with its unit. */
export async function expectLineFigures(context, expectedFigures) {
  for (const [key, value] of Object.entries(expectedFigures)) {
    await expectLabel(context, `${context.t(`lines.figures.${key}`)}: ${value}`);
  }
}

/** Expects the list row with this title to contain `expectedText`. */
export async function expectRow(context, title, expectedText) {
  const { page } = context;
  const row = page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
  await expect(row).toContainText(localizeNumbers(context, expectedText));
}
