import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { before, describe, test } from 'node:test';

const OUTPUT_DIRECTORY = 'output/bundle';

/** The bundled files according to the source map, as absolute paths from the project root. */
function listBundledFiles(platform) {
  const directory = `${OUTPUT_DIRECTORY}/_expo/static/js/${platform}`;
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  return JSON.parse(readFileSync(`${directory}/${sourceMapName}`, 'utf8')).sources;
}

before(() => {
  const options = `--platform android --platform ios --no-bytecode --source-maps --output-dir ${OUTPUT_DIRECTORY}`;
  execSync(`npx expo export ${options}`, { env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' } });
});

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} bundle`, () => {
    test('contains the app and the native module', () => {
      const bundledFiles = listBundledFiles(platform);
      assert.ok(bundledFiles.includes('/src/App.tsx'));
      assert.ok(bundledFiles.includes('/modules/recorder-input/index.ts'));
    });

    test('contains no development or test code', () => {
      const pattern = /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\./;
      assert.deepEqual(
        listBundledFiles(platform).filter((filePath) => pattern.test(filePath)),
        [],
      );
    });
  });
}
