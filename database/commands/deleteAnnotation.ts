import { deleteAnnotationRows, findAnnotationRows } from '@/database/repositories/annotations';
import type { AnnotationReference, AnnotationRows } from '@/types/annotations';
import type { CommandContext } from '@/types/database';

export interface AnnotationDeletion {
  articleId: string;
  rows: AnnotationRows;
}

/** Deletes an annotation with its dependent rows. Returns null if it was already deleted. */
export function deleteAnnotation(
  { database }: CommandContext,
  reference: AnnotationReference,
): Promise<AnnotationDeletion | null> {
  return database.runTransaction(async (transaction) => {
    const rows = await findAnnotationRows(transaction, reference);
    const [annotation] = [...rows.bookmarks, ...rows.highlights, ...rows.notes];
    if (!annotation) return null;
    await deleteAnnotationRows(transaction, rows);
    return { articleId: annotation.articleId, rows };
  });
}
