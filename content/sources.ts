import { ARTICLES } from '@/content/articles';

/** Returns the distinct titles that the articles cite, the most cited first. */
export function listSourceTitles(): string[] {
  const citationCounts = new Map<string, number>();
  for (const title of ARTICLES.flatMap((article) => article.sourceTitles)) {
    citationCounts.set(title, (citationCounts.get(title) ?? 0) + 1);
  }
  return [...citationCounts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([title]) => title);
}
