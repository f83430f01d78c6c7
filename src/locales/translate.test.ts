import { de } from './de';
import { en } from './en';
import { TRANSLATORS } from './translate';

function collectPlaceholders(node, key = '') {
  if (typeof node === 'string') return [[key, [...new Set(node.match(/%\{\w+\}/g))].sort()]];
  return Object.entries(node).flatMap(([name, child]) =>
    collectPlaceholders(child, `${key}.${name}`),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(Object.fromEntries(collectPlaceholders(de))).toEqual(
    Object.fromEntries(collectPlaceholders(en)),
  );
});

test.each(['$& and $1', '$$', '%{name}', '{{count}}'])(
  'the name %s is inserted as it is',
  (name) => {
    expect(TRANSLATORS.en('common.moreFor', { name })).toBe(`More for ${name}`);
  },
);

test('a name that looks like another placeholder is inserted as it is', () => {
  const parameters = { min: '%{max}', max: '9' };
  expect(TRANSLATORS.en('common.validation.outOfRange', parameters)).toBe(
    'Enter a value from %{max} to 9.',
  );
});
