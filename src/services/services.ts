import type { Device } from './device';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import type { RecorderInputService } from './recorderInput';

/** Every device capability that the app uses. An entry point passes them to `App`. */
export type Services = {
  storage: KeyValueStorage;
  recorderInput: RecorderInputService;
  haptics: Haptics;
  device: Device;
};
