import { getDatabase } from '@/store/databaseStore';
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../renderApp';
import { buildSampleDatabase } from '../sampleDatabase';
import { waitForSharedFile } from '../sharedFiles';

test('acceptance check 11: after a backup and deleting all studies, a restore returns all records', async () => {
  const database = buildSampleDatabase();
  const { services, relaunch } = await renderApp({ database });
  await pressControl('Settings', 'tab');
  await pressControl('Backup now');
  const backup = await waitForSharedFile(services);

  await pressControl('Studies', 'tab');
  for (const { name } of Object.values(database.studies)) {
    await pressControl(`More for ${name}`);
    await pressControl('Delete');
    await pressControl('Delete study');
  }
  expect(screen.getByText('No studies yet')).toBeVisible();

  await pressControl('Settings', 'tab');
  services.documentPicker.selectDocument(backup.bytes);
  await pressControl(/^Restore/);
  await screen.findByText('Restore this backup?');
  await pressControl('Replace all data');
  expect(await screen.findByText('Press bearings')).toBeVisible();

  await relaunch();
  const { studies, lines } = getDatabase();
  expect({ studies, lines }).toEqual({ studies: database.studies, lines: database.lines });
});
