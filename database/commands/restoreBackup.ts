import { reconcileRows } from '@/database/commands/reconcileStoredData';
import { replaceBackupTables } from '@/database/repositories/backupTables';
import { getSettings } from '@/database/repositories/settings';
import type { Backup } from '@/types/backup';
import type { CommandContext } from '@/types/database';
import type { Settings } from '@/types/settings';

interface RestoreRequest {
  backup: Backup;
  onProgress: (percent: number) => void;
}

/** Replaces all personal data with `backup`. Any failure leaves every table unchanged. */
export function restoreBackup(
  context: CommandContext,
  { backup, onProgress }: RestoreRequest,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const [backupSettings] = backup.tables.settings;
    const storedSettings = await getSettings(transaction);
    const settings: Settings = {
      ...backupSettings,
      // Consent is given on this phone, never by a file.
      analyticsOptIn: backupSettings.analyticsOptIn && storedSettings.analyticsOptIn,
      // No content has version 0, so `reconcileRows` re-anchors every annotation.
      contentVersion: 0,
    };
    await replaceBackupTables(transaction, { ...backup.tables, settings: [settings] }, onProgress);
    await reconcileRows(transaction, context);
  });
}
