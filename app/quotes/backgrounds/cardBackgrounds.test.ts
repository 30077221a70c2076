import { CARD_BACKGROUNDS } from '@/app/quotes/backgrounds/cardBackgrounds';
import { getContrastRatio } from '@/test/contrast';

test('each stored background index keeps its design', () => {
  expect(CARD_BACKGROUNDS.map(({ name }) => name)).toEqual([
    'kolam',
    'khadi',
    'palmyra',
    'lamps',
    'slate',
    'silk',
  ]);
});

describe.each(CARD_BACKGROUNDS)('on $name', ({ gradient, textColor, creditColor }) => {
  test.each(gradient)('the quote reaches 4.5:1 against %s', (backgroundColor) => {
    expect(getContrastRatio(textColor, backgroundColor)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(gradient)('the credit reaches 4.5:1 against %s', (backgroundColor) => {
    expect(getContrastRatio(creditColor, backgroundColor)).toBeGreaterThanOrEqual(4.5);
  });
});
