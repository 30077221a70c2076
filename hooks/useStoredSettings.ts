import { useQueryClient } from '@tanstack/react-query';

import { updateSettings } from '@/database/commands/updateSettings';
import { getSettings } from '@/database/repositories/settings';
import { useCommand } from '@/hooks/useCommand';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { Settings } from '@/types/settings';

const QUERY_KEY = ['settings'];

/** Loads the value of `SettingsContext`. Screens read it with `useSettings`. */
export function useStoredSettings(): Settings | undefined {
  return useDatabaseQuery({ queryKey: QUERY_KEY, tables: ['settings'], read: getSettings });
}

/** Returns a function that applies changes at once. A failed write reverts them. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const queryClient = useQueryClient();
  const { mutate } = useCommand(updateSettings, { tables: ['settings'] });
  return (changes) => {
    queryClient.setQueryData<Settings>(QUERY_KEY, (stored) => stored && { ...stored, ...changes });
    mutate(changes);
  };
}
