import { addSeconds } from 'date-fns/addSeconds';

import { ARTICLE_IDS } from '@/content/articles';
import { awardBadges, findLatestBadge, listBadgeStatuses } from '@/database/badges';
import { saveReadingProgress } from '@/database/commands/saveReadingProgress';
import { createTestDatabase, TEST_NOW } from '@/test/database';
import { buildAttemptRow } from '@/test/factories/quiz';
import { buildShareCard } from '@/test/factories/quotes';
import { buildCardReview } from '@/test/factories/studyCards';

const TIMESTAMP = TEST_NOW.toISOString();

let db;
beforeEach(async () => {
  db = await createTestDatabase();
});

function insertCompletedArticles(articleIds) {
  const row = { percent: 100, lastParagraph: 0, minutesRead: 0, completedAt: TIMESTAMP };
  const rows = articleIds.map((articleId) => ({ ...row, articleId, updatedAt: TIMESTAMP }));
  return db.insertRows('readingProgress', rows);
}

function insertCopies(table, row, count) {
  const rows = Array.from({ length: count }, (_, index) => ({ ...row, id: `row-${index}` }));
  return db.insertRows(table, rows);
}

function recordReading(startedAt, seconds = 120) {
  const measuredAt = addSeconds(startedAt, seconds);
  const update = {
    articleId: ARTICLE_IDS[0],
    position: { percent: 10, lastParagraph: 0 },
    sessionStartedAt: new Date(startedAt),
    measuredAt,
  };
  return db.runCommand(saveReadingProgress, update, measuredAt);
}

async function recordJulyReadings(days, time = '06:00') {
  for (const day of days) await recordReading(`2027-07-${day}T${time}:00`);
}

async function listAwardedIds(now = TEST_NOW) {
  await db.database.runTransaction((transaction) => awardBadges(transaction, now));
  return (await db.selectRows('earnedBadges')).map((row) => row.badgeId);
}

async function getStatus(badgeId, today = '2027-07-15') {
  const statuses = await db.database.runQuery((transaction) =>
    listBadgeStatuses(transaction, today),
  );
  return statuses.find(({ badge }) => badge.id === badgeId);
}

const setArticleCount = (count) => insertCompletedArticles(ARTICLE_IDS.slice(0, count));
const setStreak = (count) =>
  recordJulyReadings(['09', '10', '11', '12', '13', '14', '15'].slice(-count));
const setDailyScore = (score) => db.insertRows('quizAttempts', [buildAttemptRow({ score })]);
const setTimedScore = (score) =>
  db.insertRows('quizAttempts', [buildAttemptRow({ mode: 'timed', score })]);
const setReviewCount = (count) => insertCopies('cardReviews', buildCardReview(), count);
const setShareCardCount = (count) => insertCopies('shareCards', buildShareCard(), count);

describe.each([
  ['first-article', 1, setArticleCount],
  ['five-articles', 5, setArticleCount],
  ['all-articles', ARTICLE_IDS.length, setArticleCount],
  ['seven-day-streak', 7, setStreak],
  ['perfect-daily-quiz', 5, setDailyScore],
  ['timed-quiz-eight', 8, setTimedScore],
  ['fifty-reviews', 50, setReviewCount],
  ['first-share-card', 1, setShareCardCount],
])('%s', (badgeId, threshold, setMetric) => {
  test(`is locked at ${threshold - 1}`, async () => {
    await setMetric(threshold - 1);

    expect(await listAwardedIds()).not.toContain(badgeId);
  });

  test(`shows progress of ${threshold - 1} out of ${threshold}`, async () => {
    await setMetric(threshold - 1);

    expect(await getStatus(badgeId)).toMatchObject({ value: threshold - 1, target: threshold });
  });

  test(`is earned at ${threshold}`, async () => {
    await setMetric(threshold);

    expect(await listAwardedIds()).toContain(badgeId);
  });
});

test('an article that is not in the current content does not count', async () => {
  await insertCompletedArticles([...ARTICLE_IDS.slice(1), 'removed']);

  expect(await listAwardedIds()).not.toContain('all-articles');
});

test('a timed score of 5 does not earn the perfect daily quiz badge', async () => {
  await setTimedScore(5);

  expect(await listAwardedIds()).toEqual([]);
});

test('the latest badge is the newest one that is in the current content', async () => {
  await db.insertRows('earnedBadges', [
    { badgeId: 'fifty-reviews', earnedAt: '2027-07-02T00:00:00.000Z' },
    { badgeId: 'first-article', earnedAt: '2027-07-01T00:00:00.000Z' },
    { badgeId: 'removed', earnedAt: '2027-07-03T00:00:00.000Z' },
  ]);

  expect(await db.database.runQuery(findLatestBadge)).toMatchObject({ id: 'fifty-reviews' });
});

describe('the streak badge', () => {
  test.each([
    [59, 0],
    [60, 1],
  ])('counts %i s of reading as %i days', async (seconds, expected) => {
    await recordReading('2027-07-15T06:00:00', seconds);

    expect(await getStatus('seven-day-streak')).toMatchObject({ value: expected });
  });

  test('counts both days of a session with a minute on each side of midnight', async () => {
    await recordReading('2027-07-14T23:59:00');

    expect(await getStatus('seven-day-streak')).toMatchObject({ value: 2 });
  });

  test.each([
    ['2027-07-15', 2],
    ['2027-07-16', 0],
  ])('after reading on 13 and 14 July, on %s counts %i days', async (today, expected) => {
    await recordJulyReadings(['13', '14']);

    expect(await getStatus('seven-day-streak', today)).toMatchObject({ value: expected });
  });

  test('counts a day once when the clock is set back to it', async () => {
    await recordJulyReadings(['14', '15']);
    await recordJulyReadings(['14'], '20:00');

    expect(await getStatus('seven-day-streak')).toMatchObject({ value: 2 });
  });

  test('counts across a daylight saving change', async () => {
    setTimeZone('America/Toronto');
    await recordReading('2027-03-13T23:30:00');
    await recordReading('2027-03-14T23:30:00');
    await recordReading('2027-03-15T00:30:00');

    expect(await getStatus('seven-day-streak', '2027-03-15')).toMatchObject({ value: 3 });
  });

  test('is earned across a change of time zone', async () => {
    await recordJulyReadings(['01', '02', '03'], '06:00');
    await recordJulyReadings(['04', '05', '06'], '20:00');

    setTimeZone('America/Toronto');
    await recordJulyReadings(['07']);

    expect(await getStatus('seven-day-streak', '2027-07-07')).toMatchObject({ state: 'earned' });
  });

  test('is kept after the streak ends', async () => {
    await setStreak(7);

    expect(await listAwardedIds(new Date('2027-08-01T10:00:00'))).toEqual(['seven-day-streak']);
  });
});
