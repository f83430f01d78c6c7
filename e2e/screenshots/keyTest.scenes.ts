import { test } from './scene';

async function openKeyTest({ app, page, t }, keyCapture) {
  await page.addInitScript(
    (value) => localStorage.setItem('centitakt-dev/keyCapture', value),
    keyCapture,
  );
  await app.launch();
  await app.pressControl(t('common.tabs.settings'), 'tab');
  await app.pressRow(t('keyTest.settingsTitle'));
}

async function pressWithScreenOff(page, heldMs) {
  const setVisibility = (value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  };
  await page.evaluate(setVisibility, 'hidden');
  await page.keyboard.press('ArrowUp', { delay: heldMs });
  await page.evaluate(setVisibility, 'visible');
}

test('every check passes', async ({ app, page, t, capture }) => {
  await openKeyTest({ app, page, t }, 'foregroundAndBackground');
  await capture('start');
  await page.keyboard.press('ArrowUp');
  await page.keyboard.down('ArrowUp');
  await capture('holding');
  await page.waitForTimeout(300);
  await page.keyboard.up('ArrowUp');
  await page.keyboard.press('ArrowDown');
  await pressWithScreenOff(page, 0);
  await capture('screen-off');
  await pressWithScreenOff(page, 900);
  await capture('complete');
});

test('a key does not respond', async ({ app, page, t, capture }) => {
  await openKeyTest({ app, page, t }, 'foregroundOnly');
  await app.pressControl(t('keyTest.reportFailure'));
  await app.pressControl(t('keyTest.reportFailure'));
  await page.keyboard.press('ArrowDown');
  await capture('unreliable');
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('ArrowUp', { delay: 900 });
  await capture('screen-on-only');
  await page.getByText(t('keyTest.checks.screenOffHold.name')).scrollIntoViewIfNeeded();
  await capture('checks');
});

test('a build without key capture', async ({ app, page, t, capture }) => {
  await openKeyTest({ app, page, t }, 'unavailable');
  await capture('unavailable');
});
