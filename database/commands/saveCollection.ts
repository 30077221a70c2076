import { listCollections } from '@/database/repositories/collections';
import { insertRows, upsertRows } from '@/database/statements';
import { isNameTaken } from '@/domain/collectionNames';
import {
  type Collection,
  type CollectionItem,
  type CollectionItemReference,
  collectionSchema,
} from '@/types/collections';
import type { CommandContext } from '@/types/database';

export interface CollectionDraft {
  name: string;
  /** The collection to rename. Omit it to create one. */
  collectionId?: string;
  /** The item that a new collection starts with. */
  firstItem?: CollectionItemReference;
}

export type SaveCollectionResult = 'saved' | 'invalid-name' | 'duplicate-name';

export async function saveCollection(
  { database, now, createId }: CommandContext,
  { name, collectionId, firstItem }: CollectionDraft,
): Promise<SaveCollectionResult> {
  const parsedName = collectionSchema.shape.name.safeParse(name);
  if (!parsedName.success) return 'invalid-name';

  return database.runTransaction(async (transaction) => {
    const collections = await listCollections(transaction);
    const stored = collections.find(({ id }) => id === collectionId);
    const collection: Collection = {
      ...(stored ?? { id: createId(), createdAt: now.toISOString() }),
      name: parsedName.data,
    };
    if (isNameTaken(collection, collections)) return 'duplicate-name';

    await upsertRows(transaction, 'collections', [collection]);
    if (firstItem && !stored) {
      const { kind, refId } = firstItem;
      await insertRows<CollectionItem>(transaction, 'collectionItems', [
        { id: createId(), collectionId: collection.id, kind, refId, position: 0 },
      ]);
    }
    return 'saved';
  });
}
