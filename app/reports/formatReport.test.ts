import { formatAsMinutes } from '@/app/reports/formatReport';

test.each([
  [0, '0'],
  [1, '<1'],
  [59, '<1'],
  [60, '1'],
  [89, '1'],
  [90, '2'],
])('%i seconds are shown as %s minutes', (seconds, expected) => {
  expect(formatAsMinutes(seconds)).toBe(expected);
});
