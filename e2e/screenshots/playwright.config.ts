import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const PHONE = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20 } };
const ANDROID_PHONE = {
  // Chromium applies text-size-adjust only to a mobile viewport.
  isMobile: true,
  viewport: { width: 360, height: 780 },
  safeAreaInsets: { top: 24, bottom: 24 },
};
const GERMAN = { language: 'de', locale: 'de-DE' };
const TABLET = { viewport: { width: 820, height: 1180 }, safeAreaInsets: { top: 24, bottom: 20 } };

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  use: { ...baseConfig.use, deviceScaleFactor: 1.5 },
  projects: [
    { name: 'dark-en', use: { ...PHONE, theme: 'dark', language: 'en' } },
    { name: 'light-en', use: { ...PHONE, theme: 'light', language: 'en' } },
    { name: 'dark-de', use: { ...SMALL_PHONE, ...GERMAN, theme: 'dark' } },
    { name: 'large-text', use: { ...ANDROID_PHONE, ...GERMAN, theme: 'light', fontScale: 1.3 } },
    { name: 'tablet', use: { ...TABLET, theme: 'dark', language: 'en' } },
  ],
});
