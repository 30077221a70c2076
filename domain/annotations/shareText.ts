import type { AnnotationEntry } from '@/types/annotations';
import type { CollectionDetail } from '@/types/collectionEntries';
import type { Article } from '@/types/content';
import { groupBy } from '@/utils/groupBy';

/** Returns `entries` as plain text under their article titles, in the order of `articles`. */
export function formatAnnotations(
  entries: readonly AnnotationEntry[],
  articles: readonly Pick<Article, 'id' | 'titleTa'>[],
  noteLabel: string,
): string {
  const entriesByArticleId = groupBy(entries, (entry) => entry.articleId);
  return articles
    .flatMap(({ id, titleTa }) => {
      const bullets = entriesByArticleId
        .get(id)
        ?.sort((first, second) => first.paragraph - second.paragraph || first.start - second.start)
        .map((entry) => [`• ${entry.passage.text}`, ...formatNotes(entry, noteLabel)].join('\n'));
      return bullets ? [titleTa, ...bullets].join('\n') : [];
    })
    .join('\n\n');
}

/** Returns the collection as a numbered plain-text outline. */
export function formatCollection({ name, entries }: CollectionDetail, noteLabel: string): string {
  const sections = entries.map(({ articleTitle, highlight }, index) => {
    const lines = highlight
      ? [highlight.passage.text, `  (${articleTitle})`, ...formatNotes(highlight, noteLabel)]
      : [articleTitle];
    return `${index + 1}. ${lines.join('\n')}`;
  });
  return [name, ...sections].join('\n\n');
}

function formatNotes({ notes }: AnnotationEntry, noteLabel: string): string[] {
  return notes.map((note) => `  ${noteLabel}: ${note.text}`);
}
