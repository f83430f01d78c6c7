import { buildDatabase, buildStudy } from '@test/builders';
import { buildLine, buildStation, buildThreeStationLine } from '@test/lineBuilders';
import { chooseRowMenuItem, enterText, pressControl, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const LINES_TAB = ['Tabs', { screen: 'Lines' }];

function renderLines(lines) {
  return renderApp({ database: buildDatabase({ lines }), route: LINES_TAB });
}

test('without lines it shows the empty state', async () => {
  await renderLines([]);
  expect(screen.getByText('No lines yet')).toBeVisible();
});

test('a row shows the bottleneck and the output per hour', async () => {
  await renderLines([buildThreeStationLine()]);
  expect(screen.getByText('Bottleneck: Gearbox')).toBeVisible();
  expect(screen.getByText('90 /h')).toBeVisible();
});

test('a sample line shows its label', async () => {
  await renderLines([buildThreeStationLine({ isSample: true })]);
  expect(screen.getByText('Sample')).toBeVisible();
});

test('breaks as long as the shift are refused', async () => {
  await renderLines([]);
  await pressControl('New line');
  await enterText('Name', 'Pump line');
  await enterText('Breaks', '480');
  await pressControl('Create line');
  expect(screen.getByText('Breaks must be shorter than the shift.')).toBeVisible();
});

test('a new name survives a restart', async () => {
  const { relaunch } = await renderLines([buildThreeStationLine()]);
  await chooseRowMenuItem('Gear motor line', 'Rename');
  await enterText('Name', 'Pump line');
  await pressControl('Save');
  await relaunch();
  await pressControl('Lines', 'tab');
  expect(screen.getByText('Pump line')).toBeVisible();
});

test('a duplicate has the same stations', async () => {
  await renderLines([buildThreeStationLine()]);
  await chooseRowMenuItem('Gear motor line', 'Duplicate');
  expect(screen.getByText('Gear motor line (copy)')).toBeVisible();
  expect(screen.getAllByText('90 /h')).toHaveLength(2);
});

test.each([
  ['Delete line', 'No lines yet'],
  ['Cancel', 'Gear motor line'],
])('answering %s to the deletion leaves "%s"', async (answer, expectedText) => {
  await renderLines([buildThreeStationLine()]);
  await chooseRowMenuItem('Gear motor line', 'Delete');
  await pressControl(answer);
  expect(screen.getByText(expectedText)).toBeVisible();
});

describe('deleting a linked study', () => {
  async function requestStudyDeletion(cyclesMs = [[10_000, 20_000, 6_000]]) {
    const study = buildStudy({ cyclesMs });
    const line = buildLine({ elements: [buildStation({ studyId: study.id })] });
    const app = await renderApp({ database: buildDatabase({ studies: [study], lines: [line] }) });
    await pressControl('More for Press bearing');
    await pressControl('Delete');
    return app;
  }

  test('names the line', async () => {
    await requestStudyDeletion();
    expect(screen.getByText(/^Gear motor line\sThe linked stations keep/)).toBeVisible();
  });

  test('without a complete cycle promises no last value', async () => {
    await requestStudyDeletion([[10_000, null, null]]);
    expect(screen.getByText(/^Gear motor line\sThis study has no usable/)).toBeVisible();
  });

  test('keeps the last value, also after a restart', async () => {
    const { relaunch } = await requestStudyDeletion();
    await pressControl('Delete study');
    await relaunch();
    await pressControl('Lines', 'tab');
    expect(screen.getByText('100 /h')).toBeVisible();
  });
});

test('the empty state leads to the sample line', async () => {
  await renderLines([]);
  await pressControl('Load sample line');
  expect(screen.getByRole('button', { name: 'Simulate' })).toBeVisible();
});
