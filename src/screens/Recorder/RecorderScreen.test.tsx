import * as analysisModule from '@/domain/study/analyzeRevision';
import { buildDatabase, buildStudy } from '@test/builders';
import { createFakeServices } from '@test/fakes/services';
import {
  advanceClock,
  getStoredTimes,
  pressVolumeKey,
  renderRecorder,
} from '@test/recorderControls';
import {
  getCurrentRoute,
  navigateTo,
  pressControl,
  pressHardwareBack,
  renderApp,
  runAndSettle,
} from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

async function startRecording(study) {
  const app = await renderRecorder(study);
  await pressVolumeKey('volumeDown');
  return app;
}

function fireOnButton(name, eventName) {
  return runAndSettle(() => fireEvent(screen.getByRole('button', { name }), eventName));
}

describe('display', () => {
  test('shows the step, its clock and the cycle', async () => {
    await startRecording();
    await pressVolumeKey('volumeUp', { delayMs: 1_000 });
    await advanceClock(8_420);
    expect(screen.getByRole('heading', { name: 'B' })).toBeVisible();
    expect(screen.getByRole('timer')).toHaveTextContent('8.42 s');
    expect(screen.getByText('Cycle 1 · Step 2 of 3')).toBeVisible();
  });

  test('lists the last five times, newest first', async () => {
    await startRecording();
    for (const seconds of [1, 2, 3, 4, 5, 6])
      await pressVolumeKey('volumeUp', { delayMs: seconds * 1_000 });
    const listedTimes = screen.getAllByText(/^\d\.00$/).map(({ children }) => children[0]);
    expect(listedTimes).toEqual(['6.00', '5.00', '4.00', '3.00', '2.00']);
  });

  test('shows the live accuracy', async () => {
    const cyclesMs = [[8_000], [7_000], [8_000], [8_000]];
    await startRecording(buildStudy({ stepNames: ['A'], cyclesMs }));
    await pressVolumeKey('volumeUp', { delayMs: 7_000 });
    expect(screen.getByText(/±8\.9\s%, about 6 more cycles/)).toBeVisible();
  });

  test('an interruption shows its own clock and the step that continues', async () => {
    await startRecording();
    await pressVolumeKey('volumeUp', { delayMs: 2_000, heldMs: 700 });
    await advanceClock(5_000);
    expect(screen.getByRole('timer')).toHaveTextContent('5.00 s');
    expect(screen.getByText('Then back to: A')).toBeVisible();
  });

  test('a clock tick re-renders only the clocks', async () => {
    await startRecording(buildStudy({ cyclesMs: [[1_000, 2_000, 3_000]] }));
    await advanceClock(250);
    // A component that renders again passes a new props object to each of its host elements.
    const listHostElements = () => screen.root.findAll(({ type }) => type === 'Text');
    const previousProps = new Set(listHostElements().map(({ props }) => props));
    await advanceClock(1_000);
    const renderedTexts = listHostElements()
      .filter(({ props }) => !previousProps.has(props))
      .map(({ children }) => children[0]);
    expect(renderedTexts).toEqual(['00:01', '1.25', ' s']);
  });

  test('the next step is on the screen before the live statistics are recalculated', async () => {
    await startRecording();
    const { analyzeRevision } = analysisModule;
    const shownStepNames = [];
    const spy = jest.spyOn(analysisModule, 'analyzeRevision');
    spy.mockImplementation((revision, options) => {
      if (revision.timeEntries.itemCount > 0) {
        shownStepNames.push(screen.getByRole('heading', { name: /^[ABC]$/ }).children[0]);
      }
      return analyzeRevision(revision, options);
    });
    await pressVolumeKey('volumeUp', { delayMs: 1_000 });
    spy.mockRestore();
    expect(shownStepNames[0]).toBe('B');
  });

  test('a key event recalculates nothing on the covered Studies screen', async () => {
    await startRecording();
    await pressVolumeKey('volumeUp', { delayMs: 1_000 });
    expect(screen.getByText(/no times yet/, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('buttons', () => {
  test('Interrupt and Continue record a special time', async () => {
    await startRecording();
    await pressControl('Interrupt');
    await advanceClock(4_000);
    await pressControl('Continue');
    expect(getStoredTimes()).toEqual([[1, 'A', 'special', 4_000]]);
  });

  test('Undo returns to the previous step with its clock running on', async () => {
    await startRecording();
    await pressVolumeKey('volumeUp', { delayMs: 1_000 });
    await advanceClock(2_000);
    await pressControl('Undo');
    expect(screen.getByRole('timer')).toHaveTextContent('3.00 s');
  });

  test('Step not performed is listed as such', async () => {
    await startRecording();
    await pressControl('Recording options');
    await pressControl('Step not performed');
    expect(screen.getByText('Not performed')).toBeVisible();
  });

  test('Missed the press shows the next step without a clock', async () => {
    await startRecording();
    await pressControl('Recording options');
    await pressControl('Missed the press');
    expect(screen.getByRole('heading', { name: 'B' })).toBeVisible();
    expect(screen.getByRole('timer')).toHaveTextContent('–');
  });

  test('the step timer starts the step that is tapped', async () => {
    await renderRecorder(buildStudy({ mode: 'steptimer' }));
    await pressControl('Start C');
    await advanceClock(2_000);
    await pressControl('Start A');
    expect(getStoredTimes()).toEqual([[1, 'C', 'step', 2_000]]);
  });
});

describe('touch lock', () => {
  async function lockRecorder() {
    await startRecording();
    await pressControl('Lock the screen');
  }

  test('leaves only the unlock button, while the keys keep working', async () => {
    await lockRecorder();
    await pressVolumeKey('volumeUp', { delayMs: 1_000 });
    expect(screen.getAllByRole('button')).toHaveLength(1);
    expect(getStoredTimes()).toHaveLength(1);
  });

  test('blocks the Back button', async () => {
    await lockRecorder();
    await pressHardwareBack();
    expect(getCurrentRoute().name).toBe('Recorder');
  });

  test('opens with a long press', async () => {
    await lockRecorder();
    await fireOnButton('Hold to unlock', 'longPress');
    expect(screen.getByRole('button', { name: 'Stop' })).toBeVisible();
  });
});

describe('leaving the Recorder', () => {
  test('lets the screen sleep again', async () => {
    const { services } = await startRecording();
    expect(services.device.keepAwakeCount).toBe(1);
    await pressControl('Minimise');
    expect(services.device.keepAwakeCount).toBe(0);
  });

  test('shows the running recording on Studies', async () => {
    await startRecording();
    await pressControl('Minimise');
    await pressVolumeKey('volumeUp', { delayMs: 1_000 });
    expect(screen.getByText('Step 2 of 3 · B')).toBeVisible();
  });

  test('a Stop keeps the state of the detail screen that is in use', async () => {
    await startRecording();
    await pressControl('Recording options');
    await pressControl('Show results');
    await pressControl('Statistics', 'tab');
    await pressVolumeKey('volumeDown', { delayMs: 1_000 });
    expect(screen.getByRole('tab', { name: 'Statistics' })).toBeSelected();
  });

  test('shows a banner on other screens that leads back', async () => {
    await startRecording();
    await pressControl('Minimise');
    await navigateTo('NewStudy');
    await pressControl('Back to recording');
    expect(getCurrentRoute().name).toBe('Recorder');
  });
});

describe('obstacles', () => {
  test('a second study names the recording that must stop first', async () => {
    const [study, otherStudy] = [buildStudy({ name: 'Packing' }), buildStudy()];
    const database = buildDatabase({ studies: [study, otherStudy] });
    await renderApp({ database, route: ['Recorder', { studyId: study.id }] });
    await pressVolumeKey('volumeDown');
    await pressControl('Minimise');
    await navigateTo('Recorder', { studyId: otherStudy.id });
    expect(screen.getByText('Stop “Packing” before you record this study.')).toBeVisible();
  });

  test('a study without steps leads to editing them', async () => {
    await renderRecorder(buildStudy({ stepNames: [] }));
    expect(screen.getByRole('button', { name: 'Edit steps' })).toBeVisible();
  });

  test('a failed capture can be retried', async () => {
    const services = createFakeServices();
    jest.spyOn(services.recorderInput, 'startCapture').mockRejectedValueOnce(new Error('Denied'));
    await renderRecorder(buildStudy(), services);
    await pressControl('Try again');
    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
  });
});

describe('notification permission', () => {
  async function renderWithPermissionResponse(permissionResponse) {
    const services = createFakeServices();
    services.recorderInput.status.notificationPermission = 'undetermined';
    services.recorderInput.permissionResponse = permissionResponse;
    await renderRecorder(buildStudy(), services);
    await pressControl('Allow notifications');
    return services;
  }

  test('once granted, the notice disappears', async () => {
    await renderWithPermissionResponse('granted');
    expect(screen.queryByText(/notification/i)).toBeNull();
  });

  test('once denied, the notice links to the settings', async () => {
    const services = await renderWithPermissionResponse('denied');
    await pressControl('Open settings');
    expect(services.device.appSettingsOpenCount).toBe(1);
  });

  test('once denied, recording still works', async () => {
    await renderWithPermissionResponse('denied');
    await pressVolumeKey('volumeDown');
    await pressVolumeKey('volumeUp', { delayMs: 1_000 });
    expect(getStoredTimes()).toHaveLength(1);
  });
});
