import { selectNumber, upsertRows } from '@/database/statements';
import type { Transaction } from '@/types/database';
import type { ReadingProgress } from '@/types/reading';

/** Returns every row, most recently updated first. */
export function listReadingProgress(transaction: Transaction): Promise<ReadingProgress[]> {
  return transaction.getAllAsync('SELECT * FROM readingProgress ORDER BY updatedAt DESC', []);
}

export function findReadingProgress(
  transaction: Transaction,
  articleId: string,
): Promise<ReadingProgress | null> {
  return transaction.getFirstAsync('SELECT * FROM readingProgress WHERE articleId = ?', [
    articleId,
  ]);
}

export function countCompletedArticles(
  transaction: Transaction,
  articleIds: readonly string[],
): Promise<number> {
  return selectNumber(
    transaction,
    `SELECT COUNT(*) FROM readingProgress
     WHERE completedAt IS NOT NULL AND articleId IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(articleIds)],
  );
}

export function upsertReadingProgress(
  transaction: Transaction,
  progress: ReadingProgress,
): Promise<void> {
  return upsertRows(transaction, 'readingProgress', [progress]);
}
