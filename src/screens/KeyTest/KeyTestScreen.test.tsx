import { screen } from '@testing-library/react-native';
import { buildDatabase, buildStudy } from '@test/builders';
import { createFakeServices } from '@test/fakes/services';
import { navigateTo, pressControl, renderApp, runAndSettle } from '@test/renderApp';
import { getDatabase } from '@/store/databaseStore';
import { openRecorder, sendInput } from '@/store/recorder/recorderActions';

async function openKeyTest(keyCapture = 'foregroundAndBackground') {
  const services = createFakeServices();
  services.recorderInput.status.keyCapture = keyCapture;
  await renderApp({ services, route: ['Tabs', { screen: 'Settings' }] });
  await pressControl(/Test the volume keys/);
  return services;
}

function pressKey({ recorderInput }, key, heldMs = 80) {
  return runAndSettle(() => recorderInput.pressKey(key, { delayMs: 1_000, heldMs }));
}

async function passForegroundChecks(services) {
  await pressKey(services, 'volumeUp');
  await pressKey(services, 'volumeUp', 1_000);
  await pressKey(services, 'volumeDown');
}

async function pressWithScreenOff(services, { heldMs = 80, isJavaScriptPaused = false } = {}) {
  const { device, recorderInput } = services;
  device.isForeground = false;
  recorderInput.isJavaScriptPaused = isJavaScriptPaused;
  await pressKey(services, 'volumeUp', heldMs);
  recorderInput.isJavaScriptPaused = false;
  recorderInput.clock.advance(2_000);
  await runAndSettle(device.enterForeground);
}

async function startRecording() {
  const study = buildStudy();
  const { services } = await renderApp({
    database: buildDatabase({ studies: [study] }),
    route: ['Tabs', { screen: 'Settings' }],
  });
  await runAndSettle(() => openRecorder(study.id));
  await runAndSettle(() => sendInput({ type: 'action', action: 'start' }));
  return services;
}

test('a press passes its check and the next one is asked for', async () => {
  await pressKey(await openKeyTest(), 'volumeUp');
  expect(screen.getByLabelText('Press volume up: Works')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Hold volume up' })).toBeVisible();
});

test('a hold is listed with its duration', async () => {
  await pressKey(await openKeyTest(), 'volumeUp', 1_250);
  expect(screen.getByText('Volume up held')).toBeVisible();
  expect(screen.getByText('1.25 s')).toBeVisible();
});

test('a press with the screen on does not pass the screen-off check', async () => {
  const services = await openKeyTest();
  await passForegroundChecks(services);
  await pressKey(services, 'volumeUp');
  expect(screen.getByRole('heading', { name: 'Turn the screen off' })).toBeVisible();
});

test('a press made while JavaScript was paused passes the screen-off check', async () => {
  await pressWithScreenOff(await openKeyTest(), { isJavaScriptPaused: true });
  expect(screen.getByLabelText('Press with the screen off: Works')).toBeVisible();
});

test('a press in the background plays no haptic, because native code vibrates', async () => {
  const services = await openKeyTest();
  await pressKey(services, 'volumeUp');
  await pressWithScreenOff(services);
  expect(services.haptics.playedFeedback).toEqual(['step']);
});

test('passing every check says that everything works', async () => {
  const services = await openKeyTest();
  await passForegroundChecks(services);
  await pressWithScreenOff(services);
  await pressWithScreenOff(services, { heldMs: 1_000 });
  expect(screen.getByText('Everything works')).toBeVisible();
});

test('no response with the screen off points to the notification', async () => {
  await passForegroundChecks(await openKeyTest());
  await pressControl('Nothing happens');
  expect(screen.getByText(/buttons in the recording’s notification/)).toBeVisible();
});

test('a phone without background keys is not asked to turn the screen off', async () => {
  await passForegroundChecks(await openKeyTest('foregroundOnly'));
  expect(screen.getByText('The keys need the screen on')).toBeVisible();
});

test('Test again clears the results and keeps capturing', async () => {
  const services = await openKeyTest('foregroundOnly');
  await passForegroundChecks(services);
  await pressControl('Test again');
  await pressKey(services, 'volumeDown');
  expect(screen.getByText('1 press')).toBeVisible();
});

test('leaving releases the keys', async () => {
  const { recorderInput } = await openKeyTest();
  expect(recorderInput.capturedRecordingId).toBeDefined();
  await pressControl('Back');
  expect(recorderInput.capturedRecordingId).toBeUndefined();
});

test('the presses start no recording and leave the journal empty', async () => {
  const services = await openKeyTest();
  await passForegroundChecks(services);
  expect(getDatabase().recorder.recording).toBeUndefined();
  expect(services.recorderInput.journal).toEqual([]);
});

test('a build without key capture names the alternative', async () => {
  await openKeyTest('unavailable');
  expect(screen.getByText(/Record with the buttons in the Recorder/)).toBeVisible();
});

test('a failed start can be retried', async () => {
  const { services } = await renderApp();
  jest.spyOn(services.recorderInput, 'startCapture').mockRejectedValueOnce(new Error('refused'));
  await navigateTo('KeyTest');
  await pressControl('Try again');
  expect(screen.getByText('Check 1 of 5')).toBeVisible();
});

test('the Settings row is disabled with the reason while a recording runs', async () => {
  await startRecording();
  expect(screen.getByRole('button', { name: /Test the volume keys/ })).toBeDisabled();
  expect(screen.getByText('The recording uses the keys. Stop it first.')).toBeVisible();
});

test('the screen never takes the keys from a running recording', async () => {
  const { recorderInput } = await startRecording();
  await navigateTo('KeyTest');
  expect(recorderInput.capturedRecordingId).toBe(getDatabase().recorder.recording.id);
});
