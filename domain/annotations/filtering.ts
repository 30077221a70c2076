import type { AnnotationEntry, AnnotationFilter } from '@/types/annotations';
import { foldText } from '@/utils/foldText';

/** Folding thousands of entries is too slow to repeat on every keystroke. */
const searchTextCache = new WeakMap<AnnotationEntry, string>();

/** Keeps the entries whose title, passage and notes together contain every word of `query`. */
export function filterEntries(
  entries: readonly AnnotationEntry[],
  { kind, articleId, query }: AnnotationFilter,
): AnnotationEntry[] {
  const words: string[] = foldText(query).match(/\S+/g) ?? [];
  return entries.filter(
    (entry) =>
      (kind === 'all' ? !isLinkedNote(entry) : entry.kind === kind) &&
      (articleId === null || entry.articleId === articleId) &&
      words.every((word) => getSearchText(entry).includes(word)),
  );
}

/** Whether the entry is a note that its highlight's entry already shows. */
function isLinkedNote({ kind, passage }: AnnotationEntry): boolean {
  return kind === 'note' && passage.colour !== null;
}

function getSearchText(entry: AnnotationEntry): string {
  const cached = searchTextCache.get(entry);
  if (cached !== undefined) return cached;
  const noteTexts = entry.notes.map((note) => note.text);
  const searchText = foldText([entry.articleTitle, entry.passage.text, ...noteTexts].join('\n'));
  searchTextCache.set(entry, searchText);
  return searchText;
}
