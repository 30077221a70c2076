import { findArticle } from '@/content/articles';
import { getParagraphExcerpt } from '@/domain/annotations/anchors';
import type { AnnotationRows, Bookmark, Highlight, Note } from '@/types/annotations';
import { splitWords } from '@/utils/text';

const DEFAULT_ANCHOR = {
  articleId: 'midday-meals',
  paragraph: 3,
  createdAt: '2027-07-10T04:30:00.000Z',
};

/** Returns placeholder text for an article or a paragraph that the content lacks. */
function getParagraphText(overrides: Partial<Bookmark>): string {
  const { articleId, paragraph } = { ...DEFAULT_ANCHOR, ...overrides };
  return findArticle(articleId)?.bodyTa[paragraph] ?? 'இப்போது இல்லாத பத்தி';
}

/** Returns the position of words `first` to `last`, counted from 1, in the default paragraph. */
export function locateWords(first: number, last: number) {
  const words = splitWords(getParagraphText({}));
  const { articleId, paragraph } = DEFAULT_ANCHOR;
  return { articleId, paragraph, start: words[first - 1].start, end: words[last - 1].end };
}

/** The default covers the first three words of its paragraph in the bundled content. */
export function buildHighlight(overrides: Partial<Highlight> = {}): Highlight {
  const text = getParagraphText(overrides);
  const { start = 0, end = splitWords(text)[2].end } = overrides;
  const excerpt = text.slice(start, end);
  return {
    id: 'highlight-1',
    ...DEFAULT_ANCHOR,
    start,
    end,
    colour: 'yellow',
    excerpt,
    ...overrides,
  };
}

export function buildBookmark(overrides: Partial<Bookmark> = {}): Bookmark {
  const excerpt = getParagraphExcerpt(getParagraphText(overrides));
  return { id: 'bookmark-1', ...DEFAULT_ANCHOR, excerpt, ...overrides };
}

/** The default is attached to its paragraph. */
export function buildNote(overrides: Partial<Note> = {}): Note {
  return {
    id: 'note-1',
    ...DEFAULT_ANCHOR,
    highlightId: null,
    text: 'முக்கியம்',
    excerpt: getParagraphExcerpt(getParagraphText(overrides)),
    updatedAt: DEFAULT_ANCHOR.createdAt,
    ...overrides,
  };
}

export function buildAnnotationRows(overrides: Partial<AnnotationRows> = {}): AnnotationRows {
  return { bookmarks: [], highlights: [], notes: [], collectionItems: [], ...overrides };
}
