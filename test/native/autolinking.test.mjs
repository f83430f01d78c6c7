import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { test } from 'node:test';
import { readModuleFile } from './moduleSources.mjs';

function resolveModule(platform) {
  const command = `npx expo-modules-autolinking resolve --platform ${platform} --json`;
  const { modules } = JSON.parse(execSync(command, { encoding: 'utf8' }));
  return modules.find(({ packageName }) => packageName === 'recorder-input');
}

test('Android links the module and the package with its key handler', () => {
  const [project] = resolveModule('android').projects;
  assert.deepEqual(
    project.modules.map(({ classifier }) => classifier),
    ['app.centitakt.recorderinput.RecorderInputModule'],
  );
  assert.deepEqual(project.packages, ['app.centitakt.recorderinput.RecorderInputPackage']);
});

test('iOS links the pod, the module and the app delegate subscriber', () => {
  const { pods, modules, appDelegateSubscribers } = resolveModule('apple');
  assert.deepEqual(
    pods.map(({ podName }) => podName),
    ['RecorderInput'],
  );
  const classNames = [...modules.map((module) => module.class), ...appDelegateSubscribers];
  assert.deepEqual(classNames, ['RecorderInputModule', 'RecorderInputAppDelegateSubscriber']);
  for (const className of classNames) {
    assert.match(readModuleFile(`${className}.swift`), new RegExp(`public class ${className}:`));
  }
});
