import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { expoVideoPicker } from './videoPicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
});

test('a denied permission blocks the picker on Android only', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  const expectedStatus = Platform.select({ android: 'denied', ios: 'cancelled' });
  expect(await expoVideoPicker.pickVideo()).toEqual({ status: expectedStatus });
});

test('a picked video keeps its extension', async () => {
  const asset = { uri: 'file:///cache/a.b/IMG.MOV', duration: 1500, width: 9, height: 16 };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await expoVideoPicker.pickVideo()).toEqual({
    status: 'picked',
    video: { uri: asset.uri, extension: 'mov', durationMs: 1500, width: 9, height: 16 },
  });
});

test('a file without video metadata is unplayable', async () => {
  launchImageLibraryAsync.mockRejectedValue({ code: 'ERR_FAILED_TO_EXTRACT_VIDEO_METADATA' });
  expect(await expoVideoPicker.pickVideo()).toEqual({ status: 'unplayable' });
});

test('a file that Android cannot parse is unplayable', async () => {
  const message = 'java.lang.RuntimeException: setDataSource failed: status = 0x80000000';
  launchImageLibraryAsync.mockRejectedValue(new Error(message));
  expect(await expoVideoPicker.pickVideo()).toEqual({ status: 'unplayable' });
});

test('any other failure is passed on', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('No activity'));
  await expect(expoVideoPicker.pickVideo()).rejects.toThrow('No activity');
});
