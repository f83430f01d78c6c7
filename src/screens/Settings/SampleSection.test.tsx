import { screen } from '@testing-library/react-native';
import { getCurrentRoute, pressControl, pressHardwareBack, renderApp } from '@test/renderApp';
import { buildSampleDatabase } from '@test/sampleDatabase';

test('loading the sample opens its line and lists five labelled studies', async () => {
  await renderApp();
  await pressControl('Settings', 'tab');
  await pressControl('Load sample line');
  expect(getCurrentRoute().name).toBe('LineView');
  await pressHardwareBack();
  await pressControl('Studies', 'tab');
  expect(screen.getAllByText('Sample')).toHaveLength(5);
});

test('deleting the sample data empties the app after a confirmation', async () => {
  await renderApp({ database: buildSampleDatabase() });
  await pressControl('Settings', 'tab');
  await pressControl('Delete sample data');
  await pressControl('Delete');
  await pressControl('Studies', 'tab');
  expect(screen.getByText('No studies yet')).toBeVisible();
});
