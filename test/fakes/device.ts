import { createTestId } from '../builders';

export function createFakeDevice() {
  const foregroundListeners = new Set();
  const device = {
    language: 'en',
    isForeground: true,
    keepAwakeCount: 0,
    appSettingsOpenCount: 0,

    createUuid: createTestId,
    getAppVersion: () => '1.2.3',
    getLanguage: () => device.language,
    isInForeground: () => device.isForeground,
    addForegroundListener(listener) {
      foregroundListeners.add(listener);
      return { remove: () => foregroundListeners.delete(listener) };
    },
    keepScreenAwake() {
      device.keepAwakeCount += 1;
      return () => {
        device.keepAwakeCount -= 1;
      };
    },
    async openAppSettings() {
      device.appSettingsOpenCount += 1;
    },

    enterForeground() {
      device.isForeground = true;
      foregroundListeners.forEach((listener) => listener());
    },
  };
  return device;
}
