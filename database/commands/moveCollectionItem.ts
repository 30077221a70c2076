import { ARTICLE_IDS } from '@/content/articles';
import {
  listCollectionItems,
  listVisibleItems,
  saveItemChanges,
} from '@/database/repositories/collectionItems';
import { moveItem } from '@/domain/collectionItems';
import type { ItemMove } from '@/types/collections';
import type { CommandContext } from '@/types/database';

export function moveCollectionItem(
  { database }: CommandContext,
  { item, direction }: ItemMove,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const items = await listCollectionItems(transaction, [item.collectionId]);
    const visibleItems = await listVisibleItems(transaction, item.collectionId, ARTICLE_IDS);
    const visibleIds = visibleItems.map(({ id }) => id);
    await saveItemChanges(transaction, items, moveItem(items, visibleIds, item.id, direction));
  });
}
