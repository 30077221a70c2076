import { ARTICLE_IDS, ARTICLES } from '@/content/articles';
import { BADGES } from '@/content/badges';
import { type Attainment, buildReport } from '@/domain/report';
import type { Transaction } from '@/types/database';
import type { DailyQuizTotals, DailyTotal, DateRange, Report } from '@/types/report';

// The unary plus keeps the planner on the date index rather than the article index.
const SECONDS_BY_DATE_SQL = `
  SELECT localDate AS date, SUM(seconds) AS total FROM readingSessions
  WHERE localDate BETWEEN ? AND ? AND +articleId IN (SELECT value FROM json_each(?))
  GROUP BY localDate HAVING total > 0`;

const REVIEWS_BY_DATE_SQL = `
  SELECT localDate AS date, COUNT(*) AS total FROM cardReviews
  WHERE localDate BETWEEN ? AND ? GROUP BY localDate`;

const QUIZZES_BY_DATE_SQL = `
  SELECT date, mode, COUNT(*) AS attemptCount, SUM(score) AS correctCount, MAX(score) AS bestScore
  FROM quizAttempts WHERE date BETWEEN ? AND ? GROUP BY date, mode`;

const COMPLETIONS_SQL = `
  SELECT articleId AS id, completedAt AS timestamp FROM readingProgress
  WHERE completedAt IS NOT NULL ORDER BY completedAt`;

const BADGE_AWARDS_SQL = `
  SELECT badgeId AS id, earnedAt AS timestamp FROM earnedBadges ORDER BY earnedAt, rowid`;

/** Totals each day in SQL, so the rows read depend on the days in `range`, not on the activity. */
export async function readReport(transaction: Transaction, range: DateRange): Promise<Report> {
  const bounds = [range.firstDate, range.lastDate];
  const rows = {
    secondsByDate: await transaction.getAllAsync<DailyTotal>(SECONDS_BY_DATE_SQL, [
      ...bounds,
      JSON.stringify(ARTICLE_IDS),
    ]),
    reviewsByDate: await transaction.getAllAsync<DailyTotal>(REVIEWS_BY_DATE_SQL, bounds),
    quizzesByDate: await transaction.getAllAsync<DailyQuizTotals>(QUIZZES_BY_DATE_SQL, bounds),
    completions: await transaction.getAllAsync<Attainment>(COMPLETIONS_SQL, []),
    badgeAwards: await transaction.getAllAsync<Attainment>(BADGE_AWARDS_SQL, []),
  };
  return buildReport(range, rows, { articles: ARTICLES, badges: BADGES });
}
