import type { FileService } from '@/services/files';
import type { ExportFile, PickResult, SaveResult } from '@/types/files';

interface FakeFiles extends FileService {
  savedFiles: ExportFile[];
  sharedFiles: ExportFile[];
  /** What the user does in the location picker. */
  saveResult: SaveResult;
  /** What the user does in the file picker. */
  pickResult: PickResult;
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    savedFiles: [],
    sharedFiles: [],
    saveResult: 'saved',
    pickResult: { status: 'cancelled' },
    async saveFile(file) {
      if (files.saveResult === 'saved') files.savedFiles.push(file);
      return files.saveResult;
    },
    async shareFile(file) {
      files.sharedFiles.push(file);
    },
    pickFile: async () => files.pickResult,
  };
  return files;
}
