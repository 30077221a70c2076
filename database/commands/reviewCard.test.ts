import { reviewCard, undoReviewCard } from '@/database/commands/reviewCard';
import { getCardSummary } from '@/database/repositories/studyCards';
import { createTestDatabase, type TestDatabase } from '@/test/database';
import { buildCardReview, buildStudyCard } from '@/test/factories/studyCards';
import { toDateKey } from '@/utils/date';

const CARD = buildStudyCard();
let db: TestDatabase;

beforeEach(async () => {
  db = await createTestDatabase();
  await db.insertRows('studyCards', [CARD]);
});

function gradeGood(instant = '2027-07-15T00:30:00+05:30') {
  return db.runCommand(reviewCard, { card: CARD, grade: 'good' }, new Date(instant));
}

async function countDueCards(instant: string) {
  return (await getCardSummary(db.connection, toDateKey(new Date(instant)))).dueCount;
}

function insertReviews(count: number) {
  const reviews = Array.from({ length: count }, (_, index) => buildCardReview({ id: `${index}` }));
  return db.insertRows('cardReviews', reviews);
}

test('a grade reschedules the card', async () => {
  await gradeGood();

  expect(await db.selectRows('studyCards')).toMatchObject([
    { box: 2, dueDate: '2027-07-17', lastReviewed: '2027-07-14T19:00:00.000Z' },
  ]);
});

test('a grade is recorded with its local date', async () => {
  await gradeGood();

  expect(await db.selectRows('cardReviews')).toMatchObject([
    { cardId: 'card-1', grade: 'good', localDate: '2027-07-15' },
  ]);
});

test('a failure to record the review leaves the card unchanged', async () => {
  db.failStatements(/INSERT INTO cardReviews/);

  await expect(gradeGood()).rejects.toThrow('Injected failure');

  expect(await db.selectRows('studyCards')).toEqual([CARD]);
});

test('undo restores the card and deletes the review', async () => {
  await db.runCommand(undoReviewCard, await gradeGood());

  expect(await db.selectRows('studyCards')).toEqual([CARD]);
  expect(await db.selectRows('cardReviews')).toEqual([]);
});

describe('the review badge', () => {
  test('is not earned by review 49', async () => {
    await insertReviews(48);

    await gradeGood();

    expect(await db.selectRows('earnedBadges')).toHaveLength(0);
  });

  test('is earned by review 50', async () => {
    await insertReviews(49);

    await gradeGood();

    expect(await db.selectRows('earnedBadges')).toHaveLength(1);
  });

  test('is not revoked by undo', async () => {
    await insertReviews(49);

    await db.runCommand(undoReviewCard, await gradeGood());

    expect(await db.selectRows('earnedBadges')).toHaveLength(1);
  });
});

describe('a card graded Good becomes due at local midnight 2 days later', () => {
  test.each([
    {
      name: 'just after midnight, east of UTC',
      timeZone: 'Asia/Kolkata',
      gradedAt: '2027-07-15T00:30:00+05:30',
      notDueAt: '2027-07-16T23:59:59+05:30',
      dueAt: '2027-07-17T00:00:00+05:30',
    },
    {
      name: 'just before midnight, west of UTC',
      timeZone: 'America/Los_Angeles',
      gradedAt: '2027-07-15T23:30:00-07:00',
      notDueAt: '2027-07-16T23:59:59-07:00',
      dueAt: '2027-07-17T00:00:00-07:00',
    },
    {
      name: 'across the start of daylight saving',
      timeZone: 'America/Toronto',
      gradedAt: '2027-03-13T23:30:00-05:00',
      notDueAt: '2027-03-14T23:59:59-04:00',
      dueAt: '2027-03-15T00:00:00-04:00',
    },
    {
      name: 'across the end of daylight saving',
      timeZone: 'America/Toronto',
      gradedAt: '2027-11-06T00:30:00-04:00',
      notDueAt: '2027-11-07T23:59:59-05:00',
      dueAt: '2027-11-08T00:00:00-05:00',
    },
    {
      name: 'on a date whose midnight daylight saving skips',
      timeZone: 'America/Santiago',
      gradedAt: '2027-09-03T12:00:00-04:00',
      notDueAt: '2027-09-04T23:59:59-04:00',
      dueAt: '2027-09-05T01:00:00-03:00',
    },
  ])('$name', async ({ timeZone, gradedAt, notDueAt, dueAt }) => {
    setTimeZone(timeZone);

    await gradeGood(gradedAt);

    expect(await countDueCards(notDueAt)).toBe(0);
    expect(await countDueCards(dueAt)).toBe(1);
  });

  test('in the new time zone after travel', async () => {
    await gradeGood();

    setTimeZone('America/Toronto');

    expect(await countDueCards('2027-07-16T23:59:59-04:00')).toBe(0);
    expect(await countDueCards('2027-07-17T00:00:00-04:00')).toBe(1);
  });
});
