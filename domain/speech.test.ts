import { getNextSpeechRate } from '@/domain/speech';

test.each([
  [0.75, 1],
  [1, 1.25],
  [1.1, 1.25],
  [1.25, 1.5],
  [1.5, 0.75],
])('the rate after %f is %f', (rate, expected) => {
  expect(getNextSpeechRate(rate)).toBe(expected);
});
