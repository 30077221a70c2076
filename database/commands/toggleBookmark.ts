import { getParagraphs, getParagraphText } from '@/database/articleText';
import { listAnnotations } from '@/database/repositories/annotations';
import { deleteRows } from '@/database/rowChanges';
import { insertRows } from '@/database/statements';
import { getParagraphExcerpt, selectParagraphBookmarks } from '@/domain/annotations/anchors';
import type { Bookmark, ParagraphReference } from '@/types/annotations';
import type { CommandContext } from '@/types/database';

export function toggleBookmark(
  { database, now, createId }: CommandContext,
  { articleId, paragraph }: ParagraphReference,
): Promise<{ isBookmarked: boolean }> {
  return database.runTransaction(async (transaction) => {
    const { bookmarks } = await listAnnotations(transaction, [articleId], paragraph);
    const existing = selectParagraphBookmarks(bookmarks, paragraph, getParagraphs(articleId));
    if (existing.length > 0) {
      await deleteRows(transaction, 'bookmarks', existing);
      return { isBookmarked: false };
    }
    const excerpt = getParagraphExcerpt(getParagraphText({ articleId, paragraph }));
    await insertRows<Bookmark>(transaction, 'bookmarks', [
      { id: createId(), articleId, paragraph, excerpt, createdAt: now.toISOString() },
    ]);
    return { isBookmarked: true };
  });
}
