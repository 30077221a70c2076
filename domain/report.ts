import { isDateInRange } from '@/domain/dateRange';
import { QUESTION_COUNTS } from '@/domain/quiz';
import type { Article, Badge } from '@/types/content';
import type { DateKey } from '@/types/date';
import type { QuizMode } from '@/types/quiz';
import type {
  DailyQuizTotals,
  DailyTotal,
  DateRange,
  QuizTotals,
  Report,
  ReportDay,
} from '@/types/report';
import { toDateKey } from '@/utils/date';
import { sum } from '@/utils/number';

const QUIZ_MODE_ORDER: readonly QuizMode[] = ['daily', 'timed'];

/** The instant at which the article or badge `id` was completed or earned. */
export interface Attainment {
  id: string;
  timestamp: string;
}

interface ReportRows {
  /** These three hold only dates within the range. */
  secondsByDate: readonly DailyTotal[];
  reviewsByDate: readonly DailyTotal[];
  quizzesByDate: readonly DailyQuizTotals[];
  /** These two hold every stored row, oldest first: their local date depends on the time zone. */
  completions: readonly Attainment[];
  badgeAwards: readonly Attainment[];
}

interface ReportContent {
  articles: readonly Article[];
  badges: readonly Badge[];
}

export function buildReport(range: DateRange, rows: ReportRows, content: ReportContent): Report {
  const activeDays = mergeDailyTotals(rows);
  const completedArticles = resolveAttainments(rows.completions, content.articles, range);
  const earnedBadges = resolveAttainments(rows.badgeAwards, content.badges, range);
  return {
    range,
    hasActivity: activeDays.length + completedArticles.length + earnedBadges.length > 0,
    secondsRead: sum(activeDays.map((day) => day.secondsRead)),
    reviewCount: sum(activeDays.map((day) => day.reviewCount)),
    quizPercent: getQuizPercent(rows.quizzesByDate),
    quizTotals: QUIZ_MODE_ORDER.flatMap((mode) => {
      const modeTotals: QuizTotals[] = rows.quizzesByDate.filter((totals) => totals.mode === mode);
      return modeTotals.length > 0 ? [modeTotals.reduce(addQuizTotals)] : [];
    }),
    completedArticles: completedArticles.map(({ item, date }) => ({ article: item, date })),
    earnedBadges: earnedBadges.map(({ item, date }) => ({ badge: item, date })),
    activeDays,
  };
}

export function countQuestions({ mode, attemptCount }: QuizTotals): number {
  return attemptCount * QUESTION_COUNTS[mode];
}

/** Returns correct answers as a percentage, rounded down so that 100 means no mistake. */
export function getQuizPercent(totals: readonly QuizTotals[]): number {
  const questionCount = sum(totals.map(countQuestions));
  const correctCount = sum(totals.map((entry) => entry.correctCount));
  return questionCount === 0 ? 0 : Math.floor((100 * correctCount) / questionCount);
}

function addQuizTotals(first: QuizTotals, second: QuizTotals): QuizTotals {
  return {
    mode: first.mode,
    attemptCount: first.attemptCount + second.attemptCount,
    correctCount: first.correctCount + second.correctCount,
    bestScore: Math.max(first.bestScore, second.bestScore),
  };
}

function mergeDailyTotals({
  secondsByDate,
  reviewsByDate,
  quizzesByDate,
}: ReportRows): ReportDay[] {
  const daysByDate = new Map<DateKey, ReportDay>();
  function getOrCreateDay(date: DateKey): ReportDay {
    const day = daysByDate.get(date) ?? { date, secondsRead: 0, reviewCount: 0, quizzes: {} };
    daysByDate.set(date, day);
    return day;
  }

  for (const { date, total } of secondsByDate) getOrCreateDay(date).secondsRead = total;
  for (const { date, total } of reviewsByDate) getOrCreateDay(date).reviewCount = total;
  for (const { date, ...totals } of quizzesByDate) {
    getOrCreateDay(date).quizzes[totals.mode] = totals;
  }
  return [...daysByDate.values()].sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** Returns the items attained within `range`. An id that is not in `items` is left out. */
function resolveAttainments<Item extends { id: string }>(
  attainments: readonly Attainment[],
  items: readonly Item[],
  range: DateRange,
): { item: Item; date: DateKey }[] {
  return attainments.flatMap(({ id, timestamp }) => {
    const item = items.find((candidate) => candidate.id === id);
    const date = toDateKey(new Date(timestamp));
    return item && isDateInRange(date, range) ? [{ item, date }] : [];
  });
}
