import { deleteRows, diffRows } from '@/database/rowChanges';
import { upsertRows } from '@/database/statements';
import type { CollectionItem } from '@/types/collections';
import type { Transaction } from '@/types/database';

/** Returns the items of `collectionIds` by position, including those of missing articles. */
export function listCollectionItems(
  transaction: Transaction,
  collectionIds: readonly string[],
): Promise<CollectionItem[]> {
  return transaction.getAllAsync(
    `SELECT * FROM collectionItems WHERE collectionId IN (SELECT value FROM json_each(?))
     ORDER BY position, id`,
    [JSON.stringify(collectionIds)],
  );
}

export function listHighlightItems(
  transaction: Transaction,
  highlightIds: readonly string[],
): Promise<CollectionItem[]> {
  return transaction.getAllAsync(
    `SELECT * FROM collectionItems
     WHERE kind = 'highlight' AND refId IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(highlightIds)],
  );
}

/** Writes the difference between the stored items `before` and the items `after`. */
export async function saveItemChanges(
  transaction: Transaction,
  before: readonly CollectionItem[],
  after: readonly CollectionItem[],
): Promise<void> {
  const { changed, removed } = diffRows(before, after);
  await deleteRows(transaction, 'collectionItems', removed);
  await upsertRows(transaction, 'collectionItems', changed);
}
