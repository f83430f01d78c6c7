import { buildBackupData, createBackup, editJson } from '@test/backupHelpers';
import { buildDatabase, buildStudy } from '@test/builders';
import { getStudyNames } from '@test/launchStores';
import { advanceClock, pressVolumeKey, renderRecorder } from '@test/recorderControls';
import {
  getCurrentRoute,
  pressControl,
  pressHardwareBack,
  renderApp,
  runAndSettle,
} from '@test/renderApp';
import { screen } from '@testing-library/react-native';

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 4, 8, 30)));

async function renderSettings() {
  const app = await renderApp({
    database: buildDatabase({ studies: [buildStudy({ name: 'Mine' })] }),
  });
  await pressControl('Settings', 'tab');
  return app;
}

async function pickBackup(edit = () => {}) {
  const { archive } = await createBackup(await buildBackupData());
  const app = await renderSettings();
  app.services.documentPicker.selectDocument(editJson(archive, edit));
  await pressControl(/^Restore/);
  return app;
}

/** Makes the backup wait at its first write until the returned function is called. */
function pauseWriting({ files }) {
  const { openWriter } = files;
  let resume;
  const pause = new Promise((resolve) => (resume = resolve));
  files.openWriter = (path) => pause.then(() => openWriter(path));
  return () => runAndSettle(resume);
}

test('the date of the last backup appears and survives a restart', async () => {
  const { relaunch } = await renderSettings();
  expect(screen.getByText('None yet')).toBeVisible();
  await pressControl('Backup now');
  await relaunch();
  await pressControl('Settings', 'tab');
  expect(screen.getByText('4 Jan 2027, 08:30')).toBeVisible();
});

test('the space used includes the file of a new backup', async () => {
  await renderSettings();
  expect(screen.getByText('1 KB')).toBeVisible();
  await pressControl('Backup now');
  expect(screen.getByText('Data 1 KB Recent exports 2 KB')).toBeVisible();
});

test('Cancel ends a backup without sharing it', async () => {
  const { services } = await renderSettings();
  const resumeWriting = pauseWriting(services);
  await pressControl('Backup now');
  await pressControl('Cancel');
  await resumeWriting();
  await advanceClock(1);
  expect(services.sharing.sharedFiles).toEqual([]);
  expect(screen.getByText('None yet')).toBeVisible();
});

test('the screen stays on only while a backup runs', async () => {
  const { services } = await renderSettings();
  const resumeWriting = pauseWriting(services);
  await pressControl('Backup now');
  expect(services.device.keepAwakeCount).toBe(1);
  await resumeWriting();
  expect(services.device.keepAwakeCount).toBe(0);
});

test('a backup without space names the space needed, and can be tried again', async () => {
  const { services } = await renderSettings();
  services.files.freeSpaceBytes = 0;
  await pressControl('Backup now');
  expect(screen.getByText(/This needs 20.0 MB of free storage/)).toBeVisible();
  services.files.freeSpaceBytes = 1e9;
  await pressControl('Try again');
  expect(services.sharing.sharedFiles).toHaveLength(1);
});

test('a toast says so if sharing is unavailable', async () => {
  const { services } = await renderSettings();
  services.sharing.isEnabled = false;
  await pressControl('Backup now');
  expect(screen.getByText(/Sharing is not available/)).toBeVisible();
});

test('the confirmation shows the date and the counts of the backup, and what it replaces', async () => {
  await pickBackup();
  expect(screen.getByText('Made on 4 Jan 2027, 08:30')).toBeVisible();
  for (const label of ['Studies: 2', 'Lines: 1', 'Videos: 1']) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
  expect(screen.getByText(/now in the app: 1 study and 0 lines/)).toBeVisible();
});

test('declining keeps the data', async () => {
  await pickBackup();
  await pressControl('Cancel');
  expect(getStudyNames()).toEqual(['Mine']);
});

test("a restore opens the Studies tab in the backup's language", async () => {
  await pickBackup((json) => (json.settings.language = 'de'));
  await pressControl('Replace all data');
  expect(getCurrentRoute().name).toBe('Studies');
  expect(screen.getByText('Filmed')).toBeVisible();
  expect(screen.getByText('Sicherung wiederhergestellt')).toBeVisible();
});

test('a refused file shows its reason and keeps the data', async () => {
  await pickBackup((json) => (json.schemaVersion = 2));
  expect(screen.getByText(/unknown version of Centitakt/)).toBeVisible();
  expect(getStudyNames()).toEqual(['Mine']);
});

test('a backup over a limit names the limit', async () => {
  await pickBackup((json) => {
    json.plannedStops = Array.from({ length: 21 }, (_, order) => ({
      ...json.plannedStops[0],
      order,
    }));
  });
  expect(
    screen.getByText(/exceeds a limit of the app. An element can have at most 20/),
  ).toBeVisible();
});

test('closing the picker opens no sheet', async () => {
  await renderSettings();
  await pressControl(/^Restore/);
  expect(screen.getByRole('button', { name: 'Backup now' })).toBeVisible();
});

test('during a recording, Restore is disabled with the reason and a backup works', async () => {
  const { services } = await renderRecorder();
  await pressVolumeKey('volumeDown');
  await pressHardwareBack();
  await pressControl('Settings', 'tab');
  expect(screen.getByRole('button', { name: /Stop the running recording first/ })).toBeDisabled();
  await pressControl('Backup now');
  expect(services.sharing.sharedFiles).toHaveLength(1);
});
