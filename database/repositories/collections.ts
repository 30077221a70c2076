import { VISIBLE_ITEMS_SQL } from '@/database/repositories/collectionItems';
import type { CollectionSummary } from '@/types/collectionEntries';
import type { Collection } from '@/types/collections';
import type { Transaction } from '@/types/database';

export function listCollections(transaction: Transaction): Promise<Collection[]> {
  return transaction.getAllAsync('SELECT * FROM collections', []);
}

export function findCollection(
  transaction: Transaction,
  collectionId: string | null,
): Promise<Collection | null> {
  return transaction.getFirstAsync('SELECT * FROM collections WHERE id = ?', [collectionId]);
}

/** Returns every collection, newest first, counting only the items of `articleIds`. */
export function summarizeCollections(
  transaction: Transaction,
  articleIds: readonly string[],
): Promise<CollectionSummary[]> {
  // Beside MIN(), SQLite takes the bare articleId column from the row that holds the minimum.
  return transaction.getAllAsync(
    `SELECT collections.*, IFNULL(itemCount, 0) AS itemCount, firstArticleId
     FROM collections LEFT JOIN (
       SELECT collectionId, COUNT(*) AS itemCount, MIN(position), articleId AS firstArticleId
       FROM (${VISIBLE_ITEMS_SQL}) GROUP BY collectionId
     ) ON collectionId = collections.id
     ORDER BY createdAt DESC, name`,
    [JSON.stringify(articleIds)],
  );
}
