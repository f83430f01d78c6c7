import * as fc from 'fast-check';
import chunk from 'lodash/chunk';
import { createJsonParser } from './jsonParser';

function parseInPieces(text, pieceLength) {
  const parser = createJsonParser();
  chunk(text.split(''), pieceLength).forEach((piece) => parser.pushText(piece.join('')));
  return parser.finish();
}

test('any object parses as with JSON.parse, however its text is split', () => {
  const memberArbitrary = fc.oneof(fc.jsonValue(), fc.array(fc.jsonValue()));
  const objectArbitrary = fc.dictionary(fc.string(), memberArbitrary);
  fc.assert(
    fc.property(
      objectArbitrary,
      fc.nat(2),
      fc.integer({ min: 1, max: 200 }),
      (value, indent, pieceLength) => {
        const text = JSON.stringify(value, null, indent);
        expect(parseInPieces(text, pieceLength)).toEqual(JSON.parse(text));
      },
    ),
    { seed: 20_270_111, numRuns: 500 },
  );
});

test.each([1, 2, 3, 4, 5])('escapes survive pieces of %i characters', (pieceLength) => {
  const value = { rows: ['\\', '"', '\\"]', '\\\\', '"",', ''] };
  expect(parseInPieces(JSON.stringify(value), pieceLength)).toEqual(value);
});

test.each(['', '[]', '7', '{"a":[1,2', '{"a":[1}}', '{"a":[1 2]}', '{"a":[1]}x', '{"a":["]}'])(
  'the text %j throws',
  (text) => {
    expect(() => parseInPieces(text, 3)).toThrow();
  },
);
