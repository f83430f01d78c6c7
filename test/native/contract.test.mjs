import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import ts from 'typescript';
import { readModuleFile } from './moduleSources.mjs';

const SERVICE_PATH = 'src/services/recorderInput.ts';
const JOURNAL_PATH = 'src/domain/recorder/journal.ts';

const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
const { options } = ts.parseJsonConfigFileContent(config, ts.sys, process.cwd());
const program = ts.createProgram([SERVICE_PATH], { ...options, incremental: false });
const checker = program.getTypeChecker();

const listMembers = (type) => (type.isUnion() ? type.types : [type]);
const listProperties = (type) => listMembers(type).flatMap((member) => member.getProperties());
const sortUnique = (names) => [...new Set(names)].sort();
const getFieldNames = (type) => sortUnique(listProperties(type).map(({ name }) => name));

function getExportedType(filePath, typeName) {
  const exports = checker.getExportsOfModule(
    checker.getSymbolAtLocation(program.getSourceFile(filePath)),
  );
  return checker.getDeclaredTypeOfSymbol(exports.find(({ name }) => name === typeName));
}

function getFieldTypes(type, fieldName) {
  return listProperties(type)
    .filter(({ name }) => name === fieldName)
    .map((field) => checker.getTypeOfSymbol(field));
}

function getFieldValues(type, fieldName) {
  return sortUnique(
    getFieldTypes(type, fieldName)
      .flatMap(listMembers)
      .map(({ value }) => value),
  );
}

function findAll(source, pattern) {
  return sortUnique([...source.matchAll(pattern)].map(([, name]) => name));
}

/** The top-level declaration that begins with `heading`. */
function getDeclaration(source, heading) {
  const startIndex = source.indexOf(heading);
  assert.notEqual(startIndex, -1, `${heading} is missing`);
  return source.slice(startIndex).split(/^[})]/m)[0];
}

const excludeNames = (names, excludedNames) =>
  names.filter((name) => !excludedNames.includes(name));

const service = getExportedType(SERVICE_PATH, 'RecorderInputService');
const displayState = getExportedType(SERVICE_PATH, 'DisplayState');
const status = getExportedType(SERVICE_PATH, 'RecorderInputStatus');
const input = getExportedType(JOURNAL_PATH, 'RecorderInput');
const entryFieldNames = sortUnique(
  ['JournalEntry', 'Timestamp'].flatMap((name) =>
    getFieldNames(getExportedType(JOURNAL_PATH, name)),
  ),
);
const labelNames = getFieldNames(getFieldTypes(displayState, 'labels')[0]);
const getSignature = (name) => getFieldTypes(service, name)[0].getCallSignatures()[0];
const isAsync = (name) => getSignature(name).getReturnType().symbol?.name === 'Promise';

const PLATFORMS = {
  Kotlin: {
    extension: 'kt',
    entrySource: readModuleFile('Records.kt'),
    keyPattern: /"(\w+)" to /g,
    labelSource: readModuleFile('NotificationContent.kt'),
    unusedDisplayFields: [],
    unusedLabels: [],
  },
  Swift: {
    extension: 'swift',
    entrySource: readModuleFile('JournalEntry.swift'),
    keyPattern: /"(\w+)"(?::|\] =) /g,
    labelSource: readModuleFile('CaptureNotification.swift'),
    // An iOS notification has no chronometer and no channel, and appears only after Start.
    unusedDisplayFields: ['elapsedMs', 'accumulatedStepMs'],
    unusedLabels: ['channelName', 'ready', 'start'],
  },
};

for (const [language, platform] of Object.entries(PLATFORMS)) {
  describe(`${language} agrees with TypeScript on`, () => {
    const moduleSource = readModuleFile(`RecorderInputModule.${platform.extension}`);
    const recordSource = readModuleFile(`Records.${platform.extension}`);
    const getRecordFields = (name) =>
      findAll(getDeclaration(recordSource, ` ${name}`), /@Field var (\w+)/g);
    // Every Expo module inherits addListener.
    const functionNames = excludeNames(getFieldNames(service), ['addListener']);

    test('the module name', () => {
      assert.deepEqual(
        findAll(moduleSource, /\bName\("(\w+)"\)/g),
        findAll(readModuleFile('index.ts'), />\('(\w+)'\)/g),
      );
    });

    test('the asynchronous functions', () => {
      assert.deepEqual(
        findAll(moduleSource, /\bAsyncFunction\("(\w+)"/g),
        functionNames.filter(isAsync),
      );
    });

    test('the synchronous functions', () => {
      assert.deepEqual(
        findAll(moduleSource, /\bFunction\("(\w+)"/g),
        functionNames.filter((name) => !isAsync(name)),
      );
    });

    test('the event name', () => {
      const eventName = checker.getTypeOfSymbol(getSignature('addListener').parameters[0]).value;
      assert.deepEqual(findAll(moduleSource, /event = "(\w+)"/gi), [eventName]);
    });

    test('the fields of a display state', () => {
      assert.deepEqual(
        getRecordFields('DisplayStateRecord'),
        excludeNames(getFieldNames(displayState), platform.unusedDisplayFields),
      );
    });

    test('the label names', () => {
      assert.deepEqual(
        findAll(platform.labelSource, /get(?:Value|Label)\("(\w+)"/g),
        excludeNames(labelNames, platform.unusedLabels),
      );
    });

    test('the fields of an input', () => {
      assert.deepEqual(getRecordFields('RecorderInputRecord'), getFieldNames(input));
    });

    test('the fields of a journal entry and its timestamp', () => {
      assert.deepEqual(findAll(platform.entrySource, platform.keyPattern), entryFieldNames);
    });

    test('the fields of the status', () => {
      assert.deepEqual(findAll(moduleSource, platform.keyPattern), getFieldNames(status));
    });

    test('the notification permission values', () => {
      for (const value of getFieldValues(status, 'notificationPermission')) {
        assert.ok(moduleSource.includes(`"${value}"`), value);
      }
    });
  });
}

describe('the Kotlin enums have the values of the TypeScript unions', () => {
  const source = readModuleFile('JournalEntry.kt') + readModuleFile('DisplayState.kt');
  const expectedValuesByEnum = {
    VolumeKey: getFieldValues(input, 'key'),
    KeyPhase: excludeNames(getFieldValues(input, 'phase'), ['volumeChange']),
    RecorderAction: getFieldValues(input, 'action'),
    Phase: getFieldValues(displayState, 'phase'),
  };
  for (const [enumName, expectedValues] of Object.entries(expectedValuesByEnum)) {
    test(enumName, () => {
      assert.deepEqual(
        findAll(getDeclaration(source, `enum class ${enumName}(`), /\("(\w+)"\)/g),
        expectedValues,
      );
    });
  }
});
