import type { Article, Badge } from '@/types/content';
import type { DateKey } from '@/types/date';
import type { QuizMode } from '@/types/quiz';

/** Local dates from `firstDate` to `lastDate`, both included. */
export interface DateRange {
  firstDate: DateKey;
  lastDate: DateKey;
}

export interface DailyTotal {
  date: DateKey;
  total: number;
}

/** Totals over several attempts of one mode. */
export interface QuizTotals {
  mode: QuizMode;
  attemptCount: number;
  correctCount: number;
  bestScore: number;
}

export interface DailyQuizTotals extends QuizTotals {
  date: DateKey;
}

export interface ReportDay {
  date: DateKey;
  secondsRead: number;
  reviewCount: number;
  quizzes: Partial<Record<QuizMode, QuizTotals>>;
}

/** The activity within `range`. Dated lists are in chronological order. */
export interface Report {
  range: DateRange;
  hasActivity: boolean;
  secondsRead: number;
  reviewCount: number;
  /** Correct answers as a whole percentage of all questions, or 0 without an attempt. */
  quizPercent: number;
  /** One entry for each mode that was attempted. */
  quizTotals: QuizTotals[];
  completedArticles: { article: Article; date: DateKey }[];
  earnedBadges: { badge: Badge; date: DateKey }[];
  /** The days with reading, a review or a quiz. */
  activeDays: ReportDay[];
}
