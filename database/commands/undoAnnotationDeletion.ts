import { getParagraphs } from '@/database/articleText';
import type { AnnotationDeletion } from '@/database/commands/deleteAnnotation';
import { listAnnotations, saveAnnotationChanges } from '@/database/repositories/annotations';
import { listCollectionItems } from '@/database/repositories/collectionItems';
import { listCollections } from '@/database/repositories/collections';
import { reinsertRows } from '@/domain/annotations/reinsertion';
import type { CommandContext } from '@/types/database';

export function undoAnnotationDeletion(
  { database }: CommandContext,
  { articleId, rows }: AnnotationDeletion,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const collectionIds = (await listCollections(transaction)).map((collection) => collection.id);
    const stored = {
      ...(await listAnnotations(transaction, [articleId])),
      collectionItems: await listCollectionItems(transaction, collectionIds),
    };
    const updated = reinsertRows(stored, rows, getParagraphs(articleId), collectionIds);
    await saveAnnotationChanges(transaction, stored, updated);
  });
}
