import { test } from './scene';

test('settings', async ({ app, t, capture }) => {
  await app.launch();
  await app.pressControl(t('common.tabs.settings'), 'tab');
  await capture('top');
  await app.pressRow(t('settings.defaultUnit'));
  await capture('unit');
  await app.pressControl(t('common.close'));
  await app.pressRow(t('settings.defaultMethod'));
  await capture('method');
  await app.pressControl(t('common.close'));
  await app.pressRow(t('settings.iqrFactor'));
  await capture('iqr-factor');
  await app.enterText(t('settings.iqrFactor'), '11');
  await app.pressControl(t('common.save'));
  await capture('iqr-factor-error');
});
