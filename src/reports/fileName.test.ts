import { createBaseName } from './fileName';

const CREATED_AT = '2027-01-04T12:00:00.000Z';

test.each([
  ['Press bearing', 'Press bearing'],
  ['=1+1', '1 1'],
  ['<b>A&B</b>', 'b A B b'],
  ['O\'Neil "x"; y', 'O Neil x y'],
  ['A/B:C*?', 'A B C'],
  ['Prüfung 検査', 'Prüfung 検査'],
  ['Pru\u0308fung GM-40', 'Prüfung GM-40'],
  ['../../notes', 'notes'],
])('the name %s becomes %s', (name, expectedName) => {
  expect(createBaseName(name, 'Revision 2', CREATED_AT)).toBe(
    `${expectedName} - Revision 2 - 2027-01-04`,
  );
});

test('a name without letters or digits is left out', () => {
  expect(createBaseName('???', 'Line report', CREATED_AT)).toBe('Line report - 2027-01-04');
});

test('a name of four-byte letters stays within 255 bytes', () => {
  const baseName = createBaseName('𠮷'.repeat(100), 'Linienbericht', CREATED_AT);
  expect(Buffer.byteLength(`${baseName}.xlsx`)).toBeLessThanOrEqual(255);
});
