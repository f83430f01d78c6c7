import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, XML } = configPlugins;

const SKIPPED_ENTRIES = ['.git', 'node_modules', 'output', 'android', 'ios'];
const FORBIDDEN_PERMISSIONS = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
];

// Prebuild rewrites package.json, so it runs in a copy.
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'centitakt-prebuild-'));
const resolvePath = (relativePath) => path.join(projectDirectory, relativePath);
const readText = (relativePath) => readFileSync(resolvePath(relativePath), 'utf8');

async function readManifest(sourceSet) {
  const manifestPath = resolvePath(`android/app/src/${sourceSet}/AndroidManifest.xml`);
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

/** The merge rule of each declaration. 'remove' also drops the declarations of libraries. */
function getMergeRules(manifest, permissionName) {
  return manifest['uses-permission']
    .filter(({ $ }) => $['android:name'] === `android.permission.${permissionName}`)
    .map(({ $ }) => $['tools:node']);
}

before(() => {
  const entries = readdirSync('.').filter((entry) => !SKIPPED_ENTRIES.includes(entry));
  for (const entry of entries) cpSync(entry, resolvePath(entry), { recursive: true });
  symlinkSync(path.resolve('node_modules'), resolvePath('node_modules'), 'junction');
  execSync('npx expo prebuild --no-install', {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
  });
});

after(() => rmSync(projectDirectory, { recursive: true }));

describe('the Android release manifest', () => {
  for (const permissionName of FORBIDDEN_PERMISSIONS) {
    test(`removes ${permissionName}`, async () => {
      assert.deepEqual(getMergeRules(await readManifest('main'), permissionName), ['remove']);
    });
  }

  test('turns backups off', async () => {
    const [application] = (await readManifest('main')).application;
    assert.equal(application.$['android:allowBackup'], 'false');
  });

  test('excludes files and databases from device transfers', async () => {
    const [application] = (await readManifest('main')).application;
    const resourcePath = application.$['android:dataExtractionRules'].replace('@', '');
    const rules = await XML.readXMLAsync({
      path: resolvePath(`android/app/src/main/res/${resourcePath}.xml`),
    });
    const [{ exclude }] = rules['data-extraction-rules']['device-transfer'];
    assert.deepEqual(
      exclude.map(({ $ }) => $.domain),
      ['root', 'file', 'database', 'sharedpref', 'external'],
    );
  });
});

describe('the Android project', () => {
  test('gives a debug build INTERNET', async () => {
    assert.deepEqual(getMergeRules(await readManifest('debug'), 'INTERNET'), ['replace']);
  });

  test('raises the AsyncStorage limit to 1024 MB', () => {
    assert.match(readText('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=1024$/m);
  });
});

describe('the iOS project', () => {
  test('declares that it collects no data', () => {
    const privacyManifest = readText('ios/Centitakt/PrivacyInfo.xcprivacy');
    assert.match(privacyManifest, /<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });

  test('asks for neither the camera nor the microphone', () => {
    assert.doesNotMatch(
      readText('ios/Centitakt/Info.plist'),
      /NS(Camera|Microphone)UsageDescription/,
    );
  });

  test('has a German text for the photo library permission', () => {
    const strings = readText('ios/Centitakt/Supporting/de.lproj/InfoPlist.strings');
    assert.match(strings, /NSPhotoLibraryUsageDescription"? = "Centitakt kopiert/);
  });

  test('keeps videos and exports out of iCloud backups', () => {
    assert.match(
      readText('ios/Centitakt/Info.plist'),
      /BackupExcludedDirectories<\/key>\s*<array>\s*<string>videos<\/string>\s*<string>exports</,
    );
  });

  test('passes the key capture option under the name that the podspec reads', () => {
    const podspec = readText('modules/recorder-input/ios/RecorderInput.podspec');
    const [, propertyName] = podspec.match(/\['([\w.]+)'\] == 'true'/);
    assert.equal(JSON.parse(readText('ios/Podfile.properties.json'))[propertyName], 'true');
  });
});
