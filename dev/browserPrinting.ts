import { captureView, loadPrintFonts } from '@/services/expo/printAssets';
import type { Printing } from '@/services/printing';
import { browserFiles } from './browserFiles';

async function fetchBase64(uri: string): Promise<string> {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** A web page cannot write a PDF, so this stores the HTML. Printing that file gives the pages. */
export const browserPrinting: Printing = {
  loadFonts: () => loadPrintFonts(fetchBase64),
  captureView,
  async printToPdf(html, path) {
    const writer = await browserFiles.openWriter(path);
    await writer.appendBytes(new TextEncoder().encode(html));
    await writer.close();
  },
};
