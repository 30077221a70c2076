import { useQuery } from '@tanstack/react-query';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { createCommandContext } from '@/database/commandContext';
import { reconcileStoredData } from '@/database/commands/reconcileStoredData';
import { openDatabase, type OpenResult } from '@/database/openDatabase';

interface DatabaseStartup {
  /** Undefined until the first attempt ends. */
  result: OpenResult | undefined;
  isOpening: boolean;
  retry: () => void;
}

/** Opens the database and reconciles its rows. It stays readable if that write fails. */
export function useDatabaseStartup(): DatabaseStartup {
  const { openConnection, getNow, getRandom } = useServices();
  const { showToast } = useToast();

  async function startDatabase(): Promise<OpenResult> {
    const result = await openDatabase(openConnection);
    if (!result.ok) return result;
    try {
      await reconcileStoredData(createCommandContext(result.database, getNow(), getRandom));
    } catch (error) {
      console.error('Command reconcileStoredData failed', error);
      showToast({ message: COMMON_STRINGS.writeFailed, isError: true });
    }
    return result;
  }

  const { data, isFetching, refetch } = useQuery({
    queryKey: ['database'],
    queryFn: startDatabase,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: Infinity,
  });
  return { result: data, isOpening: isFetching, retry: () => refetch({ cancelRefetch: false }) };
}
