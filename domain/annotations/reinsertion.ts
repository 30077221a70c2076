import { isParagraphAnchored, selectParagraphBookmarks } from '@/domain/annotations/anchors';
import { insertHighlight } from '@/domain/annotations/overlaps';
import { reinsertItem } from '@/domain/collectionItems';
import type { AnnotationRows } from '@/types/annotations';

/**
 * Undoes a deletion in one article, allowing for the writes made since. It skips a duplicate
 * bookmark and items outside `collectionIds`, and attaches a note without its highlight to the
 * paragraph.
 */
export function reinsertRows(
  current: AnnotationRows,
  deleted: AnnotationRows,
  paragraphs: readonly string[],
  collectionIds: readonly string[],
): AnnotationRows {
  const bookmarks = deleted.bookmarks.filter(
    (bookmark) =>
      !isParagraphAnchored(bookmark, paragraphs) ||
      selectParagraphBookmarks(current.bookmarks, bookmark.paragraph, paragraphs).length === 0,
  );
  const highlights = [...current.highlights, ...deleted.highlights];
  const notes = deleted.notes.map((note) =>
    highlights.some(({ id }) => id === note.highlightId) ? note : { ...note, highlightId: null },
  );
  const items = deleted.collectionItems.filter((item) => collectionIds.includes(item.collectionId));

  let rows: AnnotationRows = {
    bookmarks: [...current.bookmarks, ...bookmarks],
    highlights: current.highlights,
    notes: [...current.notes, ...notes],
    collectionItems: items.reduce(reinsertItem, current.collectionItems),
  };
  for (const highlight of deleted.highlights) rows = insertHighlight(rows, highlight, paragraphs);
  return rows;
}
