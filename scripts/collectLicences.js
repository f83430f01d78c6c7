// Usage: npm run licences. Writes the licences of the runtime dependencies for the About screen.
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { packages: lockEntries } = require('../package-lock.json');

const OUTPUT_PATH = 'src/screens/About/licences.json';

/** Runtime packages list these as dependencies, but only the build runs them. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)|^babel-|^metro(?!-runtime$)|^@types\/|^hermes-(parser|compiler)$/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|metro$|metro-config|plist|prebuild|schema|local-)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin|debugger|dev-middleware)/,
  /^(expo-modules-autolinking|yargs|commander|glob|tinyglobby|react-devtools-core|chalk)$/,
];

/** Node's resolution: the nearest node_modules directory at or above the dependent package. */
function resolveDirectory(parentDirectory, name) {
  const directory = path.posix.join(parentDirectory, 'node_modules', name);
  if (directory in lockEntries) return directory;
  if (parentDirectory === '') throw new Error(`package-lock.json has no entry for ${name}`);
  return resolveDirectory(parentDirectory.replace(/\/?node_modules\/(@[^/]+\/)?[^/]+$/, ''), name);
}

function listRuntimeDirectories() {
  const directories = new Set(['']);
  for (const directory of directories) {
    for (const name of Object.keys(lockEntries[directory].dependencies ?? {})) {
      if (BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) continue;
      directories.add(resolveDirectory(directory, name));
    }
  }
  return [...directories].slice(1);
}

/** Joins hard-wrapped lines, which would break raggedly on a phone. */
function readLicenceText(directory) {
  return readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e|notice|copying)/i.test(fileName))
    .sort()
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n\n')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim();
}

function collectLicences() {
  const directoriesByName = new Map(
    listRuntimeDirectories().map((directory) => [
      directory.split('node_modules/').at(-1),
      directory,
    ]),
  );
  const texts = [];
  const packages = [...directoriesByName.keys()].sort().map((name) => {
    const directory = directoriesByName.get(name);
    const text = readLicenceText(directory);
    if (!texts.includes(text)) texts.push(text);
    return { name, licence: lockEntries[directory].license ?? '', textIndex: texts.indexOf(text) };
  });
  return { packages, texts };
}

if (require.main === module) {
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(collectLicences(), null, 2)}\n`);
}

module.exports = { collectLicences };
