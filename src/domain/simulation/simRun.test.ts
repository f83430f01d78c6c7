import { buildStudy } from '@test/builders';
import { buildBufferedLine, buildLine, buildStation, resolveWithStudies } from '@test/lineBuilders';
import { buildSimRun } from '@test/simulationBuilders';
import { simRunSchema } from './schema';
import { hasLineChanged } from './simRun';

test('a run passes its schema unchanged after a JSON round trip', async () => {
  const run = await buildSimRun(buildBufferedLine());
  expect(simRunSchema.parse(JSON.parse(JSON.stringify(run)))).toEqual(run);
});

test('the schema refuses results that refer to no element of the snapshot', async () => {
  const run = await buildSimRun(buildBufferedLine());
  const lineSnapshot = { ...run.lineSnapshot, elements: run.lineSnapshot.elements.slice(0, 1) };
  expect(simRunSchema.safeParse({ ...run, lineSnapshot }).success).toBe(false);
});

test('a new demand does not count as a change of the line', async () => {
  const line = buildBufferedLine();
  const run = await buildSimRun(line);
  expect(hasLineChanged(run, resolveWithStudies({ ...line, demandPerShift: 500 }))).toBe(false);
});

test('a new time in a linked study counts as a change of the line', async () => {
  const study = buildStudy({ stepNames: ['A'], cyclesMs: [[30_000]] });
  const remeasuredStudy = {
    ...buildStudy({ stepNames: ['A'], cyclesMs: [[31_000]] }),
    id: study.id,
  };
  const line = buildLine({ elements: [buildStation({ studyId: study.id })] });
  const run = await buildSimRun(line, { studies: [study] });
  expect(hasLineChanged(run, resolveWithStudies(line, [remeasuredStudy]))).toBe(true);
});
