import type { Transaction } from '@/types/database';
import type { Passage, SavedQuote } from '@/types/quotes';

export function findQuoteByPassage(
  transaction: Transaction,
  { articleId, textTa }: Passage,
): Promise<SavedQuote | null> {
  return transaction.getFirstAsync('SELECT * FROM quotes WHERE articleId = ? AND textTa = ?', [
    articleId,
    textTa,
  ]);
}
