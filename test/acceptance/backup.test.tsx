import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { createFileService } from '@/services/files';
import {
  buildRows,
  createSampleDatabase,
  dumpDatabase,
  encodeText,
  readTables,
  SCHEMA_1_BYTES,
} from '@/test/backup';
import { openBackupScreen, openRestoreScreen, RESTORED_MESSAGE } from '@/test/backupScreens';
import { silenceErrorLog } from '@/test/console';
import { createTestDatabase } from '@/test/database';
import { Directory, disk, listFileUris, resetDisk } from '@/test/doubles/expoFileSystem';
import { closeApp, openMenuEntry, press, renderApp } from '@/test/renderApp';
import { BACKUP_MAX_BYTES } from '@/types/backup';

jest.mock('expo-file-system', () => jest.requireActual('@/test/doubles/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const DOCUMENTS_URI = 'content://tree/Documents';
const FILE_NAME = 'kalvikkan-backup-2027-07-15-100000.json';

beforeEach(() => {
  resetDisk();
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory(DOCUMENTS_URI));
});

/** Launches the app with the real file service, on doubles of the Expo modules. */
function renderWithFileService(db) {
  return renderApp({ db, services: { files: createFileService() } });
}

async function pickDocument(bytes: Uint8Array, mimeType: string) {
  const asset = { uri: 'file:///cache/DocumentPicker/1', name: 'document', mimeType };
  disk.files.set(asset.uri, bytes);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  await openRestoreScreen();
  await press('கோப்பைத் தேர்ந்தெடு');
}

test('acceptance 11: a saved backup returns everything after the app data is deleted', async () => {
  const { db: originalDb } = await renderWithFileService(await createSampleDatabase());
  await openBackupScreen();
  await press('சேமி');
  await closeApp();
  const { db } = await renderWithFileService(await createTestDatabase());

  await pickDocument(disk.files.get(`${DOCUMENTS_URI}/${FILE_NAME}`), 'application/json');
  await press('மீட்டெடு');

  expect(await readTables(db)).toEqual(await readTables(originalDb));
  await openMenuEntry('தொகுப்புகள்');
  expect(screen.getByText('ஜூலை 15 பேச்சு')).toBeOnTheScreen();
});

test('acceptance 11: a text file with invalid content shows an error and changes nothing', async () => {
  const { db } = await renderWithFileService(await createSampleDatabase());
  const rowsBefore = await dumpDatabase(db);

  await pickDocument(encodeText('வணக்கம்'), 'text/plain');

  expect(screen.getByText('இந்தக் கோப்பைப் படிக்க முடியவில்லை')).toBeOnTheScreen();
  expect(await dumpDatabase(db)).toEqual(rowsBefore);
});

test.each(['application/octet-stream', 'text/plain'])(
  'a backup reported as %s is restored',
  async (mimeType) => {
    await renderWithFileService(await createTestDatabase());

    await pickDocument(SCHEMA_1_BYTES, mimeType);
    await press('மீட்டெடு');

    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
    expect(screen.getByText(RESTORED_MESSAGE)).toBeOnTheScreen();
  },
);

test('a dismissed share sheet reports no saved backup and writes only to the cache', async () => {
  await renderWithFileService(await createSampleDatabase());
  await openBackupScreen();

  await press('பகிர்');

  expect(shareAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('கோப்பு சேமிக்கப்பட்டது')).toBeNull();
  expect(listFileUris()).toEqual([`file:///cache/Share/${FILE_NAME}`]);
});

test('the Backup screen counts what the file will hold', async () => {
  await renderApp({ db: await createSampleDatabase() });

  await openBackupScreen();

  expect(screen.getByLabelText('பயிற்சி அட்டைகள்: 12')).toBeOnTheScreen();
});

test('on a fresh install the Backup screen says that only settings would be saved', async () => {
  await renderApp();

  await openBackupScreen();

  expect(screen.getByText(/அமைப்புகள் மட்டுமே இருக்கும்/)).toBeOnTheScreen();
});

test.each([
  ['an invalid row', { reviewedAt: 'yesterday' }, /‘அட்டைப் பயிற்சிகள்’ பகுதியில் பிழை/],
  ['more than 50 MB', { cardId: 'x'.repeat(BACKUP_MAX_BYTES) }, /50.எம்\.பி\. வரம்பைத் தாண்டுகிறது/],
])(
  'data with %s gives an error instead of a file that restore would reject',
  async (_name, changes, message) => {
    silenceErrorLog();
    const { db } = await renderWithFileService(await createTestDatabase());
    await db.insertRows('cardReviews', buildRows('cardReviews', 1, changes));
    await openBackupScreen();

    await press('சேமி');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listFileUris()).toEqual([]);
  },
);
