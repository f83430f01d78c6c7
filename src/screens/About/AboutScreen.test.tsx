import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '@test/renderApp';

test('Settings leads to the version and the privacy statement', async () => {
  await renderApp();
  await pressControl('Settings', 'tab');
  await pressControl(/^About Centitakt/);
  expect(screen.getByText('Version 1.2.3')).toBeVisible();
  expect(screen.getByText('All data stays on this device')).toBeVisible();
});

test("a package's row opens its licence text", async () => {
  await renderApp({ route: ['About'] });
  await pressControl(/oswald/);
  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeVisible();
});
