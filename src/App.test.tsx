import { requestConfirmation } from '@/components/confirmation';
import { runAction } from '@/components/runAction';
import { showToast } from '@/components/toast';
import { LimitError } from '@/domain/limits';
import { TaskCancelledError } from '@/domain/task';
import { flushDatabase, getDatabase } from '@/store/databaseStore';
import { updateSettings } from '@/store/settingsActions';
import { RecordingActiveError } from '@/store/studyUpdates';
import { buildDatabase, buildStudy } from '@test/builders';
import { rejectWrite } from '@test/fakes/memoryStorage';
import { createFakeServices } from '@test/fakes/services';
import {
  getCurrentRoute,
  navigateTo,
  pressControl,
  renderApp,
  runAndSettle,
} from '@test/renderApp';
import { seedStorage } from '@test/seedStorage';
import { screen } from '@testing-library/react-native';

describe('launch', () => {
  test('a first launch takes the language of the device', async () => {
    const services = createFakeServices();
    services.device.language = 'de';
    await renderApp({ services });
    expect(screen.getByText('Noch keine Studien')).toBeVisible();
  });

  test('a loading state shows until the storage answers', async () => {
    const services = createFakeServices();
    services.storage.getAllKeys = () => new Promise(() => {});
    await renderApp({ services });
    expect(screen.getByLabelText('Loading your studies')).toBeVisible();
  });

  test('a failed launch can be retried', async () => {
    const services = createFakeServices();
    await seedStorage(services.storage, buildDatabase({ studies: [buildStudy()] }));
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('disk I/O error'));
    await renderApp({ services });
    expect(screen.getByText('Your data could not be opened')).toBeVisible();
    await pressControl('Try again');
    expect(screen.getByText('Press bearing')).toBeVisible();
  });

  test('data of a newer release asks for an update and stays untouched', async () => {
    const services = createFakeServices();
    services.storage.values.set('centitakt/manifest', '{"schemaVersion":99}');
    await renderApp({ services });
    expect(screen.getByText('Update Centitakt')).toBeVisible();
    expect(services.storage.writes).toEqual([]);
  });

  test('damaged records are reported beside the readable studies', async () => {
    const services = createFakeServices();
    const database = buildDatabase({ studies: [buildStudy()] });
    await seedStorage(services.storage, database, [{ key: 'study/damaged', text: '{' }]);
    await renderApp({ services });
    expect(screen.getByText('1 record could not be read')).toBeVisible();
    expect(screen.getByText('Press bearing')).toBeVisible();
  });

  async function dismissDamagedRecordNotice() {
    const services = createFakeServices();
    await seedStorage(services.storage, buildDatabase(), [{ key: 'study/damaged', text: '{' }]);
    const app = await renderApp({ services });
    await pressControl('Dismiss');
    return app;
  }

  test('a dismissed notice about damaged records stays hidden', async () => {
    const { relaunch } = await dismissDamagedRecordNotice();
    await relaunch();
    expect(screen.queryByText(/could not be read/)).toBeNull();
  });

  test('a dismissed notice returns for a further damaged record', async () => {
    const { relaunch, services } = await dismissDamagedRecordNotice();
    const { values } = services.storage;
    const recorderKey = [...values.keys()].find((key) => key.endsWith('/recorder'));
    await relaunch({ beforeLaunch: () => values.set(recorderKey, '{') });
    expect(screen.getByText('2 records could not be read')).toBeVisible();
  });
});

test('a failed write is reported, and so is the retry that stores it', async () => {
  const { services } = await renderApp();
  const { interceptWrite } = services.storage;
  services.storage.interceptWrite = rejectWrite;
  await runAndSettle(() => updateSettings({ iqrFactor: 3 }));
  expect(screen.getByText(/^Could not save/)).toBeVisible();
  services.storage.interceptWrite = interceptWrite;
  await runAndSettle(flushDatabase);
  expect(screen.getByText('Everything is saved now.')).toBeVisible();
});

describe('a render error', () => {
  function ThrowingComponent() {
    throw new Error('Render failed');
  }

  async function renderAndCrash() {
    await renderApp({ database: buildDatabase({ studies: [buildStudy()] }), route: ['NewStudy'] });
    // React logs the error that the boundary catches.
    console.error.mockImplementation(() => {});
    const details = <ThrowingComponent />;
    await runAndSettle(
      () => void requestConfirmation({ title: '', message: '', confirmLabel: '', details }),
    );
  }

  test('leads back to the studies', async () => {
    await renderAndCrash();
    expect(screen.getByText('Something went wrong')).toBeVisible();
    await pressControl('Back to Studies');
    expect(screen.getByText('Press bearing')).toBeVisible();
  });

  test('leads to Settings', async () => {
    await renderAndCrash();
    await pressControl('Open Settings');
    expect(getCurrentRoute().name).toBe('Settings');
  });
});

describe('runAction', () => {
  async function runFailingAction(error) {
    await renderApp();
    await runAndSettle(() => runAction(() => Promise.reject(error)));
  }

  test.each([
    [new LimitError('elementsPerLine', 101), 'A line can have at most 100 elements.'],
    [new RecordingActiveError('study'), 'This study is being recorded. Stop the recording first.'],
    [new Error('EIO'), 'That did not work. Please try again. (EIO)'],
  ])('shows the reason for %s', async (error, expectedMessage) => {
    await runFailingAction(error);
    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('shows nothing for a cancelled task', async () => {
    await runFailingAction(new TaskCancelledError());
    expect(screen.queryByText(/did not work/)).toBeNull();
  });
});

test("a toast's Undo runs its action and hides the toast", async () => {
  await renderApp();
  const onUndo = () => updateSettings({ iqrFactor: 3 });
  await runAndSettle(() => showToast({ message: 'Time deleted', onUndo }));
  await pressControl('Undo');
  expect(getDatabase().settings.iqrFactor).toBe(3);
  expect(screen.queryByText('Time deleted')).toBeNull();
});

test('a sheet does not cover a screen that opens above its own', async () => {
  await renderApp({ database: buildDatabase({ studies: [buildStudy()] }) });
  await pressControl('More for Press bearing');
  await navigateTo('NewStudy');
  expect(screen.getByText('Save and record')).toBeVisible();
});
