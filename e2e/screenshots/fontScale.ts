import { expect, type Page } from '@playwright/test';

/** Runs in the page. Icons, SVG text and the Recorder's step and clock keep their size, as they do on a phone. */
function addTextSizeStyle(fontScale) {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`
    body { text-size-adjust: ${fontScale * 100}%; }
    svg, [style*='font-family: feather'], [role=heading][aria-live], [role=timer] { text-size-adjust: 100%; }`);
  document.adoptedStyleSheets = [styleSheet];
}

/** Emulates a phone's text size setting. react-native-web reports a constant `fontScale` of 1. */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript(addTextSizeStyle, fontScale);
  await page.route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    const segments = (await response.text()).split('fontScale: 1,');
    expect(segments.length, 'the bundle declares fontScale').toBeGreaterThan(1);
    await route.fulfill({ response, body: segments.join(`fontScale: ${fontScale},`) });
  });
}
