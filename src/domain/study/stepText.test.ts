import { splitStepText } from './stepText';

test.each([
  ['LF', 'A\nB'],
  ['CRLF', 'A\r\nB\r\n'],
  ['CR', 'A\rB'],
  ['a Unicode line separator', 'A\u2028B'],
  ['blank lines', '\n\nA\n \t \n\nB\n'],
  ['tabs and spaces around names', '\t A \t\n  B\t'],
  ['a byte order mark and invisible spaces', '\uFEFFA\u00A0\n\u200B\nB'],
])('splits text with %s', (_, text) => {
  expect(splitStepText(text)).toEqual(['A', 'B']);
});

test('joins the cells of a spreadsheet row with a space', () => {
  expect(splitStepText('10\t\tPick bearing')).toEqual(['10 Pick bearing']);
});

test('keeps duplicate names', () => {
  expect(splitStepText('Walk\nWalk')).toEqual(['Walk', 'Walk']);
});

test('returns no name for blank text', () => {
  expect(splitStepText(' \r\n')).toEqual([]);
});
