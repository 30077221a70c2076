import { deleteRows } from '@/database/rowChanges';
import type { CollectionItem } from '@/types/collections';
import type { CommandContext } from '@/types/database';

export function removeCollectionItem(
  { database }: CommandContext,
  item: CollectionItem,
): Promise<void> {
  return database.runTransaction((transaction) =>
    deleteRows(transaction, 'collectionItems', [item]),
  );
}
