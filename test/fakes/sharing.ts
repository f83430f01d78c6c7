/** Records each shared file with its bytes. Set `isEnabled` to false for no share sheet. */
export function createFakeSharing(files) {
  const sharing = {
    isEnabled: true,
    sharedFiles: [],
    isAvailable: async () => sharing.isEnabled,
    async shareFile(file) {
      sharing.sharedFiles.push({ ...file, bytes: files.getBytes(file.uri) });
    },
  };
  return sharing;
}
