import { Asset } from 'expo-asset';

import { PDF_FONT_MODULES, type PdfService } from '@/services/pdf';

/** A page cannot print to a file, so `renderPdf` returns the HTML itself. */
export function createBrowserPdf(): PdfService {
  return {
    renderPdf: async (html) => new TextEncoder().encode(html),
    async loadFontBase64(weight) {
      const response = await fetch(Asset.fromModule(PDF_FONT_MODULES[weight]).uri);
      const bytes = new Uint8Array(await response.arrayBuffer());
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    },
  };
}
