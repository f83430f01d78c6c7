/** The user cancels the picker until a test calls `selectDocument`. */
export function createFakeDocumentPicker(files) {
  let document = null;
  return {
    selectDocument(bytes) {
      document = {
        copySizeBytes: bytes.length,
        importToCache: async () => files.addPickedFile('document', bytes),
      };
    },

    pickDocument: async () => document,
  };
}
