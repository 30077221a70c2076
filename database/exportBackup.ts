import { SUBJECT } from '@/content/subject';
import { readBackupTables } from '@/database/repositories/backupTables';
import { serializeBackup, type SerializeBackupResult } from '@/domain/backup';
import type { Database } from '@/types/database';

/** Returns a backup file of one consistent snapshot of the database. */
export async function exportBackup(database: Database, now: Date): Promise<SerializeBackupResult> {
  return serializeBackup({
    exportedAt: now.toISOString(),
    contentVersion: SUBJECT.contentVersion,
    tables: await database.runQuery(readBackupTables),
  });
}
