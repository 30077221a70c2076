import { findReadingProgress, listReadingProgress } from '@/database/repositories/readingProgress';
import { getReadingStreak } from '@/database/repositories/readingSessions';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';
import type { ReadingProgress, ReadingStreak } from '@/types/reading';

/** Returns every progress row, most recently updated first. */
export function useReadingProgressRows(): ReadingProgress[] | undefined {
  return useDatabaseQuery({
    queryKey: ['readingProgress'],
    tables: ['readingProgress'],
    read: listReadingProgress,
  });
}

/** Returns null for an article that was never opened. */
export function useArticleProgress(articleId: string): ReadingProgress | null | undefined {
  return useDatabaseQuery({
    queryKey: ['readingProgress', articleId],
    tables: ['readingProgress'],
    read: (transaction) => findReadingProgress(transaction, articleId),
  });
}

export function useReadingStreak(): ReadingStreak | undefined {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['readingStreak', today],
    tables: ['readingSessions'],
    keepsPreviousResult: true,
    read: (transaction) => getReadingStreak(transaction, today),
  });
}
