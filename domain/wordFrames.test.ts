import { findWordAt } from '@/domain/wordFrames';

const FRAMES = [
  { word: { start: 0, end: 3 }, x: 20, y: 8, width: 100, height: 34 },
  { word: { start: 4, end: 7 }, x: 120, y: 8, width: 100, height: 34 },
  { word: { start: 8, end: 30 }, x: 20, y: 42, width: 350, height: 68 },
  { word: { start: 31, end: 34 }, x: 20, y: 110, width: 100, height: 34 },
];

test.each([
  ['inside a word', { x: 130, y: 20 }, 4],
  ['past the end of a line', { x: 380, y: 20 }, 4],
  ['above the paragraph', { x: 30, y: -200 }, 0],
  ['below the paragraph', { x: 300, y: 900 }, 31],
  ['on the second line of a wrapped word', { x: 30, y: 100 }, 8],
])('a point %s finds the nearest word', (_name, point, expectedStart) => {
  expect(findWordAt(FRAMES, point).start).toBe(expectedStart);
});

test('no word is found before layout', () => {
  expect(findWordAt([], { x: 0, y: 0 })).toBeUndefined();
});
