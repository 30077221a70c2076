import { formatAttemptDate, formatAttemptName, formatDuration } from '@/app/quiz/formatting';

test.each([
  [0, '0:00'],
  [65, '1:05'],
  [3599, '59:59'],
  [3725, '1:02:05'],
])('%i seconds are formatted as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  ['2027-07-15', 'இன்று'],
  ['2027-07-14', 'நேற்று'],
  ['2027-07-13', 'ஜூலை 13, 2027'],
])('on 15 July, an attempt of %s is dated %s', (date, expected) => {
  expect(formatAttemptDate({ date }, '2027-07-15')).toBe(expected);
});

test("an earlier daily attempt is not named today's quiz", () => {
  const attempt = { mode: 'daily', date: '2027-07-14' };

  expect(formatAttemptName(attempt, '2027-07-15')).toBe('அன்றைய சவால்');
});
