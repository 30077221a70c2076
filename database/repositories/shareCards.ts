import type { Transaction } from '@/types/database';
import type { CardStyle } from '@/types/quotes';

export function findLatestCardStyle(
  transaction: Transaction,
  quoteId: string,
): Promise<CardStyle | null> {
  return transaction.getFirstAsync(
    `SELECT background, fontSize, align FROM shareCards
     WHERE quoteId = ? ORDER BY createdAt DESC, rowid DESC LIMIT 1`,
    [quoteId],
  );
}

export async function deleteShareCards(transaction: Transaction, quoteId: string): Promise<void> {
  await transaction.runAsync('DELETE FROM shareCards WHERE quoteId = ?', [quoteId]);
}
