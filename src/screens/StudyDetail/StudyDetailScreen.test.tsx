import { getDatabase } from '@/store/databaseStore';
import { buildOneStepStudy, buildStudy } from '@test/builders';
import { enterText, getCurrentRoute, pressControl } from '@test/renderApp';
import { buildRevisedStudy } from '@test/revisedStudy';
import {
  getRealCycleTime,
  openStudyDetail,
  startRecordingInBackground,
} from '@test/studyDetailHelpers';
import { screen } from '@testing-library/react-native';

async function chooseMenuItem(label) {
  await pressControl('Study actions');
  await pressControl(label);
}

describe('result card', () => {
  test('a study without times shows a dash and offers to start', async () => {
    await openStudyDetail(buildStudy());
    expect(getRealCycleTime()).toHaveTextContent('–');
    expect(screen.getByRole('button', { name: 'Start recording' })).toBeVisible();
  });

  test('the chosen method is stored', async () => {
    const study = buildOneStepStudy([10_000, 11_000, 30_000]);
    const { relaunch } = await openStudyDetail(study);
    await pressControl('Median', 'radio');
    await relaunch();
    expect(screen.getByText('11.00 s')).toBeVisible();
  });

  test('the accuracy names the cycles still needed', async () => {
    await openStudyDetail(buildOneStepStudy([8_000, 7_000, 8_000, 8_000, 7_000]));
    expect(screen.getByLabelText('5 cycles · ±8.9 %, about 6 more cycles')).toBeVisible();
  });

  test('the accuracy follows the target of the settings', async () => {
    const settings = { accuracyTargetPercent: 10 };
    await openStudyDetail(buildOneStepStudy([8_000, 7_000, 8_000, 8_000, 7_000]), { settings });
    expect(screen.getByLabelText('5 cycles · ±8.9 %, enough cycles')).toBeVisible();
  });

  test('a step without times is named', async () => {
    await openStudyDetail(buildStudy({ cyclesMs: [[1_000, null, 2_000]] }));
    expect(screen.getByText('“B” has no times yet and adds nothing.')).toBeVisible();
  });

  test('the change since the previous revision is shown', async () => {
    await openStudyDetail(buildRevisedStudy([[[5_000, 5_000, 5_000]], [[5_000, 5_000, 1_840]]]));
    expect(screen.getByLabelText('3.16 s shorter than revision 1')).toBeVisible();
  });

  test('a step without times does not pass for an improvement', async () => {
    await openStudyDetail(buildRevisedStudy([[[5_000, 5_000, 5_000]], [[5_000]]]));
    expect(screen.queryByLabelText(/shorter than/)).toBeNull();
  });
});

describe('an older revision', () => {
  const study = buildRevisedStudy([[[9_000]], [[6_000]]], { stepNames: ['A'] });
  const options = { revisionId: study.revisions[0].id };

  test('is marked and cannot be continued', async () => {
    await openStudyDetail(study, options);
    expect(getRealCycleTime()).toHaveTextContent('9.00 s');
    expect(screen.getByText('Revision 1 is not the current one')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Continue recording' })).toBeNull();
  });

  test('leads back to the current one', async () => {
    await openStudyDetail(study, options);
    await pressControl('Show current revision');
    expect(getRealCycleTime()).toHaveTextContent('6.00 s');
  });

  test('gives way to a newly started revision', async () => {
    await openStudyDetail(study, options);
    await chooseMenuItem('New revision');
    await pressControl('Start revision');
    expect(screen.getByText('Real cycle time · Rev. 3')).toBeVisible();
  });
});

test('Continue recording opens the Recorder', async () => {
  await openStudyDetail(buildOneStepStudy([6_000]));
  await pressControl('Continue recording');
  expect(getCurrentRoute().name).toBe('Recorder');
});

describe('menu', () => {
  test('study details are stored without surrounding spaces', async () => {
    const study = buildStudy();
    const { relaunch } = await openStudyDetail(study);
    await chooseMenuItem('Study details');
    await enterText('Workplace', ' Cell 4 ');
    await pressControl('Save');
    await relaunch();
    expect(getDatabase().studies[study.id].workplace).toBe('Cell 4');
  });

  test('a detail over the length limit gets a message', async () => {
    await openStudyDetail(buildStudy());
    await chooseMenuItem('Study details');
    await enterText('Part', 'x'.repeat(201));
    await pressControl('Save');
    expect(screen.getByText('Use at most 200 characters.')).toBeVisible();
  });

  test('closing changed details asks first', async () => {
    await openStudyDetail(buildStudy());
    await chooseMenuItem('Study details');
    await enterText('Part', 'Housing');
    await pressControl('Close');
    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  test('deleting the study returns to the list', async () => {
    await openStudyDetail(buildStudy());
    await chooseMenuItem('Delete');
    await pressControl('Delete study');
    expect(getCurrentRoute().name).toBe('Studies');
    expect(getDatabase().studies).toEqual({});
  });
});

describe('while the study is being recorded', () => {
  async function openRecordedStudy() {
    const study = buildOneStepStudy([10_000, 11_000, 30_000]);
    const { services } = await openStudyDetail(study);
    await startRecordingInBackground(study, services);
  }

  test.each(['Edit steps', 'New revision', 'Delete'])('%s is disabled', async (name) => {
    await openRecordedStudy();
    await pressControl('Study actions');
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('the reason is shown', async () => {
    await openRecordedStudy();
    expect(screen.getByText(/once this recording is stopped/)).toBeVisible();
  });

  test('the method can still be changed', async () => {
    await openRecordedStudy();
    await pressControl('Median', 'radio');
    expect(getRealCycleTime()).toHaveTextContent('11.00 s');
  });
});

describe('a step timer study with unequal counts', () => {
  const cyclesMs = [[1_000, 9_000], [1_000], [1_000]];
  const study = buildStudy({ mode: 'steptimer', stepNames: ['Pack', 'Refill'], cyclesMs });

  test('shows the counts', async () => {
    await openStudyDetail(study);
    expect(screen.getByText(/3× Pack, 1× Refill/)).toBeVisible();
  });

  test('takes its frequencies from the counts', async () => {
    await openStudyDetail(study);
    await pressControl('Set frequencies from counts');
    expect(getRealCycleTime()).toHaveTextContent('4.00 s');
  });

  test('gets its earlier frequencies back with Undo', async () => {
    await openStudyDetail(study);
    await pressControl('Set frequencies from counts');
    await pressControl('Undo');
    expect(getRealCycleTime()).toHaveTextContent('10.00 s');
  });
});
