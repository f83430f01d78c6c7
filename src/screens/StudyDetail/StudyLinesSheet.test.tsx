import { screen } from '@testing-library/react-native';
import { buildDatabase, buildStudy } from '@test/builders';
import { buildLine, buildStation, buildThreeStationLine } from '@test/lineBuilders';
import { enterText, getCurrentRoute, pressControl, renderApp } from '@test/renderApp';
import { LIMITS } from '@/domain/limits';
import { getDatabase } from '@/store/databaseStore';

const study = buildStudy({ name: 'Deburring', stepNames: ['A'], cyclesMs: [[50_000]] });

async function openLinesSheet(lines) {
  const database = buildDatabase({ studies: [study], lines });
  const app = await renderApp({ database, route: ['StudyDetail', { studyId: study.id }] });
  await pressControl('Study actions');
  await pressControl('Use in a line');
  return app;
}

test('a chosen line keeps the study as its last station after a restart', async () => {
  const line = buildThreeStationLine();
  const { relaunch } = await openLinesSheet([line]);
  await pressControl(/Add as station 4/);
  expect(getCurrentRoute()).toMatchObject({ name: 'LineEditor', params: { lineId: line.id } });
  await relaunch();
  const station = getDatabase().lines[line.id].elements.at(-1);
  expect(station).toMatchObject({ name: 'Deburring', studyId: study.id });
});

test('a line that uses the study opens unchanged', async () => {
  const line = buildLine({ elements: [buildStation(), buildStation({ studyId: study.id })] });
  await openLinesSheet([line]);
  await pressControl(/Used as station 2/);
  expect(getCurrentRoute()).toMatchObject({ name: 'LineView', params: { lineId: line.id } });
  expect(getDatabase().lines[line.id].elements).toHaveLength(2);
});

test('a new line starts with the study', async () => {
  await openLinesSheet([]);
  await pressControl('New line');
  await enterText('Name', 'Pump line');
  await pressControl('Create line');
  await pressControl('Done');
  expect(screen.getByLabelText('Line cycle: 50.00 s')).toBeVisible();
});

test('a full line is refused with its limit', async () => {
  const elements = Array.from({ length: LIMITS.elementsPerLine }, () => buildStation());
  await openLinesSheet([buildLine({ elements })]);
  await pressControl(/Add as station 101/);
  expect(screen.getByText('A line can have at most 100 elements.')).toBeVisible();
});
