import type { Device } from './device';
import type { DocumentPicker } from './documentPicker';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import type { Printing } from './printing';
import type { RecorderInputService } from './recorderInput';
import type { Sharing } from './sharing';
import type { VideoPicker } from './videoPicker';

/** Every device capability that the app uses. An entry point passes them to `App`. */
export type Services = {
  storage: KeyValueStorage;
  recorderInput: RecorderInputService;
  haptics: Haptics;
  device: Device;
  files: Files;
  sharing: Sharing;
  printing: Printing;
  videoPicker: VideoPicker;
  documentPicker: DocumentPicker;
};
