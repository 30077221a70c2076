import {
  getParagraphScrollOffset,
  getPercentAbove,
  getRevealOffset,
  getTopParagraph,
} from '@/domain/articleLayout';

const LAYOUT = { viewportHeight: 500, headerHeight: 400, footerHeight: 100 };
const FRAMES = [
  { top: 400, height: 300 },
  { top: 700, height: 300 },
];

test('a paragraph cannot be scrolled to until a screenful below it is laid out', () => {
  expect(
    getParagraphScrollOffset({ ...LAYOUT, paragraphHeights: [300, 300, undefined] }, 1),
  ).toBeNull();
});

test('the offset of the last paragraph stops at the end of the content', () => {
  expect(getParagraphScrollOffset({ ...LAYOUT, paragraphHeights: [300, 300, 300] }, 2)).toBe(900);
});

test('a paragraph with less than a line on screen is not the top paragraph', () => {
  expect(getTopParagraph(FRAMES, 690)).toBe(1);
});

test('percent counts words, not height', () => {
  expect(getPercentAbove(FRAMES, [30, 10], 700)).toBe(75);
});

test('paragraphs that are not mounted yet count as unread', () => {
  expect(getPercentAbove(FRAMES, [10, 10, 20], 5000)).toBe(50);
});

describe('revealing text', () => {
  const viewport = { top: 1000, height: 500 };

  test('does not scroll when it is visible', () => {
    expect(getRevealOffset({ top: 1100, height: 100 }, viewport)).toBeNull();
  });

  test('centres it when it is partly hidden', () => {
    expect(getRevealOffset({ top: 1450, height: 100 }, viewport)).toBe(1250);
  });

  test('shows its start when it is taller than the viewport', () => {
    expect(getRevealOffset({ top: 1450, height: 900 }, viewport)).toBe(1434);
  });
});
