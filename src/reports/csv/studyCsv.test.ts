import * as fc from 'fast-check';
import { parse } from 'papaparse';
import { buildOneStepStudy, buildStudy } from '@test/builders';
import { editRevision, renderStudyFile } from '@test/reportBuilders';

async function renderCsv(study, language = 'en') {
  return (await renderStudyFile(study, 'csv', { settings: { language } })).toString();
}

async function renderRows(study) {
  return parse(await renderCsv(study), { header: true, delimiter: ',', skipEmptyLines: true }).data;
}

test('an English file has a byte order mark, commas and decimal points', async () => {
  expect(await renderCsv(buildStudy({ stepNames: ['A', 'B'], cyclesMs: [[1_500, 2_250]] }))).toBe(
    '\uFEFFCycle,Step,Kind,Duration (s),Cumulative time (s),Status,Note\r\n' +
      '1,A,Step,1.500,1.500,valid,\r\n' +
      '1,B,Step,2.250,3.750,valid,\r\n',
  );
});

test('a German file has semicolons and decimal commas', async () => {
  expect(await renderCsv(buildOneStepStudy([1_500], { unit: 'HM' }), 'de')).toBe(
    '\uFEFFZyklus;Ablaufabschnitt;Art;Dauer (HM);Fortschrittszeit (HM);Status;Notiz\r\n' +
      '1;A;Abschnitt;2,500;2,500;gültig;\r\n',
  );
});

test('an empty study gives the header alone', async () => {
  expect((await renderCsv(buildStudy())).split('\r\n')).toEqual([
    expect.stringContaining('Cycle'),
    '',
  ]);
});

test.each([
  ['s', 1_000],
  ['HM', 600],
  ['TMU', 36],
])('a duration in %s converts back to its exact millisecond', (unit, msPerUnit) =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 86_400_000 }), async (durationMs) => {
      const [row] = await renderRows(buildOneStepStudy([durationMs], { unit }));
      expect(Math.round(row[`Duration (${unit})`] * msPerUnit)).toBe(durationMs);
    }),
    { seed: 1, numRuns: 30 },
  ),
);

test.each([
  ['mean', 'outlier'],
  ['iqr', 'removed outlier'],
])('with the method %s a value beyond the fence has the status %s', async (method, status) => {
  const rows = await renderRows(
    buildOneStepStudy([10_000, 10_000, 11_000, 10_000, 30_000], { method }),
  );
  expect(rows.map((row) => row.Status)).toEqual(['valid', 'valid', 'valid', 'valid', status]);
});

test('deleted times and the times of a deleted cycle are listed as deleted', async () => {
  const edits = { entries: { 0: { deleted: true } }, cycles: { 1: { deleted: true } } };
  const rows = await renderRows(editRevision(buildOneStepStudy([1_000, 1_000, 1_000]), edits));
  expect(rows.map((row) => row.Status)).toEqual(['deleted', 'deleted', 'valid']);
});

test('a skipped step has no duration', async () => {
  const rows = await renderRows(buildOneStepStudy([1_000, 'skipped']));
  expect(rows[1]).toMatchObject({ 'Duration (s)': '', Status: 'not performed' });
});

test('an interruption names its step and its reason', async () => {
  const addedEntries = [
    { kind: 'special', stepIndex: 0, cycleIndex: 0, durationMs: 5_000, reason: 'material' },
  ];
  const rows = await renderRows(editRevision(buildOneStepStudy([1_000]), { addedEntries }));
  expect(rows[1]).toMatchObject({ Cycle: '1', Step: 'A', Kind: 'Interruption', Note: 'Material' });
});

test.each(['<b>A&B</b>', 'O\'Neil "x"; y', 'A, B', 'Prüfung 検査'])(
  'the step name %s survives',
  async (name) => {
    const [row] = await renderRows(buildOneStepStudy([1_000], { stepNames: [name] }));
    expect(row.Step).toBe(name);
  },
);

test.each(['=1+1', '+1', '-1', '@A1', '=1+1\n2'])('the note %j is marked as text', async (note) => {
  const [row] = await renderRows(
    editRevision(buildOneStepStudy([1_000]), { entries: { 0: { note } } }),
  );
  expect(row.Note).toBe(`'${note}`);
});

test('a long study keeps one row per time', async () => {
  const rows = await renderRows(buildOneStepStudy(new Array(450).fill(1_000)));
  expect(rows.map((row) => Number(row.Cycle))).toEqual(
    Array.from({ length: 450 }, (_, index) => index + 1),
  );
});
