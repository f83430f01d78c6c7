import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { DocumentPicker } from '../documentPicker';

/** The name is fixed, so a killed app leaves at most one copy behind. */
const CACHE_FILE_NAME = 'picked-document';

/**
 * iOS has already made a temporary copy, which is only renamed. Android returns the user's own file,
 * which must be copied: its provider may not support seeking, and expo-file-system does not retain
 * the ParcelFileDescriptor of an open handle, so the garbage collector can close it during a read.
 */
const IS_TEMPORARY_COPY = Platform.OS === 'ios';

async function importToCache(uri: string): Promise<string> {
  const source = new File(uri);
  const target = new File(Paths.cache, CACHE_FILE_NAME);
  try {
    if (IS_TEMPORARY_COPY) await source.move(target, { overwrite: true });
    else await source.copy(target, { overwrite: true });
  } catch (error) {
    if (target.exists) target.delete();
    throw error;
  }
  return target.uri;
}

export const expoDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // The picker's own copy runs on the main thread, and on iOS would be the second one. Every type
    // is offered, because mail and cloud apps label zip files inconsistently.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    if (!assets) return null;
    const [{ uri, size }] = assets;
    return {
      copySizeBytes: IS_TEMPORARY_COPY ? 0 : (size ?? 0),
      importToCache: () => importToCache(uri),
    };
  },
};
