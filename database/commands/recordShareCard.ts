import { awardBadges } from '@/database/badges';
import { insertRows } from '@/database/statements';
import type { CommandContext } from '@/types/database';
import type { ShareCard } from '@/types/quotes';

export type ExportedCard = Omit<ShareCard, 'id' | 'createdAt'>;

export function recordShareCard(
  { database, now, createId }: CommandContext,
  exportedCard: ExportedCard,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const shareCard: ShareCard = { id: createId(), ...exportedCard, createdAt: now.toISOString() };
    await insertRows(transaction, 'shareCards', [shareCard]);
    await awardBadges(transaction, now);
  });
}
