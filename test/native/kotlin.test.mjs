import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { listFiles, MODULE_DIRECTORY } from './moduleSources.mjs';

const SOURCE_DIRECTORY = `${MODULE_DIRECTORY}/android/src`;
const CORE_DIRECTORY = `${SOURCE_DIRECTORY}/main/java/app/centitakt/recorderinput/core`;
const TEST_DIRECTORY = 'test/native/kotlin';
const CLASS_DIRECTORY = 'output/kotlin';

function runCommand(command, commandArguments) {
  const { error, status, stdout, stderr } = spawnSync(command, commandArguments, {
    encoding: 'utf8',
  });
  assert.equal(
    error,
    undefined,
    `Cannot run ${command}. See docs/building.md for what to install.`,
  );
  assert.equal(status, 0, stdout + stderr);
  return stdout;
}

test('every Kotlin file parses and follows the code style', () => {
  runCommand(
    'ktlint',
    [SOURCE_DIRECTORY, TEST_DIRECTORY].flatMap((directory) => listFiles(directory, '.kt')),
  );
});

test('the pure Kotlin compiles and passes its tests', (context) => {
  // React Native 0.86 builds with Kotlin 2.1.
  const versionOptions = ['-language-version', '2.1', '-api-version', '2.1'];
  runCommand('kotlinc', [...versionOptions, CORE_DIRECTORY, TEST_DIRECTORY, '-d', CLASS_DIRECTORY]);
  const output = runCommand('kotlin', [
    '-classpath',
    CLASS_DIRECTORY,
    'app.centitakt.recorderinput.core.TestRunnerKt',
    'test/fixtures/stepCursorCases.txt',
  ]);
  output
    .trim()
    .split('\n')
    .forEach((line) => context.diagnostic(line));
});
