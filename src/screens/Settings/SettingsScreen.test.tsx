import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { buildDatabase, buildStudy } from '@test/builders';
import { enterText, pressControl, renderApp } from '@test/renderApp';
import { getDatabase } from '@/store/databaseStore';

async function openSettings(database) {
  const app = await renderApp({ database });
  await pressControl('Settings', 'tab');
  return app;
}

async function saveNumber(title, text) {
  await pressControl(new RegExp(title));
  await enterText(title, text);
  await pressControl('Save');
}

test('the chosen language survives a restart', async () => {
  const { relaunch } = await openSettings();
  await pressControl('Deutsch', 'radio');
  expect(screen.getByText('Darstellung')).toBeVisible();
  await relaunch();
  expect(screen.getByText('Noch keine Studien')).toBeVisible();
});

test('the light theme applies at once', async () => {
  await openSettings();
  await pressControl('Light', 'radio');
  expect(screen.getByText('Theme')).toHaveStyle({ color: '#16191C' });
});

test.each([
  ['light', '#16191C'],
  ['dark', '#EEECE6'],
])('the system theme follows a %s device', async (scheme, expectedColor) => {
  useColorScheme.mockReturnValue(scheme);
  await openSettings();
  await pressControl('System', 'radio');
  expect(screen.getByText('Theme')).toHaveStyle({ color: expectedColor });
});

test('the default unit can be changed', async () => {
  await openSettings();
  await pressControl(/Default unit/);
  await pressControl('HM (1/100 min)', 'radio');
  expect(getDatabase().settings.defaultUnit).toBe('HM');
});

test('the default method can be changed', async () => {
  await openSettings();
  await pressControl(/Default method/);
  await pressControl('Median', 'radio');
  expect(getDatabase().settings.defaultMethod).toBe('median');
});

test('the accuracy target takes a decimal comma', async () => {
  await openSettings();
  await saveNumber('Accuracy target', '2,5');
  expect(screen.getByText('2.5 %')).toBeVisible();
});

test('an IQR factor out of range is refused beside its field', async () => {
  await openSettings();
  await saveNumber('IQR factor', '0.4');
  expect(screen.getByText('Enter a value from 0.5 to 10.')).toBeVisible();
  expect(getDatabase().settings.iqrFactor).toBe(1.5);
});

test('a new IQR factor changes the real cycle time of existing studies', async () => {
  // Q1 is 10 s and Q3 is 11 s, so 15 s is an outlier at a factor of 1.5 and not at 5.
  const cyclesMs = [[10_000], [10_000], [11_000], [10_000], [15_000]];
  const study = buildStudy({ method: 'iqr', stepNames: ['A'], cyclesMs });
  await openSettings(buildDatabase({ studies: [study] }));
  await saveNumber('IQR factor', '5');
  await pressControl('Studies', 'tab');
  expect(screen.getByText('11.20 s')).toBeVisible();
});
