import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useDatabase } from '@/context/DatabaseContext';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { createCommandContext } from '@/database/commandContext';
import { restoreBackup } from '@/database/commands/restoreBackup';
import type { Backup } from '@/types/backup';

interface Restore {
  status: 'idle' | 'restoring' | 'restored' | 'failed';
  percent: number;
  startRestore: () => Promise<void>;
}

/** Runs a restore with progress. Unlike `useCommand`, it leaves a failure for its screen to show. */
export function useRestore(backup: Backup): Restore {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { speech, getNow, getRandom } = useServices();
  const { dismissToast } = useToast();
  const [status, setStatus] = useState<Restore['status']>('idle');
  const [percent, setPercent] = useState(0);

  async function startRestore(): Promise<void> {
    // A pending undo would insert its rows into the restored data.
    dismissToast();
    speech.stop();
    setPercent(0);
    setStatus('restoring');
    try {
      const context = createCommandContext(database, getNow(), getRandom);
      await restoreBackup(context, { backup, onProgress: setPercent });
    } catch (error) {
      console.error('Command restoreBackup failed', error);
      setStatus('failed');
      return;
    }
    await queryClient.invalidateQueries({ predicate: (query) => query.meta?.tables !== undefined });
    setStatus('restored');
  }

  return { status, percent, startRestore };
}
