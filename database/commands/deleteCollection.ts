import { deleteRows } from '@/database/rowChanges';
import type { CommandContext } from '@/types/database';

/** Deletes a collection and its items. The articles and highlights that they refer to are kept. */
export function deleteCollection(
  { database }: CommandContext,
  collectionId: string,
): Promise<void> {
  return database.runTransaction((transaction) =>
    deleteRows(transaction, 'collections', [{ id: collectionId }]),
  );
}
