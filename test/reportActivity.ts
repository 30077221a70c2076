import { ARTICLE_IDS } from '@/content/articles';
import { BADGES } from '@/content/badges';
import { listRangeDates } from '@/domain/dateRange';
import type { TestDatabase } from '@/test/database';
import { buildAttemptRow } from '@/test/factories/quiz';
import { buildCardReview } from '@/test/factories/studyCards';
import type { DateKey } from '@/types/date';
import type { QuizMode } from '@/types/quiz';
import type { DateRange } from '@/types/report';

function createId(db: TestDatabase) {
  return db.getRandom().toString(36);
}

function toNoonTimestamp(date: DateKey) {
  return new Date(`${date}T12:00:00`).toISOString();
}

export function insertReading(
  db: TestDatabase,
  localDate: DateKey,
  seconds: number,
  articleId = 'midday-meals',
) {
  const startedAt = toNoonTimestamp(localDate);
  return db.insertRows('readingSessions', [
    { id: createId(db), articleId, startedAt, seconds, localDate },
  ]);
}

export function insertCompletion(db: TestDatabase, articleId: string, completedAt: string) {
  return db.insertRows('readingProgress', [
    {
      articleId,
      percent: 100,
      lastParagraph: 0,
      minutesRead: 0,
      completedAt,
      updatedAt: completedAt,
    },
  ]);
}

export function insertReviews(db: TestDatabase, localDate: DateKey, reviewCount: number) {
  const reviewedAt = toNoonTimestamp(localDate);
  const reviews = Array.from({ length: reviewCount }, () =>
    buildCardReview({ id: createId(db), localDate, reviewedAt }),
  );
  return db.insertRows('cardReviews', reviews);
}

export function insertAttempts(db: TestDatabase, date: DateKey, mode: QuizMode, scores: number[]) {
  const attempts = scores.map((score) => buildAttemptRow({ id: createId(db), mode, date, score }));
  return db.insertRows('quizAttempts', attempts);
}

interface Workload {
  /** The probability of each kind of activity on a day. */
  activityRate: number;
  maxTimedAttempts: number;
  maxReviews: number;
  articleCount: number;
  badgeCount: number;
}

/** Spreads seeded random activity over `range`. */
export async function insertWorkload(db: TestDatabase, range: DateRange, workload: Workload) {
  const dates = listRangeDates(range);
  const pickInteger = (maximum: number) => Math.ceil(db.getRandom() * maximum);
  const pickTimestamp = () => toNoonTimestamp(dates[pickInteger(dates.length) - 1]);
  const isActive = () => db.getRandom() < workload.activityRate;

  for (const date of dates) {
    const timedScores = Array.from(
      { length: pickInteger(workload.maxTimedAttempts) },
      () => 4 + pickInteger(6),
    );
    if (isActive()) await insertReading(db, date, pickInteger(1800));
    if (isActive()) await insertReviews(db, date, pickInteger(workload.maxReviews));
    if (isActive()) await insertAttempts(db, date, 'daily', [2 + pickInteger(3)]);
    if (isActive()) await insertAttempts(db, date, 'timed', timedScores);
  }
  for (const articleId of ARTICLE_IDS.slice(0, workload.articleCount)) {
    await insertCompletion(db, articleId, pickTimestamp());
  }
  const badges = BADGES.slice(0, workload.badgeCount);
  await db.insertRows(
    'earnedBadges',
    badges.map(({ id }) => ({ badgeId: id, earnedAt: pickTimestamp() })),
  );
}
