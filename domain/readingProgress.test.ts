import { advanceProgress, findNextUnreadArticle } from '@/domain/readingProgress';

const NOW = new Date('2027-07-15T04:30:00.000Z');
const LATER = new Date('2027-07-16T04:30:00.000Z');
const UPDATE = { articleId: 'a', percent: 0, lastParagraph: 0, secondsRead: 0 };

test('89.9 % does not complete an article', () => {
  expect(advanceProgress(null, { ...UPDATE, percent: 89.9 }, NOW).completedAt).toBeNull();
});

test('90 % completes an article', () => {
  expect(advanceProgress(null, { ...UPDATE, percent: 90 }, NOW).completedAt).toBe(
    '2027-07-15T04:30:00.000Z',
  );
});

test('completedAt is set once', () => {
  const stored = advanceProgress(null, { ...UPDATE, percent: 90 }, NOW);

  expect(advanceProgress(stored, { ...UPDATE, percent: 100 }, LATER).completedAt).toBe(
    '2027-07-15T04:30:00.000Z',
  );
});

test('percent never falls', () => {
  const stored = advanceProgress(null, { ...UPDATE, percent: 60 }, NOW);

  expect(advanceProgress(stored, { ...UPDATE, percent: 10 }, LATER).percent).toBe(60);
});

test('minutesRead is the session total divided by 60', () => {
  expect(advanceProgress(null, { ...UPDATE, secondsRead: 90 }, NOW).minutesRead).toBe(1.5);
});

test('the next unread article skips completed ones and wraps to the start', () => {
  const articles = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];
  const progressRows = [{ articleId: 'c', completedAt: NOW.toISOString() }];

  expect(findNextUnreadArticle(articles, progressRows, 'b')).toEqual({ id: 'a' });
});
