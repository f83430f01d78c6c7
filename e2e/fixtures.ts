import { test as baseTest, expect } from '@playwright/test';
import { TRANSLATORS } from '@/locales/translate';
import { buildDatabase } from '@test/builders';
import { createMemoryStorage } from '@test/fakes/memoryStorage';
import { seedStorage } from '@test/seedStorage';

export { expect };

/** Runs in the page before each load. The flag keeps a reload from seeding again. */
function seedLocalStorage(entries) {
  if (location.protocol !== 'http:' || sessionStorage.getItem('isSeeded')) return;
  sessionStorage.setItem('isSeeded', 'true');
  for (const [key, value] of entries) localStorage.setItem(key, value);
}

/** Runs in the page. Returns how far the sheet around `element` has yet to slide in. */
function measureSheetOffset(element) {
  const sheet = element.closest('[role="dialog"]');
  return sheet ? Math.max(0, Math.round(sheet.getBoundingClientRect().bottom - innerHeight)) : 0;
}

/** Under load, a sliding sheet can stand still for Playwright's stability check and lose the click. */
export async function pressElement(locator) {
  await expect
    .poll(() => locator.evaluate(measureSheetOffset), { intervals: [50], timeout: 15_000 })
    .toBe(0);
  await locator.click();
}

export const test = baseTest.extend({
  theme: ['dark', { option: true }],
  language: ['en', { option: true }],
  safeAreaInsets: [{}, { option: true }],

  /** Fails the test on a console error or warning, and on a request that leaves the origin. */
  page: async ({ page, context, baseURL, safeAreaInsets }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.stack}`));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`Request outside the origin: ${route.request().url()}`);
        return route.abort();
      },
    );
    const devToolsSession = await context.newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await runTest(page);
    expect(problems).toEqual([]);
  },

  t: async ({ language }, runTest) => runTest(TRANSLATORS[language]),

  app: async ({ page, theme, language }, runTest) =>
    runTest({
      /** Stores `database`, with the variant's theme and language, and opens the app. Call it once. */
      async launch(database = buildDatabase(), damagedRecords = []) {
        const storage = createMemoryStorage();
        const settings = { ...database.settings, theme, language };
        await seedStorage(storage, { ...database, settings }, damagedRecords);
        await page.addInitScript(seedLocalStorage, [...storage.values]);
        await page.goto('/');
        await page.getByRole('heading').first().waitFor();
      },
      /** Presses the control with exactly this accessibility label, or one that matches a RegExp. */
      pressControl: (name, role = 'button') =>
        pressElement(page.getByRole(role, { name, exact: true })),
      /** Presses the first list row with this title. */
      pressRow: (title) =>
        pressElement(
          page
            .getByRole('button')
            .filter({ has: page.getByText(title, { exact: true }) })
            .first(),
        ),
      enterText: (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text),
    }),
});
