import type { Annotations, Bookmark, Highlight, Note } from '@/types/annotations';
import { splitWords } from '@/utils/text';

const EXCERPT_WORD_COUNT = 8;

/** Returns the first words of a paragraph, which anchor a bookmark or a paragraph note. */
export function getParagraphExcerpt(paragraphText: string): string {
  return paragraphText.slice(0, splitWords(paragraphText)[EXCERPT_WORD_COUNT - 1]?.end);
}

/** Whether the highlight's range in `paragraphs` still holds its excerpt. */
export function isHighlightAnchored(
  { paragraph, start, end, excerpt }: Highlight,
  paragraphs: readonly string[],
): boolean {
  return excerpt.length === end - start && paragraphs[paragraph]?.slice(start, end) === excerpt;
}

/** Whether the row's paragraph still contains its excerpt. */
export function isParagraphAnchored(
  { paragraph, excerpt }: Pick<Bookmark | Note, 'paragraph' | 'excerpt'>,
  paragraphs: readonly string[],
): boolean {
  return excerpt !== '' && (paragraphs[paragraph] ?? '').includes(excerpt);
}

/** Returns the annotations of one article that match its text. A note follows its highlight. */
export function selectAnchored(
  annotations: Annotations,
  paragraphs: readonly string[],
): Annotations {
  const highlights = annotations.highlights.filter((row) => isHighlightAnchored(row, paragraphs));
  const highlightIds = new Set(highlights.map((highlight) => highlight.id));
  return {
    bookmarks: annotations.bookmarks.filter((row) => isParagraphAnchored(row, paragraphs)),
    highlights,
    notes: annotations.notes.filter((note) =>
      note.highlightId === null
        ? isParagraphAnchored(note, paragraphs)
        : highlightIds.has(note.highlightId),
    ),
  };
}

/** Returns the anchored bookmarks of the paragraph at `paragraphIndex`. */
export function selectParagraphBookmarks(
  bookmarks: readonly Bookmark[],
  paragraphIndex: number,
  paragraphs: readonly string[],
): Bookmark[] {
  return bookmarks.filter(
    (bookmark) =>
      bookmark.paragraph === paragraphIndex && isParagraphAnchored(bookmark, paragraphs),
  );
}
