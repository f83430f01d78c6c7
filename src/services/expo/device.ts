import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import noop from 'lodash/noop';
import uniqueId from 'lodash/uniqueId';
import { AppState } from 'react-native';
import { settingsSchema } from '@/domain/settings';
import type { Device } from '../device';

export const expoDevice: Device = {
  createUuid: randomUUID,
  getAppVersion: () => Constants.expoConfig?.version ?? '',
  getLanguage() {
    const supportedLanguages = getLocales().flatMap(
      ({ languageCode }) => settingsSchema.shape.language.safeParse(languageCode).data ?? [],
    );
    return supportedLanguages[0] ?? 'en';
  },
  isInForeground: () => AppState.currentState === 'active',
  addForegroundListener: (listener) =>
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    }),
  keepScreenAwake() {
    const tag = uniqueId('keepAwake');
    // Both calls reject when Android has no current activity, and then no screen to keep on.
    const activation = activateKeepAwakeAsync(tag);
    activation.catch(noop);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(noop);
  },
  openAppSettings: openSettings,
};
