import { subDays } from 'date-fns/subDays';

import { insertRows } from '@/database/statements';
import type { Transaction } from '@/types/database';
import type { ReadingProgress, ReadingSession } from '@/types/reading';
import { toDateKey } from '@/utils/date';

const READINGS = [
  { articleId: 'midday-meals', daysAgo: 0, percent: 62, lastParagraph: 5, seconds: 240 },
  { articleId: 'rise-in-congress', daysAgo: 1, percent: 12, lastParagraph: 1, seconds: 180 },
  { articleId: 'school-years', daysAgo: 2, percent: 45, lastParagraph: 3, seconds: 420 },
  { articleId: 'birth-in-virudhupatti', daysAgo: 3, percent: 100, lastParagraph: 0, seconds: 660 },
];

export async function insertSampleReading(transaction: Transaction, now: Date): Promise<void> {
  for (const { articleId, daysAgo, percent, lastParagraph, seconds } of READINGS) {
    const date = subDays(now, daysAgo);
    const timestamp = date.toISOString();
    await insertRows<ReadingSession>(transaction, 'readingSessions', [
      { id: articleId, articleId, startedAt: timestamp, seconds, localDate: toDateKey(date) },
    ]);
    await insertRows<ReadingProgress>(transaction, 'readingProgress', [
      {
        articleId,
        percent,
        lastParagraph,
        minutesRead: seconds / 60,
        completedAt: percent === 100 ? timestamp : null,
        updatedAt: timestamp,
      },
    ]);
  }
  await insertRows(transaction, 'earnedBadges', [
    { badgeId: 'first-article', earnedAt: subDays(now, 3).toISOString() },
  ]);
}
