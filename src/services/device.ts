import type { Language } from '@/domain/settings';

export type Device = {
  createUuid: () => string;
  getAppVersion: () => string;
  getLanguage: () => Language;
  isInForeground: () => boolean;
  addForegroundListener: (listener: () => void) => { remove: () => void };
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
  openAppSettings: () => Promise<void>;
};
