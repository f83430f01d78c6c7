import { test } from './scene';

test('form', async ({ app, page, t, capture }) => {
  await app.launch();
  await app.pressControl(t('studies.newStudy'));
  await capture('blank');
  await app.pressControl(t('studies.form.saveAndRecord'));
  await capture('errors');
  await app.enterText(t('common.name'), 'Press bearing');
  await app.pressControl(t('common.stepEditor.text'), 'radio');
  await app.enterText(t('common.stepEditor.textLabel'), 'Pick bearing\nPress in\nCheck depth');
  await capture('text');
  await app.pressControl(t('common.stepEditor.list'), 'radio');
  await page.getByText(t('common.stepEditor.add')).scrollIntoViewIfNeeded();
  await capture('list');
  await app.pressControl(t('common.modes.video'), 'radio');
  await capture('video');
  await app.pressControl(t('common.modes.simple'), 'radio');
  await capture('stopwatch');
});
