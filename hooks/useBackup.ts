import { BACKUP_STRINGS, TABLE_LABELS } from '@/constants/strings/backup';
import { useDatabase } from '@/context/DatabaseContext';
import { useServices } from '@/context/ServicesContext';
import { exportBackup } from '@/database/exportBackup';
import { countStoredRows } from '@/database/repositories/backupTables';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFileExport } from '@/hooks/useFileExport';
import { BACKUP_TABLE_NAMES, type BackupError, type RowCounts } from '@/types/backup';
import type { FileExport } from '@/types/files';

class ExportRefusedError extends Error {
  constructor(readonly reason: BackupError) {
    super(`Restore would reject the exported backup: ${JSON.stringify(reason)}`);
  }
}

export function useStoredRowCounts(): RowCounts | undefined {
  return useDatabaseQuery({
    queryKey: ['storedRowCounts'],
    tables: BACKUP_TABLE_NAMES,
    read: countStoredRows,
  });
}

export function useBackupExport(): FileExport {
  const database = useDatabase();
  const { getNow } = useServices();

  async function createBytes(): Promise<Uint8Array> {
    const result = await exportBackup(database, getNow());
    if (!result.ok) throw new ExportRefusedError(result);
    return result.bytes;
  }

  return useFileExport({
    kind: 'json',
    baseName: 'kalvikkan-backup',
    createBytes,
    getErrorMessage,
  });
}

function getErrorMessage(error: unknown): string | undefined {
  if (!(error instanceof ExportRefusedError)) return undefined;
  const { reason } = error;
  if (reason.errorCode === 'too-large') return BACKUP_STRINGS.tooLarge;
  if (reason.errorCode === 'invalid-data' && reason.table) {
    return BACKUP_STRINGS.formatInvalidTable(TABLE_LABELS[reason.table]);
  }
  return undefined;
}
