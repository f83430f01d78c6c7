import { createFieldSchemas } from './fieldSchemas';

const english = createFieldSchemas('en');
const german = createFieldSchemas('de');

function getMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

test('a name loses its surrounding spaces', () => {
  expect(english.name().parse('  Press ')).toBe('Press');
});

test('a duration is parsed in its unit', () => {
  expect(german.duration('HM').parse('10,5')).toBe(6_300);
});

test('a range includes its bounds', () => {
  const schema = english.number({ min: 0.5, max: 10 });
  expect([schema.parse('.5'), schema.parse('10')]).toEqual([0.5, 10]);
});

test('an optional field accepts blank text', () => {
  expect(english.optional(english.integer({ min: 1 })).parse(' ')).toBeUndefined();
});

test.each([
  ['Enter a name.', english.name(), ' '],
  ['Use at most 200 characters.', english.name(), 'x'.repeat(201)],
  ['Enter a value.', english.number(), ''],
  ['The value cannot be negative.', english.number(), '-1'],
  ['Enter a number, such as 12.5.', english.number(), 'abc'],
  ['Enter a whole number.', english.integer(), '1.5'],
  ['Enter a value above 0.', english.duration('s', { isPositive: true }), '0.0001'],
  ['Enter at most 720.', english.number({ max: 720 }), '721'],
  ['Enter at least 0.10\u00A0s.', english.duration('s', { min: 100 }), '0.05'],
  ['Enter at least 1.', english.optional(english.integer({ min: 1 })), '0'],
  ['Geben Sie einen Wert von 0,5 bis 10 ein.', german.number({ min: 0.5, max: 10 }), '11'],
])('refuses with "%s"', (expectedMessage, schema, text) => {
  expect(getMessage(schema, text)).toBe(expectedMessage);
});

test('an ambiguous number gets a message that names the cause', () => {
  expect(getMessage(german.number(), '1.500')).toMatch(/mehrdeutig/);
});

test('an invalid clock time gets a message that shows the format', () => {
  expect(getMessage(english.duration('s'), '2:61')).toMatch(/m:ss/);
});
