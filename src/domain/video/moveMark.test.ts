import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import {
  addMarks,
  buildVideoRevision,
  describeTimes,
  editEntry,
  interruptAt,
} from '@test/videoBuilders';
import { getAllItems } from '../pagedList';
import { getFramePositionMs } from './frames';
import { listMarkedEntries, listMarks, MarkOrderError } from './marks';
import { moveMark } from './moveMark';

test('both neighbouring times change', () => {
  const revision = moveMark(buildVideoRevision({ marks: [0, 1000, 3000, 4000] }), 1000, 1040);
  expect(describeTimes(revision)).toEqual(['1 A 1040', '1 B 1960', '1 C 1000']);
});

test('the running step starts at the moved last mark', () => {
  const revision = moveMark(buildVideoRevision({ marks: [0, 1000] }), 1000, 960);
  expect(describeTimes(addMarks(revision, 3000))).toEqual(['1 A 960', '1 B 2040']);
});

test('an interruption trades time with the step around it', () => {
  const revision = buildVideoRevision({ marks: [0, interruptAt(1000), 2000, 5000] });
  expect(describeTimes(moveMark(revision, 2000, 2040))).toEqual(['1 special 1040', '1 A 3960']);
});

test('a step that begins with an interruption keeps its time when their shared mark moves', () => {
  const revision = buildVideoRevision({ marks: [0, 1000, interruptAt(1000), 2000, 5000] });
  expect(describeTimes(moveMark(revision, 1000, 1040))).toEqual([
    '1 A 1040',
    '1 special 960',
    '1 B 3000',
  ]);
});

test.each([
  ['previous', 1000],
  ['next', 4000],
])('a move onto the %s mark is refused', (_, toMs) => {
  const revision = buildVideoRevision({ marks: [1000, 3000, 4000] });
  expect(() => moveMark(revision, 3000, toMs)).toThrow(MarkOrderError);
});

test('a corrected time keeps its correction and its note', () => {
  const marked = buildVideoRevision({ marks: [0, 1000] });
  const revision = moveMark(editEntry(marked, 0, { durationMs: 900, note: 'Late' }), 1000, 1040);
  expect(getAllItems(revision.timeEntries)).toMatchObject([
    { durationMs: 900, measuredDurationMs: 1040, note: 'Late' },
  ]);
});

describe('at 29.97 fps', () => {
  const getPositionMs = (frameIndex) =>
    getFramePositionMs(frameIndex, { frameRate: 29.97, durationMs: 36_000_000 });
  const stepsArbitrary = fc.array(
    fc.record({
      frameCount: fc.integer({ min: 3, max: 900 }),
      isInterrupted: fc.boolean(),
    }),
    { minLength: 1, maxLength: 40 },
  );

  function listCommands(steps) {
    let frameIndex = 3;
    const commands = [getPositionMs(frameIndex)];
    for (const { frameCount, isInterrupted } of steps) {
      const advancePositionMs = () => getPositionMs((frameIndex += frameCount));
      if (isInterrupted) commands.push(interruptAt(advancePositionMs()), advancePositionMs());
      commands.push(advancePositionMs());
    }
    return commands;
  }

  test('marked times add up to the marked span exactly', () => {
    fc.assert(
      fc.property(stepsArbitrary, (steps) => {
        const marks = listCommands(steps);
        const entries = listMarkedEntries(buildVideoRevision({ marks }));
        expect(sumBy(entries, 'durationMs')).toBe(marks.at(-1) - marks[0]);
      }),
    );
  });

  test('moving a mark gives the times of marking it there', () => {
    fc.assert(
      fc.property(stepsArbitrary, fc.nat(), fc.constantFrom(-67, 33), (steps, seed, deltaMs) => {
        const marks = listCommands(steps);
        const revision = buildVideoRevision({ marks });
        const markIndex = seed % marks.length;
        const fromMs = listMarks(revision)[markIndex];
        const toMs = fromMs + deltaMs;
        const movedMarks = marks.with(markIndex, marks[markIndex].type ? interruptAt(toMs) : toMs);
        expect(describeTimes(moveMark(revision, fromMs, toMs))).toEqual(
          describeTimes(buildVideoRevision({ marks: movedMarks })),
        );
      }),
    );
  });
});
