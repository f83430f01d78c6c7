/** The user cancels the picker until a test sets `result` or calls `selectVideo`. */
export function createFakeVideoPicker(files) {
  const picker = {
    result: { status: 'cancelled' },
    /** Makes the next pick return a 60 s landscape video. The other options override its fields. */
    selectVideo({ bytes = new Uint8Array([1, 2, 3]), ...fields } = {}) {
      const uri = files.addPickedFile('picked.mp4', bytes);
      const video = { uri, extension: 'mp4', durationMs: 60_000, width: 1920, height: 1080 };
      picker.result = { status: 'picked', video: { ...video, ...fields } };
    },

    pickVideo: async () => picker.result,
  };
  return picker;
}
