import { deleteRows, diffRows } from '@/database/rowChanges';
import { upsertRows } from '@/database/statements';
import type { CollectionItem, CollectionItemReference } from '@/types/collections';
import type { Transaction } from '@/types/database';

/** Selects each item with its `articleId`. The parameter is a JSON array of the articles to keep. */
export const VISIBLE_ITEMS_SQL = `
  SELECT * FROM (
    SELECT item.*, IIF(item.kind = 'article', item.refId, highlight.articleId) AS articleId
    FROM collectionItems AS item LEFT JOIN highlights AS highlight ON highlight.id = item.refId
  ) WHERE articleId IN (SELECT value FROM json_each(?))`;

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

/** Returns the items of one collection whose article is in `articleIds`, by position. */
export function listVisibleItems(
  transaction: Transaction,
  collectionId: string,
  articleIds: readonly string[],
): Promise<(CollectionItem & { articleId: string })[]> {
  return transaction.getAllAsync(
    `SELECT * FROM (${VISIBLE_ITEMS_SQL}) WHERE collectionId = ? ORDER BY position, id`,
    [JSON.stringify(articleIds), collectionId],
  );
}

/** Returns the ids of the collections that hold the referenced article or highlight. */
export async function listMemberCollectionIds(
  transaction: Transaction,
  { kind, refId }: CollectionItemReference,
): Promise<string[]> {
  const rows = await transaction.getAllAsync<{ collectionId: string }>(
    'SELECT collectionId FROM collectionItems WHERE kind = ? AND refId = ?',
    [kind, refId],
  );
  return rows.map((row) => row.collectionId);
}
