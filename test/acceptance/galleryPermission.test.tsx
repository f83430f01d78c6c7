import { screen } from '@testing-library/react-native';
import { enterText, pressControl, renderApp } from '../renderApp';

test('acceptance check 12: a denied gallery permission shows the explanation and a settings link', async () => {
  const { services } = await renderApp({ route: ['NewStudy'] });
  services.videoPicker.result = { status: 'denied' };

  await enterText('Name', 'Leak test');
  await pressControl(/^Video study/, 'radio');
  await pressControl('Save and choose video');

  expect(screen.getByText(/needs access to the gallery/)).toBeVisible();
  await pressControl('Open settings');
  expect(services.device.appSettingsOpenCount).toBe(1);
});
