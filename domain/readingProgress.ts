import type { Article } from '@/types/content';
import type { ReadingPosition, ReadingProgress } from '@/types/reading';

const COMPLETION_PERCENT = 90;

interface ProgressUpdate extends ReadingPosition {
  articleId: string;
  /** The sum of all the article's sessions. */
  secondsRead: number;
}

/** Applies `update` to `stored`. `percent` never falls, and `completedAt` is set once. */
export function advanceProgress(
  stored: ReadingProgress | null,
  update: ProgressUpdate,
  now: Date,
): ReadingProgress {
  const percent = Math.max(stored?.percent ?? 0, update.percent);
  const updatedAt = now.toISOString();
  return {
    articleId: update.articleId,
    percent,
    lastParagraph: update.lastParagraph,
    minutesRead: update.secondsRead / 60,
    completedAt: stored?.completedAt ?? (percent >= COMPLETION_PERCENT ? updatedAt : null),
    updatedAt,
  };
}

/** Returns the first article after `articleId` that is not completed, wrapping at the end. */
export function findNextUnreadArticle(
  articles: readonly Article[],
  progressRows: readonly ReadingProgress[],
  articleId: string,
): Article | undefined {
  const completedIds = new Set(
    progressRows.filter((row) => row.completedAt).map((row) => row.articleId),
  );
  const index = articles.findIndex((article) => article.id === articleId);
  return [...articles.slice(index + 1), ...articles.slice(0, index)].find(
    (article) => !completedIds.has(article.id),
  );
}
