import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import { createFileService, type FileService } from '@/services/files';
import { Directory, disk, listFileUris, resetDisk } from '@/test/doubles/expoFileSystem';
import type { ExportFile } from '@/types/files';

jest.mock('expo-file-system', () => jest.requireActual('@/test/doubles/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn(() => ({ remove: jest.fn() })) },
  Platform: {},
}));

const BYTES = Uint8Array.of(1, 2, 3);
const REPORT: ExportFile = { name: 'report.pdf', kind: 'pdf', bytes: BYTES };

let files: FileService;

beforeEach(() => {
  jest.clearAllMocks();
  resetDisk();
  files = createFileService();
});

describe.each([
  ['Android', 'content://tree/Documents', 'ERR_PICKER_CANCELLED'],
  ['iOS', 'file:///Documents', 'ERR_FILE_PICKING_CANCELLED'],
])('saveFile on %s', (_platform, directoryUri, cancellationCode) => {
  beforeEach(() => {
    Directory.pickDirectoryAsync.mockResolvedValue(new Directory(directoryUri));
  });

  test('writes only to the picked directory', async () => {
    expect(await files.saveFile(REPORT)).toBe('saved');
    expect([...disk.files]).toEqual([[`${directoryUri}/report.pdf`, BYTES]]);
  });

  test('writes nothing when the picker is cancelled', async () => {
    const error = Object.assign(new Error('Cancelled'), { code: cancellationCode });
    Directory.pickDirectoryAsync.mockRejectedValue(error);

    expect(await files.saveFile(REPORT)).toBe('cancelled');
    expect(listFileUris()).toEqual([]);
  });

  test('does not mistake a picker failure for cancellation', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(new Error('No picker'));

    await expect(files.saveFile(REPORT)).rejects.toThrow('No picker');
  });

  test('leaves no partial file on a full disk', async () => {
    disk.isFull = true;

    await expect(files.saveFile(REPORT)).rejects.toThrow('ENOSPC');
    expect(listFileUris()).toEqual([]);
  });
});

test.each([
  ['android', 'content://com.android.externalstorage.documents/document/primary%3ADocuments'],
  ['ios', undefined],
] as const)('the initial directory of the picker on %s is %s', async (platform, expectedUri) => {
  Platform.OS = platform;
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory('file:///Documents'));

  await files.saveFile(REPORT);

  expect(Directory.pickDirectoryAsync).toHaveBeenCalledWith(expectedUri);
});

describe('shareFile', () => {
  test.each([
    ['png', 'image/png', 'public.png'],
    ['pdf', 'application/pdf', 'com.adobe.pdf'],
    ['json', 'application/json', 'public.json'],
  ] as const)('declares the type of a %s file', async (kind, mimeType, UTI) => {
    await files.shareFile({ name: `a.${kind}`, kind, bytes: BYTES });

    expect(shareAsync).toHaveBeenCalledWith(`file:///cache/Share/a.${kind}`, { mimeType, UTI });
  });

  test('keeps the file in the cache, and only there, after the sheet closes', async () => {
    await files.shareFile(REPORT);

    expect([...disk.files]).toEqual([['file:///cache/Share/report.pdf', BYTES]]);
  });

  test('accepts the same name twice', async () => {
    await files.shareFile(REPORT);
    await files.shareFile(REPORT);

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  test("resolves when Android's sheet covers the app, without waiting for a return", async () => {
    jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => undefined));

    const result = files.shareFile(REPORT);
    const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
    onAppStateChange('background');

    await expect(result).resolves.toBeUndefined();
  });

  test('deletes the file when the sheet fails to open', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Sharing failed'));

    await expect(files.shareFile(REPORT)).rejects.toThrow('Sharing failed');
    expect(listFileUris()).toEqual([]);
  });

  test('opens no sheet on a full disk', async () => {
    disk.isFull = true;

    await expect(files.shareFile(REPORT)).rejects.toThrow('ENOSPC');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('pickFile', () => {
  /** Makes the picker return a cached copy with no `size`, as some Android providers do. */
  function mockPickedDocument(mimeType = 'application/json') {
    const asset = {
      uri: 'file:///cache/DocumentPicker/1',
      name: 'backup',
      mimeType,
      lastModified: 0,
    };
    disk.files.set(asset.uri, BYTES);
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  }

  test.each(['application/octet-stream', 'text/plain'])('reads a %s file', async (mimeType) => {
    mockPickedDocument(mimeType);

    expect(await files.pickFile(3)).toEqual({ status: 'picked', bytes: BYTES });
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  test('refuses a file one byte over maxBytes', async () => {
    mockPickedDocument();

    expect(await files.pickFile(2)).toEqual({ status: 'too-large' });
  });

  test.each([
    ['an accepted', 3],
    ['a refused', 2],
  ])('deletes the cached copy of %s file', async (_description, maxBytes) => {
    mockPickedDocument();

    await files.pickFile(maxBytes);

    expect(listFileUris()).toEqual([]);
  });

  test('reports cancellation', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile(3)).toEqual({ status: 'cancelled' });
  });
});

test("a launch deletes the previous launch's temporary files and nothing else", async () => {
  await files.shareFile(REPORT);
  disk.files.set('file:///cache/Print/1.pdf', BYTES);
  disk.files.set('file:///cache/DocumentPicker/1.json', BYTES);
  disk.files.set('file:///cache/font.ttf', BYTES);

  createFileService();

  expect(listFileUris()).toEqual(['file:///cache/font.ttf']);
});
