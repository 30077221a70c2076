import { isHighlightAnchored } from '@/domain/annotations/anchors';
import { removeDuplicateItems } from '@/domain/collectionItems';
import type { AnnotationRows, Highlight } from '@/types/annotations';
import { doRangesOverlap } from '@/utils/textRange';

export type HighlightRange = Pick<Highlight, 'paragraph' | 'start' | 'end'>;

export function hasOverlap(first: HighlightRange, second: HighlightRange): boolean {
  return first.paragraph === second.paragraph && doRangesOverlap(first, second);
}

/**
 * Returns one article's `rows` with `added` replacing the ranges that it overlaps. The notes and
 * collection items of a fully covered highlight move to `added`. An unanchored highlight neither
 * trims nor is trimmed.
 */
export function insertHighlight(
  rows: AnnotationRows,
  added: Highlight,
  paragraphs: readonly string[],
): AnnotationRows {
  const highlights: Highlight[] = [];
  const coveredIds = new Set<string | null>();
  for (const highlight of rows.highlights) {
    const isOverlapped =
      hasOverlap(highlight, added) &&
      isHighlightAnchored(highlight, paragraphs) &&
      isHighlightAnchored(added, paragraphs);
    const fragments = isOverlapped ? subtractHighlight(highlight, added) : [highlight];
    if (fragments.length === 0) coveredIds.add(highlight.id);
    highlights.push(...fragments);
  }
  highlights.push(added);
  if (coveredIds.size === 0) return { ...rows, highlights };

  const notes = rows.notes.map((note) =>
    coveredIds.has(note.highlightId) ? { ...note, highlightId: added.id } : note,
  );
  const collectionItems = rows.collectionItems.map((item) =>
    item.kind === 'highlight' && coveredIds.has(item.refId) ? { ...item, refId: added.id } : item,
  );
  return { ...rows, highlights, notes, collectionItems: removeDuplicateItems(collectionItems) };
}

/** Returns the parts of `highlight` outside `added`. The first keeps the id, and so its notes. */
function subtractHighlight(highlight: Highlight, added: Highlight): Highlight[] {
  // The two are disjoint afterwards, so the same pair of ids never splits again.
  const secondFragmentId = `${highlight.id}+${added.id}`;
  return [
    sliceHighlight(highlight, 0, Math.max(added.start - highlight.start, 0)),
    sliceHighlight(highlight, added.end - highlight.start, highlight.excerpt.length),
  ]
    .filter((fragment) => fragment.excerpt !== '')
    .map((fragment, index) => (index === 0 ? fragment : { ...fragment, id: secondFragmentId }));
}

/** Returns the part between two offsets into the excerpt, without its outer whitespace. */
function sliceHighlight(highlight: Highlight, startOffset: number, endOffset: number): Highlight {
  const text = highlight.excerpt.slice(startOffset, endOffset);
  const excerpt = text.trim();
  const start = highlight.start + startOffset + text.indexOf(excerpt);
  return { ...highlight, start, end: start + excerpt.length, excerpt };
}
