import { ARTICLE_IDS, ARTICLES } from '@/content/articles';
import { SUBJECT } from '@/content/subject';
import { listAnnotationRows, saveAnnotationChanges } from '@/database/repositories/annotations';
import { getSettings, upsertSettings } from '@/database/repositories/settings';
import { reanchorRows } from '@/domain/annotations/reanchoring';
import type { AnnotationRows } from '@/types/annotations';
import type { Transaction } from '@/types/database';

/** Re-anchors every annotation, unless the stored `contentVersion` is the bundled one. */
export async function reanchorAnnotations(transaction: Transaction): Promise<void> {
  const settings = await getSettings(transaction);
  if (settings.contentVersion === SUBJECT.contentVersion) return;

  const stored = await listAnnotationRows(transaction, ARTICLE_IDS);
  for (const article of ARTICLES) {
    const rows = selectArticleRows(stored, article.id);
    await saveAnnotationChanges(transaction, rows, reanchorRows(rows, article.bodyTa));
  }
  await upsertSettings(transaction, { ...settings, contentVersion: SUBJECT.contentVersion });
}

function selectArticleRows(rows: AnnotationRows, articleId: string): AnnotationRows {
  const highlights = rows.highlights.filter((highlight) => highlight.articleId === articleId);
  const highlightIds = new Set(highlights.map((highlight) => highlight.id));
  return {
    bookmarks: rows.bookmarks.filter((bookmark) => bookmark.articleId === articleId),
    highlights,
    notes: rows.notes.filter((note) => note.articleId === articleId),
    collectionItems: rows.collectionItems.filter((item) => highlightIds.has(item.refId)),
  };
}
