import { selectNumber, upsertRows } from '@/database/statements';
import { READING_DAY_MIN_SECONDS } from '@/domain/readingSessions';
import type { Transaction } from '@/types/database';
import type { DateKey } from '@/types/date';
import type { ReadingSession, ReadingStreak } from '@/types/reading';
import { addDaysToDateKey } from '@/utils/date';

const RECENT_DAY_COUNT = 7;

export function upsertReadingSessions(
  transaction: Transaction,
  sessions: readonly ReadingSession[],
): Promise<void> {
  return upsertRows(transaction, 'readingSessions', sessions);
}

export function sumArticleSeconds(transaction: Transaction, articleId: string): Promise<number> {
  return selectNumber(transaction, 'SELECT SUM(seconds) FROM readingSessions WHERE articleId = ?', [
    articleId,
  ]);
}

/** Returns the dates from `firstDate` to `lastDate`, inclusive, that count towards a streak. */
async function listReadingDays(
  transaction: Transaction,
  firstDate: DateKey,
  lastDate: DateKey,
): Promise<DateKey[]> {
  const rows = await transaction.getAllAsync<{ localDate: DateKey }>(
    `SELECT localDate FROM readingSessions WHERE localDate BETWEEN ? AND ?
     GROUP BY localDate HAVING SUM(seconds) >= ?`,
    [firstDate, lastDate, READING_DAY_MIN_SECONDS],
  );
  return rows.map((row) => row.localDate);
}

/**
 * Counts the consecutive reading days that end yesterday or `today`. The query steps back one day
 * at a time, so its cost depends on the length of the streak and not of the history.
 */
export async function countStreakDays(transaction: Transaction, today: DateKey): Promise<number> {
  const previousDayCount = await selectNumber(
    transaction,
    `WITH RECURSIVE streak (day) AS (
       SELECT ?
       UNION ALL
       SELECT date(day, '-1 day') FROM streak
       WHERE (SELECT SUM(seconds) FROM readingSessions WHERE localDate = date(day, '-1 day')) >= ?
     )
     SELECT COUNT(*) - 1 FROM streak`,
    [today, READING_DAY_MIN_SECONDS],
  );
  const currentDays = await listReadingDays(transaction, today, today);
  return previousDayCount + currentDays.length;
}

export async function getReadingStreak(
  transaction: Transaction,
  today: DateKey,
): Promise<ReadingStreak> {
  const firstDate = addDaysToDateKey(today, 1 - RECENT_DAY_COUNT);
  const readingDays = await listReadingDays(transaction, firstDate, today);
  const recentDays = Array.from({ length: RECENT_DAY_COUNT }, (_, index) => {
    const date = addDaysToDateKey(firstDate, index);
    return { date, isReadingDay: readingDays.includes(date) };
  });
  return { dayCount: await countStreakDays(transaction, today), recentDays };
}
