import { findHighlight } from '@/database/repositories/annotations';
import { listCollectionItems, saveItemChanges } from '@/database/repositories/collectionItems';
import { findCollection } from '@/database/repositories/collections';
import { reinsertItem } from '@/domain/collectionItems';
import type { CollectionItem } from '@/types/collections';
import type { CommandContext } from '@/types/database';

/** Reinserts `item` at its position, unless its collection or highlight has since been deleted. */
export function undoCollectionItemRemoval(
  { database }: CommandContext,
  item: CollectionItem,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (!(await findCollection(transaction, item.collectionId))) return;
    if (item.kind === 'highlight' && !(await findHighlight(transaction, item.refId))) return;
    const items = await listCollectionItems(transaction, [item.collectionId]);
    await saveItemChanges(transaction, items, reinsertItem(items, item));
  });
}
