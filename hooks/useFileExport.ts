import { useEffect, useRef, useState } from 'react';

import { FILE_STRINGS } from '@/constants/strings/files';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import type { ExportAction, ExportFile, FileExport, FileKind } from '@/types/files';
import { formatDate } from '@/utils/date';
import { useActionLock } from '@/utils/useActionLock';

interface FileExportOptions {
  kind: FileKind;
  /** The file name before its timestamp. It must not contain text that the user typed. */
  baseName: string;
  createBytes: () => Promise<Uint8Array>;
  /** Runs after a completed Save, or once the share sheet has opened. */
  onExported?: (fileName: string) => void;
  /** Returns the message for an expected failure, or undefined for the general one. */
  getErrorMessage?: (error: unknown) => string | undefined;
}

/** Returns Save and Share for one generated file. Both are ignored while either is running. */
export function useFileExport({
  kind,
  baseName,
  createBytes,
  onExported,
  getErrorMessage,
}: FileExportOptions): FileExport {
  const { files, getNow } = useServices();
  const { showToast } = useToast();
  const [busyAction, setBusyAction] = useState<ExportAction | null>(null);
  const runLocked = useActionLock();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function deliverFile(action: ExportAction, file: ExportFile): Promise<void> {
    if (action === 'share') {
      await files.shareFile(file);
    } else {
      if ((await files.saveFile(file)) === 'cancelled') return;
      showToast({ message: FILE_STRINGS.saved });
    }
    onExported?.(file.name);
  }

  async function exportFile(action: ExportAction): Promise<void> {
    setBusyAction(action);
    try {
      const timestamp = formatDate(getNow().toISOString(), 'yyyy-MM-dd-HHmmss');
      const file = { name: `${baseName}-${timestamp}.${kind}`, kind, bytes: await createBytes() };
      // Leaving the screen cancels the export, so that no picker opens over another screen.
      if (isMountedRef.current) await deliverFile(action, file);
    } catch (error) {
      console.error(`Cannot ${action} ${baseName}.${kind}`, error);
      const message = getErrorMessage?.(error) ?? FILE_STRINGS.failed[action];
      showToast({ message, isError: true });
    } finally {
      setBusyAction(null);
    }
  }

  return {
    save: () => runLocked(() => exportFile('save')),
    share: () => runLocked(() => exportFile('share')),
    busyAction,
  };
}
