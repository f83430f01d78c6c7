import type { Sharing } from '@/services/sharing';

/** Downloads the file, so that it can be inspected. */
export const browserSharing: Sharing = {
  isAvailable: async () => true,
  async shareFile({ uri, fileName }) {
    const link = document.createElement('a');
    link.href = uri;
    // browserPrinting writes HTML in place of a PDF.
    link.download = fileName.replace(/\.pdf$/, '.html');
    link.click();
  },
};
