import { getRemainingSeconds, getScoreRating, listQuizItems, recordAnswer } from '@/domain/quiz';

const BANK = [
  { id: 'first', correctIndex: 0 },
  { id: 'second', correctIndex: 1 },
];

test.each([
  [0, 120],
  [119, 1],
  [120, 0],
  [500, 0],
  [-3600, 120],
])('%i elapsed seconds leave %i seconds', (elapsedSeconds, expected) => {
  expect(getRemainingSeconds(elapsedSeconds)).toBe(expected);
});

test('recordAnswer fills an unanswered question', () => {
  expect(recordAnswer([2, -1, -1], 1, 3)).toEqual([2, 3, -1]);
});

test('recordAnswer keeps an existing answer', () => {
  expect(recordAnswer([2, -1, -1], 0, 3)).toEqual([2, -1, -1]);
});

test('listQuizItems omits a removed question without shifting the answers', () => {
  const quiz = { questionIds: ['removed', 'second'], answers: [3, 1] };

  expect(listQuizItems(quiz, BANK)).toMatchObject([{ question: { id: 'second' }, answer: 1 }]);
});

test('listQuizItems treats a missing entry of answers as unanswered', () => {
  const quiz = { questionIds: ['first'], answers: [] };

  expect(listQuizItems(quiz, BANK)).toMatchObject([{ answer: -1 }]);
});

test.each([
  [10, 'perfect'],
  [8, 'high'],
  [7, 'medium'],
  [5, 'medium'],
  [4, 'low'],
])('a score of %i out of 10 is rated %s', (score, expected) => {
  expect(getScoreRating(score, 10)).toBe(expected);
});
