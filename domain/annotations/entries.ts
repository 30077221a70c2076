import { isHighlightAnchored, isParagraphAnchored } from '@/domain/annotations/anchors';
import type {
  AnnotationEntry,
  AnnotationKind,
  Annotations,
  Bookmark,
  Highlight,
  Note,
  Passage,
} from '@/types/annotations';
import type { Article } from '@/types/content';
import { groupBy } from '@/utils/groupBy';

const SENTENCE_END = /[.?!]$/;

/** Returns the text of `highlight`, or without one the opening words that anchor `row`. */
export function buildPassage(
  row: Pick<Bookmark, 'paragraph' | 'excerpt'>,
  highlight: Highlight | undefined,
  paragraphs: readonly string[],
): Passage {
  if (highlight) {
    const isAnchored = isHighlightAnchored(highlight, paragraphs);
    return { text: highlight.excerpt, colour: highlight.colour, isAnchored };
  }
  const isTruncated = row.excerpt !== '' && !SENTENCE_END.test(row.excerpt);
  const text = isTruncated ? `${row.excerpt}…` : row.excerpt;
  return { text, colour: null, isAnchored: isParagraphAnchored(row, paragraphs) };
}

/** Returns one entry per annotation of `articles`, newest first. */
export function buildEntries(
  { bookmarks, highlights, notes }: Annotations,
  articles: readonly Pick<Article, 'id' | 'titleTa' | 'bodyTa'>[],
): AnnotationEntry[] {
  const articlesById = new Map(articles.map((article) => [article.id, article]));
  const highlightsById = new Map<string | null, Highlight>(highlights.map((row) => [row.id, row]));
  const notesByHighlightId = groupBy(notes, (note) => note.highlightId);
  const entries: AnnotationEntry[] = [];

  function addEntry(
    kind: AnnotationKind,
    row: Bookmark | Highlight | Note,
    entryNotes: Note[],
    highlight?: Highlight,
  ): void {
    const article = articlesById.get(row.articleId);
    if (!article) return;
    entries.push({
      kind,
      id: row.id,
      articleId: article.id,
      articleTitle: article.titleTa,
      // An unanchored row can point past the end of a shortened article.
      paragraph: Math.min(row.paragraph, article.bodyTa.length - 1),
      start: highlight?.start ?? 0,
      passage: buildPassage(row, highlight, article.bodyTa),
      notes: entryNotes,
      createdAt: row.createdAt,
    });
  }

  for (const bookmark of bookmarks) addEntry('bookmark', bookmark, []);
  for (const highlight of highlights) {
    addEntry('highlight', highlight, notesByHighlightId.get(highlight.id) ?? [], highlight);
  }
  for (const note of notes) addEntry('note', note, [note], highlightsById.get(note.highlightId));
  return entries.sort(compareNewestFirst);
}

function compareNewestFirst(first: AnnotationEntry, second: AnnotationEntry): number {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt > second.createdAt ? -1 : 1;
}
