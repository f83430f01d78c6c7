import noop from 'lodash/noop';
import { EXPO_SERVICES } from '@/services/expo/services';
import type { Services } from '@/services/services';
import { browserDocumentPicker } from './browserDocumentPicker';
import { browserFiles } from './browserFiles';
import { browserPrinting } from './browserPrinting';
import { browserSharing } from './browserSharing';
import { browserVideoPicker } from './browserVideoPicker';
import { createBrowserRecorderInput } from './recorderInput';

/** Replaces the services that a browser lacks. */
export function createBrowserServices(): Services {
  return {
    ...EXPO_SERVICES,
    recorderInput: createBrowserRecorderInput(),
    haptics: { playFeedback: noop },
    files: browserFiles,
    sharing: browserSharing,
    printing: browserPrinting,
    documentPicker: browserDocumentPicker,
    videoPicker: browserVideoPicker,
    device: { ...EXPO_SERVICES.device, openAppSettings: async () => {} },
  };
}
