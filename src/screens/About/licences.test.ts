import { dependencies } from '../../../package.json';
import { collectLicences } from '../../../scripts/collectLicences';
import licences from './licences.json';

test('licences.json is current; `npm run licences` rewrites it', () => {
  expect(licences).toEqual(collectLicences());
});

test('every direct dependency is listed', () => {
  const names = licences.packages.map(({ name }) => name);
  expect(names).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});

test('every package has a licence name or a licence text', () => {
  const { packages, texts } = licences;
  expect(packages.filter(({ licence, textIndex }) => !licence && !texts[textIndex])).toEqual([]);
});

test.each(['archivo', 'ibm-plex-mono', 'oswald'])(
  'the font %s has its Open Font License',
  (font) => {
    const { textIndex } = licences.packages.find(
      ({ name }) => name === `@expo-google-fonts/${font}`,
    );
    expect(licences.texts[textIndex]).toContain('SIL OPEN FONT LICENSE');
  },
);
