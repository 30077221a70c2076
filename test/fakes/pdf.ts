import type { PdfService } from '@/services/pdf';

interface FakePdf extends PdfService {
  /** The argument of each `renderPdf` call. */
  renderedHtml: string[];
}

export function createFakePdf(): FakePdf {
  const renderedHtml: string[] = [];
  return {
    renderedHtml,
    async renderPdf(html) {
      renderedHtml.push(html);
      return new TextEncoder().encode('%PDF-1.4');
    },
    loadFontBase64: async (weight) => btoa(weight),
  };
}
