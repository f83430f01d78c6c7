import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { A4_SIZE_PT, type Printing } from '../printing';
import { getDocumentFile } from './files';
import { captureView, loadPrintFonts } from './printAssets';

export const expoPrinting: Printing = {
  loadFonts: () => loadPrintFonts((uri) => new File(uri).base64()),
  captureView,
  async printToPdf(html, path) {
    // Without textZoom, Android scales the text by the system font size and rows overflow.
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_PT, textZoom: 100 });
    const destination = getDocumentFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(uri).move(destination, { overwrite: true });
  },
};
