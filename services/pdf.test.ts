import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createPdfService } from '@/services/pdf';
import { disk, listFileUris, resetDisk } from '@/test/doubles/expoFileSystem';

jest.mock('@expo-google-fonts/mukta-malar/400Regular', () => ({ MuktaMalar_400Regular: 400 }));
jest.mock('@expo-google-fonts/mukta-malar/700Bold', () => ({ MuktaMalar_700Bold: 700 }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (moduleId: number) => ({
      downloadAsync: async () => ({ localUri: `file:///cache/${moduleId}.ttf` }),
    }),
  },
}));
jest.mock('expo-file-system', () => jest.requireActual('@/test/doubles/expoFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-sharing', () => ({}));
jest.mock('react-native', () => ({ Platform: {} }));

const PDF_URI = 'file:///cache/Print/1.pdf';
const PDF_BYTES = new TextEncoder().encode('%PDF-1.4');

const pdf = createPdfService();

beforeEach(() => {
  Platform.OS = 'android';
  jest.useFakeTimers();
  resetDisk();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    disk.files.set(PDF_URI, PDF_BYTES);
    return { uri: PDF_URI, numberOfPages: 1 };
  });
});

test('renderPdf returns the printed bytes', async () => {
  expect(await pdf.renderPdf('<p>அறிக்கை</p>')).toEqual(PDF_BYTES);
});

test('on Android renderPdf prints on A4 and ignores the system font scale', async () => {
  await pdf.renderPdf('<p>அறிக்கை</p>');

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: '<p>அறிக்கை</p>', width: 595, height: 842, textZoom: 100 }),
  );
});

test('on iOS renderPdf prints on A4 with native margins instead of @page margins', async () => {
  Platform.OS = 'ios';

  await pdf.renderPdf('<p>அறிக்கை</p>');

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>அறிக்கை</p><style>@page { margin: auto; }</style>',
    width: 595,
    height: 842,
    margins: { top: 42, right: 42, bottom: 42, left: 42 },
  });
});

test('renderPdf leaves no file', async () => {
  await pdf.renderPdf('<p>அறிக்கை</p>');

  expect(listFileUris()).toEqual([]);
});

test('renderPdf rejects if printing never ends', async () => {
  jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => undefined));

  const result = pdf.renderPdf('<p>அறிக்கை</p>');
  jest.advanceTimersByTime(120_000);

  await expect(result).rejects.toThrow('Timed out');
});

test.each([
  ['regular', 'AQ=='],
  ['bold', 'Ag=='],
] as const)('loadFontBase64 reads the %s font', async (weight, expected) => {
  disk.files.set('file:///cache/400.ttf', Uint8Array.of(1));
  disk.files.set('file:///cache/700.ttf', Uint8Array.of(2));

  expect(await pdf.loadFontBase64(weight)).toBe(expected);
});
