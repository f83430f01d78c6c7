import { getDatabase } from '@/store/databaseStore';
import { buildDatabase, buildStudy } from '@test/builders';
import { getStudyNames } from '@test/launchStores';
import {
  chooseRowMenuItem,
  enterText,
  getCurrentRoute,
  navigateTo,
  pressControl,
  pressHardwareBack,
  renderApp,
} from '@test/renderApp';
import { screen } from '@testing-library/react-native';

function renderStudies(...studies) {
  return renderApp({ database: buildDatabase({ studies }) });
}

test('the app starts empty, and the empty state leads to New Study', async () => {
  await renderApp();
  expect(screen.getByText('No studies yet')).toBeVisible();
  await pressControl('New study');
  expect(screen.getByRole('button', { name: 'Save and record' })).toBeVisible();
});

test('the floating button leads to New Study, in the empty state too', async () => {
  await renderApp();
  await pressControl('Add study');
  expect(getCurrentRoute().name).toBe('NewStudy');
});

test('a row shows the mode, the cycle count, the real cycle time and the revision', async () => {
  const cyclesMs = [
    [1_000, 2_000, 2_000],
    [3_000, 2_000, 2_000],
  ];
  await renderStudies(buildStudy({ unit: 'HM', cyclesMs }));
  expect(screen.getByText('Time study · 2 cycles')).toBeVisible();
  expect(screen.getByText('10.00 HM')).toBeVisible();
  expect(screen.getByText('Rev. 1')).toBeVisible();
});

test('a sample study is labelled', async () => {
  await renderStudies(buildStudy({ isSample: true }), buildStudy({ name: 'Own' }));
  expect(screen.getAllByText('Sample')).toHaveLength(1);
});

test('a long list mounts only its first rows', async () => {
  await renderStudies(
    ...Array.from({ length: 300 }, (_, index) => buildStudy({ name: `S${index}` })),
  );
  expect(screen.getByText('300 studies')).toBeVisible();
  expect(screen.getAllByText('Rev. 1').length).toBeLessThan(30);
});

test('the search lists only matching studies', async () => {
  await renderStudies(buildStudy({ name: 'Dichtprüfung' }), buildStudy({ name: 'Packing' }));
  await pressControl('Search studies');
  await enterText('Search studies', 'PRUF');
  expect(screen.getByText('Dichtprüfung')).toBeVisible();
  expect(screen.queryByText('Packing')).toBeNull();
});

test('a search without a match leads back to all studies', async () => {
  await renderStudies(buildStudy());
  await pressControl('Search studies');
  await enterText('Search studies', 'weld');
  await pressControl('Show all studies');
  expect(screen.getByText('Press bearing')).toBeVisible();
});

test('a new name survives a restart', async () => {
  const { relaunch } = await renderStudies(buildStudy());
  await chooseRowMenuItem('Press bearing', 'Rename');
  await enterText('Name', ' Press seal ');
  await pressControl('Save');
  await relaunch();
  expect(screen.getByText('Press seal')).toBeVisible();
});

test('renaming refuses a blank name', async () => {
  await renderStudies(buildStudy());
  await chooseRowMenuItem('Press bearing', 'Rename');
  await enterText('Name', ' ');
  await pressControl('Save');
  expect(screen.getByText('Enter a name.')).toBeVisible();
  expect(getStudyNames()).toEqual(['Press bearing']);
});

test('the Back button asks before it discards a typed name, and closes only the top sheet', async () => {
  await renderStudies(buildStudy());
  await chooseRowMenuItem('Press bearing', 'Rename');
  await enterText('Name', 'Press seal');
  await pressHardwareBack();
  expect(screen.getByText('Discard your changes?')).toBeVisible();
  await pressHardwareBack();
  expect(screen.getByDisplayValue('Press seal')).toBeVisible();
});

test('a duplicate is listed without times', async () => {
  await renderStudies(buildStudy({ cyclesMs: [[1_000, 2_000, 3_000]] }));
  await chooseRowMenuItem('Press bearing', 'Duplicate');
  expect(screen.getByText('Press bearing (copy)')).toBeVisible();
  expect(screen.getByText('Time study · no times yet')).toBeVisible();
});

test('a confirmed deletion survives a restart', async () => {
  const { relaunch } = await renderStudies(buildStudy());
  await chooseRowMenuItem('Press bearing', 'Delete');
  await pressControl('Delete study');
  await relaunch();
  expect(screen.getByText('No studies yet')).toBeVisible();
});

test('a cancelled deletion keeps the study', async () => {
  await renderStudies(buildStudy());
  await chooseRowMenuItem('Press bearing', 'Delete');
  await pressControl('Cancel');
  expect(getStudyNames()).toEqual(['Press bearing']);
});

test('a row opens Study Detail', async () => {
  const study = buildStudy();
  await renderStudies(study);
  await pressControl(/^Press bearing/);
  expect(getCurrentRoute()).toMatchObject({ name: 'StudyDetail', params: { studyId: study.id } });
});

test('Start stopwatch opens the Recorder without a form', async () => {
  await renderStudies(buildStudy());
  await pressControl('Start stopwatch');
  const { name, params } = getCurrentRoute();
  expect([name, getDatabase().studies[params.studyId].mode]).toEqual(['Recorder', 'simple']);
});

describe('during a recording', () => {
  beforeEach(async () => {
    const study = buildStudy();
    await renderStudies(study);
    await navigateTo('Recorder', { studyId: study.id });
    await pressControl('Start');
    await pressControl('Minimise');
  });

  test('the recorded study cannot be deleted, and the menu says why', async () => {
    await pressControl('More for Press bearing');
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
    expect(screen.getByText(/Stop the recording first/)).toBeVisible();
  });

  test('no second stopwatch is offered', () => {
    expect(screen.getByText('1 study')).toBeVisible();
    expect(screen.queryByText('Start stopwatch')).toBeNull();
  });
});
