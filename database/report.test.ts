import { readReport } from '@/database/report';
import { createTestDatabase, type TestDatabase } from '@/test/database';
import { buildAttemptRow } from '@/test/factories/quiz';
import {
  insertAttempts,
  insertCompletion,
  insertReading,
  insertReviews,
} from '@/test/reportActivity';

const RANGE = { firstDate: '2027-07-09', lastDate: '2027-07-15' };

let db: TestDatabase;

beforeEach(async () => {
  db = await createTestDatabase();
});

function queryReport() {
  return db.database.runQuery((transaction) => readReport(transaction, RANGE));
}

test('a range without activity has zeros', async () => {
  expect(await queryReport()).toEqual({
    range: RANGE,
    hasActivity: false,
    secondsRead: 0,
    reviewCount: 0,
    quizPercent: 0,
    quizTotals: [],
    completedArticles: [],
    earnedBadges: [],
    activeDays: [],
  });
});

describe('boundaries', () => {
  test.each([
    ['reading sessions', (date) => insertReading(db, date, 60)],
    ['card reviews', (date) => insertReviews(db, date, 1)],
    ['quiz attempts', (date) => insertAttempts(db, date, 'daily', [3])],
  ])('%s count on the first and last date, and not beyond', async (_name, insertActivity) => {
    await Promise.all(['2027-07-08', '2027-07-09', '2027-07-15', '2027-07-16'].map(insertActivity));

    const { activeDays } = await queryReport();

    expect(activeDays.map((day) => day.date)).toEqual(['2027-07-09', '2027-07-15']);
  });

  describe.each([
    ['Asia/Kolkata', '2027-07-08T18:29:59.999Z', []],
    ['Asia/Kolkata', '2027-07-08T18:30:00.000Z', ['2027-07-09']],
    ['Asia/Kolkata', '2027-07-15T18:29:59.999Z', ['2027-07-15']],
    ['Asia/Kolkata', '2027-07-15T18:30:00.000Z', []],
    ['America/Los_Angeles', '2027-07-09T06:59:59.999Z', []],
    ['America/Los_Angeles', '2027-07-16T06:59:59.999Z', ['2027-07-15']],
  ])('in %s at %s', (timeZone, timestamp, expectedDates) => {
    beforeEach(() => setTimeZone(timeZone));

    test('a completion takes its local date', async () => {
      await insertCompletion(db, 'midday-meals', timestamp);

      expect((await queryReport()).completedArticles.map(({ date }) => date)).toEqual(
        expectedDates,
      );
    });

    test('a badge takes its local date', async () => {
      await db.insertRows('earnedBadges', [{ badgeId: 'first-article', earnedAt: timestamp }]);

      expect((await queryReport()).earnedBadges.map(({ date }) => date)).toEqual(expectedDates);
    });
  });

  test('a session keeps its recorded date after a change of time zone', async () => {
    await insertReading(db, '2027-07-09', 120);
    setTimeZone('America/Los_Angeles');

    expect((await queryReport()).activeDays).toMatchObject([
      { date: '2027-07-09', secondsRead: 120 },
    ]);
  });
});

describe('totals', () => {
  test('reading time is the sum of the sessions', async () => {
    await insertReading(db, '2027-07-10', 40);
    await insertReading(db, '2027-07-10', 50);
    await insertReading(db, '2027-07-11', 30);

    expect((await queryReport()).secondsRead).toBe(120);
  });

  test('each review of the same card counts', async () => {
    await insertReviews(db, '2027-07-10', 2);
    await insertReviews(db, '2027-07-11', 1);

    expect((await queryReport()).reviewCount).toBe(3);
  });

  test('the quiz average weighs each question equally', async () => {
    await insertAttempts(db, '2027-07-10', 'daily', [5]);
    await insertAttempts(db, '2027-07-10', 'timed', [4]);

    expect((await queryReport()).quizPercent).toBe(60);
  });

  test('a restored timed attempt that lists 3 questions is still scored out of 10', async () => {
    const attempt = buildAttemptRow({ mode: 'timed', date: '2027-07-10', score: 3 });
    await db.insertRows('quizAttempts', [{ ...attempt, questionIds: '["a","b","c"]' }]);

    expect((await queryReport()).quizPercent).toBe(30);
  });

  test('the attempts of a mode are totalled across days', async () => {
    await insertAttempts(db, '2027-07-10', 'timed', [4, 9]);
    await insertAttempts(db, '2027-07-11', 'timed', [6]);

    expect((await queryReport()).quizTotals).toEqual([
      { mode: 'timed', attemptCount: 3, correctCount: 19, bestScore: 9 },
    ]);
  });

  test('days of different activity are merged in date order', async () => {
    await insertReading(db, '2027-07-12', 60);
    await insertReviews(db, '2027-07-12', 2);
    await insertAttempts(db, '2027-07-10', 'daily', [4]);

    expect((await queryReport()).activeDays).toMatchObject([
      { date: '2027-07-10', secondsRead: 0, reviewCount: 0, quizzes: { daily: { bestScore: 4 } } },
      { date: '2027-07-12', secondsRead: 60, reviewCount: 2 },
    ]);
  });
});

describe('hasActivity', () => {
  test('is true for a badge alone', async () => {
    await db.insertRows('earnedBadges', [
      { badgeId: 'first-article', earnedAt: '2027-07-10T06:00:00.000Z' },
    ]);

    expect((await queryReport()).hasActivity).toBe(true);
  });

  test('is false for a session of 0 seconds', async () => {
    await insertReading(db, '2027-07-10', 0);

    expect((await queryReport()).hasActivity).toBe(false);
  });

  test('is false for rows of an article that the content no longer has', async () => {
    await insertReading(db, '2027-07-10', 600, 'removed-article');
    await insertCompletion(db, 'removed-article', '2027-07-10T06:00:00.000Z');

    expect((await queryReport()).hasActivity).toBe(false);
  });
});
