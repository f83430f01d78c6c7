import { defineConfig } from '@playwright/test';
import browserConfig from '../../playwright.config';

/** These checks open the exported files in other programs, and need no build of the app. */
export default defineConfig({
  ...browserConfig,
  testDir: '.',
  testMatch: '*.check.ts',
  timeout: 300_000,
  webServer: undefined,
});
