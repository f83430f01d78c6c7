const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Each layer may import only from itself and from the layers after it. */
const LAYERS = [
  ['navigation', 'screens'],
  ['components'],
  ['hooks', 'theme'],
  ['store'],
  ['backup', 'reports'],
  ['storage'],
  ['services', 'locales'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((directories, layerIndex) => ({
  target: directories.map((directory) => `src/${directory}`),
  from: LAYERS.slice(0, layerIndex + 1)
    .flat()
    .map((directory) => `src/${directory}`),
}));

const screenZones = readdirSync('src/screens').map((directory) => ({
  target: `src/screens/${directory}`,
  from: 'src/screens',
  except: [directory],
  message: 'Move what two screens share to src/components.',
}));

const toolingZone = { target: 'src', from: ['bench', 'dev', 'e2e', 'test'] };

const adapterZone = {
  target: ['src/!(services)/**', 'src/App.tsx'],
  from: 'src/services/expo/**',
  message: 'Use getServices(); the entry chooses the adapters.',
};

const restrictedImportPaths = [
  {
    name: 'react-native',
    importNames: ['Alert', 'Modal'],
    message: 'They take volume keys from the Android activity; use Sheet.',
  },
  { name: 'react-native', importNames: ['Text'], message: 'Use AppText.' },
  { name: 'lodash', message: 'Import single functions, such as lodash/sumBy.' },
];

const nativePackagePattern = {
  regex: '^@?(expo|react-native|react-navigation)\\b',
  allowTypeImports: true,
  message: 'This layer runs without React Native; add a service for the capability.',
};

const reactPackagePattern = {
  regex: '^(react|zustand)($|/)',
  message: 'Only src/store and the layers above it use React.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: [...TEST_FILES, 'src/services/expo/**'],
    rules: { 'no-restricted-imports': ['error', { paths: restrictedImportPaths, patterns }] },
  };
}

const hermesRestrictions = [
  {
    selector: 'MemberExpression[property.name=/^(toSorted|toLocaleString|formatToParts)$/]',
    message: 'Missing, slow or faulty on Hermes.',
  },
  {
    selector: 'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
    message: 'Hermes has no groupBy; use lodash/groupBy.',
  },
  {
    selector: 'CallExpression[callee.object.name="Math"] > SpreadElement',
    message: 'Spreading a long array overflows the Hermes stack; use lodash/max or lodash/min.',
  },
];

const tokenRestrictions = [
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
    message: 'Take colours from the theme.',
  },
  {
    selector: 'Property[key.name="fontSize"] > Literal',
    message: 'Take font sizes from the theme.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'output', 'android', 'ios']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...screenZones, toolingZone, adapterZone] },
      ],
      'no-restricted-globals': ['error', 'Worker', 'crypto', '__DEV__', 'window', 'document'],
      'no-restricted-imports': ['error', { paths: restrictedImportPaths }],
      'no-restricted-syntax': ['error', ...hermesRestrictions],
    },
  },
  restrictImports(['src/store/**/*.ts'], [nativePackagePattern]),
  restrictImports(
    ['src/{backup,reports,storage,services,locales,domain}/**/*.ts'],
    [nativePackagePattern, reactPackagePattern],
  ),
  {
    files: ['src/{screens,components,navigation}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...hermesRestrictions, ...tokenRestrictions] },
  },
]);
