import { isAvailableAsync, shareAsync } from 'expo-sharing';
import type { Sharing } from '../sharing';

export const expoSharing: Sharing = {
  isAvailable: isAvailableAsync,
  shareFile: ({ uri, fileName, mimeType, uniformTypeIdentifier }) =>
    shareAsync(uri, { dialogTitle: fileName, mimeType, UTI: uniformTypeIdentifier }),
};
