import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import { z } from 'zod';

import type { ExportFile, FileKind, PickResult, SaveResult } from '@/types/files';

const FILE_TYPES: Record<FileKind, { mimeType: string; UTI: string }> = {
  png: { mimeType: 'image/png', UTI: 'public.png' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

/** Android 11 and later refuse the storage root and Download, so the picker starts in Documents. */
const ANDROID_DOCUMENTS_URI =
  'content://com.android.externalstorage.documents/document/primary%3ADocuments';

const SHARE_DIRECTORY_NAME = 'Share';

/** expo-print and expo-document-picker leave a file in theirs after a failure or a process kill. */
const TEMPORARY_DIRECTORY_NAMES = [SHARE_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

/** The directory picker reports cancellation as a rejection, with Android's or iOS's code. */
const cancellationErrorSchema = z.object({
  code: z.enum(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']),
});

export interface FileService {
  /** Writes `file` to a directory that the user picks. A failure leaves no partial file. */
  saveFile(file: ExportFile): Promise<SaveResult>;
  /** Resolves once the share sheet is known to have opened. No platform reports its outcome. */
  shareFile(file: ExportFile): Promise<void>;
  /** Reads a file of any type that the user picks, unless it exceeds `maxBytes`. */
  pickFile(maxBytes: number): Promise<PickResult>;
}

/** Logs a failure instead of throwing, so that clean-up never changes an operation's result. */
export function deleteIfPresent(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    console.error(`Cannot delete ${entry.uri}`, error);
  }
}

async function pickDirectory(): Promise<Directory | null> {
  const initialUri = Platform.OS === 'android' ? ANDROID_DOCUMENTS_URI : undefined;
  try {
    return await Directory.pickDirectoryAsync(initialUri);
  } catch (error) {
    if (cancellationErrorSchema.safeParse(error).success) return null;
    throw error;
  }
}

async function saveFile({ name, kind, bytes }: ExportFile): Promise<SaveResult> {
  const directory = await pickDirectory();
  if (!directory) return 'cancelled';

  const file = directory.createFile(name, FILE_TYPES[kind].mimeType);
  try {
    file.write(bytes);
  } catch (error) {
    deleteIfPresent(file);
    throw error;
  }
  return 'saved';
}

/**
 * `shareAsync` settles only when the user returns, and Android may kill the app before that.
 * There the sheet moves the app to the background, which is the earlier signal.
 */
function openShareSheet(uri: string, kind: FileKind): Promise<void> {
  return new Promise((resolve, reject) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') resolve();
    });
    shareAsync(uri, FILE_TYPES[kind])
      .then(resolve, reject)
      .finally(() => subscription.remove());
  });
}

async function shareFile({ name, kind, bytes }: ExportFile): Promise<void> {
  const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, name);
  try {
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await openShareSheet(file.uri, kind);
  } catch (error) {
    deleteIfPresent(file);
    throw error;
  }
}

async function pickFile(maxBytes: number): Promise<PickResult> {
  // Providers report JSON under several MIME types, so any filter can make it unselectable.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const cachedCopy = new File(asset.uri);
  try {
    if (cachedCopy.size > maxBytes) return { status: 'too-large' };
    return { status: 'picked', bytes: await cachedCopy.bytes() };
  } finally {
    deleteIfPresent(cachedCopy);
  }
}

/**
 * Call once, at launch: it deletes the previous launch's temporary files. A shared file is kept
 * until then because the receiving app may read it after the sheet has closed.
 */
export function createFileService(): FileService {
  TEMPORARY_DIRECTORY_NAMES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));
  return { saveFile, shareFile, pickFile };
}
