import { readReport } from '@/database/report';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { DateRange, Report } from '@/types/report';

/** While a changed `range` loads, returns the report of the previous one. */
export function useReport(range: DateRange): Report | undefined {
  return useDatabaseQuery({
    queryKey: ['report', range],
    tables: ['readingProgress', 'readingSessions', 'cardReviews', 'quizAttempts', 'earnedBadges'],
    keepsPreviousResult: true,
    read: (transaction) => readReport(transaction, range),
  });
}
