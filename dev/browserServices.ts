import noop from 'lodash/noop';
import { EXPO_SERVICES } from '@/services/expo/services';
import type { Services } from '@/services/services';
import { createBrowserRecorderInput } from './recorderInput';

/** Replaces the services that a browser lacks. */
export function createBrowserServices(): Services {
  return {
    ...EXPO_SERVICES,
    recorderInput: createBrowserRecorderInput(),
    haptics: { playFeedback: noop },
    device: { ...EXPO_SERVICES.device, openAppSettings: async () => {} },
  };
}
