import { getSettings, upsertSettings } from '@/database/repositories/settings';
import type { CommandContext } from '@/types/database';
import type { Settings } from '@/types/settings';

export function updateSettings(
  { database }: CommandContext,
  changes: Partial<Settings>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await upsertSettings(transaction, { ...(await getSettings(transaction)), ...changes });
  });
}
