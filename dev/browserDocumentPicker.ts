import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from '@/services/documentPicker';

/** A browser's file chooser returns a blob URL, which `browserFiles` reads in place. */
export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({ base64: false });
    return assets && { copySizeBytes: 0, importToCache: async () => assets[0].uri };
  },
};
