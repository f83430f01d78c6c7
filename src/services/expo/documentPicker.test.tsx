import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { expoDocumentPicker } from './documentPicker';

const mockFileMethods = { copy: jest.fn(), move: jest.fn() };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: function File() {
    return mockFileMethods;
  },
}));

function pickFile(sizeBytes) {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///backup.zip', size: sizeBytes }] });
  return expoDocumentPicker.pickDocument();
}

test("only the temporary copy of iOS is moved, and never the user's own file", async () => {
  await (await pickFile(100)).importToCache();
  const calledNames = ['copy', 'move'].filter((name) => mockFileMethods[name].mock.calls.length);
  expect(calledNames).toEqual(Platform.select({ ios: ['move'], android: ['copy'] }));
});

test('only a copy needs space', async () => {
  expect((await pickFile(100)).copySizeBytes).toBe(Platform.select({ ios: 0, android: 100 }));
});

test('a file of unknown size needs no space', async () => {
  expect((await pickFile(null)).copySizeBytes).toBe(0);
});
