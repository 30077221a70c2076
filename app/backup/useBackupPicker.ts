import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { parseBackup } from '@/domain/backup';
import type { FileService } from '@/services/files';
import { type Backup, BACKUP_MAX_BYTES, type BackupError } from '@/types/backup';
import { DOUBLE_TAP_TIMEOUT_MS, useActionLock } from '@/utils/useActionLock';

export type Rejection = BackupError | { errorCode: 'read-failed' };
type Selection = { ok: true; backup: Backup } | ({ ok: false } & Rejection);

interface BackupPicker {
  selection: Selection | null;
  /** True from opening the system picker until the picked file is parsed. */
  isReading: boolean;
  pickBackup: () => Promise<void>;
  clearSelection: () => void;
}

export function useBackupPicker(): BackupPicker {
  const { files } = useServices();
  const [selection, setSelection] = useState<Selection | null>(null);
  const [isReading, setIsReading] = useState(false);
  const runLocked = useActionLock();

  async function pickBackup(): Promise<void> {
    setIsReading(true);
    setSelection(await readSelection(files));
    setIsReading(false);
  }

  /** The pick button replaces Cancel, so the lock outlasts a double tap. */
  async function clearSelection(): Promise<void> {
    setSelection(null);
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_TIMEOUT_MS));
  }

  return {
    selection,
    isReading,
    pickBackup: () => runLocked(pickBackup),
    clearSelection: () => runLocked(clearSelection),
  };
}

/** Returns null when the user cancels the picker. */
async function readSelection(files: FileService): Promise<Selection | null> {
  try {
    const result = await files.pickFile(BACKUP_MAX_BYTES);
    if (result.status === 'cancelled') return null;
    if (result.status === 'too-large') return { ok: false, errorCode: 'too-large' };
    return parseBackup(result.bytes);
  } catch (error) {
    console.error('Failed to read the picked file', error);
    return { ok: false, errorCode: 'read-failed' };
  }
}
