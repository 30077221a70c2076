import { MuktaMalar_400Regular } from '@expo-google-fonts/mukta-malar/400Regular';
import { MuktaMalar_700Bold } from '@expo-google-fonts/mukta-malar/700Bold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { deleteIfPresent } from '@/services/files';
import { withTimeout } from '@/utils/timeout';

const A4_SIZE_POINTS = { width: 595, height: 842 };
const IOS_MARGINS_POINTS = { top: 42, right: 42, bottom: 42, left: 42 };
/** Older WebKit ignores `@page` margins, and newer WebKit would apply them inside the native ones. */
const IOS_PAGE_STYLE = '<style>@page { margin: auto; }</style>';

/** expo-print never settles if its web view does not finish loading. */
const RENDER_TIMEOUT_MS = 120_000;

export const PDF_FONT_MODULES = { regular: MuktaMalar_400Regular, bold: MuktaMalar_700Bold };

export interface PdfService {
  /** Returns an A4 PDF. Android takes its margins from the `@page` rule in `html`. */
  renderPdf(html: string): Promise<Uint8Array>;
  /** Returns the app's TrueType font, for a data URL in an `@font-face` rule. */
  loadFontBase64(weight: keyof typeof PDF_FONT_MODULES): Promise<string>;
}

function buildPrintOptions(html: string): FilePrintOptions {
  if (Platform.OS === 'ios') {
    return { ...A4_SIZE_POINTS, html: html + IOS_PAGE_STYLE, margins: IOS_MARGINS_POINTS };
  }
  // Without textZoom, Android's web view applies the system font scale to the page.
  return { ...A4_SIZE_POINTS, html, textZoom: 100 };
}

export function createPdfService(): PdfService {
  return {
    async renderPdf(html) {
      const options = buildPrintOptions(html);
      const { uri } = await withTimeout(printToFileAsync(options), RENDER_TIMEOUT_MS);
      const file = new File(uri);
      try {
        return await file.bytes();
      } finally {
        deleteIfPresent(file);
      }
    },

    async loadFontBase64(weight) {
      const { localUri } = await Asset.fromModule(PDF_FONT_MODULES[weight]).downloadAsync();
      if (!localUri) throw new Error(`The ${weight} font asset has no localUri`);
      return new File(localUri).base64();
    },
  };
}
