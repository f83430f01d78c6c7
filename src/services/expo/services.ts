import type { Services } from '../services';
import { expoDevice } from './device';
import { expoDocumentPicker } from './documentPicker';
import { expoFiles } from './files';
import { expoHaptics } from './haptics';
import { expoKeyValueStorage } from './keyValueStorage';
import { expoPrinting } from './printing';
import { expoSharing } from './sharing';
import { expoVideoPicker } from './videoPicker';

/** Every service but the app's own native module, which Expo Go does not contain. */
export const EXPO_SERVICES: Omit<Services, 'recorderInput'> = {
  storage: expoKeyValueStorage,
  haptics: expoHaptics,
  device: expoDevice,
  files: expoFiles,
  sharing: expoSharing,
  printing: expoPrinting,
  documentPicker: expoDocumentPicker,
  videoPicker: expoVideoPicker,
};
