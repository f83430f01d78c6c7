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
      pressControl: (name, role = 'button') => page.getByRole(role, { name, exact: true }).click(),
      /** Presses the first list row with this title. */
      pressRow: (title) =>
        page
          .getByRole('button')
          .filter({ has: page.getByText(title, { exact: true }) })
          .first()
          .click(),
      enterText: (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text),
    }),
});
