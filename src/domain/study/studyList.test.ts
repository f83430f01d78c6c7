import { buildDatabase, buildStudy } from '@test/builders';
import { findStudies } from './studyList';

function findNames(studies, query) {
  return findStudies(buildDatabase({ studies }).studies, query).map(({ name }) => name);
}

test('the most recently revised study comes first', () => {
  const revisedStudy = buildStudy({ name: 'B' });
  revisedStudy.revisions[0].createdAt = '2027-02-01T08:00:00.000Z';
  expect(findNames([buildStudy({ name: 'A' }), revisedStudy], '')).toEqual(['B', 'A']);
});

test('every word must match, in the name or in a detail', () => {
  const studies = [buildStudy({ name: 'Press seal', workplace: 'Hall 4' }), buildStudy()];
  expect(findNames(studies, ' hall  press ')).toEqual(['Press seal']);
});

test('a query is text and not a pattern', () => {
  expect(findNames([buildStudy({ name: 'A (old)' }), buildStudy()], '(')).toEqual(['A (old)']);
});
