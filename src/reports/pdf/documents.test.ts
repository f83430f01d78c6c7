import range from 'lodash/range';
import { LIMITS } from '@/domain/limits';
import { addRevision } from '@/domain/revisions/revisionEdits';
import { buildStudy, TEST_CONTEXT } from '@test/builders';
import { buildBufferedLine } from '@test/lineBuilders';
import {
  buildLineOfStudies,
  editRevision,
  renderLineFile,
  renderStudyFile,
} from '@test/reportBuilders';
import { buildExampleLine, buildSimulatedExample } from '@test/reportExample';

const CYCLES_MS = [[10_000], [10_000], [11_000], [10_000], [30_000]];

function getText(bytes) {
  return bytes
    .toString()
    .replace(/<style>.*<\/style>/s, '')
    .replace(/(<[^>]*>|\s)+/g, ' ');
}

async function renderText(study, settings) {
  return getText(await renderStudyFile(study, 'pdf', { settings }));
}

function buildOneStepStudy(fields) {
  return buildStudy({ stepNames: ['A'], cyclesMs: CYCLES_MS, ...fields });
}

test('the result names the real cycle time, the method and the removed outliers', async () => {
  const text = await renderText(buildOneStepStudy({ method: 'iqr' }));
  expect(text).toMatch(
    /Real cycle time 10\.25 s .*Method: IQR-cleaned\..* 1 outlier was removed\./,
  );
});

test("figures follow the app's language and the study's unit", async () => {
  const text = await renderText(buildOneStepStudy({ unit: 'TMU', cyclesMs: [[6_000]] }), {
    language: 'de',
  });
  expect(text).toContain('Reale Zykluszeit 166,7 TMU');
});

test('outliers and corrections are marked in the times', async () => {
  const study = editRevision(buildOneStepStudy(), {
    entries: { 2: { measuredDurationMs: 12_340 } },
  });
  expect(await renderText(study)).toContain('10.00 10.00 *11.00 10.00 !30.00');
});

test('a correction is listed with the time that was measured', async () => {
  const entries = { 2: { measuredDurationMs: 12_340, note: 'Late press' } };
  expect(await renderText(editRevision(buildOneStepStudy(), { entries }))).toContain(
    '3 A Late press 12.34 11.00',
  );
});

test('the standard time is left out until it is set', async () => {
  expect(await renderText(buildOneStepStudy())).not.toContain('Standard time');
});

test('34.2 s at 105 % with an allowance of 12 % gives a time per unit of 40.22 s', async () => {
  const edits = { allowancePercent: 12, steps: { 0: { ratingPercent: 105 } } };
  const text = await renderText(editRevision(buildOneStepStudy({ cyclesMs: [[34_200]] }), edits));
  expect(text).toContain('Time per unit 40.22 s');
});

test('the standard time table ends with its result', async () => {
  const edits = { allowancePercent: 10, partsPerCycle: 2 };
  const text = await renderText(editRevision(buildOneStepStudy({ cyclesMs: [[40_000]] }), edits));
  expect(text).toContain('4.00 + Recovery 0 % 0.00 Time per unit (sum ÷ 2 parts) 22.00');
});

test('the cycle chart marks the outliers that the statistics count for the cycles', async () => {
  // No step has an outlier, but the last cycle is slow in both.
  const cyclesMs = [
    [10_000, 14_000],
    [11_000, 13_000],
    [13_000, 11_000],
    [14_000, 10_000],
    [15_000, 15_000],
  ];
  const html = await renderStudyFile(buildStudy({ stepNames: ['A', 'B'], cyclesMs }), 'pdf');
  expect(html.toString().match(/<circle[^>]* r="4"/g)).toHaveLength(1);
});

test('a wide table continues in blocks that hold every time once', async () => {
  const timesMs = range(20).map((index) => 101_000 + index * 1_000);
  const text = await renderText(
    buildStudy({ stepNames: timesMs.map(() => 'Task'), cyclesMs: [timesMs] }),
  );
  const printedTimes = text.slice(text.indexOf('Steps 1 to 7')).match(/\b1\d\d\.00/g);
  expect(printedTimes).toEqual(timesMs.map((timeMs) => `${timeMs / 1_000}.00`));
});

test('a later revision is compared with the previous one', async () => {
  const [, study] = buildExampleLine().studies;
  expect(await renderText(study)).toMatch(
    /Comparison with revision 1 .* Refill screws \(new\) – 0\.82 \+0\.82/,
  );
});

test('an empty study says that it has no times', async () => {
  expect(await renderText(buildStudy())).toContain('This revision has no times yet.');
});

test('the key figures of a line read as on its screen', async () => {
  expect(getText(await renderLineFile({ line: buildBufferedLine() }, 'pdf'))).toContain(
    'Line cycle time 40.00 s Output per hour 90 Line balance 77.1 % Lead time 15.3 min',
  );
});

test('a line report shows the revision that the line reads', async () => {
  const studies = [addRevision(buildOneStepStudy(), undefined, TEST_CONTEXT)];
  const text = getText(await renderLineFile({ line: buildLineOfStudies(studies), studies }, 'pdf'));
  expect(text).toMatch(/Revision 1 · .* no newer one has a complete cycle/);
});

test.each([
  [0, false],
  [1, true],
])(
  'with %i elements removed since the run, the note on a changed line is %s',
  async (removedCount, isNoted) => {
    const example = await buildSimulatedExample();
    const line = { ...example.line, elements: example.line.elements.slice(removedCount) };
    const text = getText(await renderLineFile({ ...example, line }, 'pdf'));
    expect(text.includes('The line has changed since this run.')).toBe(isNoted);
  },
);

test("none of the user's text becomes markup", async () => {
  const name = '<mark>A&B';
  const study = editRevision(
    buildOneStepStudy({ name, stepNames: [name], part: name, note: name }),
    {
      note: name,
      entries: { 0: { note: name } },
      addedEntries: [{ kind: 'special', stepIndex: 0, durationMs: 1_000, note: name }],
    },
  );
  const line = buildLineOfStudies([study], { name });
  const html = (await renderLineFile({ line, studies: [study] }, 'pdf')).toString();
  expect(html).toContain('&lt;mark&gt;A&amp;B');
  expect(html).not.toContain('<mark>');
});

test('a failure starts at the time that the Simulation screen shows', async () => {
  const example = await buildSimulatedExample();
  const run = { ...example.run, failures: [{ ...example.run.failures[0], startH: 1.875 }] };
  expect(getText(await renderLineFile({ ...example, run }, 'pdf'))).toContain('1:53 h 30 min');
});

describe('past the limit of pages', () => {
  /** Each interruption's note fills more than half a page. */
  function buildStudyOfPages(pageCount) {
    const note = 'W'.repeat(LIMITS.noteLength);
    const addedEntries = range(pageCount).map(() => ({ kind: 'special', durationMs: 1_000, note }));
    return editRevision(buildOneStepStudy(), { addedEntries });
  }

  test('a study report is refused', async () => {
    await expect(
      renderStudyFile(buildStudyOfPages(LIMITS.pagesPerReport + 1), 'pdf'),
    ).rejects.toMatchObject({ limitName: 'pagesPerReport' });
  });

  test('a line report is refused although each study is within it', async () => {
    const studies = range(2).map(() => buildStudyOfPages(LIMITS.pagesPerReport / 2 + 1));
    await expect(
      renderLineFile({ line: buildLineOfStudies(studies), studies }, 'pdf'),
    ).rejects.toMatchObject({ limitName: 'pagesPerReport' });
  });
});
