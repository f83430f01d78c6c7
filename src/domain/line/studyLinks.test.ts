import { buildDatabase, buildStudy } from '@test/builders';
import { buildLine, buildStation, buildThreeStationLine } from '@test/lineBuilders';
import { lineSchema } from './schema';
import { findLinesUsingStudy, unlinkStudyFromLines } from './studyLinks';

function buildLinkedDatabase(cyclesMs) {
  const study = buildStudy({ cyclesMs });
  const line = buildLine({ elements: [buildStation({ studyId: study.id, parallel: 2 })] });
  const otherLine = buildThreeStationLine();
  const database = buildDatabase({ studies: [study], lines: [line, otherLine] });
  return { study, line, otherLine, database };
}

describe('findLinesUsingStudy', () => {
  it('returns only the lines that link the study', () => {
    const { study, line, database } = buildLinkedDatabase([]);
    expect(findLinesUsingStudy(database.lines, study.id)).toEqual([line]);
  });
});

describe('unlinkStudyFromLines', () => {
  it('keeps the last cycle time and its steps', () => {
    const { study, line, database } = buildLinkedDatabase([[10_000, 6_000, 4_500]]);
    expect(unlinkStudyFromLines(database, study.id).lines[line.id].elements[0]).toMatchObject({
      studyId: undefined,
      knownCycleS: 20.5,
      parallel: 2,
      plannedSteps: [{ name: 'A', durationMs: 10_000 }, { name: 'B' }, { name: 'C' }],
    });
  });

  it.each([
    [
      'with times',
      [
        [1_001, 1_001, 1_001],
        [1_000, 1_000, 1_000],
      ],
    ],
    ['without times', []],
  ])('leaves a valid line for a study %s', (_, cyclesMs) => {
    const { study, line, database } = buildLinkedDatabase(cyclesMs);
    const unlinkedLine = unlinkStudyFromLines(database, study.id).lines[line.id];
    expect(lineSchema.safeParse(unlinkedLine).error).toBeUndefined();
  });

  it('keeps the reference of a line that does not use the study', () => {
    const { study, otherLine, database } = buildLinkedDatabase([]);
    expect(unlinkStudyFromLines(database, study.id).lines[otherLine.id]).toBe(otherLine);
  });
});
