import {
  getParagraphExcerpt,
  isHighlightAnchored,
  isParagraphAnchored,
  selectParagraphBookmarks,
} from '@/domain/annotations/anchors';
import { hasOverlap, type HighlightRange, insertHighlight } from '@/domain/annotations/overlaps';
import type { AnnotationRows, Bookmark, Highlight, Note } from '@/types/annotations';

const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;

/**
 * Moves each of one article's `rows` that no longer matches `paragraphs` to the nearest free
 * occurrence of its excerpt. A row with no such occurrence is returned unchanged.
 */
export function reanchorRows(rows: AnnotationRows, paragraphs: readonly string[]): AnnotationRows {
  const result = reanchorHighlights(rows, paragraphs);
  const highlightsById = new Map(result.highlights.map((highlight) => [highlight.id, highlight]));
  const notes = result.notes.map((note) => {
    const highlight = note.highlightId === null ? undefined : highlightsById.get(note.highlightId);
    return highlight
      ? { ...note, paragraph: highlight.paragraph, excerpt: note.excerpt || highlight.excerpt }
      : moveParagraphRow(fillParagraphExcerpt(note, paragraphs), paragraphs);
  });
  return { ...result, notes, bookmarks: reanchorBookmarks(rows.bookmarks, paragraphs) };
}

function reanchorHighlights(rows: AnnotationRows, paragraphs: readonly string[]): AnnotationRows {
  const highlights = rows.highlights
    .map((highlight) => fillHighlightExcerpt(highlight, paragraphs))
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  const anchored = highlights.filter((highlight) => isHighlightAnchored(highlight, paragraphs));
  const unanchored = highlights.filter((highlight) => !isHighlightAnchored(highlight, paragraphs));

  // Anchored highlights can overlap in a backup, or when removed text returns. The newer one wins.
  let result: AnnotationRows = { ...rows, highlights: [] };
  for (const highlight of anchored) result = insertHighlight(result, highlight, paragraphs);

  const occupiedRanges: HighlightRange[] = [...result.highlights];
  for (const highlight of unanchored) {
    const freeRange = listOccurrences(highlight, paragraphs).find(
      (range) => !occupiedRanges.some((occupied) => hasOverlap(occupied, range)),
    );
    if (freeRange) occupiedRanges.push(freeRange);
    result.highlights.push({ ...highlight, ...freeRange });
  }
  return result;
}

function reanchorBookmarks(stored: readonly Bookmark[], paragraphs: readonly string[]): Bookmark[] {
  const bookmarks = stored.map((bookmark) => fillParagraphExcerpt(bookmark, paragraphs));
  const isParagraphFree = (paragraphIndex: number): boolean =>
    selectParagraphBookmarks(bookmarks, paragraphIndex, paragraphs).length === 0;
  for (const [index, bookmark] of bookmarks.entries()) {
    bookmarks[index] = moveParagraphRow(bookmark, paragraphs, isParagraphFree);
  }
  return bookmarks;
}

function moveParagraphRow<Row extends Bookmark | Note>(
  row: Row,
  paragraphs: readonly string[],
  isParagraphFree: (paragraphIndex: number) => boolean = () => true,
): Row {
  if (isParagraphAnchored(row, paragraphs)) return row;
  const range = listOccurrences({ ...row, start: 0 }, paragraphs).find(({ paragraph }) =>
    isParagraphFree(paragraph),
  );
  return range ? { ...row, paragraph: range.paragraph } : row;
}

/** Derives the excerpt that a backup omitted from the highlight's position. */
function fillHighlightExcerpt(highlight: Highlight, paragraphs: readonly string[]): Highlight {
  if (highlight.excerpt !== '') return highlight;
  const excerpt = paragraphs[highlight.paragraph]?.slice(highlight.start, highlight.end);
  return excerpt ? { ...highlight, excerpt, end: highlight.start + excerpt.length } : highlight;
}

function fillParagraphExcerpt<Row extends Bookmark | Note>(
  row: Row,
  paragraphs: readonly string[],
): Row {
  return { ...row, excerpt: row.excerpt || getParagraphExcerpt(paragraphs[row.paragraph] ?? '') };
}

/** Returns the whole-word occurrences of `origin.excerpt`, nearest to `origin` first. */
function listOccurrences(
  origin: Pick<Highlight, 'paragraph' | 'start' | 'excerpt'>,
  paragraphs: readonly string[],
): HighlightRange[] {
  const { excerpt } = origin;
  if (excerpt === '') return [];
  const ranges: HighlightRange[] = [];
  for (const [paragraph, text] of paragraphs.entries()) {
    for (let start = text.indexOf(excerpt); start >= 0; start = text.indexOf(excerpt, start + 1)) {
      const end = start + excerpt.length;
      const adjacentCharacters = text.charAt(start - 1) + text.charAt(end);
      if (!WORD_CHARACTER.test(adjacentCharacters)) ranges.push({ paragraph, start, end });
    }
  }
  return ranges.sort(
    (first, second) =>
      Math.abs(first.paragraph - origin.paragraph) -
        Math.abs(second.paragraph - origin.paragraph) ||
      Math.abs(first.start - origin.start) - Math.abs(second.start - origin.start),
  );
}
