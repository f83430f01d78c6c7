/** One grey pixel. */
export const CAPTURED_IMAGE_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGN4BwAA8ADv8GkuoQAAAABJRU5ErkJggg==';

/** Writes the HTML in place of the PDF, so that a test can read what would be printed. */
export function createFakePrinting(files) {
  return {
    loadFonts: async () => ({ title: '', text: '', textBold: '', figure: '' }),
    captureView: async () => CAPTURED_IMAGE_URI,
    async printToPdf(html, path) {
      const writer = await files.openWriter(path);
      await writer.appendBytes(Buffer.from(html));
      await writer.close();
    },
  };
}
