import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import type { DocumentPicker } from '../documentPicker';

/** The name is fixed, so a killed app leaves at most one copy behind. */
const CACHE_FILE_NAME = 'picked-document';

/**
 * iOS has already made a temporary copy, which is only renamed. Android returns a content URI that
 * must be copied: its provider may not support seeking, and expo-file-system does not retain the
 * ParcelFileDescriptor of an open handle, so the garbage collector can close it during a read.
 */
async function importToCache(uri: string): Promise<string> {
  const source = new File(uri);
  const target = new File(Paths.cache, CACHE_FILE_NAME);
  try {
    if (uri.startsWith('content:')) await source.copy(target, { overwrite: true });
    else await source.move(target, { overwrite: true });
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
    return assets && { importToCache: () => importToCache(assets[0].uri) };
  },
};
