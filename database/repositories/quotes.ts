import { ARTICLE_IDS } from '@/content/articles';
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

export function findSavedQuote(
  transaction: Transaction,
  quoteId: string,
): Promise<SavedQuote | null> {
  return transaction.getFirstAsync('SELECT * FROM quotes WHERE id = ?', [quoteId]);
}

/** Returns the saved quotes, newest first, except those whose article is not in the content. */
export function listSavedQuotes(transaction: Transaction): Promise<SavedQuote[]> {
  return transaction.getAllAsync(
    `SELECT * FROM quotes
     WHERE articleId IS NULL OR articleId IN (SELECT value FROM json_each(?))
     ORDER BY createdAt DESC, rowid DESC`,
    [JSON.stringify(ARTICLE_IDS)],
  );
}

export async function deleteQuoteRow(transaction: Transaction, quoteId: string): Promise<void> {
  await transaction.runAsync('DELETE FROM quotes WHERE id = ?', [quoteId]);
}
