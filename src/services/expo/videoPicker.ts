import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import get from 'lodash/get';
import { Platform } from 'react-native';
import type { VideoPicker, VideoPickResult } from '../videoPicker';

/** What Android and iOS throw for a file without a readable video track. */
const UNPLAYABLE_ERROR_CODES: readonly unknown[] = [
  'ERR_FAILED_TO_EXTRACT_VIDEO_METADATA',
  'ERR_FAILED_TO_READ_VIDEO_SIZE',
];

/** For a file that is no media at all, Android passes on `MediaMetadataRetriever`'s uncoded error. */
function isUnplayableError(error: unknown): boolean {
  return (
    UNPLAYABLE_ERROR_CODES.includes(get(error, 'code')) ||
    String(error).includes('setDataSource failed')
  );
}

/** The iOS picker runs outside the app and needs none. Android 13 and later grant it unasked. */
async function requestPermission(): Promise<boolean> {
  return Platform.OS !== 'android' || (await requestMediaLibraryPermissionsAsync()).granted;
}

async function launchPicker(): Promise<VideoPickResult> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'videos',
    // The default lets iOS convert an HEVC video first, which takes minutes for a long one.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  if (!assets) return { status: 'cancelled' };
  const [{ uri, duration, width, height }] = assets;
  const extension = /\.(\w+)$/.exec(uri)?.[1].toLowerCase() ?? 'mp4';
  return { status: 'picked', video: { uri, extension, durationMs: duration ?? 0, width, height } };
}

export const expoVideoPicker: VideoPicker = {
  async pickVideo() {
    if (!(await requestPermission())) return { status: 'denied' };
    try {
      return await launchPicker();
    } catch (error) {
      if (isUnplayableError(error)) return { status: 'unplayable' };
      throw error;
    }
  },
};
