import { listCollectionItems } from '@/database/repositories/collectionItems';
import { deleteRows } from '@/database/rowChanges';
import { insertRows } from '@/database/statements';
import { getNextPosition } from '@/domain/collectionItems';
import type { CollectionItem, CollectionItemReference } from '@/types/collections';
import type { CommandContext } from '@/types/database';

export interface Membership extends CollectionItemReference {
  collectionId: string;
  isMember: boolean;
}

/** Appends an article or a highlight to a collection, or removes it. Repeating it has no effect. */
export function setCollectionMembership(
  { database, createId }: CommandContext,
  { collectionId, kind, refId, isMember }: Membership,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const items = await listCollectionItems(transaction, [collectionId]);
    const existing = items.filter((item) => item.kind === kind && item.refId === refId);
    if (!isMember) {
      await deleteRows(transaction, 'collectionItems', existing);
    } else if (existing.length === 0) {
      await insertRows<CollectionItem>(transaction, 'collectionItems', [
        { id: createId(), collectionId, kind, refId, position: getNextPosition(items) },
      ]);
    }
  });
}
