import { countStreakDays } from '@/database/repositories/readingSessions';
import { createTestDatabase } from '@/test/database';

/** `sessions` holds [day of July 2027, seconds] pairs. Today is 15 July. */
async function getStreak(sessions) {
  const db = await createTestDatabase();
  const rows = sessions.map(([day, seconds], index) => ({
    id: `${index}`,
    articleId: 'midday-meals',
    startedAt: `2027-07-${day}T04:30:00.000Z`,
    localDate: `2027-07-${day}`,
    seconds,
  }));
  await db.insertRows('readingSessions', rows);
  return countStreakDays(db.connection, '2027-07-15');
}

// prettier-ignore
test.each([
  ['is 0 with no reading', [], 0],
  ['counts consecutive days that end today', [[13, 60], [14, 60], [15, 60]], 3],
  ['lasts through today when it includes yesterday', [[13, 60], [14, 60]], 2],
  ['ends after a full day without reading', [[12, 60], [13, 60]], 0],
  ['is broken by a day of 59 seconds', [[13, 60], [14, 59], [15, 60]], 1],
  ["adds up a day's sessions", [[15, 30], [15, 30]], 1],
])('the streak %s', async (_name, sessions, expected) => {
  expect(await getStreak(sessions)).toBe(expected);
});
