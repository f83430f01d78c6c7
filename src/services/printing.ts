import type { View } from 'react-native';

export const A4_SIZE_PT = { width: 595, height: 842 } as const;

/** TrueType files in Base64: a print web view can load neither app assets nor system paths. */
export type PrintFonts = Record<'title' | 'text' | 'textBold' | 'figure', string>;

export type Printing = {
  loadFonts: () => Promise<PrintFonts>;
  /** Returns a PNG of a mounted view as a `data:` URI. */
  captureView: (view: View) => Promise<string>;
  /** Renders `html` on A4 pages without margins. `path` is as in `Files`. */
  printToPdf: (html: string, path: string) => Promise<void>;
};
